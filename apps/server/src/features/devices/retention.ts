import { LINE_RETENTION_MS, type DeviceSpan } from '@modem/core';
import { and, eq, lt } from 'drizzle-orm';
import type { Db } from '../../platform';
import { deleteInBatches } from '../../platform/database/bulk';
import { deviceEvents, devicePeriods } from './schema';

const KEEP_MS: Record<DeviceSpan, number> = {
  raw: LINE_RETENTION_MS.sample,
  hour: LINE_RETENTION_MS.hour,
  day: LINE_RETENTION_MS.day,
  month: LINE_RETENTION_MS.day,
};

export async function expireDeviceHistory(db: Db, now: number): Promise<void> {
  for (const [span, keepMs] of Object.entries(KEEP_MS)) {
    const ended = lt(devicePeriods.endAt, new Date(now - keepMs));
    await deleteInBatches(
      db,
      devicePeriods,
      and(eq(devicePeriods.span, span as DeviceSpan), ended),
    );
  }
  await deleteInBatches(db, deviceEvents, lt(deviceEvents.at, new Date(now - KEEP_MS.hour)));
}
