import { formatModemReport } from '@modem/core';
import { base64, utf8 } from '@scure/base';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareFile } from '@/services/platform/file-share';
import { toast } from '@/stores/toast.store';
import { useOpenLine } from '../session/useLine';
import { useErrorText } from '../useErrorText';

/** Makes a modem report and opens the share sheet with it. */
export function useModemReport(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('modem-settings');
  const { settings } = useOpenLine();
  const errorText = useErrorText();
  return useMutation({
    // At home it needs no backend.
    networkMode: 'always',
    async mutationFn() {
      const file = base64.encode(utf8.decode(formatModemReport(await settings.report())));
      await shareFile('json', file, 'modem-report.json', t('report.title'));
    },
    onError: (error) => toast(errorText(error), 'bad'),
  });
}
