import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionStore } from '@/stores/session.store';

export default function Entrance(): ReactNode {
  const signedIn = useSessionStore((state) => state.tokens !== null);
  const hasLine = useSessionStore((state) => state.line !== null);
  return <Redirect href={!signedIn ? '/sign-in' : hasLine ? '/modem' : '/choose-line'} />;
}
