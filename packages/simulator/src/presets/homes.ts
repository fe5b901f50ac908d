// Each preset gives a plain spec: spread it to change anything. Homes need different seeds to have
// different modems.
import type { HomeSpec } from '../home/spec';
import { familyDevices, officeDevices, smallHomeDevices } from './households';
import { macOf, modemOf } from './modems';

const wifi = (ssid: string, password: string): HomeSpec['wifi'] => ({
  ssid,
  password,
  guestSsid: `${ssid} Guest`,
  guestPassword: 'welcome-in-2468',
});

const voice = (number: string): HomeSpec['voice'] => ({
  number,
  registrar: 'sip.operator.example',
  userName: number.replace('+', '00'),
  password: 'sip-secret-7391',
});

const PLAIN = { repeaters: [], voice: null, usb: null };
const USB_DISK = { storageAttached: true, fileSharing: true, printerSharing: false };

export function ftthHome(seed: number = 1): HomeSpec {
  const mac = macOf('dc:39:6f', seed, 0);
  return {
    seed,
    technology: 'FTTH',
    downKbps: 1_000_000,
    upKbps: 300_000,
    modem: modemOf('fritz-5690', seed),
    wifi: wifi('Casa Rossi', 'olive-terrace-4821'),
    devices: familyDevices(seed, mac),
    repeaters: [{ mac, name: 'Upstairs', model: 'FRITZ!Repeater 1200 AX', backhaul: 'wifi' }],
    voice: voice('+390255501234'),
    usb: USB_DISK,
  };
}

export const fttcHome = (seed: number = 2): HomeSpec => ({
  ...PLAIN,
  seed,
  technology: 'FTTC',
  downKbps: 96_400,
  upKbps: 20_000,
  modem: modemOf('fritz-7530', seed),
  wifi: wifi('Casa Bianchi', 'lemon-balcony-7305'),
  devices: smallHomeDevices(seed, 1),
  voice: voice('+390655504321'),
  usb: { storageAttached: false, fileSharing: false, printerSharing: false },
});

export const adslHome = (seed: number = 3): HomeSpec => ({
  ...PLAIN,
  seed,
  technology: 'ADSL',
  downKbps: 17_200,
  upKbps: 1020,
  modem: modemOf('tplink-vr400', seed),
  wifi: wifi('Casa Nonna', 'basil-kitchen-1954'),
  devices: smallHomeDevices(seed, 0.25),
});

export const fwaHome = (seed: number = 4): HomeSpec => ({
  ...PLAIN,
  seed,
  technology: 'FWA',
  downKbps: 180_000,
  upKbps: 35_000,
  modem: modemOf('huawei-h168', seed),
  wifi: wifi('Casa al Lago', 'cedar-harbour-6617'),
  devices: smallHomeDevices(seed, 0.8),
});

export const businessOffice = (seed: number = 5): HomeSpec => ({
  ...PLAIN,
  seed,
  technology: 'FTTH',
  downKbps: 1_000_000,
  upKbps: 300_000,
  modem: modemOf('fritz-5530', seed, { counterBits: 32 }),
  wifi: wifi('Studio Verdi', 'maple-ledger-9042'),
  devices: officeDevices(seed, 12),
  voice: voice('+390115550987'),
  usb: USB_DISK,
});

export const companyOffice = (deviceCount: number = 250, seed: number = 6): HomeSpec => ({
  ...businessOffice(seed),
  modem: modemOf('fritz-5690', seed),
  wifi: wifi('Ferri SpA', 'granite-atrium-3378'),
  devices: officeDevices(seed, deviceCount),
  voice: voice('+390515550246'),
});
