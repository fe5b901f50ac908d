import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      tone="warn"
      title={title ?? t('error.title')}
      message={message ?? t('error.message')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
