import { HOUR, MINUTE, ModemError } from '@modem/core';
import type { LanDriverOptions } from '../driver';
import { hasCode } from '../shared/failures';
import { createPatience, SlowReply, type Patience } from '../shared/slow-replies';
import { toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { rsaEncrypt, toRsaKey } from './crypto';
import { ENDPOINTS, MAX_AGE_MS, type Endpoint } from './endpoints';
import { isFault, isStale } from './errors';
import { Login } from './login';
import { expectKind } from './reply';
import { plainPayload, Wire, type Payload } from './wire';

const NO_RIGHT = '100003';
const BUSY_WAITS_MS = [500, 1500];
const UNSUPPORTED_MEMORY_MS = HOUR;
const FORBIDDEN_MEMORY_MS = MINUTE;

/** A logged-in conversation that mends itself, and remembers what the modem said or lacks. */
export class Session {
  readonly wire: Wire;
  /** Changes sent in the current task that the modem may have carried out. */
  changesSent = 0;
  private readonly login: Login;
  private access: 'closed' | 'logged-in' | 'logged-out' | 'no-login' = 'closed';
  private loginState: XmlElement = {};
  private greeted = false;
  private task = 0;
  private patience: Patience | null = null;
  private readonly patiently = createPatience(() => this.wire.knock());
  private replacedInTask = -1;
  private readonly replies = new Map<Endpoint, { reply: XmlElement; at: number; task: number }>();
  private readonly refusals = new Map<string, { error: ModemError; until: number }>();

  constructor(readonly options: LanDriverOptions) {
    this.wire = new Wire(options.url, options.http);
    this.login = new Login(this.wire, options);
  }

  /** Starts one call of the driver, within which each endpoint is asked only once. */
  beginTask(): void {
    this.task++;
    this.changesSent = 0;
    this.patience = null;
  }

  /** For the rest of this task, a reply that is too slow fails only itself. */
  bePatient(): void {
    this.patience = this.patiently;
  }

  /** Takes the first step of `open`, which needs no credential, ahead of the rest. */
  async greet(): Promise<void> {
    await this.wire.fetchToken();
    this.greeted = true;
  }

  async open(): Promise<void> {
    if (this.access !== 'closed') return;
    if (this.login.refusal) throw this.login.refusal;
    try {
      await this.enter('first');
    } catch (error) {
      if (!isStale(error)) throw error;
      this.wire.dropSession();
      await this.enter('last');
    }
  }

  async close(): Promise<void> {
    const loggedIn = this.access === 'logged-in';
    this.access = 'closed';
    try {
      if (loggedIn) {
        const token = await this.wire.takeToken();
        await this.wire.post('user/logout', plainPayload({ Logout: 1 }), token);
      }
    } catch (error) {
      // A session that cannot be ended expires by itself.
      if (!(error instanceof ModemError)) throw error;
    }
    this.wire.dropSession();
  }

  async get(path: Endpoint, maxAgeMs = 0): Promise<XmlElement> {
    const { clock } = this.options;
    const known = this.replies.get(path);
    if (known && (known.task === this.task || clock.now() - known.at < maxAgeMs)) {
      return known.reply;
    }
    const reply = await this.remembering(path, () => this.wire.get(path, ENDPOINTS[path]));
    this.replies.set(path, { reply, at: clock.now(), task: this.task });
    return reply;
  }

  /** The last reply, however old, without asking. */
  lastSeen(path: Endpoint): XmlElement | undefined {
    return this.replies.get(path)?.reply;
  }

  forget(path: Endpoint): void {
    this.replies.delete(path);
  }

  /** A POST that changes no setting. */
  ask(path: string, request: object): Promise<XmlElement> {
    return this.remembering(`POST ${path}`, async () =>
      this.wire.post(path, plainPayload(request), await this.wire.takeToken()),
    );
  }

  /** Sends a change. It goes out again only after the modem has said that it did not take it. */
  change(path: string, payload: Payload): Promise<void> {
    this.replies.clear();
    return this.persist(async () => {
      const token = await this.wire.takeToken();
      try {
        expectKind(path, await this.wire.post(path, payload, token), ['text']);
        this.changesSent++;
      } catch (error) {
        if (!hasCode(error, 'no-answer', 'malformed')) throw error;
        this.changesSent++;
        throw new ModemError('no-answer', error.message);
      }
    });
  }

  /** Encrypts text with the modem's public key. */
  async encrypter(): Promise<(text: string) => string> {
    const { encpubkeyn, encpubkeye } = await this.get('webserver/publickey', MAX_AGE_MS.rare);
    const key = toRsaKey(encpubkeyn, encpubkeye, toText(this.loginState.rsapadingtype) === '1');
    return (text) => rsaEncrypt(text, key, this.options.randomBytes);
  }

  private async enter(attempt: 'first' | 'last'): Promise<void> {
    this.forget('webserver/publickey');
    if (!this.greeted) await this.greet();
    this.greeted = false;
    try {
      this.loginState = await this.wire.get('user/state-login', ['State']);
    } catch (error) {
      // Sticks and the oldest routers have no login.
      if (!hasCode(error, 'unsupported', 'forbidden', 'rejected')) throw error;
      if (isStale(error) && attempt === 'first') throw error;
      this.loginState = {};
      this.access = 'no-login';
      return;
    }
    const { credential } = this.options;
    const inAlready = toText(this.loginState.State) === '0';
    if (credential && !inAlready) await this.login.run(credential, this.loginState);
    this.access = credential || inAlready ? 'logged-in' : 'logged-out';
  }

  private async remembering(key: string, call: () => Promise<XmlElement>): Promise<XmlElement> {
    const { clock } = this.options;
    const refusal = this.refusals.get(key);
    if (refusal && refusal.until > clock.now()) throw refusal.error;
    await this.open();
    try {
      return await this.persist(() => {
        // A read has no outcome to be unsure of, and one such reply must not fail the other parts.
        const reply = call().catch((error: unknown) => {
          throw isFault(error, '-1') ? new ModemError('rejected', (error as Error).message) : error;
        });
        return this.patience?.(key, reply) ?? reply;
      });
    } catch (error) {
      if (hasCode(error, 'unsupported', 'forbidden')) {
        const memory = error.code === 'unsupported' ? UNSUPPORTED_MEMORY_MS : FORBIDDEN_MEMORY_MS;
        this.refusals.set(key, { error, until: clock.now() + memory });
      }
      throw error;
    }
  }

  /** Runs a call, again after a pause if the modem is busy, and once more on a mended session. */
  private async persist<T>(call: () => Promise<T>): Promise<T> {
    const waits = [...BUSY_WAITS_MS];
    for (let mended = false; ;) {
      await this.open();
      try {
        return await call();
      } catch (error) {
        if (hasCode(error, 'busy') && !(error instanceof SlowReply) && waits.length > 0) {
          await this.options.clock.sleep(waits.shift()!);
          continue;
        }
        if (!isFault(error, NO_RIGHT) && !isStale(error)) throw error;
        if (this.access === 'logged-out' && (mended || isFault(error, NO_RIGHT))) {
          throw new ModemError('login-required', 'the modem asks for its password');
        }
        if (mended || !(await this.mend(isFault(error, NO_RIGHT)))) throw error;
        mended = true;
      }
    }
  }

  /** False when a new session cannot help. */
  private async mend(noRight: boolean): Promise<boolean> {
    if (noRight && this.replacedInTask === this.task) return false;
    this.access = 'closed';
    await this.open();
    if (!noRight) return true;
    this.replacedInTask = this.task;
    // A burst of calls can make a session that is still logged in refuse everything.
    if (toText(this.loginState.State) === '0' && this.options.credential) await this.close();
    return true;
  }
}
