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
import {
  choiceCell,
  readTable,
  refuseProblems,
  repeats,
  type Problem,
  type Row,
  type Table,
} from './csv';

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
  area: z.string().max(64).nullish(),
  time_zone: timeZone,
  acs_id: modem.acsId.unwrap().optional(),
  modem_serial: modem.modemSerial.unwrap().optional(),
  lan_url: modem.lanUrl.unwrap().optional(),
  lan_driver: choiceCell(lanDriverKindSchema.options).nullish(),
  lan_username: modem.lanUsername.unwrap().optional(),
  lan_password: modem.lanPassword.unwrap().optional(),
};

export type LineRow = Row<typeof COLUMNS>;

const ACCOUNT_COLUMNS = ['kind', 'display_name', 'contact_number', 'password'] as const;

function accountDisagreements(rows: LineRow[]): Problem[] {
  const firstRows = new Map<string, LineRow>();
  return rows.flatMap((line) => {
    if (!firstRows.has(line.username)) firstRows.set(line.username, line);
    const first = firstRows.get(line.username)!;
    return ACCOUNT_COLUMNS.filter((column) => line[column] !== first[column]).map((column) => ({
      row: line.row,
      column,
      message: `differs from row ${first.row}, which has the same username`,
    }));
  });
}

export async function readLineRows(bytes: Uint8Array): Promise<Table<typeof COLUMNS>> {
  const table = await readTable(bytes, COLUMNS);
  const { rows } = table;
  refuseProblems([
    ...repeats(rows, 'line_number'),
    ...repeats(rows, 'acs_id'),
    ...accountDisagreements(rows),
    ...rows
      .filter(({ lan_driver, lan_url }) => lan_driver && lan_url === null)
      .map(({ row }) => ({ row, column: 'lan_url', message: 'is needed with a lan_driver' })),
  ]);
  return table;
}
