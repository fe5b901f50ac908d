// A redial is sent at most once, and is done when the line is online on a new session.
import { hasRedialled, orNull } from '@modem/core';
import { QUICK_POLL_MS, requirePart, type Procedure } from './step';

export const reconnectProcedure: Procedure = {
  async begin(step) {
    const before = requirePart(await step.deps.driver.read(['line']), 'line');
    step.job.wentAway = before.online === false;
    await step.send('session', { type: 'reconnect' });
    if (step.job.refusal) return step.end('failed', step.job.refusal);
    step.wait('waiting', QUICK_POLL_MS);
  },

  async follow(step) {
    const reading = await orNull(step.deps.driver.read(['line']));
    if (!reading?.line) return step.missed('away', QUICK_POLL_MS, 'unknown');
    step.job.wentAway ||= reading.line.online === false;
    // Where the session has no age, having been offline stands in for it.
    const redialled = hasRedialled(reading, step.sentMs);
    if (redialled ?? step.job.wentAway) return step.succeed();
    if (step.overdueMs < 0) return step.wait('waiting', QUICK_POLL_MS);
    if (redialled === null) return step.end('unknown', 'unverifiable');
    step.end('failed', 'not-applied');
  },
};
