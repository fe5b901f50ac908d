// Passes each value of a reply through `disclose`, and leaves its structure as it came.
import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { describeMarkup, looksLikeJson, parseJson } from '../shared/json';
import { parseXml } from '../shared/xml';
import { disclose } from './disclosure';
import type { StandIns } from './stand-ins';

/** `{ name: children, ':@': attributes }`, or `{ '#text': text }`. */
type XmlNode = Record<string, unknown>;

const AS_IT_CAME = { preserveOrder: true, ignoreAttributes: false, trimValues: false };
const OF_THE_FORMAT = /^@_(xmlns|version$|encoding$|\w+:(encodingStyle|mustUnderstand)$)/;

function redactNodes(nodes: XmlNode[], path: string, standIns: StandIns): XmlNode[] {
  return nodes.map(({ ':@': attributes = {}, ...node }) => {
    const [name = '', content] = Object.entries(node)[0] ?? [];
    if (name === '#text') return { [name]: redactValue(`${content}`, path, standIns) };
    const inner = `${path}.${name.replace(/^\w+:/, '')}`;
    const shown = Object.entries(attributes as Record<string, string>).map(([key, value]) => [
      key,
      OF_THE_FORMAT.test(key) ? value : disclose(`${inner}.${key.slice(2)}`, value, standIns),
    ]);
    return {
      [name]: redactNodes(content as XmlNode[], inner, standIns),
      ':@': Object.fromEntries(shown),
    };
  });
}

function redactXml(xml: string, path: string, standIns: StandIns): string {
  parseXml(xml, path);
  const parser = new XMLParser({ ...AS_IT_CAME, parseTagValue: false, htmlEntities: true });
  return new XMLBuilder(AS_IT_CAME).build(redactNodes(parser.parse(xml.trim()), path, standIns));
}

/** Some values are documents of their own. */
function redactValue(value: string, path: string, standIns: StandIns): string {
  const isDocument = /List$/.test(path) && value.trimStart().startsWith('<');
  return isDocument ? redactReply(value, path, standIns) : disclose(path, value, standIns);
}

/** For JSON replies, and for GenieACS's tree, whose `_value` belongs to the name above it. */
export function redactJson(value: unknown, path: string, standIns: StandIns): unknown {
  if (Array.isArray(value)) return value.map((item) => redactJson(item, path, standIns));
  if (typeof value === 'string' || typeof value === 'number') {
    const shown = disclose(path, `${value}`, standIns);
    return shown === `${value}` ? value : shown;
  }
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, inner]) => [
      standIns.withoutMacs(key),
      redactJson(inner, key === '_value' ? path : `${path}.${key}`, standIns),
    ]),
  );
}

/** Nothing can be told apart in a reply that cannot be parsed, so only its kind is kept. */
export function redactReply(body: string, path: string, standIns: StandIns): string {
  if (!body.trim()) return '';
  try {
    if (!looksLikeJson(body)) return redactXml(body, path, standIns);
    return JSON.stringify(redactJson(parseJson(body, path), path, standIns));
  } catch {
    if (describeMarkup(body) !== 'an HTML page') {
      return `${/^[<[{]?/.exec(body.trimStart())?.[0]}unreadable, ${body.length} characters`;
    }
    return body.includes('csrf_token')
      ? '<html><meta name="csrf_token" content="0"></html>'
      : '<html></html>';
  }
}
