import { MINUTE, SECOND } from '@modem/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useDevicesBack } from '@/hooks/wifi/useDevicesBack';
import { readRemotely } from '@/services/line/readings';
import { useModeStore } from '@/stores/mode.store';
import { deviceOf, macOf, readingOf } from '../../../../packages/core/test/line/readings';

jest.mock('@/hooks/modem/useSnapshot');
jest.mock('@/hooks/useVisible', () => ({ useVisible: () => true }));
jest.mock('@/services/line/readings', () => ({ readRemotely: jest.fn(async () => {}) }));
jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const modemLists = (active) =>
  useSnapshot.mockReturnValue({
    snapshot: readingOf({ devices: [deviceOf(1, { active })] }, Date.now()),
  });

function watch(status) {
  const finishedAt = new Date().toISOString();
  const operation = { id: 'id', lineId: 'line', finishedAt, result: { dropped: [macOf(1)] } };
  const client = new QueryClient();
  useModeStore.setState({ lan: { status, capabilities: [] } });
  modemLists(false);
  return renderHook(() => useDevicesBack(operation), {
    wrapper: (props) => <QueryClientProvider client={client} {...props} />,
  });
}

test('through the backend, the modem is asked again until the devices are back', async () => {
  const { result, rerender } = watch('away');
  await pass(10 * SECOND);
  expect(result.current).toEqual([macOf(1)]);
  expect(readRemotely).toHaveBeenCalledTimes(2);

  modemLists(true);
  rerender();
  await pass(MINUTE);
  expect(result.current).toEqual([]);
  expect(readRemotely).toHaveBeenCalledTimes(2);
});

test.each([
  ['away', 8],
  ['local', 0],
])('with the phone %s, a device that stays off costs %d wakes', async (status, wakes) => {
  watch(status);
  await pass(5 * MINUTE);
  expect(readRemotely).toHaveBeenCalledTimes(wakes);
});
