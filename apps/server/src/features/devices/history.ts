import {
  DEVICE_GAP_MS,
  findWeakSpell,
  HOUR,
  periodsUpTo,
  tallyOf,
  toDevicePoint,
  toInstant,
} from '@modem/core';
import type {
  DeviceActivity,
  DevicePeriod,
  DevicePoint,
  DeviceSpan,
  PeriodSpan,
} from '@modem/core';
import { and, desc, eq, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { unpackTallies } from './packing';
import { deviceEvents, deviceLabels, deviceLedgers, devicePeriods } from './schema';

type Line = Pick<LineRecord, 'id' | 'timeZone'>;

const SHOWN: Record<PeriodSpan, number> = { hour: 24, day: 30, month: 12 };
const WEEK_HOURS = 7 * 24;
const MAX_EVENTS = 50;

const addressesOf = (lineId: string | Placeholder, mac: string | Placeholder): SQL => sql`(
  select ${mac}::text as mac union all
  select mac from ${deviceLabels} where line_id = ${lineId} and merged_into = ${mac})`;

interface DevicePeriods {
  macs: string[];
  periods: DevicePeriod[];
  /** The period still being counted, and when it was last added to. Null before any sample. */
  open: (DevicePeriod & { sampledAt: number }) | null;
  /** When the modem began to count this device; null if it never has. */
  meteredSince: number | null;
}

/**
 * One round trip, in which the database cuts each row down to the one device. Planning it takes as
 * long as running it, and PostgreSQL keeps a plan only if the values, hidden here by `select`,
 * promise no better one.
 */
function preparePeriods(db: Db) {
  const [lineId, span] = [
    sql.placeholder('lineId'),
    sql`(select ${sql.placeholder('span')}::text)`,
  ];
  return db
    .select({ found: sql<DevicePeriods>`found` })
    .from(
      sql`(
      with macs as ${addressesOf(lineId, sql.placeholder('mac'))},
      books as (select ledger from ${deviceLedgers} where line_id = ${lineId})
      select json_build_object(
        'macs', (select json_agg(mac) from macs),
        'periods', (
          select coalesce(json_agg(json_build_object(
            'start', (date_part('epoch', start_at) * 1000)::bigint,
            'end', (date_part('epoch', end_at) * 1000)::bigint,
            'tallies', (select json_object_agg(mac, tallies -> mac) from macs)) order by end_at), '[]')
          from ${devicePeriods}
          where line_id = ${lineId} and span = ${span}
            and end_at > (select ${sql.placeholder('since')}::timestamptz)),
        'open', (
          select ledger #> array['open', ${span}] || jsonb_build_object('sampledAt', ledger -> 'at')
          from books),
        'meteredSince', (
          select min((ledger #> array['tracks', mac, 'firstSeen'])::float8) from books, macs
          where ledger #> array['tracks', mac, 'base'] <> 'null')
      ) as found) as one`,
    )
    .prepare('device-periods');
}

const prepared = new WeakMap<Db, ReturnType<typeof preparePeriods>>();

async function readPeriods(
  db: Db,
  lineId: string,
  mac: string,
  span: DeviceSpan,
  since: number,
): Promise<DevicePeriods> {
  if (!prepared.has(db)) prepared.set(db, preparePeriods(db));
  const rows = await prepared.get(db)!.execute({ lineId, mac, span, since: toInstant(since) });
  const { found } = rows[0]!;
  for (const period of found.periods) period.tallies = unpackTallies(period.tallies);
  return found;
}

async function readPoints(
  db: Db,
  line: Line,
  mac: string,
  span: PeriodSpan,
  count: number,
  now: number,
): Promise<DevicePoint[]> {
  const wanted = periodsUpTo(span, count, now, line.timeZone);
  const found = await readPeriods(db, line.id, mac, span, wanted[0]!.start);
  const { macs, open, meteredSince } = found;
  const stored = new Map([...found.periods, ...(open ? [open] : [])].map((p) => [p.start, p]));
  return wanted.map((period) => {
    const known = stored.get(period.start);
    if (!known) return toDevicePoint(period, {});
    const tally = tallyOf(known, macs, (meteredSince ?? Infinity) < period.end);
    const stalled = known === open && now - open.sampledAt > DEVICE_GAP_MS;
    return toDevicePoint(period, stalled ? { ...tally, lossy: true } : tally);
  });
}

export async function deviceHistory(
  db: Db,
  line: Line,
  mac: string,
  span: DeviceSpan,
  now: number,
): Promise<DevicePoint[]> {
  if (span !== 'raw') return readPoints(db, line, mac, span, SHOWN[span], now);
  const { periods, macs, meteredSince } = await readPeriods(db, line.id, mac, span, now - HOUR);
  return periods.map((period) => {
    const { start, end } = period;
    const measured = (meteredSince ?? Infinity) <= start && end - start <= DEVICE_GAP_MS;
    return toDevicePoint(period, tallyOf(period, macs, measured));
  });
}

export async function deviceActivity(
  db: Db,
  line: Line,
  mac: string,
  now: number,
): Promise<DeviceActivity> {
  const [events, hours] = await Promise.all([
    db
      .select()
      .from(deviceEvents)
      .where(
        and(eq(deviceEvents.lineId, line.id), inArray(deviceEvents.mac, addressesOf(line.id, mac))),
      )
      .orderBy(desc(deviceEvents.at))
      .limit(MAX_EVENTS),
    readPoints(db, line, mac, 'hour', WEEK_HOURS, now),
  ]);
  return {
    events: events.map((event) => ({ ...event, at: event.at.toISOString() })),
    weakSpell: findWeakSpell(hours, line.timeZone),
  };
}
