import { accountRoutes, DAY, type Session } from '@modem/core';
import { and, between, eq, gt } from 'drizzle-orm';
import type { Services } from '../../platform';
import { accounts, sessions, type AccountRecord } from '../../platform/customers/schema';
import { unauthenticated } from '../../platform/guard';
import { isSameSecret } from '../../platform/secrets';
import { linesOf } from '../lines/records';

const IDLE_LIFE_MS = 90 * DAY;

/** Signed, not random, so that a repeated refresh gets the same successor and none is stored. */
function refreshToken({ secrets }: Services, sessionId: string, generation: number): string {
  const claim = `${sessionId}.${generation}`;
  return `${claim}.${secrets.sign('refresh-token', claim)}`;
}

function readRefreshToken(
  services: Services,
  token: string,
): { id: string; generation: number } | null {
  const [id = '', number] = token.split('.');
  const generation = Number(number);
  return isSameSecret(token, refreshToken(services, id, generation)) ? { id, generation } : null;
}

async function grant(
  services: Services,
  { id, kind, displayName, contactNumber }: AccountRecord,
  sessionId: string,
  generation: number,
): Promise<Session> {
  const lineIds = (await linesOf(services.db, id)).map((line) => line.id);
  return {
    token: services.guard.issueToken({ accountId: id, kind, sessionId }),
    refreshToken: refreshToken(services, sessionId, generation),
    account: { id, kind, displayName, lineIds, contactNumber },
  };
}

/** The session of a body's refresh token, if that is one of ours. */
export function sessionNamedBy(services: Services, body: unknown): string | undefined {
  const token = accountRoutes.refresh.body.safeParse(body).data?.refreshToken;
  return token === undefined ? undefined : readRefreshToken(services, token)?.id;
}

/** Null: the password that was checked is no longer the account's. */
export async function openSession(
  services: Services,
  account: AccountRecord,
): Promise<Session | null> {
  const session = await services.db.transaction(async (tx) => {
    // A change of password either comes first, or waits and then ends this session too.
    const [current] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.id, account.id))
      .for('key share');
    if (current?.passwordHash !== account.passwordHash) return null;
    const expiresAt = new Date(services.clock.now() + IDLE_LIFE_MS);
    return (await tx.insert(sessions).values({ accountId: account.id, expiresAt }).returning())[0]!;
  });
  return session && grant(services, account, session.id, session.generation);
}

/** Using a token retires its predecessor but not itself, so a lost reply signs nobody out. */
export async function refreshSession(services: Services, token: string): Promise<Session> {
  const used = readRefreshToken(services, token);
  if (!used) throw unauthenticated();
  const now = services.clock.now();
  const [row] = await services.db
    .update(sessions)
    .set({ generation: used.generation, expiresAt: new Date(now + IDLE_LIFE_MS) })
    .from(accounts)
    .where(
      and(
        eq(sessions.id, used.id),
        eq(accounts.id, sessions.accountId),
        between(sessions.generation, used.generation - 1, used.generation),
        gt(sessions.expiresAt, new Date(now)),
      ),
    )
    .returning({ account: accounts });
  if (!row) throw unauthenticated();
  return grant(services, row.account, used.id, used.generation + 1);
}

export async function endSession(services: Services, token: string): Promise<void> {
  const sessionId = readRefreshToken(services, token)?.id;
  if (!sessionId) return;
  await services.db.delete(sessions).where(eq(sessions.id, sessionId));
  services.realtime.evict({ sessionId });
}
