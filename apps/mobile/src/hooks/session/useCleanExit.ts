import { useEffect } from 'react';
import { inBackground } from '@/services/backend/errors';
import { clearNotices } from '@/services/platform/system-notices';
import { answerQuestion } from '@/stores/confirm.store';
import { useSessionStore, type SessionState } from '@/stores/session.store';
import { clearToasts } from '@/stores/toast.store';

function clearWhatIsLeft(now: SessionState, before: SessionState): void {
  if (before.tokens && !now.tokens) {
    answerQuestion(false);
    clearToasts();
  }
  if (before.account && !now.account) inBackground(clearNotices(), 'clear the notifications');
}

/** Questions, toasts and notifications outlive the screens, and can show a customer's address. */
export function useCleanExit(): void {
  useEffect(() => useSessionStore.subscribe(clearWhatIsLeft), []);
}
