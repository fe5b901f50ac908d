import {
  coveredBy,
  statsIn,
  summariseLine,
  topDevices,
  windowAround,
  type DevicePeriod,
  type LineWindow,
  type Moment,
} from '@modem/core';
import { and, between, eq } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readLedger } from '../devices/ledgers';
import { unpackTallies } from '../devices/packing';
import { devicePeriods } from '../devices/schema';
import { readStoredLine } from '../history/read-history';
import { readEpisodes } from './episodes';

/** The devices' periods that match each of the line's, the finest first. */
const DEVICE_SPANS = { sample: ['raw', 'hour'], hour: ['hour'], day: ['day'] } as const;

async function readDevicePeriods(
  db: Db,
  lineId: string,
  { span, from, to }: LineWindow,
): Promise<DevicePeriod[]> {
  for (const deviceSpan of DEVICE_SPANS[span]) {
    const rows = await db
      .select()
      .from(devicePeriods)
      .where(
        and(
          eq(devicePeriods.lineId, lineId),
          eq(devicePeriods.span, deviceSpan),
          between(devicePeriods.endAt, new Date(from), new Date(to)),
        ),
      )
      .orderBy(devicePeriods.endAt);
    if (!rows.length) continue;
    return rows.map(({ startAt, endAt, tallies }) => ({
      start: startAt.getTime(),
      end: endAt.getTime(),
      tallies: unpackTallies(tallies),
    }));
  }
  return [];
}

export async function readMoment(
  services: Services,
  line: LineRecord,
  atMs: number,
): Promise<Moment> {
  const { db, clock } = services;
  const window = windowAround(atMs, clock.now());
  const stored = await readStoredLine(db, line.id, window);
  const devices = topDevices(await readDevicePeriods(db, line.id, window));
  const ledger = await readLedger(db, line.id);
  return {
    ...summariseLine(stored, window, clock.now()),
    detail: window.span,
    readings: coveredBy(statsIn(stored, window)),
    episodes: await readEpisodes(services, line, window),
    devices: devices.map((one) => ({ ...one, name: ledger?.tracks[one.mac]?.name ?? null })),
  };
}
