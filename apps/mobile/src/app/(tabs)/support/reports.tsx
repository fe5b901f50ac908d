import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TicketGroups } from '@/components/support/TicketGroups';
import { startReport } from '@/hooks/support/useReportForm';
import { useTickets } from '@/hooks/support/useTickets';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation('support');
  const query = useTickets();
  return (
    <Screen title={t('reports.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(tickets) =>
          tickets.length > 0 ? (
            <TicketGroups tickets={tickets} />
          ) : (
            <EmptyState
              icon="assignment"
              title={t('reports.none')}
              message={t('reports.noneHint')}
            />
          )
        }
      </QueryState>
      <Button
        icon="add"
        variant="secondary"
        label={t('report.title')}
        onPress={() => startReport()}
      />
    </Screen>
  );
}
