import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { accountRoutes, ApiError, lineRoutes, MINUTE, operatorRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { shops } from '../src/features/content/schema';
import { readLineSheet } from '../src/features/operator/imports/line-rows';
import { lines } from '../src/platform/customers/schema';
import { createApiClient, readAnswer, requestApi } from '../src/platform/http/client';
import { dumpTables, lineRow, tablesHolding, toCsv } from './support/records';
import { startTestServer } from './support/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const example = (name) => readFileSync(`docs/examples/${name}.csv`, 'utf8');

async function send(route, file, query = {}) {
  const body = Buffer.from(Array.isArray(file) ? toCsv(file) : file);
  const token = server.services.settings.OPERATOR_TOKEN;
  const response = await requestApi(server.url, token, route, { query, body });
  await readAnswer(route, response);
  const { counts, error } = JSON.parse((await response.text()).trim().split('\n').at(-1));
  if (error) throw new Error(error.message);
  return Object.fromEntries(Object.entries(counts).filter(([, count]) => count));
}
const importLines = (file, query) => send(operatorRoutes.importLines, file, query);
const importShops = (file, query) => send(operatorRoutes.importShops, file, query);
const stored = async (number) =>
  (await server.db.select().from(lines).where(eq(lines.number, number)))[0];
const dump = async () => ({
  ...(await dumpTables(server.services.database)),
  operator_actions: [],
});

async function signIn(username, password) {
  const body = { kind: 'residential', username, password };
  const { token, account } = await server.call(accountRoutes.login, { body });
  const call = createApiClient(server.url, token);
  return (route, query) => call(route, { params: { id: account.lineIds[0] }, query });
}

describe('importing lines', () => {
  test('a dry run counts the same and changes nothing; a repeat changes nothing', async () => {
    const before = await dump();
    const added = { 'accounts added': 2, 'lines added': 3 };
    expect(await importLines(example('lines'), { dryRun: true })).toEqual(added);
    expect(await dump()).toEqual(before);
    expect(await importLines(example('lines'))).toEqual(added);
    const after = await dump();
    server.clock.advance(MINUTE);
    expect(await importLines(example('lines'))).toEqual({ 'lines unchanged': 3 });
    expect(await dump()).toEqual(after);
  });

  test('every field reaches the customer as it was written', async () => {
    const address = 'L\'Aquila, "int. 3"; {a,b} \\ NULL';
    const row = lineRow({
      username: 'Full.Record',
      password: ' spaced pass ',
      contact_number: '0039 333 000 1122',
      line_number: '007 12-34',
      address,
      technology: 'fwa',
      has_tv: 'Yes',
      has_voip: '0',
      plan_down_kbps: '100000',
      min_down_kbps: '40000',
      plan_up_kbps: '20000',
      area: 'NULL',
      time_zone: 'europe/lisbon',
      acs_id: 'A-B-007',
      modem_serial: '007',
      lan_url: 'http://127.0.0.1:9/',
      lan_driver: 'HiLink',
      lan_username: 'admin',
      lan_password: ' 0123 ',
    });
    await importLines([row]);
    const call = await signIn('full.record', ' spaced pass ');
    expect(await call(accountRoutes.lines)).toEqual([
      {
        id: expect.any(String),
        number: '0071234',
        addressLabel: address,
        technology: 'FWA',
        hasTv: true,
        hasVoip: false,
        planDownKbps: 100000,
        minDownKbps: 40000,
        minUpKbps: null,
        planUpKbps: 20000,
        timeZone: 'Europe/Lisbon',
        managed: true,
        featuresOff: [],
      },
    ]);
    expect(await call(accountRoutes.lanAccess)).toMatchObject({
      url: 'http://127.0.0.1:9',
      driver: 'hilink',
      serial: '007',
      credential: { username: 'admin', password: ' 0123 ' },
    });
    expect(await stored('0071234')).toMatchObject({ area: 'NULL', acsId: 'A-B-007' });
    expect(tablesHolding(await dump(), '"+393330001122"')).toEqual(['accounts']);
    expect(await importLines([row])).toEqual({ 'lines unchanged': 1 });
  });

  test('a serial that is only spelt differently is the same modem, and keeps its login', async () => {
    const row = lineRow({ username: 'respelt', line_number: '0301' });
    await importLines([{ ...row, modem_serial: '3CA62F0011AB', lan_password: 'on-the-label' }]);
    const counts = await importLines([{ ...row, modem_serial: '3c:a6:2f:00:11:ab' }]);
    expect(counts).toEqual({ 'lines changed': 1 });
    expect((await stored('0301')).sealedLanPassword).toEqual(expect.any(String));
  });

  test('a new serial keeps the LAN columns that the file lacks', async () => {
    const row = lineRow({ username: 'swapped', line_number: '0302' });
    const lan = { lan_url: 'http://127.0.0.1:9', lan_driver: 'tr064', lan_password: 'shared' };
    await importLines([{ ...row, ...lan, modem_serial: 'AA01' }]);
    const before = await stored('0302');
    expect(await importLines([{ ...row, modem_serial: 'AA02' }])).toEqual({
      'lines with a new modem': 1,
    });
    expect(await stored('0302')).toMatchObject({
      ...before,
      modemSerial: 'AA02',
      modemSince: expect.any(Date),
    });
  });

  test("a contact number's lost + and an area's lost capital give the clean result", async () => {
    const file = example('lines').replaceAll('+39', '39').replace(',Milano,', ',milano,');
    expect(await importLines(file)).toEqual({ 'lines unchanged': 3 });
    const pasted = file.normalize('NFD').replace('Via dei', 'Via\u00a0dei');
    expect(await importLines(pasted)).toEqual({ 'lines unchanged': 3 });
  });

  test('a mobile number that looks like a fixed one with no zero needs its +', async () => {
    const row = (line_number) => [lineRow({ username: 'both', line_number })];
    await importLines(row('0331555123'));
    await expect(importLines(row('331555123'))).rejects.toThrow('is line 0331555123');
    expect(await importLines(row('+39331555123'))).toEqual({ 'lines added': 1 });
  });

  test("a changed plan reaches the line's verdict at once", async () => {
    const phone = await server.signIn('office');
    const [{ number }] = await phone.call(accountRoutes.lines);
    const row = { username: 'office', kind: 'business', line_number: number };
    await importLines([lineRow({ ...row, plan_down_kbps: '999000' })]);
    const { facts } = await phone.call(lineRoutes.snapshot, { query: { wake: 'never' } });
    expect(facts.planDownKbps).toBe(999000);
  });

  test('an import whose caller has gone is rolled back', async () => {
    const row = lineRow({ username: 'swapped', line_number: '0302', modem_serial: 'AA03' });
    const caller = new AbortController();
    let answering;
    server.app.server.once('request', (_, response) => (answering = response));
    const { onModemReplaced, settings } = server.services;
    const gone = new Promise((resolve) =>
      onModemReplaced.push(() => {
        caller.abort();
        return once(answering, 'close').then(resolve);
      }),
    );
    const call = fetch(server.url + operatorRoutes.importLines.path, {
      method: 'POST',
      headers: { authorization: `Bearer ${settings.OPERATOR_TOKEN}` },
      body: toCsv([row]),
      signal: caller.signal,
    });
    await Promise.allSettled([call, gone]);
    onModemReplaced.pop();
    // Imports take turns, so this one ends after the other.
    await importLines(example('lines'));
    expect((await stored('0302')).modemSerial).toBe('AA02');
  });

  test('a missing column keeps its values, a blank cell clears one, and no password is undone', async () => {
    const row = lineRow({ username: 'kept', line_number: '0300' });
    await importLines([{ ...row, area: 'Pisa', plan_up_kbps: '512', password: 'first-password' }]);
    await importLines([{ ...row, plan_up_kbps: '', password: 'second-password' }]);
    expect(await stored('0300')).toMatchObject({ area: 'Pisa', planUpKbps: null });
    await expect(signIn('kept', 'first-password')).resolves.toBeDefined();
  });

  test.each([
    [{ technology: 'cable' }, 'row 3, column technology: must be one of FTTH'],
    [{ line_number: '3.9E+11' }, 'row 3, column line_number: was rounded by a spreadsheet'],
    [{ line_number: 'none' }, 'row 3, column line_number: must be a phone number'],
    [{ line_number: '255507001' }, 'row 3, column line_number: is line 0255507001, spelt another'],
    [{ line_number: '+390255507001' }, 'row 3, column line_number: is line 0255507001'],
    [{ line_number: '255507999' }, 'row 3, column line_number: has lost its leading zero'],
    [{ line_number: '+390200000001' }, 'row 3, column line_number: repeats row 2'],
    [{ modem_serial: '2.241E+09' }, 'row 3, column modem_serial: was rounded'],
    [
      { username: 'full.record', line_number: '0071234', modem_serial: '7' },
      'row 3, column modem_serial: is 007 with digits lost',
    ],
    [{ username: 'bo', contact_number: '115557003' }, 'row 3, column contact_number: has lost'],
    [{ username: 'bo', contact_number: '447911123456' }, 'row 3, column contact_number: has lost'],
    [{ address: 'LocalitÃ\u00a0 Poggio' }, 'row 3, column address: has garbled accents'],
    [{ address: 'Forl\ufffd' }, 'row 3, column address: has garbled accents'],
    [{ area: 'lucca' }, 'row 3, column area: is lucca here but Lucca in row 2'],
    [{ line_number: '0255507001' }, 'row 3, column username: would take line 0255507001 from a.c'],
    [{ line_number: '02 0000 0001' }, 'row 3, column line_number: repeats row 2'],
    [{ plan_down_kbps: '1.000' }, 'row 3, column plan_down_kbps: must be a whole number'],
    [
      { plan_down_kbps: '20000', min_down_kbps: '30000' },
      'row 3, column min_down_kbps: must not exceed',
    ],
    [{ time_zone: 'Rome' }, 'row 3, column time_zone: must be a time zone'],
    [{ address: ' ' }, 'row 3, column address: is empty'],
    [{ kind: 'business' }, 'row 3, column kind: differs from row 2'],
    [{ acs_id: 'A-B-007' }, 'row 3, column acs_id: is the modem of line 0071234'],
  ])('%o names its row and column, and imports nothing', async (fault, message) => {
    const good = lineRow({
      plan_down_kbps: '',
      min_down_kbps: '',
      acs_id: '',
      modem_serial: '',
      contact_number: '',
      area: 'Lucca',
    });
    await expect(
      importLines([good, { ...good, line_number: '0200000002', ...fault }]),
    ).rejects.toThrow(message);
    expect(await stored(good.line_number)).toBeUndefined();
  });

  test.each([
    ['', 'column username: is missing'],
    [toCsv([lineRow()]).split('\n')[0], 'no rows'],
    [toCsv([lineRow()]).replace('Via Prima 1', 'Via Prima, 1'), 'row 2: has 8 cells'],
    [toCsv([lineRow()]).slice(0, -12), 'row 2: has 6 cells'],
    [toCsv([lineRow()]).replace('Via', '"Via'), 'row 2: has a stray or unclosed quote'],
    [Buffer.from(toCsv([lineRow({ address: 'Forlì' })]), 'latin1'), 'not UTF-8'],
  ])('a damaged file is refused with its cause (%#)', async (file, message) => {
    await expect(importLines(file)).rejects.toThrow(message);
  });

  test('a line that changes owner keeps nothing, and its old owner loses it at once', async () => {
    const former = await server.signIn('home');
    await former.call(lineRoutes.snapshot, { query: { wake: 'now' } });
    const { number, id } = await stored('0255501234');
    server.clock.advance(MINUTE);
    const rows = [lineRow({ username: 'next', password: 'next-password', line_number: number })];
    await expect(importLines(rows)).rejects.toThrow('add --allow-new-owners');
    expect((await stored(number)).id).toBe(id);
    await importLines(rows, { allowNewOwners: true });

    expect(tablesHolding(await dump(), `"${id}"`)).toEqual([]);
    await expect(former.call(lineRoutes.snapshot)).rejects.toMatchObject({ code: 'not-found' });
    const call = await signIn('next', 'next-password');
    expect((await call(lineRoutes.snapshot, { wake: 'never' })).devices).toBeNull();
    expect((await call(accountRoutes.lanAccess)).credential).toBeNull();
  });

  test("two lines can swap modems, and neither sees what the other's reported", async () => {
    const pair = [await stored('0655504321'), await stored('0746555018')];
    const phone = await server.signIn('family');
    const snapshotOf = ({ id }, wake) =>
      phone.call(lineRoutes.snapshot, { params: { id }, query: { wake } });
    const { serial } = (await snapshotOf(pair[1], 'now')).modem;
    server.clock.advance(10_000);
    const rows = pair.map(({ number }, index) =>
      lineRow({ username: 'family', line_number: number, acs_id: pair[1 - index].acsId }),
    );
    expect(await importLines(rows)).toMatchObject({ 'lines with a new modem': 2 });

    expect((await snapshotOf(pair[0], 'never')).modem).toBeNull();
    expect((await snapshotOf(pair[0], 'now')).modem.serial).toBe(serial);
  });

  test('thousands of rows go in, or with one fault at the end none does', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) =>
      lineRow({ username: `user${index}`, line_number: `0400${index}`, acs_id: `bulk-${index}` }),
    );
    await expect(importLines([...rows, lineRow({ acs_id: 'A-B-007' })])).rejects.toThrow(
      'row 2502',
    );
    expect(await importLines(rows)).toEqual({ 'accounts added': 2500, 'lines added': 2500 });
  });
});

