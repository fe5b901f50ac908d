// Many modems accept a passphrase and never show it, and some of those ignore it. What tells them
// apart is what the devices do, a read on the LAN, or the customer's word.
import {
  isDeviceOnline,
  partObservedMs,
  type DeviceReading,
  type Network,
  type Reading,
  type WifiBand,
} from '../modem';
import type { ModemSettings } from '../settings';
import { MINUTE, SECOND } from '../time';
import { checksForRadar, mainNetwork, type WifiChange, type WifiPassphrase } from '../wifi';
import {
  MAX_TRIAL_STATIONS,
  type BandResult,
  type Operation,
  type PasswordTrial,
} from './operation';
import type { OperationRequest } from './request';

/** By `from`, devices whose password still works are back. After `to`, they may just have left. */
const LOCKED_OUT_MS = { from: 45 * SECOND, to: 5 * MINUTE };

/** What is known of a modem apart from the operation itself. */
export interface Evidence {
  reading: Reading;
  copies: readonly WifiPassphrase[];
  /** The request with its passphrases, where whoever judges has it. */
  request?: OperationRequest;
  /** No reading holds the settings. `askedMs` is when the modem was asked for these. */
  settings?: { value: ModemSettings; askedMs: number };
}

/** A repeater can keep the old password for a while, so its devices prove nothing. */
const stationsOn = (band: WifiBand, devices: readonly DeviceReading[]): DeviceReading[] =>
  devices.filter(
    (device) =>
      isDeviceOnline(device) &&
      !device.repeaterId &&
      (device.guest ? 'guest' : device.band) === band,
  );

export const passwordTrial = (
  { band, ssid }: WifiChange,
  networks: readonly Network[],
  devices: readonly DeviceReading[],
): PasswordTrial => ({
  renamed: ssid !== undefined && ssid !== mainNetwork(networks, band)?.ssid,
  stations: stationsOn(band, devices)
    .slice(0, MAX_TRIAL_STATIONS)
    .map(({ mac }) => mac),
});

/** Under a new name, a device that joins shows it. Under the old one, most being locked out does. */
function devicesShowIt(
  { request, sentAt }: Operation,
  { band, trial }: BandResult,
  reading: Reading,
): boolean {
  const sinceMs = (partObservedMs(reading, 'devices') ?? 0) - Date.parse(sentAt ?? '');
  const network = mainNetwork(reading.networks ?? [], band);
  if (!trial || !reading.devices || !network || network.enabled === false) return false;
  const present = stationsOn(band, reading.devices);

  if (trial.renamed) {
    const asked = 'changes' in request && request.changes.find((each) => each.band === band);
    const joinedSince = ({ connectedS }: DeviceReading): boolean =>
      connectedS === null ? sinceMs >= LOCKED_OUT_MS.from : connectedS * SECOND < sinceMs;
    return !!asked && asked.ssid === network.ssid && present.some(joinedSince);
  }
  const { radio, channel } = network;
  if (radio && channel && checksForRadar(radio, channel)) return false;
  const back = present.filter(({ mac }) => trial.stations.includes(mac));
  const inTime = sinceMs >= LOCKED_OUT_MS.from && sinceMs <= LOCKED_OUT_MS.to;
  return inTime && back.length < trial.stations.length / 2;
}

/**
 * Whether a band has the passphrase that an operation sent; null while nothing says. A modem that
 * is seen to have taken it on one band took it on all. Devices that stay connected rule nothing
 * out, since some modems let them.
 */
export function passwordTaken(
  operation: Operation,
  band: WifiBand,
  { reading, copies, request }: Evidence,
): boolean | null {
  const { result, sentAt, finishedAt, startedAt } = operation;
  // With no word of when it was sent, a copy from just after its start may be from before that.
  const sentByMs = Date.parse(sentAt ?? finishedAt ?? startedAt) + SECOND;
  const changes = request && 'changes' in request ? request.changes : [];
  const compare = (of: WifiBand): { same: boolean; newer: boolean } | null => {
    const password = changes.find((change) => change.band === of)?.password;
    const copy = copies.find((each) => each.band === of && each.source !== 'unconfirmed');
    if (!password || !copy) return null;
    return { same: copy.password === password, newer: Date.parse(copy.at) > sentByMs };
  };

  const own = compare(band);
  const proof = result.bands.find((each) => each.band === band)?.password;
  if (proof && proof !== 'unconfirmed') return true;
  if (own?.same || own?.newer) return own.same;
  const proves = (each: BandResult): boolean => {
    const copy = compare(each.band);
    // Sending the old password again locks nobody out, and lets everybody in.
    if (copy?.same) return copy.newer;
    return devicesShowIt(operation, each, reading);
  };
  return (proof && result.bands.some(proves)) || null;
}
