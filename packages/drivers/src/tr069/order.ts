// A modem behind carrier NAT cannot be woken. It is read from its last report, and what is asked of
// it waits in the ACS for its next one.
import { MINUTE, REPORT_WAIT_MS, SECOND, type Clock, type ModemErrorCode } from '@modem/core';
import type { ModemDriver } from '../driver';
import { queueBlock } from './commands/block';
import { createRemoteDriver } from './driver';
import { ManagedModem } from './managed-modem';
import { UPTIME_PATHS } from './mapping/modem';
import type { Nbi } from './nbi';
import { lastSessionAt, queueTask, taskFault, withdraw, type QueuedTask, type Task } from './tasks';
import { child, readAt, type Branch } from './tree';

export interface Delivery {
  /** When the modem's last session began. */
  atMs: number;
  /** Why the modem refused one of the commands, if it did. */
  refusal: ModemErrorCode | null;
}

/** The commands of one operation. All its state is in the ACS, so any instance can pick it up. */
export interface Order {
  /** Its `execute` resolves once the command is queued. */
  driver: ModemDriver;
  lastReportMs(): Promise<number | null>;
  /** Null until a session that began after `sinceMs` has taken every command. */
  delivery(sinceMs: number): Promise<Delivery | null>;
  /** False if that came too late: the modem is taking the commands, or has reported since `sinceMs`. */
  withdraw(sinceMs?: number): Promise<boolean>;
}

/** Longer than the wait, so that a task is withdrawn by us and never vanishes unseen. */
const EXPIRY_MS = REPORT_WAIT_MS + MINUTE;

class ReportingModem extends ManagedModem {
  /** Commands pause only so that the ACS reads the modem again, and are best queued together. */
  override readonly clock: Clock = { now: () => this.nbi.clock.now(), sleep: async () => {} };

  constructor(
    nbi: Nbi,
    id: string,
    private readonly prefix: string,
  ) {
    super(nbi, id);
  }

  override refresh(paths: readonly string[]): Promise<Branch> {
    return this.cached([...UPTIME_PATHS, ...paths]);
  }

  override run(task: Task): Promise<QueuedTask> {
    const own = { ...task, uniqueKey: this.prefix + task.uniqueKey };
    return queueTask(this.nbi, this.id, own, EXPIRY_MS / SECOND);
  }

  /** The ACS skips a read in the session that wrote the value. */
  override async reread(paths: [string, ...string[]]): Promise<undefined> {
    await this.readLater(paths, EXPIRY_MS);
  }
}

function reportingDriver(modem: ReportingModem): ModemDriver {
  const driver = createRemoteDriver(modem);
  return {
    ...driver,
    scanNeighbours: undefined,
    // The cache can hold one that was only written.
    readPassphrases: async () => ({}),
    execute(command) {
      return command.type === 'block' && command.blocked
        ? queueBlock(modem, [command.mac, ...(command.others ?? [])])
        : driver.execute(command);
    },
  };
}

export function createOrder(nbi: Nbi, device: string, name: string): Order {
  const prefix = `${name}: `;
  const modem = new ReportingModem(nbi, device, prefix);

  async function waitingTasks(): Promise<string[]> {
    const tasks = await nbi.find('tasks', { device }, ['uniqueKey']);
    return tasks.flatMap(({ _id, uniqueKey }) =>
      `${uniqueKey}`.startsWith(prefix) ? `${_id}` : [],
    );
  }

  async function withdrawAll(taskIds: string[]): Promise<boolean> {
    for (const id of taskIds) if ((await withdraw(nbi, id)) !== 'withdrawn') return false;
    return true;
  }

  return {
    driver: reportingDriver(modem),

    async lastReportMs() {
      const root = await modem.refresh([]);
      return readAt(UPTIME_PATHS.map((path) => child(root, path)).find(Boolean));
    },

    async delivery(sinceMs) {
      const atMs = await lastSessionAt(nbi, device);
      if (atMs === null || atMs < sinceMs) return null;
      const left = await waitingTasks();
      const faults = await Promise.all(left.map((id) => taskFault(nbi, device, id)));
      if (faults.includes(null) || !(await withdrawAll(left))) return null;
      return { atMs, refusal: faults[0]?.code ?? null };
    },

    async withdraw(sinceMs = Infinity) {
      if (((await lastSessionAt(nbi, device)) ?? 0) > sinceMs) return false;
      const left = await waitingTasks();
      return left.length > 0 && withdrawAll(left);
    },
  };
}
