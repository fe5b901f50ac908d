import { ApiError, MINUTE, SECOND } from '@modem/core';
import { sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { isAnyOf } from '../../platform/database/bulk';
import { signInAttempts } from './schema';

/** How many attempts fit in a window, which opens at the first. Shared by all instances. */
export interface Budget {
  what: string;
  max: number;
  windowMs: number;
}

export const GUESSES: Budget = { what: 'sign-in attempts', max: 10, windowMs: 15 * MINUTE };

/** A keyed hash of whose budget it is. */
export const budgetKey = ({ secrets }: Services, ...names: string[]): string =>
  secrets.sign('sign-in-attempts', JSON.stringify(names));

/** Counts an attempt before it is checked, so that simultaneous ones cannot slip through. */
export async function spend({ db, clock }: Services, budget: Budget, key: string): Promise<void> {
  const now = clock.now();
  const { count, resetsAt } = signInAttempts;
  const lapsed = sql`${resetsAt} <= ${new Date(now)}`;
  const [attempts] = await db
    .insert(signInAttempts)
    .values({ key, count: 1, resetsAt: new Date(now + budget.windowMs) })
    .onConflictDoUpdate({
      target: signInAttempts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning();
  if (attempts!.count <= budget.max) return;
  const retryAfterS = Math.ceil((attempts!.resetsAt.getTime() - now) / SECOND);
  throw new ApiError('throttled', `too many ${budget.what}`, { retryAfterS });
}

export const renew = ({ db }: Services, keys: string[]): Promise<unknown> =>
  db.delete(signInAttempts).where(isAnyOf(signInAttempts.key, keys));
