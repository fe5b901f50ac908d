import type { Usb, VoiceAccount } from '@modem/core';
import {
  address,
  child,
  flag,
  follow,
  number,
  rows,
  text,
  TR098,
  TR181,
  under,
  type Branch,
} from '../tree';

const VOICE_SERVICES = [
  `${TR098}.Services.VoiceService.*`,
  `${TR181}.X_TP_Services.VoiceService.*`,
  `${TR181}.Services.VoiceService.*`,
];
const PROFILE_SERVERS = ['SIP.RegistrarServer', 'SIP.ProxyServer'];
const NETWORK_SERVERS = ['RegistrarServer', 'ProxyServer'];

export const VOICE_STATE_PATHS = VOICE_SERVICES.flatMap((service) =>
  under(service, 'VoiceProfile.*.Line.*.Status', 'SIP.Client.*.Status'),
);
export const VOICE_PATHS = [
  ...VOICE_STATE_PATHS,
  ...VOICE_SERVICES.flatMap((service) => [
    ...under(`${service}.VoiceProfile.*`, ...PROFILE_SERVERS),
    ...under(`${service}.VoiceProfile.*.Line.*`, 'DirectoryNumber', 'SIP.AuthUserName'),
    ...under(`${service}.SIP.Client.*`, 'AuthUserName', 'RegisterURI', 'Network'),
    ...under(`${service}.SIP.Network.*`, ...NETWORK_SERVERS),
  ]),
];

const VOICE_STATES: [RegExp, VoiceAccount['state']][] = [
  [/^(up|registered)$/i, 'registered'],
  [/^(registering|initializing)$/i, 'registering'],
  [/^(disabled|quiescent)$/i, 'disabled'],
  [/./, 'unregistered'],
];

function voiceState(account: Branch): VoiceAccount['state'] {
  const status = text(account, 'Status') ?? '';
  return VOICE_STATES.find(([words]) => words.test(status))?.[1] ?? null;
}

function readAccounts(root: Branch, service: Branch): VoiceAccount[] {
  const lines = rows(service, 'VoiceProfile.*').flatMap((profile) =>
    rows(profile, 'Line.*').map((line) => ({
      state: voiceState(line),
      registrar: address(profile, ...PROFILE_SERVERS),
      userName: text(line, 'SIP.AuthUserName'),
      number: text(line, 'DirectoryNumber'),
    })),
  );
  const clients = rows(service, 'SIP.Client.*').map((client) => {
    const network = follow(root, client, 'Network') ?? rows(service, 'SIP.Network.*')[0];
    return {
      state: voiceState(client),
      registrar: address(network, ...NETWORK_SERVERS),
      userName: text(client, 'AuthUserName'),
      number: /^(?:sip:|tel:)?(\+?\d+)(?:@|$)/.exec(text(client, 'RegisterURI') ?? '')?.[1] ?? null,
    };
  });
  return [...lines, ...clients].filter((account) => Object.values(account).some(Boolean));
}

/** TP-Link shows the same accounts under two names, so the first name that has any wins. */
export function readVoice(root: Branch): VoiceAccount[] | null {
  const accounts = VOICE_SERVICES.map((pattern) =>
    rows(root, pattern).flatMap((service) => readAccounts(root, service)),
  );
  return accounts.find((list) => list.length) ?? null;
}

const STORAGE = [
  `${TR098}.Services.StorageService.*`,
  `${TR181}.Services.StorageService.*`,
  `${TR181}.X_TP_Services.StorageService`,
];
const NOKIA = `${TR098}.DeviceInfo.X_ALU-COM_ServiceManage`;
const USB_DEVICES = `${TR181}.USB.USBHosts.Host.*.Device.*`;
const MASS_STORAGE_CLASS = '08';
const DISKS = 'PhysicalMediumNumberOfEntries';
const FILE_SHARING = ['NetworkServer.SMBEnable', 'SMBService.Enable'];

export const USB_PATHS = [
  ...STORAGE.flatMap((path) => under(path, DISKS, 'FTPServer.Enable', ...FILE_SHARING)),
  ...under(NOKIA, 'SambaEnable', 'FtpEnable', 'UsbPrinterEnable'),
  `${USB_DEVICES}.DeviceClass`,
];

export function readUsb(root: Branch): Usb | null {
  const [storage] = STORAGE.flatMap((pattern) => rows(root, pattern));
  const nokia = child(root, NOKIA);
  const disks = number(storage, DISKS);
  const plugged = rows(root, USB_DEVICES).some(
    (device) => text(device, 'DeviceClass') === MASS_STORAGE_CLASS,
  );
  const usb = {
    storageAttached: plugged || (disks === null ? null : disks > 0),
    fileSharing: flag(nokia, 'SambaEnable') ?? flag(storage, ...FILE_SHARING),
    ftpSharing: flag(nokia, 'FtpEnable') ?? flag(storage, 'FTPServer.Enable'),
    printerSharing: flag(nokia, 'UsbPrinterEnable'),
  };
  return Object.values(usb).some((value) => value !== null) ? usb : null;
}
