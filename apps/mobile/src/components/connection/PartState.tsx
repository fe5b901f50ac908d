import type { PartName, Snapshot } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SkeletonCard } from '@/components/Skeleton';
import type { SnapshotState } from '@/hooks/modem/useSnapshot';
import { useErrorText } from '@/hooks/useErrorText';
import { Claimed } from './Claimed';

interface PartStateProps<Part extends PartName> {
  state: SnapshotState;
  part: Part;
  children(value: NonNullable<Snapshot[Part]>, snapshot: Snapshot): ReactNode;
}

/** Shows one part of the modem's reading with its age, or its wait, or why it is missing. */
export function PartState<Part extends PartName>({
  state: { snapshot, claims, error, refresh },
  part,
  children,
}: PartStateProps<Part>): ReactNode {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const value: Snapshot[Part] | null = snapshot === null ? null : snapshot[part];

  if (snapshot && value) {
    return <Claimed<unknown> claim={claims[part]}>{children(value, snapshot)}</Claimed>;
  }
  if (claims[part].checking) return <SkeletonCard rows={4} />;
  if (snapshot?.parts[part]?.absent === 'unsupported') {
    return <EmptyState icon="router" title={t('part.unsupported')} message={t('part.ownPages')} />;
  }
  return (
    <ErrorState
      message={error ? errorText(error) : t('part.unread')}
      onRetry={() => void refresh()}
    />
  );
}
