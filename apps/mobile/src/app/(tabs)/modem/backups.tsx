import { wifiRoutes } from '@modem/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { PreviousModemSettings } from '@/components/modem-settings/SavedSettings';
import { Screen } from '@/components/Screen';
import { BackUpCard } from '@/components/wifi/BackUpCard';
import { BackupList } from '@/components/wifi/BackupList';
import { GuidedChange } from '@/components/wifi/GuidedChange';
import { RestoreSheet } from '@/components/wifi/RestoreSheet';
import { useLineQuery } from '@/hooks/useLineQuery';
import { useWifi } from '@/hooks/wifi/useWifi';
import { useWifiChange } from '@/hooks/wifi/useWifiChange';

export default function BackupsScreen(): ReactElement {
  const { t } = useTranslation('wifi');
  const wifi = useWifi();
  const change = useWifiChange(wifi);
  const backups = useLineQuery(wifiRoutes.backups, { persist: true, staleMs: 0 });
  const [openId, setOpenId] = useState(useLocalSearchParams<{ open?: string }>().open);

  return (
    <Screen
      title={t('backups.title')}
      onRefresh={() => Promise.all([wifi.refresh(), backups.refetch()])}
    >
      {openId ? (
        <RestoreSheet change={change} backupId={openId} onClose={() => setOpenId(undefined)} />
      ) : (
        <GuidedChange change={change} />
      )}
      <PreviousModemSettings />
      <BackUpCard change={change} />
      <QueryState query={backups}>
        {(list) => <BackupList backups={list} onOpen={setOpenId} />}
      </QueryState>
    </Screen>
  );
}
