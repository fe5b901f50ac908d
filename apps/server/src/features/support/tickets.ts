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
  { state, lineId, after }: RouteQuery<typeof supportRoutes.allTickets>,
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
      ),
    )
    .orderBy(tickets.number)
    .limit(TICKET_PAGE_SIZE);

const announce = ({ realtime }: Services, ticket: Ticket): void =>
  realtime.publish(ticketTopic, ticket.lineId, ticketSchema.parse(ticket));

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
  const evidence = { ...(await examineLine(services, line, form.service)), fromPhone };
  const events = [{ at, state: 'open' as const, text: null }];

  const receipt = await services.db.transaction(async (tx): Promise<TicketReceipt> => {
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
    if (ticket!.id === id) return { ticket: ticket!, outcome: 'created' };
    return addNote(tx, ticket!, form.description, at);
  });
  announce(services, receipt.ticket);
  return receipt;
}

export async function moveTicket(
  services: Services,
  id: string,
  { state, text }: { state: TicketState; text: string | null },
): Promise<Ticket> {
  const { db, clock, push } = services;
  const { ticket, sendPush } = await db.transaction(async (tx) => {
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
      sendPush: await push.stage(tx, found.lineId, {
        kind: 'ticket',
        data: { ticketId: id, state },
      }),
    };
  });
  if (sendPush) {
    announce(services, ticket);
    sendPush();
  }
  return ticket;
}
