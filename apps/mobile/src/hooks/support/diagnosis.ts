import { ALL_PARTS, lineRoutes, SECOND, type Line, type Snapshot } from '@modem/core';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { api } from '@/services/backend/api';
import { reportUnexpected } from '@/services/backend/errors';
import { lanDriver } from '@/services/line/lan-link';
import { currentSnapshot, readRemotely } from '@/services/line/readings';

const DNS_CHECK_MS = 5 * SECOND;
const PARTS = ALL_PARTS.filter((part) => part !== 'usb');

type CheckName = 'modem' | 'network' | 'dns';
type CheckState = 'active' | 'done' | 'failed';

export interface CheckProgress {
  checks: { name: CheckName; state: CheckState }[];
  /** Null until a fresh reading has come. */
  snapshot: Snapshot | null;
}

const passOver = (error: unknown): void => reportUnexpected(error, 'check the line');

/** Runs every check that has a route, all at once. With none, gives what was last known. */
export async function checkLine(
  { id, managed }: Line,
  onProgress: (progress: CheckProgress) => void,
): Promise<Snapshot | null> {
  const mode = useModeStore.getState();
  const states = new Map<CheckName, CheckState>();

  function report(): void {
    const fresh = states.get('modem') === 'done' || states.get('network') === 'done';
    const checks = [...states].map(([name, state]) => ({ name, state }));
    onProgress({ checks, snapshot: fresh ? currentSnapshot() : null });
  }
  async function run(name: CheckName, work: Promise<unknown>): Promise<void> {
    states.set(name, 'active');
    try {
      await work;
      states.set(name, 'done');
    } catch (error) {
      passOver(error);
      states.set(name, 'failed');
    }
    report();
  }

  const remote = mode.backend !== 'down';
  const params = { id };
  const running = [
    readsLocally(mode) && run('modem', lanDriver(id).read(PARTS)),
    remote && run('network', readRemotely(id, 'now')),
    remote &&
      managed &&
      run('dns', api(lineRoutes.checkDns, { params }, { timeoutMs: DNS_CHECK_MS })),
  ];
  report();
  await Promise.all(running);
  // The backend may have judged the line before the look-up had its answer.
  if (managed && states.get('network') === 'done') await readRemotely(id, 'never').catch(passOver);
  return currentSnapshot();
}
