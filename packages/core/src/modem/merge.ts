import { MINUTE } from '../time';
import type { DeviceReading, LineReading } from './parts';
import { isDeviceOnline } from './presence';
import { ALL_PARTS, EMPTY_READING, partObservedMs, type PartName, type Reading } from './reading';

const observedMs = (reading: Reading, part: PartName): number => partObservedMs(reading, part) ?? 0;

export function fillGaps<T extends object>(first: T, second: T): T {
  const filled = { ...first };
  for (const key in second) filled[key] ??= second[key];
  return filled;
}

/** Radio figures of another moment describe this one only if the device has not moved. */
function isUnmoved(device: DeviceReading, twin: DeviceReading): boolean {
  // A driver that gives a device's signal knows who hears it, so no repeater then means the modem.
  const heard = (device.rssiDbm ?? device.signalPercent) !== null;
  const repeaterId = device.repeaterId ?? (heard ? null : twin.repeaterId);
  return (
    isDeviceOnline(device) &&
    isDeviceOnline(twin) &&
    (device.band ?? twin.band) === twin.band &&
    (device.link ?? twin.link) === twin.link &&
    (twin.repeaterId ?? repeaterId) === repeaterId
  );
}

function mergeDevices(local: DeviceReading[], remote: DeviceReading[]): DeviceReading[] {
  const remoteByMac = new Map(remote.map((device) => [device.mac, device]));
  return local.map((device) => {
    const twin = remoteByMac.get(device.mac);
    if (!twin) return device;
    if (isUnmoved(device, twin)) return fillGaps(device, twin);
    const { rxBytes, txBytes, counterBits } = device.rxBytes === null ? twin : device;
    return { ...device, rxBytes, txBytes, counterBits, blocked: device.blocked ?? twin.blocked };
  });
}

const isSameState = (a: LineReading, b: LineReading): boolean =>
  a.state === b.state && a.online === b.online && (a.setup ?? null) === (b.setup ?? null);

/** How far the remote reading may lag and still fill in what the local driver cannot read. */
const MAX_REMOTE_LAG_MS = 11 * MINUTE;

/**
 * Joins what the phone read on the LAN with what the backend knows. Each part comes from the
 * route that saw it last, and a fresh local part takes the values that it lacks from the remote.
 * Local parts read after `liveSinceMs` win outright, since the two clocks may disagree.
 */
export function mergeReadings(
  local: Reading | null,
  remote: Reading | null,
  liveSinceMs = Infinity,
): Reading {
  if (!local || !remote) return local ?? remote ?? EMPTY_READING;

  const merged: Reading = { ...EMPTY_READING, parts: {} };
  const fillable = new Set<PartName>();
  for (const part of ALL_PARTS) {
    const lag = observedMs(local, part) - observedMs(remote, part);
    const fresher = lag >= 0 || observedMs(local, part) >= liveSinceMs;
    const useLocal = local[part] ? !remote[part] || fresher : !remote.parts[part];
    const winner = useLocal ? local : remote;
    Object.assign(merged, { [part]: winner[part] });
    if (winner.parts[part]) merged.parts[part] = winner.parts[part];
    if (useLocal && lag <= MAX_REMOTE_LAG_MS) fillable.add(part);
  }

  if (fillable.has('modem') && local.modem && remote.modem) {
    merged.modem = { ...fillGaps(local.modem, remote.modem), uptimeS: local.modem.uptimeS };
  }
  if (fillable.has('line') && local.line && remote.line) {
    if (isSameState(local.line, remote.line)) merged.line = fillGaps(local.line, remote.line);
  }
  if (fillable.has('devices') && local.devices && remote.devices) {
    merged.devices = mergeDevices(local.devices, remote.devices);
  }
  if (merged.devices && merged.repeaters?.length) {
    const repeaterMacs = new Set(merged.repeaters.flatMap((repeater) => repeater.macs));
    merged.devices = merged.devices.filter((device) => !repeaterMacs.has(device.mac));
  }
  return merged;
}

/** Lays newly read parts over a reading of the same route; a failed read keeps the old values. */
export function updateReading(previous: Reading | null, next: Reading): Reading {
  if (!previous) return next;
  const updated: Reading = { ...previous, parts: { ...previous.parts } };
  for (const part of ALL_PARTS) {
    const status = next.parts[part];
    if (!status || (status.absent === 'unreachable' && previous[part])) continue;
    Object.assign(updated, { [part]: next[part] });
    updated.parts[part] = status;
  }
  const { observedAt, linkLostAt: earlier } = previous.parts.line ?? {};
  const linkLostAt = (previous.line?.state ?? 'up') === 'up' ? earlier : observedAt;
  if (linkLostAt && updated.parts.line) updated.parts.line = { ...updated.parts.line, linkLostAt };
  return updated;
}
