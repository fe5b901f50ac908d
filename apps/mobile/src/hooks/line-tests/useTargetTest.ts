import type { TargetResult, TargetTestKind, TestResultOf, TestTarget } from '@modem/core';
import { useState } from 'react';
import { testOnModem } from './modem-tests';
import { testTargetsOnPhone, type TestControl } from './phone-tests';
import { saveTestResult } from './test-results';
import { useLine } from '../session/useLine';
import { useTestPlaces, type TestPlaces } from './useTestPlaces';
import { useTestRun, type TestRun } from './useTestRun';

type TargetsResult = TestResultOf<TargetTestKind>;

export interface TargetTest extends TestRun<TargetResult[]>, TestPlaces {
  kind: TargetTestKind;
  targets: TestTarget[];
  result: TargetsResult | null;
  start(): Promise<void>;
}

/** The reachability or the browsing test. Its result goes to History. */
export function useTargetTest(kind: TargetTestKind): TargetTest {
  const { id } = useLine();
  const where = useTestPlaces(kind);
  const { run, ...state } = useTestRun<TargetResult[]>();
  const [result, setResult] = useState<TargetsResult | null>(null);
  const targets = where.setup?.[kind === 'reach' ? 'services' : 'pages'] ?? [];

  async function fromPhone(control: TestControl<TargetResult[]>): Promise<TargetsResult> {
    const startedAtMs = Date.now();
    const finding = await testTargetsOnPhone(kind, targets, control);
    return saveTestResult(id, finding, { ranOn: 'phone', startedAtMs });
  }

  const fromModem = ({ signal }: TestControl<TargetResult[]>): Promise<TargetsResult> =>
    testOnModem(id, 'reach', { signal, onProgress: () => {} });

  return {
    ...state,
    ...where,
    kind,
    targets,
    result,
    async start() {
      const outlives = where.places[0] === 'modem';
      setResult(null);
      const next = await run([], outlives ? fromModem : fromPhone, { outlives });
      if (next) setResult(next);
    },
  };
}
