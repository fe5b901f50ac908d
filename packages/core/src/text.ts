import { z } from 'zod';

export const languageSchema = z.enum(['en', 'it']);
export type Language = z.infer<typeof languageSchema>;

export const MAX_HOST_NAME_LENGTH = 253;

/** Lower case with no accents, so that "forli" finds "Forlì". */
export const foldForSearch = (text: string): string =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** PostgreSQL can store no NUL, and no published text needs a control character. */
export const lineOfText = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1)
    .max(max)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters');
