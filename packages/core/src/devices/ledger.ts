// A line's running account of its devices. Each sample moves it on, and yields what is final.
import { isDeviceOnline, uptimeRestarted, type DeviceReading } from '../modem';
import { BYTES_PER_KBIT } from '../numbers';
import { periodAround, type PeriodSpan } from '../periods';
import { DAY, SECOND, toInstant } from '../time';
import { lossBound, notePeak, unclaimedBytes, type LineCounters } from './losses';
import { meterDevice, readCounters } from './meter';
import type { MeteredBytes, MeterInterval } from './meter';
import type { DeviceEvent, DeviceRate, DeviceSpan } from './schemas';
import { addTally, type DevicePeriod, type DeviceTally } from './tally';
import { connectionChange, continuityOf, DEVICE_GAP_MS, newTrack, updateTrack } from './track';
import type { DeviceTrack } from './track';

export interface DeviceSample {
  /** The modem's time of reading, in ms. */
  at: number;
  timeZone: string;
  modemUptimeS: number | null;
  /** The most that the line carries either way, which bounds how fast a counter can wrap. */
  lineKbps: number | null;
  /** The whole line's counters, if they were read together with the devices. */
  lineCounters?: LineCounters | null;
  devices: DeviceReading[];
}

export interface DeviceLedger {
  startedAt: number;
  at: number;
  uptimeS: number | null;
  lineCounters?: LineCounters | null;
  /** When a replacement modem first listed a device; null until it has. */
  replacedAt?: number | null;
  tracks: Record<string, DeviceTrack>;
  /** The hour, day and month that are still being counted. */
  open: Record<PeriodSpan, DevicePeriod>;
}

export interface LedgerEntries {
  periods: (DevicePeriod & { span: DeviceSpan })[];
  events: (DeviceEvent & { mac: string })[];
}

const SPANS: PeriodSpan[] = ['hour', 'day', 'month'];
const GIGABIT_KBPS = 1_000_000;
const FORGET_AFTER_MS = 90 * DAY;
export const MAX_TRACKED_DEVICES = 5000;

const openPeriod = (span: PeriodSpan, { at, timeZone }: DeviceSample): DevicePeriod => ({
  ...periodAround(span, at, timeZone),
  tallies: {},
});

export function openLedger(first: DeviceSample): DeviceLedger {
  const open = Object.fromEntries(SPANS.map((span) => [span, openPeriod(span, first)]));
  const startedAt = first.at;
  return { startedAt, at: startedAt - 1, uptimeS: null, tracks: {}, open } as DeviceLedger;
}

function intervalOf(ledger: DeviceLedger, sample: DeviceSample): MeterInterval {
  const { at, modemUptimeS: uptimeS } = sample;
  const elapsedS = (at - ledger.at) / SECOND;
  const rebooted =
    uptimeS !== null && uptimeS <= elapsedS && uptimeRestarted(ledger.uptimeS, uptimeS, elapsedS);
  // After a clock is set back, the uptime shows that more time passed than the stamps say.
  const stretch = Math.max(1, ((uptimeS ?? 0) - (ledger.uptimeS ?? Infinity)) / elapsedS);
  return {
    since: ledger.at,
    at,
    rebootedAt: rebooted ? at - uptimeS * SECOND : null,
    maxBytesPerS: (sample.lineKbps ?? GIGABIT_KBPS) * BYTES_PER_KBIT * stretch,
  };
}

/** The part of a device's bytes that belongs to a period. */
function shareOf(
  bytes: MeteredBytes,
  at: number,
  span: PeriodSpan,
  period: DevicePeriod,
): DeviceTally {
  const { rx, tx, from } = bytes;
  const overlap = Math.min(at, period.end) - Math.max(from, period.start);
  if (from >= period.start && at <= period.end) return { rx, tx };
  if (overlap <= 0) return at > period.end ? {} : { rx: 0, tx: 0 };
  if (at - from > DEVICE_GAP_MS) return { rx: 0, tx: 0, unplaced: rx + tx };
  const share = overlap / (at - from);
  // Hours only shape a chart. A day or a month is a figure, and must never exceed the truth.
  if (span !== 'hour') return { rx: 0, tx: 0, unplaced: Math.ceil((rx + tx) * share) };
  return { rx: Math.floor(rx * share), tx: Math.floor(tx * share) };
}

function rateOf(
  { rx, tx, from, exact }: MeteredBytes,
  { since, at }: MeterInterval,
): DeviceRate | null {
  const elapsedMs = at - Math.min(from, since);
  // "At least nothing" would look like an idle device.
  if (elapsedMs > DEVICE_GAP_MS || (!exact && rx === 0)) return null;
  const perSecond = (bytes: number): number => Math.round((bytes * SECOND) / elapsedMs);
  return { downBytesPerS: perSecond(rx), upBytesPerS: perSecond(tx), atLeast: !exact };
}

function signalOf(reading: DeviceReading | undefined): DeviceTally {
  const tally: DeviceTally = {};
  if (!reading || reading.active === false) return tally;
  if (reading.rssiDbm !== null) tally.dbm = [reading.rssiDbm, 1];
  if (reading.signalPercent !== null) tally.percent = [reading.signalPercent, 1];
  return tally;
}

