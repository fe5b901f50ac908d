import { ModemError, SECOND, type ModemErrorCode } from '@modem/core';
import { toText } from '../shared/values';
import { AcsError, pathSegment, replyJson, unknownDevice, type Nbi } from './nbi';
import { isNode, toTime, type ParameterNode, type ParameterValue } from './tree';

export type Assignment = [path: string, value: ParameterValue];
type Some<T> = [T, ...T[]];

/** Lists are never empty, since an empty one kills the ACS's worker. */
export type Task = (
  | { name: 'getParameterValues'; parameterNames: Some<string> }
  | { name: 'setParameterValues'; parameterValues: Some<Assignment> }
  | { name: 'addObject'; objectName: string; parameterValues?: Assignment[] }
  | { name: 'deleteObject'; objectName: string }
  | { name: 'reboot' }
  | { name: 'provisions'; provisions: Some<[name: string, ...args: ParameterValue[]]> }
) & {
  /** It is not run before this time. */
  timestamp?: string;
  /** Replaces a task with the same key, such as one that a killed server left behind. */
  uniqueKey?: string;
};

export interface QueuedTask {
  id: string;
  /** By the ACS's clock. */
  at: number;
}

export type Withdrawal = 'withdrawn' | 'gone' | 'in-session';

const CALL_BACK_MS = 10 * SECOND;
/** A modem that is about to open a session refuses a call, so one refusal proves nothing. */
const SECOND_CALL_MS = 2 * SECOND;
const GIVE_UP_MS = 85 * SECOND;
/** Longer than we wait, so a task that vanishes while we watch was done and did not expire. */
const EXPIRY_S = 90;
const FIRST_POLL_MS = 150;
const SLOWEST_POLL_MS = SECOND;

/** The modem refused a task, and did none of it. */
export class TaskFault extends ModemError {}

const FAULT_CODES = new Map<unknown, ModemErrorCode>([
  ['cwmp.9000', 'unsupported'],
  ['cwmp.9001', 'forbidden'],
  ['cwmp.9004', 'list-full'],
  ['cwmp.9005', 'unsupported'],
  ['cwmp.9008', 'forbidden'],
]);

/** Only codes and paths are passed on: a modem's own words can quote the passphrase. */
function faultError(fault: ParameterNode): ModemError {
  const code = toText(fault.code) ?? 'with no code';
  // A session that broke off may have carried the task out first.
  if (/^(session_terminated|timeout)$/.test(code)) {
    return new ModemError('no-answer', 'the modem broke off its session with the ACS');
  }
  const details = isNode(fault.detail) ? [fault.detail.setParameterValuesFault].flat() : [];
  const leaves = details.filter(isNode).map((detail) => toText(detail.parameterName));
  const where = leaves.length ? ` on ${leaves.join(', ')}` : '';
  return new TaskFault(FAULT_CODES.get(code) ?? 'rejected', `the modem gave fault ${code}${where}`);
}

export async function queueTask(
  nbi: Nbi,
  deviceId: string,
  task: Task,
  expiryS: number = EXPIRY_S,
): Promise<QueuedTask> {
  const response = await nbi.call({
    method: 'POST',
    path: `/devices/${pathSegment(deviceId)}/tasks`,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...task, expiry: expiryS }),
    accept: [200, 202, 404],
  });
  if (response.status === 404) throw unknownDevice(deviceId);
  const echo = replyJson(response);
  if (isNode(echo) && typeof echo._id === 'string' && /^[0-9a-f]{24}$/.test(echo._id)) {
    return { id: echo._id, at: toTime(echo.timestamp) ?? 0 };
  }
  throw new AcsError('malformed', "the ACS's reply is JSON, but not a task");
}

/** False if the modem did not take the ACS's call. */
async function wake(nbi: Nbi, deviceId: string): Promise<boolean> {
  const path = `/devices/${pathSegment(deviceId)}/tasks?connection_request`;
  const { status } = await nbi.call({ method: 'POST', path, accept: [200, 202, 504] });
  return status !== 504;
}

/** Also removes the task's fault, which would be retried, and holds its values in clear text. */
export async function withdraw(nbi: Nbi, taskId: string): Promise<Withdrawal> {
  const path = `/tasks/${taskId}`;
  const { status } = await nbi.call({ method: 'DELETE', path, accept: [200, 404, 503] });
  return status === 200 ? 'withdrawn' : status === 404 ? 'gone' : 'in-session';
}

export async function taskFault(
  nbi: Nbi,
  deviceId: string,
  taskId: string,
): Promise<ModemError | null> {
  const [fault] = await nbi.find('faults', { _id: `${deviceId}:task_${taskId}` }, [
    'code',
    'detail',
  ]);
  return fault ? faultError(fault) : null;
}

