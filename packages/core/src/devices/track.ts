import { isDeviceOnline, uptimeRestarted, type DeviceReading, type RadioBand } from '../modem';
import { DAY, MINUTE, SECOND } from '../time';
import type { Continuity } from './counters';
import { storableName } from './identity';
import type { MeterBase, MeterInterval } from './meter';
import type { DeviceEvent, DeviceRate } from './schemas';

/** What is carried from one sample of a device to the next. */
export interface DeviceTrack {
  name: string | null;
  firstSeen: number;
  /** Null for a device that the modem lists but that has not been seen connected. */
  lastSeen: number | null;
  online: boolean;
  band: RadioBand | null;
  repeaterId: string | null;
  connectedS: number | null;
  base: MeterBase | null;
  rate: DeviceRate | null;
  /** The fastest that it has gone from one sample to the next, both ways together. */
  peakBytesPerS?: number;
  bestLinkKbps: Partial<Record<RadioBand, number | null>>;
  droppedAt: number[];
}

/** Samples further apart than this have a gap between them. */
export const DEVICE_GAP_MS = 16 * MINUTE;
const MAX_DROPS_KEPT = 50;

export const newTrack = (at: number): DeviceTrack => ({
  name: null,
  firstSeen: at,
  lastSeen: null,
  online: false,
  band: null,
  repeaterId: null,
  connectedS: null,
  base: null,
  rate: null,
  bestLinkKbps: {},
  droppedAt: [],
});

/** What happened to a device's connection since the previous sample. */
export function connectionChange(
  track: DeviceTrack,
  reading: DeviceReading | undefined,
  { since, at, rebootedAt }: MeterInterval,
): DeviceEvent['kind'] | null {
  if (!reading || !isDeviceOnline(reading)) return track.online ? 'left' : null;
  // Neither the modem's restart nor a return after a while is the fault of the device's Wi-Fi.
  const dropped = rebootedAt === null && at - (track.lastSeen ?? 0) <= DEVICE_GAP_MS;
  if (!track.online) return dropped ? 'dropped' : 'joined';

  const comparable = track.band !== null && reading.band !== null;
  if (comparable && (reading.band !== track.band || reading.repeaterId !== track.repeaterId)) {
    return 'roamed';
  }
  if (!uptimeRestarted(track.connectedS, reading.connectedS, (at - since) / SECOND)) return null;
  return dropped ? 'dropped' : 'joined';
}

export function continuityOf(
  track: DeviceTrack,
  reading: DeviceReading,
  change: DeviceEvent['kind'] | null,
  { since }: MeterInterval,
): Continuity {
  if (change !== null || track.base?.at !== since) return 'broken';
  return track.connectedS !== null && reading.connectedS !== null ? 'unbroken' : 'unknown';
}

export function updateTrack(
  track: DeviceTrack,
  reading: DeviceReading | undefined,
  change: DeviceEvent['kind'] | null,
  at: number,
): void {
  track.name = storableName(reading?.name) ?? track.name;
  track.online = isDeviceOnline(reading);
  track.droppedAt = track.droppedAt.filter((time) => time > at - DAY).slice(-MAX_DROPS_KEPT);
  if (change === 'dropped') track.droppedAt.push(at);
  if (!reading || !track.online) return;

  const { band, connectedS, linkDownKbps } = reading;
  Object.assign(track, {
    lastSeen: at,
    band,
    repeaterId: storableName(reading.repeaterId),
    connectedS,
  });
  if (band) {
    track.bestLinkKbps[band] = Math.max(track.bestLinkKbps[band] ?? 0, linkDownKbps ?? 0) || null;
  }
}
