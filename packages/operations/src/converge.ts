// Settings can safely be written twice, unlike a restart. So they are read, and written again
// only where a write went unanswered and the modem does not show it.
import {
  CLOSE_WATCH_MS,
  OPERATION_LIMIT_MS,
  OPERATION_POLL_MS,
  SECOND,
  type Command,
  type OperationStage,
} from '@modem/core';
import { QUICK_POLL_MS, type Step } from './step';

/** Over TR-064 each of the five fields can drop the link, and so need a send of its own. */
const MAX_SENDS = 8;
/** A write with no answer may still be on its way for this long. */
const RESEND_AFTER_MS = 5 * SECOND;

/** One band or device, compared with what was asked. */
export interface Goal {
  key: string;
  /**
   * `unmet`: the modem shows something else. `blind`: it does not show the setting. `mute`: nor
   * would waiting help. `slow`: what is missing would also be missing during a radar check.
   */
  status: 'met' | 'unmet' | 'blind' | 'mute' | 'slow';
  /** The modem shows at least part of the change. */
  moved: boolean;
  /** Sends what is still missing. */
  command: Command;
}

function pace(step: Step, stage: OperationStage): [OperationStage, number] {
  const settling = step.now - step.sentMs >= CLOSE_WATCH_MS;
  return settling ? ['settling', OPERATION_POLL_MS] : [stage, QUICK_POLL_MS];
}

export function notAnswering(step: Step): void {
  step.missed(...pace(step, 'away'), 'unknown');
}

function maySend(step: Step, { key }: Goal): boolean {
  const { sends, refusal, request } = step.job;
  const tooLate = step.now - step.sentMs > OPERATION_LIMIT_MS[request.kind];
  const own = sends[key];
  return !refusal && !tooLate && !own?.accepted && (own?.count ?? 0) < MAX_SENDS;
}

async function sendGoals(step: Step, goals: Goal[], onChange?: () => void): Promise<void> {
  for (const { key, command } of goals) {
    const earlier = step.job.sends[key];
    if (earlier && step.now - earlier.lastAt < RESEND_AFTER_MS) {
      return step.wait(...pace(step, 'waiting'));
    }
    const delivery = await step.send(key, command, onChange);
    if (delivery === 'refused' && step.job.refusal === 'busy') {
      if ((step.job.sends[key]?.count ?? 0) < MAX_SENDS) step.job.refusal = null;
      return step.wait(...pace(step, 'waiting'));
    }
    if (delivery === 'refused') break;
    if (delivery !== 'accepted') return step.wait(...pace(step, 'away'));
  }
  step.wait(pace(step, 'waiting')[0], 0);
}

/** Takes the goals as just read from the modem, and sends, waits or concludes. */
export async function converge(step: Step, goals: Goal[], onChange?: () => void): Promise<void> {
  const open = goals.filter(({ status }) => status !== 'met');
  if (open.length === 0) return step.succeed();
  const sendable = open.filter((goal) => maySend(step, goal));
  if (sendable.length > 0) return sendGoals(step, sendable, onChange);

  const { refusal, sends } = step.job;
  const inDoubt = open.filter(({ key }) => sends[key]?.accepted || sends[key]?.unanswered);
  if (refusal && inDoubt.length < open.length) return step.end('failed', refusal);
  const patient = open.every(({ status }) => status === 'slow')
    ? step.overdueMs < 0
    : open.some(({ status }) => status !== 'mute') && step.now - step.lastSentMs < CLOSE_WATCH_MS;
  if (patient) return step.wait(...pace(step, 'waiting'));
  const unseen = open.every(({ status }) => status === 'blind' || status === 'mute');
  if (inDoubt.length === open.length && unseen) {
    return step.end('unknown', 'unverifiable');
  }
  const partly = goals.some(({ moved }) => moved);
  step.end('failed', refusal ?? (partly ? 'partly-applied' : 'not-applied'));
}
