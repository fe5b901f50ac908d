import { z } from 'zod';

/** The one list of languages, each under its own name. Tables of words are typed by it. */
export const LANGUAGE_NAMES = { en: 'English', it: 'Italiano' };
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const languageSchema = z.enum(LANGUAGES);

export const byLanguage = <Value>(make: (language: Language) => Value): Record<Language, Value> =>
  Object.fromEntries(LANGUAGES.map((each) => [each, make(each)])) as Record<Language, Value>;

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
