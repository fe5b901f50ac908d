import {
  lineTestRoutes,
  SECOND,
  systemClock,
  TestError,
  type ModemTestKind,
  type SpeedPhase,
  type TestResultOf,
} from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { api } from '@/services/backend/api';
import { NetworkError, refusedAs } from '@/services/backend/failures';
import { inBackground } from '@/services/backend/errors';
import type { TestControl } from './phone-tests';
import { refreshTestHistory } from './test-results';

const ASK_EVERY_MS = 1.5 * SECOND;
/** Mobile data drops the odd call. The test goes on, and its result reaches History regardless. */
const MISSES_ALLOWED = 3;

/** Has the backend run a test on the modem, and follows it. The backend stores the result. */
export async function testOnModem<Kind extends ModemTestKind>(
  lineId: string,
  kind: Kind,
  { signal, onProgress }: TestControl<SpeedPhase>,
): Promise<TestResultOf<Kind>> {
  const params = { id: lineId, testId: randomUUID() };
  let test = await api(lineTestRoutes.startOnModem, { params, body: { kind } }).catch(
    (error: unknown) => {
      throw refusedAs(error, 'conflict') ? new TestError('busy') : error;
    },
  );
  const cancel = (): void => inBackground(api(lineTestRoutes.cancelOnModem, { params }), 'test');
  if (signal.aborted) cancel();
  signal.addEventListener('abort', cancel);

  let misses = 0;
  while (test.state === 'running') {
    onProgress(test.phase);
    await systemClock.sleep(ASK_EVERY_MS);
    if (signal.aborted) throw new TestError('cancelled');
    try {
      test = await api(lineTestRoutes.onModem, { params });
      misses = 0;
    } catch (error) {
      if (!(error instanceof NetworkError) || ++misses > MISSES_ALLOWED) throw error;
    }
  }
  if (test.state === 'failed') throw new TestError(test.failure);
  refreshTestHistory(lineId);
  return test.result as TestResultOf<Kind>;
}
