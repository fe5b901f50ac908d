// A restart and a firmware update are sent at most once, whatever happens to the reply.
import {
  CLOSE_WATCH_MS,
  OPERATION_POLL_MS,
  orNull,
  OWN_RESTART_WITHIN_MS,
  partObservedMs,
  SECOND,
  STABLE_UPTIME_MS,
  uptimeRestarted,
  type Command,
  type ModemError,
  type Reading,
} from '@modem/core';
import type { Uptime } from './job';
import { requirePart, type Procedure, type Step } from './step';

const KEY = 'modem';
/** Less than usual, since one clock stamps both readings and a restart may follow another. */
const JITTER_S = 10;

function uptimeIn(reading: Reading, nowMs: number): Uptime {
  return {
    at: partObservedMs(reading, 'modem') || nowMs,
    modemS: reading.modem?.uptimeS ?? null,
    sessionS: reading.line?.sessionUptimeS ?? null,
  };
}

/** Whether a counter of seconds has started again since the command; null if it is not reported. */
function hasReset(step: Step, now: Uptime, counter: 'modemS' | 'sessionS'): boolean | null {
  const before = step.job.uptime;
  const [was, is] = [before?.[counter] ?? null, now[counter]];
  if (!before || was === null || is === null) return null;
  const withinS = (step.now - step.sentMs) / SECOND + JITTER_S;
  return uptimeRestarted(was, is, (now.at - before.at) / SECOND, { withinS, jitterS: JITTER_S });
}

async function sendOnce(step: Step, before: Reading, command: Command): Promise<void> {
  step.job.uptime = uptimeIn(before, step.now);
  step.operation.result.serial = before.modem?.serial;
  await step.send(KEY, command);
  if (step.job.refusal) {
    // It was refused outright, so the modem must not be shown as restarting.
    step.operation.sentAt = null;
    return step.end('failed', step.job.refusal);
  }
  step.wait('waiting', OPERATION_POLL_MS);
}

async function readUptime(step: Step): Promise<Reading> {
  const reading = await step.deps.driver.read(['modem']);
  // A modem that withholds its details says why when it is asked to restart.
  if (reading.parts.modem?.absent === 'refused') return reading;
  if (requirePart(reading, 'modem').uptimeS !== null) return reading;
  return { ...reading, line: (await step.deps.driver.read(['line'])).line };
}

export const restartProcedure: Procedure = {
  async begin(step) {
    await sendOnce(step, await readUptime(step), { type: 'restart' });
  },

  async follow(step) {
    const asked = readUptime(step);
    const direct = await orNull(asked);
    const reading = direct ?? (await step.witnessed('modem'));
    const uptime = reading && uptimeIn(reading, step.now);
    const reset = uptime && hasReset(step, uptime, 'modemS');
    if (uptime && reset) {
      const startedMs = step.now - (uptime.modemS ?? 0) * SECOND;
      return startedMs - step.sentMs > OWN_RESTART_WITHIN_MS
        ? step.end('unknown', 'unverifiable')
        : step.succeed();
    }
    if (!direct || !uptime) {
      // A modem that turns our login away is not silent. A killed app leaves its own seat taken.
      const turnedAway = await asked.then(
        () => false,
        ({ code }: ModemError) => code.startsWith('login-'),
      );
      return step.missed('away', OPERATION_POLL_MS, turnedAway ? 'unknown' : 'failed');
    }

    // Older firmware has no uptime: going silent and dialling anew together stand in for it.
    const { wentAway, sends } = step.job;
    const redialled = wentAway && sends[KEY]?.accepted && hasReset(step, uptime, 'sessionS');
    if (reset === null && redialled) return step.succeed();
    // A command that nobody saw arrive, as when its sender died, would have taken effect by now.
    const lost =
      !sends[KEY]?.accepted && reset === false && step.now - step.sentMs >= CLOSE_WATCH_MS;
    if (step.overdueMs < 0 && !lost) return step.wait('waiting', OPERATION_POLL_MS);
    if (reset === null) return step.end('unknown', 'unverifiable');
    step.end('failed', 'not-applied');
  },
};

export function firmwareProcedure({ version }: { version: string }): Procedure {
  return {
    async begin(step) {
      const reading = await step.deps.driver.read(['modem']);
      const before = requirePart(reading, 'modem').firmware;
      step.operation.result.firmware = { before, after: before };
      // This is what makes Retry safe after an update whose end nobody saw.
      if (before === version) return step.succeed();
      if (before === null) return step.end('failed', 'unsupported');
      await sendOnce(step, reading, { type: 'firmware', file: step.job.file });
    },

    async follow(step) {
      const { driver } = step.deps;
      // Asked first, since waking the modem can make an ACS order a failed download again.
      if (await orNull(driver.firmwareFailure())) return step.end('failed', 'not-applied');
      const direct = await orNull(driver.read(['modem']));
      const reading = direct?.modem ? direct : await step.witnessed('modem');
      const before = step.operation.result.firmware?.before ?? null;
      const after = reading?.modem?.firmware;
      if (after && after !== before) {
        step.operation.result.firmware = { before, after };
        return step.succeed();
      }
      if (!direct?.modem?.firmware) return step.missed('away', OPERATION_POLL_MS, 'unknown');

      const uptime = uptimeIn(direct, step.now);
      const rolledBack =
        hasReset(step, uptime, 'modemS') && (uptime.modemS ?? 0) * SECOND > STABLE_UPTIME_MS;
      if (rolledBack || step.overdueMs >= 0) {
        return step.end('failed', 'not-applied');
      }
      step.wait('waiting', OPERATION_POLL_MS);
    },
  };
}
