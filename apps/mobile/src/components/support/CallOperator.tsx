import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { operator } from '@/config';
import { openLink } from '@/services/platform/links';
import { Button } from '../Button';

/** The way to the operator that needs no Internet. */
export function CallOperator(): ReactElement {
  const { t } = useTranslation('support');
  return (
    <Button
      compact
      variant="secondary"
      icon="call"
      label={t('call', { number: operator.phone })}
      onPress={() => void openLink(`tel:${operator.phone.replaceAll(' ', '')}`)}
    />
  );
}
