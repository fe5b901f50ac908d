import { randomBytes } from 'node:crypto';
import type { Home } from '../../home/home';
import type { HilinkOptions } from './options';

const MAX_SESSIONS = 64;
const MAX_TOKENS = 32;

export interface Session {
  id: string;
  loggedIn: boolean;
  tokens: string[];
  bootedAt: number;
  usedAt: number;
  challenge?: { username: string; firstNonce: string; serverNonce: string; salt: string };
}

export const randomHex = (digits: number): string => randomBytes(digits / 2).toString('hex');

export function issueToken(session: Session): string {
  const token = randomHex(32);
  session.tokens = [...session.tokens.slice(1 - MAX_TOKENS), token];
  return token;
}

/** False if the token was not issued, or has been used. */
export function spendToken(session: Session, token: string): boolean {
  const known = session.tokens.includes(token);
  session.tokens = session.tokens.filter((other) => other !== token);
  return known;
}

/** The modem's sessions, which end when they idle and when it restarts. */
export class Sessions {
  #all: Session[] = [];

  constructor(
    private readonly home: Home,
    private readonly options: HilinkOptions,
  ) {}

  find(cookieHeader: string = ''): Session | undefined {
    const [now, { bootedAt }] = [this.home.clock.now(), this.home.modem()];
    this.#all = this.#all.filter(
      (one) => one.bootedAt === bootedAt && now - one.usedAt < this.options.idleLogoutMs,
    );
    const id = /SessionID=([^;]+)/.exec(cookieHeader)?.[1];
    const session = this.#all.find((one) => this.options.sessions === 'shared' || one.id === id);
    if (session) session.usedAt = now;
    return session;
  }

  start(): Session {
    const [usedAt, { bootedAt }] = [this.home.clock.now(), this.home.modem()];
    const session: Session = { id: randomHex(128), loggedIn: false, tokens: [], bootedAt, usedAt };
    const byUse = this.#all.toSorted((a, b) => +a.loggedIn - +b.loggedIn || a.usedAt - b.usedAt);
    this.#all = [...byUse.slice(1 - MAX_SESSIONS), session];
    return session;
  }

  hasAdministratorBesides(session: Session): boolean {
    return this.#all.some((other) => other !== session && other.loggedIn);
  }
}
