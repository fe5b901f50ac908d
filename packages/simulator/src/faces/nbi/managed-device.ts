import { toInstant, type Clock } from '@modem/core';
import {
  child,
  COLLECTED_PATHS,
  INFORM_INTERVAL_MS,
  rootOf,
  type ParameterNode,
} from '@modem/drivers/tr069';
import { refreshCache, select } from './cache';
import { INVALID_ARGUMENTS, type Assignment, type Cpe, type CwmpFault } from './cpe';

export interface StoredTask extends ParameterNode {
  _id: string;
  name: string;
  device: string;
  timestamp: string;
  expiry?: string;
  uniqueKey?: string;
  parameterNames?: string[];
  parameterValues?: Assignment[];
  objectName?: string;
  file?: string;
}

const COLLECTED = select(COLLECTED_PATHS);
const FILE_NOT_FOUND = 9016;
const FILE_CORRUPTED = 9018;

/** What the ACS keeps of one modem, and the sessions in which it learns more. */
export class ManagedDevice {
  cache: ParameterNode = {};
  tasks: StoredTask[] = [];
  /** By the id of the task that caused each. */
  readonly faults = new Map<string, ParameterNode>();
  #informedPeriod = -Infinity;
  #bootedAt = NaN;
  #serial: unknown;
  #download: StoredTask | undefined;
  /** What queries still see while a session is being saved. */
  #saving: { before: ParameterNode; until: number } | undefined;

  constructor(
    readonly id: string,
    readonly cpe: Cpe,
    private readonly clock: Clock,
    private readonly versionOf: (file: string) => string | undefined,
  ) {
    this.cache = { _id: id, _deviceId: cpe.identity() };
    this.catchUp();
  }

  get saved(): ParameterNode {
    const saving = this.#saving;
    return saving && this.clock.now() < saving.until ? saving.before : this.cache;
  }

  /** Hides the session that follows from queries for so long, though its tasks go at once. */
  saveSlowly(ms: number): void {
    this.#saving = { before: structuredClone(this.saved), until: this.clock.now() + ms };
  }

  /** Holds the session that a modem opens by itself: after a boot, and every 5 minutes. */
  catchUp(): void {
    const period = Math.floor(this.clock.now() / INFORM_INTERVAL_MS);
    const due = period > this.#informedPeriod || this.cpe.bootedAt() !== this.#bootedAt;
    if (!due && !(this.#download && this.cpe.installFailed())) return;
    if (!this.connect()) return;
    this.#informedPeriod = period;
    refreshCache(this.cache, this.cpe.tree(), COLLECTED, this.clock.now());
  }

  /** Holds a session and runs the queue. False if the modem cannot reach the ACS. */
  connect(): boolean {
    if (!this.cpe.reachable()) return false;
    const now = toInstant(this.clock.now());
    const identity = this.cpe.identity();
    // A replacement modem takes over the id, as when an operator re-points a line.
    if (identity._SerialNumber !== this.#serial) this.cache = { _id: this.id, _deviceId: identity };
    this.#serial = identity._SerialNumber;
    this.cache._lastInform = now;
    if (this.cpe.bootedAt() !== this.#bootedAt) {
      if (!Number.isNaN(this.#bootedAt)) this.cache._lastBoot = now;
      this.#bootedAt = this.cpe.bootedAt();
    }
    if (this.#download && this.cpe.installFailed()) {
      this.#recordFault(this.#download, { code: FILE_CORRUPTED });
      this.#download = undefined;
    }
    let reboots = false;
    for (const task of this.tasks) {
      const expired = task.expiry !== undefined && task.expiry <= now;
      if (!expired && this.faults.has(task._id)) continue;
      reboots ||= !expired && task.name === 'reboot';
      const fault = expired ? undefined : this.#run(task);
      if (fault) this.#recordFault(task, fault);
      else this.withdraw(task._id);
    }
    // A modem finishes its session first.
    if (reboots) this.cpe.reboot();
    return true;
  }

  withdraw(taskId: string): void {
    this.tasks = this.tasks.filter(({ _id }) => _id !== taskId);
    this.faults.delete(taskId);
  }

  #run(task: StoredTask): CwmpFault | undefined {
    const { name, objectName = '', parameterNames = [objectName], file = '' } = task;
    if (name === 'setParameterValues') return this.#write(task.parameterValues ?? []);
    if (name === 'download') {
      const version = this.versionOf(file);
      const fault = version === undefined ? { code: FILE_NOT_FOUND } : this.cpe.install(version);
      this.#download = fault ? undefined : task;
      return fault;
    }
    if (name === 'reboot') return undefined;
    if (name === 'addObject') this.cpe.addRow(objectName);
    else if (name === 'deleteObject') this.cpe.deleteRow(objectName);
    else refreshCache(this.cache, this.cpe.tree(), select(parameterNames), this.clock.now());
    return undefined;
  }

  /** Like GenieACS, sends nothing for a leaf that is unknown, read-only or equal in the cache. */
  #write(assignments: Assignment[]): CwmpFault | undefined {
    const live = rootOf(this.cpe.tree());
    const cached = (path: string) => child(rootOf(this.cache), path)?.node;
    const sent = assignments.filter(
      ([path, value]) => child(live, path)?.node._writable && cached(path)?._value !== value,
    );
    const fault = sent.length ? this.cpe.set(sent) : undefined;
    if (fault) return fault;
    const now = this.clock.now();
    refreshCache(this.cache, live.node, select(sent.map(([path]) => path)), now);
    for (const [path, _value] of sent) {
      Object.assign(cached(path) ?? {}, { _value, _timestamp: toInstant(now) });
    }
    return undefined;
  }

  #recordFault(task: StoredTask, { code, parameter }: CwmpFault): void {
    const refused = [{ parameterName: parameter, faultCode: '9007' }];
    const provisions = task.parameterValues?.map((pair) => ['value', ...pair]) ?? [
      [task.name, task.file],
    ];
    this.faults.set(task._id, {
      _id: `${this.id}:task_${task._id}`,
      device: this.id,
      channel: `task_${task._id}`,
      timestamp: toInstant(this.clock.now()),
      code: `cwmp.${code}`,
      detail: {
        faultCode: `${code}`,
        setParameterValuesFault: code === INVALID_ARGUMENTS ? refused : null,
      },
      retries: 0,
      provisions: JSON.stringify(provisions),
    });
  }
}
