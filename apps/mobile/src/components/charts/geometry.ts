import { DAY, HOUR, MINUTE, SECOND } from '@modem/core';

export interface TimePoint {
  /** Milliseconds. */
  at: number;
  /** Null is a gap. */
  value: number | null;
}

export interface Reading extends TimePoint {
  value: number;
}

export type Scale = (value: number) => number;

export const linearScale =
  (from: number, to: number, start: number, end: number): Scale =>
  (value) =>
    to === from ? end : start + ((value - from) / (to - from)) * (end - start);

export const lowest = (values: number[]): number =>
  values.reduce((a, b) => Math.min(a, b), Infinity);
export const highest = (values: number[]): number =>
  values.reduce((a, b) => Math.max(a, b), -Infinity);

/** A few round values that enclose `min` and `max`. They are whole, since labels round. */
export function valueTicks(min: number, max: number): number[] {
  if (max <= min) return min === 0 ? [0, 1] : valueTicks(min - 1, min + 1);
  const rough = Math.max(1, (max - min) / 4);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(min / step);
  const count = Math.ceil(max / step) - first + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

const TIME_STEPS = [
  ...[1, 2, 5, 10, 30].map((n) => n * SECOND),
  ...[1, 2, 5, 15, 30].map((n) => n * MINUTE),
  ...[1, 3, 6, 12].map((n) => n * HOUR),
  ...[1, 2, 7, 14, 30, 90, 365].map((n) => n * DAY),
];

/** At most about `count` moments that are round on the phone's clock. */
export function timeTicks(
  from: number,
  to: number,
  count: number,
): { step: number; ticks: number[] } {
  const step = TIME_STEPS.find((each) => (to - from) / each <= count) ?? to - from;
  const offset = (at: number): number => new Date(at).getTimezoneOffset() * MINUTE;
  const ticks: number[] = [];
  for (
    let wall = Math.ceil((from - offset(from)) / step) * step;
    wall + offset(to) <= to;
    wall += step
  ) {
    ticks.push(wall + offset(wall + offset(from)));
  }
  return { step, ticks };
}

/** The unbroken stretches of a series: a null, or a silence over `maxGapMs`, ends one. */
export function unbrokenRuns(points: readonly TimePoint[], maxGapMs = Infinity): Reading[][] {
  const runs: Reading[][] = [];
  let previous: TimePoint | undefined;
  for (const point of points) {
    if (point.value !== null) {
      if (!previous || previous.value === null || point.at - previous.at > maxGapMs) runs.push([]);
      runs.at(-1)!.push(point as Reading);
    }
    previous = point;
  }
  return runs;
}

export function nearestPoint(points: readonly TimePoint[], at: number): TimePoint | undefined {
  return points.reduce<TimePoint | undefined>(
    (best, point) => (best && Math.abs(best.at - at) <= Math.abs(point.at - at) ? best : point),
    undefined,
  );
}

/** An SVG arc about the centre of a square, in degrees clockwise from the top. */
export function arcPath(centre: number, radius: number, from: number, to: number): string {
  const [start, end] = [from, to].map((degrees) => onCircle(centre, radius, degrees).join(' '));
  return `M${start} A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${end}`;
}

export function onCircle(centre: number, radius: number, degrees: number): [number, number] {
  const angle = (degrees * Math.PI) / 180;
  return [centre + radius * Math.sin(angle), centre - radius * Math.cos(angle)];
}
