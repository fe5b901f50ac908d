import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Tabs, useLocalSearchParams } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';
import * as modemLayout from '@/app/(tabs)/modem/_layout';
import * as moreLayout from '@/app/(tabs)/more/_layout';
import * as supportLayout from '@/app/(tabs)/support/_layout';
import { TabBar } from '@/components/TabBar';
import { Text } from '@/components/Text';
import { UiProviders } from '@/components/UiProviders';
import { openInTab } from '@/utils/open-in-tab';

const TABS = { modem: modemLayout, support: supportLayout, more: moreLayout };

const Device = () => <Text>Device {useLocalSearchParams().mac}</Text>;

function startIn(firstTab) {
  const routes = {
    _layout: () => (
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {Object.keys(TABS).map((tab) => (
          <Tabs.Screen key={tab} name={tab} />
        ))}
      </Tabs>
    ),
    'modem/device/[mac]': Device,
  };
  for (const [tab, layout] of Object.entries(TABS)) {
    routes[`${tab}/_layout`] = layout;
    routes[`${tab}/index`] = () => <Text>First of {tab}</Text>;
    routes[`${tab}/inner`] = () => <Text>Inside {tab}</Text>;
  }
  render(<ExpoRoot context={inMemoryContext(routes)} location={`/${firstTab}`} />, {
    wrapper: UiProviders,
  });
}

test.each([
  ['modem', 'support'],
  ['support', 'modem'],
  ['support', 'more'],
  ['modem', 'modem'],
])("from %s, Back from a link into %s leads to that tab's first screen", (from, to) => {
  startIn(from);
  act(() => openInTab(`/${to}/inner`));
  expect(screen.getByText(`Inside ${to}`)).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByText(`First of ${to}`)).toBeOnTheScreen();
});

test('a screen that was left does not come back with its tab', () => {
  startIn('modem');
  act(() => openInTab('/support/inner'));
  act(() => router.back());
  fireEvent.press(screen.getByRole('tab', { name: /Modem/ }));
  fireEvent.press(screen.getByRole('tab', { name: /Support/ }));
  expect(screen.getByText('First of support')).toBeOnTheScreen();
});

test.each([
  ['support', []],
  ['modem', []],
  ['modem', ['/modem/inner', '/modem/device/one']],
  ['modem', ['/modem/inner', '/support/inner']],
])("from %s and %j, a link to a tab's first screen stacks no second one", (first, opened) => {
  startIn(first);
  for (const href of [...opened, '/modem']) act(() => openInTab(href));
  const everywhere = { includeHiddenElements: true };
  expect(screen.getByText('First of modem')).toBeOnTheScreen();
  expect(screen.getAllByText('First of modem', everywhere)).toHaveLength(1);
  expect(screen.queryByText('Inside modem', everywhere)).toBeNull();
});

test("Back from one device's screen leads to the device that linked to it", () => {
  startIn('modem');
  for (const mac of ['one', 'two']) act(() => openInTab(`/modem/device/${mac}`));
  expect(screen.getByText('Device two')).toBeOnTheScreen();
  act(() => router.back());
  expect(screen.getByText('Device one')).toBeOnTheScreen();
});
