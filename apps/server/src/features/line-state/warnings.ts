import { ApiError, isSameWarning, MAX_ACCEPTED_WARNINGS, type Warning } from '@modem/core';
import type { Db } from '../../platform';
import { changeFacts } from './facts';

/** It is one of the line's facts, so that the collector and every phone judge alike. */
export function setWarningAccepted(
  db: Db,
  lineId: string,
  warning: Warning,
  accepted: boolean,
): Promise<void> {
  return changeFacts(db, [lineId], (held) => {
    const others = held.facts.accepted?.filter((one) => !isSameWarning(one, warning)) ?? [];
    if (accepted && others.length >= MAX_ACCEPTED_WARNINGS) {
      throw new ApiError('invalid', `at most ${MAX_ACCEPTED_WARNINGS} warnings can be accepted`);
    }
    held.facts.accepted = accepted ? [...others, warning] : others;
    held.changed = true;
  });
}
