import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { PreferenceRows } from '@/components/more/PreferenceRows';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { appVersion } from '@/config';
import { useAccount } from '@/hooks/session/useAccount';
import { useLine } from '@/hooks/session/useLine';
import { signOut } from '@/services/account/session';
import { confirm } from '@/stores/confirm.store';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['more', 'timeline', 'shell']);
  const account = useAccount();
  const line = useLine();
  const [leaving, setLeaving] = useState(false);
  const lineLabel = `${line.addressLabel} · ${line.number}`;

  async function leave(): Promise<void> {
    const confirmed = await confirm({
      title: t('settings.signOutQuestion'),
      message: t('settings.signOutEffect'),
      confirmLabel: t('settings.signOut'),
      destructive: true,
    });
    setLeaving(confirmed);
    if (confirmed) await signOut();
  }

  return (
    <Screen title={t('settings.title')}>
      <Group title={t('groups.account')}>
        <Row
          icon="person"
          title={account.displayName}
          subtitle={t(`settings.kinds.${account.kind}`)}
        />
        {account.lineIds.length > 1 ? (
          <Row
            icon="swap-horiz"
            title={t('settings.switchLine')}
            subtitle={lineLabel}
            href="/choose-line"
          />
        ) : (
          <Row icon="router" title={t('settings.line')} subtitle={lineLabel} />
        )}
        <Row icon="lock" title={t('shell:password.title')} href="/more/password" />
      </Group>
      <Group title={t('groups.app')}>
        <PreferenceRows />
        <Row
          icon="notifications-active"
          title={t('timeline:alerts.title')}
          subtitle={t('timeline:alerts.about')}
          href="/more/alerts"
        />
      </Group>
      <Group title={t('groups.about')}>
        <Row icon="privacy-tip" title={t('privacy.title')} href="/more/privacy" />
        <Row icon="description" title={t('terms.title')} href="/more/terms" />
        <Row icon="info" title={t('settings.version')} value={appVersion} />
      </Group>
      <Group>
        <Row
          icon="logout"
          tone="bad"
          title={t(leaving ? 'settings.signingOut' : 'settings.signOut')}
          disabled={leaving}
          onPress={leave}
        />
      </Group>
    </Screen>
  );
}
