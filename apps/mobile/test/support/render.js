import { render } from '@testing-library/react-native';
import { ExpoRoot, Stack } from 'expo-router';
import { inMemoryContext } from 'expo-router/build/testing-library/context-stubs';
import { UiProviders } from '@/components/UiProviders';

/**
 * Renders an element as the app's only screen, under a real router and the kit's providers.
 * `routes` adds screens to navigate to, by path, and `wrapper` adds providers.
 */
export function renderScreen(element, { routes, ...options } = {}) {
  const context = inMemoryContext({
    _layout: () => (
      <UiProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </UiProviders>
    ),
    index: () => element,
    ...routes,
  });
  return render(<ExpoRoot context={context} location="/" />, options);
}
