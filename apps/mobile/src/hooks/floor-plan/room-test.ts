import { isDeviceOnline, type Reading, type RoomReading } from '@modem/core';
import type { OpenLine } from '@/services/line/open-line';
import { readPhoneSignal } from '@/services/platform/phone-signal';

export type SignalOutcome =
  Omit<RoomReading, 'correctionDb'> | 'no-permission' | 'not-at-home' | 'unavailable';

/** Only a reading made after the call will do: an earlier one may be of the previous room. */
async function modemsReading({ checks }: OpenLine, mac: string): Promise<SignalOutcome> {
  const phoneIn = ({ devices }: Reading) =>
    devices?.find((device) => device.mac === mac && isDeviceOnline(device));
  const hasSignal = (reading: Reading): boolean => typeof phoneIn(reading)?.rssiDbm === 'number';
  const phone = phoneIn(await checks.read(['devices'], hasSignal));
  if (!phone || phone.rssiDbm === null) return 'unavailable';
  return { rssiDbm: Math.round(phone.rssiDbm), source: 'modem', band: phone.band };
}

/**
 * The signal where the phone is now: its own reading where it has one, otherwise the modem's.
 * `mac` is the phone's in the modem's list, if it can be told there.
 */
export async function measureWifiSignal(line: OpenLine, mac?: string): Promise<SignalOutcome> {
  return (await readPhoneSignal()) ?? (mac ? modemsReading(line, mac) : 'unavailable');
}
