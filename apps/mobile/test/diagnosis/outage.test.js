import { MINUTE, toInstant } from '@modem/core';
import { act, screen } from '@testing-library/react-native';
import { OutageBanner } from '@/components/support/OutageBanner';
import { renderScreen } from '../support/render';

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('an outage on screen stops promising its time once that has passed', () => {
  const [startedAt, expectedFix] = [0, MINUTE].map((ms) => toInstant(Date.now() + ms));
  renderScreen(<OutageBanner outage={{ id: 'o', area: 'Roma', startedAt, expectedFix }} />);
  expect(screen.getByText(/We expect to fix it by/)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(2 * MINUTE));
  expect(screen.queryByText(/We expect to fix it by/)).toBeNull();
  expect(screen.getByText(/taking longer than we expected/)).toBeOnTheScreen();
});
