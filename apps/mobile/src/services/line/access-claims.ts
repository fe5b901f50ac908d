// What the app may say of a pause or a block, from the backend's rules and the modem's list.
import { isDeviceOnline, SECOND, type AccessStatus } from '@modem/core';
import { liveValue } from './claims';
import type { HouseholdView } from './household';
import type { Claims } from './picture';

/** A little over the time between two wakes of a watched modem. */
const CONFIRMED_FOR_MS = 40 * SECOND;

/** When a status was last known to be so, by this phone's clock. Null while it is live. */
export function accessAsOfMs(
  status: AccessStatus,
  { answer, current }: HouseholdView,
  devices: Claims['devices'],
): number | null {
  if (!answer) return null;
  const { household, heardMs } = answer;
  // A failure is the backend's own news, but a block in force is the modem's.
  if (status.state !== 'held') return current ? null : heardMs;

  const listed = current ? liveValue(devices) : null;
  const isBorneOut = (mac: string): boolean =>
    !!listed && !listed.some((each) => each.mac === mac && isDeviceOnline(each) && !each.blocked);
  const agesMs = household.addresses
    .filter(({ mac }) => status.macs.includes(mac) && !isBorneOut(mac))
    .map(({ seenAt }) => Date.parse(household.at) - Date.parse(seenAt ?? household.at));
  const ageMs = Math.max(0, ...agesMs);
  return current && ageMs <= CONFIRMED_FOR_MS ? null : heardMs - ageMs;
}
