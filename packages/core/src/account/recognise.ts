import { sameSerial, type ModemIdentity } from '../modem';
import type { LanAccess } from './schemas';

export interface LanEvidence {
  /** What the modem on the LAN address said of itself without a login. */
  identity: ModemIdentity;
  /** The access point that the phone is on, where the system tells. */
  bssid: string | null;
  /** Whether the backend sees the phone come from the line; null when it is out of reach. */
  callerAtHome: boolean | null;
}

/**
 * Whether the modem that answers is this line's. A friend's box has the same address, so only
 * `ours` may be sent the credential unasked.
 */
export function recogniseModem(
  known: Pick<LanAccess, 'serial' | 'macs'>,
  { identity, bssid, callerAtHome }: LanEvidence,
): 'ours' | 'stranger' | 'unsure' {
  const { serial, mac } = identity;
  if (sameSerial(serial, known.serial)) return 'ours';
  if (mac && known.macs.includes(mac)) return 'ours';
  // A second box behind ours shares its public address, so a mismatch outweighs other evidence.
  if ((serial && known.serial) || (mac && known.macs.length > 0)) return 'stranger';
  return callerAtHome || (bssid && known.macs.includes(bssid)) ? 'ours' : 'unsure';
}
