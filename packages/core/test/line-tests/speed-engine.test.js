import { measureSpeed, TestError } from '@modem/core';
import { createTestClock } from '@modem/simulator';
import fc from 'fast-check';
import { expect, test } from 'vitest';

/** A link in simulated time, on which the streams take turns. */
function linkOf({ downMbps = 100, upMbps = 20, pingMs = 20, queueMs = 0 } = {}) {
  const clock = createTestClock(0);
  const active = { down: 0, up: 0 };
  const most = { down: 0, up: 0 };
  const freeAt = { down: 0, up: 0 };

  async function carry(way, mbps, bytes, signal, onBytes) {
    most[way] = Math.max(most[way], ++active[way]);
    const packet = mbps * 125 * 20;
    for (let left = bytes; left > 0 && !signal.aborted; left -= packet) {
      const size = Math.min(left, packet);
      freeAt[way] = Math.max(freeAt[way], clock.now()) + size / (mbps * 125);
      await clock.sleep(freeAt[way] - clock.now());
      onBytes?.(size);
    }
    active[way] -= 1;
    await clock.sleep(pingMs);
  }

  const transport = {
    ping: () => clock.sleep(pingMs + (active.down || active.up ? queueMs : 0)),
    download: (onBytes, signal) => carry('down', downMbps, 16 * 2 ** 20, signal, onBytes),
    upload: (bytes, signal) => carry('up', upMbps, bytes, signal),
  };
  const run = (options) =>
    clock.run(measureSpeed({ transport, clock, signal: new AbortController().signal, ...options }));
  return { clock, transport, run, most, active };
}

test('25,000,000 bytes every 2 s is 100 Mbit/s, with nothing added for overhead', async () => {
  const { clock, transport, run } = linkOf();
  transport.download = async (onBytes) => {
    await clock.sleep(2000);
    onBytes(25_000_000 / 4);
  };
  expect((await run()).downMbps).toBeCloseTo(100, 6);
});

test('a link with a ping of up to 100 ms is measured within 5% both ways', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        downMbps: fc.integer({ min: 1, max: 1000 }),
        upMbps: fc.constantFrom(0.4, 1, 5, 20, 50, 300),
        pingMs: fc.integer({ min: 1, max: 100 }),
      }),
      async (link) => {
        const result = await linkOf(link).run();
        expect(Math.abs(result.downMbps / link.downMbps - 1)).toBeLessThan(0.05);
        expect(Math.abs(result.upMbps / link.upMbps - 1)).toBeLessThan(0.05);
        expect(result.pingMs).toBeCloseTo(link.pingMs);
      },
    ),
    { numRuns: 30 },
  ));

test('uses four streams down and three up, and pings under each load', async () => {
  const { run, most } = linkOf({ queueMs: 90 });
  const phases = new Set();
  const result = await run({ onProgress: ({ phase }) => phases.add(phase) });
  expect(most).toEqual({ down: 4, up: 3 });
  expect([...phases]).toEqual(['ping', 'download', 'upload']);
  expect([result.pingMs, result.downPingMs, result.upPingMs].map(Math.round)).toEqual([
    20, 110, 110,
  ]);
  expect(result.downTrace).toHaveLength(40);
});

test('a burst in the first two seconds does not count', async () => {
  const { clock, transport, run } = linkOf();
  let startedAt;
  transport.download = async (onBytes) => {
    startedAt ??= clock.now();
    await clock.sleep(100);
    onBytes(clock.now() - startedAt <= 2000 ? 10_000_000 : 31_250);
  };
  expect((await run()).downMbps).toBeCloseTo(10);
});

test('jitter is the mean change between pings, leaving out the one that connects', async () => {
  const { clock, transport, run } = linkOf();
  let count = 0;
  transport.ping = () => clock.sleep(count++ === 0 ? 900 : 20 + 10 * (count % 2));
  expect(await run()).toMatchObject({ pingMs: 25, jitterMs: 10 });
});

test.each(['ping', 'download', 'upload'])('the %s that never ends fails the test', async (step) => {
  const { transport, run } = linkOf();
  transport[step] = () => new Promise(() => {});
  await expect(run()).rejects.toMatchObject({ failure: 'no-answer' });
});

test('one refused upload fails the test, however many were accepted', async () => {
  const { transport, run } = linkOf();
  const { upload } = transport;
  transport.upload = (bytes, signal) =>
    bytes > 300_000 ? Promise.reject(new TestError('refused')) : upload(bytes, signal);
  await expect(run()).rejects.toMatchObject({ failure: 'refused' });
});

test.each(['ping', 'download', 'upload'])('cancelling in the %s stops every stream', async (at) => {
  const { clock, run, active } = linkOf();
  const controller = new AbortController();
  const onProgress = ({ phase }) => phase === at && controller.abort();
  await expect(run({ signal: controller.signal, onProgress })).rejects.toMatchObject({
    failure: 'cancelled',
  });
  await clock.advance(1000);
  expect(active).toEqual({ down: 0, up: 0 });
});
