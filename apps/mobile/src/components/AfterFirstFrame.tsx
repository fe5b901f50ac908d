import { useDeferredValue, type ReactNode } from 'react';

/** For what is out of view or still empty at first, so that it does not hold up the rest. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
