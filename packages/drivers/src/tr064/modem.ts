import { orNull, type ModemInfo } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { toFlag, toNumber, toText } from '../shared/values';
import type { Box } from './box';
import { SETTLED_MS } from './memo';

export async function readModem(box: Box): Promise<ModemInfo> {
  // The description tells the model and the firmware to a user who may not ask for more.
  const info =
    (await orNull(box.read('DeviceInfo', 'GetInfo'), ({ code }) => code === 'forbidden')) ?? {};
  const update = await ifGiven(box.read('UserInterface', 'GetInfo', { maxAgeMs: SETTLED_MS }));
  const { identity, firmware } = await box.describe();
  return {
    manufacturer: toText(info.ManufacturerName),
    model: toText(info.ModelName) ?? identity.model,
    serial: toText(info.SerialNumber) ?? identity.serial,
    firmware: toText(info.SoftwareVersion) ?? firmware,
    uptimeS: toNumber(info.UpTime),
    mac: identity.mac,
    offeredFirmware: toFlag(update?.UpgradeAvailable) ? toText(update?.X_Version) : null,
  };
}
