import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useRestoreOffer } from '@/hooks/wifi/useRestoreOffer';

/** Offers the old Wi-Fi to a line whose modem has been replaced. See `useRestoreOffer` for `eager`. */
export function RestoreOffer({ eager = false }: { eager?: boolean }): ReactNode {
  const { t } = useTranslation('wifi');
  const format = useFormat();
  const { backup, decline } = useRestoreOffer(eager);
  if (!backup) return null;
  return (
    <Card title={t('offer.title')} icon="settings-backup-restore">
      <Text>{t('offer.message', { date: format.dateTime(backup.createdAt) })}</Text>
      <ButtonRow>
        <Button compact variant="secondary" label={t('offer.decline')} onPress={decline} />
        <Button
          compact
          label={t('offer.accept')}
          onPress={() => router.push({ pathname: '/modem/backups', params: { open: backup.id } })}
        />
      </ButtonRow>
    </Card>
  );
}
