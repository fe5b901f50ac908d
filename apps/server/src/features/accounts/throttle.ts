import { ApiError, MINUTE, SECOND } from '@modem/core';
import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { signInAttempts } from './schema';

const MAX_ATTEMPTS = 10;
const WINDOW_MS = 15 * MINUTE;

const keyOf = ({ secrets }: Services, username: string): string =>
  secrets.sign('sign-in-attempts', username);

/** Counts an attempt before it is checked, so that simultaneous guesses cannot slip through. */
export async function countAttempt(services: Services, username: string): Promise<void> {
  const now = services.clock.now();
  const { count, resetsAt } = signInAttempts;
  const lapsed = sql`${resetsAt} <= ${new Date(now)}`;
  const [attempts] = await services.db
    .insert(signInAttempts)
    .values({ key: keyOf(services, username), count: 1, resetsAt: new Date(now + WINDOW_MS) })
    .onConflictDoUpdate({
      target: signInAttempts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning();
  if (attempts!.count <= MAX_ATTEMPTS) return;
  const retryAfterS = Math.ceil((attempts!.resetsAt.getTime() - now) / SECOND);
  throw new ApiError('throttled', 'too many sign-in attempts', { retryAfterS });
}

export async function forgetAttempts(services: Services, username: string): Promise<void> {
  await services.db.delete(signInAttempts).where(eq(signInAttempts.key, keyOf(services, username)));
}
