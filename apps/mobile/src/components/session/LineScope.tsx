import { useEffect, type ReactNode } from 'react';
import { AccountContext } from '@/hooks/session/useAccount';
import { LineContext } from '@/hooks/session/useLine';
import { useLines } from '@/hooks/session/useLines';
import { useNoticeTaps } from '@/hooks/session/useNoticeTaps';
import { openLine } from '@/services/line-session.service';
import { useLineStore } from '@/stores/line.store';
import { useSessionStore } from '@/stores/session.store';

/** Opens the chosen line for the screens inside, which start afresh when it changes. */
export function LineScope({ children }: { children: ReactNode }): ReactNode {
  const account = useSessionStore((state) => state.account);
  const line = useLineStore((state) => state.line);
  const lineId = line?.id;
  useEffect(() => (lineId ? openLine(lineId) : undefined), [lineId]);
  useLines();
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
