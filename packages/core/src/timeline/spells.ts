// Turns the verdict's findings, reading after reading, into spells with a beginning and an end.
import {
  SILENT_AFTER_MS,
  type Finding,
  type FindingCode,
  type LineFacts,
  type LineFigure,
} from '../line';
import { HOUR, MINUTE, SECOND, toInstant } from '../time';

/** A finding that lasted. Times are in ms. */
export interface Spell {
  code: FindingCode;
  /** A device's MAC address or a repeater's id; empty where none is named. */
  subjectId: string;
  subjectName: string | null;
  start: number;
  /** Null while it lasts. */
  end: number | null;
  evidence: LineFigure[];
  /** False while a single reading speaks for it, which may be noise. */
  confirmed: boolean;
  /** A phone still saw the finding at `end`, and has not looked since. */
  atLeast?: boolean;
}

/** A finding that returns this soon continues its spell. */
export const SPELL_HOLD_MS = 15 * MINUTE;
/** So does a state that is still there after a gap in the readings, such as a drop. */
const BRIDGED_GAP_MS = HOUR;
/** Two readings closer than this are one look at the line. */
const CONFIRM_AFTER_MS = 25 * SECOND;
/** A line that was full on average for this long needs no second reading. */
const SURE_MEAN_MS = 2 * MINUTE;

/** These describe the time since the previous reading, where the others describe a moment. */
export const FULL_LINE_CODES: FindingCode[] = ['device-saturating', 'line-busy', 'line-full'];

/** A lost connection is not among these, since the line's drops record it better. */
const LASTING_FAULTS: FindingCode[] = [
  'no-sim',
  'sim-locked',
  'data-off',
  'fallback',
  'dns-failing',
  'session-drops',
  'line-drops',
  'modem-reboots',
  'weak-light',
  'weak-cell',
  'noisy-cell',
  'low-margin',
  'line-errors',
  'line-lag',
  'slow-sync',
  'repeater-offline',
  'weak-backhaul',
  'wifi-off',
  'weak-wifi',
  'wifi-interference',
];

/** These explain a frozen call even where the verdict blames nobody for them. */
const LASTING_NOTES: FindingCode[] = [...FULL_LINE_CODES, 'phone-lag'];

export const makesSpell = ({ code, severity }: Finding): boolean =>
  LASTING_NOTES.includes(code) || (severity === 'fault' && LASTING_FAULTS.includes(code));

const isOf = (spell: Spell, { code, subject }: Finding): boolean =>
  spell.code === code && spell.subjectId === (subject?.id ?? '');

/** A finding names only the worst affected, so the one named earlier may be among its others. */
const mayBeOf = (spell: Spell, finding: Finding): boolean =>
  isOf(spell, finding) || (spell.code === finding.code && Boolean(finding.subject?.others));

export interface Judged {
  at: number;
  /** Of the reading before this one. */
  previousAt: number | null;
  findings: Finding[];
  /** The modem gave the rate of that moment, so a full line is no mean. */
  hasLiveRate?: boolean;
}

const begin = ({ code, subject, evidence }: Finding, start: number, at: number): Spell => ({
  code,
  subjectId: subject?.id ?? '',
  subjectName: subject?.name ?? null,
  start,
  end: null,
  evidence,
  confirmed: at - start >= SURE_MEAN_MS,
});

const continued = (recent: Spell[], finding: Finding, at: number): Spell | undefined =>
  recent.find(
    (spell) =>
      isOf(spell, finding) && Math.max(spell.start - at, at - (spell.end ?? at)) <= SPELL_HOLD_MS,
  );

const isConfirmed = ({ confirmed, start }: Spell, seenAt: number): boolean =>
  confirmed || Math.abs(seenAt - start) >= CONFIRM_AFTER_MS;

/**
 * The spells that a reading begins, confirms or ends. `recent` holds the line's open spells and
 * those that ended within `SPELL_HOLD_MS`. A spell that simply goes on is not returned.
 */
export function advanceSpells(
  recent: Spell[],
  { at, previousAt, findings, hasLiveRate }: Judged,
): Spell[] {
  const lastAt = previousAt ?? -Infinity;
  const wasWatched = at - lastAt <= SILENT_AFTER_MS;
  const isMean = (code: FindingCode): boolean => !hasLiveRate && FULL_LINE_CODES.includes(code);
  const mayGoOn = (code: FindingCode): boolean =>
    wasWatched || (!isMean(code) && at - lastAt <= BRIDGED_GAP_MS);
  const present = findings.filter(makesSpell);
  const changed: Spell[] = [];

  for (const spell of recent.filter(({ end }) => end === null)) {
    if (mayGoOn(spell.code) && present.some((finding) => mayBeOf(spell, finding))) continue;
    const end = wasWatched && !isMean(spell.code) ? at : lastAt;
    changed.push({ ...spell, end: Math.max(spell.start, end) });
  }

  for (const finding of present) {
    const { code } = finding;
    const same = continued(recent, finding, at);
    if (same && (mayGoOn(code) || (same.end ?? lastAt) > lastAt)) {
      const confirmed = isConfirmed(same, at);
      if (same.end !== null || confirmed !== same.confirmed) {
        changed.push({ ...same, end: null, confirmed, atLeast: undefined });
      }
      continue;
    }
    // A line has one spell for each code and start, so this one begins just after the last reading.
    changed.push(begin(finding, wasWatched && isMean(code) ? lastAt + 1 : at, at));
  }
  return changed;
}

/**
 * The spells that a phone's reading changes on a line that the collector reads too. Either may see
 * what the other cannot, so neither ends the other's: a phone's spell is stored as ended when it
 * was last seen, and the collector continues it like any other. Readings may come late, or twice.
 */
export function watchSpells(recent: Spell[], at: number, findings: Finding[]): Spell[] {
  const present = findings.filter(makesSpell);
  const over = recent
    .filter(({ atLeast, end }) => atLeast && at > end! && at - end! <= SILENT_AFTER_MS)
    .filter((spell) => !present.some((finding) => mayBeOf(spell, finding)))
    .map((spell) => ({ ...spell, end: at, atLeast: undefined }));
  const seen = present.map((finding) => {
    const same = continued(recent, finding, at);
    if (!same) return { ...begin(finding, at, at), end: at, atLeast: true };
    const isLater = at > (same.end ?? at);
    return {
      ...same,
      confirmed: isConfirmed(same, at),
      ...(isLater && { end: at, atLeast: true }),
    };
  });
  return [...over, ...seen];
}

type Dates = Required<Pick<LineFacts, 'since' | 'sinceFor'>>;

/**
 * Dates each finding by its open spell, so that the verdict and the timeline give one time. Of
 * spells with the same code and start, the last in `spells` counts.
 */
export function datesOf(
  { findings, since }: Pick<Judged, 'findings'> & Pick<Dates, 'since'>,
  spells: Spell[],
): Dates {
  const latest = [...new Map(spells.map((one) => [`${one.start} ${one.code}`, one])).values()];
  const dates: Dates = { since: { ...since }, sinceFor: {} };
  for (const finding of findings) {
    const spell = latest.find((one) => one.end === null && isOf(one, finding));
    if (spell) dates.since[finding.code] = toInstant(spell.start);
    if (finding.subject) dates.sinceFor[finding.code] = finding.subject.id;
  }
  return dates;
}
