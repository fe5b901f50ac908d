import type { SpeedMeasurement, SpeedProgress } from '@modem/core';
import { testSpeedOnPhone } from './phone-tests';
import { useLine } from '../session/useLine';
import { useTestPlaces } from './useTestPlaces';
import { useTestRun, type TestRun } from './useTestRun';

export interface PhoneSpeedTest extends TestRun<SpeedProgress> {
  /** In words, why it cannot start. */
  obstacle: string | null;
  /** Saves nothing. Null: it failed or was cancelled. */
  start(): Promise<SpeedMeasurement | null>;
}

export function usePhoneSpeedTest(): PhoneSpeedTest {
  const { id } = useLine();
  const { setup, places, obstacle } = useTestPlaces('speed');
  const { run, ...state } = useTestRun<SpeedProgress>();
  return {
    ...state,
    obstacle,
    start: async () =>
      setup && places.includes('phone')
        ? run({ phase: 'ping' }, (control) => testSpeedOnPhone(id, setup, control))
        : null,
  };
}
