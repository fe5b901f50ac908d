import { z } from 'zod';

export const culpritSchema = z.enum([
  'none',
  'device',
  'wifi',
  'repeater',
  'modem',
  'line',
  'operator',
  'unknown',
]);
export type Culprit = z.infer<typeof culpritSchema>;

export const verdictSchema = z.object({ culprit: culpritSchema });
export type Verdict = z.infer<typeof verdictSchema>;
