import { ModemError } from '@modem/core';
import { bodyText, type HttpResponse } from '../shared/http';
import { toNumber, toText } from '../shared/values';
import { parseXml, xmlList, type XmlElement, type XmlValue } from '../shared/xml';
import { HilinkFault } from './errors';

/** Rewrites CESU-8 surrogate pairs, in which some firmware sends emoji, as UTF-8. */
function repairEmoji(bytes: Uint8Array): Uint8Array {
  if (!bytes.includes(0xed)) return bytes;
  const surrogateAt = (at: number): number =>
    bytes[at] === 0xed
      ? 0xd000 | (((bytes[at + 1] ?? 0) & 0x3f) << 6) | ((bytes[at + 2] ?? 0) & 0x3f)
      : 0;
  const repaired = new Uint8Array(bytes.length);
  let length = 0;
  for (let at = 0; at < bytes.length; at++) {
    const [high, low] = [surrogateAt(at), surrogateAt(at + 3)];
    if (high >= 0xd800 && high < 0xdc00 && low >= 0xdc00) {
      repaired.set(new TextEncoder().encode(String.fromCharCode(high, low)), length);
      length += 4;
      at += 5;
    } else {
      repaired[length++] = bytes[at]!;
    }
  }
  return repaired.subarray(0, length);
}

export const homePageToken = (html: string): string | null =>
  /name="csrf_token"\s+content="([^"\s]+)"/.exec(html)?.[1] ?? null;

/** The modem counts a lock-out in minutes. */
export function lockWaitS(minutes: XmlValue | undefined): number | undefined {
  const wait = toNumber(minutes);
  return wait && wait > 0 ? wait * 60 : undefined;
}

/** The children of `<response>`; one that holds only text, such as OK, gives `{ text }`. */
export function parseEnvelope(path: string, xml: string): XmlElement {
  const { response, error } = parseXml(xml, `the reply to ${path}`);
  const [failure] = xmlList(error);
  const fault = toText(failure?.code);
  if (fault && /^-?\d{1,9}$/.test(fault)) {
    throw new HilinkFault(path, fault, lockWaitS(failure?.waittime));
  }
  if (response === undefined || Array.isArray(response)) {
    throw new ModemError('malformed', `the reply to ${path} is XML, but not a HiLink reply`);
  }
  if (typeof response !== 'string') return response;
  return response.trim() ? { text: response.trim() } : {};
}

export function parseReply(path: string, reply: HttpResponse): XmlElement {
  const { status } = reply;
  const text = bodyText({ ...reply, bytes: repairEmoji(reply.bytes) });
  // A missing feature can redirect to the home page, and phones follow redirects by themselves.
  const sentHome = status >= 300 && status < 400;
  if (sentHome || [404, 405, 501].includes(status) || homePageToken(text)) {
    throw new ModemError('unsupported', `${path}: not on this model`);
  }
  if (status === 200) return parseEnvelope(path, text);
  const code = status === 401 || status === 403 ? 'forbidden' : 'malformed';
  throw new ModemError(code, `the reply to ${path} is HTTP ${status}`);
}

/** Fails unless the reply has one of the elements that mark its kind. */
export function expectKind(path: string, reply: XmlElement, marks: readonly string[]): XmlElement {
  if (marks.length === 0 || marks.some((name) => name in reply)) return reply;
  throw new ModemError('malformed', `the reply to ${path} is of the wrong kind (no ${marks[0]})`);
}

/** The `item` elements inside a wrapper such as `Hosts`, of which there may be none or one. */
export const listIn = (wrapper: XmlValue | undefined, item: string): XmlElement[] =>
  xmlList(xmlList(wrapper)[0]?.[item]);

/** Text in which spaces count, such as a network's name. */
export const exactText = (value: XmlValue | undefined): string | null =>
  typeof value === 'string' && value !== '' ? value : null;
