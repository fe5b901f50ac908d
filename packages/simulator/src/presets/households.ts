import { noise } from '../home/noise';
import type { DeviceSpec } from '../home/spec';
import { macOf } from './modems';

type Row = [prefix: string, name: string | null, traits: Omit<DeviceSpec, 'mac' | 'name'>];

const build = (seed: number, rows: Row[]): DeviceSpec[] =>
  rows.map(([prefix, name, traits], index) => ({
    mac: macOf(prefix, seed, index),
    name,
    ...traits,
  }));

const PHONE: Row[2] = {
  link: '5',
  rssiDbm: -49,
  pattern: 'personal',
  dailyMb: 1900,
  role: 'phone',
};
const GADGET: Row[2] = { link: '2.4', only24: true, pattern: 'steady', dailyMb: 12 };

/** Fifteen devices. The console is the heaviest user, and the bedroom TV the weakest. */
export function familyDevices(seed: number, repeater: string): DeviceSpec[] {
  // prettier-ignore
  return build(seed, [
    ['f0:18:98', 'Giulias-iPhone', PHONE],
    ['70:9e:29', 'PlayStation-5', { link: '5', rssiDbm: -52, pattern: 'evening', dailyMb: 31_000, uploadShare: 0.03, role: 'heaviest' }],
    ['8c:79:f5', 'Bedroom-TV', { link: '5', rssiDbm: -78, eveningLossDb: 6, pattern: 'evening', dailyMb: 3600, uploadShare: 0.02, role: 'weak' }],
    ['a8:23:fe', 'Living-Room-TV', { link: 'cable', pattern: 'evening', dailyMb: 9500, uploadShare: 0.02 }],
    ['3c:22:fb', 'Marcos-MacBook-Air', { link: '6', rssiDbm: -54, pattern: 'daytime', dailyMb: 6200, uploadShare: 0.3, repeater, roams: [14, 18] }],
    ['da:a1:19', 'Pixel-8', { link: '5', rssiDbm: -57, pattern: 'personal', dailyMb: 1500, away: [9, 18] }],
    ['a4:83:e7', 'Sofias-iPad', { link: '5', rssiDbm: -55, pattern: 'evening', dailyMb: 3100, repeater }],
    ['98:b6:e9', 'Nintendo-Switch', { link: '2.4', rssiDbm: -50, pattern: 'evening', dailyMb: 800 }],
    ['94:9f:3e', 'Sonos-Kitchen', { link: '5', rssiDbm: -57, pattern: 'personal', dailyMb: 420 }],
    ['fc:65:de', 'Echo-Dot', { link: '5', rssiDbm: -53, pattern: 'personal', dailyMb: 160, repeater }],
    ['00:11:32', 'DiskStation', { link: 'cable', pattern: 'night', dailyMb: 500, uploadShare: 4 }],
    ['00:17:88', 'Philips-Hue', { link: 'cable', pattern: 'steady', dailyMb: 20 }],
    ['3c:d9:2b', 'HP-DeskJet-2700', { ...GADGET, rssiDbm: -58, staysBehind: true }],
    ['24:0a:c4', null, { ...GADGET, rssiDbm: -56, staysBehind: true }],
    ['50:14:79', 'Roomba', { ...GADGET, rssiDbm: -54, dailyMb: 35, uploadShare: 0.8 }],
  ]);
}

/** Six devices with good signals. `appetite` scales their traffic to the line. */
export function smallHomeDevices(seed: number, appetite: number): DeviceSpec[] {
  // prettier-ignore
  return build(seed, [
    ['f0:18:98', 'Lucas-iPhone', PHONE],
    ['a8:23:fe', 'LG-webOS-TV', { link: '5', rssiDbm: -55, pattern: 'evening', dailyMb: 9000, uploadShare: 0.02, role: 'heaviest' }],
    ['3c:a9:f4', 'ThinkPad-T14', { link: 'cable', pattern: 'daytime', dailyMb: 3800, uploadShare: 0.2 }],
    ['8c:79:f5', 'Galaxy-S23', { link: '5', rssiDbm: -56, pattern: 'personal', dailyMb: 1400, away: [8, 17] }],
    ['3c:d9:2b', 'HP-LaserJet', { ...GADGET, rssiDbm: -57, staysBehind: true }],
    ['f4:f5:d8', 'Chromecast', { link: '5', rssiDbm: -57, pattern: 'evening', dailyMb: 2200, role: 'weak' }],
  ]).map((device) => ({ ...device, dailyMb: device.dailyMb * appetite }));
}

const OFFICE_KINDS: Row[] = [
  ['18:db:f2', 'Latitude', { link: '5', pattern: 'daytime', dailyMb: 1300, uploadShare: 0.3 }],
  ['3c:22:fb', 'MacBook-Pro', { link: '5', pattern: 'daytime', dailyMb: 1700, uploadShare: 0.3 }],
  ['a4:83:e7', 'iPhone', { link: '5', pattern: 'daytime', dailyMb: 350, away: [0, 8] }],
  ['18:db:f2', 'OptiPlex', { link: 'cable', pattern: 'daytime', dailyMb: 900, uploadShare: 0.2 }],
  ['8c:79:f5', 'Galaxy', { link: '2.4', pattern: 'daytime', dailyMb: 300, away: [19, 24] }],
  ['80:5e:c0', 'Yealink-T46', { link: 'cable', pattern: 'daytime', dailyMb: 90, uploadShare: 1 }],
];

export function officeDevices(seed: number, count: number): DeviceSpec[] {
  // prettier-ignore
  const rows: Row[] = [
    ['f0:18:98', 'Elenas-iPhone', PHONE],
    ['00:11:32', 'Office-NAS', { link: 'cable', pattern: 'night', dailyMb: 14_000, uploadShare: 0.7, role: 'heaviest' }],
    ['8c:79:f5', 'Meeting-Room-TV', { link: '5', rssiDbm: -66, pattern: 'daytime', dailyMb: 2500, role: 'weak' }],
    ['3c:d9:2b', 'HP-LaserJet', { ...GADGET, rssiDbm: -55, staysBehind: true }],
  ];
  // A bigger office shares the same line, so each desk gets less of it.
  const thrift = Math.min(1, 250 / count);
  while (rows.length < count) {
    for (const [prefix, kind, traits] of OFFICE_KINDS) {
      const luck = noise(seed, rows.length);
      const dailyMb = traits.dailyMb * (0.4 + 1.2 * noise(seed + 1, rows.length)) * thrift;
      const name = `${kind}-${String(rows.length).padStart(3, '0')}`;
      rows.push([prefix, name, { ...traits, dailyMb, rssiDbm: Math.round(-44 - 22 * luck ** 2) }]);
    }
  }
  return build(seed, rows.slice(0, count));
}
