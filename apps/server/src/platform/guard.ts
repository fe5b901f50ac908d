import { randomUUID } from 'node:crypto';
import { ApiError, MINUTE, SECOND, type AccountKind, type Clock } from '@modem/core';
import { eq, sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { batched } from './batch';
import { lines, sessions, type LineRecord } from './customers/schema';
import type { Db } from './database/database';
import type { Secrets } from './secrets';

const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE;

export interface Caller {
  accountId: string;
  kind: AccountKind;
  sessionId: string;
}

type Claims = Caller & { exp: number };

/** Decides who a customer is and which lines are theirs, for routes and sockets alike. */
export interface Guard {
  issueToken(caller: Caller): string;
  /** Checks the token's signature and age. */
  identify(token: unknown): Caller;
  /** Checks that the session has not been ended. */
  admit(caller: Caller): Promise<void>;
  /** As `admit`, and gives the line if it is the caller's. */
  admitToLine(caller: Caller, lineId: string): Promise<LineRecord>;
}

export const unauthenticated = (): ApiError =>
  new ApiError('unauthenticated', 'the token is missing, wrong or expired');

export const residentialOnly = (): ApiError =>
  new ApiError('residential-only', 'available for residential accounts');

export function createGuard(db: Db, secrets: Secrets, clock: Clock): Guard {
  const key = secrets.deriveKey('access-token');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the clock that was passed in.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache<string, Claims>({
    max: 20_000,
    memoMethod: (token) => verify(token),
  });

  const lookUp = db
    .select({ position: sql<number>`asked.position::int`, line: lines })
    .from(
      sql`unnest(${sql.placeholder('sessionIds')}::uuid[], ${sql.placeholder('lineIds')}::text[])
        with ordinality as asked(session_id, line_id, position)`,
    )
    .innerJoin(sessions, eq(sessions.id, sql`asked.session_id`))
    .leftJoin(
      lines,
      sql`${lines.id} = asked.line_id and ${lines.accountId} = ${sessions.accountId}`,
    )
    .prepare('admit');

  /** Undefined: the session is over. Null: it is not, but has no such line. */
  const find = batched(async (asked: { sessionId: string; lineId: string }[]) => {
    const rows = await lookUp.execute({
      sessionIds: asked.map(({ sessionId }) => sessionId),
      lineIds: asked.map(({ lineId }) => lineId),
    });
    const found = new Map(rows.map(({ position, line }) => [position, line]));
    return asked.map((_, index) => found.get(index + 1));
  });

  function claimsOf(token: unknown): Claims | null {
    try {
      return typeof token === 'string' ? verified.memo(token) : null;
    } catch {
      return null;
    }
  }

  return {
    issueToken: ({ accountId, kind, sessionId }) =>
      sign({
        accountId,
        kind,
        sessionId,
        jti: randomUUID(),
        exp: Math.floor((clock.now() + ACCESS_TOKEN_LIFE_MS) / SECOND),
      }),
    identify(token) {
      const claims = claimsOf(token);
      if (!claims || claims.exp * SECOND <= clock.now()) throw unauthenticated();
      return claims;
    },
    async admit({ sessionId }) {
      if ((await find({ sessionId, lineId: '' })) === undefined) throw unauthenticated();
    },
    async admitToLine({ sessionId }, lineId) {
      // PostgreSQL refuses NUL in text, which would fail the whole batch.
      const line = await find({ sessionId, lineId: lineId.includes('\0') ? '' : lineId });
      if (line === undefined) throw unauthenticated();
      if (!line) throw new ApiError('not-found', 'the account has no such line');
      return line;
    },
  };
}
