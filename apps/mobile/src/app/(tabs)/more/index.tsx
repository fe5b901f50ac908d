import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  return (
    <Screen title={t('common:tabs.more')} back={false}>
      <Group title={t('groups.help')}>
        <MenuRow screen="more:guides" icon="menu-book" />
        <MenuRow screen="more:scan" icon="qr-code-scanner" />
      </Group>
      <Group title={t('groups.operator')}>
        <MenuRow screen="more:services" icon="widgets" />
        <MenuRow screen="more:shops" icon="storefront" />
      </Group>
      <Group title={t('groups.app')}>
        <MenuRow screen="more:settings" icon="settings" />
      </Group>
    </Screen>
  );
}
