import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the focused field, and the error under it, above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={space.xxl} {...props} />;
}

export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
