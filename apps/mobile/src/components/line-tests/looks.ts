import type { TestKind, TestStatus } from '@modem/core';
import type { Tone } from '@/theme';
import type { IconName } from '../Icon';

export const STATUS_TONES: Record<TestStatus, Tone> = { ok: 'good', warn: 'warn', fail: 'bad' };

export const TEST_ICONS: Record<TestKind, IconName> = {
  speed: 'speed',
  reach: 'travel-explore',
  browse: 'web',
  signal: 'cell-tower',
  wifi: 'wifi',
  checkup: 'health-and-safety',
};
