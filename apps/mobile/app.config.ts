import type { ExpoConfig } from 'expo/config';
import operator from './operator.json';
import { version } from './package.json';
import { FIREBASE_FILES, hasFirebase } from './plugins/firebase-files';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const development = process.env.APP_ENV === 'development';
const id = development ? `${operator.app.id}.dev` : operator.app.id;
const buildNumber = process.env.BUILD_NUMBER ?? '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error(`BUILD_NUMBER must be a whole number from 1, not ${buildNumber}`);
}

function backendUrl(): URL {
  const url = new URL((development && process.env.EXPO_PUBLIC_API_URL) || operator.apiUrl);
  if (!development && url.protocol !== 'https:') {
    throw new Error(`operator.json: a release needs an https apiUrl, not ${url.href}`);
  }
  return url;
}

const PURPOSES = {
  en: {
    NSCameraUsageDescription: "The camera reads the Wi-Fi QR code on your modem's label.",
    NSLocalNetworkUsageDescription:
      'The app talks to your modem over Wi-Fi, so it works even when the Internet is down.',
    NSLocationWhenInUseUsageDescription:
      'The system asks for this before it tells an app which Wi-Fi you are on. Your position is not read.',
  },
  it: {
    NSCameraUsageDescription:
      "La fotocamera legge il codice QR del Wi-Fi sull'etichetta del modem.",
    NSLocalNetworkUsageDescription:
      "L'app comunica con il modem via Wi-Fi, così funziona anche quando Internet non va.",
    NSLocationWhenInUseUsageDescription:
      "Il sistema lo richiede per dire a un'app a quale Wi-Fi sei collegato. La tua posizione non viene letta.",
  },
};

const android = (names: string[]): string[] => names.map((name) => `android.permission.${name}`);

/** What the template and the libraries ask for and the app does not use. */
const UNUSED_PERMISSIONS = android([
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'READ_APP_BADGE',
]);

/**
 * Modems and test targets speak plain HTTP under names known only at run time, such as fritz.box.
 * So, as on Android, it is allowed in general and forbidden for the backend. iOS would ignore the
 * general rule if `NSAllowsLocalNetworking` were set too.
 */
const transportSecurity = (tlsOnlyHost: string | null): object => ({
  NSAllowsArbitraryLoads: true,
  ...(tlsOnlyHost && {
    NSExceptionDomains: {
      [tlsOnlyHost]: { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: false },
    },
  }),
});

const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

export default function config(): ExpoConfig {
  const backend = backendUrl();
  const tlsOnlyHost = development ? null : backend.hostname;
  return {
    name: development ? `${operator.name} Dev` : operator.name,
    slug: 'modem-manager',
    version,
    scheme: development ? `${operator.app.scheme}-dev` : operator.app.scheme,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    locales: { en: { ios: PURPOSES.en }, it: { ios: PURPOSES.it } },
    ios: {
      bundleIdentifier: id,
      buildNumber,
      supportsTablet: true,
      infoPlist: {
        ...PURPOSES.en,
        NSAppTransportSecurity: transportSecurity(tlsOnlyHost),
      },
      ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.ios }),
    },
    android: {
      package: id,
      versionCode: Number(buildNumber),
      // A restored copy could not be read anyway: its key stays in this phone's keystore.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icon-mark.png',
        monochromeImage: './assets/icon-mark.png',
        backgroundColor: operator.colors.brand,
      },
      blockedPermissions: UNUSED_PERMISSIONS,
      ...(hasFirebase && { googleServicesFile: FIREBASE_FILES.android }),
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    plugins: [
      ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
      ['expo-dev-client', { addGeneratedScheme: development }],
      ['expo-localization', { supportedLocales: Object.keys(PURPOSES) }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-notifications', { icon: './assets/icon-mark.png', color: operator.colors.brand }],
      'expo-background-task',
      'react-native-wifi-reborn',
      './plugins/with-background-actions',
      ['./plugins/with-lan-cleartext', { tlsOnlyHost }],
      ...(hasFirebase ? firebasePlugins : []),
    ],
    extra: { apiUrl: backend.href.replace(/\/$/, ''), crashlytics: hasFirebase },
  };
}
