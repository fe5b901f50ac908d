import { ModemError } from '@modem/core';
import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

/** An element: text for a leaf, an array where a name repeats. Prefixes are dropped. */
export interface XmlElement {
  [name: string]: XmlValue | undefined;
}
export type XmlValue = string | XmlElement | XmlValue[];

// SSIDs and passwords are text, whatever they look like: no trimming and no numbers.
const parser = new XMLParser({
  trimValues: false,
  parseTagValue: false,
  removeNSPrefix: true,
  ignoreDeclaration: true,
  htmlEntities: true,
  jPath: false,
});
const builder = new XMLBuilder({ ignoreAttributes: false, suppressBooleanAttributes: false });

/** Parses a reply, or fails as `malformed` with a message that names `what` and the cause. */
export function parseXml(text: string, what: string): XmlElement {
  const fail = (cause: string) => new ModemError('malformed', `${what} ${cause}`);
  // Some firmware leaves the `&` in a device's name unescaped.
  const xml = text
    .trim()
    .replace(/<!\[CDATA\[.*?(?:\]\]>|$)|&(?!#?\w{1,8};)/gs, (found) =>
      found === '&' ? '&amp;' : found,
    );
  if (!xml) throw fail('is empty');
  if (/<!doctype html|<html[\s>]/i.test(xml.slice(0, 500))) throw fail('is an HTML page, not XML');
  if (!xml.startsWith('<')) throw fail('is not XML');
  if (xml.includes('<!DOCTYPE')) throw fail('declares a document type, which no modem does');
  if (XMLValidator.validate(xml) !== true) throw fail('is truncated or broken XML');
  try {
    return parser.parse(xml) as XmlElement;
  } catch {
    throw fail('is XML that is nested too deeply or uses reserved names');
  }
}

/** Keys that start with `@_` become attributes. */
export const buildXml = (root: object): string =>
  `<?xml version="1.0" encoding="UTF-8"?>${builder.build(root)}`;

/** The elements of a name that may appear once, many times or not at all. */
export function xmlList(value: XmlValue | undefined): XmlElement[] {
  return [value].flat().filter((item): item is XmlElement => typeof item === 'object');
}
