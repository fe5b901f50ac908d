import type { LanDriverKind } from '@modem/core';
import type { LanDriver, LanDriverOptions } from './driver';
import { createHilinkDriver } from './hilink';
import { createTr064Driver } from './tr064';

/** The modem families that a phone can talk to. The remote driver is `@modem/drivers/tr069`. */
export const lanDrivers: Record<LanDriverKind, (options: LanDriverOptions) => LanDriver> = {
  tr064: createTr064Driver,
  hilink: createHilinkDriver,
};
