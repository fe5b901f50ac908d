import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import type { Args } from './actions';

// Nothing here comes from the drivers' XML code, so that the two cannot share a mistake.
const builder = new XMLBuilder({
  ignoreAttributes: false,
  tagValueProcessor: (_name, value) => (typeof value === 'boolean' ? Number(value) : value),
});
// Like the real box, it forgives clients whose attributes are not well formed.
const parser = new XMLParser({
  removeNSPrefix: true,
  trimValues: false,
  parseTagValue: false,
  htmlEntities: true,
});

export const toFragment = (root: object): string => builder.build(root);
export const toDocument = (root: object): string => `<?xml version="1.0"?>\n${toFragment(root)}`;

export const toEnvelope = (header: object | undefined, body: object): string =>
  toDocument({
    's:Envelope': {
      '@_xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
      '@_s:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
      's:Header': header,
      's:Body': body,
    },
  });

export interface Envelope {
  Header?: { InitChallenge?: Partial<Args>; ClientAuth?: Partial<Args> };
  Body?: Record<string, Partial<Args> | undefined>;
}

export function parseEnvelope(xml: string): Envelope {
  try {
    return (parser.parse(xml) as { Envelope?: Envelope }).Envelope ?? {};
  } catch {
    return {};
  }
}
