import {
  advanceTrack,
  ALL_PARTS,
  datesOf,
  factsOfPlan,
  judgeReading,
  latestObservedMs,
  MINUTE,
  NEW_LINE_TRACK,
  OVERDUE_AFTER_MS,
  partObservedMs,
  partsObserved,
  REPORT_INTERVAL_MS,
  SECOND,
  SILENT_AFTER_MS,
  toInstant,
  trackSilence,
  updateReading,
  type Capability,
  type PartName,
  type Reading,
} from '@modem/core';
import type { Db, Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { recordDevices } from '../devices';
import { storeLineRows, type LineRows } from '../history/rows';
import { changeStates, type HeldState } from '../line-state/states';
import { recordSpells, recordWatchedSpells } from '../timeline/spells';

export interface ReadingEntry {
  lineId: string;
  /** The modem that was read through the ACS. Its reading is dropped if it has left the line. */
  acsId?: string | null;
  reading: Reading;
  capabilities?: Capability[];
  /** For a reading out of the ACS's cache: when the modem last reported. Otherwise it just has. */
  lastInformAt?: string | null;
  /** Whether the modem took the call, where one was made. If not, the read met a report. */
  woken?: boolean;
}

type Recorder = Pick<Services, 'db' | 'clock'>;

/** A part dated further ahead than this would shut out every true reading until then. */
export const MAX_CLOCK_LEAD_MS = 2 * MINUTE;

const fastestKbps = ({ line, reading }: HeldState): number | null =>
  Math.max(
    ...[line.planDownKbps, line.planUpKbps].map((kbps) => kbps ?? 0),
    // Fibre's nominal rate would make every 32-bit counter look as if it could have wrapped.
    line.planDownKbps && reading.line?.access !== 'dsl' ? 0 : (reading.line?.downKbps ?? 0),
  ) || null;

/** One missed report does not make a modem silent, but it dates a drop that shows later. */
function markOverdue(state: HeldState, nowMs: number): void {
  state.track = trackSilence(state.track, nowMs);
  state.changed = true;
}

function redialledSince(reading: Reading, ms: number): boolean {
  const { line, modem } = reading;
  const uptimeS = line?.sessionUptimeS ?? line?.linkUptimeS ?? modem?.uptimeS ?? Infinity;
  return (latestObservedMs(reading) ?? 0) - uptimeS * SECOND > ms;
}

function noteContact(state: HeldState, entry: ReadingEntry, nowMs: number): void {
  const { woken, lastInformAt, reading } = entry;
  const { facts } = state;
  const heardAt = Date.parse(facts.lastContactAt ?? '') || 0;
  const at = lastInformAt === undefined ? nowMs : Date.parse(lastInformAt ?? '');
  const isReport = lastInformAt !== undefined || woken === false;
  if (lastInformAt === undefined || at > heardAt) {
    facts.lastContactAt = toInstant(at);
    if (facts.contact === 'silent' && at >= (state.track.silence?.to ?? 0) - SECOND) {
      facts.contact = 'answering';
      // If it was online all along, it has stopped taking calls.
      if (isReport && !redialledSince(reading, heardAt)) facts.wakeable = null;
    }
    state.changed = true;
  }
  if (woken !== undefined) facts.wakeable ||= woken;
}

/** Lays the entry's new parts over the stored reading, and says which they were. */
function takeNewParts(state: HeldState, entry: ReadingEntry, nowMs: number): PartName[] {
  const stored = state.reading;
  const storedMs = (part: PartName): number => partObservedMs(stored, part) ?? 0;
  // The ACS stamps to the second.
  const earliest = state.line.modemSince.getTime() - SECOND;
  const usable = partsObserved(
    entry.reading,
    (ms, part) => ms > earliest && ms >= storedMs(part) && ms <= nowMs + MAX_CLOCK_LEAD_MS,
  );
  const fresh = ALL_PARTS.filter((part) => (partObservedMs(usable, part) ?? 0) > storedMs(part));
  if (fresh.length || entry.lastInformAt === undefined) {
    state.reading = updateReading(stored, usable);
    state.capabilities = entry.capabilities ?? state.capabilities;
    state.changed = true;
  }
  return fresh;
}

async function recordTheirDevices(tx: Db, states: HeldState[]): Promise<void> {
  const batch = states.flatMap((state) => {
    const { line, reading } = state;
    const at = partObservedMs(reading, 'devices');
    if (!reading.devices || at === null) return [];
    const uptimeS = reading.modem?.uptimeS ?? null;
    const uptimeLagS = (at - (partObservedMs(reading, 'modem') ?? at)) / SECOND;
    const together = Math.abs(at - (partObservedMs(reading, 'traffic') ?? 0)) <= SECOND;
    return {
      lineId: line.id,
      timeZone: line.timeZone,
      at,
      modemUptimeS: uptimeS === null ? null : Math.max(0, Math.round(uptimeS + uptimeLagS)),
      lineKbps: fastestKbps(state),
      lineCounters: together ? reading.traffic : null,
      devices: reading.devices,
    };
  });
  if (!batch.length) return;
  const busiest = await recordDevices(tx, batch);
  for (const state of states) {
    const { load } = state.track;
    if (load) state.track.load = { ...load, busiest: busiest.get(state.line.id) ?? [] };
  }
}

/**
 * Records readings from the ACS's cache, from wakes and from phones, one for each line. What was
 * seen before is dropped, and the devices' bytes are counted in the same transaction, so a batch can
 * be retried or raced without anything counting twice.
 */
export async function recordReadings(
  { db, clock }: Recorder,
  batch: ReadingEntry[],
): Promise<void> {
  if (!batch.length) return;
  const entries = new Map(batch.map((entry) => [entry.lineId, entry]));
  await changeStates(db, [...entries.keys()], async (states, tx) => {
    const nowMs = clock.now();
    const rows: LineRows[] = [];
    const renewed: { state: HeldState; previousAt: number | null }[] = [];
    const withDevices: HeldState[] = [];

    for (const state of states) {
      const entry = entries.get(state.line.id)!;
      if (entry.acsId !== undefined && entry.acsId !== state.line.acsId) continue;
      noteContact(state, entry, nowMs);
      // A replaced modem's reading is gone, but its open spells lasted until it was last read.
      const previousAt = latestObservedMs(state.reading) ?? state.track.last?.at ?? null;
      const fresh = takeNewParts(state, entry, nowMs);
      if (fresh.length) {
        const { id: lineId, timeZone } = state.line;
        const step = advanceTrack(state.track, state.reading, {
          timeZone,
          lineKbps: fastestKbps(state),
          pings: state.facts.pings,
        });
        state.track = step.track;
        rows.push({ lineId, ...step });
        renewed.push({ state, previousAt });
        if (fresh.includes('devices')) withDevices.push(state);
      }
      const quietMs = nowMs - (Date.parse(state.facts.lastContactAt ?? '') || 0);
      if (quietMs > OVERDUE_AFTER_MS) markOverdue(state, nowMs);
      if (quietMs > SILENT_AFTER_MS) state.facts.contact = 'silent';
    }

    await recordTheirDevices(tx, withDevices);
    await storeLineRows(tx, rows);
    const judged = renewed.map(({ state: { line, reading, facts, track }, previousAt }) => {
      const at = latestObservedMs(reading)!;
      return { lineId: line.id, at, previousAt, facts, ...judgeReading(reading, facts, track) };
    });
    const spells = await recordSpells(tx, judged);
    for (const one of judged) {
      const own = spells.filter(({ lineId }) => lineId === one.lineId);
      Object.assign(one.facts, datesOf(one, own));
    }
  });
}

/** Judges what a phone read at home on a line with an ACS, and keeps only the findings. */
export function recordFindings(db: Db, lineId: string, reading: Reading): Promise<void> {
  return changeStates(db, [lineId], async ([state], tx) => {
    const at = latestObservedMs(reading);
    if (!state || at === null || at < state.line.modemSince.getTime()) return;
    const { facts, track } = state;
    // The present load, errors and pings say nothing of a reading that waited in the outbox.
    const isLate = at < (latestObservedMs(state.reading) ?? 0) - REPORT_INTERVAL_MS;
    const { findings } = isLate
      ? judgeReading(reading, { ...factsOfPlan(facts), accepted: facts.accepted }, NEW_LINE_TRACK)
      : judgeReading(reading, facts, track);
    await recordWatchedSpells(tx, lineId, at, findings);
  });
}

/**
 * Records that a modem did not answer the ACS's call, which means silence only if it is known to
 * take such calls. A failure of the ACS itself is not this.
 */
export function recordFailedWake(
  { db, clock }: Recorder,
  { id, acsId }: Pick<LineRecord, 'id' | 'acsId'>,
): Promise<void> {
  return changeStates(db, [id], ([state]) => {
    if (state?.line.acsId !== acsId) return;
    const { facts } = state;
    if (facts.wakeable) {
      markOverdue(state, clock.now());
      facts.contact = 'silent';
    } else if (facts.wakeable === null && facts.contact === 'answering') {
      facts.wakeable = false;
      state.changed = true;
    }
  });
}