/** Null when the device has no counters, or was away throughout. */
function bytesOf(
  track: DeviceTrack,
  reading: DeviceReading | undefined,
  change: DeviceEvent['kind'] | null,
  interval: MeterInterval,
): MeteredBytes | null {
  const { since, at } = interval;
  const { base } = track;
  const uncounted = { rx: 0, tx: 0, from: since, exact: false };
  const counters = reading && readCounters(reading, base, at);
  if (!reading || !counters) {
    const mayHaveUsed = track.online || change !== null || at - since > DEVICE_GAP_MS;
    if (base && interval.rebootedAt !== null) track.base = { ...base, rx: 0, tx: 0 };
    return base && mayHaveUsed ? uncounted : null;
  }
  const continuity = continuityOf(track, reading, change, interval);
  track.base = counters;
  // An absent device's last counters can stay listed, even across a restart of the modem.
  const frozen = reading.active === false && counters.rx === base?.rx && counters.tx === base.tx;
  if (frozen && change === null) return null;
  return base ? meterDevice(base, counters, reading.counterBits, continuity, interval) : uncounted;
}

function forgetOldDevices({ tracks, at }: DeviceLedger, listed: Map<string, unknown>): void {
  for (const [mac, { lastSeen, firstSeen }] of Object.entries(tracks)) {
    if (!listed.has(mac) && at - (lastSeen ?? firstSeen) > FORGET_AFTER_MS) delete tracks[mac];
  }
}

/** Another modem's counters and link rates say nothing of this one's. The history stays. */
export function changeLedgersModem(ledger: DeviceLedger): void {
  Object.assign(ledger, { lineCounters: null, replacedAt: null });
  for (const track of Object.values(ledger.tracks)) {
    Object.assign(track, { base: null, rate: null, online: false, bestLinkKbps: {} });
  }
}

/**
 * The devices that connect for the first time, but for guests. On a replacement modem the home's
 * own come back under new private addresses, so for a day a known host name is no stranger.
 */
function findStrangers(
  { tracks, replacedAt }: DeviceLedger,
  { at, devices }: DeviceSample,
): string[] {
  if (replacedAt === null) return [];
  const settling = at - (replacedAt ?? -Infinity) < DAY;
  const names = new Set(settling ? Object.values(tracks).map(({ name }) => name) : []);
  return devices
    .filter((device) => !tracks[device.mac] && isDeviceOnline(device) && !device.guest)
    .filter(({ name }) => !name || !names.has(name))
    .map(({ mac }) => mac);
}

/**
 * Adds a sample to the ledger, in place. A sample that is not newer than the last changes nothing,
 * so two collectors or two phones never count the same bytes twice.
 */
export function advanceLedger(
  ledger: DeviceLedger,
  sample: DeviceSample,
): LedgerEntries & { strangers: string[] } {
  const { at } = sample;
  if (at <= ledger.at) return { periods: [], events: [], strangers: [] };

  const first = ledger.at < ledger.startedAt;
  const interval = intervalOf(ledger, sample);
  const readings = new Map(sample.devices.map((device) => [device.mac, device]));
  const strangers = first ? [] : findStrangers(ledger, sample);
  if (ledger.replacedAt === null && sample.devices.some(isDeviceOnline)) ledger.replacedAt = at;
  let room = MAX_TRACKED_DEVICES - Object.keys(ledger.tracks).length;
  for (const mac of readings.keys()) {
    if (!ledger.tracks[mac] && room-- > 0) ledger.tracks[mac] = newTrack(at);
  }

  const entries: LedgerEntries = {
    periods: [{ span: 'raw', start: ledger.at, end: at, tallies: {} }],
    events: [],
  };
  for (const span of SPANS) {
    if (at < ledger.open[span].end) continue;
    entries.periods.push({ span, ...ledger.open[span] });
    ledger.open[span] = openPeriod(span, sample);
  }
  const open = SPANS.map((span) => ({ span, ...ledger.open[span] }));
  const touched = [...entries.periods, ...open];

  const steps = Object.entries(ledger.tracks).map(([mac, track]) => {
    const reading = readings.get(mac);
    const change = connectionChange(track, reading, interval);
    return { mac, track, reading, change, bytes: bytesOf(track, reading, change, interval) };
  });
  const counted = steps.flatMap(({ bytes }) => bytes ?? []);
  const unclaimed = unclaimedBytes(ledger.lineCounters, sample.lineCounters, counted, interval);

  for (const { mac, track, reading, change, bytes } of steps) {
    updateTrack(track, reading, change, at);
    if (change && !first) {
      const { band, repeaterId } = track;
      entries.events.push({ mac, at: toInstant(at), kind: change, band, repeaterId });
    }

    track.rate = bytes && rateOf(bytes, interval);
    if (!bytes && !track.online) continue;

    if (bytes) notePeak(track, bytes, at);
    const lost = bytes ? lossBound(track, bytes, unclaimed, interval) : 0;
    const signal = signalOf(reading);
    for (const period of touched) {
      const tally = (period.tallies[mac] ??= {});
      if (period.span === 'raw' || at < period.end) addTally(tally, signal);
      if (!bytes || (period.span === 'raw' && !track.rate)) continue;
      addTally(tally, shareOf(bytes, at, period.span === 'raw' ? 'hour' : period.span, period));
      if (lost > 0 && at > period.start) {
        addTally(tally, lost < Infinity ? { unplaced: lost } : { lossy: true });
      }
    }
  }

  ledger.at = at;
  ledger.uptimeS = sample.modemUptimeS;
  const { rxBytes = null, txBytes = null, counterBits = null } = sample.lineCounters ?? {};
  ledger.lineCounters = { rxBytes, txBytes, counterBits };
  if (entries.periods.some(({ span }) => span === 'day')) forgetOldDevices(ledger, readings);
  return { ...entries, strangers: strangers.filter((mac) => ledger.tracks[mac]) };
}
