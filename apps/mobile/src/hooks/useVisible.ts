import { focusManager } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

/** Whether the screen around is the one on top. */
export const OnTopContext = createContext(true);

/** Whether this screen is on top and the app is in the foreground. Only then may it poll. */
export function useVisible(): boolean {
  const foreground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return use(OnTopContext) && foreground;
}
