import { findThisPhone, isDeviceOnline, lineRoutes, SECOND, systemClock } from '@modem/core';
import type { DeviceReading, Line, RoomReading } from '@modem/core';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { api } from './api.service';
import { lanDriver } from './lan.service';
import { phoneAddress } from './network.service';
import { readPhoneSignal } from './phone-signal.service';

export type SignalOutcome =
  | Omit<RoomReading, 'correctionDb'>
  | 'no-permission'
  | 'not-at-home'
  | 'unavailable';

const WAKE_TRIES = 3;
const WAKE_AGAIN_MS = 3 * SECOND;

/** Only a reading made after the call will do: an earlier one may be of the previous room. */
async function freshRemoteDevices(id: string): Promise<DeviceReading[] | null> {
  const read = (wake: 'never' | 'now') =>
    api(lineRoutes.snapshot, { params: { id }, query: { wake } });
  const stale = (await read('never')).parts.devices?.observedAt;
  for (let tries = 1; tries <= WAKE_TRIES; tries++) {
    const { devices, parts } = await read('now');
    if (parts.devices?.observedAt !== stale) return devices;
    if (tries < WAKE_TRIES) await systemClock.sleep(WAKE_AGAIN_MS);
  }
  return null;
}

async function modemsReading({ id, managed }: Line): Promise<SignalOutcome> {
  const address = await phoneAddress();
  const local = readsLocally(useModeStore.getState()) ? await lanDriver(id).read(['devices']) : null;
  let phone = findThisPhone(local?.devices, address);
  if (phone?.link !== 'cable' && phone?.rssiDbm == null && managed && (phone || address)) {
    const devices = await freshRemoteDevices(id);
    const mac = phone?.mac;
    phone = mac
      ? devices?.find((device) => device.mac === mac && isDeviceOnline(device))
      : findThisPhone(devices, address);
  }
  if (phone?.rssiDbm == null) return 'unavailable';
  return { rssiDbm: Math.round(phone.rssiDbm), source: 'modem', band: phone.band };
}

/** The signal where the phone is now: its own reading where it has one, otherwise the modem's. */
export const measureWifiSignal = async (line: Line): Promise<SignalOutcome> =>
  (await readPhoneSignal()) ?? modemsReading(line);
