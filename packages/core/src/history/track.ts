// The little that history remembers of a line from one reading to the next.
import { counterStep, type CounterStep } from '../devices';
import {
  MIN_LOAD_SPELL_MS,
  STALE_AFTER_MS,
  type DropCause,
  type LineLoad,
  type NotedPings,
} from '../line';
import { partObservedMs, type Reading } from '../modem';
import { BYTES_PER_KBIT } from '../numbers';
import { DAY, MINUTE, SECOND, toInstant } from '../time';
import { addDataSpell, type DataDay, type DataSpell } from './data-use';
import {
  inferInterruptions,
  observeLine,
  type Interruption,
  type Observation,
  type Silence,
} from './interruptions';
import { rollUp, sampleTotals, withPings, type LineStats } from './metrics';

interface Counters {
  at: number;
  rx: number | null;
  tx: number | null;
}

/** Times are in ms. */
export interface LineTrack {
  firstAt: number | null;
  last: Observation | null;
  silence: Silence | null;
  open: Interruption | null;
  restartAskedAt: number | null;
  /** The last day's. Null until two observations could be compared. */
  drops: { at: number; cause: DropCause }[] | null;
  /** CRC totals that cover the last quarter of an hour, oldest first. */
  crcTotals: [at: number, total: number][];
  crcPer15Min: number | null;
  counters: Counters | null;
  load: LineLoad | null;
  sampledAt: number | null;
  running: LineStats[];
  /** The day of the counters' last reading, and when that was. */
  data?: { day: DataDay; at: number };
}

export const NEW_LINE_TRACK: LineTrack = {
  firstAt: null,
  last: null,
  silence: null,
  open: null,
  restartAskedAt: null,
  drops: null,
  crcTotals: [],
  crcPer15Min: null,
  counters: null,
  load: null,
  sampledAt: null,
  running: [],
};

export interface TrackStep {
  track: LineTrack;
  /** New rows to store. */
  stats: LineStats[];
  /** New or changed ones, by their start. */
  interruptions: Interruption[];
  /** Days that have ended. */
  dataDays?: DataDay[];
}

/** A watched modem is read every few seconds; its charts need no more than this. */
const MIN_SAMPLE_GAP_MS = MINUTE;
const CRC_WINDOW_MS = 15 * MINUTE;
const MIN_CRC_SPELL_MS = 4 * MINUTE;
const MAX_RECENT_DROPS = 100;
/** Where neither a plan nor a link rate bounds the traffic: 10 Gbit/s. */
const FASTEST_LINE_KBPS = 10_000_000;

/** A line can outrun its plan, but not by this much: such a jump is the counter's own. */
const IMPOSSIBLE_SPEED_SHARE = 4;

function followErrors(
  { crcTotals }: LineTrack,
  at: number,
  total: number | null,
): Pick<LineTrack, 'crcTotals' | 'crcPer15Min'> {
  if (total === null) return { crcTotals: [], crcPer15Min: null };
  const usable = crcTotals.every(([, earlier]) => earlier <= total) ? crcTotals : [];
  const kept = usable.filter((_, i) => at - (usable[i + 1]?.[0] ?? at) < CRC_WINDOW_MS);
  const [baseAt, base] = kept[0] ?? [at, total];
  const spellMs = at - baseAt;
  const due = at - (kept.at(-1)?.[0] ?? -Infinity) >= MIN_CRC_SPELL_MS;
  return {
    crcTotals: due ? [...kept, [at, total]] : kept,
    crcPer15Min:
      spellMs < MIN_CRC_SPELL_MS ? null : Math.round(((total - base) * CRC_WINDOW_MS) / spellMs),
  };
}

