import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Nobody touches the screen during a test, and a phone that locks itself would end it. */
export function useAwakeScreen(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    // A system may refuse, as in battery-saving mode. The test runs all the same.
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [active, tag]);
}