/** When the modem's last finished session began, by the ACS's clock. */
export async function lastSessionAt(nbi: Nbi, deviceId: string): Promise<number | null> {
  const [device] = await nbi.find('devices', { _id: deviceId }, ['_lastInform']);
  return toTime(device?._lastInform);
}

/**
 * A session takes only the tasks that were queued before it began, and a modem that is in one may
 * refuse or ignore a call. So the modem is called again when such a session ends. False if the task
 * was withdrawn just as one ended.
 */
async function awaitTask(
  nbi: Nbi,
  deviceId: string,
  taskId: string,
  giveUpAt: number,
  onCallTaken: () => void,
): Promise<boolean> {
  const { clock } = nbi;
  const startedAt = clock.now();
  let withdrawAt = startedAt;
  const call = async (): Promise<void> => {
    if (!(await wake(nbi, deviceId))) return;
    withdrawAt = clock.now() + CALL_BACK_MS;
    onCallTaken();
  };
  await call();
  if (withdrawAt === startedAt) await clock.sleep(SECOND_CALL_MS);
  let calledAgain = false;
  let lastSession: number | null | undefined;
  let mayBeRunning = false;

  for (let pause = FIRST_POLL_MS; ; pause = Math.min(pause * 1.5, SLOWEST_POLL_MS)) {
    const fault = await taskFault(nbi, deviceId, taskId);
    const [waiting] = await nbi.find('tasks', { _id: taskId }, ['_id']);
    if (!fault && !waiting) return true;

    const givenUp = clock.now() >= giveUpAt;
    if (fault) {
      if ((await withdraw(nbi, taskId)) !== 'in-session' || givenUp) throw fault;
    } else if (givenUp || clock.now() >= startedAt + SECOND_CALL_MS) {
      const session = await lastSessionAt(nbi, deviceId);
      const sessionEnded = calledAgain && session !== lastSession;
      lastSession = session;
      if (sessionEnded) {
        mayBeRunning = false;
        withdrawAt = clock.now() + SECOND_CALL_MS;
      }
      if (!givenUp && (sessionEnded || !calledAgain)) {
        calledAgain = true;
        await call();
      }
      if (givenUp || clock.now() >= withdrawAt) {
        const outcome = await withdraw(nbi, taskId);
        if (outcome === 'withdrawn') {
          if ((await lastSessionAt(nbi, deviceId)) !== session) return false;
          if (!mayBeRunning)
            throw new ModemError('unreachable', 'the modem does not answer the ACS');
        }
        // A session that the ACS never saved may have carried the task out.
        if (outcome === 'withdrawn' || givenUp) {
          throw new ModemError('no-answer', 'the modem did not finish in time');
        }
        mayBeRunning = true;
      }
    }
    await clock.sleep(pause);
  }
}

/**
 * Resolves once the modem has carried the task out; a failed task is withdrawn. Queuing and waking
 * are separate calls, so that no request stays open for minutes and the task's id is known at once.
 * The outcome is then looked up, since GenieACS tells it only in a reason phrase.
 */
export async function runTask(
  nbi: Nbi,
  deviceId: string,
  task: Task,
  onCallTaken: () => void,
): Promise<QueuedTask> {
  const giveUpAt = nbi.clock.now() + GIVE_UP_MS;
  while (nbi.clock.now() < giveUpAt) {
    const queued = await queueTask(nbi, deviceId, task).catch(async (error: unknown) => {
      if (!(error instanceof AcsError) || error.code === 'unreachable') throw error;
      if (task.uniqueKey) await withdrawByKey(nbi, deviceId, task.uniqueKey).catch(leaveToExpire);
      throw new AcsError('no-answer', error.message);
    });
    try {
      if (await awaitTask(nbi, deviceId, queued.id, giveUpAt, onCallTaken)) return queued;
    } catch (error) {
      if (!(error instanceof AcsError)) throw error;
      await withdraw(nbi, queued.id).catch(leaveToExpire);
      throw new AcsError('no-answer', error.message);
    }
  }
  throw new ModemError('busy', 'the modem is never done talking to the ACS');
}

/** For a task whose id was lost with the reply. */
async function withdrawByKey(nbi: Nbi, device: string, uniqueKey: string): Promise<void> {
  const [task] = await nbi.find('tasks', { device, uniqueKey }, ['_id']);
  if (task) await withdraw(nbi, String(task._id));
}

/** With the ACS out of reach, the task's expiry is what stops it. */
function leaveToExpire(error: unknown): void {
  if (!(error instanceof AcsError)) throw error;
}