function followTraffic(
  track: LineTrack,
  reading: Reading,
  lineKbps: number | null,
): { track: LineTrack; spell: DataSpell | null } {
  const { traffic } = reading;
  const at = partObservedMs(reading, 'traffic');
  const { counters: before } = track;
  if (!traffic || at === null || at - (before?.at ?? -Infinity) < MIN_LOAD_SPELL_MS)
    return { track, spell: null };

  const limits = {
    bits: traffic.counterBits ?? 32,
    maxBytesPerS: BYTES_PER_KBIT * (lineKbps ?? FASTEST_LINE_KBPS),
  };
  const bootedAt = observeLine(reading)?.modem?.startedAt ?? -Infinity;
  const spellS = before ? (at - before.at) / SECOND : 0;
  // Some modems' totals outlive a reboot, so only a fall shows that one cleared them.
  const continuity = before && bootedAt > before.at ? 'broken' : 'unbroken';
  const stepOf = (
    earlier: number | null | undefined,
    counter: number | null,
  ): CounterStep | null =>
    typeof earlier !== 'number' || counter === null
      ? null
      : counterStep(
          { timeS: 0, counter: earlier, uptimeS: null },
          { timeS: spellS, counter, uptimeS: null },
          limits,
          continuity,
        );
  const [down, up] = [stepOf(before?.rx, traffic.rxBytes), stepOf(before?.tx, traffic.txBytes)];
  // A mean over hours says nothing of now.
  const mean = (step: CounterStep | null): number | null =>
    step?.kind === 'exact' && spellS * SECOND <= STALE_AFTER_MS ? step.bytes / spellS : null;
  const isPossible = ({ bytes }: CounterStep): boolean =>
    bytes <= IMPOSSIBLE_SPEED_SHARE * limits.maxBytesPerS * spellS;
  return {
    track: {
      ...track,
      counters: { at, rx: traffic.rxBytes, tx: traffic.txBytes },
      load: {
        at: toInstant(at),
        ...(before && { spellS: Math.round(spellS) }),
        downBytesPerS: mean(down) ?? traffic.downBytesPerS,
        upBytesPerS: mean(up) ?? traffic.upBytesPerS,
        busiest: [],
      },
    },
    spell: before &&
      down &&
      up && {
        start: before.at,
        end: at,
        downBytes: isPossible(down) ? down.bytes : 0,
        upBytes: isPossible(up) ? up.bytes : 0,
        short: [down, up].some((step) => step.kind !== 'exact' || !isPossible(step)),
      },
  };
}

function followDrops(track: LineTrack, at: number, found: Interruption[]): LineTrack['drops'] {
  const added = found.flatMap(({ start, cause }) =>
    cause === 'unobserved' || start === track.open?.start ? [] : { at: start, cause },
  );
  if (!track.last && !added.length) return null;
  return [...(track.drops ?? []), ...added]
    .filter((drop) => at - drop.at < DAY)
    .slice(-MAX_RECENT_DROPS);
}

/** Takes in an observation that is newer than the track's last. */
export function followConnection(track: LineTrack, after: Observation): Omit<TrackStep, 'stats'> {
  const interruptions = inferInterruptions({ ...track, before: track.last, after });
  return {
    interruptions,
    track: {
      ...track,
      firstAt: track.firstAt ?? after.at,
      last: after,
      silence: null,
      open: interruptions.find(({ end }) => end === null) ?? null,
      drops: followDrops(track, after.at, interruptions),
    },
  };
}

/** A modem reports as soon as it is back, so an uptime that fell to 0 in a silence is a real one. */
function observeAfter({ last, silence }: LineTrack, reading: Reading): Observation | null {
  const seen = observeLine(reading);
  const justBack = silence && last?.session && reading.line?.sessionUptimeS === 0;
  if (!seen || seen.down || !justBack) return seen;
  return { ...seen, session: { uptimeS: 0, startedAt: seen.at } };
}

/** Takes in a line's next reading. One that is not newer than the last changes nothing. */
export function advanceTrack(
  previous: LineTrack,
  reading: Reading,
  {
    timeZone,
    lineKbps,
    pings = [],
  }: { timeZone: string; lineKbps: number | null; pings?: NotedPings[] },
): TrackStep {
  const { track: loaded, spell } = followTraffic(previous, reading, lineKbps);
  const dataDays = spell ? addDataSpell(previous.data?.day, spell, timeZone) : [];
  const track = spell ? { ...loaded, data: { day: dataDays.pop()!, at: spell.end } } : loaded;
  const after = observeAfter(previous, reading);
  if (!reading.line || !after || after.at <= (track.last?.at ?? -Infinity)) {
    return { track, stats: [], interruptions: [], dataDays };
  }

  const { track: observed, interruptions } = followConnection(track, after);
  const next = { ...observed, ...followErrors(track, after.at, reading.line.crcErrors) };
  if (after.at - (track.sampledAt ?? -Infinity) < MIN_SAMPLE_GAP_MS) {
    return { track: next, stats: [], interruptions, dataDays };
  }

  const loadIsNew = track.load && Date.parse(track.load.at) > (track.sampledAt ?? -Infinity);
  const isSinceLastSample = ({ at }: NotedPings): boolean =>
    Date.parse(at) >= (track.sampledAt ?? -Infinity) && Date.parse(at) < after.at;
  const totals = withPings(
    sampleTotals(reading.line, loadIsNew ? track.load : null),
    pings.filter(isSinceLastSample),
  );
  const sample: LineStats = { span: 'sample', start: after.at, totals };
  const { running, ended } = rollUp(track.running, sample, timeZone);
  return {
    track: { ...next, sampledAt: after.at, running },
    stats: [sample, ...ended],
    interruptions,
    dataDays,
  };
}

/** Notes that the modem was asked for, or expected, and did not answer. */
export const trackSilence = (track: LineTrack, at: number): LineTrack => ({
  ...track,
  silence: { from: track.silence?.from ?? at, to: at },
});
