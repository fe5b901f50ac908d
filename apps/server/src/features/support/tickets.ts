import { randomUUID } from 'node:crypto';
import {
  ApiError,
  nextTicketState,
  TICKET_PAGE_SIZE,
  ticketSchema,
  ticketTopic,
  toInstant,
  type RouteQuery,
  type supportRoutes,
  type TechnicianTicket,
  type Ticket,
  type TicketReceipt,
  type TicketRequest,
  type TicketState,
} from '@modem/core';
import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { accounts, lines, type LineRecord } from '../../platform/customers/schema';
import { readTimelineForReport } from '../timeline';
import { stageEvent } from '../webhook';
import { examineLine } from './examine';
import { TICKET_IS_OPEN, tickets } from './schema';

const MAX_CUSTOMER_NOTES = 20;

const { evidence: _, ...CUSTOMERS_COLUMNS } = getTableColumns(tickets);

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
      ...getTableColumns(tickets),
      lineNumber: lines.number,
      addressLabel: lines.addressLabel,
      contactNumber: accounts.contactNumber,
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

async function addNote(tx: Db, ticket: Ticket, text: string, at: string): Promise<TicketReceipt> {
  const notes = ticket.events.filter(({ state }) => state === null).map((event) => event.text);
  if (text === ticket.description || notes.includes(text)) return { ticket, outcome: 'added' };
  if (notes.length >= MAX_CUSTOMER_NOTES) return { ticket, outcome: 'full' };
  const events = [...ticket.events, { at, state: null, text }];
  await tx.update(tickets).set({ events }).where(eq(tickets.id, ticket.id));
  return { ticket: { ...ticket, events }, outcome: 'added' };
}

export async function openTicket(
  services: Services,
  line: LineRecord,
  { fromPhone, ...form }: TicketRequest,
): Promise<TicketReceipt> {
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
        : await addNote(tx, ticket!, form.description, at);
    const isChanged = receipt.outcome === 'created' || receipt.ticket !== ticket;
    return {
      receipt,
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
