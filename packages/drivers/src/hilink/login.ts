import { MINUTE, ModemError, type ModemCredential } from '@modem/core';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { LanDriverOptions } from '../driver';
import { hasCode } from '../shared/failures';
import { toFlag, toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { hashedPassword, hexField, scramProof, stretch, toBase64 } from './crypto';
import { HilinkFault, isFault, isStale } from './errors';
import { lockWaitS } from './reply';
import { plainPayload, type Wire } from './wire';

/** Three failures lock the login, and a try whose answer was lost may have been one. */
const MAX_UNANSWERED_TRIES = 2;
const UNANSWERED_PAUSE_MS = 5 * MINUTE;

const userOf = ({ username }: ModemCredential): string => username || 'admin';

/** Logs in by whichever method the modem has, spending at most one try on a wrong password. */
export class Login {
  /** Set once the password has been refused, after which it is never sent again. */
  refusal: ModemError | null = null;
  private hasScram = true;
  private proven = false;
  private unansweredAt: number[] = [];

  constructor(
    private readonly wire: Wire,
    private readonly options: Pick<LanDriverOptions, 'clock' | 'randomBytes'>,
  ) {}

  /** `state` is the reply to `user/state-login`. */
  async run(credential: ModemCredential, state: XmlElement): Promise<void> {
    if (toFlag(state.lockstatus)) {
      throw new HilinkFault('user/login', '108007', lockWaitS(state.remainwaittime));
    }
    this.holdBack();
    try {
      // Asking for a challenge costs no try, while a SCRAM-only box counts any other way as one.
      if (!(await this.byScram(credential))) await this.byPassword(credential, state);
      this.proven = true;
      this.unansweredAt = [];
    } catch (error) {
      if (hasCode(error, 'login-refused')) this.refusal = error;
      throw error;
    }
  }

  private holdBack(): void {
    const now = this.options.clock.now();
    this.unansweredAt = this.unansweredAt.filter((at) => now - at < UNANSWERED_PAUSE_MS);
    if (this.unansweredAt.length < MAX_UNANSWERED_TRIES) return;
    const waitS = Math.ceil((this.unansweredAt[0]! + UNANSWERED_PAUSE_MS - now) / 1000);
    throw new ModemError('login-locked', 'two logins went unanswered; a third could lock', waitS);
  }

  /** Null if the modem has no SCRAM, which old firmware says with any error but a login's. */
  private async challenge(username: string, firstnonce: string): Promise<XmlElement | null> {
    const request = plainPayload({ username, firstnonce, mode: 1 });
    const ask = async (): Promise<XmlElement> =>
      this.wire.post('user/challenge_login', request, await this.wire.takeToken());
    try {
      const reply = await ask().catch(async (error: unknown) => {
        if (!isStale(error)) throw error;
        await this.wire.fetchToken();
        return ask();
      });
      return 'servernonce' in reply ? reply : null;
    } catch (error) {
      if (hasCode(error, 'unsupported')) this.hasScram = false;
      if (hasCode(error, 'unsupported', 'rejected', 'forbidden') || isFault(error, '-1'))
        return null;
      throw error;
    }
  }

  private async byScram(credential: ModemCredential): Promise<boolean> {
    const firstnonce = bytesToHex(this.options.randomBytes(32));
    const challenge = this.hasScram && (await this.challenge(userOf(credential), firstnonce));
    if (!challenge) return false;
    const finalnonce = toText(challenge.servernonce) ?? '';
    const salt = hexField(challenge.salt, 'login salt');
    const salted = stretch(credential.password, salt, challenge.iterations);
    const clientproof = scramProof(salted, firstnonce, finalnonce);
    await this.spendTry('user/authentication_login', () => ({ clientproof, finalnonce }));
    return true;
  }

  private byPassword(credential: ModemCredential, state: XmlElement): Promise<void> {
    const type = toText(state.password_type) ?? '0';
    const [user, { password }] = [userOf(credential), credential];
    return this.spendTry('user/login', (token) => ({
      Username: user,
      Password: type === '4' ? hashedPassword(user, password, token) : toBase64(password),
      password_type: type,
    }));
  }

  private async spendTry(path: string, request: (token: string) => object): Promise<void> {
    const token = await this.wire.takeToken();
    try {
      await this.wire.post(path, plainPayload(request(token)), token);
    } catch (error) {
      if (hasCode(error, 'no-answer', 'malformed') && !this.proven) {
        this.unansweredAt.push(this.options.clock.now());
      }
      // The login was open a moment ago, so it was this password that locked it.
      if (hasCode(error, 'login-locked')) this.refusal = new HilinkFault(path, '108006');
      // A verdict that we cannot name may have counted as a failure too.
      if (hasCode(error, 'rejected') || isFault(error, '100003')) {
        throw new ModemError('login-refused', (error as ModemError).message);
      }
      throw error;
    }
  }
}
