// Network mode, band lock and antenna.
import { MODEM_BANDS, type Tuning } from '../../home/cellular';
import type { Home } from '../../home/home';
import { FAULT, Refusal, textOf, type Reads, type Writes } from './messages';
import type { HilinkOptions } from './options';

const MODES: Record<string, Tuning['mode']> = { '00': 'auto', '02': '3G', '03': '4G', '08': '5G' };
const [ALL_OLDER_BANDS, ALL_BANDS] = ['3FFFFFFF', '7FFFFFFFFFFFFFFF'];

type AntennaPlace = { path: string; field: string; codes: Record<string, Tuning['antenna']> };
const ANTENNAS: Partial<Record<HilinkOptions['firmware'], AntennaPlace>> = {
  new: {
    path: 'device/antenna_set_type',
    field: 'antennasettype',
    codes: { 0: 'auto', 1: 'external', 2: 'internal' },
  },
  old: {
    path: 'device/antenna_settings',
    field: 'antenna_type',
    codes: { 0: 'internal', 1: 'external', 3: 'auto' },
  },
};

const codeOf = (codes: Record<string, string>, value: string) =>
  Object.keys(codes).find((code) => codes[code] === value);
const maskOf = (bands: number[]): string =>
  bands.reduce((mask, band) => mask + 2 ** (band - 1), 0).toString(16);

export function radioReads(home: Home, { firmware }: HilinkOptions): Reads {
  const antenna = ANTENNAS[firmware];
  return {
    'net/net-mode'() {
      const { mode, bands } = home.tuning();
      const LTEBand = bands.length === MODEM_BANDS.length ? ALL_BANDS : maskOf(bands);
      return { NetworkMode: codeOf(MODES, mode), NetworkBand: ALL_OLDER_BANDS, LTEBand };
    },
    'net/net-mode-list': () => ({
      AccessList: { Access: ['00', firmware === 'new' ? '08' : '02', '03'] },
      LTEBandList: {
        LTEBand: [
          {
            Name: MODEM_BANDS.map((band) => `LTE BC${band}`).join('/'),
            Value: maskOf(MODEM_BANDS),
          },
          { Name: 'All bands', Value: ALL_BANDS.toLowerCase() },
        ],
      },
    }),
    ...(antenna && {
      [antenna.path]: () => ({ [antenna.field]: codeOf(antenna.codes, home.tuning().antenna) }),
    }),
  };
}

export function radioWrites(home: Home, { firmware }: HilinkOptions): Writes {
  const writes: Writes = {
    'net/net-mode'({ NetworkMode, NetworkBand, LTEBand }) {
      const [mode, mask] = [MODES[textOf(NetworkMode) ?? ''], textOf(LTEBand) ?? ''];
      if (!mode || NetworkBand !== ALL_OLDER_BANDS || !/^[\da-f]+$/i.test(mask))
        throw new Refusal(FAULT.badValue);
      const bands = MODEM_BANDS.filter((band) => (BigInt(`0x${mask}`) >> BigInt(band - 1)) & 1n);
      home.tune({ mode, bands });
    },
  };
  const place = ANTENNAS[firmware];
  if (place) {
    writes[place.path] = (request) => {
      const antenna = place.codes[textOf(request[place.field]) ?? ''];
      if (!antenna) throw new Refusal(FAULT.badValue);
      home.tune({ antenna });
    };
  }
  return writes;
}
