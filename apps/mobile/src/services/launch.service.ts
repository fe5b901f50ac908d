import { SECOND } from '@modem/core';
import { settleLaunch, useLaunchStore } from '@/stores/launch.store';
import { currentLine, useLineStore } from '@/stores/line.store';
import { useSessionStore } from '@/stores/session.store';
import { boot } from './boot.service';
import { openLine } from './line-session.service';

/** A launch settles with the modem's first figures, or after this long without them. */
const SETTLED_WITHIN_MS = SECOND;

let open: { lineId: string; close(): void } | undefined;

function followChosenLine(): void {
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
    followChosenLine();
    useLaunchStore.setState({ booted: true });
    setTimeout(settleLaunch, SETTLED_WITHIN_MS);
  });
  return launched;
}
