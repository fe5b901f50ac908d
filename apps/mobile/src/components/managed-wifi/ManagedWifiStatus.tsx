import { managedWifiRoutes, type ManagedWifi } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useLineMutation } from '@/hooks/useLineQuery';
import { toast } from '@/stores/toast.store';

export function ManagedWifiStatus({ status }: { status: ManagedWifi }): ReactElement {
  const { t } = useTranslation('managed-wifi');
  const format = useFormat();
  const errorText = useErrorText();
  const { backendUp } = useConnection();
  const save = useLineMutation(managedWifiRoutes.setManagedWifi, {
    refreshes: [managedWifiRoutes.managedWifi],
  });
  const { nextAt, lastNight, leftAlone, optimisations } = status;

  return (
    <>
      <Text variant="lead">{t(nextAt ? 'on' : 'off')}</Text>
      <Group footer={t('footer')}>
        <SwitchRow
          icon="auto-fix-high"
          title={t('switch')}
          subtitle={nextAt ? t('next', { when: format.dateTime(nextAt) }) : undefined}
          value={nextAt !== null}
          disabled={!backendUp || save.isPending}
          onChange={(enabled) =>
            save.mutate(
              { body: { enabled } },
              { onError: (error) => toast(errorText(error), 'bad') },
            )
          }
        />
        {lastNight && (
          <Row
            icon="bedtime"
            tone={lastNight.outcome === 'failed' ? 'warn' : 'good'}
            title={t(`outcome.${lastNight.outcome}`)}
            subtitle={t('last', { when: format.dateTime(lastNight.at) })}
          />
        )}
        {leftAlone.map((band) => (
          <Row
            key={band}
            icon="push-pin"
            tone="neutral"
            title={t('leftAlone', { band: format.band(band) })}
            subtitle={t('leftAloneWhy')}
            href="/modem/wifi"
          />
        ))}
      </Group>
      <Group title={t('changes')}>
        {optimisations.length === 0 && <Row title={t('noChanges')} subtitle={t('noChangesWhy')} />}
        {optimisations.map(({ id, at, band, before, after }) => (
          <Row
            key={id}
            icon="swap-horiz"
            title={t('moved', {
              band: format.band(band),
              before: format.number(before),
              after: format.number(after),
            })}
            subtitle={format.dateTime(at)}
          />
        ))}
      </Group>
    </>
  );
}
