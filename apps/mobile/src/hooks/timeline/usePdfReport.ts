import { timelineRoutes, type LineRange } from '@modem/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/backend/api';
import { shareFile } from '@/services/platform/file-share';
import { toast } from '@/stores/toast.store';
import { useLine } from '../session/useLine';
import { useErrorText } from '../useErrorText';
import { useLanguage } from '../useLanguage';

/** Has the backend draw the report, and opens the share sheet with it. */
export function usePdfReport(): UseMutationResult<void, Error, LineRange> {
  const { t } = useTranslation('line');
  const { id } = useLine();
  const language = useLanguage();
  const errorText = useErrorText();
  return useMutation({
    async mutationFn(range) {
      const query = { range, language };
      const { base64, fileName } = await api(timelineRoutes.report, { params: { id }, query });
      await shareFile('pdf', base64, fileName, t('report.title'));
    },
    onError: (error) => toast(errorText(error), 'bad'),
  });
}
