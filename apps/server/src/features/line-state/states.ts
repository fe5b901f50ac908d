import { EMPTY_READING, trackedFacts, type LineTrack, type Reading } from '@modem/core';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { arrayOf, documentsOf, isAnyOf } from '../../platform/database/bulk';
import { byLine, IS_ASKED_LINE } from './by-line';
import {
  ensureStates,
  readLineFacts,
  withRecordedFacts,
  type HeldFacts,
  type KnownFacts,
} from './facts';
import { lineStates } from './schema';

export interface LineState extends KnownFacts {
  reading: Reading;
}

/** A line's state while its row is locked. Set `changed` to have it written back. */
export interface HeldState extends HeldFacts {
  reading: Reading;
  track: LineTrack;
}

const STATE_COLUMNS = {
  reading: lineStates.reading,
  facts: lineStates.facts,
  capabilities: lineStates.capabilities,
};

/** The latest reading with its facts. A line that was never read has an empty one. */
export async function readLineState(db: Db, lineId: string): Promise<LineState> {
  const [state] = await db
    .select(STATE_COLUMNS)
    .from(lineStates)
    .where(eq(lineStates.lineId, lineId));
  return state ?? { ...(await readLineFacts(db, lineId)), reading: EMPTY_READING };
}

/** As `readLineState`, for a busy route: calls that come together share one query. */
export function createStateReader(db: Db): (lineId: string) => Promise<LineState> {
  const stateOf = byLine(
    db
      .select({ lineId: lineStates.lineId, ...STATE_COLUMNS })
      .from(lineStates)
      .where(IS_ASKED_LINE)
      .prepare('states'),
  );
  return async (lineId) => (await stateOf(lineId)) ?? readLineState(db, lineId);
}

/** The first and the last time that the modem failed to answer, in its present silence. */
export async function readSilence(db: Db, lineId: string): Promise<LineTrack['silence']> {
  const [state] = await db
    .select({ track: lineStates.track })
    .from(lineStates)
    .where(eq(lineStates.lineId, lineId));
  return state?.track.silence ?? null;
}

async function hold(tx: Db, lineIds: string[]): Promise<HeldState[]> {
  await ensureStates(tx, lineIds);
  const rows = await tx
    .select()
    .from(lineStates)
    .where(isAnyOf(lineStates.lineId, lineIds))
    .orderBy(lineStates.lineId)
    .for('update');
  return withRecordedFacts(tx, rows);
}

async function write(tx: Db, states: HeldState[]): Promise<void> {
  if (!states.length) return;
  for (const { facts, track } of states) Object.assign(facts, trackedFacts(track));
  await tx.execute(sql`
    update ${lineStates} set version = version + 1, reading = new.reading, facts = new.facts,
      capabilities = new.capabilities, track = new.track
    from unnest(
      ${arrayOf(states, 'text', ({ line }) => line.id)},
      ${documentsOf(states, 'json', ({ reading }) => reading)},
      ${documentsOf(states, 'json', ({ facts }) => facts)},
      ${documentsOf(states, 'json', ({ capabilities }) => capabilities)},
      ${documentsOf(states, 'json', ({ track }) => track)}
    ) as new(line_id, reading, facts, capabilities, track)
    where ${lineStates.lineId} = new.line_id`);
}

/** Locks the lines' states in one transaction, lets `change` alter them, and writes them back. */
export function changeStates(
  db: Db,
  lineIds: string[],
  change: (states: HeldState[], tx: Db) => unknown,
): Promise<void> {
  return db.transaction(async (tx) => {
    const states = await hold(tx, lineIds);
    await change(states, tx);
    await write(
      tx,
      states.filter(({ changed }) => changed),
    );
  });
}

/** A new modem's readings and counters do not continue the old one's, and its start is no drop. */
export function resetModemState(db: Db, lineId: string, nowMs: number): Promise<void> {
  return changeStates(db, [lineId], (states) => {
    for (const state of states) {
      const { track, facts } = state;
      const fresh = { crcTotals: [], crcPer15Min: null, counters: null, load: null };
      Object.assign(state, {
        reading: EMPTY_READING,
        capabilities: [],
        facts: { ...facts, dns: null, wakeable: null, since: {} },
        track: { ...track, ...fresh, restartAskedAt: nowMs },
        changed: true,
      });
    }
  });
}
