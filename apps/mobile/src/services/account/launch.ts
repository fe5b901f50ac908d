import { SECOND } from '@modem/core';
import { settleLaunch, useLaunchStore } from '@/stores/launch.store';
import { currentLine, useLineStore } from '@/stores/line.store';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { useSessionStore } from '@/stores/session.store';
import { boot } from './boot';
import { openLine } from '../line/open-line';
import { currentSnapshot } from '../line/readings';

/** A launch settles with the LAN's first figures, when there will be none, or after this long. */
const SETTLED_WITHIN_MS = 2 * SECOND;

let open: { lineId: string; close(): void } | undefined;

function followChosenLine(): void {
  if (!useLaunchStore.getState().connecting) return;
  const lineId = useSessionStore.getState().tokens ? currentLine()?.id : undefined;
  if (lineId === open?.lineId) return;
  open?.close();
  open = lineId ? { lineId, close: openLine(lineId) } : undefined;
}

let launched: Promise<void> | undefined;

/** Starts the app for someone who is looking at it, once. It does not wait for a screen. */
export function launch(): Promise<void> {
  launched ??= boot().then(() => {
    useSessionStore.subscribe(followChosenLine);
    useLineStore.subscribe(followChosenLine);
    useLaunchStore.subscribe(followChosenLine);
    useLaunchStore.setState({ booted: true, connecting: !currentSnapshot() });
    setTimeout(settleLaunch, SETTLED_WITHIN_MS);
    useModeStore.subscribe((mode) => {
      if (mode.lan.status !== 'probing' && !readsLocally(mode)) settleLaunch();
    });
  });
  return launched;
}
