import {
  ApiError,
  type AreaOutage,
  type OutageOverview,
  type OutageStatus,
  type SmsChoice,
} from '@modem/core';
import { and, count, eq, isNotNull, isNull, or, type Column } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { accounts, lines, type LineRecord } from '../../platform/customers/schema';
import { isAnyOf } from '../../platform/database/bulk';
import { declareOutage, resolveOutage } from '../line-state';
import { ACTIVE_OUTAGE, toAreaOutage } from '../line-state/facts';
import { outages } from '../line-state/schema';
import { smsRequests } from './schema';

const requestOf = (accountId: string | Column, outageId: string | Column) =>
  and(eq(smsRequests.accountId, accountId), eq(smsRequests.outageId, outageId));

/** In the order of `lineIds`. */
export async function readOutageStatuses(
  { db, webhooks }: Services,
  lineIds: string[],
): Promise<OutageStatus[]> {
  const rows = await db
    .select({
      id: lines.id,
      own: accounts.contactNumber,
      outage: outages,
      asked: smsRequests.contactNumber,
    })
    .from(lines)
    .innerJoin(accounts, eq(accounts.id, lines.accountId))
    .leftJoin(outages, ACTIVE_OUTAGE)
    .leftJoin(smsRequests, requestOf(lines.accountId, outages.id))
    .where(isAnyOf(lines.id, lineIds));
  const byId = new Map(rows.map((row) => [row.id, row]));
  return lineIds.map((id) => {
    const { outage, own = null, asked = null } = byId.get(id) ?? {};
    return {
      outage: outage ? { ...toAreaOutage(outage), smsRequested: asked !== null } : null,
      contactNumber: asked ?? own,
      smsOffered: webhooks.sms !== null,
    };
  });
}

export const readOutageStatus = async (
  services: Services,
  line: LineRecord,
): Promise<OutageStatus> => (await readOutageStatuses(services, [line.id]))[0]!;

/** An account gets one message for an outage, however many of its lines are in the area. */
export async function chooseOutageSms(
  services: Services,
  line: LineRecord,
  { wanted, language }: SmsChoice,
): Promise<OutageStatus> {
  const { db, clock } = services;
  const { accountId } = line;
  const { outage, contactNumber, smsOffered } = await readOutageStatus(services, line);
  if (!outage) throw new ApiError('conflict', 'the area has no outage', { reason: 'no-outage' });
  if (!wanted) {
    await db.delete(smsRequests).where(requestOf(accountId, outage.id));
  } else if (!smsOffered) {
    throw new ApiError('unsupported', 'this operator sends no SMS', { reason: 'no-sms' });
  } else if (contactNumber) {
    const dueAt = new Date(clock.now());
    await db
      .insert(smsRequests)
      .values({ outageId: outage.id, accountId, contactNumber, language, dueAt })
      .onConflictDoNothing();
  } else {
    throw new ApiError('unsupported', 'the account has no contact number', { reason: 'no-number' });
  }
  return readOutageStatus(services, line);
}

export async function listOutages(db: Db): Promise<OutageOverview[]> {
  const rows = await db
    .select({ outage: outages, smsPending: count(smsRequests.id) })
    .from(outages)
    .leftJoin(smsRequests, eq(smsRequests.outageId, outages.id))
    .where(or(isNull(outages.resolvedAt), isNotNull(smsRequests.id)))
    .groupBy(outages.id)
    .orderBy(outages.startedAt, outages.id);
  return rows.map(({ outage, smsPending }) => ({
    ...toAreaOutage(outage),
    resolvedAt: outage.resolvedAt?.toISOString() ?? null,
    smsPending,
  }));
}

/** Alerts lead to the Outages screen, which only residential accounts have. */
async function stageAlert(
  { push }: Services,
  tx: Db,
  area: string,
  state: 'active' | 'resolved',
): Promise<() => void> {
  const homes = await tx
    .select({ id: lines.id })
    .from(lines)
    .innerJoin(accounts, eq(accounts.id, lines.accountId))
    .where(and(eq(lines.area, area), eq(accounts.kind, 'residential')));
  const lineIds = homes.map(({ id }) => id);
  return push.stage(tx, lineIds, { kind: 'outage', data: { state } });
}

export async function announceOutage(
  services: Services,
  area: string,
  expectedFix: Date | null,
): Promise<AreaOutage & { lines: number }> {
  const { db, clock } = services;
  const { outage, lineIds, alert } = await db.transaction(async (tx) => {
    const change = await declareOutage({ db: tx, clock }, { area, expectedFix });
    // Areas are matched exactly, so a misspelt one would otherwise alert nobody, unnoticed.
    if (change.lineIds.length === 0) throw new ApiError('not-found', 'no line is in that area');
    const staged = change.isNew ? await stageAlert(services, tx, area, 'active') : null;
    return { ...change, alert: staged };
  });
  alert?.();
  return { ...outage, lines: lineIds.length };
}

export async function endOutage(services: Services, area: string): Promise<void> {
  const { db, clock } = services;
  const alert = await db.transaction(async (tx) => {
    const change = await resolveOutage({ db: tx, clock }, area);
    if (!change) throw new ApiError('not-found', 'that area has no outage');
    return stageAlert(services, tx, area, 'resolved');
  });
  alert();
}
