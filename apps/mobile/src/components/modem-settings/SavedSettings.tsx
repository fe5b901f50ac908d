import { settingsToOffer, wifiRoutes, type SavedSettings } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLineQuery } from '@/hooks/useLineQuery';
import { Group } from '../Group';
import { Row } from '../Row';
import { SettingsRestoreSheet } from './SettingsRestoreSheet';

/** "2 port rules · DNS servers", or nothing. */
export function useSavedSummary(saved: SavedSettings | undefined): string {
  const { t } = useTranslation('modem-settings');
  const { ports, fixedAddresses, dnsServers } = saved ?? {};
  return [
    ports?.length && t('restore.ports', { count: ports.length }),
    fixedAddresses?.length && t('restore.addresses', { count: fixedAddresses.length }),
    dnsServers?.length && t('dns.title'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A backup's ports, addresses and DNS servers, which open for review. */
export function SavedSettingsRow({
  title,
  saved,
}: {
  title: string;
  saved: SavedSettings | null;
}): ReactElement {
  const { t } = useTranslation('modem-settings');
  const summary = useSavedSummary(saved ?? undefined);
  const [reviewing, setReviewing] = useState<SavedSettings | null>(null);
  return (
    <>
      {!!summary && (
        <Group title={title}>
          <Row
            icon="alt-route"
            title={t('restore.title')}
            subtitle={summary}
            onPress={() => setReviewing(saved)}
          />
        </Group>
      )}
      {reviewing && <SettingsRestoreSheet saved={reviewing} onClose={() => setReviewing(null)} />}
    </>
  );
}

export function PreviousModemSettings(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const serial = useSnapshot({ modem: 'rarely' }).snapshot?.modem?.serial ?? null;
  const backups = useLineQuery(wifiRoutes.backups, { persist: true }).data ?? [];
  return <SavedSettingsRow title={t('restore.offer')} saved={settingsToOffer(backups, serial)} />;
}
