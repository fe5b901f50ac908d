import { z } from 'zod';
import { accountKindSchema, lanDriverKindSchema } from '../account';
import { apiErrorSchema } from '../api';

const text = (max: number): z.ZodString => z.string().min(1).max(max);

export const usernameSchema = text(128).trim().toLowerCase().min(1);
export const accountPasswordSchema = z.string().min(8, 'must have at least 8 characters').max(256);

/** Text, so that leading zeros stay. Spacing and punctuation are dropped. */
export const phoneNumberSchema = text(32)
  .overwrite((number) => number.replace(/[\s()/-]/g, ''))
  .regex(/^\+?\d{4,20}$/, 'must be a phone number, such as 0255501234 or +390255501234');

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
