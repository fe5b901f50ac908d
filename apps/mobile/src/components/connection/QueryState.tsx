import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import { useErrorText } from '@/hooks/useErrorText';
import { StaleBanner } from './StaleBanner';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a query's data, with its date if it could not be refreshed; or its wait, or its error. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const errorText = useErrorText();
  const retry = () => void query.refetch();
  if (query.data !== undefined) {
    return (
      <>
        {query.error && (
          <StaleBanner error={query.error} since={query.dataUpdatedAt} onRetry={retry} />
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.error) return <ErrorState message={errorText(query.error)} onRetry={retry} />;
  return <SkeletonCard rows={3} />;
}
