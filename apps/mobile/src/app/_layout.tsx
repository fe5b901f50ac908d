import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { UiProviders } from '@/components/UiProviders';
import { inBackground } from '@/services/backend/errors';
import { launch } from '@/services/account/launch';
import { queryClient } from '@/services/backend/query';
import { useSessionStore } from '@/stores/session.store';

export { CrashScreen as ErrorBoundary } from '@/components/session/CrashScreen';

inBackground(MaterialIcons.loadFont(), 'load the icons');

export default function RootLayout(): ReactNode {
  const loaded = useSessionStore((state) => state.loaded);
  const signedIn = useSessionStore((state) => state.tokens !== null);
  const hasLine = useSessionStore((state) => state.line !== null);
  useEffect(() => void launch(), []);
  if (!loaded) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <UiProviders>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={signedIn && hasLine}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={signedIn}>
            <Stack.Screen name="choose-line" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="sign-in/index" />
            <Stack.Screen name="sign-in/recover" />
          </Stack.Protected>
        </Stack>
      </UiProviders>
    </QueryClientProvider>
  );
}
