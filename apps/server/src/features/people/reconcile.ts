// Keeps each modem in the state that its line's rules ask for. All that it needs is in the
// database, so any instance can take any line's next turn, also after a restart.
import { randomUUID } from 'node:crypto';
import {
  ApiError,
  HOUR,
  MAX_HOST_NAME_LENGTH,
  nextAccessStep,
  readableHostName,
  SECOND,
  takeUntoldFailures,
  type AccessStep,
} from '@modem/core';
import { and, count, eq, isNotNull, lte, ne, or, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Services } from '../../platform';
import { lineStates } from '../line-state/schema';
import { byKey, isRunning, runningOn, withLine, type LineWork } from '../operations/records';
import { operations } from '../operations/schema';
import { enqueueOperation } from '../operations/service';
import { readSituation, review, saveHousehold, type Situation } from './household';
import { households } from './schema';

export const SWEEP_MS = 5 * SECOND;
/** Bedtimes crowd on the hour. The rest wait their turn, so that no change grows stale unsent. */
const MAX_CHANGES_AT_WORK = 500;
const LINES_PER_SWEEP = 2000;
const LINES_AT_ONCE = 4;

/** What to call some addresses: by their owners, or else by their own names. */
function nameOf({ row, labels, state, addressesOf }: Situation, macs: string[]): string {
  const names = macs.map((mac) => {
    const own = addressesOf(mac);
    return (
      row.rules.people.find((person) => person.macs.some((one) => own.includes(one)))?.name ??
      labels.find((label) => label.name && own.includes(label.mac))?.name ??
      readableHostName(
        state?.reading.devices?.find((device) => device.mac === mac)?.name ?? null,
      ) ??
      mac.toUpperCase()
    );
  });
  return [...[...new Set(names)].join(', ')].slice(0, MAX_HOST_NAME_LENGTH / 2).join('');
}

/** False while another change to the modem is in the way. */
async function send(
  work: LineWork,
  situation: Situation,
  { blocked, macs }: NonNullable<AccessStep['change']>,
): Promise<boolean> {
  const { row } = situation;
  const { lineId } = row;
  const running = await runningOn(work.tx, lineId);
  if (running.some(({ operation }) => operation.request.kind === 'block')) return false;
  const [id, [mac, ...aliases]] = [randomUUID(), macs];
  const request = { kind: 'block', mac, aliases, blocked, name: nameOf(situation, macs) } as const;
  try {
    await enqueueOperation(work, { id, lineId, request, origin: 'timer' });
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
  // The activity list shows the latest of these, not two a night and every retry.
  if (row.operationId)
    await work.tx.delete(operations).where(byKey({ lineId, id: row.operationId }));
  row.operationId = id;
  return true;
}

async function tellOfFailures(work: LineWork, situation: Situation): Promise<void> {
  const { lineId, enforcement } = situation.row;
  const untold = takeUntoldFailures(enforcement);
  for (const blocked of [true, false]) {
    const failures = untold.filter((failure) => failure.blocked === blocked);
    if (!failures[0]) continue;
    const data = {
      state: blocked ? 'not-applied' : 'not-lifted',
      problem: failures[0].problem,
      name: nameOf(
        situation,
        failures.map(({ mac }) => mac),
      ),
    };
    work.announcements.push(
      await work.services.push.stage(work.tx, lineId, { kind: 'rule', data }),
    );
  }
}

/** Takes the line's next step, and stores its household. True if that sent a change. */
export async function reconcile(work: LineWork, situation: Situation): Promise<boolean> {
  const { row, time, state, obstacle } = situation;
  const { holds, changesAt, enforcement } = review(situation);
  row.enforcement = enforcement;
  const step = obstacle ? null : nextAccessStep(enforcement, holds, time.now);
  const sent = !!step?.change && (await send(work, situation, step.change));
  await tellOfFailures(work, situation);

  // A change that fails makes the line due. Its time zone and its ACS can change unannounced.
  const waitUntil = step?.change && !sent ? time.now : (step?.moreAt ?? Infinity);
  const watching = Object.keys(enforcement.addresses).length > 0;
  const dueAt = Math.min(changesAt, Math.max(waitUntil, time.now + SWEEP_MS), time.now + HOUR);
  row.dueAt = watching || changesAt < Infinity ? new Date(dueAt) : null;
  row.seenVersion = watching ? (state?.version ?? 0) : null;
  await saveHousehold(work.tx, row);
  return sent;
}

/** Takes a turn for each line whose time has come, or whose modem has reported while it holds. */
export async function reconcileDueLines(services: Services): Promise<void> {
  const { db, clock, jobs, log } = services;
  const due = await db
    .select({ lineId: households.lineId })
    .from(households)
    .leftJoin(lineStates, eq(lineStates.lineId, households.lineId))
    .where(
      or(
        lte(households.dueAt, new Date(clock.now())),
        ne(households.seenVersion, lineStates.version),
      ),
    )
    .orderBy(sql`${households.dueAt} nulls last`)
    .limit(LINES_PER_SWEEP);
  if (due.length === 0) return;
  const [busy] = await db
    .select({ count: count() })
    .from(operations)
    .where(and(isRunning, isNotNull(operations.claim)));

  let room = MAX_CHANGES_AT_WORK - busy!.count;
  await pLimit(LINES_AT_ONCE).map(due, async ({ lineId }) => {
    if (room <= 0 || jobs.stopping.aborted) return;
    await withLine(services, lineId, async (work) => {
      const situation = await readSituation(services, work.tx, lineId);
      if (situation && (await reconcile(work, situation))) room -= 1;
    }).catch((err: unknown) => log.error({ err, lineId }, "a line's rules could not be applied"));
  });
}
