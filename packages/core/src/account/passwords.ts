import { z } from 'zod';
import { languageSchema } from '../text';
import { phoneIdSchema, usernameSchema } from './schemas';

export const MIN_ACCOUNT_PASSWORD = 8;
export const accountPasswordSchema = z
  .string()
  .min(MIN_ACCOUNT_PASSWORD, `must have at least ${MIN_ACCOUNT_PASSWORD} characters`)
  .max(256);

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1).max(256),
  password: accountPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const codeRequestSchema = z.object({
  username: usernameSchema,
  language: languageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const RECOVERY_CODE_DIGITS = 8;

export const recoverySchema = z.object({
  username: usernameSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${RECOVERY_CODE_DIGITS}}$`), `must be ${RECOVERY_CODE_DIGITS} digits`),
  password: accountPasswordSchema,
  phoneId: phoneIdSchema.optional(),
});
export type Recovery = z.infer<typeof recoverySchema>;
