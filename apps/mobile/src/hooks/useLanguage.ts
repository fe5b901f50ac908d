import { useTranslation } from 'react-i18next';
import type { AppLanguage } from '@/i18n/resources';

export function useLanguage(): AppLanguage {
  return useTranslation().i18n.language as AppLanguage;
}
