// A change to a modem that cannot be woken. Its commands are queued at once, but what the runner
// makes of sending them is held back until a report takes them, so its clocks start at delivery.
// The report after that one is the reading back. One that seems to need no commands waits too, and
// is planned again from the next report.
import {
  featuresNeeded,
  MINUTE,
  ModemError,
  orNull,
  REPORT_INTERVAL_MS,
  REPORT_WAIT_MS,
  SECOND,
  toInstant,
  type OperationProblem,
} from '@modem/core';
import type { Delivery, Order } from '@modem/drivers/tr069';
import type { Job, RunnerDeps } from './job';
import { advanceJob } from './runner';
import { Step } from './step';

const POLL_MS = 5 * SECOND;
/** What a session reads is dated a little after its start. */
const SAME_SESSION_MS = 5 * SECOND;
/** By then the ACS has dropped the commands by itself. */
const ACS_PATIENCE_MS = REPORT_WAIT_MS + 2 * MINUTE;

type Queued = NonNullable<Job['queued']>;

const dueAfter = (reportMs: number): string => toInstant(reportMs + REPORT_INTERVAL_MS);

/** The bands or devices for which `next` has sent something that `job` had not. */
const newlySent = (job: Job, next: Job): string[] =>
  Object.entries(next.sends).flatMap(([key, { count, accepted, unanswered }]) =>
    count > (job.sends[key]?.count ?? 0) && (accepted || unanswered) ? key : [],
  );

function asDelivered(job: Job, queued: Queued, { atMs, refusal }: Delivery): Job {
  if (!queued.asSent) return { ...job, queued: undefined, deliveredAt: atMs };
  const next: Job = JSON.parse(JSON.stringify(queued.asSent));
  const keys = newlySent(job, next);
  for (const key of keys) {
    const sends = next.sends[key]!;
    sends.lastAt = atMs;
    // Of several commands, the ACS's fault does not say which one was refused.
    const unclear = keys.length > 1 || refusal === 'no-answer';
    if (refusal) Object.assign(sends, { accepted: false, unanswered: Number(unclear) });
  }
  if (refusal && refusal !== 'no-answer') next.refusal = refusal;
  next.deliveredAt = atMs;
  next.operation.sentAt = job.operation.sentAt ?? toInstant(atMs);
  next.operation.revision = job.operation.revision + 1;
  next.operation.reportDueAt = dueAfter(atMs);
  return next;
}

/** Gives up a queued change, of which nothing, or only an earlier try, has reached the modem. */
function drop(step: Step, problem: OperationProblem): void {
  step.end(step.operation.sentAt ? 'unknown' : 'failed', problem);
}

async function awaitDelivery(job: Job, queued: Queued, deps: RunnerDeps, order: Order) {
  const delivery = await orNull(order.delivery(queued.at));
  const step = new Step(delivery ? asDelivered(job, queued, delivery) : job, deps);
  const { refusal, request } = step.job;
  const waitedMs = step.now - queued.at;
  if (delivery && refusal && request.kind === 'restart') {
    step.operation.sentAt = null;
    step.end('failed', refusal);
  } else if (delivery && !queued.asSent) {
    step.wait('preparing', 0);
  } else if (delivery) {
    step.wait(request.kind === 'restart' ? 'waiting' : 'settling', 0);
  } else if (waitedMs >= REPORT_WAIT_MS && (await orNull(order.withdraw(queued.at)))) {
    drop(step, 'expired');
  } else if (waitedMs >= ACS_PATIENCE_MS) {
    step.end('unknown', 'unverifiable');
  } else {
    step.wait('queued', POLL_MS);
  }
  await step.save();
  return step.job;
}

function withoutNews({ driver }: Order): RunnerDeps['driver'] {
  const fail = () =>
    Promise.reject(new ModemError('no-answer', 'the modem has not reported since'));
  return { ...driver, read: fail, readBlocked: fail, readBlockList: fail };
}

/** As `advanceJob`, for a modem that takes commands only when it reports. */
export async function advanceByReport(given: Job, deps: RunnerDeps, order: Order): Promise<Job> {
  if (given.operation.state !== 'running') return given;
  if (given.queued) return awaitDelivery(given, given.queued, deps, order);

  const step = new Step(given, deps);
  const { job, operation } = step;
  const reportMs = await orNull(order.lastReportMs());
  const { deliveredAt = -Infinity, request } = job;
  const isNews = !operation.sentAt || (reportMs ?? 0) > deliveredAt + SAME_SESSION_MS;
  // No report holds the settings, so none could confirm them.
  const unsendable = request.kind === 'firmware' || featuresNeeded(request).length > 0;
  // A restart is followed by a report of its own, so there the usual limit holds.
  const patient = !isNews && request.kind !== 'restart' && step.now < deliveredAt + REPORT_WAIT_MS;
  if (unsendable || patient) {
    if (unsendable) step.end('failed', 'cannot-wake');
    else step.wait('settling', POLL_MS);
    await step.save();
    return job;
  }

  if (isNews) operation.reportDueAt = dueAfter(reportMs ?? step.now);
  const at = step.now;
  // The customer may be undoing what was changed at home since the last report.
  const mayBeOutdated = operation.origin === 'customer' && job.deliveredAt === undefined;
  const held = (next: Job): Job => {
    const { state, result, revision } = next.operation;
    const sends = state === 'running' && newlySent(job, next).length > 0;
    if (!sends && !(result.unchanged && mayBeOutdated)) return next;
    const queued = { at, asSent: sends ? next : null };
    return { ...job, nextAt: at, queued, operation: { ...operation, stage: 'queued', revision } };
  };
  const driver = isNews ? deps.driver : withoutNews(order);
  const store = { save: (next: Job) => deps.store.save(held(next)) };
  return held(await advanceJob(job, { ...deps, driver, store }));
}

/** Leaves the job as it is if the modem is taking its commands, or has done so. */
export async function cancelQueued(job: Job, deps: RunnerDeps, order: Order): Promise<Job> {
  if (!job.queued || !(await orNull(order.withdraw(job.queued.at)))) return job;
  const step = new Step(job, deps);
  drop(step, 'cancelled');
  await step.save();
  return step.job;
}
