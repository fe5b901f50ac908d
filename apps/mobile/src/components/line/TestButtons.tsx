import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/modem/useConnection';
import { useLine } from '@/hooks/session/useLine';
import { Button, ButtonRow } from '../Button';

export function TestButtons(): ReactElement {
  const { t } = useTranslation('line');
  const { technology } = useLine();
  const disabled = useConnection().mode === 'offline';
  return (
    <ButtonRow>
      <Button
        label={t('action.tests')}
        icon="speed"
        disabled={disabled}
        onPress={() => router.push('/modem/line-tests')}
      />
      {technology === 'FWA' && (
        <Button
          label={t('action.signalTest')}
          icon="cell-tower"
          variant="secondary"
          disabled={disabled}
          onPress={() => router.push('/modem/signal')}
        />
      )}
    </ButtonRow>
  );
}
