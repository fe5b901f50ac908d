import { linkHealthFigures } from './figures';
import { dnsWorks } from './rules/connection';
import { isWifiMeasured } from './rules/home';
import type { Situation } from './rules/rule';
import { lineBytesPerS } from './rules/saturation';
import { blindSpotSchema, type BlindSpot } from './verdict';

/** The causes for which the rules had nothing to go on. */
export function blindSpots(situation: Situation): BlindSpot[] {
  const { line, facts } = situation;
  const seen: Record<BlindSpot, boolean> = {
    wifi: isWifiMeasured(situation),
    // A network cable has no signal to measure.
    quality: !!line && (line.access === 'ethernet' || linkHealthFigures(line, facts).length > 0),
    drops: facts.drops !== null,
    dns: dnsWorks(situation) !== null,
    load: lineBytesPerS(situation, 'down') !== null,
  };
  return blindSpotSchema.options.filter((spot) => !seen[spot]);
}
