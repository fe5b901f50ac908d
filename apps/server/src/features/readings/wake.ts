import { setTimeout as delay } from 'node:timers/promises';
import { ALL_PARTS, orNull, SECOND } from '@modem/core';
import { isModemSilent } from '@modem/drivers/tr069';
import { and, eq, lte, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { readLineFacts } from '../line-state';
import { remoteDriver } from '../lines/records';
import { recordFailedWake, recordReadings } from './record';
import { lineWakes } from './schema';

/** `gapMs` is the least time between two wakes of one modem, and `waitMs` a caller's patience. */
export const URGENCIES = {
  watch: { gapMs: 25 * SECOND, waitMs: 2 * SECOND },
  now: { gapMs: 3 * SECOND, waitMs: 5 * SECOND },
};

/** Reads the modem unless it has just been woken. Resolves when a read here ends, or takes too long. */
type Wake = (line: LineRecord, urgency: keyof typeof URGENCIES) => Promise<void>;

/** Refused for a modem that has left the line, which would otherwise take the new one's turn. */
async function claim({ db, clock }: Services, line: LineRecord, gapMs: number): Promise<boolean> {
  const at = new Date(clock.now());
  const withSameModem = db
    .select({ lineId: lines.id, at: sql`${at.toISOString()}::timestamptz`.as('at') })
    .from(lines)
    .where(and(eq(lines.id, line.id), eq(lines.acsId, line.acsId!)))
    .for('key share');
  const { rowCount } = await db
    .insert(lineWakes)
    .select(withSameModem)
    .onConflictDoUpdate({
      target: lineWakes.lineId,
      set: { at },
      setWhere: lte(lineWakes.at, new Date(at.getTime() - gapMs)),
    });
  return rowCount === 1;
}

async function readAndRecord(services: Services, line: LineRecord): Promise<void> {
  const driver = remoteDriver(services, line);
  try {
    const reading = await driver.read(ALL_PARTS);
    const capabilities = await driver.capabilities();
    await recordReadings(services, [
      { lineId: line.id, acsId: line.acsId, reading, capabilities, woken: driver.tookCall() },
    ]);
  } catch (error) {
    if (!isModemSilent(error)) throw error;
    // Its last report can be newer than the collector's copy.
    const cached = await services.acs!.readCached([line.acsId!]);
    await recordReadings(
      services,
      cached.map((modem) => ({ ...modem, lineId: line.id, acsId: line.acsId })),
    );
    await recordFailedWake(services, line);
  }
}

/** Whether the modem reports but cannot be woken. One that is not known to take calls is tried. */
export async function takesOnlyReports(services: Services, line: LineRecord): Promise<boolean> {
  const factsNow = async () => (await readLineFacts(services.db, line.id)).facts;
  if ((await factsNow()).wakeable) return false;
  await orNull(readAndRecord(services, line));
  const { wakeable, contact } = await factsNow();
  return wakeable === false && contact === 'answering';
}

export function createWake(services: Services): Wake {
  const { clock, jobs } = services;
  const tries = new LRUCache<string, { at: number; busy: boolean; ended: Promise<void> }>({
    max: 50_000,
  });

  function read(line: LineRecord, gapMs: number): Promise<void> {
    const key = `${line.id} ${line.acsId} ${line.modemSince.getTime()}`;
    const last = tries.get(key);
    if (last && (last.busy || clock.now() - last.at < gapMs)) return last.ended;

    const attempt = { at: clock.now(), busy: true, ended: Promise.resolve() };
    attempt.ended = new Promise((resolve) =>
      jobs.spawn('wake', async () => {
        try {
          if (await claim(services, line, gapMs)) await readAndRecord(services, line);
          // The gap runs from the other instance's wake, whose time only the database has.
          else tries.delete(key);
        } finally {
          attempt.busy = false;
          resolve();
        }
      }),
    );
    tries.set(key, attempt);
    return attempt.ended;
  }

  return (line, urgency) => {
    const { gapMs, waitMs } = URGENCIES[urgency];
    return Promise.race([read(line, gapMs), delay(waitMs, undefined, { ref: false })]);
  };
}
