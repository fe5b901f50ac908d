import { DAY, ModemError, SECOND, toInstant, type Clock } from '@modem/core';
import { DEVICE_TABLES, narrowTables } from './collected';
import { UPTIME_PATHS } from './mapping/modem';
import { recoded, unknownDevice, type Nbi } from './nbi';
import { ancestorsOf, nameRows, rowProbes, stemOf, stemsOf, toProjection } from './projection';
import { queueTask, runTask, type Assignment, type QueuedTask, type Task } from './tasks';
import { child, readAt, rootOf, toTime, type Branch, type ParameterNode } from './tree';

/** GenieACS skips a read of anything that it read or wrote within the same second. */
export const READ_GAP_MS = 1100;

/** How long the ACS's list of an object's children is trusted. The preset renews it daily. */
const LISTING_LASTS_MS = 2 * DAY;

const SAVE_PAUSE_MS = 300;
const MAX_SAVE_PAUSES = 10;

export const findDevices = (
  nbi: Nbi,
  ids: readonly string[],
  paths: readonly string[],
): Promise<ParameterNode[]> => {
  const projection = ['_id', '_deviceId', '_lastInform', '_tags', ...toProjection(paths)];
  return nbi.find('devices', { _id: ids.length === 1 ? `${ids[0]}` : { $in: ids } }, projection);
};

/**
 * Leaves out what the modem is known to lack. Asking for that would make GenieACS list all the
 * modem's parameters again, which takes a real one many seconds.
 */
function possiblePaths(paths: readonly string[], outline: Branch): string[] {
  const listedSince = (toTime(outline.node._lastInform) ?? 0) - LISTING_LASTS_MS;
  const possible = stemsOf(paths).filter((stem) => {
    const parent = ancestorsOf(stem)
      .map((path) => child(outline, path))
      .findLast(Boolean);
    return parent && (child(outline, stem) || (readAt(parent) ?? -Infinity) < listedSince);
  });
  return paths.filter((path) => possible.includes(stemOf(path)));
}

/** One modem behind the ACS, as a tree of parameters. */
export class ManagedModem {
  readonly clock: Clock;
  tookCall = false;

  constructor(
    readonly nbi: Nbi,
    readonly id: string,
  ) {
    this.clock = nbi.clock;
  }

  async #find(paths: readonly string[]): Promise<Branch> {
    const devices = await findDevices(this.nbi, [this.id], paths);
    const device = devices.find(({ _id }) => _id === this.id);
    if (!device) throw unknownDevice(this.id);
    return rootOf(device);
  }

  /** Which of the paths' objects and rows the ACS knows of, without their values. */
  #outline(paths: readonly string[]): Promise<Branch> {
    const stems = stemsOf(paths);
    return this.#find([
      ...stems.flatMap(ancestorsOf).map((path) => `${path}._timestamp`),
      ...stems.map((stem) => `${stem}._object`),
      ...rowProbes(paths),
    ]);
  }

  async #values(paths: readonly string[], outline: Branch): Promise<Branch> {
    const named = nameRows(paths, outline);
    const found = await this.#find(named.paths);
    return named.isWhole(found) ? found : this.#find(paths);
  }

  /** GenieACS removes a finished task while it is still saving what the task read. */
  async #savedValues(task: QueuedTask, paths: readonly string[], outline: Branch): Promise<Branch> {
    for (let pauses = 0; ; pauses += 1) {
      const root = await this.#values(paths, outline);
      const saved = (toTime(root.node._lastInform) ?? task.at) >= task.at;
      if (saved || pauses === MAX_SAVE_PAUSES) return root;
      await this.clock.sleep(SAVE_PAUSE_MS);
    }
  }

  /** What the ACS holds, without contacting the modem. */
  async cached(paths: readonly string[]): Promise<Branch> {
    const probes = rowProbes(paths);
    return probes.length ? this.#values(paths, await this.#find(probes)) : this.#find(paths);
  }

  /** Reads the paths from the modem itself. The uptime's date shows that this really happened. */
  async refresh(paths: readonly string[]): Promise<Branch> {
    const asked = [...new Set([...UPTIME_PATHS, ...paths])];
    const outline = await this.#outline(asked);
    const wanted = possiblePaths(asked, outline);
    const tables = wanted.filter((path) => DEVICE_TABLES.has(path));
    const leaves = tables.length ? narrowTables(wanted, await this.#find(tables)) : wanted;
    const parameterNames = (leaves.length ? leaves : UPTIME_PATHS) as [string, ...string[]];
    let askedAt: number | undefined;
    for (let tries = 0; tries < 2; tries += 1) {
      if (tries) await this.clock.sleep(READ_GAP_MS);
      const task = await this.run({ name: 'getParameterValues', parameterNames });
      const root = await this.#savedValues(task, wanted.length ? wanted : UPTIME_PATHS, outline);
      const uptime = UPTIME_PATHS.map((path) => child(root, path)).find(Boolean);
      // Another reader can make the ACS skip the second try too, but what it read is new enough.
      askedAt ??= task.at;
      if ((readAt(uptime) ?? askedAt) >= askedAt) return root;
    }
    throw new ModemError('no-answer', 'the ACS did not read the modem again');
  }

  /** Has the ACS forget the values that were written to these leaves, now or when it can. */
  async reread(paths: [string, ...string[]]): Promise<Branch | undefined> {
    return this.refresh(paths).catch(() => this.readLater(paths, 0));
  }

  protected async readLater(paths: [string, ...string[]], afterMs: number): Promise<undefined> {
    const timestamp = toInstant(this.clock.now() + afterMs);
    const task = { name: 'getParameterValues', parameterNames: paths, timestamp } as const;
    await queueTask(this.nbi, this.id, task, (30 * DAY) / SECOND).catch(() => undefined);
  }

  /** A read that precedes a change: if it fails, the change was never sent. */
  async prepare(paths: readonly string[]): Promise<Branch> {
    return this.refresh(paths).catch((error: unknown) => {
      throw recoded(error, 'no-answer', 'unreachable');
    });
  }

  run(task: Task): Promise<QueuedTask> {
    return runTask(this.nbi, this.id, task, () => (this.tookCall = true));
  }

  /** Refresh first: the ACS sends nothing for a leaf that is unknown, or equal in its cache. */
  async write([first, ...others]: Assignment[]): Promise<void> {
    if (!first) return;
    const parameterValues: [Assignment, ...Assignment[]] = [first, ...others];
    await this.run({ name: 'setParameterValues', parameterValues, uniqueKey: `set ${first[0]}` });
  }
}
