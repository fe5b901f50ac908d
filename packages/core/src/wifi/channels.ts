import type { Neighbour, Network, RadioBand, WifiBand } from '../modem';
import { clamp, sumOf } from '../numbers';

/**
 * The channels worth moving to: those that do not overlap on 2.4 GHz, those with no radar check
 * on 5 GHz, and those that clients scan first on 6 GHz.
 */
const CANDIDATES: Record<RadioBand, readonly number[]> = {
  '2.4': [1, 6, 11],
  '5': [36, 40, 44, 48, 149, 153, 157, 161],
  '6': [5, 21, 37, 53, 69, 85, 101, 117, 133, 149, 165, 181, 197, 213, 229],
};

/** Where the modem lists no channels, only those allowed in every region. */
const HIGHEST_EVERYWHERE: Record<RadioBand, number> = { '2.4': 11, '5': 48, '6': 85 };

/** The channels that a customer may choose. */
export function channelOptions({
  band,
  possibleChannels,
}: Pick<Network, 'band' | 'possibleChannels'>): number[] {
  if (band === 'guest') return [];
  return possibleChannels ?? CANDIDATES[band].filter((each) => each <= HIGHEST_EVERYWHERE[band]);
}

/** On these a modem must listen for radar before it may transmit. */
export const checksForRadar = (band: WifiBand, channel: number): boolean =>
  band === '5' && channel >= 52 && channel <= 144;

/** A move drops every device for a moment, so it has to be clearly better. */
const MIN_GAIN = { share: 0.25, load: 0.1 };

/** The 80 MHz block that a channel belongs to. */
function block(band: RadioBand, channel: number): number {
  const first = band === '6' ? 1 : channel >= 149 ? 149 : 36;
  return first + 16 * Math.floor((channel - first) / 16);
}

function overlap(band: RadioBand, a: number, b: number): number {
  if (band === '2.4') return Math.max(0, 1 - Math.abs(a - b) / 5);
  if (a === b) return 1;
  return block(band, a) === block(band, b) ? 0.5 : 0;
}

/** From nothing at -95 dBm to 1 at -45 dBm. One of unreported strength counts half. */
function loudness({ rssiDbm }: Neighbour): number {
  return rssiDbm === null ? 0.5 : clamp((rssiDbm + 95) / 50, 0, 1);
}

/** How crowded a channel is, in loud neighbours. */
export function channelLoad(
  band: RadioBand,
  channel: number,
  neighbours: readonly Neighbour[],
): number {
  const onBand = neighbours.filter((neighbour) => neighbour.band === band);
  return sumOf(onBand.map((other) => overlap(band, channel, other.channel) * loudness(other)));
}

/** The channel to move to, or null when the present one is as good as any. */
export function betterChannel(
  band: RadioBand,
  { channel, possibleChannels }: Pick<Network, 'channel' | 'possibleChannels'>,
  neighbours: readonly Neighbour[],
): number | null {
  const load = (candidate: number): number => channelLoad(band, candidate, neighbours);
  const allowed = channelOptions({ band, possibleChannels });
  const [best] = CANDIDATES[band]
    .filter((each) => allowed.includes(each))
    .sort((a, b) => load(a) - load(b));
  if (best === undefined || channel === null) return null;
  const gain = load(channel) - load(best);
  return gain >= Math.max(MIN_GAIN.load, MIN_GAIN.share * load(channel)) ? best : null;
}
