import { router } from 'expo-router';
import { useEffect } from 'react';
import { knownLines } from '@/services/session.service';
import { onNoticeTapped } from '@/services/system-notices.service';
import { currentLine, useLineStore } from '@/stores/line.store';

function open(href: string, lineId?: string): void {
  const line = knownLines().find(({ id }) => id === lineId);
  if (line && line.id !== currentLine()?.id) useLineStore.setState({ line });
  // The tabs of another line must mount before they can be navigated.
  setTimeout(() => router.navigate(href, { withAnchor: true }));
}

/** A tap on a notification opens its screen, on the line that it concerns. */
export function useNoticeTaps(): void {
  useEffect(() => onNoticeTapped(open), []);
}
