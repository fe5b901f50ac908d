import { blockAddresses, ModemError, orNull, type BlockRequest } from '@modem/core';
import { converge, notAnswering, type Goal } from './converge';
import type { Procedure, Step } from './step';

/** One goal for each of the device's addresses that the modem can act on. */
async function readGoals(step: Step, request: BlockRequest): Promise<Goal[]> {
  const { blocked } = request;
  const goals: Goal[] = [];
  const unaddressed: string[] = [];
  for (const mac of blockAddresses(request)) {
    const read = step.deps.driver.readBlocked(mac);
    const isBlocked = await orNull(read, ({ code }) => code === 'no-address');
    if (isBlocked === null) unaddressed.push(mac);
    else {
      const met = isBlocked === blocked;
      goals.push({
        key: mac,
        status: met ? 'met' : 'unmet',
        moved: met && mac in step.job.sends,
        command: { type: 'block', mac, blocked },
      });
    }
  }
  if (goals.length === 0) throw new ModemError('no-address', 'the device has no IP address');
  step.operation.result.unaddressed = unaddressed;
  return goals;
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
