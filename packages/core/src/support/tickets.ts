import { z } from 'zod';
import { phoneNumberSchema } from '../account';
import { lineFactsSchema, verdictSchema } from '../line';
import { readingSchema } from '../modem';
import { instantSchema } from '../time';
import { episodeSchema } from '../timeline';
import { diagnosisSchema, lineServiceSchema, selfFixSchema } from './diagnosis';

/** A ticket passes through each in turn. */
export const TICKET_STATES = ['open', 'in_progress', 'scheduled', 'resolved', 'closed'] as const;
export const ticketStateSchema = z.enum(TICKET_STATES);
export type TicketState = z.infer<typeof ticketStateSchema>;

export const nextTicketState = (state: TicketState): TicketState | null =>
  TICKET_STATES[TICKET_STATES.indexOf(state) + 1] ?? null;

/** A fault that returns after it was resolved gets a new ticket. */
export const OPEN_TICKET_STATES: TicketState[] = ['open', 'in_progress', 'scheduled'];
export const isTicketOpen = ({ state }: { state: TicketState }): boolean =>
  OPEN_TICKET_STATES.includes(state);

export const CONTACT_SLOTS = ['any', 'morning', 'afternoon', 'evening'] as const;
export const TICKET_TEXT_LENGTH = 1000;

export const ticketTextSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .max(TICKET_TEXT_LENGTH, 'too-long')
  .regex(/^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u, 'characters');

export const reportFormSchema = z.object({
  service: lineServiceSchema,
  description: ticketTextSchema,
  /** When the customer can take a call. */
  slot: z.enum(CONTACT_SLOTS),
  /** The number to call. With none, an open report keeps its own, or else it is the account's. */
  contactNumber: phoneNumberSchema.or(z.string().trim().length(0)).optional(),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

/** A phone at home can read a modem that the operator cannot. */
const phoneEvidenceSchema = z.object({
  at: instantSchema,
  verdict: verdictSchema,
  /** The steps that did not help. */
  tried: selfFixSchema.nullable(),
});
export type PhoneEvidence = z.infer<typeof phoneEvidenceSchema>;

export const ticketRequestSchema = reportFormSchema.extend({
  /** The caller's own, the same each time that it sends this report. */
  requestId: z.uuid().optional(),
  fromPhone: phoneEvidenceSchema.nullable().default(null),
});
export type TicketRequest = z.infer<typeof ticketRequestSchema>;

const ticketEventSchema = z.object({
  at: instantSchema,
  /** The state that the ticket entered. Null: the customer reported the fault again. */
  state: ticketStateSchema.nullable(),
  text: z.string().nullable(),
  /** These two are there when the customer changed them. */
  slot: reportFormSchema.shape.slot.optional(),
  contactNumber: z.string().optional(),
});

export const ticketSchema = reportFormSchema.extend({
  id: z.string(),
  /** What a customer quotes on the telephone. Later tickets have higher ones. */
  number: z.int(),
  lineId: z.string(),
  /** Null: the account's. */
  contactNumber: z.string().nullish(),
  state: ticketStateSchema,
  /** Oldest first. */
  events: z.array(ticketEventSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;

/** How the line stood when the fault was reported. */
const ticketEvidenceSchema = readingSchema.pick({ modem: true, line: true, parts: true }).extend({
  verdict: verdictSchema,
  diagnosis: diagnosisSchema,
  drops: lineFactsSchema.shape.drops,
  /** The last two weeks' latest episodes, newest first. */
  timeline: z.array(episodeSchema).optional(),
  fromPhone: phoneEvidenceSchema.nullable(),
});
export type TicketEvidence = z.infer<typeof ticketEvidenceSchema>;

export const technicianTicketSchema = ticketSchema.extend({
  lineNumber: z.string(),
  addressLabel: z.string(),
  contactNumber: z.string().nullable(),
  evidence: ticketEvidenceSchema,
});
export type TechnicianTicket = z.infer<typeof technicianTicketSchema>;

export const ticketReceiptSchema = z.object({
  ticket: ticketSchema,
  /**
   * With a ticket already open for the service, the description, slot and number are `added` to it,
   * unless its timeline is `full`. The report that opened it is `created` however often it is sent.
   */
  outcome: z.enum(['created', 'added', 'full']),
});
export type TicketReceipt = z.infer<typeof ticketReceiptSchema>;
