// Tests that run on the modem itself: TR-143, IP ping and the scan for neighbouring networks.
import { ModemError, SECOND, type Neighbour } from '@modem/core';
import { bandOfChannel } from '../../shared/values';
import { READ_GAP_MS, type ManagedModem } from '../managed-modem';
import { SCAN_SWITCHES, SCANNERS, STATE, TESTS, testSwitches } from '../mapping/diagnostics';
import { band, dbm } from '../mapping/units';
import { findWlans, WLAN_PATHS } from '../mapping/wlans';
import { ownAddresses } from '../mapping/networks';
import {
  child,
  isWritable,
  mac,
  number,
  positive,
  rows,
  text,
  time,
  type Branch,
  type LeafValues,
} from '../tree';
import { assignAll, assignAny } from './assignments';

export type TestOutcome = 'ok' | 'dns-failure' | 'no-answer' | 'failed';

export interface TransferResult {
  outcome: TestOutcome;
  mbps: number | null;
}

export interface PingResult {
  outcome: TestOutcome;
  avgMs: number | null;
}

const TEST_LIMIT_MS = 120 * SECOND;
const IDLE_WITHIN_MS = 20 * SECOND;
const SLOWEST_POLL_MS = 5 * SECOND;
/** One stream cannot fill a fast line, and most modems run no more than this. */
const STREAMS = 4;

const OUTCOMES: [RegExp, TestOutcome][] = [
  [/^Completed?$/i, 'ok'],
  [/CannotResolve/i, 'dns-failure'],
  [/InitConnectionFailed|NoResponse|NoRouteToHost|Timeout/i, 'no-answer'],
];
const outcomeOf = (state: string | null): TestOutcome =>
  OUTCOMES.find(([words]) => words.test(state ?? ''))?.[1] ?? 'failed';

/** The cache keeps saying `Requested` after the modem has finished, so each poll refreshes. */
async function awaitResult(modem: ManagedModem, path: string, stateLeaf: string): Promise<Branch> {
  const deadline = modem.clock.now() + TEST_LIMIT_MS;
  let pause = READ_GAP_MS;
  while (modem.clock.now() < deadline) {
    await modem.clock.sleep(pause);
    const test = child(await modem.refresh([path]), path);
    if (test && /^(Complete|Error|Cancel)/i.test(text(test, stateLeaf) ?? '')) return test;
    pause = Math.min(pause * 1.5, SLOWEST_POLL_MS);
  }
  throw new ModemError('no-answer', 'the modem did not finish the test in time');
}

/** Reads a test's object, once any transfer or test of its kind has had a while to end. */
async function whenIdle(modem: ManagedModem, kind: keyof typeof TESTS): Promise<Branch> {
  const switches = [...testSwitches(kind), ...testSwitches('download'), ...testSwitches('upload')];
  const deadline = modem.clock.now() + IDLE_WITHIN_MS;
  for (;;) {
    const root = await modem.prepare([...TESTS[kind], ...switches]);
    const running = switches.some((path) => text(root, path) === 'Requested');
    if (!running || modem.clock.now() >= deadline) return root;
    await modem.clock.sleep(READ_GAP_MS);
  }
}

async function runTest(
  modem: ManagedModem,
  kind: keyof typeof TESTS,
  required: (test: Branch) => LeafValues,
  optional: (test: Branch) => LeafValues = () => ({}),
): Promise<Branch> {
  const root = await whenIdle(modem, kind);
  const test = TESTS[kind].map((path) => child(root, path)).find(Boolean);
  if (!test) throw new ModemError('unsupported', `this modem has no ${kind} test`);
  // The ACS would not send a second `Requested`, and the other test's result is not ours.
  if (text(test, STATE) === 'Requested') {
    throw new ModemError('busy', `the modem is already running a ${kind} test`, 10);
  }
  await modem.write([
    ...assignAll(test, required(test)),
    ...assignAny(test, optional(test)),
    ...assignAll(test, { [STATE]: 'Requested' }),
  ]);
  return awaitResult(modem, test.path, STATE);
}

