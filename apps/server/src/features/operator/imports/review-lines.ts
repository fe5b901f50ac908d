import { eq } from 'drizzle-orm';
import type { Db, Services } from '../../../platform';
import { isAnyOf } from '../../../platform/database/bulk';
import { accounts, lines, type LineRecord } from '../../../platform/customers/schema';
import { byUsername, planAccount, selectAccounts } from './accounts';
import type { AreaSpeller } from './areas';
import { FORMAT_AS_TEXT, isMangled } from './damage';
import type { LineRow, LineSheet } from './line-rows';
import { planLine, type LineChange } from './plan-line';
import { Problems } from './problems';
import type { Counts, ImportRun } from './run';
import { hasLostZero } from '../../../platform/telephone';

/** What an import would do. The lists hold row numbers, in the file's order. */
export interface Review {
  counts: Counts;
  accountRows: number[];
  lineRows: number[];
  passwordRows: Set<number>;
  /** By line number, the ACS ids that their lines give up. */
  released: Map<string, string>;
}

const COUNTED_AS: Record<LineChange['kind'], string> = {
  added: 'lines added',
  changed: 'lines changed',
  'new-modem': 'lines with a new modem',
  'new-owner': 'lines with a new owner, their data deleted',
  none: 'lines unchanged',
};

type StoredLine = { line: LineRecord; owner: string };

async function lookUp(db: Db, rows: LineRow[]) {
  const numbers = rows.map(({ line_number }) => line_number);
  const found = await db
    .select({ line: lines, owner: accounts.username })
    .from(lines)
    .innerJoin(accounts, eq(accounts.id, lines.accountId))
    .where(isAnyOf(lines.number, numbers));
  const byNumber = new Map<string, StoredLine>(found.map((one) => [one.line.number, one]));

  const spellings = rows.flatMap((row) => (byNumber.has(row.line_number) ? [] : row.spellings));
  const alike = await db
    .select({ number: lines.number })
    .from(lines)
    .where(isAnyOf(lines.number, spellings));
  const claimed = rows.flatMap(({ acs_id, line_number }) =>
    acs_id && acs_id !== byNumber.get(line_number)?.line.acsId ? acs_id : [],
  );
  const holders = await db
    .select({ acsId: lines.acsId, number: lines.number })
    .from(lines)
    .where(isAnyOf(lines.acsId, claimed));

  return {
    byNumber,
    owners: byUsername(await selectAccounts(db, rows)),
    alike: new Set(alike.map(({ number }) => number)),
    holders: new Map(holders.map(({ acsId, number }) => [acsId, number])),
  };
}

function checkNewLine(line: LineRow, alike: Set<string>, problems: Problems): void {
  const { row, line_number, spellings, time_zone } = line;
  const twin = spellings.find((spelling) => alike.has(spelling));
  if (twin) {
    problems.add(row, 'line_number', `is line ${twin}, spelt another way: ${FORMAT_AS_TEXT}`);
  } else if (hasLostZero(line_number, time_zone)) {
    problems.add(row, 'line_number', `has lost its leading zero: ${FORMAT_AS_TEXT}`);
  }
}

function checkStoredLine(
  { row, username, modem_serial }: LineRow,
  { line, owner }: StoredLine,
  { allowNewOwners }: ImportRun,
  problems: Problems,
): void {
  if (owner !== username && !allowNewOwners) {
    const loss = `would take line ${line.number} from ${owner}, and delete its data`;
    problems.add(row, 'username', `${loss}: if that is meant, add --allow-new-owners`);
  }
  if (isMangled(modem_serial, line.modemSerial)) {
    problems.add(row, 'modem_serial', `is ${line.modemSerial} with digits lost: ${FORMAT_AS_TEXT}`);
  }
}

/** Sets the file against itself and the database, and refuses it or says what it would do. */
export async function reviewLines(
  services: Services,
  sheet: LineSheet,
  spell: AreaSpeller,
  run: ImportRun,
): Promise<Review> {
  const names = ['accounts added', 'accounts changed', ...Object.values(COUNTED_AS)];
  const counts: Counts = Object.fromEntries(names.map((name) => [name, 0]));
  const review: Review = {
    counts,
    accountRows: [],
    lineRows: [],
    passwordRows: new Set(),
    released: new Map(),
  };
  const problems = new Problems();
  const claims: { row: number; holder: string }[] = [];

  for (const batch of sheet.batches()) {
    run.signal.throwIfAborted();
    const { byNumber, owners, alike, holders } = await lookUp(services.db, batch);
    for (const line of batch.map((row) => spell(row, problems))) {
      const { row } = line;
      const account = owners.get(line.username);
      if (sheet.compare(line, problems)) {
        const getsPassword = line.password && !account?.passwordHash;
        if (getsPassword) review.passwordRows.add(row);
        if (getsPassword || planAccount(line, account)) {
          counts[account ? 'accounts changed' : 'accounts added']! += 1;
          review.accountRows.push(row);
        }
      }

      const stored = byNumber.get(line.line_number);
      if (stored) checkStoredLine(line, stored, run, problems);
      else checkNewLine(line, alike, problems);
      const holder = line.acs_id && holders.get(line.acs_id);
      if (holder) claims.push({ row, holder });

      const { kind, old, next } = planLine(services, line, account?.id ?? '', stored?.line);
      counts[COUNTED_AS[kind]]! += 1;
      if (kind !== 'none') review.lineRows.push(row);
      if (old?.acsId && old.acsId !== next.acsId) review.released.set(old.number, old.acsId);
    }
  }

  // A modem may move between lines of the file, but is never taken from a line that keeps it.
  for (const { row, holder } of claims.filter((claim) => !review.released.has(claim.holder))) {
    problems.add(row, 'acs_id', `is the modem of line ${holder}, and this file does not free it`);
  }
  problems.refuse();
  return review;
}
