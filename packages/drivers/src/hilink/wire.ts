import { ModemError } from '@modem/core';
import { firstOf, hasCode, ifGiven } from '../shared/failures';
import { bodyText, type HttpResponse, type HttpTransport } from '../shared/http';
import { SIGN_OF_LIFE_MS } from '../shared/slow-replies';
import { toText } from '../shared/values';
import { buildXml, type XmlElement } from '../shared/xml';
import { HilinkFault, isFault } from './errors';
import { expectKind, homePageToken, parseReply } from './reply';

const MAX_REPLY_BYTES = 1024 * 1024;
const TOKEN_HEADER = '__RequestVerificationToken';
const FORM = 'application/x-www-form-urlencoded; charset=UTF-8';

export interface Payload {
  body: string;
  /** `enp`: the secret elements are encrypted. `enc`: the whole body is. */
  encryption?: 'enp' | 'enc';
}

/** A block that is sent back has the line breaks between its elements, which are not content. */
function withoutIndentation(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(withoutIndentation);
  const children = Object.entries(value).filter(([name]) => name !== '#text');
  return Object.fromEntries(children.map(([name, child]) => [name, withoutIndentation(child)]));
}

export const plainPayload = (request: object): Payload => ({
  body: buildXml({ request: withoutIndentation(request) }),
});

/** Cookies and tokens go back out in headers, so they must be one printable word. */
function headerWord(value: unknown): string | null {
  const text = toText(value);
  return text && /^[!-~]{1,512}$/.test(text) ? text : null;
}

/**
 * Single exchanges with the modem, with its cookie and one-use tokens. In a browser the cookie can
 * be neither read nor set, and the transport carries it instead.
 */
export class Wire {
  /** Whether anything at this address has answered as a HiLink modem does. */
  recognised = false;
  private cookie: string | null = null;
  private tokens: string[] = [];
  private readonly missing = new Set<string>();

  constructor(
    private readonly url: string,
    private readonly http: HttpTransport,
  ) {}

  async get(path: string, marks: readonly string[] = []): Promise<XmlElement> {
    return expectKind(path, this.parse(path, await this.exchange(`api/${path}`)), marks);
  }

  /** Resolves if anything answers at once. */
  async knock(): Promise<void> {
    await this.exchange('api/device/basic_information', {}, undefined, SIGN_OF_LIFE_MS);
  }

  /** Spends a token from `takeToken`. */
  async post(path: string, { body, encryption }: Payload, token: string): Promise<XmlElement> {
    const headers = {
      'Content-Type': encryption ? `${FORM};${encryption}` : FORM,
      ...(encryption === 'enc' && { encrypt_transmit: 'encrypt_transmit' }),
      ...(token && { [TOKEN_HEADER]: token }),
    };
    return this.parse(path, await this.exchange(`api/${path}`, headers, body));
  }

  /** Empty on the oldest firmware, which has no tokens. */
  async takeToken(): Promise<string> {
    if (this.tokens.length === 0) await this.fetchToken();
    return this.tokens.shift() ?? '';
  }

  /** Also opens a session if the modem no longer knows ours. */
  async fetchToken(): Promise<void> {
    const token = await ifGiven(
      firstOf(
        () => this.askOnce('webserver/SesTokInfo', 'TokInfo'),
        async () => {
          const page = bodyText(await this.exchange(''));
          return homePageToken(page) ?? (await this.askOnce('webserver/token', 'token')).slice(-32);
        },
      ),
    );
    const word = headerWord(token);
    this.tokens = word ? [word] : [];
  }

  dropSession(): void {
    this.cookie = null;
    this.tokens = [];
  }

  private async askOnce(path: string, element: string): Promise<string> {
    if (this.missing.has(path)) throw new ModemError('unsupported', `${path}: not on this model`);
    try {
      const reply = await this.get(path, [element]);
      this.cookie = headerWord(toText(reply.SesInfo)?.replace(/^SessionID=/, '')) ?? this.cookie;
      return toText(reply[element]) ?? '';
    } catch (error) {
      if (hasCode(error, 'unsupported')) this.missing.add(path);
      throw error;
    }
  }

  private parse(path: string, reply: HttpResponse): XmlElement {
    try {
      const content = parseReply(path, reply);
      this.recognised = true;
      return content;
    } catch (error) {
      if (error instanceof HilinkFault) this.recognised = true;
      if (isFault(error, '125002')) this.dropSession();
      throw error;
    }
  }

  private async exchange(
    path: string,
    headers: Record<string, string> = {},
    body?: string,
    timeoutMs?: number,
  ): Promise<HttpResponse> {
    const reply = await this.http({
      method: body === undefined ? 'GET' : 'POST',
      url: `${this.url.replace(/\/$/, '')}/${path}`,
      headers: { ...headers, ...(this.cookie && { Cookie: `SessionID=${this.cookie}` }) },
      body,
      timeoutMs,
      maxBytes: MAX_REPLY_BYTES,
    });
    const cookie = /SessionID=([^;,\s]+)/.exec(reply.headers['set-cookie'] ?? '')?.[1];
    this.cookie = headerWord(cookie) ?? this.cookie;

    // A login answers with several tokens: in numbered headers, or in one joined by `#`.
    const offered = (suffix: string): string[] =>
      (reply.headers[TOKEN_HEADER.toLowerCase() + suffix] ?? '')
        .split('#')
        .flatMap((token) => headerWord(token) ?? []);
    const numbered = [...offered('one'), ...offered('two')];
    const tokens = numbered.length > 0 ? numbered : offered('');
    if (tokens.length > 0) this.tokens = tokens;
    return reply;
  }
}
