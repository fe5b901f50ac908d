import { isDeviceOnline, lineRoutes, SECOND, systemClock } from '@modem/core';
import type { DeviceReading, Line, RoomReading } from '@modem/core';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { api } from '@/services/backend/api';
import { lanDriver } from '@/services/line/lan-link';
import { readPhoneSignal } from '@/services/platform/phone-signal';

export type SignalOutcome =
  Omit<RoomReading, 'correctionDb'> | 'no-permission' | 'not-at-home' | 'unavailable';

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

async function modemsReading({ id, managed }: Line, mac: string): Promise<SignalOutcome> {
  const signalIn = (devices: DeviceReading[] | null): SignalOutcome | null => {
    const phone = devices?.find((device) => device.mac === mac && isDeviceOnline(device));
    if (!phone || phone.rssiDbm === null) return null;
    return { rssiDbm: Math.round(phone.rssiDbm), source: 'modem', band: phone.band };
  };
  const local = readsLocally(useModeStore.getState())
    ? signalIn((await lanDriver(id).read(['devices'])).devices)
    : null;
  return local ?? (managed ? signalIn(await freshRemoteDevices(id)) : null) ?? 'unavailable';
}

/**
 * The signal where the phone is now: its own reading where it has one, otherwise the modem's.
 * `mac` is the phone's in the modem's list, if it can be told there.
 */
export async function measureWifiSignal(line: Line, mac?: string): Promise<SignalOutcome> {
  return (await readPhoneSignal()) ?? (mac ? modemsReading(line, mac) : 'unavailable');
}
