import { screen } from '@testing-library/react-native';
import { GuestStatus } from '@/components/wifi/GuestTime';
import { showLine } from '../support/line';

test.each([
  [true, 'Guests can join.'],
  [false, 'Guest Wi-Fi is off.'],
  [null, 'The modem does not say whether it is on.'],
])('a guest network whose switch reads %s: %s', (enabled, sentence) => {
  showLine(<GuestStatus network={{ band: 'guest', enabled }} />);
  expect(screen.getByText(sentence)).toBeOnTheScreen();
});
