import { useEffect } from 'react';
import { knownLines } from '@/services/backend/query';
import { onNoticeTapped } from '@/services/platform/system-notices';
import { chooseLine } from '@/stores/session.store';
import { openInTab } from '@/utils/open-in-tab';

function open(href: string, lineId?: string): void {
  const line = knownLines().find(({ id }) => id === lineId);
  if (line) chooseLine(line);
  // The tabs of another line must mount before they can be navigated.
  setTimeout(() => openInTab(href));
}

/** A tap on a notification opens its screen, on the line that it concerns. */
export function useNoticeTaps(): void {
  useEffect(() => onNoticeTapped(open), []);
}
