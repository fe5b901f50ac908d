import { MINUTE, ModemError, type ModemErrorCode, type OperationRequest } from '@modem/core';
import { blockProcedure } from './block';
import type { Job, RunnerDeps } from './job';
import { radioProcedure } from './radio';
import { firmwareProcedure, restartProcedure } from './reboot';
import { reconnectProcedure } from './reconnect';
import { settingsProcedure } from './settings';
import { QUICK_POLL_MS, Step, type Procedure } from './step';
import { wifiProcedure } from './wifi';

/** Nobody expects a change that was never sent to happen long after they asked for it. */
const START_WITHIN_MS = 3 * MINUTE;
const MAX_FIRST_LOOKS = 3;
const PASSING: readonly ModemErrorCode[] = ['unreachable', 'no-answer', 'busy', 'malformed'];

function procedureFor(request: OperationRequest): Procedure {
  switch (request.kind) {
    case 'restart':
      return restartProcedure;
    case 'firmware':
      return firmwareProcedure(request);
    case 'reconnect':
      return reconnectProcedure;
    case 'radio':
      return radioProcedure(request);
    case 'settings':
      return settingsProcedure(request);
    case 'block':
      return blockProcedure(request);
    default:
      return wifiProcedure;
  }
}

async function begin(step: Step, procedure: Procedure): Promise<void> {
  const dueMs = step.job.deliveredAt ?? Date.parse(step.operation.startedAt);
  if (step.now - dueMs > START_WITHIN_MS) {
    return step.end('failed', step.job.misses > 0 ? 'unreachable' : 'expired');
  }
  try {
    await procedure.begin(step);
  } catch (error) {
    if (!(error instanceof ModemError)) throw error;
    step.job.misses += 1;
    if (PASSING.includes(error.code) && step.job.misses < MAX_FIRST_LOOKS) {
      return step.wait('preparing', QUICK_POLL_MS);
    }
    if (step.deps.acsDown?.()) return step.end('failed', 'acs-down');
    step.operation.retryAfterS = error.retryAfterS ?? null;
    step.end('failed', error.code === 'no-answer' ? 'unreachable' : error.code);
  }
}

/** A fault of ours that keeps recurring must not hold the line for ever. */
async function follow(step: Step, procedure: Procedure): Promise<void> {
  try {
    await procedure.follow(step);
    const { problem, result } = step.operation;
    if (problem === 'silent') result.phoneOffline = await step.deps.offline?.();
  } catch (error) {
    if (step.overdueMs < 0) throw error;
    step.end('unknown', 'unverifiable');
  }
}

/**
 * Takes a job one step on, stores it and returns it. Call it again at `nextAt` while the operation
 * is running. If it throws or the process dies, carry on from the job that was last stored.
 */
export async function advanceJob(job: Job, deps: RunnerDeps): Promise<Job> {
  if (job.operation.state !== 'running') return job;
  const step = new Step(job, deps);
  const procedure = procedureFor(job.request);
  await (job.operation.sentAt ? follow : begin)(step, procedure);
  await step.save();
  return step.job;
}
