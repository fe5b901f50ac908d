import { useTranslation } from 'react-i18next';
import { useSnapshot } from './useSnapshot';

/** Why a check found no new reading, where that is because the modem cannot be woken. */
export function useCannotCall(): string | null {
  const { t } = useTranslation('shell');
  return useSnapshot().facts.wakeable === false ? t('claim.cannotCall') : null;
}
