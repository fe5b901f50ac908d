import { ModemError, type WifiSettings } from '@modem/core';
import { securityToSet } from '../../shared/security';
import { READ_GAP_MS, type ManagedModem } from '../managed-modem';
import {
  ADVERTISED,
  NETWORK_PATHS,
  PASSPHRASE_PATHS,
  readPossibleChannels,
} from '../mapping/networks';
import {
  disclosedPassphrase,
  passphraseLeaf,
  readSecurity,
  SAE_PASSPHRASE,
  securityValues,
} from '../mapping/security';
import { findWlans, GUEST_SWITCHES, isOwn, type Wlan } from '../mapping/wlans';
import type { Assignment } from '../tasks';
import { child, flag, isWritable, writableLeaves } from '../tree';
import { assignAll, assignAny } from './assignments';

const refusal = (reason: string): ModemError => new ModemError('rejected', reason);

function assignPassphrase({ accessPoint }: Wlan, password: string): Assignment[] {
  const leaves = [passphraseLeaf(accessPoint), child(accessPoint, SAE_PASSPHRASE)];
  const assignments = leaves.filter(isWritable).map(({ path }): Assignment => [path, password]);
  if (assignments.length) return assignments;
  throw new ModemError('unsupported', 'this modem does not let its passphrase be changed');
}

function assignSecurity({ accessPoint }: Wlan, settings: WifiSettings): Assignment[] {
  const present = readSecurity(accessPoint);
  const wanted = securityToSet(settings, present);
  if (!wanted || wanted === present) return [];
  const values = securityValues(accessPoint, wanted);
  if (!values) throw refusal(`this modem does not offer ${wanted} security`);
  // WPA3 keeps a passphrase of its own, which may never have been set.
  const changesKey = present !== 'mixed' && (wanted !== 'WPA2' || present === 'WPA3');
  const keyUnknown = present === 'open' || (changesKey && child(accessPoint, SAE_PASSPHRASE));
  if (keyUnknown && !settings.password)
    throw refusal('this change of security needs the passphrase too');
  return assignAll(accessPoint, values);
}

/** In TR-098 each network has a `RadioEnabled` of its own, and the main one's tells of the radio. */
function isRadioOff({ radio, ssid, band }: Wlan, wlans: Wlan[]): boolean {
  const main = wlans.find((other) => other.role === 'main' && other.band === band);
  const shared = radio === ssid ? undefined : radio;
  return flag(shared, 'Enable') === false || flag(main?.radio, 'RadioEnabled') === false;
}

function assignEnabled(wlan: Wlan, wlans: Wlan[], enabled: boolean): Assignment[] {
  const { ssid, accessPoint, radio, role } = wlan;
  const switches = [ssid, accessPoint].flatMap((branch) => assignAny(branch, { Enable: enabled }));
  if (!switches.length) {
    throw new ModemError('unsupported', 'this modem does not let the network be switched');
  }
  if (!enabled) return switches;
  // Switching the radio on for a guest would bring the main network up too.
  if (role === 'guest' && isRadioOff(wlan, wlans)) {
    throw refusal("the guest network's radio is switched off");
  }
  const marks = role === 'guest' ? writableLeaves(accessPoint, ...GUEST_SWITCHES) : [];
  return [
    ...switches,
    ...assignAny(radio, { Enable: true, RadioEnabled: true }),
    ...marks.map(({ path }): Assignment => [path, true]),
  ];
}

function assignHidden({ accessPoint }: Wlan, hidden: boolean): Assignment[] {
  const leaf = ADVERTISED.find((name) => child(accessPoint, name)) ?? 'SSIDAdvertisementEnabled';
  return assignAll(accessPoint, { [leaf]: !hidden });
}

function assignChannel(wlan: Wlan, channel: number | 'auto'): Assignment[] {
  if (channel === 'auto') return assignAll(wlan.radio, { AutoChannelEnable: true });
  if (readPossibleChannels(wlan)?.includes(channel) === false) {
    throw refusal(`this modem does not offer channel ${channel}`);
  }
  return [
    ...assignAny(wlan.radio, { AutoChannelEnable: false }),
    ...assignAll(wlan.radio, { Channel: channel }),
  ];
}

/**
 * A passphrase stays readable in the ACS until it is read again, and most modems then give none.
 * Where one does give it, it must be ours. The change is made by now, so silence is no failure.
 */
async function rereadPassphrase(modem: ManagedModem, secrets: Assignment[]): Promise<void> {
  const root = await modem.reread(secrets.map(([path]) => path) as [string, ...string[]]);
  for (const [path, password] of secrets) {
    const kept = root && disclosedPassphrase(child(root, path));
    if (kept && kept !== password) throw refusal('the modem kept its old passphrase');
  }
}

/** Sends every change to a network in one write, which the modem takes or refuses whole. */
export async function changeWifi(
  modem: ManagedModem,
  networkId: string,
  settings: WifiSettings,
): Promise<void> {
  const { ssid, password, enabled, hidden, channel } = settings;
  const root = await modem.prepare([...NETWORK_PATHS, ...PASSPHRASE_PATHS]);
  const wlans = findWlans(root).filter(isOwn);
  const wlan = wlans.find((candidate) => candidate.ssid.path === networkId);
  if (!wlan) throw new ModemError('unsupported', 'this modem has no such Wi-Fi network');
  const secrets = password === undefined ? [] : assignPassphrase(wlan, password);
  const assignments = new Map([
    ...(ssid === undefined ? [] : assignAll(wlan.ssid, { SSID: ssid })),
    ...secrets,
    ...assignSecurity(wlan, settings),
    ...(enabled === undefined ? [] : assignEnabled(wlan, wlans, enabled)),
    ...(hidden === undefined ? [] : assignHidden(wlan, hidden)),
    ...(channel === undefined ? [] : assignChannel(wlan, channel)),
  ]);
  await modem.write([...assignments]);
  // Until then a read would give back what we wrote, not what the modem has.
  await modem.clock.sleep(READ_GAP_MS);
  if (secrets.length) await rereadPassphrase(modem, secrets);
}

export async function readPassphrases(modem: ManagedModem): Promise<Record<string, string>> {
  const wlans = findWlans(await modem.refresh([...NETWORK_PATHS, ...PASSPHRASE_PATHS]));
  return Object.fromEntries(
    wlans.filter(isOwn).flatMap(({ ssid, accessPoint }) => {
      const sae = readSecurity(accessPoint) === 'WPA3' && child(accessPoint, SAE_PASSPHRASE);
      const passphrase = disclosedPassphrase(sae || passphraseLeaf(accessPoint));
      return passphrase ? [[ssid.path, passphrase]] : [];
    }),
  );
}
