import { z } from 'zod';
import { guideSchema } from '../content';
import { areaOutageSchema, verdictSchema } from '../line';
import { instantSchema } from '../time';
import { diagnosisSchema, lineServiceSchema, selfFixSchema } from './diagnosis';
import { ticketSchema } from './tickets';

export const QUESTION_LENGTH = 500;
export const MAX_GUESSES = 3;

/** The app's screens that need no choice made first, by their paths. */
export const assistantScreenSchema = z.enum([
  '/modem',
  '/modem/activity',
  '/modem/backups',
  '/modem/checkup',
  '/modem/coverage',
  '/modem/details',
  '/modem/devices',
  '/modem/floor-plan',
  '/modem/guest',
  '/modem/line',
  '/modem/line-history',
  '/modem/line-tests',
  '/modem/managed-wifi',
  '/modem/mobile',
  '/modem/people',
  '/modem/ports',
  '/modem/qr',
  '/modem/repeaters',
  '/modem/signal',
  '/modem/timeline',
  '/modem/usb',
  '/modem/voice',
  '/modem/wifi',
  '/more/alerts',
  '/more/guides',
  '/more/password',
  '/more/privacy',
  '/more/scan',
  '/more/services',
  '/more/settings',
  '/more/shops',
  '/more/terms',
  '/support/diagnose',
  '/support/new-report',
  '/support/outages',
  '/support/reports',
  '/support/tv',
]);
export type AssistantScreen = z.infer<typeof assistantScreenSchema>;

const guessSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fix'), fix: selfFixSchema, service: lineServiceSchema }),
  z.object({ kind: z.literal('guide'), guide: guideSchema }),
  z.object({ kind: z.literal('screen'), screen: assistantScreenSchema }),
]);
export type AssistantGuess = z.infer<typeof guessSchema>;

/** The app words each answer, in the customer's language. */
export const assistantAnswerSchema = z.discriminatedUnion('kind', [
  ...guessSchema.options,
  z.object({
    kind: z.literal('diagnosis'),
    diagnosis: diagnosisSchema,
    verdict: verdictSchema,
    /** False: nothing was found out after the question, and these are as of `foundAt`. */
    checked: z.boolean(),
    foundAt: instantSchema.nullable(),
  }),
  z.object({ kind: z.literal('outage'), outage: areaOutageSchema.nullable() }),
  z.object({ kind: z.literal('reports'), open: z.array(ticketSchema) }),
  z.object({
    kind: z.enum(['greeting', 'thanks', 'technician', 'no-tv', 'unknown']),
    /** With `unknown`, what the question may have meant, likeliest first. */
    guesses: z.array(guessSchema).optional(),
  }),
]);
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;
