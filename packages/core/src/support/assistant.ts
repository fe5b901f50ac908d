import { z } from 'zod';
import { guideSchema } from '../content';
import { areaOutageSchema, verdictSchema } from '../line';
import { diagnosisSchema, lineServiceSchema, selfFixSchema } from './diagnosis';
import { ticketSchema } from './tickets';

export const QUESTION_LENGTH = 500;

/** The app words each answer, in the customer's language. */
export const assistantAnswerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('diagnosis'), diagnosis: diagnosisSchema, verdict: verdictSchema }),
  z.object({ kind: z.literal('fix'), fix: selfFixSchema, service: lineServiceSchema }),
  z.object({ kind: z.literal('guide'), guide: guideSchema }),
  z.object({ kind: z.literal('outage'), outage: areaOutageSchema.nullable() }),
  z.object({ kind: z.literal('reports'), open: z.array(ticketSchema) }),
  z.object({ kind: z.enum(['greeting', 'thanks', 'technician', 'no-tv', 'unknown']) }),
]);
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;
