import { z } from 'zod';
import { radioBandSchema, type Network, type RadioBand } from '../modem';
import type { ChannelResult, Operation, OperationResult } from '../operations';
import { localHour, periodAround } from '../periods';
import { HOUR, instantSchema, MINUTE } from '../time';

/** `left-alone`: no band was on whose channel the customer had not chosen. */
const nightOutcomeSchema = z.enum(['changed', 'unchanged', 'left-alone', 'failed']);
export type NightOutcome = z.infer<typeof nightOutcomeSchema>;

const optimisationSchema = z.object({
  id: z.string(),
  at: instantSchema,
  band: radioBandSchema,
  before: z.number().nullable(),
  after: z.number().nullable(),
});

export const managedWifiSchema = z.object({
  /** Null while the service is off. */
  nextAt: instantSchema.nullable(),
  lastNight: z.object({ at: instantSchema, outcome: nightOutcomeSchema }).nullable(),
  /** The bands whose channel the customer chose. */
  leftAlone: z.array(radioBandSchema),
  /** Newest first. */
  optimisations: z.array(optimisationSchema),
});
export type ManagedWifi = z.infer<typeof managedWifiSchema>;

/** Whether it is 02:00 to 06:00 on the line's clocks. A change drops every device for a moment. */
export function isOptimiserHour(ms: number, timeZone: string): boolean {
  const hour = localHour(ms, timeZone);
  return hour >= 2 && hour < 6;
}

/** Lines take turns over an hour, so that neighbours do not all jump to one channel at once. */
const turnMs = (lineId: string): number =>
  [...lineId].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 61, 0) * MINUTE;

/** Three to four hours after midnight, which is in the night even when the clocks change. */
export function nextOptimiserMs(lineId: string, afterMs: number, timeZone: string): number {
  const { start, end } = periodAround('day', afterMs, timeZone);
  const intoDay = 3 * HOUR + turnMs(lineId);
  return (start + intoDay > afterMs ? start : end) + intoDay;
}

/** Only moves that were asked for and read back: a channel on automatic also moves by itself. */
export const channelMoves = ({ channels, bands }: OperationResult): ChannelResult[] =>
  channels.filter(
    ({ band, before, after }) =>
      before !== after && bands.some((sent) => sent.band === band && sent.applied),
  );

/** Where optimising has left the channels, newest first, counting a restore that went back to one. */
export function channelsOptimised(newestFirst: readonly Operation[]): ChannelResult[] {
  const chosenBy = ({ origin, state, result }: Operation): ChannelResult[] =>
    // The customer's own request hands a channel back even when it stays where it is.
    origin === 'customer' && state === 'done' ? result.channels : channelMoves(result);
  const ever = newestFirst.flatMap(chosenBy);
  return newestFirst.flatMap((operation) => {
    const { request, result } = operation;
    if (request.kind !== 'restore') return chosenBy(operation);
    return ever.filter(
      ({ band, after }) =>
        request.changes.some((change) => change.band === band && change.channel === after) &&
        result.bands.some((sent) => sent.band === band && sent.applied),
    );
  });
}

/**
 * Splits the bands that are on. A channel is the customer's if they chose it in the app, or if it is
 * fixed and not where the last optimisation left it, since then they set it on the modem itself.
 */
export function optimiserBands(
  networks: Network[],
  chosen: RadioBand[],
  newestFirst: ChannelResult[],
): { free: RadioBand[]; leftAlone: RadioBand[] } {
  const [free, leftAlone]: [RadioBand[], RadioBand[]] = [[], []];
  for (const { band, main, enabled, autoChannel, channel } of networks) {
    if (band === 'guest' || !main || enabled === false) continue;
    const optimised = newestFirst.find((result) => result.band === band);
    const setByHand = autoChannel === false && optimised?.after !== channel;
    (chosen.includes(band) || setByHand ? leftAlone : free).push(band);
  }
  return { free, leftAlone };
}
