// Modules that are imported and never run, which Metro would bundle all the same. They are empty
// while developing too, so a new use of one fails at once.
const { hasFirebase } = require('../plugins/firebase-files');

const NEVER_RUN = [
  // For expo-router's native tabs and toolbars. The app draws its own.
  'expo-symbols/',
  '@expo/ui/',
  // zod's messages in every language. It imports English separately.
  'zod/v4/locales/index.',
  // `Animated` would load both lists at launch.
  'react-native-web/dist/vendor/react-native/Animated/components/AnimatedFlatList.',
  'react-native-web/dist/vendor/react-native/Animated/components/AnimatedSectionList.',
  // A logo inside a QR code, which brings a CSS parser with it.
  'react-native-qrcode-svg/src/LogoSVG/',
  // The floor plan needs gesture-handler's gestures, and none of its ready-made controls.
  'react-native-gesture-handler/src/components/Pressable/',
  'react-native-gesture-handler/src/components/touchables/',
  'react-native-gesture-handler/src/components/DrawerLayout.',
  'react-native-gesture-handler/src/components/Swipeable.',
  // Only the phone's keyboard library uses reanimated, and it animates no layout or screen.
  'react-native-reanimated/src/layoutReanimation/defaultAnimations/',
  'react-native-reanimated/src/layoutReanimation/defaultTransitions/',
  'react-native-reanimated/src/layoutReanimation/web/',
  'react-native-reanimated/src/screenTransition/',
  'react-native-keyboard-controller/src/components/KeyboardChatScrollView/',
  'react-native-keyboard-controller/src/components/KeyboardToolbar/',
  ...(hasFirebase ? [] : ['@react-native-firebase/']),
];

module.exports = (file) => {
  const path = file.replaceAll('\\', '/');
  return NEVER_RUN.some((part) => path.includes(`/node_modules/${part}`));
};
