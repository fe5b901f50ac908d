import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext } from '@/hooks/session/useAccount';
import { LineContext } from '@/hooks/session/useLine';
import { useNoticeTaps } from '@/hooks/session/useNoticeTaps';
import { openLineStore } from '@/services/account/launch';
import { useSessionStore } from '@/stores/session.store';

/** Gives the chosen line to the screens inside, which start afresh when it changes. */
export function LineScope({ children }: { children: ReactNode }): ReactNode {
  const account = useSessionStore((state) => state.account);
  const line = useStore(openLineStore, (open) => open?.line);
  const navigation = useNavigation();
  const [ownLineId] = useState(line?.record.id);
  const switched = !!line && line.record.id !== ownLineId;
  useEffect(() => {
    // The tabs' stacks are kept in this route, so only a new one is rid of them.
    if (switched) navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: '(tabs)' }] } });
  }, [switched, navigation]);
  useNoticeTaps();
  if (!account || !line) return null;

  return (
    <AccountContext value={account}>
      <LineContext key={line.record.id} value={line}>
        {children}
      </LineContext>
    </AccountContext>
  );
}
