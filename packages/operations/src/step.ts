import {
  MINUTE,
  ModemError,
  OPERATION_LIMIT_MS,
  orNull,
  partObservedMs,
  SECOND,
  toInstant,
  type Command,
  type ModemErrorCode,
  type Operation,
  type OperationProblem,
  type OperationStage,
  type PartName,
  type Reading,
} from '@modem/core';
import { endOperation, type Job, type RunnerDeps } from './job';

export const QUICK_POLL_MS = 3 * SECOND;
/** Past its limit by this much, nobody was watching, so the modem's silence proves nothing. */
const UNWATCHED_MS = 10 * MINUTE;
const UNCLEAR: readonly ModemErrorCode[] = ['no-answer', 'malformed'];

export type Delivery = 'accepted' | 'unanswered' | 'not-sent' | 'refused';

const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** A part of a reading, or the error that says why the modem did not give it. */
export function requirePart<Part extends PartName>(
  reading: Reading,
  part: Part,
): NonNullable<Reading[Part]> {
  const value = reading[part];
  if (value) return value;
  const absent = reading.parts[part]?.absent ?? 'unsupported';
  throw new ModemError(absent === 'refused' ? 'forbidden' : absent, `no ${part} in the reading`);
}

/** One turn of a job: a working copy of it, and the moves that every kind of operation makes. */
export class Step {
  readonly job: Job;
  private saved: string;

  constructor(
    job: Job,
    readonly deps: RunnerDeps,
  ) {
    this.job = copy(job);
    this.saved = JSON.stringify(job.operation);
  }

  get operation(): Operation {
    return this.job.operation;
  }

  get now(): number {
    return this.deps.clock.now();
  }

  get sentMs(): number {
    return Date.parse(this.operation.sentAt ?? '');
  }

  get lastSentMs(): number {
    return Math.max(...Object.values(this.job.sends).map(({ lastAt }) => lastAt));
  }

  /** Negative while the modem still has time to show the change. */
  get overdueMs(): number {
    return this.now - this.lastSentMs - OPERATION_LIMIT_MS[this.job.request.kind];
  }

  async save(): Promise<void> {
    if (JSON.stringify(this.operation) !== this.saved) this.operation.revision += 1;
    this.saved = JSON.stringify(this.operation);
    await this.deps.store.save(copy(this.job));
  }

  wait(stage: OperationStage, ms: number): void {
    this.operation.stage = stage;
    this.job.nextAt = this.now + ms;
  }

  succeed(): void {
    this.operation.result.unchanged = this.operation.sentAt === null;
    this.job.operation = endOperation(this.operation, 'done', null, this.now);
  }

  end(state: 'failed' | 'unknown', problem: OperationProblem): void {
    this.job.operation = endOperation(this.operation, state, problem, this.now);
  }

  /** Notes a look that got no answer, and gives up after two of them past the limit. */
  missed(stage: OperationStage, pollMs: number, verdict: 'failed' | 'unknown'): void {
    this.job.wentAway = true;
    if (this.overdueMs < 0) return this.wait(stage, Math.min(pollMs, -this.overdueMs));
    this.job.misses += 1;
    if (this.job.misses < 2) return this.wait(stage, SECOND);
    if (this.deps.acsDown?.()) return this.end('unknown', 'acs-down');
    this.end(this.overdueMs > UNWATCHED_MS ? 'unknown' : verdict, 'silent');
  }

  /** What the witness has seen since the last send; null if it has nothing that new. */
  async witnessed(part: PartName, ...more: PartName[]): Promise<Reading | null> {
    if (!this.deps.witness) return null;
    const reading = await orNull(this.deps.witness([part, ...more]));
    return reading?.[part] && (partObservedMs(reading, part) ?? 0) > this.lastSentMs
      ? reading
      : null;
  }

  /**
   * Sends a command, having first stored that it may have been sent: a crash at any point then
   * looks like a lost reply, which is settled by reading back. `onChange` is called whenever that
   * account changes. If the operation's first command cannot go out, that failure is thrown.
   */
  async send(key: string, command: Command, onChange?: () => void): Promise<Delivery> {
    const { job, operation } = this;
    const { misses } = job;
    const earlier = job.sends[key];
    const sends = {
      count: (earlier?.count ?? 0) + 1,
      lastAt: this.now,
      accepted: false,
      unanswered: (earlier?.unanswered ?? 0) + 1,
    };
    job.sends[key] = sends;
    job.misses = 0;
    if (!operation.sentAt) {
      operation.sentAt = toInstant(this.now);
      operation.stage = 'sending';
    }
    onChange?.();
    await this.save();

    let failure: ModemError | undefined;
    try {
      await this.deps.driver.execute(command);
    } catch (error) {
      if (!(error instanceof ModemError)) throw error;
      failure = error;
    }
    if (failure && UNCLEAR.includes(failure.code)) return 'unanswered';

    sends.unanswered -= 1;
    sends.accepted = !failure;
    if (failure?.code === 'unreachable') {
      if (earlier) job.sends[key] = earlier;
      else delete job.sends[key];
      job.misses = misses;
      if (Object.keys(job.sends).length === 0) operation.sentAt = null;
    } else if (failure) {
      job.refusal = failure.code;
      operation.retryAfterS = failure.retryAfterS ?? null;
    }
    onChange?.();
    if (!failure) return 'accepted';
    if (!operation.sentAt) throw failure;
    return failure.code === 'unreachable' ? 'not-sent' : 'refused';
  }
}

/** How one kind of operation is carried out. */
export interface Procedure {
  /** Reads the modem and sends. A `ModemError` from it means that nothing was sent. */
  begin(step: Step): Promise<void>;
  /** Looks at the modem once after sending. */
  follow(step: Step): Promise<void>;
}
