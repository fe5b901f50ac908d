import { MAX_UPLOAD_BYTES } from '@modem/core';
import { act, renderHook } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { useTestRun } from '@/hooks/line-tests/useTestRun';
import '@/i18n';
import { testSpeedOnPhone, testTargetsOnPhone } from '@/hooks/line-tests/phone-tests';
import { createUploadBodies } from '@/services/platform/upload-body';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const SETUP = { speedServer: { kind: 'librespeed', url: 'http://127.0.0.1/speed' } };
const MAIL = [{ name: 'Mail', url: 'http://mail.invalid/' }];
const control = () => ({ signal: new AbortController().signal, onProgress() {} });
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each stream gets 250 kB every 100 ms, and each upload 5 Mbit/s. */
function serveSpeed() {
  const chunk = createUploadBodies()(250_000);
  fetch.mockImplementation(async (url, { body, signal }) => {
    await pause(body ? body.length / 625 : 10);
    const read = async () => (await pause(100), signal.aborted ? {} : { value: chunk });
    const stream = url.includes('garbage.php') ? { getReader: () => ({ read }) } : null;
    return { status: 200, headers: new Map(), body: stream };
  });
}

async function finish(work) {
  const outcome = work.catch((error) => error);
  await jest.advanceTimersByTimeAsync(40_000);
  return outcome;
}

test("measures through Expo's streaming fetch, with every upload cut from one buffer", async () => {
  serveSpeed();
  const result = await finish(testSpeedOnPhone('line', SETUP, control()));
  expect(result.downMbps).toBeCloseTo(80, 0);
  expect(result.upMbps).toBeCloseTo(15, 0);

  const buffers = new Set(fetch.mock.calls.flatMap(([, { body }]) => body?.buffer ?? []));
  expect([...buffers].map(({ byteLength }) => byteLength)).toEqual([MAX_UPLOAD_BYTES]);
  expect(fetch.mock.calls.every(([, { signal }]) => signal.aborted)).toBe(true);
});

test('sends nothing while the phone routes over mobile data', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ type: 'CELLULAR' });
  const outcome = await finish(testSpeedOnPhone('line', SETUP, control()));
  expect(outcome.failure).toBe('not-at-home');
  expect(fetch).not.toHaveBeenCalled();
});

test('drops a result if the phone has moved to mobile data by the end', async () => {
  serveSpeed();
  getNetworkStateAsync
    .mockResolvedValueOnce({ type: 'WIFI' })
    .mockResolvedValueOnce({ type: 'CELLULAR' });
  expect((await finish(testTargetsOnPhone('reach', MAIL, control()))).failure).toBe('not-at-home');
});

test('ends a test when the app goes to the background', async () => {
  serveSpeed();
  const running = testSpeedOnPhone('line', SETUP, control());
  await jest.advanceTimersByTimeAsync(3000);
  AppState.addEventListener.mock.calls.at(-1)[1]('background');
  expect((await finish(running)).failure).toBe('interrupted');
});

test('keeps the screen awake for one run at a time, which leaving the screen cancels', async () => {
  const { result, unmount } = renderHook(() => useTestRun());
  const work = jest.fn(() => new Promise(() => {}));
  await act(async () => {
    void result.current.run('first', work);
    void result.current.run('second', work);
  });
  expect([result.current.progress, work.mock.calls.length]).toEqual(['first', 1]);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect(work.mock.calls[0][0].signal.aborted).toBe(true);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
