import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccountContext } from '@/hooks/session/useAccount';
import { LineContext } from '@/hooks/session/useLine';
import { useLines } from '@/hooks/session/useLines';
import { useNoticeTaps } from '@/hooks/session/useNoticeTaps';
import { startConnecting, useSettled } from '@/stores/launch.store';
import { useLineStore } from '@/stores/line.store';
import { useSessionStore } from '@/stores/session.store';

/** Gives the chosen line to the screens inside, which start afresh when it changes. */
export function LineScope({ children }: { children: ReactNode }): ReactNode {
  const account = useSessionStore((state) => state.account);
  const line = useLineStore((state) => state.line);
  const navigation = useNavigation();
  const [ownLineId] = useState(line?.id);
  const switched = line !== null && line.id !== ownLineId;
  useEffect(() => {
    // The tabs' stacks are kept in this route, so only a new one is rid of them.
    if (switched) navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: '(tabs)' }] } });
  }, [switched, navigation]);
  useEffect(() => {
    // The timer fires once that frame is drawn.
    requestAnimationFrame(() => setTimeout(startConnecting));
  }, []);
  useLines({ enabled: useSettled() });
  useNoticeTaps();
  if (!account || !line) return null;

  return (
    <AccountContext value={account}>
      <LineContext key={line.id} value={line}>
        {children}
      </LineContext>
    </AccountContext>
  );
}
