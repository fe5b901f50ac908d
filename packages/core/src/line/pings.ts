// Delay and loss, from short rounds of pings.
import { z } from 'zod';
import { instantSchema, MINUTE } from '../time';

export const pingRoundSchema = z.object({
  sent: z.number().int().min(1).max(100),
  lost: z.number().int().min(0).max(100),
  /** The usual round trip of those that came back. */
  ms: z.number().min(0).max(60_000),
});
export type PingRound = z.infer<typeof pingRoundSchema>;

/** A phone's pings cross the Wi-Fi as well as the line. */
export const PINGERS = ['modem', 'phone'] as const;
export type Pinger = (typeof PINGERS)[number];

export const notedPingsSchema = pingRoundSchema.extend({
  by: z.enum(PINGERS),
  at: instantSchema,
  /** The line was full, which is reason enough for delay. */
  underLoad: z.boolean(),
});
export type NotedPings = z.infer<typeof notedPingsSchema>;

/** How often each sends a round. */
export const PINGS_EVERY_MS: Record<Pinger, number> = { modem: 30 * MINUTE, phone: 2 * MINUTE };

const KEPT_ROUNDS = 3;

export const withRound = (rounds: NotedPings[], round: NotedPings): NotedPings[] =>
  PINGERS.flatMap((by) => [...rounds, round].filter((one) => one.by === by).slice(-KEPT_ROUNDS));

/** One pinger's latest rounds, oldest first. There are none once its next is well overdue. */
export function recentRounds(rounds: NotedPings[], by: Pinger, nowMs: number): NotedPings[] {
  const intervalsOld = ({ at }: NotedPings): number =>
    (nowMs - Date.parse(at)) / PINGS_EVERY_MS[by];
  const own = rounds.filter((one) => one.by === by && intervalsOld(one) <= KEPT_ROUNDS + 1);
  return own.some((one) => intervalsOld(one) <= 1.5) ? own : [];
}

export const lossPercent = ({ lost, sent }: Pick<PingRound, 'lost' | 'sent'>): number =>
  Math.round((1000 * lost) / sent) / 10;
