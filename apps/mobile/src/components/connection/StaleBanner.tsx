import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  /** Why the data could not be refreshed; absent when the phone is simply offline. */
  error?: Error | null;
  /** The same in words, where it is no error. */
  cause?: string;
  title?: string;
  since: number | string | null | undefined;
  onRetry(): void;
}

/** Says that what is on screen is not live, and from when it dates. */
export function StaleBanner({ error, cause, title, since, onRetry }: Props): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const format = useFormat();
  const errorText = useErrorText();
  const reason = cause ?? (error ? errorText(error) : t('offline.message'));
  const dated = since ? ` ${t('offline.since', { time: format.dateTime(since) })}` : '';
  return (
    <Banner
      tone="warn"
      title={title}
      message={reason + dated}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
