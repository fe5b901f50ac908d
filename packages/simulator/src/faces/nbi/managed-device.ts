import { MINUTE, REPORT_INTERVAL_MS, toInstant, type Clock } from '@modem/core';
import {
  child,
  childNames,
  COLLECTED_PATHS,
  PASSPHRASE_PATHS,
  rootOf,
  TAG,
  type ParameterNode,
  type ParameterValue,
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
  provisions?: ParameterValue[][];
}

const COLLECTED = select(COLLECTED_PATHS);
const NAMED = select(PASSPHRASE_PATHS);
const FILE_NOT_FOUND = 9016;
const FILE_CORRUPTED = 9018;
const RETRY_DELAY_MS = 5 * MINUTE;

const fileOf = ({ name, file, provisions }: StoredTask): unknown =>
  name === 'download' ? file : provisions?.find(([kind]) => kind === 'download')?.[2];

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
  /** Downloads that failed after their task had gone, which are ordered again while they have a fault. */
  readonly #retries = new Map<string, { task: StoredTask; count: number; at: number }>();
  #busy: { since: number; until: number } | undefined;
  /** What queries still see while a session is being saved. */
  #saving: { before: ParameterNode; until: number } | undefined;

  constructor(
    readonly id: string,
    readonly cpe: Cpe,
    private readonly clock: Clock,
    private readonly versionOf: (file: string) => string | undefined,
    readonly tags: Set<string>,
  ) {
    this.cache = { _id: id, _deviceId: cpe.identity() };
    this.catchUp();
  }

  get saved(): ParameterNode {
    const saving = this.#saving;
    const cache = saving && this.clock.now() < saving.until ? saving.before : this.cache;
    return { ...cache, _tags: [...this.tags] };
  }

  get inSession(): boolean {
    return this.#busy !== undefined;
  }

  /** Opens a session that lasts so long, and takes no task that is queued meanwhile. */
  holdSession(ms: number): void {
    this.#busy = { since: this.clock.now(), until: this.clock.now() + ms };
  }

  /** Hides the session that follows from queries for so long, though its tasks go at once. */
  saveSlowly(ms: number): void {
    this.#saving = { before: structuredClone(this.saved), until: this.clock.now() + ms };
  }

  /** Holds the session that a modem opens by itself: after a boot, and every 5 minutes. */
  catchUp(): void {
    if (this.#busy) {
      if (this.clock.now() < this.#busy.until) return;
      this.cache._lastInform = toInstant(this.#busy.since + 1);
      this.#busy = undefined;
    }
    const period = Math.floor(this.clock.now() / REPORT_INTERVAL_MS);
    const due = period > this.#informedPeriod || this.cpe.bootedAt() !== this.#bootedAt;
    if (!due && !(this.#download && this.cpe.installFailed())) return;
    if (!this.connect()) return;
    this.#informedPeriod = period;
    if (!this.tags.has(TAG)) return;
    const tree = this.cpe.tree();
    refreshCache(this.cache, tree, COLLECTED, this.clock.now());
    refreshCache(this.cache, tree, NAMED, this.clock.now(), true);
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
      const count = this.#retries.get(this.#download._id)?.count ?? 0;
      const at = this.clock.now() + RETRY_DELAY_MS * 2 ** count;
      this.#retries.set(this.#download._id, { task: this.#download, count: count + 1, at });
      this.#download = undefined;
    }
    for (const { task, at } of this.#retries.values()) {
      if (at <= this.clock.now() && this.faults.delete(task._id)) this.#run(task);
    }
    let reboots = false;
    for (const task of this.tasks) {
      const expired = task.expiry !== undefined && task.expiry <= now;
      if (task.timestamp > now || (!expired && this.faults.has(task._id))) continue;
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
    const { name, objectName = '', parameterNames = [objectName] } = task;
    const file = fileOf(task);
    if (name === 'setParameterValues') return this.#write(task.parameterValues ?? []);
    if (typeof file === 'string') {
      const version = this.versionOf(file);
      const fault = version === undefined ? { code: FILE_NOT_FOUND } : this.cpe.install(version);
      this.#download = fault ? undefined : task;
      return fault;
    }
    if (name === 'reboot') return undefined;
    const [kind, pattern, count] = task.provisions?.[0] ?? [];
    if (kind === 'instances') return this.#addRows(`${pattern}`.slice(0, -2), Number(count));
    if (name === 'addObject') return this.#addRow(objectName, task.parameterValues ?? []);
    if (name === 'deleteObject') this.cpe.deleteRow(objectName);
    else refreshCache(this.cache, this.cpe.tree(), select(parameterNames), this.clock.now());
    return undefined;
  }

  /** Those that were added before a fault stay. */
  #addRows(table: string, count: number): CwmpFault | undefined {
    return count ? (this.cpe.addRow(table) ?? this.#addRows(table, count - 1)) : undefined;
  }

  #addRow(table: string, values: Assignment[]): CwmpFault | undefined {
    const fault = this.cpe.addRow(table) ?? undefined;
    if (fault || !values.length) return fault;
    const row = childNames(child(rootOf(this.cpe.tree()), table)?.node ?? {}).at(-1);
    return this.#write(values.map(([name, value]) => [`${table}.${row}.${name}`, value]));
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
    const values = task.parameterValues?.map((pair) => ['value', ...pair]);
    const provisions = task.provisions ?? values ?? [[task.name, task.file]];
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
