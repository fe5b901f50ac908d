import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { batchesOf, serialsDiffer } from '@modem/core';
import type { Db, Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';
import { isAnyOf, upsertRows } from '../../platform/database/bulk';
import { refreshLineFacts } from '../line-state';
import { forgetModem } from '../lines/replace-modem';
import { refuseProblems } from './csv';
import { hashNewPasswords, storeAccounts } from './import-accounts';
import {
  BATCH_ROWS,
  transact,
  type Counts,
  type ImportRun,
  type PreparedImport,
} from './importing';
import { readLineRows, type LineRow } from './line-rows';

interface LineChange {
  kind: 'added' | 'changed' | 'new-modem' | 'new-owner' | 'none';
  old?: LineRecord;
  next: LineRecord;
}

/** A blank cell clears its value, and a column that the file lacks leaves it as it is. */
const cellOr = <Value>(cell: Value | undefined, stored: Value | undefined): Value | null =>
  (cell === undefined ? stored : cell) ?? null;

function planChange(
  { secrets, clock }: Services,
  row: LineRow,
  accountId: string,
  old: LineRecord | undefined,
): LineChange {
  const sameOwner = old?.accountId === accountId;
  const acsId = cellOr(row.acs_id, old?.acsId);
  const otherSerial = serialsDiffer(old?.modemSerial, row.modem_serial);
  const sameModem = old?.acsId === acsId && !otherSerial;
  const oldModem = sameModem ? old : undefined;
  const oldSecret = sameOwner ? oldModem?.sealedLanPassword : null;
  const sameSecret =
    row.lan_password === undefined || (oldSecret && secrets.open(oldSecret) === row.lan_password);

  const next: LineRecord = {
    // Under a new id, nothing that the last owner's phones still hold can reach the line.
    id: sameOwner ? old.id : randomUUID(),
    accountId,
    number: row.line_number,
    addressLabel: row.address,
    technology: row.technology,
    hasTv: cellOr(row.has_tv, old?.hasTv) ?? false,
    hasVoip: cellOr(row.has_voip, old?.hasVoip) ?? false,
    planDownKbps: cellOr(row.plan_down_kbps, old?.planDownKbps),
    planUpKbps: cellOr(row.plan_up_kbps, old?.planUpKbps),
    area: cellOr(row.area, old?.area),
    timeZone: row.time_zone,
    acsId,
    modemSerial: cellOr(row.modem_serial, oldModem?.modemSerial),
    lanUrl: cellOr(row.lan_url, oldModem?.lanUrl),
    lanDriver: cellOr(row.lan_driver, oldModem?.lanDriver),
    lanUsername: cellOr(row.lan_username, oldModem?.lanUsername),
    sealedLanPassword:
      (sameSecret ? oldSecret : row.lan_password && secrets.seal(row.lan_password)) ?? null,
    modemSince: sameOwner && sameModem ? old.modemSince : new Date(clock.now()),
  };

  if (!old) return { kind: 'added', next };
  if (!sameOwner) return { kind: 'new-owner', old, next };
  if (!sameModem) return { kind: 'new-modem', old, next };
  return { kind: isDeepStrictEqual(old, next) ? 'none' : 'changed', old, next };
}

/** A modem may move between lines of the file, but is never taken from a line outside it. */
async function refuseTakenModems(tx: Db, rows: LineRow[]): Promise<void> {
  const numbers = new Set(rows.map((row) => row.line_number));
  const claims = new Map(rows.flatMap(({ acs_id, row }) => (acs_id ? [[acs_id, row]] : [])));
  const holders = await tx
    .select({ number: lines.number, acsId: lines.acsId })
    .from(lines)
    .where(isAnyOf(lines.acsId, [...claims.keys()]));
  refuseProblems(
    holders
      .filter(({ number }) => !numbers.has(number))
      .map(({ number, acsId }) => ({
        row: claims.get(acsId!)!,
        column: 'acs_id',
        message: `is the modem of line ${number}, which is not in this file`,
      })),
  );
}

async function storeLines(
  services: Services,
  tx: Db,
  changes: LineChange[],
  { progress }: ImportRun,
): Promise<void> {
  const oldIds = (kind: LineChange['kind']): string[] =>
    changes.filter((change) => change.kind === kind).map(({ old }) => old!.id);
  const withNewModem = oldIds('new-modem');
  await tx.delete(lines).where(isAnyOf(lines.id, oldIds('new-owner')));
  // Freed first, so that two lines can swap modems.
  await tx.update(lines).set({ acsId: null }).where(isAnyOf(lines.id, withNewModem));

  const writes = changes.filter(({ kind }) => kind !== 'none').map(({ next }) => next);
  let done = 0;
  for (const batch of batchesOf(writes, BATCH_ROWS)) {
    await upsertRows(tx, lines, batch);
    progress('lines', (done += batch.length), writes.length);
  }
  for (const [index, lineId] of withNewModem.entries()) {
    await forgetModem(services, tx, lineId);
    progress('modems', index + 1, withNewModem.length);
  }
  await refreshLineFacts(tx, oldIds('changed'));
}

async function importLines(services: Services, rows: LineRow[], run: ImportRun): Promise<Counts> {
  const owners = [...new Map(rows.map((row) => [row.username, row])).values()];
  const hashes = await hashNewPasswords(services.db, owners, run);
  const changes: LineChange[] = [];

  const accounts = await transact(services.db, run, async (tx) => {
    await refuseTakenModems(tx, rows);
    const stored = await storeAccounts(tx, owners, hashes, run);
    for (const batch of batchesOf(rows, BATCH_ROWS)) {
      const numbers = batch.map((row) => row.line_number);
      const found = await tx
        .select()
        .from(lines)
        .where(isAnyOf(lines.number, numbers))
        .for('no key update');
      const byNumber = new Map(found.map((line) => [line.number, line]));
      for (const row of batch) {
        const accountId = stored.ids.get(row.username)!;
        changes.push(planChange(services, row, accountId, byNumber.get(row.line_number)));
      }
    }
    await storeLines(services, tx, changes, run);
    return stored;
  });

  const count = (kind: LineChange['kind']): number =>
    changes.filter((change) => change.kind === kind).length;
  return {
    'accounts added': accounts.added,
    'accounts changed': accounts.changed,
    'lines added': count('added'),
    'lines changed': count('changed'),
    'lines with a new modem': count('new-modem'),
    'lines with a new owner, their data deleted': count('new-owner'),
    'lines unchanged': count('none'),
  };
}

export async function prepareLineImport(
  services: Services,
  bytes: Uint8Array,
): Promise<PreparedImport> {
  const { rows, ignoredColumns } = await readLineRows(bytes);
  return { ignoredColumns, apply: (run) => importLines(services, rows, run) };
}
