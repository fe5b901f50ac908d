import { GUEST_TIMER, SECOND, type Network } from '@modem/core';
import { useEffect, useState } from 'react';
import { useTimers } from '../operations/useTimers';
import { useVisible } from '../useVisible';

/** When the backend will switch a running guest network off. Null if it has no limit. */
export function useGuestEnd({ band, enabled }: Network): string | null {
  const endsAt = useTimers().endsAt(GUEST_TIMER);
  return band === 'guest' && enabled !== false ? endsAt : null;
}

/** Whole seconds until an instant, never below 0. It ticks only while the screen is visible. */
export function useSecondsUntil(instant: string): number {
  const visible = useVisible();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!visible) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [visible]);
  return Math.max(0, Math.floor((Date.parse(instant) - now) / SECOND));
}
