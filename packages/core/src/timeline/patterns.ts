// What keeps happening, and what is getting worse. Each rule would rather miss one than invent one.
import type { LineStats } from '../history';
import type { FindingCode } from '../line';
import { medianOf } from '../line-tests';
import { localHour, periodsUpTo } from '../periods';
import { DAY, HOUR } from '../time';
import { DOWN_CODES, stretchOf } from './episodes';
import type { Decline, Episode, Habit } from './schemas';
import { FULL_LINE_CODES } from './spells';

export const PATTERN_DAYS = 14;

const HABITS: Record<Habit['what'], FindingCode[]> = {
  full: FULL_LINE_CODES,
  drops: DOWN_CODES,
  'weak-wifi': ['weak-wifi'],
  crowded: ['wifi-interference'],
  signal: ['low-margin', 'line-errors', 'weak-light', 'weak-cell', 'noisy-cell'],
};

/** "Most days": so many of the last so many. */
const MOST_DAYS = [
  [8, PATTERN_DAYS],
  [6, 7],
] as const;
/** What lasts longer is a state of affairs, with no time of day. */
const LONGEST_HABIT_MS = 8 * HOUR;
/** The hour must stand out this much from the others, or the trouble is simply frequent. */
const STANDS_OUT = 4;
/** Of a habit's episodes, the share that makes it "mostly" one device's. */
const MOSTLY = 0.6;

/** For each hour of the clock, the days on which an episode touched it, by that episode. */
function daysByHour(
  episodes: Episode[],
  dayStarts: number[],
  zone: string,
): Map<number, Episode>[] {
  const hours = Array.from({ length: 24 }, () => new Map<number, Episode>());
  for (const episode of episodes) {
    const { start, end } = stretchOf(episode);
    if (end === null || end - start > LONGEST_HABIT_MS) continue;
    // An episode is dated to within a report, so its first minutes may belong to the hour before.
    for (let at = Math.min(start + HOUR / 6, end); at <= end; at += HOUR / 4) {
      const day = dayStarts.findLastIndex((dayStart) => dayStart <= at);
      if (day >= 0) hours[localHour(at, zone)]!.set(day, episode);
    }
  }
  return hours;
}

function habitOf(what: Habit['what'], hours: Map<number, Episode>[], least: number): Habit | null {
  const counts = hours.map(({ size }) => size);
  const most = Math.max(...counts);
  if (most < least || most < STANDS_OUT * (medianOf(counts) ?? 0)) return null;
  let fromHour = counts.indexOf(most);
  while (counts[(fromHour + 23) % 24]! >= least) fromHour = (fromHour + 23) % 24;

  const episodes = [...hours[fromHour]!.values()];
  const main = episodes.find(
    ({ mac }) =>
      mac && episodes.filter((one) => one.mac === mac).length >= MOSTLY * episodes.length,
  );
  return {
    kind: 'habit',
    what,
    fromHour,
    days: episodes.length,
    mac: main?.mac ?? null,
    name: main?.name ?? null,
  };
}

export function findHabits(episodes: Episode[], nowMs: number, timeZone: string): Habit[] {
  return Object.entries(HABITS).flatMap(([what, codes]) => {
    const own = episodes.filter(({ code }) => codes.includes(code));
    for (const [least, days] of MOST_DAYS) {
      // Today is not over, so it comes on top.
      const dayStarts = periodsUpTo('day', days + 1, nowMs, timeZone).map(({ start }) => start);
      const habit = habitOf(what as Habit['what'], daysByHour(own, dayStarts, timeZone), least);
      if (habit) return habit;
    }
    return [];
  });
}

/** The least fall, in dB, that is worth a word. */
const LEAST_FALL_DB: Record<Decline['metric'], number> = {
  marginDown: 3,
  rxPower: 3,
  rsrp: 8,
  sinr: 6,
};
const LEAST_DAYS = 10;
/** Days at each end that are compared. */
const END_DAYS = 4;
/** A fall must be this many times the usual change from one day to the next. */
const ABOVE_NOISE = 5;

/** `days` are a line's finished days, oldest first. */
export function findDeclines(days: LineStats[], nowMs: number): Decline[] {
  const recent = days.filter(({ start }) => nowMs - start <= (PATTERN_DAYS + 1) * DAY);
  if (nowMs - (recent.at(-1)?.start ?? 0) > 3 * DAY) return [];

  return Object.entries(LEAST_FALL_DB).flatMap(([name, leastFall]) => {
    const metric = name as Decline['metric'];
    const means = recent.flatMap(({ totals: { [metric]: total } }) =>
      total ? total[1] / total[0] : [],
    );
    if (means.length < LEAST_DAYS) return [];
    const [first, last] = [means.slice(0, END_DAYS), means.slice(-END_DAYS)];
    const [before, now] = [medianOf(first)!, medianOf(last)!];
    const noise = medianOf(means.slice(1).map((mean, day) => Math.abs(mean - means[day]!)))!;
    const isApart = Math.min(...first) - Math.max(...last) >= (before - now) / 2;
    if (!isApart || before - now < Math.max(leastFall, ABOVE_NOISE * noise)) return [];
    const tenths = (value: number): number => Math.round(10 * value) / 10;
    return { kind: 'decline', metric, before: tenths(before), now: tenths(now) };
  });
}
