import { useColorScheme } from 'react-native';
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

export function useTheme(): Theme {
  const system = useColorScheme();
  const chosen = usePreferences((state) => state.theme);
  return (chosen === 'system' ? system : chosen) === 'dark' ? DARK : LIGHT;
}
