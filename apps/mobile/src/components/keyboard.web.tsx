// A browser moves the page clear of its keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, ScrollView as FormScrollView } from 'react-native';
