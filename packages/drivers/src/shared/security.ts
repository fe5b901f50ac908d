import type { Security, SecurityChoice, WifiSettings } from '@modem/core';

/** A passphrase alone would leave an open network open, so it brings WPA2 with it. */
export const securityToSet = (
  { security, password }: WifiSettings,
  present: Security | null,
): SecurityChoice | undefined =>
  security ?? (present === 'open' && password !== undefined ? 'WPA2' : undefined);
