// A network mode, antenna or band lock. It is kept only if the line comes back with it.
import {
  ModemError,
  OPERATION_POLL_MS,
  orNull,
  radioNow,
  radioOffers,
  radioShows,
  SECOND,
  signalLevelOf,
  type LineReading,
  type ModemSettings,
  type RadioEdit,
} from '@modem/core';
import { converge, type Goal } from './converge';
import { requirePart, type Procedure, type Step } from './step';

const POLL_MS = 5 * SECOND;
/** For this long after a write, a line that is online may be the one that is about to drop. */
const TAKES_EFFECT_MS = 20 * SECOND;
const MAX_UNDOS = 4;
/** A quarter of an hour of looking. Time in which nobody looked does not count. */
const MAX_MISSES = 90;

interface Seen {
  settings: ModemSettings;
  line: LineReading;
}

const look = async ({ deps: { driver } }: Step): Promise<Seen> => ({
  settings: await driver.readSettings(),
  line: requirePart(await driver.read(['line']), 'line'),
});

/** The job outlasts its limit, since only it can put the old setting back. */
function unseen(step: Step): void {
  if (step.overdueMs < 0) return step.wait('away', POLL_MS);
  if (++step.job.misses >= MAX_MISSES) return step.end('unknown', 'silent');
  step.wait('settling', OPERATION_POLL_MS);
}

async function undo(step: Step, was: RadioEdit, { settings, line }: Seen): Promise<void> {
  const { count = 0, lastAt = -Infinity } = step.job.sends.undo ?? {};
  if (radioShows(settings, was)) {
    if (line.online || step.overdueMs >= 0) return step.end('failed', 'undone');
  } else if (step.now - lastAt >= TAKES_EFFECT_MS) {
    if (count >= MAX_UNDOS) return step.end('failed', 'undo-failed');
    await step.send('undo', { type: 'setting', edit: was });
  }
  step.wait('undoing', POLL_MS);
}

export function radioProcedure({ edit }: { edit: RadioEdit }): Procedure {
  const unmet: Goal = {
    key: 'change',
    status: 'unmet',
    moved: false,
    command: { type: 'setting', edit },
  };
  return {
    async begin(step) {
      const { settings, line } = await look(step);
      const was = settings.features.includes(edit.type) && radioNow(settings, edit.type);
      if (!was) throw new ModemError('unsupported', 'this modem does not let that be changed');
      if (!radioOffers(settings, edit)) throw new ModemError('rejected', 'the modem lacks that');
      if (radioShows(settings, edit)) return step.succeed();
      const wasOnline = line.online !== false;
      step.operation.result.radio = { was, wasOnline, before: signalLevelOf(line), after: null };
      return converge(step, [unmet]);
    },

    async follow(step) {
      const seen = await orNull(look(step));
      if (!seen) return unseen(step);
      const radio = step.operation.result.radio!;
      if (step.job.sends.undo) return undo(step, radio.was, seen);
      const shown = radioShows(seen.settings, edit);
      if (shown === false) return converge(step, [unmet]);

      if (step.now - step.lastSentMs < TAKES_EFFECT_MS) return step.wait('waiting', POLL_MS);
      if (!seen.line.online) {
        if (step.overdueMs < 0) return step.wait('waiting', POLL_MS);
        // The old setting of a line that was already down may be the very fault.
        if (radio.wasOnline) return undo(step, radio.was, seen);
      }
      radio.after = signalLevelOf(seen.line);
      return shown ? step.succeed() : step.end('unknown', 'unverifiable');
    },
  };
}
