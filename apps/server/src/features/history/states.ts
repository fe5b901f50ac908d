import {
  batchesOf,
  EMPTY_READING,
  NEW_LINE_TRACK,
  trackedFacts,
  UNKNOWN_FACTS,
  type AreaOutage,
  type Capability,
  type LineFacts,
  type LineTrack,
  type Reading,
} from '@modem/core';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform';
import { isAnyOf } from '../../platform/database/bulk';
import { lines, type LineRecord } from '../lines/schema';
import { lineStates, outages, type OutageRecord } from './schema';

export interface LineState {
  reading: Reading;
  facts: LineFacts;
  capabilities: Capability[];
}

const LINE_COLUMNS = {
  id: lines.id,
  acsId: lines.acsId,
  timeZone: lines.timeZone,
  technology: lines.technology,
  planDownKbps: lines.planDownKbps,
  planUpKbps: lines.planUpKbps,
  modemSince: lines.modemSince,
};

/** A line's state while its row is locked. Set `changed` to have it written back. */
export interface HeldState extends LineState {
  line: Pick<LineRecord, keyof typeof LINE_COLUMNS>;
  track: LineTrack;
  changed: boolean;
}

const asJson = (documents: unknown[]): SQL =>
  sql.join(
    documents.map((document) => sql`${JSON.stringify(document)}::json`),
    sql`, `,
  );

export const toAreaOutage = ({ id, area, startedAt, expectedFix }: OutageRecord): AreaOutage => ({
  id,
  area,
  startedAt: startedAt.toISOString(),
  expectedFix: expectedFix?.toISOString() ?? null,
});

async function recordedFacts(db: Db, lineIds: string[]) {
  const rows = await db
    .select({ line: LINE_COLUMNS, outage: outages })
    .from(lines)
    .leftJoin(outages, and(eq(outages.area, lines.area), isNull(outages.resolvedAt)))
    .where(isAnyOf(lines.id, lineIds));
  return rows.map(({ line, outage }) => {
    const { technology, planDownKbps, planUpKbps } = line;
    const facts = { technology, planDownKbps, planUpKbps, outage: outage && toAreaOutage(outage) };
    return { line, facts };
  });
}

const contactOf = (line: HeldState['line'], facts: LineFacts): LineFacts['contact'] => {
  if (line.acsId === null) return 'unmanaged';
  return facts.contact === 'silent' ? 'silent' : 'answering';
};

/** The latest reading with its facts. A line that was never read has an empty one, of version 0. */
export async function readLineState(
  db: Db,
  lineId: string,
): Promise<LineState & { version: number }> {
  const { version, reading, facts, capabilities } = lineStates;
  const [state] = await db
    .select({ version, reading, facts, capabilities })
    .from(lineStates)
    .where(eq(lineStates.lineId, lineId));
  if (state) return state;
  const [record] = await recordedFacts(db, [lineId]);
  const known = record && { ...record.facts, contact: contactOf(record.line, UNKNOWN_FACTS) };
  return {
    version: 0,
    reading: EMPTY_READING,
    facts: { ...UNKNOWN_FACTS, ...known },
    capabilities: [],
  };
}

/** Rows are always locked in the order of their ids, so that two batches cannot deadlock. */
async function hold(tx: Db, lineIds: string[]): Promise<HeldState[]> {
  await tx.execute(sql`
    insert into ${lineStates} (line_id, reading, facts, capabilities, track)
    select id, ${asJson([EMPTY_READING, UNKNOWN_FACTS, [], NEW_LINE_TRACK])} from ${lines}
    where ${isAnyOf(lines.id, lineIds)}
      and not exists (select from ${lineStates} where line_id = ${lines.id})
    order by id on conflict do nothing`);
  const rows = await tx
    .select()
    .from(lineStates)
    .where(isAnyOf(lineStates.lineId, lineIds))
    .orderBy(lineStates.lineId)
    .for('update');
  const stored = new Map(rows.map((row) => [row.lineId, row]));

  // Read after the lock, so that an outage declared meanwhile is not written over.
  return (await recordedFacts(tx, lineIds)).flatMap(({ line, facts: recorded }) => {
    const state = stored.get(line.id);
    if (!state) return [];
    const facts = { ...state.facts, ...recorded, contact: contactOf(line, state.facts) };
    return {
      ...state,
      line,
      facts,
      // A line taken off the ACS has no remote route left.
      capabilities: line.acsId ? state.capabilities : [],
      changed: JSON.stringify(facts) !== JSON.stringify(state.facts),
    };
  });
}

async function write(tx: Db, states: HeldState[]): Promise<void> {
  if (!states.length) return;
  // Not arrays: escaping every quote of every document cost a tenth of the collector's time.
  const rows = states.map(({ line, reading, facts, capabilities, track }) => {
    const documents = [reading, { ...facts, ...trackedFacts(track) }, capabilities, track];
    return sql`(${line.id}, ${asJson(documents)})`;
  });
  await tx.execute(sql`
    update ${lineStates} set version = version + 1, reading = new.reading, facts = new.facts,
      capabilities = new.capabilities, track = new.track
    from (values ${sql.join(rows, sql`, `)}) as new(line_id, reading, facts, capabilities, track)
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

const REFRESH_BATCH = 200;

/** Brings the lines' facts up to date with their records and their area's outage. */
export async function refreshLineFacts(db: Db, lineIds: string[]): Promise<void> {
  for (const batch of batchesOf(lineIds, REFRESH_BATCH)) await changeStates(db, batch, () => {});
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
        facts: { ...facts, dns: null, since: {} },
        track: { ...track, ...fresh, restartAskedAt: nowMs },
        changed: true,
      });
    }
  });
}
