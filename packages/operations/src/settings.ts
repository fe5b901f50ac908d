import {
  ModemError,
  orNull,
  settingProblem,
  settingsShow,
  type ModemSettings,
  type SettingEdit,
} from '@modem/core';
import { converge, notAnswering, type Goal } from './converge';
import type { Procedure, Step } from './step';

function goalsOf(step: Step, edits: SettingEdit[], settings: ModemSettings): Goal[] {
  return edits.map((edit, at) => {
    const [key, shown] = [`edit ${at}`, settingsShow(settings, edit)];
    const status = shown === null ? 'blind' : shown ? 'met' : 'unmet';
    return {
      key,
      status,
      moved: !!shown && key in step.job.sends,
      command: { type: 'setting', edit },
    };
  });
}

/** Ports, fixed addresses and DNS servers. */
export function settingsProcedure({ edits }: { edits: SettingEdit[] }): Procedure {
  return {
    async begin(step) {
      const settings = await step.deps.driver.readSettings();
      const problem = settingProblem(settings, edits);
      if (problem) throw new ModemError(problem === 'unsupported' ? problem : 'rejected', problem);
      return converge(step, goalsOf(step, edits, settings));
    },
    async follow(step) {
      const settings = await orNull(step.deps.driver.readSettings());
      return settings ? converge(step, goalsOf(step, edits, settings)) : notAnswering(step);
    },
  };
}
