import {
  dnsWorksFor,
  KEPT_TESTS_PER_KIND,
  type TestKind,
  type TestResult,
  type TestResultOf,
} from '@modem/core';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Db } from '../../platform';
import { noteDnsResult } from '../line-state';
import { testResults } from './schema';

const NEWEST_FIRST = [desc(testResults.startedAt), desc(testResults.id)];

const ofLine = (lineId: string, kind?: TestKind) =>
  and(eq(testResults.lineId, lineId), kind && eq(testResults.kind, kind));

/** False: a result with this id was already stored, and stays as it was. */
async function storeTestResult(db: Db, result: TestResult): Promise<boolean> {
  const { rowCount } = await db
    .insert(testResults)
    .values({ ...result, startedAt: new Date(result.startedAt) })
    .onConflictDoNothing();
  if (!rowCount) return false;

  const siblings = ofLine(result.lineId, result.kind);
  const kept = db
    .select({ id: testResults.id })
    .from(testResults)
    .where(siblings)
    .orderBy(...NEWEST_FIRST)
    .limit(KEPT_TESTS_PER_KIND);
  await db.delete(testResults).where(and(siblings, notInArray(testResults.id, kept)));
  return true;
}

/** Stores a result, and tells the verdict what it found out about DNS. */
export async function recordTestResult(db: Db, result: TestResult): Promise<void> {
  if (!(await storeTestResult(db, result))) return;
  const works =
    result.kind === 'reach' || result.kind === 'browse' ? dnsWorksFor(result.data.items) : null;
  if (works !== null) await noteDnsResult(db, result.lineId, works, Date.parse(result.startedAt));
}

export async function listTestResults<Kind extends TestKind>(
  db: Db,
  lineId: string,
  { kind, id, limit }: { kind?: Kind; id?: string; limit: number },
): Promise<TestResultOf<Kind>[]> {
  const rows = await db
    .select()
    .from(testResults)
    .where(and(ofLine(lineId, kind), id ? eq(testResults.id, id) : undefined))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
  return rows.map(
    (row) => ({ ...row, startedAt: row.startedAt.toISOString() }) as TestResultOf<Kind>,
  );
}
