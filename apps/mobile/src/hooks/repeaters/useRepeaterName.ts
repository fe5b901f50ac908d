import { readableHostName, type Repeater } from '@modem/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function useRepeaterName(): (repeater: Repeater) => string {
  const { t } = useTranslation(['repeaters', 'common']);
  return useCallback(
    ({ name, model }) => readableHostName(name) ?? model ?? t('common:repeater'),
    [t],
  );
}
