import { noise } from '../home/noise';
import type { ModemSpec } from '../home/spec';

/** A MAC with a maker's prefix. Within one seed, every index gives another. */
export function macOf(prefix: string, seed: number, index: number): string {
  const tail = (Math.floor(noise(seed, 0) * 2 ** 20) + index * 40_503) % 2 ** 20;
  return prefix + (tail * 16).toString(16).padStart(6, '0').replace(/../g, ':$&');
}

const FRITZ = {
  manufacturer: 'AVM',
  oui: '3CA62F',
  productClass: 'FRITZ!Box',
  lan: 'tr064',
  dataModel: 'tr181',
  lanIp: '192.168.178.1',
  username: 'fritz1234',
  hasGuest: true,
  counterBits: 64,
  countersRestartOnJoin: false,
} as const;

type Make = Omit<ModemSpec, 'serial' | 'mac' | 'credential' | 'factoryWifi'> & { username: string };

const MAKES = {
  'fritz-5690': {
    ...FRITZ,
    model: 'FRITZ!Box 5690 Pro',
    firmware: '285.08.03',
    offeredFirmware: '285.08.25',
    bands: ['2.4', '5', '6'],
  },
  'fritz-5530': {
    ...FRITZ,
    model: 'FRITZ!Box 5530 Fiber',
    firmware: '257.08.20',
    offeredFirmware: null,
    bands: ['2.4', '5'],
  },
  'fritz-7530': {
    ...FRITZ,
    model: 'FRITZ!Box 7530',
    firmware: '164.07.57',
    offeredFirmware: '164.08.02',
    bands: ['2.4', '5'],
  },
  'huawei-h168': {
    manufacturer: 'Huawei',
    model: 'H168-383',
    oui: '4846FB',
    productClass: 'H168-383',
    firmware: '4.0.0.3',
    offeredFirmware: '4.0.0.5',
    lan: 'hilink',
    dataModel: 'tr181',
    lanIp: '192.168.8.1',
    username: 'admin',
    bands: ['2.4', '5'],
    hasGuest: true,
    counterBits: 64,
    countersRestartOnJoin: true,
  },
  'tplink-vr400': {
    manufacturer: 'TP-Link',
    model: 'Archer VR400',
    oui: '50C7BF',
    productClass: 'IGD',
    firmware: '1.4.0',
    offeredFirmware: null,
    lan: 'web',
    dataModel: 'tr098',
    lanIp: '192.168.1.1',
    username: 'admin',
    bands: ['2.4', '5'],
    hasGuest: true,
    counterBits: 32,
    countersRestartOnJoin: true,
  },
  'tplink-xx230v': {
    manufacturer: 'TP-Link',
    model: 'XX230v',
    oui: '50C7BF',
    productClass: 'Device2',
    firmware: '0.12.0',
    offeredFirmware: null,
    lan: 'web',
    dataModel: 'tr181',
    lanIp: '192.168.1.1',
    username: 'admin',
    bands: ['2.4', '5'],
    hasGuest: true,
    counterBits: 32,
    countersRestartOnJoin: false,
  },
} satisfies Record<string, Make>;

export type ModemMake = keyof typeof MAKES;

/** One unit of a make. Each seed gives another serial, MAC and pair of label passwords. */
export function modemOf(make: ModemMake, seed: number, changes?: Partial<ModemSpec>): ModemSpec {
  const { username, ...shared }: Make = MAKES[make];
  const tail = (seed * 16 + 0x5a_0000).toString(16).padStart(6, '0').slice(-6);
  const serial = shared.oui + tail.toUpperCase();
  const digits = (index: number): number => 1000 + Math.floor(noise(seed, index) * 9000);
  return {
    ...shared,
    serial,
    mac: serial.toLowerCase().replace(/..(?!$)/g, '$&:'),
    credential: { username, password: `label${digits(1)}` },
    factoryWifi: {
      ssid: `${shared.model} ${tail.slice(2, 5).toUpperCase()}`,
      password: `${digits(2)}${digits(3)}${digits(4)}${digits(5)}`,
    },
    ...changes,
  };
}
