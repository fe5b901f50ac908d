import type { PartName, Snapshot } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from './ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import type { SnapshotState } from '@/hooks/modem/useSnapshot';
import { useErrorText } from '@/hooks/useErrorText';
import { readsLocally, useModeStore } from '@/stores/mode.store';

interface PartStateProps<Part extends PartName> {
  state: SnapshotState;
  part: Part;
  children(value: NonNullable<Snapshot[Part]>, snapshot: Snapshot): ReactNode;
}

/** Shows one part of the modem's reading, or its wait, or why it is missing. */
export function PartState<Part extends PartName>({
  state: { snapshot, loading, error, refresh },
  part,
  children,
}: PartStateProps<Part>): ReactNode {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const lanPending = useModeStore((mode) => readsLocally(mode) || mode.lan.status === 'probing');
  const value: Snapshot[Part] | null = snapshot === null ? null : snapshot[part];
  const status = snapshot?.parts[part];

  if (snapshot && value) {
    return (
      <>
        <ConnectionBanner since={status?.observedAt} />
        {children(value, snapshot)}
      </>
    );
  }
  if (loading || (lanPending && !status)) return <SkeletonCard rows={4} />;
  if (status?.absent === 'unsupported') {
    return <EmptyState icon="router" title={t('part.unsupported')} message={t('part.ownPages')} />;
  }
  return (
    <ErrorState
      message={error ? errorText(error) : t('part.unread')}
      onRetry={() => void refresh()}
    />
  );
}
