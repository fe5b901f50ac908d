import { ModemError } from '@modem/core';
import type { LanDriverOptions, ModemDriver } from '../driver';

export function createTr064Driver({ url }: LanDriverOptions): ModemDriver {
  throw new ModemError('unsupported', `no driver for ${url} yet`);
}
