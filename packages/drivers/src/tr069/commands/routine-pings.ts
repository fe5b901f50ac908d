// Pings that wake no modem: one report starts them, and the next brings their result.
import { SECOND, type PingRound } from '@modem/core';
import { findDevices } from '../managed-modem';
import { STATE, TESTS } from '../mapping/diagnostics';
import type { Nbi } from '../nbi';
import { queueTask } from '../tasks';
import { child, number, rootOf, text, type Branch } from '../tree';

/**
 * A modem goes on showing its last result, so a new round is told from it by having the other of
 * these counts. No test of a customer's uses either.
 */
const COUNTS = [10, 9] as const;
/** One report and some slack. */
const EXPIRY_S = 6 * 60;

async function findPingTests(nbi: Nbi, ids: readonly string[]): Promise<[string, Branch][]> {
  return (await findDevices(nbi, ids, TESTS.ping)).flatMap((device): [string, Branch][] => {
    const test = TESTS.ping.map((path) => child(rootOf(device), path)).find(Boolean);
    return test ? [[String(device._id), test]] : [];
  });
}

const sentIn = (test: Branch): number =>
  (number(test, 'SuccessCount') ?? 0) + (number(test, 'FailureCount') ?? 0);

/** Gives how many pings each modem was asked for. One that is in the middle of a ping is left alone. */
export async function askForPings(
  nbi: Nbi,
  ids: readonly string[],
  host: string,
): Promise<Map<string, number>> {
  const asked = new Map<string, number>();
  for (const [id, test] of await findPingTests(nbi, ids)) {
    if (text(test, STATE) === 'Requested') continue;
    const count = sentIn(test) === COUNTS[0] ? COUNTS[1] : COUNTS[0];
    const { path } = test;
    await queueTask(
      nbi,
      id,
      {
        name: 'setParameterValues',
        parameterValues: [
          [`${path}.Host`, host],
          [`${path}.NumberOfRepetitions`, count],
          [`${path}.Timeout`, SECOND],
          [`${path}.${STATE}`, 'Requested'],
        ],
        uniqueKey: 'routine pings',
      },
      EXPIRY_S,
    );
    asked.set(id, count);
  }
  return asked;
}

/** Each modem's last finished round. One with no answer at all shows only that the host ignores pings. */
export async function readPings(nbi: Nbi, ids: readonly string[]): Promise<Map<string, PingRound>> {
  const rounds = new Map<string, PingRound>();
  for (const [id, test] of await findPingTests(nbi, ids)) {
    const [answered, ms] = [number(test, 'SuccessCount'), number(test, 'AverageResponseTime')];
    if (!/^Complete/i.test(text(test, STATE) ?? '') || !answered || ms === null) continue;
    rounds.set(id, { sent: sentIn(test), lost: sentIn(test) - answered, ms });
  }
  return rounds;
}
