// The whole app, on each phone platform's code paths, against the real demo.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { join } from 'node:path';
import { runDemo } from '../support/demo';
import { signOut } from '@/services/account/session';

// Signing out closes the line, whose timers would otherwise fire in the next test file.
runDemo(signOut);
beforeAll(() => {
  // Real replies arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const WAIT = { timeout: 40_000 };

test('signs in, picks a line, and shows the modem, its line and its devices', async () => {
  render(<ExpoRoot context={requireContext(join(__dirname, '../../src/app'))} location="/" />);
  fireEvent.changeText(await screen.findByLabelText('Username', {}, WAIT), 'family');
  fireEvent.changeText(screen.getByLabelText('Password'), 'demo');
  fireEvent.press(screen.getByText('Sign in'));

  fireEvent.press(await screen.findByText(/FTTC/, {}, WAIT));
  expect(await screen.findByText('Local', {}, WAIT)).toBeOnTheScreen();
  expect(screen.getByText(/^FRITZ!Box/)).toBeOnTheScreen();
  expect(await screen.findByTestId('live', {}, WAIT)).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(3);

  act(() => router.push('/modem/line'));
  expect((await screen.findAllByText(/\d dB$/, {}, WAIT)).length).toBeGreaterThan(0);

  act(() => router.push('/modem/devices'));
  expect((await screen.findAllByText(/5 GHz/, {}, WAIT)).length).toBeGreaterThan(0);
}, 200_000);
