import { z } from 'zod';
import {
  accountKindSchema,
  accountPasswordSchema,
  lanDriverKindSchema,
  phoneNumberSchema,
  usernameSchema,
} from '../account';
import { apiErrorSchema } from '../api';
import { instantSchema } from '../time';

const text = (max: number): z.ZodString => z.string().min(1).max(max);

export const newAccountSchema = z.object({
  username: usernameSchema,
  kind: accountKindSchema,
  displayName: text(128),
  contactNumber: phoneNumberSchema.nullable().default(null),
  password: accountPasswordSchema,
});

/** What an operator records of a line's modem. */
export const modemDetailsSchema = z.object({
  acsId: text(256).nullable().default(null),
  modemSerial: text(128).nullable().default(null),
  lanUrl: z
    .url({ protocol: /^https?$/, error: 'must be an address such as http://192.168.178.1:49000' })
    .max(256)
    .refine((url) => !url.includes('@'), 'must not hold a login')
    .overwrite((url) => url.replace(/\/$/, ''))
    .nullable()
    .default(null),
  lanDriver: lanDriverKindSchema.nullable().default(null),
  lanUsername: text(128).nullable().default(null),
  lanPassword: text(128).nullable().default(null),
});
export type ModemDetails = z.infer<typeof modemDetailsSchema>;

const option = z.stringbool().default(false);
export const importOptionsSchema = z.object({
  dryRun: option,
  /** A line may go to another username, which deletes its data. */
  allowNewOwners: option,
  /** Shops that the file lacks may be removed. */
  allowRemovals: option,
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** One line of an import's answer. The last is its `counts` or its `error`. */
export const importEventSchema = z.union([
  z.object({ stage: z.string(), done: z.number(), total: z.number() }),
  z.object({ counts: z.record(z.string(), z.number()), ignoredColumns: z.array(z.string()) }),
  z.object({ error: apiErrorSchema }),
]);
export type ImportEvent = z.infer<typeof importEventSchema>;

/** Names the person or program behind a call of the operator's API, for its list of actions. */
export const AGENT_HEADER = 'x-operator-agent';
export const ACTION_PAGE_SIZE = 100;

export const operatorActionSchema = z.object({
  id: z.int(),
  at: instantSchema,
  method: z.string(),
  url: z.string(),
  address: z.string(),
  agent: z.string().nullable(),
  /** Null: the call was not answered, or not yet. */
  status: z.int().nullable(),
});
