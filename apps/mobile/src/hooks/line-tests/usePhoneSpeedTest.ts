import { fullLineFinding, type SpeedProgress, type SpeedTrial } from '@modem/core';
import { liveValue } from '@/services/line/claims';
import { testSpeedOnPhone } from './phone-tests';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useTestPlaces } from './useTestPlaces';
import { useTestRun, type TestRun } from './useTestRun';

export interface PhoneSpeedTest extends TestRun<SpeedProgress> {
  /** In words, why it cannot start. */
  obstacle: string | null;
  /** Saves nothing. Null: it failed or was cancelled. */
  start(): Promise<SpeedTrial | null>;
}

export function usePhoneSpeedTest(): PhoneSpeedTest {
  const { id } = useLine();
  const { setup, places, obstacle } = useTestPlaces('speed');
  const { run, ...state } = useTestRun<SpeedProgress>();
  const verdict = liveValue(useSnapshot({ line: 'current', traffic: 'streaming' }).claims.verdict);
  return {
    ...state,
    obstacle,
    async start() {
      if (!setup || !places.includes('phone')) return null;
      // Once the test runs, its own traffic cannot be told from the rest.
      const lineWasFull = !!verdict && !!fullLineFinding(verdict);
      const measured = await run({ phase: 'ping' }, (control) =>
        testSpeedOnPhone(id, setup, control),
      );
      return measured && { ...measured, lineWasFull };
    },
  };
}
