import { RESTART_WITHIN_MS, SILENT_AFTER_MS } from '@modem/core';
import { and, between, eq, gte, lte, sql } from 'drizzle-orm';
import type { Db } from '../../platform';
import { changeStates } from '../line-state/states';
import { lineInterruptions } from './schema';

/**
 * Notes that the customer asked for a restart or a firmware update, so that it is not counted as a
 * drop. A phone may report it late, when the reboot is already in the history.
 */
export function noteRestartAsked(db: Db, lineId: string, atMs: number): Promise<void> {
  return changeStates(db, [lineId], async ([state], tx) => {
    if (!state) return;
    const { start, end, cause } = lineInterruptions;
    const excused = await tx
      .update(lineInterruptions)
      .set({ cause: 'restart' })
      .where(
        and(
          eq(lineInterruptions.lineId, lineId),
          eq(cause, 'reboot'),
          gte(start, atMs - SILENT_AFTER_MS),
          lte(start, atMs + RESTART_WITHIN_MS),
          between(sql`coalesce(${end}, ${atMs})`, atMs, atMs + RESTART_WITHIN_MS),
        ),
      )
      .returning({ start });

    const { open, drops, restartAskedAt } = state.track;
    const isExcused = (at: number): boolean => excused.some((row) => row.start === at);
    state.track = {
      ...state.track,
      restartAskedAt: Math.max(restartAskedAt ?? 0, atMs),
      open: open && isExcused(open.start) ? { ...open, cause: 'restart' } : open,
      drops:
        drops?.map((drop) => (isExcused(drop.at) ? { ...drop, cause: 'restart' } : drop)) ?? null,
    };
    state.changed = true;
  });
}
