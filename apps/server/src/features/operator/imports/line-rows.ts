import {
  accountKindSchema,
  accountPasswordSchema,
  lanDriverKindSchema,
  modemDetailsSchema,
  newAccountSchema,
  phoneNumberSchema,
  technologySchema,
  usernameSchema,
} from '@modem/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Bytes } from './csv';
import { FirstRows } from './first-rows';
import type { Problems } from './problems';
import { choiceCell, readSheet, type Row, type Sheet } from './sheet';
import { inInternationalForm, spellingsOf } from '../../../platform/telephone';

const flag = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'sì', 'si', 'vero'],
  falsy: ['no', 'n', 'false', '0', 'falso'],
  error: 'must be yes or no',
});

// "1.000" is one in some places and a thousand in others, so no separator is taken.
const kbps = z
  .string()
  .regex(
    /^[1-9]\d{0,8}(\.00?)?$/,
    'must be a whole number of kbit/s with no separators, such as 100000',
  )
  .transform(Number);

const zoneNames = new LRUCache<string, string>({
  max: 1000,
  memoMethod(timeZone) {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      return '';
    }
  },
});
const timeZone = z
  .string()
  .overwrite((name) => zoneNames.memo(name))
  .regex(/^[A-Z]/, 'must be a time zone such as Europe/Rome');

const modem = modemDetailsSchema.shape;

const COLUMNS = {
  username: usernameSchema,
  kind: choiceCell(accountKindSchema.options),
  display_name: newAccountSchema.shape.displayName,
  contact_number: phoneNumberSchema.nullish(),
  password: accountPasswordSchema.nullish(),
  line_number: phoneNumberSchema,
  address: z.string().max(256),
  technology: choiceCell(technologySchema.options),
  has_tv: flag.nullish(),
  has_voip: flag.nullish(),
  plan_down_kbps: kbps.nullish(),
  plan_up_kbps: kbps.nullish(),
  min_down_kbps: kbps.nullish(),
  min_up_kbps: kbps.nullish(),
  area: z.string().max(64).nullish(),
  time_zone: timeZone,
  acs_id: modem.acsId.unwrap().optional(),
  modem_serial: modem.modemSerial.unwrap().optional(),
  lan_url: modem.lanUrl.unwrap().optional(),
  lan_driver: choiceCell(lanDriverKindSchema.options).nullish(),
  lan_username: modem.lanUsername.unwrap().optional(),
  lan_password: modem.lanPassword.unwrap().optional(),
};

const ACCOUNT_COLUMNS = ['kind', 'display_name', 'contact_number', 'password'] as const;

export type LineRow = Row<typeof COLUMNS> & { spellings: [string, ...string[]] };

export interface LineSheet extends Sheet<LineRow> {
  /** Checks a row against those above it, and says whether it is its account's first. */
  compare(row: LineRow, problems: Problems): boolean;
}

export async function readLineSheet(bytes: Bytes): Promise<LineSheet> {
  const numbers = new FirstRows<number>();
  const modems = new FirstRows<number>();
  const owners = new FirstRows<[row: number, ...cells: unknown[]]>();

  const sheet = await readSheet(bytes, COLUMNS, (line, problems): LineRow => {
    const { row, contact_number, time_zone } = line;
    if (contact_number) {
      line.contact_number = inInternationalForm(contact_number, time_zone);
      const fix = "write it with + and its country's code, in a column that is formatted as text";
      if (!line.contact_number)
        problems.add(row, 'contact_number', `has lost digits or its +: ${fix}`);
    }
    if (line.lan_driver && line.lan_url === null) {
      problems.add(row, 'lan_url', 'is needed with a lan_driver');
    }
    for (const way of ['down', 'up'] as const) {
      if ((line[`min_${way}_kbps`] ?? 0) > (line[`plan_${way}_kbps`] ?? Infinity)) {
        problems.add(row, `min_${way}_kbps`, `must not exceed plan_${way}_kbps`);
      }
    }
    const spellings = spellingsOf(line.line_number, time_zone);
    numbers.count(spellings[0]);
    owners.count(line.username);
    if (line.acs_id) modems.count(line.acs_id);
    return Object.assign(line, { spellings });
  });

  function compare(line: LineRow, problems: Problems): boolean {
    const { row, spellings, acs_id, username } = line;
    const sameNumber = numbers.earlier(spellings[0], row);
    if (sameNumber) problems.add(row, 'line_number', `repeats row ${sameNumber}`);
    const sameModem = acs_id && modems.earlier(acs_id, row);
    if (sameModem) problems.add(row, 'acs_id', `repeats row ${sameModem}`);

    const own = ACCOUNT_COLUMNS.map((column) => line[column]);
    const [firstRow, ...first] = owners.earlier(username, [row, ...own]) ?? [row, ...own];
    ACCOUNT_COLUMNS.forEach((column, index) => {
      if (own[index] === first[index]) return;
      problems.add(row, column, `differs from row ${firstRow}, which has the same username`);
    });
    return firstRow === row;
  }

  return { ...sheet, compare };
}
