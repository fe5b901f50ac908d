// Which lines are open: the chosen one, and any that this phone is still making a change to.
import type { Line } from '@modem/core';
import { createStore } from 'zustand';
import { derive, type Readable } from '../observable';
import type { LineDeps } from './deps';
import { openLine, type OpenLine } from './open-line';

export interface LineKeeper {
  /** The chosen line. */
  store: Readable<{ line: OpenLine } | null>;
  /** The line that was chosen before goes on as if in the background, until its work is done. */
  choose(record: Line | null): void;
  /** Closes every line, as at sign-out. */
  closeAll(): void;
}

export function keepLines(
  depsOf: (record: Line, foreground: Readable<boolean>) => LineDeps,
  foreground: Readable<boolean>,
): LineKeeper {
  const store = createStore<{ line: OpenLine } | null>(() => null);
  const chosenId = createStore<string | null>(() => null);
  const open = new Map<string, { line: OpenLine; life: AbortController }>();

  function close(id: string): void {
    open.get(id)?.life.abort();
    open.delete(id);
  }

  function closeIfIdle(id: string): void {
    if (id !== chosenId.getState() && !open.get(id)?.line.operations.working.getState()) close(id);
  }

  function lineFor(record: Line): OpenLine {
    const kept = open.get(record.id)?.line;
    if (kept && JSON.stringify(kept.record) === JSON.stringify(record)) return kept;
    close(record.id);
    const life = new AbortController();
    const isShown = (): boolean => foreground.getState() && chosenId.getState() === record.id;
    const shown = derive([foreground, chosenId], isShown, life.signal);
    const line = openLine(depsOf(record, shown), life.signal);
    open.set(record.id, { line, life });
    const stop = line.operations.working.subscribe(() => closeIfIdle(record.id));
    life.signal.addEventListener('abort', stop);
    return line;
  }

  function choose(record: Line | null): void {
    chosenId.setState(record?.id ?? null);
    [...open.keys()].forEach(closeIfIdle);
    const line = record && lineFor(record);
    if (line !== (store.getState()?.line ?? null)) store.setState(line && { line }, true);
  }

  return {
    store,
    choose,
    closeAll() {
      [...open.keys()].forEach(close);
      choose(null);
    },
  };
}
