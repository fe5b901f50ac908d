import type { Language } from '@modem/core';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
