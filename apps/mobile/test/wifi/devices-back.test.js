import { lineRoutes, MINUTE, SECOND, toInstant } from '@modem/core';
import { act, screen } from '@testing-library/react-native';
import { DevicesBack } from '@/components/wifi/DevicesBack';
import { deviceOf, macOf, readingOf } from '../../../../packages/core/test/line/readings';
import { showLine, snapshotOf } from '../support/line';

jest.useFakeTimers();

const listing = (active) => () =>
  snapshotOf(readingOf({ devices: [deviceOf(1, { active })] }, Date.now()));

function showAway() {
  const snapshot = jest.fn(listing(false));
  const operation = { finishedAt: toInstant(Date.now()), result: { dropped: [macOf(1)] } };
  showLine(<DevicesBack operation={operation} />, { answers: [[lineRoutes.snapshot, snapshot]] });
  async function wakesIn(ms) {
    snapshot.mockClear();
    await act(() => jest.advanceTimersByTimeAsync(ms));
    return snapshot.mock.calls.length;
  }
  return { snapshot, wakesIn };
}

test('through the backend, the modem is asked again until the devices are back', async () => {
  const { snapshot, wakesIn } = showAway();
  await wakesIn(5 * SECOND);
  expect(screen.getByText('1 device has not come back yet')).toBeOnTheScreen();

  snapshot.mockImplementation(listing(true));
  await wakesIn(10 * SECOND);
  expect(screen.getByText('The device is back')).toBeOnTheScreen();
  expect(await wakesIn(MINUTE)).toBe(0);
});

test('a device that stays off is looked for closely for one minute only', async () => {
  const { wakesIn } = showAway();
  expect(await wakesIn(MINUTE)).toBeGreaterThanOrEqual(7);
  expect(await wakesIn(2 * MINUTE)).toBeLessThanOrEqual(5);
});
