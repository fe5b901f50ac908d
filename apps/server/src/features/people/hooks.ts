// What other features' events mean for a line's rules.
import {
  blockAddresses,
  forgetModemsBlocks,
  MINUTE,
  noteBlockOutcome,
  toInstant,
  withDeviceRules,
} from '@modem/core';
import type { BlockRequest, DeviceRule, Operation } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { emptyHousehold, saveHousehold } from './household';
import { households, type HouseholdRow } from './schema';

async function findHousehold(tx: Db, lineId: string): Promise<HouseholdRow | undefined> {
  const [row] = await tx.select().from(households).where(eq(households.lineId, lineId));
  return row;
}

/** The rule that a customer's block, pause or unblock leaves behind. */
function ruleOf(
  { blocked, pauseMinutes }: BlockRequest,
  { state, sentAt, startedAt }: Operation,
): Partial<DeviceRule> | null {
  if (!pauseMinutes) return state === 'done' ? { blocked, pausedUntil: null } : null;
  const mayHold = state === 'done' || (state === 'unknown' && sentAt);
  const endsAt = Date.parse(sentAt ?? startedAt) + pauseMinutes * MINUTE;
  return mayHold ? { pausedUntil: toInstant(endsAt) } : null;
}

export async function absorbBlock(tx: Db, operation: Operation, now: number): Promise<void> {
  const { lineId, request, origin, state, startedAt } = operation;
  if (request.kind !== 'block') return;
  const row = (await findHousehold(tx, lineId)) ?? emptyHousehold(lineId);
  const rule = origin === 'customer' && ruleOf(request, operation);
  const devices = rule
    ? withDeviceRules(row.rules.devices, blockAddresses(request), { ...rule, setAt: startedAt })
    : row.rules.devices;
  await saveHousehold(tx, {
    ...row,
    rules: { ...row.rules, devices },
    enforcement: noteBlockOutcome(row.enforcement, operation, now),
    dueAt: origin === 'timer' && state === 'done' ? row.dueAt : new Date(now),
  });
}

export async function reviewSoon(tx: Db, lineId: string, now: number): Promise<void> {
  await tx
    .update(households)
    .set({ dueAt: new Date(now) })
    .where(eq(households.lineId, lineId));
}

export async function startOnNewModem(tx: Db, lineId: string, now: number): Promise<void> {
  const row = await findHousehold(tx, lineId);
  if (!row) return;
  const enforcement = forgetModemsBlocks(row.enforcement);
  await saveHousehold(tx, { ...row, enforcement, dueAt: new Date(now) });
}
