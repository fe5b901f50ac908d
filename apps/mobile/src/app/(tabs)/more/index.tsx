import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';

export default function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  return (
    <Screen title={t('common:tabs.more')} back={false}>
      <Group title={t('groups.help')}>
        <Row
          icon="menu-book"
          title={t('guides.title')}
          subtitle={t('guides.about')}
          href="/more/guides"
        />
        <Row
          icon="qr-code-scanner"
          title={t('scan.title')}
          subtitle={t('scan.about')}
          href="/more/scan"
        />
      </Group>
      <Group title={t('groups.operator')}>
        <Row
          icon="widgets"
          title={t('services.title')}
          subtitle={t('services.about')}
          href="/more/services"
        />
        <Row
          icon="storefront"
          title={t('shops.title')}
          subtitle={t('shops.about')}
          href="/more/shops"
        />
      </Group>
      <Group title={t('groups.app')}>
        <Row
          icon="settings"
          title={t('settings.title')}
          subtitle={t('settings.about')}
          href="/more/settings"
        />
      </Group>
    </Screen>
  );
}
