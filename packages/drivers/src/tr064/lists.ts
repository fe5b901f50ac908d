import { ModemError, orNull } from '@modem/core';
import { firstOf, hasCode } from '../shared/failures';
import { toNumber, toText } from '../shared/values';
import { parseXml, xmlList } from '../shared/xml';
import type { Box } from './box';
import { ifListed } from './failures';
import type { Service } from './description';
import { SETTLED_MS } from './memo';
import { toFields, type Fields } from './soap';

const MAX_ENTRIES = 4096;

/** Downloads the file whose path `action` gives. The path holds a session id, which can lapse. */
export async function readFile<T>(
  box: Box,
  service: Service,
  action: string,
  parse: (text: string) => T,
): Promise<T> {
  const load = async (maxAgeMs: number): Promise<T> => {
    const path = toText(Object.values(await box.read(service, action, { maxAgeMs }))[0]);
    if (!path) throw new ModemError('unsupported', `${action} gave no path`);
    return parse(await box.readFile(path, `the file from ${action}`));
  };
  const known = await orNull(load(SETTLED_MS), (error) =>
    hasCode(error, 'unsupported', 'malformed'),
  );
  return known ?? load(0);
}

/** A list that newer firmware gives as one file, and older firmware entry by entry. */
export interface ListSource {
  what: string;
  pathAction: string;
  countAction: string;
  entryAction: string;
  indexArgument: string;
}

function parseItems(xml: string, what: string): Fields[] {
  const { List } = parseXml(xml, what);
  if (List === undefined) throw new ModemError('malformed', `${what} is XML, but not a list`);
  return xmlList(xmlList(List)[0]?.Item).map(toFields);
}

export async function readEntries(
  box: Box,
  service: Service,
  source: Omit<ListSource, 'pathAction'>,
): Promise<Fields[]> {
  const count = toNumber(Object.values(await box.read(service, source.countAction))[0]);
  if (count === null || count > MAX_ENTRIES) {
    throw new ModemError('malformed', `${source.what} gives no length of up to ${MAX_ENTRIES}`);
  }
  const entries: Fields[] = [];
  for (let index = 0; index < count; index++) {
    const args = { [source.indexArgument]: index };
    const asked = ifListed(box.read(service, source.entryAction, { args }));
    // An entry that cannot be read is blank, and so stands for no device.
    const entry = await asked.catch((error: unknown) => {
      if (hasCode(error, 'malformed')) return {};
      throw error;
    });
    // The list can shrink while it is read.
    if (!entry) break;
    entries.push(entry);
  }
  return entries;
}

export const readList = (box: Box, service: Service, source: ListSource): Promise<Fields[]> =>
  firstOf(
    () => readFile(box, service, source.pathAction, (xml) => parseItems(xml, source.what)),
    () => readEntries(box, service, source),
  );
