import { ModemError } from '@modem/core';
import type { LanDriverOptions, ModemDriver } from '../driver';

export function createHilinkDriver({ url }: LanDriverOptions): ModemDriver {
  throw new ModemError('unsupported', `no driver for ${url} yet`);
}
