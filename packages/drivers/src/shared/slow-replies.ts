import { ModemError, orNull } from '@modem/core';
import { hasCode } from './failures';

/** For the request that shows whether a modem is still there, which it answers at once if so. */
export const SIGN_OF_LIFE_MS = 2000;
/** A modem that leaves more requests in a row unanswered is not answering, whatever else it does. */
const MAX_IN_A_ROW = 2;

/** One request went unanswered by a modem that is still there. */
export class SlowReply extends ModemError {
  constructor(what: string) {
    super('busy', `${what} took too long`);
  }
}

export type Patience = <T>(what: string, reply: Promise<T>) => Promise<T>;

/** Tells one slow reply, which loses only what it held, from a silent modem. For reads alone. */
export function createPatience(signOfLife: () => Promise<unknown>): Patience {
  let inARow = 0;
  return async (what, reply) => {
    try {
      const answer = await reply;
      inARow = 0;
      return answer;
    } catch (error) {
      inARow = hasCode(error, 'no-answer') ? inARow + 1 : 0;
      if (inARow === 0 || inARow > MAX_IN_A_ROW) throw error;
      throw (await orNull(signOfLife().then(() => new SlowReply(what)))) ?? error;
    }
  };
}
