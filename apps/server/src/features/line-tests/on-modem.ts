// The tests themselves, as a modem runs them through the ACS: TR-143 transfers and IP ping.
import {
  checkTarget,
  expectedSpeed,
  fullLineFinding,
  hostOf,
  judgeLine,
  judgeSpeed,
  judgeTargets,
  lineTestRoutes,
  MEBIBYTE,
  modemTestBytes,
  speedDownloadUrl,
  speedUploadUrl,
  TestError,
  type SpeedPhase,
  type TargetAnswer,
  type TargetResult,
  type TestFinding,
  type TestSetup,
} from '@modem/core';
import type { RemoteDriver, TransferResult } from '@modem/drivers/tr069';
import type { Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readLineState } from '../line-state';
import { issueSpeedPath } from './passes';

export interface ModemRun {
  services: Services;
  line: LineRecord;
  driver: RemoteDriver;
  setup: TestSetup;
  /** Call before each step. It throws if the test was cancelled. */
  enter(phase: SpeedPhase): Promise<void>;
}

/** What only a test from a phone finds out. */
export const UNMEASURED = {
  jitterMs: null,
  downPingMs: null,
  upPingMs: null,
  downTrace: [],
  upTrace: [],
};

function rateOf({ outcome, mbps }: TransferResult): number {
  if (outcome === 'ok' && mbps !== null) return mbps;
  throw new TestError(outcome === 'dns-failure' || outcome === 'no-answer' ? outcome : 'refused');
}

export async function testSpeedOnModem(run: ModemRun): Promise<TestFinding> {
  const { services, line, driver, setup, enter } = run;
  const { kind, url: phoneUrl, modemUrl: url = phoneUrl } = setup.speedServer!;
  const folder = kind === 'backend' ? url + issueSpeedPath(services, line.id) : url;
  const { reading, facts, capabilities } = await readLineState(services.db, line.id);
  const expected = expectedSpeed(reading.line, line);
  const lineWasFull = !!fullLineFinding(judgeLine(reading, facts, services.clock.now()));

  await enter('ping');
  const ping = capabilities.includes('ping-test') ? await driver.ping(hostOf(url)) : null;

  await enter('download');
  const fileFor = (connections: number): string => {
    const mebibytes = Math.ceil(modemTestBytes(expected).down / connections / MEBIBYTE);
    return speedDownloadUrl(folder, Math.min(1024, mebibytes));
  };
  const downMbps = rateOf(await driver.testDownload(fileFor));

  let upMbps = null;
  if (capabilities.includes('upload-test')) {
    await enter('upload');
    const { bodyBytes } = lineTestRoutes.speedUploadByModem.limits;
    const bytes = Math.min(bodyBytes, modemTestBytes(expected).up);
    // Many LibreSpeed servers refuse a modem's PUT, which leaves the download worth having.
    upMbps = (await driver.testUpload(speedUploadUrl(folder), bytes)).mbps;
  }

  return judgeSpeed(
    { downMbps, upMbps, pingMs: ping?.avgMs ?? null, ...UNMEASURED, lineWasFull },
    expected,
    null,
  );
}

export async function testReachOnModem({ driver, setup, enter }: ModemRun): Promise<TestFinding> {
  async function ping(url: string): Promise<TargetAnswer> {
    await enter('ping');
    const { outcome, avgMs } = await driver.ping(hostOf(url), 2);
    return { outcome: outcome === 'failed' ? 'error' : outcome, ms: avgMs };
  }
  const items: TargetResult[] = [];
  for (const target of setup.services) items.push(await checkTarget(target, ping));
  return judgeTargets('reach', items);
}
