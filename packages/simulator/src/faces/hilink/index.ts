import type { Home } from '../../home/home';
import type { Face, FaceReply, FaceRequest } from '../../lan/face';
import { hostReads, hostWrites } from './hosts';
import { publicKey, rsaDecrypt } from './keys';
import { loginEndpoints } from './login';
import { bit, FAULT, parseRequest, Refusal, toXml } from './messages';
import type { Fields, Reads, Writes } from './messages';
import { withDefaults, type HilinkOptions } from './options';
import { radioReads, radioWrites } from './radio';
import { routerReads, routerWrites } from './router';
import { issueToken, randomHex, Sessions, spendToken, type Session } from './sessions';
import { serviceReads, statusReads, systemWrites } from './status';
import { wifiReads, wifiWrites } from './wifi';

export type { HilinkOptions };

const TOKEN_HEADER = '__RequestVerificationToken';
const SECRET_ELEMENT = /<((?:Mix)?WifiWpapsk)>([^<]*)<\/\1>/g;
const OPENS_SESSION = /^(webserver\/(SesTokInfo|token)|device\/basic_information)$/;
const NEEDS_NO_LOGIN = /^(webserver\/|user\/(?!pwd)|global\/|device\/basic_|monitoring\/status)/;

function sessionReads(options: HilinkOptions, session: Session): Reads {
  const gives = (source: string): boolean => ['anywhere', source].includes(options.tokenFrom);
  const cookie = options.firmware === 'new' ? session.id : `SessionID=${session.id}`;
  return {
    ...(gives('SesTokInfo') && {
      'webserver/SesTokInfo': () => ({ SesInfo: cookie, TokInfo: issueToken(session) }),
    }),
    ...(gives('token') && {
      'webserver/token': () => ({ token: randomHex(32) + issueToken(session) }),
    }),
    ...(options.secrets !== 'plain' && { 'webserver/publickey': publicKey }),
    'global/module-switch': () => ({ encrypt_enabled: bit(options.secrets !== 'plain') }),
  };
}

function homePage({ tokenFrom }: HilinkOptions, session: Session): string {
  const tokens = ['anywhere', 'home-page'].includes(tokenFrom) ? [session, session] : [];
  const metas = tokens.map((of) => `<meta name="csrf_token" content="${issueToken(of)}"/>`);
  return `<!DOCTYPE html><html><head>${metas.join('\n')}<title>Router</title></head></html>`;
}

/** The request in the clear. A passphrase that came in another form than this box's is refused. */
function decode({ headers, body }: FaceRequest, { secrets, padding }: HilinkOptions): Fields {
  const whole = headers['content-type']?.endsWith(';enc') ?? false;
  const xml = whole ? rsaDecrypt(body, padding) : body;
  return parseRequest(
    xml.replace(SECRET_ELEMENT, (element, name: string, value: string) => {
      if (whole !== (secrets === 'body')) throw new Refusal(FAULT.badFormat);
      return secrets === 'fields' ? `<${name}>${rsaDecrypt(value, padding)}</${name}>` : element;
    }),
  );
}

/** A Huawei 4G or 5G router's XML interface. */
export function createHilinkFace(home: Home, choices: Partial<HilinkOptions> = {}): Face {
  const options = withDefaults(choices);
  const sessions = new Sessions(home, options);
  const reads = {
    ...statusReads(home, options),
    ...hostReads(home, options),
    ...wifiReads(home, options),
    ...routerReads(home),
    ...radioReads(home, options),
  };
  const writes = {
    ...systemWrites(home),
    ...routerWrites(home),
    ...radioWrites(home, options),
    ...hostWrites(home),
    ...wifiWrites(home, options),
  };

  function answer(request: FaceRequest, path: string, session: Session): object | string {
    const token = request.headers[TOKEN_HEADER.toLowerCase()] ?? '';
    const login = loginEndpoints(home, options, { sessions, session, token });
    const isPost = request.method === 'POST';
    if (isPost && !spendToken(session, token)) throw new Refusal(FAULT.wrongToken);
    const endpoints: Writes = isPost
      ? { ...writes, ...login.writes }
      : { ...reads, ...serviceReads(home), ...sessionReads(options, session), ...login.reads };
    if (!Object.hasOwn(endpoints, path)) throw new Refusal(FAULT.unsupported);
    if (!session.loggedIn && !NEEDS_NO_LOGIN.test(path)) throw new Refusal(FAULT.noRight);
    return endpoints[path]!(isPost ? decode(request, options) : {}) ?? 'OK';
  }

  function bodyFor(request: FaceRequest, session: Session, isKnown: boolean): string {
    if (!request.path.startsWith('/api/')) return homePage(options, session);
    const path = request.path.slice('/api/'.length);
    try {
      if (!isKnown && !OPENS_SESSION.test(path)) throw new Refusal(FAULT.wrongSession);
      return toXml({ response: answer(request, path, session) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return toXml({ error: { code: error.code, message: '', ...error.details } });
    }
  }

  return (request): FaceReply => {
    const known = sessions.find(request.headers.cookie);
    const idBefore = known?.id;
    const session = known ?? sessions.start();
    const body = bodyFor(request, session, known !== undefined);

    const headers: Record<string, string> = { 'Content-Type': 'text/html' };
    if (session.id !== idBefore) {
      // A page on another site, as the demo's may be, keeps only cookies that say so.
      const crossSite = request.headers['sec-fetch-site'] === 'cross-site';
      const scope = crossSite ? '; SameSite=None; Secure; Partitioned' : '';
      headers['Set-Cookie'] = `SessionID=${session.id}; path=/; HttpOnly${scope}`;
    }
    if (request.method === 'POST' && known) {
      const names = session.id === idBefore ? [''] : ['one', 'two'];
      for (const suffix of names) headers[TOKEN_HEADER + suffix] = issueToken(session);
    }
    return { headers, body };
  };
}
