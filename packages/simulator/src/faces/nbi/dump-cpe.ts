import { SECOND, type Clock } from '@modem/core';
import { child, childNames, isNode, rootOf, type ParameterNode } from '@modem/drivers/tr069';
import type { Cpe } from './cpe';

const REBOOT_MS = 20 * SECOND;
const RUNNING_TIME = /^(Up[Tt]ime|X_HW_Uptime|LastChange|LastConnectTime|ShowtimeStart)$/;
const PASSPHRASE = /Passphrase|PreSharedKey/;
/** The leaves of a new row in any vendor's list of blocked devices. */
const BLANK_ROW = {
  PhysAddress: '',
  MACAddress: '',
  AccessPolicy: '',
  Enable: false,
  Enabled: false,
};

/** The leaves that count seconds, which must run on or the modem would seem to keep restarting. */
function findTimers(node: ParameterNode): [leaf: ParameterNode, seconds: number][] {
  return childNames(node).flatMap((name) => {
    const inner = node[name];
    if (!isNode(inner)) return [];
    const seconds = inner._value;
    const runs = RUNNING_TIME.test(name) && typeof seconds === 'number' && seconds > 0;
    return runs ? [[inner, seconds] as [ParameterNode, number]] : findTimers(inner);
  });
}

/** A real modem's parameters as a modem. It measures nothing, so its speed tests and pings fail. */
export function createDumpCpe(dump: ParameterNode, clock: Clock): Cpe {
  const nodeAt = (path: string): ParameterNode => child(rootOf(dump), path)?.node ?? {};
  let timers = findTimers(dump);
  let startedAt = clock.now();
  let runningAt = startedAt;

  function reboot(): void {
    startedAt = clock.now();
    runningAt = startedAt + REBOOT_MS;
    timers = timers.map(([leaf]) => [leaf, 0]);
  }

  return {
    identity: () => (isNode(dump._deviceId) ? dump._deviceId : {}),
    reachable: () => clock.now() >= runningAt,
    takesCalls: () => true,
    bootedAt: () => startedAt,
    tree() {
      const elapsedS = Math.floor((clock.now() - startedAt) / SECOND);
      for (const [leaf, seconds] of timers) leaf._value = seconds + elapsedS;
      return dump;
    },
    set(assignments) {
      for (const [path, value] of assignments) {
        const ended = /Neighbo|WIFI/.test(path) ? 'Complete' : 'Error_Other';
        const kept = path.endsWith('.DiagnosticsState') ? ended : value;
        nodeAt(path)._value = PASSPHRASE.test(path) ? '' : kept;
      }
      return undefined;
    },
    addRow(path) {
      const table = nodeAt(path);
      const leaves = Object.entries(BLANK_ROW).map(([name, _value]) => [
        name,
        { _value, _type: `xsd:${typeof _value}`, _writable: true },
      ]);
      table[Math.max(0, ...childNames(table).map(Number)) + 1] = Object.fromEntries(leaves);
    },
    deleteRow(path) {
      const dot = path.lastIndexOf('.');
      delete nodeAt(path.slice(0, dot))[path.slice(dot + 1)];
    },
    reboot,
    install(version) {
      for (const root of childNames(dump)) {
        nodeAt(`${root}.DeviceInfo.SoftwareVersion`)._value = version;
      }
      reboot();
      return undefined;
    },
    installFailed: () => false,
  };
}
