import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as supportLayout from '@/app/(tabs)/support/_layout';
import { VoiceLine } from '@/components/voice/VoiceLine';
import { Text } from '@/components/Text';
import { renderScreen } from '../support/render';

test("help opens the diagnosis over the Support tab's menu, which stays in reach", () => {
  const routes = {
    'support/_layout': supportLayout,
    'support/index': () => <Text>Menu</Text>,
    'support/diagnose': () => <Text>Diagnosis</Text>,
  };
  renderScreen(<VoiceLine account={{ state: 'unregistered' }} />, { routes });
  fireEvent.press(screen.getByText('Get help'));
  expect(screen.getByText('Diagnosis')).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByText('Menu')).toBeOnTheScreen();
});
