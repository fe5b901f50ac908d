import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { TicketDetail } from '@/components/support/TicketDetail';
import { useTickets } from '@/hooks/support/useTickets';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation('support');
  const { id, outcome } = useLocalSearchParams<{ id: string; outcome?: string }>();
  const query = useTickets();
  const ticket = query.data?.find((each) => each.id === id);
  const title = ticket ? t('ticket.title', { number: ticket.number }) : t('reports.title');
  const toList = { label: t('reports.title'), onPress: () => router.replace('/support/reports') };

  return (
    <Screen title={title} onRefresh={query.refetch}>
      {(outcome === 'added' || outcome === 'full') && (
        <Banner title={t('ticket.existing')} message={t(`ticket.${outcome}`)} />
      )}
      <QueryState query={query}>
        {() => {
          if (ticket) return <TicketDetail ticket={ticket} />;
          if (query.isFetching) return <SkeletonCard rows={3} />;
          return <EmptyState icon="search-off" title={t('ticket.missing')} action={toList} />;
        }}
      </QueryState>
    </Screen>
  );
}
