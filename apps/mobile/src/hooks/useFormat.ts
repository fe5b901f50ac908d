import { type Format, formats } from '@/utils/format';
import { useLanguage } from './useLanguage';

export function useFormat(): Format {
  return formats[useLanguage()];
}
