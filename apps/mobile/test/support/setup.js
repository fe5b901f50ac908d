// Stand-ins for the libraries whose native side Jest lacks. Each loads only if a test reaches it.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });
afterEach(() => jest.clearAllMocks());

const mockResolving = (value) => jest.fn(async () => value);
const mockSubscribing = () => jest.fn(() => ({ remove() {} }));
const mockGranted = { granted: true, status: 'granted', canAskAgain: true };

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real icons load their font after the first render, outside any test's act().
jest.mock('@expo/vector-icons/MaterialIcons', () =>
  Object.assign(() => null, { loadFont: async () => undefined }),
);
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: mockResolving(true) }));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: mockResolving(),
  deactivateKeepAwake: mockResolving(),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => void items.set(name, value),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, webcrypto } = require('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  };
});

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE', WIFI: 'WIFI', CELLULAR: 'CELLULAR', ETHERNET: 'ETHERNET' },
  getNetworkStateAsync: mockResolving({ type: 'WIFI', isConnected: true }),
  getIpAddressAsync: mockResolving('0.0.0.0'),
  addNetworkStateListener: mockSubscribing(),
}));

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: mockResolving(mockGranted),
  requestForegroundPermissionsAsync: mockResolving(mockGranted),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: mockResolving(null),
  getPermissionsAsync: mockResolving(mockGranted),
  requestPermissionsAsync: mockResolving(mockGranted),
  scheduleNotificationAsync: mockResolving('notification'),
  dismissAllNotificationsAsync: mockResolving(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: mockSubscribing(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: mockResolving(),
}));

jest.mock('react-native-background-actions', () => ({
  start: mockResolving(),
  stop: mockResolving(),
  updateNotification: mockResolving(),
  isRunning: jest.fn(() => false),
  on: jest.fn(),
}));

jest.mock('react-native-wifi-reborn', () => ({
  connectionStatus: mockResolving(true),
  connectToProtectedWifiSSID: mockResolving(),
  suggestWifiNetwork: mockResolving('suggestions_added'),
  forceWifiUsageWithOptions: mockResolving(),
  getBSSID: mockResolving('02:00:00:00:00:00'),
  getCurrentSignalStrength: mockResolving(-55),
  getFrequency: mockResolving(5180),
}));

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({})),
  log: jest.fn(),
  recordError: jest.fn(),
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: mockResolving(mockGranted) },
}));
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: jest.fn(() => ({ status: 'readyToPlay', addListener: mockSubscribing() })),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));
