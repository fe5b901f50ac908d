import { isTicketOpen, TICKET_STATES, type Ticket } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Steps, type Step } from '../Steps';
import { Text } from '../Text';

const inLines = (...texts: (string | null | undefined)[]): string =>
  texts.filter(Boolean).join('\n');

export function TicketDetail({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { service, state, description, events } = ticket;
  const contact = ({ slot, contactNumber }: Partial<Pick<Ticket, 'slot' | 'contactNumber'>>) =>
    inLines(
      slot && t('ticket.slot', { slot: t(`slot.${slot}`) }),
      contactNumber && t('ticket.number', { number: contactNumber }),
    );
  const past = events.map((event): Step => ({
    label: event.state ? t(`state.${event.state}.name`) : t('ticket.youAdded'),
    detail: inLines(format.dateTime(event.at), event.text, contact(event)),
    state: 'done',
  }));
  const toCome = TICKET_STATES.slice(TICKET_STATES.indexOf(state) + 1).map((next): Step => ({
    label: t(`state.${next}.name`),
    state: 'pending',
  }));

  return (
    <>
      <Card
        testID="ticket"
        title={t(`service.${service}`)}
        accessory={
          <Badge label={t(`state.${state}.name`)} tone={isTicketOpen(ticket) ? 'accent' : 'good'} />
        }
      >
        <Text variant="lead">{t(`state.${state}.sentence`)}</Text>
        <Text>{description}</Text>
        <Text variant="caption" muted>
          {contact(ticket)}
        </Text>
      </Card>
      <Card testID="timeline" title={t('ticket.timeline')}>
        <Steps steps={[...past, ...toCome]} />
      </Card>
    </>
  );
}