describe('reading a file', () => {
  const readChunks = async (chunks) =>
    [...(await readLineSheet(chunks)).batches()]
      .flat()
      .map((row) => ({ ...row, spellings: undefined }));
  const read = (text) => readChunks([Buffer.from(text)]);

  test('a long file gives the same rows wherever its pieces break', async () => {
    const rows = Array.from({ length: 1200 }, (_, index) =>
      lineRow({ line_number: `0400${index}`, address: `"è"\n${'🙂\n'.repeat(index % 40)}x` }),
    );
    const shift = fc.nat(200);
    const property = fc.asyncProperty(
      shift,
      fc.integer({ min: 99, max: 99_999 }),
      async (n, size) => {
        const file = Buffer.from(
          `${'x'.repeat(n)}\n${toCsv(rows, { newline: '\n' })}`.replaceAll('\n', '\r\n'),
        );
        const chunks = Array.from({ length: Math.ceil(file.length / size) }, (_, index) =>
          file.subarray(index * size, (index + 1) * size),
        );
        expect(await readChunks(chunks)).toEqual(
          rows.map((row, index) => ({ ...row, row: index + 3 })),
        );
      },
    );
    await fc.assert(property, { numRuns: 10 });
  });

  test('a quote that never closes is named without reading on', async () => {
    const file = `${toCsv([lineRow()])}\n"${'x,\n'.repeat(100_000)}`;
    await expect(read(file)).rejects.toThrow('row 3: has a stray or unclosed quote');
  });

  test('any delimiter, line ending, title and heading case give the same rows', async () => {
    const address = fc.stringMatching(/^[a-zà][a-zà ,;|"'\t\n]{0,20}[a-z]$/);
    const layout = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n'),
      quotes: fc.boolean(),
    });
    const preamble = fc.constantFrom('', '\uFEFF', 'sep=;\n', 'Customers, March\n\n');
    await fc.assert(
      fc.asyncProperty(address, layout, preamble, async (text, options, before) => {
        const row = lineRow({ address: text });
        const file = toCsv([row], options).replace('line_number', 'Line Number');
        expect(await read(`${before}${file}\n\n`)).toEqual([{ ...row, row: expect.any(Number) }]);
      }),
    );
  });

  test('a mangled file is read or refused, and never crashes the reader', async () => {
    const file = example('lines');
    const edit = fc.tuple(
      fc.nat(file.length),
      fc.nat(40),
      fc.string({ unit: fc.constantFrom(...'",;\n\r\0é 1') }),
    );
    await fc.assert(
      fc.asyncProperty(edit, async ([at, cut, inserted]) => {
        const outcome = await read(file.slice(0, at) + inserted + file.slice(at + cut)).catch(
          (error) => error,
        );
        expect(Array.isArray(outcome) || outcome instanceof ApiError).toBe(true);
      }),
    );
  });
});

