import { useDeferredValue, type ReactNode } from 'react';

/** For the foot of a screen, so that it does not hold up the top. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
