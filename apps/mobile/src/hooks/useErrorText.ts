import { ApiError, ModemError, UnknownAnswerError } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '@/services/backend/failures';
import { useFormat } from './useFormat';

/** A longer wait than this is not "a few minutes". */
const SHORT_WAIT_MIN = 15;

/** Turns any failure into words for the customer. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation('shell');
  const format = useFormat();
  return (error) => {
    if (error instanceof NetworkError) return t('errors.network');
    if (error instanceof ApiError) {
      const waitMin = Math.ceil((error.details.retryAfterS ?? 0) / 60);
      return error.code === 'throttled' && waitMin > SHORT_WAIT_MIN
        ? t('errors.longWait', { wait: format.duration(waitMin * 60) })
        : t(`errors.api.${error.code}`);
    }
    if (error instanceof ModemError) return t(`errors.modem.${error.code}`);
    if (error instanceof UnknownAnswerError) return t('errors.updateApp');
    return t('errors.unexpected');
  };
}
