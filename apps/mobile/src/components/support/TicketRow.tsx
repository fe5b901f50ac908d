import type { LineService, Ticket } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { IconName } from '../Icon';
import { Row } from '../Row';

const ICONS: Record<LineService, IconName> = {
  internet: 'public',
  mail: 'mail',
  phone: 'call',
  tv: 'tv',
};

export function TicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { id, number, service, events } = ticket;
  return (
    <Row
      icon={ICONS[service]}
      title={t(`service.${service}`)}
      subtitle={t('reports.row', { number, when: format.dateTime(events.at(-1)?.at ?? null) })}
      href={`/support/report/${id}`}
    />
  );
}
