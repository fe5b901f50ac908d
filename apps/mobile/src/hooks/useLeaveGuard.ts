import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '@/stores/confirm.store';

/**
 * Asks before the screen is left with unsaved changes. Call the returned function once they are
 * saved, to leave in the same tick with no question.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    released.current = true;
  }, []);
}
