import { wifiRoutes, type WifiBackupSummary } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Group, useRowFrame } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { useSavedSummary } from '@/components/modem-settings/SavedSettings';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useConnection } from '@/hooks/modem/useConnection';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useLineMutation } from '@/hooks/useLineQuery';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { confirm } from '@/stores/confirm.store';
import { toast } from '@/stores/toast.store';
import { space } from '@/theme';

const ICONS = {
  manual: 'backup',
  'after-change': 'history',
  'before-restore': 'undo',
  'before-replacement': 'swap-horiz',
} as const;

interface Props {
  backups: WifiBackupSummary[];
  onOpen(id: string): void;
}

export function BackupList({ backups, onOpen }: Props): ReactElement {
  const { t } = useTranslation('wifi');
  if (backups.length === 0) {
    return (
      <EmptyState icon="backup" title={t('backups.empty')} message={t('backups.emptyAdvice')} />
    );
  }
  return (
    <Group title={t('backups.list')} footer={t('backups.listAdvice')}>
      {backups.map((backup) => (
        <BackupRow key={backup.id} backup={backup} onOpen={() => onOpen(backup.id)} />
      ))}
    </Group>
  );
}

function BackupRow({
  backup,
  onOpen,
}: {
  backup: WifiBackupSummary;
  onOpen(): void;
}): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const errorText = useErrorText();
  const { backendUp } = useConnection();
  const remove = useLineMutation(wifiRoutes.deleteBackup, { refreshes: [wifiRoutes.backups] });
  const date = useFormat().dateTime(backup.createdAt);
  const own = backup.networks.filter(({ band }) => band !== 'guest');
  const names = [...new Set(own.map(({ ssid }) => ssid))].join(', ');
  const words = useWifiWords();
  const settings = useSavedSummary(backup.settings);
  const differences = backup.networks
    .filter(({ changed }) => changed?.length)
    .map(({ band, changed, enabled, channel }) => {
      const facts = { channel: words.channel(channel).toLowerCase() };
      const told = changed.map((field) =>
        t(`backups.changed.${field !== 'enabled' ? field : enabled ? 'on' : 'off'}`, facts),
      );
      return `${words.band(band)}: ${told.join(', ')}`;
    });

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('backups.deleteTitle'),
      message: t('backups.deleteMessage', { date }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!agreed) return;
    const onError = (error: Error): void => toast(errorText(error), 'bad');
    remove.mutate({ params: { backupId: backup.id } }, { onError });
  }

  return (
    <View style={[useRowFrame(), styles.row]}>
      <Touchable testID="backup" disabled={!backendUp} onPress={onOpen} style={styles.open}>
        <IconTile icon={ICONS[backup.reason]} />
        <View style={styles.words}>
          <Text variant="heading">{date}</Text>
          {differences.map((line) => (
            <Text key={line}>{line}</Text>
          ))}
          <Text variant="caption" muted>
            {t(`backups.reason.${backup.reason}`)}
          </Text>
          <Text variant="caption" muted>
            {[names, settings, backup.model].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        plain
        icon="delete-outline"
        label={t('backups.delete', { date })}
        disabled={!backendUp || remove.isPending}
        onPress={askToRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
  },
  words: { flex: 1, gap: 1 },
});
