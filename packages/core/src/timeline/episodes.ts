// A line's timeline: its drops and its spells, each told once.
import type { Interruption } from '../history';
import { FINDINGS, SILENT_AFTER_MS, type FindingCode } from '../line';
import { MINUTE, toInstant } from '../time';
import type { Episode } from './schemas';
import { SPELL_HOLD_MS, type Spell } from './spells';

/** In ms. `end` is null while it lasts. */
export interface Stretch {
  start: number;
  end: number | null;
}

export interface LinePast {
  /** Oldest first. */
  interruptions: Interruption[];
  spells: Spell[];
  /** Of the line's area, declared or suspected. */
  outages: (Stretch & { code: 'area-outage' | 'area-down' })[];
  /** When the line was last read. */
  readAt: number | null;
  /** Whether the modem has stopped reporting since then, while others go on. */
  silent: boolean;
}

/** What one drop is called, and several in a row. */
const DROP_CODES = {
  link: ['link-down', 'line-drops'],
  session: ['no-session', 'session-drops'],
  connection: ['no-internet', 'line-drops'],
  reboot: ['modem-reboots', 'modem-reboots'],
} as const satisfies Record<string, [FindingCode, FindingCode]>;

/** The verdict holds these for hours after the last drop, so the drops themselves date them. */
export const UNSTEADY_CODES: FindingCode[] = ['line-drops', 'session-drops', 'modem-reboots'];

export const DOWN_CODES: FindingCode[] = [
  ...new Set(Object.values(DROP_CODES).flat()),
  'area-outage',
  'area-down',
  'modem-silent',
];

/** What is only another face of a finding, while that lasts and just after. */
const ECHOES: Partial<Record<FindingCode, FindingCode[]>> = {
  'line-full': ['device-saturating', 'line-busy'],
  'line-busy': ['device-saturating'],
  'line-errors': ['low-margin'],
  'weak-wifi': ['repeater-offline'],
};
/** Errors are counted over a quarter of an hour, so they outlive their cause. */
const ECHO_MS = 20 * MINUTE;

const endOf = ({ end }: Stretch): number => end ?? Infinity;

export const overlaps = (a: Stretch, b: Stretch): boolean =>
  a.start <= endOf(b) && b.start <= endOf(a);

type Told = Stretch & Pick<Spell, 'code'> & Partial<Spell & Pick<Episode, 'atLeast' | 'drops'>>;

function runsOfDrops(interruptions: Interruption[]): Told[] {
  const runs: (Interruption & { cause: keyof typeof DROP_CODES; count: number })[] = [];
  for (const { cause, ...drop } of interruptions) {
    if (cause === 'unobserved' || cause === 'restart') continue;
    const run = runs.findLast((earlier) => earlier.cause === cause);
    if (run && drop.start - endOf(run) <= SPELL_HOLD_MS) {
      Object.assign(run, { end: drop.end, atLeast: run.atLeast || drop.atLeast });
      run.count += 1;
    } else {
      runs.push({ ...drop, cause, count: 1 });
    }
  }
  return runs.map(({ cause, count, ...run }) => ({
    ...run,
    code: DROP_CODES[cause][count > 1 ? 1 : 0],
    drops: count,
  }));
}

function dropsOf({ interruptions, outages, readAt, silent }: LinePast): Told[] {
  const drops = runsOfDrops(interruptions);
  if (silent && readAt !== null && !drops.some(({ end }) => end === null)) {
    drops.push({ code: 'modem-silent', start: readAt, end: null });
  }
  return drops.map((drop) => {
    // A modem that started again had lost its power, which is not the network's doing.
    const outage = drop.code !== 'modem-reboots' && outages.find((one) => overlaps(one, drop));
    return outage ? { ...drop, code: outage.code } : drop;
  });
}

function spellsOf({ spells }: LinePast): Told[] {
  const sure = spells.filter(({ confirmed, code }) => confirmed && !UNSTEADY_CODES.includes(code));
  const isEcho = (spell: Spell): boolean =>
    spell.code in ECHOES &&
    sure.some(
      (cause) =>
        ECHOES[spell.code]!.includes(cause.code) &&
        spell.start >= cause.start - ECHO_MS &&
        (spell.end ?? spell.start) <= endOf(cause) + ECHO_MS,
    );
  return sure.filter((spell) => !isEcho(spell));
}

/** Newest first. What was going on when the readings stopped ends there, and may have gone on. */
export function episodesOf(past: LinePast, nowMs: number): Episode[] {
  const { readAt, silent } = past;
  const lostSightAt = readAt !== null && nowMs - readAt > SILENT_AFTER_MS ? readAt : null;
  const bounded = (told: Told): Told =>
    told.end === null && lostSightAt !== null
      ? { ...told, end: Math.max(told.start, lostSightAt), atLeast: true }
      : told;
  const lasting = (told: Told): Told =>
    told.atLeast && nowMs - endOf(told) <= SILENT_AFTER_MS
      ? { ...told, end: null, atLeast: false }
      : told;
  const down = dropsOf(past);

  return [...(silent ? down : down.map(bounded)), ...spellsOf(past).map(bounded).map(lasting)]
    .sort((a, b) => b.start - a.start)
    .map(({ code, start, end, evidence = [], subjectId, subjectName, atLeast, drops = 0 }) => {
      const culprit = FINDINGS[code].link;
      return {
        code,
        culprit,
        from: toInstant(start),
        to: end === null ? null : toInstant(end),
        atLeast: atLeast ?? false,
        mac: (culprit !== 'repeater' && subjectId) || null,
        name: subjectName ?? null,
        drops,
        evidence,
      };
    });
}

export const stretchOf = ({ from, to }: Episode): Stretch => ({
  start: Date.parse(from),
  end: to === null ? null : Date.parse(to),
});
