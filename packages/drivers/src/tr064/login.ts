// The SOAP-header login. HTTP Digest starts with a 401, on which iOS requests can hang.
import { ModemError, type ModemCredential } from '@modem/core';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { toText } from '../shared/values';
import { parseXml, xmlList } from '../shared/xml';
import { FAULT, type Call, type Challenge, type SoapReply } from './soap';

const HEADER_ATTRIBUTES = {
  '@_xmlns:h': 'http://soap-authentication.org/digest/2001/10/',
  '@_s:mustUnderstand': '1',
};
/** The user that TR-064 prescribes, for modems that have only a password. */
const STANDARD_USER = 'dslf-config';

const hash = (text: string): string => bytesToHex(md5(utf8ToBytes(text)));

const loginProof = (user: string, password: string, { realm, nonce }: Challenge): string =>
  hash(`${hash(`${user}:${realm}:${password}`)}:${nonce}`);

/** The user whose password is on the label, or else the one who last logged in. */
function chooseUser(userList: string | undefined): string {
  if (!userList?.trim()) return STANDARD_USER;
  const listed = xmlList(parseXml(userList, 'the user list').List)[0]?.Username;
  const names = [listed].flat().map(toText);
  const last = userList.match(/<Username\b[^<>]*>/g)?.findIndex((tag) => /last_user="1"/.test(tag));
  const factoryUser = names.find((name) => /^fritz\d{4}$/.test(name ?? ''));
  return factoryUser ?? names[last ?? 0] ?? names[0] ?? STANDARD_USER;
}

export interface LoginOptions {
  credential: ModemCredential | null;
  post(call: Call, header: object): Promise<SoapReply>;
  readUserList(): Promise<string | undefined>;
  /** Called before a modem that has forgotten the login is given another proof. */
  onForgotten(): void;
}

export interface Login {
  /** Sends a call, twice only if the modem answered the first with a challenge and did nothing. */
  send(call: Call): Promise<SoapReply>;
}

export function createLogin({ credential, post, readUserList, onForgotten }: LoginOptions): Login {
  const inTurn = pLimit(1);
  let user = credential?.username || null;
  let challenge: Challenge | null = null;
  let refusal: ModemError | null = null;

  async function attempt(call: Call, UserID: string): Promise<SoapReply> {
    const used = challenge;
    const header =
      used && credential
        ? {
            'h:ClientAuth': {
              ...HEADER_ATTRIBUTES,
              Nonce: used.nonce,
              Auth: loginProof(UserID, credential.password, used),
              UserID,
              Realm: used.realm,
            },
          }
        : { 'h:InitChallenge': { ...HEADER_ATTRIBUTES, UserID } };
    // If the reply is lost, the nonce is spent and the next call starts afresh.
    challenge = null;
    const reply = await post(call, header);
    challenge = reply.challenge ?? (reply.fault === FAULT.login ? null : used);
    return reply;
  }

  return {
    send: (call) =>
      inTurn(async () => {
        if (refusal) throw refusal;
        user ??= credential ? chooseUser(await readUserList()) : STANDARD_USER;
        const wasLoggedIn = challenge !== null;
        const first = await attempt(call, user);
        if (first.fault !== FAULT.login) return first;
        if (!credential) throw new ModemError('login-required', 'the modem asks for a login');
        if (!first.challenge) {
          throw new ModemError('malformed', 'the modem asks for a login but gives no challenge');
        }
        if (wasLoggedIn) onForgotten();
        const second = await attempt(call, user);
        if (second.fault !== FAULT.login) return second;
        refusal = new ModemError('login-refused', 'the modem refused the user name or password');
        throw refusal;
      }),
  };
}
