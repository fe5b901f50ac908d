// Four streams down, then three up. Each way drops 2 s of warm-up and measures 8 s, pinging throughout.
import { clamp, MEBIBYTE } from '../numbers';
import { SECOND, type Clock } from '../time';
import { withDeadline } from './deadline';
import { TestError } from './errors';
import { createMeter, SPEED_STEP_MS } from './meter';
import type { SpeedMeasurement } from './results';
import type { SpeedPhase } from './routes';
import { jitterOf, medianOf } from './statistics';

/** Each call fails with a `TestError`, and ends when its signal is aborted. */
export interface SpeedTransport {
  ping(signal: AbortSignal): Promise<void>;
  /** Reports the bytes of one response as they arrive, and keeps none. */
  download(onBytes: (count: number) => void, signal: AbortSignal): Promise<void>;
  /** Resolves only once the server has accepted every byte. */
  upload(bytes: number, signal: AbortSignal): Promise<void>;
}

/** What is known so far. */
export interface SpeedProgress extends Partial<SpeedMeasurement> {
  phase: SpeedPhase;
}

export interface SpeedTestOptions {
  transport: SpeedTransport;
  /** Must never step back, and should count fractions of a millisecond. */
  clock: Clock;
  signal: AbortSignal;
  onProgress?(progress: SpeedProgress): void;
}

export const SPEED_PHASE_MS = 10 * SECOND;
/** Bounds memory. The price: past about 300 Mbit/s at a ping of 100 ms, upload reads a little low. */
export const MAX_UPLOAD_BYTES = 8 * MEBIBYTE;
const WARM_UP_MS = 2 * SECOND;
/** How long to wait, past the end, to learn when the last bytes arrived. */
const GRACE_MS = 4 * SECOND;
/** The chart waits this long for a stream that is behind. */
const CHART_LAG_MS = 1.5 * SECOND;
const IDLE_PINGS = 10;
/** Spreads the pings, so that one busy moment does not colour them all. */
const PING_GAP_MS = 80;
const PING_LIMIT_MS = 5 * SECOND;
const MIN_UPLOAD_BYTES = 16 * 1024;
/** Equal requests would fall into step, and all wait for their answers at once. */
const UPLOAD_SCALES = [1, 0.85, 0.7];

type Stream = (onBytes: (count: number) => void, signal: AbortSignal) => Promise<void>;

async function timePing(
  { transport, clock }: SpeedTestOptions,
  signal: AbortSignal,
): Promise<number> {
  const sentAt = clock.now();
  await transport.ping(signal);
  return clock.now() - sentAt;
}

async function pingAtRest(options: SpeedTestOptions): Promise<number[]> {
  const timesMs: number[] = [];
  while (timesMs.length <= IDLE_PINGS) {
    timesMs.push(await withDeadline(options, PING_LIMIT_MS, (signal) => timePing(options, signal)));
    await options.clock.sleep(PING_GAP_MS);
  }
  // The first also opened the connection.
  return timesMs.slice(1);
}

/**
 * Bytes count only when the server confirms them, so requests stay short enough to chart, yet long
 * enough that waiting for each answer does not leave the line idle.
 */
function uploadStream(
  { transport, clock }: SpeedTestOptions,
  pingMs: number,
  scale: number,
): Stream {
  const aimMs = scale * Math.max(600, 6 * pingMs);
  const mostBytes = scale * MAX_UPLOAD_BYTES;
  let bytes = 2 * MIN_UPLOAD_BYTES;
  return async (onBytes, signal) => {
    const sentAt = clock.now();
    await transport.upload(bytes, signal);
    onBytes(bytes);
    const growth = Math.min(8, aimMs / (clock.now() - sentAt));
    bytes = Math.round(clamp(bytes * growth, MIN_UPLOAD_BYTES, mostBytes));
  };
}

interface Load {
  mbps: number;
  pingMs: number | null;
  trace: number[];
}

function load(
  options: SpeedTestOptions,
  streams: Stream[],
  onTrace: (trace: number[]) => void,
): Promise<Load> {
  const { clock } = options;
  const startedAt = clock.now();
  const elapsedMs = (): number => clock.now() - startedAt;
  const meter = createMeter(SPEED_PHASE_MS);
  const countedToMs = streams.map(() => 0);
  const pingsMs: number[] = [];

  // Streams run on past the end, so that the last bytes counted met as full a line as the rest.
  async function transfer(stream: Stream, index: number, signal: AbortSignal): Promise<void> {
    const count = (bytes: number): void => {
      const nowMs = elapsedMs();
      meter.add(countedToMs[index]!, nowMs, bytes);
      countedToMs[index] = nowMs;
    };
    while (!signal.aborted) await stream(count, signal);
  }

  async function ping(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      // A full line may lose a ping, which does not spoil the transfer.
      const ms = await timePing(options, signal).catch(() => null);
      if (ms !== null && elapsedMs() > WARM_UP_MS) pingsMs.push(ms);
      await clock.sleep(SPEED_STEP_MS);
    }
  }

  async function watch(signal: AbortSignal): Promise<void> {
    const settledMs = (): number => Math.min(...countedToMs);
    while (!signal.aborted && Math.max(settledMs(), elapsedMs() - GRACE_MS) < SPEED_PHASE_MS) {
      onTrace(meter.trace(Math.max(settledMs(), elapsedMs() - CHART_LAG_MS)));
      await clock.sleep(SPEED_STEP_MS);
    }
  }

  return withDeadline(options, SPEED_PHASE_MS + 2 * GRACE_MS, async (signal) => {
    const transfers = streams.map((stream, index) => transfer(stream, index, signal));
    await Promise.race([...transfers, ping(signal), watch(signal)]);
    const mbps = meter.mbps(WARM_UP_MS, SPEED_PHASE_MS);
    if (mbps === 0) throw new TestError('no-answer');
    return { mbps, pingMs: medianOf(pingsMs), trace: meter.trace(SPEED_PHASE_MS) };
  });
}

/** Measures the path to a speed server, or fails with a `TestError`. */
export async function measureSpeed(options: SpeedTestOptions): Promise<SpeedMeasurement> {
  const { transport, onProgress } = options;
  onProgress?.({ phase: 'ping' });
  const timesMs = await pingAtRest(options);
  const atRest = { pingMs: medianOf(timesMs)!, jitterMs: jitterOf(timesMs) };

  const down = await load(
    options,
    Array.from({ length: 4 }, () => transport.download),
    (downTrace) => onProgress?.({ phase: 'download', ...atRest, downTrace }),
  );
  const soFar = { ...atRest, downMbps: down.mbps, downPingMs: down.pingMs, downTrace: down.trace };

  const up = await load(
    options,
    UPLOAD_SCALES.map((scale) => uploadStream(options, atRest.pingMs, scale)),
    (upTrace) => onProgress?.({ phase: 'upload', ...soFar, upTrace }),
  );
  return { ...soFar, upMbps: up.mbps, upPingMs: up.pingMs, upTrace: up.trace };
}
