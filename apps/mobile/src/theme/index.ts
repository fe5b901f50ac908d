import { createContext, use, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '@/stores/preferences.store';
import { type Colors, darkColors, lightColors } from './colors';

export { BLOB_OPACITY, type Colors, type Tone } from './colors';
export * from './scale';

export interface Theme {
  colors: Colors;
  dark: boolean;
}

const LIGHT: Theme = { colors: lightColors, dark: false };
const DARK: Theme = { colors: darkColors, dark: true };

const withoutGreen = ({ colors, dark }: Theme): Theme => ({
  colors: { ...colors, good: colors.neutral },
  dark,
});
const [PAST_LIGHT, PAST_DARK] = [withoutGreen(LIGHT), withoutGreen(DARK)];

/** The time of the old claim around, inside which nothing is green. Null in the present. */
export const PastContext = createContext<number | null>(null);

/** The web's `useColorScheme` misses a change between a component's first render and its effects. */
function onSchemeChange(notify: () => void): () => void {
  const subscription = Appearance.addChangeListener(notify);
  return () => subscription.remove();
}

export function useTheme(): Theme {
  const system = useSyncExternalStore(onSchemeChange, Appearance.getColorScheme);
  const chosen = usePreferences((state) => state.theme);
  const dark = (chosen === 'system' ? system : chosen) === 'dark';
  if (use(PastContext) !== null) return dark ? PAST_DARK : PAST_LIGHT;
  return dark ? DARK : LIGHT;
}
