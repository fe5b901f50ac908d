import { use } from 'react';
import { PastContext } from '@/theme';
import { useFormat } from '../useFormat';

/** Inside an old claim, its time in words. Null where the present tense is right. */
export function usePast(): string | null {
  const format = useFormat();
  const atMs = use(PastContext);
  return atMs === null ? null : format.recent(atMs);
}
