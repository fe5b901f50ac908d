import { createHash, createHmac, pbkdf2Sync } from 'node:crypto';
import type { Home } from '../../home/home';
import { ITERATIONS } from './keys';
import { bit, FAULT, Refusal, textOf, type Fields, type Reads, type Writes } from './messages';
import type { HilinkOptions } from './options';
import { randomHex, type Session, type Sessions } from './sessions';

const base64 = (text: string): string => Buffer.from(text).toString('base64');
const hashed = (text: string): string => base64(createHash('sha256').update(text).digest('hex'));
const keyed = (key: string, message: Buffer): Buffer =>
  createHmac('sha256', key).update(message).digest();

function expectedProof(password: string, challenge: NonNullable<Session['challenge']>): string {
  const { salt, firstNonce, serverNonce } = challenge;
  const salted = pbkdf2Sync(password, Buffer.from(salt, 'hex'), ITERATIONS, 32, 'sha256');
  const clientKey = keyed('Client Key', salted);
  const storedKey = createHash('sha256').update(clientKey).digest();
  const signature = keyed([firstNonce, serverNonce, serverNonce].join(), storedKey);
  return Buffer.from(clientKey.map((byte, at) => byte ^ signature[at]!)).toString('hex');
}

/** The `user/` endpoints for one request, which came in `session` with `token`. */
export function loginEndpoints(
  home: Home,
  options: HilinkOptions,
  { sessions, session, token }: { sessions: Sessions; session: Session; token: string },
): { reads: Reads; writes: Writes } {
  const { username, password } = home.modem().credential;
  const hasScram = typeof options.login === 'string';
  const passwordType = typeof options.login === 'string' ? 4 : options.login;
  const waitMinutes = (): number => Math.ceil(home.loginLockS() / 60);

  function admit(isRight: boolean): void {
    const outcome = home.tryLogin(isRight);
    if (outcome === 'locked') throw new Refusal(FAULT.locked, { waittime: waitMinutes() });
    if (outcome === 'refused') throw new Refusal(FAULT.wrongPassword);
    if (options.oneAdministrator && sessions.hasAdministratorBesides(session)) {
      throw new Refusal(FAULT.alreadyLoggedIn);
    }
    session.loggedIn = true;
    session.id = randomHex(128);
  }

  const scram: Writes = {
    'user/challenge_login'(request: Fields) {
      const firstNonce = textOf(request.firstnonce) ?? '';
      if (!/^[\da-f]{64}$/.test(firstNonce)) throw new Refusal(FAULT.badValue);
      const [salt, serverNonce] = [randomHex(64), firstNonce + randomHex(32)];
      session.challenge = { username: `${request.username}`, firstNonce, serverNonce, salt };
      return { salt, iterations: ITERATIONS, servernonce: serverNonce, modeselected: 1 };
    },
    'user/authentication_login'({ clientproof, finalnonce }: Fields) {
      const { challenge } = session;
      session.challenge = undefined;
      admit(
        challenge?.username === username &&
          finalnonce === challenge.serverNonce &&
          clientproof === expectedProof(password, challenge),
      );
      return { serversignature: randomHex(64) };
    },
  };

  return {
    reads: {
      'user/state-login': () => ({
        password_type: passwordType,
        ...(hasScram && { extern_password_type: 1 }),
        State: session.loggedIn ? 0 : -1,
        ...(options.padding === 'oaep' && { rsapadingtype: 1 }),
        remainwaittime: waitMinutes(),
        lockstatus: bit(home.loginLockS() > 0),
        username: session.loggedIn ? username : '',
      }),
    },
    writes: {
      ...(hasScram && scram),
      'user/login'({ Username, Password }: Fields) {
        const expected =
          passwordType === 4 ? hashed(username + hashed(password) + token) : base64(password);
        admit(options.login !== 'scram' && Username === username && Password === expected);
      },
      'user/logout'() {
        session.loggedIn = false;
      },
    },
  };
}
