import type { ExpoConfig } from 'expo/config';
import operator from './operator.json';
import { version } from './package.json';

export default (): ExpoConfig => ({
  name: operator.name,
  slug: 'modem-manager',
  version,
  scheme: operator.app.scheme,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
});