function transferResult(test: Branch, bytes: number | null): TransferResult {
  const outcome = outcomeOf(text(test, STATE));
  const [begun, ended] = [time(test, 'BOMTime'), time(test, 'EOMTime')];
  if (outcome !== 'ok' || !bytes || !begun || !ended || ended <= begun) {
    return { outcome: outcome === 'ok' ? 'failed' : outcome, mbps: null };
  }
  return { outcome, mbps: (bytes * 8) / (ended - begun) / 1000 };
}

/** A file's address, which can depend on how many connections will each fetch it whole. */
export type TestFile = string | ((connections: number) => string);

function connectionsOf(test: Branch): number {
  const most = positive(test, 'DownloadDiagnosticMaxConnections');
  if (most && isWritable(child(test, 'NumberOfConnections'))) return Math.min(most, STREAMS);
  return positive(test, 'NumberOfConnections') ?? 1;
}

export async function testDownload(modem: ManagedModem, file: TestFile): Promise<TransferResult> {
  const test = await runTest(
    modem,
    'download',
    (object) => ({ DownloadURL: typeof file === 'string' ? file : file(connectionsOf(object)) }),
    (object) => ({ NumberOfConnections: connectionsOf(object) }),
  );
  return transferResult(test, positive(test, 'TestBytesReceived'));
}

export async function testUpload(
  modem: ManagedModem,
  url: string,
  bytes: number,
): Promise<TransferResult> {
  // Older modems do not count what they sent, which is then the file, once.
  const required = () => ({ UploadURL: url, TestFileLength: bytes });
  const test = await runTest(modem, 'upload', required, () => ({ NumberOfConnections: 1 }));
  return transferResult(test, positive(test, 'TestBytesSent', 'TestFileLength'));
}

export async function ping(modem: ManagedModem, host: string, count: number): Promise<PingResult> {
  const test = await runTest(
    modem,
    'ping',
    () => ({ Host: host }),
    () => ({
      NumberOfRepetitions: count,
      Timeout: SECOND,
    }),
  );
  const outcome = outcomeOf(text(test, STATE));
  // After an error the figures may be an earlier test's.
  if (outcome !== 'ok') return { outcome, avgMs: null };
  if (!positive(test, 'SuccessCount')) return { outcome: 'no-answer', avgMs: null };
  const microseconds = positive(test, 'AverageResponseTimeDetailed');
  return {
    outcome,
    avgMs: microseconds ? microseconds / 1000 : number(test, 'AverageResponseTime'),
  };
}

function readNeighbour(result: Branch): Neighbour[] {
  const channel = positive(result, 'Channel');
  const radio = band(result, 'OperatingFrequencyBand') ?? bandOfChannel(channel);
  const rssiDbm = dbm(result, 'SignalStrength', 'RSSI');
  return channel && radio ? [{ band: radio, channel, rssiDbm }] : [];
}

/** Some modems scan each radio apart. The modem's own networks are left out. */
export async function scanNeighbours(modem: ManagedModem): Promise<Neighbour[]> {
  const root = await modem.prepare([...WLAN_PATHS, ...SCAN_SWITCHES]);
  const scans = SCANNERS.flatMap((scanner) =>
    rows(root, scanner.object)
      .filter((object) => isWritable(child(object, scanner.start[0])))
      .map((object) => ({ ...scanner, object })),
  );
  if (!scans.length) throw new ModemError('unsupported', 'this modem cannot scan for neighbours');
  const own = ownAddresses(findWlans(root));
  const neighbours: Neighbour[] = [];
  for (const { object, start, state, results } of scans) {
    await modem.write(assignAll(object, Object.fromEntries([start])));
    const scan = await awaitResult(modem, object.path, state);
    if (outcomeOf(text(scan, state)) !== 'ok') throw new ModemError('busy', 'the scan failed');
    const others = rows(scan, `${results}.*`).filter((row) => !own.has(mac(row, 'BSSID') ?? ''));
    neighbours.push(...others.flatMap(readNeighbour));
  }
  return neighbours;
}