describe('importing shops', () => {
  test('the file becomes the list, with its zeros and decimal commas', async () => {
    const file = example('shops').replace('41.9084', '"41,9084"');
    expect(await importShops(file, { allowRemovals: true })).toMatchObject({ 'shops added': 3 });
    expect(await importShops(file)).toEqual({ 'shops kept': 3 });
    const list = await server.db.select().from(shops);
    expect(list).toHaveLength(3);
    expect(list.find(({ id }) => id === 'rm-01')).toMatchObject({
      postcode: '00192',
      phone: '0655508002',
      latitude: 41.9084,
    });
  });

  test('a file that is cut short names the shops that it would remove', async () => {
    const file = example('shops').split('\n').slice(0, 2).join('\n');
    await expect(importShops(file)).rejects.toThrow(/fc-01, rm-01[^]*--allow-removals/);
    expect(await server.db.$count(shops)).toBe(3);
  });

  test.each([
    ['45.4630', '454630', 'row 2, column latitude'],
    ['00192', '192', 'row 3, column postcode: is short'],
    ['47121', '9121', 'row 4, column postcode: is short'],
    ['0255508001', '255508001', 'row 2, column phone: has lost its leading zero'],
  ])('%s as %s is named', async (right, wrong, message) => {
    await expect(importShops(example('shops').replace(right, wrong))).rejects.toThrow(message);
  });
});
