import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Picture } from '@/services/line/picture';
import type { Needs } from '@/services/line/watches';
import { useOpenLine } from '../session/useLine';
import { useVisible } from '../useVisible';

export interface SnapshotState extends Picture {
  refresh(): Promise<void>;
}

/**
 * What is known of the modem, by either route. A screen passes what it wants kept fresh while it
 * is visible; a card on that screen passes nothing.
 */
export function useSnapshot(needs?: Needs): SnapshotState {
  const line = useOpenLine();
  // Screens write their needs inline, so the effect follows the values and not the object.
  const wanted = useVisible() && needs ? JSON.stringify(needs) : null;
  useEffect(() => (wanted ? line.watch(JSON.parse(wanted)) : undefined), [line, wanted]);
  return { ...useStore(line.picture), refresh: () => line.refresh() };
}
