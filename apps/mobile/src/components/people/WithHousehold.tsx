import type { Household } from '@modem/core';
import type { ReactNode } from 'react';
import { StaleBanner } from '@/components/connection/StaleBanner';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import { usePast } from '@/hooks/modem/usePast';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { useErrorText } from '@/hooks/useErrorText';

interface WithHouseholdProps {
  home: HouseholdState;
  children(household: Household): ReactNode;
}

/** Waits for the people, and dates them if they could not be refreshed and nothing above says so. */
export function WithHousehold({
  home: { answer, error, refresh },
  children,
}: WithHouseholdProps): ReactNode {
  const errorText = useErrorText();
  const dated = usePast() !== null;
  const retry = (): void => void refresh();
  if (!answer) {
    return error ? (
      <ErrorState message={errorText(error)} onRetry={retry} />
    ) : (
      <SkeletonCard rows={3} />
    );
  }
  return (
    <>
      {!!error && !dated && <StaleBanner error={error} since={answer.heardMs} onRetry={retry} />}
      {children(answer.household)}
    </>
  );
}
