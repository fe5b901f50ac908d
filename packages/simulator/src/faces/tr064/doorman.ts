import { createHash, randomBytes } from 'node:crypto';
import type { Home } from '../../home/home';
import type { FaceReply, FaceRequest } from '../../lan/face';
import type { Envelope } from './xml';

const SOAP_REALM = 'F!Box SOAP-Auth';
const DIGEST_REALM = 'HTTPS Access';
const KEPT_NONCES = 256;

const md5 = (...parts: (string | undefined)[]): string =>
  createHash('md5').update(parts.join(':')).digest('hex');

const page = (status: number, title: string, headers?: FaceReply['headers']): FaceReply => ({
  status,
  headers: { 'content-type': 'text/html', ...headers },
  body: `<HTML><HEAD><TITLE>${status} ${title}</TITLE></HEAD><BODY><H1>${title}</H1></BODY></HTML>`,
});

export const NOT_FOUND = page(404, 'Not Found');
const LOCKED = page(503, 'Service Unavailable');

export type Admission =
  | { outcome: 'admitted' | 'challenged'; header?: object }
  | { outcome: 'turned-away'; reply: FaceReply };

/** Checks both logins: the SOAP-header one, whose nonces work once, and HTTP Digest. */
export function createDoorman(home: Home): (request: FaceRequest, envelope: Envelope) => Admission {
  const nonces = new Map<string, { bootedAt: number; loggedIn: boolean }>();

  function issueNonce(loggedIn: boolean): string {
    const nonce = randomBytes(8).toString('hex').toUpperCase();
    nonces.set(nonce, { bootedAt: home.modem().bootedAt, loggedIn });
    if (nonces.size > KEPT_NONCES) nonces.delete(nonces.keys().next().value as string);
    return nonce;
  }

  /** A nonce that the box does not know is stale, which does not count as a failed login. */
  function check(nonce: string | undefined, isRight: boolean): boolean {
    const issued = nonces.get(nonce ?? '');
    if (issued?.bootedAt !== home.modem().bootedAt) return false;
    return (issued.loggedIn && isRight) || home.tryLogin(isRight) === 'accepted';
  }

  function admitBySoap({ Nonce, Auth, UserID }: Record<string, string | undefined>): Admission {
    const { username, password } = home.modem().credential;
    const proof = md5(md5(username, SOAP_REALM, password), Nonce);
    const admitted = check(Nonce, UserID === username && Auth === proof);
    nonces.delete(Nonce ?? '');
    const header = {
      [admitted ? 'h:NextChallenge' : 'h:Challenge']: {
        '@_xmlns:h': 'http://soap-authentication.org/digest/2001/10/',
        '@_s:mustUnderstand': '1',
        Status: admitted ? 'Authenticated' : 'Unauthenticated',
        Nonce: issueNonce(admitted),
        Realm: SOAP_REALM,
      },
    };
    return { outcome: admitted ? 'admitted' : 'challenged', header };
  }

  function admitByDigest({ method, headers }: FaceRequest): Admission {
    const pairs = [...(headers.authorization ?? '').matchAll(/(\w+)="?([^",]*)"?/g)];
    const given = Object.fromEntries(pairs.map(([, name, value]) => [name, value]));
    const { username, password } = home.modem().credential;
    const middle = given.qop ? [given.nonce, given.nc, given.cnonce, given.qop] : [given.nonce];
    const proof = md5(md5(username, DIGEST_REALM, password), ...middle, md5(method, given.uri));
    if (check(given.nonce, given.username === username && given.response === proof)) {
      return { outcome: 'admitted' };
    }
    const digest = `Digest realm="${DIGEST_REALM}", nonce="${issueNonce(false)}", algorithm=MD5, qop="auth"`;
    const reply = page(401, 'Unauthorized', { 'www-authenticate': digest });
    return { outcome: 'turned-away', reply };
  }

  return (request, { Header }) => {
    if (home.loginLockS() > 0) return { outcome: 'turned-away', reply: LOCKED };
    const soapLogin = Header?.ClientAuth ?? Header?.InitChallenge;
    return soapLogin ? admitBySoap(soapLogin) : admitByDigest(request);
  };
}
