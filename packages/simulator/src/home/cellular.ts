// What a mobile modem is set to use, and what its mast offers.

export interface Tuning {
  /** The mast's 5G needs a 4G anchor, and it has no 3G. */
  mode: 'auto' | '3G' | '4G' | '5G';
  /** The 4G bands that the modem may use. */
  bands: number[];
  antenna: 'auto' | 'internal' | 'external';
}

export const MODEM_BANDS = [1, 3, 7, 8, 20, 28, 38];
export const UNTUNED: Tuning = { mode: 'auto', bands: MODEM_BANDS, antenna: 'auto' };

/** In the order that the modem tries them. Only the first anchors 5G. */
const MAST = [
  { band: 3, gainDb: 0, rateShare: 0.6 },
  { band: 7, gainDb: -6, rateShare: 0.5 },
  { band: 20, gainDb: 9, rateShare: 0.25 },
];
const EXTERNAL_GAIN_DB = 7;

export interface Carrier {
  band: number;
  gainDb: number;
  rateShare: number;
  has5g: boolean;
}

interface Setup {
  tuning: Tuning;
  /** `external`: one is plugged in. */
  antenna: 'internal' | 'external';
}

export const antennaInUse = ({ tuning, antenna }: Setup): Setup['antenna'] =>
  tuning.antenna === 'auto' ? antenna : tuning.antenna;

/** What the modem attaches to; null if its settings leave it nothing. */
export function carrierOf(setup: Setup): Carrier | null {
  const { mode, bands } = setup.tuning;
  const cell = MAST.find(({ band }) => bands.includes(band));
  const isExternal = antennaInUse(setup) === 'external';
  if (!cell || mode === '3G' || mode === '5G' || (isExternal && setup.antenna !== 'external'))
    return null;
  const has5g = mode === 'auto' && cell === MAST[0];
  return {
    band: cell.band,
    gainDb: cell.gainDb + (isExternal ? EXTERNAL_GAIN_DB : 0),
    rateShare: has5g ? 1 : cell.rateShare,
    has5g,
  };
}
