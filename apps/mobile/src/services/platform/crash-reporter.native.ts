import Constants from 'expo-constants';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Firebase is linked only into builds that have the operator's google-services files. */
export function sendCrashReport(error: Error, context: string): void {
  if (!Constants.expoConfig?.extra?.crashlytics) return console.error(context, error);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it unlinked throws
  const firebase: Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  firebase.log(crashlytics, context);
  firebase.recordError(crashlytics, error);
}
