import { ApiError, ModemError, UnknownAnswerError } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '@/services/backend/failures';

/** Turns any failure into words for the customer. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('shell');
  return (error) => {
    if (error instanceof NetworkError) return t('errors.network');
    if (error instanceof ApiError) return t(`errors.api.${error.code}`);
    if (error instanceof ModemError) return t(`errors.modem.${error.code}`);
    if (error instanceof UnknownAnswerError) return t('errors.updateApp');
    return t('errors.unexpected');
  };
}
