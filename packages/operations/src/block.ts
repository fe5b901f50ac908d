import { orNull } from '@modem/core';
import { converge, notAnswering } from './converge';
import type { Procedure, Step } from './step';

export function blockProcedure({ mac, blocked }: { mac: string; blocked: boolean }): Procedure {
  const pursue = (step: Step, isBlocked: boolean): Promise<void> =>
    converge(step, [
      {
        key: mac,
        status: isBlocked === blocked ? 'met' : 'unmet',
        moved: false,
        command: { type: 'block', mac, blocked },
      },
    ]);

  return {
    begin: async (step) => pursue(step, await step.deps.driver.readBlocked(mac)),
    async follow(step) {
      const isBlocked = await orNull(step.deps.driver.readBlocked(mac));
      return isBlocked === null ? notAnswering(step) : pursue(step, isBlocked);
    },
  };
}
