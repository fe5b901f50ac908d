import { setTimeout as delay } from 'node:timers/promises';
import {
  ApiError,
  lineTestRoutes,
  orNull,
  SECOND,
  signalTopic,
  toInstant,
  type LiveSignal,
} from '@modem/core';
import { LRUCache } from 'lru-cache';
import type { Feature } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { findLine, isManaged, remoteDriver } from '../lines/records';

/** The pause between reads of one modem, however many watch it or ask. */
const READ_GAP_MS = 2 * SECOND;

export const serveSignal: Feature = (api, services) => {
  const { db, clock, jobs, realtime } = services;
  const reads = new LRUCache<string, { signal: Promise<LiveSignal>; freshUntil: number }>({
    max: 10_000,
  });
  const streaming = new Set<string>();

  async function askModem(line: LineRecord): Promise<LiveSignal> {
    const reading = await orNull(remoteDriver(services, line).read(['line']));
    const at = reading?.parts.line?.observedAt ?? toInstant(clock.now());
    return { at, line: reading?.line ?? null };
  }

  function readSignal(line: LineRecord): Promise<LiveSignal> {
    const key = `${line.id} ${line.acsId}`;
    const last = reads.get(key);
    if (last && clock.now() < last.freshUntil) return last.signal;
    const signal = askModem(line).finally(() => (read.freshUntil = clock.now() + READ_GAP_MS / 2));
    const read = { signal, freshUntil: Infinity };
    reads.set(key, read);
    return signal;
  }

  async function stream(lineId: string): Promise<void> {
    while (realtime.isWatched(signalTopic, lineId)) {
      const line = await findLine(db, lineId);
      if (line?.technology !== 'FWA' || !isManaged(services, line)) return;
      realtime.publish(signalTopic, lineId, await readSignal(line));
      await delay(READ_GAP_MS, undefined, { signal: jobs.stopping });
    }
  }

  realtime.onWatch(signalTopic, (lineId) => {
    if (streaming.has(lineId)) return;
    streaming.add(lineId);
    jobs.spawn('signal', () => stream(lineId).finally(() => streaming.delete(lineId)));
  });

  api.handle(lineTestRoutes.signal, ({ line }) => {
    if (line.technology === 'FWA') return readSignal(line);
    throw new ApiError('unsupported', 'only an FWA line has a signal test', { reason: 'not-fwa' });
  });
};
