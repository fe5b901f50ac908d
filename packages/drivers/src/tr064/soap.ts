import { ModemError, type ModemErrorCode } from '@modem/core';
import { bodyText, type HttpRequest, type HttpResponse } from '../shared/http';
import { toNumber, toText } from '../shared/values';
import { buildXml, parseXml, xmlList, type XmlElement } from '../shared/xml';
import type { Service } from './description';

export interface Call {
  service: Service;
  action: string;
  /** Named without the `New` that they have on the wire. */
  args?: Record<string, string | number>;
}

/** Untrimmed text, by names without `New` and with AVM's prefix cut to `X_`. */
export type Fields = Partial<Record<string, string>>;

export interface Challenge {
  nonce: string;
  realm: string;
}

export interface SoapReply {
  /** What to log in with on the next call. */
  challenge: Challenge | null;
  fault: number | null;
  fields: Fields;
}

export const FAULT = { invalidAction: 401, login: 503 };

const NEEDS_CONFIRMING = 'must be confirmed with a button on the modem';
const FAULT_MEANINGS: Record<number, [ModemErrorCode, string]> = {
  401: ['unsupported', 'is not offered by this modem'],
  501: ['busy', 'failed inside the modem'],
  606: ['forbidden', "is not allowed to this modem's user"],
  713: ['rejected', 'found no such entry'],
  714: ['rejected', 'found no such entry'],
  801: ['rejected', 'was given text that is too short'],
  802: ['rejected', 'was given text that is too long'],
  803: ['rejected', 'was given a character that the modem does not take'],
  820: ['busy', 'failed inside the modem'],
  866: ['confirm-at-modem', NEEDS_CONFIRMING],
  867: ['confirm-at-modem', `${NEEDS_CONFIRMING}, which is blocked for now`],
  868: ['confirm-at-modem', `${NEEDS_CONFIRMING}, which is waiting for another change`],
};

export class SoapFault extends ModemError {
  constructor(
    action: string,
    readonly fault: number,
  ) {
    const [code, meaning] = FAULT_MEANINGS[fault] ?? ['rejected', 'was refused'];
    super(code, `${action} ${meaning} (fault ${fault})`);
  }
}

function fieldName(wireName: string): string {
  const name = wireName.startsWith('New') ? wireName.slice('New'.length) : wireName;
  return name.startsWith('X_') ? name.replace(/^X_AVM[-_]DE_/, 'X_') : name;
}

export function toFields(element: XmlElement | undefined): Fields {
  const fields: Fields = {};
  for (const name in element) {
    const value = element[name];
    if (typeof value === 'string') fields[fieldName(name)] = value;
  }
  return fields;
}

/** `header` holds the login, where there is one. */
export function toSoapRequest(url: string, call: Call, header?: object): HttpRequest {
  const { service, action, args = {} } = call;
  const named = Object.entries(args).map(([name, value]) => [`New${name}`, value]);
  return {
    method: 'POST',
    url,
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPACTION: `"${service.type}#${action}"`,
    },
    body: buildXml({
      's:Envelope': {
        '@_xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
        '@_s:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
        's:Header': header,
        's:Body': { [`u:${action}`]: { '@_xmlns:u': service.type, ...Object.fromEntries(named) } },
      },
    }),
  };
}

const child = (element: XmlElement | undefined, ...path: string[]): XmlElement | undefined =>
  path.reduce((parent, name) => xmlList(parent?.[name])[0], element);

/** What an HTTP status means when no SOAP comes with it. */
function statusError(action: string, status: number): ModemError | null {
  if (status === 503) {
    return new ModemError('login-locked', 'the modem refuses logins for now (HTTP 503)');
  }
  if (status === 401 || status === 403) {
    return new ModemError('forbidden', `${action} is not allowed to this login (HTTP ${status})`);
  }
  return status === 404 ? new ModemError('unsupported', `${action} gave HTTP 404`) : null;
}

/** Faults and challenges come with any HTTP status, 200 included, so the body decides. */
export function parseSoapReply(response: HttpResponse, action: string): SoapReply {
  const what = `the reply to ${action}`;
  const text = bodyText(response);
  const refusal = text.includes('Envelope') ? null : statusError(action, response.status);
  if (refusal) throw refusal;

  const envelope = child(parseXml(text, what), 'Envelope');
  const body = child(envelope, 'Body');
  const login =
    child(envelope, 'Header', 'Challenge') ?? child(envelope, 'Header', 'NextChallenge');
  const [nonce, realm] = [toText(login?.Nonce), toText(login?.Realm)];
  const fault = toNumber(child(body, 'Fault', 'detail', 'UPnPError')?.errorCode);
  if (fault === null && body?.[`${action}Response`] === undefined) {
    throw new ModemError('malformed', `${what} is XML, but not an answer to it`);
  }
  return {
    challenge: nonce && realm ? { nonce, realm } : null,
    fault,
    fields: toFields(child(body, `${action}Response`)),
  };
}
