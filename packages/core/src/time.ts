import { z } from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Times cross the wire as ISO 8601 text in UTC. */
export const instantSchema = z.iso.datetime();
export const toInstant = (ms: number): string => new Date(ms).toISOString();

/** Passed in wherever time matters, so that tests and the demo can drive it. */
export interface Clock {
  now(): number;
  sleep(ms: number): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};
