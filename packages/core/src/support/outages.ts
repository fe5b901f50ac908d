import { z } from 'zod';
import { areaOutageSchema } from '../line';
import { languageSchema } from '../text';
import { instantSchema } from '../time';

export const outageStatusSchema = z.object({
  outage: areaOutageSchema.extend({ smsRequested: z.boolean() }).nullable(),
  /** Where the SMS goes. Null: the account has no number, so none can be asked for. */
  contactNumber: z.string().nullable(),
  /** Whether the operator has a gateway to send it by. */
  smsOffered: z.boolean(),
});
export type OutageStatus = z.infer<typeof outageStatusSchema>;

export const smsChoiceSchema = z.object({
  wanted: z.boolean(),
  language: languageSchema.default('en'),
});
export type SmsChoice = z.infer<typeof smsChoiceSchema>;

/** An outage that is active, or whose messages have not all gone out. */
export const outageOverviewSchema = areaOutageSchema.extend({
  resolvedAt: instantSchema.nullable(),
  smsPending: z.int(),
});
export type OutageOverview = z.infer<typeof outageOverviewSchema>;
