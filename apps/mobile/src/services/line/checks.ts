// For whatever says "checked" or stores a result: only readings taken after it began count.
import { ALL_PARTS, isLineOffline } from '@modem/core';
import type { PartName, Reading, Snapshot } from '@modem/core';
import { liveValue } from './claims';
import type { DnsCheck } from './dns-check';
import type { LanLink } from './lan-link';
import type { LanPolling } from './lan-polling';
import { readsLocally } from './mode';
import type { Picture } from './picture';
import type { RemotePolling } from './remote-polling';
import type { Scope } from './scope';

const EXAMINED = ALL_PARTS.filter((part) => part !== 'usb');

type CheckName = 'modem' | 'network' | 'dns';
type CheckState = 'active' | 'done' | 'failed';

export interface CheckProgress {
  checks: { name: CheckName; state: CheckState }[];
  /** Null until there is a new verdict. */
  snapshot: Snapshot | null;
}

export interface Checks {
  /**
   * Reads parts on the LAN, and through the backend too unless that was enough. One that neither
   * gives is null.
   */
  read(parts: readonly PartName[], isEnough?: (reading: Reading) => boolean): Promise<Reading>;
  /** Runs every check that has a route, all at once. Null: the line could not be checked. */
  examine(onProgress?: (progress: CheckProgress) => void): Promise<Snapshot | null>;
}

interface Routes {
  link: LanLink;
  lan: LanPolling;
  remote: RemotePolling;
  dns: DnsCheck;
  /** The picture without anything that was observed before a moment. */
  pictureSince(sinceMs: number): Picture;
}

export function createChecks(
  scope: Scope,
  { link, lan, remote, dns, pictureSince }: Routes,
): Checks {
  const { clock, line, backend } = scope;

  async function read(
    parts: readonly PartName[],
    isEnough = (reading: Reading): boolean => parts.every((part) => reading[part]),
  ): Promise<Reading> {
    const beganMs = clock.now();
    await link.probed();
    await lan.read(parts);
    const { present } = pictureSince(beganMs);
    if (!line.managed || isEnough(present)) return present;
    await scope.quietly(remote.wake(beganMs), 'wake the modem');
    return pictureSince(beganMs).present;
  }

  const examine: Checks['examine'] = async (onProgress) => {
    const beganMs = clock.now();
    const states = new Map<CheckName, CheckState>();

    function found(): Snapshot | null {
      const { present, claims } = pictureSince(beganMs);
      const verdict = liveValue(claims.verdict);
      return verdict && { ...present, verdict };
    }
    function report(): void {
      const checks = [...states].map(([name, state]) => ({ name, state }));
      onProgress?.({ checks, snapshot: found() });
    }
    async function run(name: CheckName, work: Promise<boolean>): Promise<void> {
      states.set(name, 'active');
      states.set(name, (await scope.quietly(work, 'check the line')) ? 'done' : 'failed');
      report();
    }
    async function readAtHome(): Promise<boolean> {
      await lan.read(EXAMINED);
      return readsLocally(link.store.getState()) && link.store.getState().lostMs === null;
    }

    await link.probed();
    if (!readsLocally(link.store.getState())) void link.probe();
    const knownLine = pictureSince(-Infinity).present.line;
    const canResolve = line.managed && !(knownLine && isLineOffline(knownLine));
    const running = [
      readsLocally(link.store.getState()) && run('modem', readAtHome()),
      run(
        'network',
        remote.wake(beganMs).then(() => true),
      ),
      canResolve &&
        backend.state.getState() !== 'down' &&
        run(
          'dns',
          dns.run().then(() => found()?.verdict.unchecked.includes('dns') !== true),
        ),
    ];
    report();
    await Promise.all(running);
    if (!found()) await link.probed();
    return found();
  };

  return { read, examine };
}
