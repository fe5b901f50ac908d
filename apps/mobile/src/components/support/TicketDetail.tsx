import { isTicketOpen, TICKET_STATES, type Ticket } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Steps, type Step } from '../Steps';
import { Text } from '../Text';

export function TicketDetail({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { service, state, description, slot, events } = ticket;
  const past = events.map((event): Step => ({
    label: event.state ? t(`state.${event.state}.name`) : t('ticket.youAdded'),
    detail: [format.dateTime(event.at), event.text].filter(Boolean).join('\n'),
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
          {t('ticket.slot', { slot: t(`slot.${slot}`) })}
        </Text>
      </Card>
      <Card testID="timeline" title={t('ticket.timeline')}>
        <Steps steps={[...past, ...toCome]} />
      </Card>
    </>
  );
}
