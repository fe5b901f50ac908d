import { randomUUID } from 'node:crypto';
import {
  ApiError,
  nextTicketState,
  TICKET_PAGE_SIZE,
  ticketSchema,
  ticketTopic,
  toInstant,
  type ReportForm,
  type RouteQuery,
  type supportRoutes,
  type TechnicianTicket,
  type Ticket,
  type TicketReceipt,
  type TicketRequest,
  type TicketState,
} from '@modem/core';
import { and, desc, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { accounts, lines, type LineRecord } from '../../platform/customers/schema';
import { inInternationalForm } from '../../platform/telephone';
import { readTimelineForReport } from '../timeline';
import { stageEvent } from '../webhook';
import { examineLine } from './examine';
import { TICKET_IS_OPEN, tickets } from './schema';

const MAX_CUSTOMER_NOTES = 20;

const {
  evidence: _evidence,
  requestId: _requestId,
  ...CUSTOMERS_COLUMNS
} = getTableColumns(tickets);
const NUMBER_TO_CALL = sql<string>`coalesce(${tickets.contactNumber}, ${accounts.contactNumber})`;

export const listTickets = (db: Db, lineId: string): Promise<Ticket[]> =>
  db
    .select(CUSTOMERS_COLUMNS)
    .from(tickets)
    .where(eq(tickets.lineId, lineId))
    .orderBy(desc(tickets.number))
    .limit(TICKET_PAGE_SIZE);

export const listTicketsForTechnicians = (
  db: Db,
  { state, lineId, lineNumber, number, after }: RouteQuery<typeof supportRoutes.allTickets>,
): Promise<TechnicianTicket[]> =>
  db
    .select({
      ...CUSTOMERS_COLUMNS,
      evidence: tickets.evidence,
      lineNumber: lines.number,
      addressLabel: lines.addressLabel,
      contactNumber: NUMBER_TO_CALL,
    })
    .from(tickets)
    .innerJoin(lines, eq(lines.id, tickets.lineId))
    .innerJoin(accounts, eq(accounts.id, lines.accountId))
    .where(
      and(
        gt(tickets.number, after),
        state && eq(tickets.state, state),
        lineId ? eq(tickets.lineId, lineId) : undefined,
        lineNumber ? eq(lines.number, lineNumber) : undefined,
        number === undefined ? undefined : eq(tickets.number, number),
      ),
    )
    .orderBy(tickets.number)
    .limit(TICKET_PAGE_SIZE);

/** Tells the line's phones and the report webhook of a change. Call the result once it commits. */
async function stageChange(services: Services, tx: Db, changed: Ticket): Promise<() => void> {
  const { number, lineId } = changed;
  const [ticket] = await listTicketsForTechnicians(tx, { number, after: 0 });
  const post = await stageEvent(services, tx, { kind: 'ticket', ticket }, lineId);
  return () => {
    services.realtime.publish(ticketTopic, lineId, ticketSchema.parse(changed));
    post();
  };
}

/** Adds what is new in a further report to the open ticket, as one event. */
async function addReport(
  tx: Db,
  ticket: Ticket,
  form: ReportForm,
  at: string,
): Promise<TicketReceipt> {
  const { description, slot, contactNumber } = form;
  const notes = ticket.events.filter(({ state }) => state === null).map((event) => event.text);
  const text = [ticket.description, ...notes].includes(description) ? null : description;
  const contact = {
    ...(slot !== ticket.slot && { slot }),
    ...(contactNumber && contactNumber !== ticket.contactNumber && { contactNumber }),
  };
  if (!text && Object.keys(contact).length === 0) return { ticket, outcome: 'added' };
  if (notes.length >= MAX_CUSTOMER_NOTES) return { ticket, outcome: 'full' };
  const change = { ...contact, events: [...ticket.events, { at, state: null, text, ...contact }] };
  await tx.update(tickets).set(change).where(eq(tickets.id, ticket.id));
  return { ticket: { ...ticket, ...change }, outcome: 'added' };
}

/** A caller that gives its reports no id is known by its words. */
const wasOpenedBy = (ticket: typeof tickets.$inferSelect, request: TicketRequest): boolean =>
  request.requestId
    ? request.requestId.toLowerCase() === ticket.requestId
    : !ticket.requestId && request.description === ticket.description;

function numberToCall(typed: string, { timeZone }: LineRecord): string {
  const number = inInternationalForm(typed, timeZone);
  if (number) return number;
  throw new ApiError('invalid', 'contactNumber is not a telephone number', {
    reason: 'bad-number',
  });
}

export async function openTicket(
  services: Services,
  line: LineRecord,
  request: TicketRequest,
): Promise<TicketReceipt> {
  const { fromPhone, contactNumber: typed, ...rest } = request;
  const form = { ...rest, contactNumber: typed ? numberToCall(typed, line) : undefined };
  const id = randomUUID();
  const at = toInstant(services.clock.now());
  const evidence = {
    ...(await examineLine(services, line, form.service)),
    timeline: await readTimelineForReport(services, line),
    fromPhone,
  };
  const events = [{ at, state: 'open' as const, text: null }];

  const { receipt, announce } = await services.db.transaction(async (tx) => {
    // On a conflict the update locks and returns the open ticket, in the same statement.
    const [ticket] = await tx
      .insert(tickets)
      .values({ ...form, id, lineId: line.id, state: 'open', events, evidence })
      .onConflictDoUpdate({
        target: [tickets.lineId, tickets.service],
        targetWhere: TICKET_IS_OPEN,
        set: { service: form.service },
      })
      .returning();
    const receipt: TicketReceipt =
      ticket!.id === id
        ? { ticket: ticket!, outcome: 'created' }
        : await addReport(tx, ticket!, form, at);
    const isChanged = receipt.outcome === 'created' || receipt.ticket !== ticket;
    const isResent = receipt.outcome === 'added' && wasOpenedBy(ticket!, request);
    return {
      receipt: isResent ? { ...receipt, outcome: 'created' as const } : receipt,
      announce: isChanged ? await stageChange(services, tx, receipt.ticket) : null,
    };
  });
  announce?.();
  return receipt;
}

export async function moveTicket(
  services: Services,
  id: string,
  { state, text }: { state: TicketState; text: string | null },
): Promise<Ticket> {
  const { db, clock, push } = services;
  const { ticket, announce, sendPush } = await db.transaction(async (tx) => {
    const [found] = await tx.select().from(tickets).where(eq(tickets.id, id)).for('update');
    if (!found) throw new ApiError('not-found', 'no such ticket');
    if (found.state === state) return { ticket: found };

    const next = nextTicketState(found.state);
    if (state !== next) {
      const allowed = next ? `can only become ${next}` : 'cannot change';
      throw new ApiError('conflict', `the ticket is ${found.state} and ${allowed}`, {
        reason: 'state-order',
      });
    }
    const events = [...found.events, { at: toInstant(clock.now()), state, text }];
    await tx.update(tickets).set({ state, events }).where(eq(tickets.id, id));
    return {
      ticket: { ...found, state, events },
      announce: await stageChange(services, tx, { ...found, state, events }),
      sendPush: await push.stage(tx, found.lineId, {
        kind: 'ticket',
        data: { ticketId: id, state },
      }),
    };
  });
  announce?.();
  sendPush?.();
  return ticket;
}
