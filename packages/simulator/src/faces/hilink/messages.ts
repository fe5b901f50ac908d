import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

export const FAULT = {
  unsupported: 100002,
  noRight: 100003,
  busy: 100004,
  badFormat: 100005,
  badValue: 100006,
  alreadyLoggedIn: 108003,
  wrongPassword: 108006,
  locked: 108007,
  wrongSession: 125002,
  wrongToken: 125003,
} as const;

/** Thrown by an endpoint to answer with an `<error>`. */
export class Refusal extends Error {
  constructor(
    readonly code: number,
    readonly details: object = {},
  ) {
    super(`HiLink error ${code}`);
  }
}

export interface Fields {
  [name: string]: string | Fields | Fields[] | undefined;
}
export type Reads = Record<string, () => object>;
/** A write that returns nothing is answered with OK. */
export type Writes = Record<string, (request: Fields) => object | void>;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
  '(': '&#40;',
  ')': '&#41;',
  '/': '&#x2F;',
};
const escape = (value: unknown): string => `${value}`.replace(/[&<>"'()/]/g, (c) => ENTITIES[c]!);

const builder = new XMLBuilder({
  processEntities: false,
  tagValueProcessor: (_name, value) => escape(value),
});
const parser = new XMLParser({ trimValues: false, parseTagValue: false, htmlEntities: true });

export const toXml = (root: object): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(root)}`;

export function parseRequest(xml: string): Fields {
  if (XMLValidator.validate(xml.trim()) !== true) throw new Refusal(FAULT.badFormat);
  const { request } = parser.parse(xml) as Fields;
  if (request === undefined) throw new Refusal(FAULT.badFormat);
  return typeof request === 'string' ? {} : (request as Fields);
}

export const textOf = (value: Fields[string]): string | undefined =>
  typeof value === 'string' ? value : undefined;

/** The `item` elements under `wrapper`, of which a request must have at least one. */
export function itemsOf(request: Fields, wrapper: string, item: string): Fields[] {
  const items = [(request[wrapper] as Fields | undefined)?.[item]].flat();
  if (items.some((one) => typeof one !== 'object')) throw new Refusal(FAULT.badFormat);
  return items as Fields[];
}

export const bit = (on: boolean): number => (on ? 1 : 0);
