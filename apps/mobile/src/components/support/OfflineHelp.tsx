import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openInTab } from '@/utils/open-in-tab';
import { Button } from '../Button';
import { CallOperator } from './CallOperator';

/** The help that needs no Internet. */
export function OfflineHelp(): ReactElement {
  const { t } = useTranslation('support');
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="lightbulb-outline"
        label={t('lights')}
        onPress={() => openInTab('/more/guide/modem-lights')}
      />
      <CallOperator />
    </>
  );
}
