import { UNKNOWN_MODEM, type ModemInfo } from '@modem/core';
import { toText } from '../../shared/values';
import {
  child,
  isNode,
  mac,
  possible,
  rows,
  text,
  TR098,
  TR181,
  under,
  type Branch,
} from '../tree';

const INFO = ['Manufacturer', 'ModelName', 'ProductClass', 'SerialNumber', 'SoftwareVersion'];
const ADDRESSES = [
  `${TR098}.LANDevice.*.LANHostConfigManagement`,
  `${TR098}.LANDevice.*.LANEthernetInterfaceConfig.*`,
  `${TR181}.Ethernet.Link.*`,
];
/** What some modems report instead of a model. */
const NOT_A_MODEL = /^(ModelName|ProductClass|Device2?|IGD|InternetGatewayDevice)$/i;

export const LAN_COUNT = `${TR098}.LANDeviceNumberOfEntries`;
export const UPTIME_PATHS = [TR181, TR098].map((root) => `${root}.DeviceInfo.UpTime`);
export const MODEM_PATHS = [
  ...[TR181, TR098].flatMap((root) => under(`${root}.DeviceInfo`, ...INFO)),
  ...ADDRESSES.map((path) => `${path}.MACAddress`),
  LAN_COUNT,
];

export const readUptime = (root: Branch): number | null =>
  possible('uptimeS')(root, ...UPTIME_PATHS);

export function readModem(root: Branch): ModemInfo | null {
  const info = child(root, `${TR098}.DeviceInfo`) ?? child(root, `${TR181}.DeviceInfo`);
  const informed = isNode(root.node._deviceId) ? root.node._deviceId : {};
  if (!info && !informed._SerialNumber) return null;
  const models = [text(info, 'ModelName'), text(info, 'ProductClass'), informed._ProductClass];
  const addresses = ADDRESSES.flatMap((pattern) => rows(root, pattern));
  return {
    ...UNKNOWN_MODEM,
    manufacturer: text(info, 'Manufacturer') ?? toText(informed._Manufacturer),
    model: models.map(toText).find((model) => model && !NOT_A_MODEL.test(model)) ?? null,
    serial: toText(informed._SerialNumber) ?? text(info, 'SerialNumber'),
    firmware: text(info, 'SoftwareVersion'),
    uptimeS: readUptime(root),
    mac: addresses.map((row) => mac(row, 'MACAddress')).find(Boolean) ?? null,
  };
}
