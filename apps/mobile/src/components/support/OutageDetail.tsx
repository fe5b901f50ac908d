import { supportRoutes, type OutageStatus } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/modem/useConnection';
import { useErrorText } from '@/hooks/useErrorText';
import { useLanguage } from '@/hooks/useLanguage';
import { useLineMutation } from '@/hooks/useLineQuery';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { Group } from '../Group';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { OutageBanner } from './OutageBanner';

export function OutageDetail({ outage, contactNumber, smsOffered }: OutageStatus): ReactElement {
  const { t } = useTranslation('support');
  const language = useLanguage();
  const errorText = useErrorText();
  const { backendUp } = useConnection();
  const sms = useLineMutation(supportRoutes.chooseOutageSms, { refreshes: [supportRoutes.outage] });

  if (!outage) {
    return (
      <EmptyState
        icon="check-circle"
        tone="good"
        title={t('outages.none')}
        message={t('outages.noneHint')}
        action={{ label: t('diagnose.title'), onPress: () => router.push('/support/diagnose') }}
      />
    );
  }
  return (
    <>
      <OutageBanner outage={outage} />
      {smsOffered ? (
        <Group footer={t('outages.noNeed')}>
          <SwitchRow
            icon="sms"
            title={t('outages.sms')}
            subtitle={
              contactNumber ? t('outages.smsTo', { number: contactNumber }) : t('outages.noNumber')
            }
            value={sms.isPending ? sms.variables.body.wanted : outage.smsRequested}
            disabled={!backendUp || !contactNumber || sms.isPending}
            onChange={(wanted) => sms.mutate({ body: { wanted, language } })}
          />
        </Group>
      ) : (
        <Text muted>{t('outages.noNeed')}</Text>
      )}
      {sms.error && <Banner tone="bad" message={errorText(sms.error)} />}
    </>
  );
}
