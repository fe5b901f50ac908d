import {
  estimateDevicePath,
  expectedSpeed,
  judgeSpeed,
  MINUTE,
  type SpeedData,
  type SpeedPhase,
  type SpeedProgress,
  type TestResultOf,
} from '@modem/core';
import { useEffect, useState } from 'react';
import { testOnModem } from './modem-tests';
import { saveTestResult } from './test-results';
import { useThisPhone } from '../devices/useThisPhone';
import { useSnapshot } from '../modem/useSnapshot';
import { useOpenLine } from '../session/useLine';
import { usePhoneSpeedTest } from './usePhoneSpeedTest';
import { useTestPlaces, type TestPlace, type TestPlaces } from './useTestPlaces';
import { useTestRun, type TestRun } from './useTestRun';

/** A result from the modem stands for the line this long. */
const COMPARABLE_MS = 10 * MINUTE;

type SpeedResult = TestResultOf<'speed'>;

export interface SpeedTest extends TestRun<SpeedProgress>, TestPlaces {
  /** Where the test is running, or else where it would. */
  place: TestPlace | undefined;
  expected: SpeedData['expected'];
  result: SpeedResult | null;
  choose(place: TestPlace): void;
  start(place: TestPlace): Promise<void>;
}

/** The line's speed test, on the phone or on the modem. Its result goes to History. */
export function useSpeedTest(): SpeedTest {
  const { record: line, picture, refresh } = useOpenLine();
  const { snapshot } = useSnapshot();
  const phoneMac = useThisPhone()?.mac;
  const where = useTestPlaces('speed');
  const onPhone = usePhoneSpeedTest();
  const onModem = useTestRun<SpeedPhase>();
  const [chosen, choose] = useState<TestPlace>();
  const [results, setResults] = useState<Partial<Record<TestPlace, SpeedResult | null>>>({});

  // The link rate that matters is the one where the customer now stands, with data flowing.
  const downloading = onPhone.progress?.phase === 'download';
  useEffect(() => {
    if (downloading) void refresh(['line', 'devices']);
  }, [downloading, refresh]);

  async function fromPhone(): Promise<SpeedResult | null> {
    const startedAtMs = Date.now();
    const measurement = await onPhone.start();
    if (!measurement) return null;
    const now = picture.getState().snapshot;
    const expected = expectedSpeed(now?.line ?? null, line);
    const phone = now?.devices?.find(({ mac, isCaller }) => isCaller ?? mac === phoneMac);

    const { modem } = results;
    const recent = modem && startedAtMs - Date.parse(modem.startedAt) < COMPARABLE_MS;
    const finding = judgeSpeed(measurement, expected, {
      estimate: estimateDevicePath(phone, now?.repeaters, expected),
      modemMbps: recent ? modem.data.downMbps : null,
    });
    return saveTestResult(line.id, finding, { ranOn: 'phone', startedAtMs });
  }

  const fromModem = (): Promise<SpeedResult | null> =>
    onModem.run('ping', (control) => testOnModem(line.id, 'speed', control), { outlives: true });

  const usable = chosen && where.places.includes(chosen) ? chosen : where.places[0];
  const place = onPhone.running || onModem.running ? chosen : usable;
  // What a test found stays on screen when its place is lost.
  const shown = place ?? chosen;
  const modemProgress = onModem.progress && { phase: onModem.progress };
  return {
    ...(shown === 'modem' ? { ...onModem, progress: modemProgress } : onPhone),
    ...where,
    place,
    expected: expectedSpeed(snapshot?.line ?? null, line),
    result: (shown && results[shown]) ?? null,
    choose,
    async start(at) {
      choose(at);
      setResults((all) => ({ ...all, [at]: null }));
      const result = await (at === 'phone' ? fromPhone() : fromModem());
      if (result) setResults((all) => ({ ...all, [at]: result }));
    },
  };
}
