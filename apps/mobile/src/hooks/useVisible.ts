import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Whether this screen is on top and the app is in the foreground. Only then may it poll. */
export function useVisible(): boolean {
  const foreground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && foreground;
}
