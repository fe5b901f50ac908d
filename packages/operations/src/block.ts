import { blockAddresses, ModemError, orNull, type BlockRequest } from '@modem/core';
import { converge, notAnswering, type Goal } from './converge';
import type { Procedure, Step } from './step';

/** Whether each address is blocked. One that the modem cannot act on is left out. */
async function readAddresses(
  { deps: { driver } }: Step,
  macs: string[],
): Promise<Map<string, boolean>> {
  const list = await driver.readBlockList?.();
  const found = new Map<string, boolean>();
  for (const mac of macs) {
    const isBlocked =
      list?.includes(mac) ??
      (await orNull(driver.readBlocked(mac), ({ code }) => code === 'no-address'));
    if (isBlocked !== null) found.set(mac, isBlocked);
  }
  if (found.size === 0) throw new ModemError('no-address', 'the device has no IP address');
  return found;
}

/** One goal for each command that the addresses need. */
async function readGoals(step: Step, request: BlockRequest): Promise<Goal[]> {
  const { blocked } = request;
  const { result } = step.operation;
  const macs = blockAddresses(request);
  const found = await readAddresses(step, macs);
  const first = new Map(result.addresses?.map(({ mac, before }) => [mac, before]));
  const reads = [...found].map(([mac, after]) => ({ mac, before: first.get(mac) ?? after, after }));
  result.addresses = reads;
  result.unaddressed = macs.filter((mac) => !found.has(mac));

  const batches = step.deps.driver.readBlockList ? [reads] : reads.map((read) => [read]);
  return batches.map((batch) => {
    const key = batch[0]!.mac;
    const [mac, ...others] = batch.filter(({ after }) => after !== blocked).map((read) => read.mac);
    return {
      key,
      status: mac ? 'unmet' : 'met',
      moved: batch.some(({ before, after }) => before !== after),
      command: { type: 'block', mac: mac ?? key, others, blocked },
    };
  });
}

export function blockProcedure(request: BlockRequest): Procedure {
  return {
    begin: async (step) => converge(step, await readGoals(step, request)),
    async follow(step) {
      const goals = await orNull(readGoals(step, request));
      return goals ? converge(step, goals) : notAnswering(step);
    },
  };
}
