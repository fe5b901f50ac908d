import { ApiError } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db, Services } from '../../../platform';
import { isAnyOf, upsertRows } from '../../../platform/database/bulk';
import { refreshLineFacts } from '../../line-state';
import { lineStates } from '../../line-state/schema';
import { forgetModem } from '../../lines/replace-modem';
import { lines } from '../../../platform/customers/schema';
import { byUsername, hashPasswords, selectAccounts, storeAccounts } from './accounts';
import { createAreaSpeller } from './areas';
import { readLineSheet, type LineRow, type LineSheet } from './line-rows';
import { planLine, type LineChange } from './plan-line';
import { Problems } from './problems';
import { reviewLines, type Review } from './review-lines';
import { transact, type Importer, type ImportRun } from './run';

/** Picks the listed rows out of a file's batches, which must come in order. */
function picker(listed: number[]): (batch: LineRow[]) => LineRow[] {
  let next = 0;
  return (batch) => batch.filter(({ row }) => row === listed[next] && ++next);
}

/** Plans the rows again, now that their lines are locked, and writes them. */
async function storeLines(
  services: Services,
  tx: Db,
  rows: LineRow[],
  { released }: Review,
  { allowNewOwners }: ImportRun,
): Promise<LineChange[]> {
  if (!rows.length) return [];
  const owners = byUsername(await selectAccounts(tx, rows));
  const numbers = rows.map((row) => row.line_number);
  const found = await tx
    .select()
    .from(lines)
    .where(isAnyOf(lines.number, numbers))
    .for('no key update');
  const byNumber = new Map(
    found.map((line) => [line.number, { ...line, acsId: released.get(line.number) ?? line.acsId }]),
  );
  const changes = rows.map((row) => {
    const owner = owners.get(row.username);
    const change = owner && planLine(services, row, owner.id, byNumber.get(row.line_number));
    if (change && (change.kind !== 'new-owner' || allowNewOwners)) return change;
    throw new ApiError('conflict', `the account of row ${row.row} changed meanwhile: import again`);
  });

  await tx.delete(lines).where(isAnyOf(lines.id, idsOf(changes, 'new-owner')));
  await upsertRows(
    tx,
    lines,
    changes.map(({ next }) => next),
  );
  return changes;
}

const idsOf = (changes: LineChange[], kind: LineChange['kind']): string[] =>
  changes.filter((change) => change.kind === kind).map(({ old }) => old!.id);

/** A line that was never read has no stored facts to bring up to date. */
async function refreshFacts(db: Db, sheet: LineSheet, { lineRows }: Review): Promise<void> {
  const linesIn = picker(lineRows);
  for (const batch of sheet.batches()) {
    const numbers = linesIn(batch).map((row) => row.line_number);
    const read = await db
      .select({ id: lines.id })
      .from(lines)
      .innerJoin(lineStates, eq(lineStates.lineId, lines.id))
      .where(isAnyOf(lines.number, numbers));
    await refreshLineFacts(
      db,
      read.map(({ id }) => id),
    );
  }
}

/** Reads the file, reviews it with no lock taken, and then writes only the rows that differ. */
export const importLines: Importer = async (services, bytes, run) => {
  const { db } = services;
  const sheet = await readLineSheet(bytes);
  const spell = await createAreaSpeller(db);
  const review = await reviewLines(services, sheet, spell, run);
  const outcome = { counts: review.counts, ignoredColumns: sheet.ignoredColumns };
  if (run.dryRun) return outcome;

  const hashes = await hashPasswords(sheet, review.passwordRows, run);
  const [accountsIn, linesIn] = [picker(review.accountRows), picker(review.lineRows)];
  await transact(db, run, async (tx) => {
    // Freed first, so that two lines can swap modems.
    await tx
      .update(lines)
      .set({ acsId: null })
      .where(isAnyOf(lines.number, [...review.released.keys()]));

    const withNewModem: string[] = [];
    let done = 0;
    for (const batch of sheet.batches()) {
      await storeAccounts(tx, accountsIn(batch), hashes);
      const rows = linesIn(batch).map((row) => spell(row, new Problems()));
      const changes = await storeLines(services, tx, rows, review, run);
      withNewModem.push(...idsOf(changes, 'new-modem'));
      if (rows.length) run.progress('lines', (done += rows.length), review.lineRows.length);
    }
    for (const [index, lineId] of withNewModem.entries()) {
      await forgetModem(services, tx, lineId);
      run.progress('modems', index + 1, withNewModem.length);
    }
  });
  // Afterwards, so that no line's readings wait for the whole import.
  await refreshFacts(db, sheet, review);
  return outcome;
};
