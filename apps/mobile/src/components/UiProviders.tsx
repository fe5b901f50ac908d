import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { FiberProvider } from 'its-fine';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Appearance, Platform } from 'react-native';
import { useCleanExit } from '@/hooks/session/useCleanExit';
import { i18n } from '@/i18n';
import { usePreferences } from '@/stores/preferences.store';
import { useTheme } from '@/theme';
import { ConfirmDialog } from './ConfirmDialog';
import { KeyboardProvider } from './keyboard';
import { Overlays } from './Overlays';

/** Tells the platform our theme and language, for its keyboard, scrollbars and screen reader. */
function usePlatformAppearance(dark: boolean): void {
  const theme = usePreferences((state) => state.theme);
  const { language } = useTranslation('common', { i18n }).i18n;
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      return;
    }
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  }, [theme, dark, language]);
}

export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  const { colors, dark } = useTheme();
  usePlatformAppearance(dark);
  useCleanExit();
  const navigationTheme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground[0] } };
  }, [colors, dark]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={navigationTheme}>
        <KeyboardProvider>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <FiberProvider>
            {children}
            <ConfirmDialog />
            <Overlays />
          </FiberProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
