// Tests that run on this phone. They measure the home's line only while the phone is on it.
import {
  libreSpeedTransport,
  lineTestRoutes,
  measureSpeed,
  systemClock,
  TestError,
  testTargets,
  type Clock,
  type SpeedMeasurement,
  type SpeedProgress,
  type TargetResult,
  type TargetTestKind,
  type TestFailure,
  type TestFinding,
  type TestSetup,
  type TestTarget,
} from '@modem/core';
import { fetch } from 'expo/fetch';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { api, apiUrl } from '@/services/backend/api';
import { createUploadBodies } from '@/services/platform/upload-body';

export interface TestControl<Progress> {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Counts fractions of a millisecond, and does not jump when the phone's time is set. */
const clock: Clock = { ...systemClock, now: () => performance.now() };

/** A phone can be on the Wi-Fi and yet send its traffic over mobile data. */
async function requireWifi(): Promise<void> {
  const { type } = await getNetworkStateAsync();
  if (type === NetworkStateType.CELLULAR) throw new TestError('not-at-home');
}

async function onHomeWifi<T>(
  cancelled: AbortSignal,
  test: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  await requireWifi();
  if (cancelled.aborted) throw new TestError('cancelled');
  const controller = new AbortController();
  let stoppedBy: TestFailure | undefined;
  const stop = (failure: TestFailure): void => {
    stoppedBy ??= failure;
    controller.abort();
  };
  cancelled.addEventListener('abort', () => stop('cancelled'));
  const watch = AppState.addEventListener('change', (state) => {
    if (state === 'background') stop('interrupted');
  });
  try {
    const result = await test(controller.signal);
    await requireWifi();
    return result;
  } catch (error) {
    throw stoppedBy ? new TestError(stoppedBy) : error;
  } finally {
    watch.remove();
  }
}

async function speedFolder(
  lineId: string,
  server: TestSetup['speedServer'],
  signal: AbortSignal,
): Promise<string> {
  if (server?.kind === 'librespeed') return server.url;
  const { path } = await api(lineTestRoutes.speedPass, { params: { id: lineId } }, { signal });
  return server ? server.url + path : apiUrl(path);
}

export const testSpeedOnPhone = (
  lineId: string,
  { speedServer }: TestSetup,
  { signal: cancelled, onProgress }: TestControl<SpeedProgress>,
): Promise<SpeedMeasurement> =>
  onHomeWifi(cancelled, async (signal) => {
    const url = await speedFolder(lineId, speedServer, signal);
    const transport = libreSpeedTransport({ url, fetch, uploadBody: createUploadBodies() });
    return measureSpeed({ transport, clock, signal, onProgress });
  });

export const testTargetsOnPhone = (
  kind: TargetTestKind,
  targets: TestTarget[],
  { signal: cancelled, onProgress }: TestControl<TargetResult[]>,
): Promise<TestFinding<TargetTestKind>> =>
  onHomeWifi(cancelled, (signal) =>
    testTargets(kind, targets, { fetch, clock, signal, onProgress }),
  );
