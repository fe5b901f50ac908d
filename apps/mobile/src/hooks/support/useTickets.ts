import { SECOND, supportRoutes, ticketTopic, type Ticket } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient, routeKey } from '@/services/backend/query';
import { useLineQuery } from '../useLineQuery';
import { useTopic } from '../useTopic';

const POLL_MS = 10 * SECOND;

export function rememberTicket(ticket: Ticket): void {
  queryClient.setQueriesData<Ticket[]>(
    { queryKey: routeKey(supportRoutes.tickets, ticket.lineId) },
    (known) =>
      known &&
      [ticket, ...known.filter(({ id }) => id !== ticket.id)].sort((a, b) => b.number - a.number),
  );
}

/** The line's reports, kept live by the socket or, while that is down, by polling. */
export function useTickets(): UseQueryResult<Ticket[]> {
  const live = useTopic(ticketTopic, rememberTicket);
  return useLineQuery(supportRoutes.tickets, {
    persist: true,
    staleMs: 0,
    pollMs: !live && POLL_MS,
  });
}
