import { TICKET_STATES, type Ticket } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../Group';
import { TicketRow } from './TicketRow';

export function TicketGroups({ tickets }: { tickets: Ticket[] }): ReactNode {
  const { t } = useTranslation('support');
  return TICKET_STATES.map((state) => {
    const inState = tickets.filter((ticket) => ticket.state === state);
    return (
      inState.length > 0 && (
        <Group key={state} title={t(`state.${state}.name`)}>
          {inState.map((ticket) => (
            <TicketRow key={ticket.id} ticket={ticket} />
          ))}
        </Group>
      )
    );
  });
}
