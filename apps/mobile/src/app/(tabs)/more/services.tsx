import type { ServiceLink } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useServiceLinks } from '@/hooks/more/useContent';
import { useLanguage } from '@/hooks/useLanguage';
import { openLink } from '@/services/platform/links';

const ICONS: Record<ServiceLink['kind'], IconName> = {
  account: 'person',
  bills: 'receipt-long',
  mobile: 'smartphone',
  tv: 'tv',
  mail: 'mail',
  other: 'language',
};

export default function ServicesScreen(): ReactElement {
  const { t } = useTranslation('more');
  const language = useLanguage();
  const query = useServiceLinks();

  return (
    <Screen title={t('services.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(links) =>
          links.length === 0 ? (
            <EmptyState
              icon="widgets"
              title={t('services.none')}
              message={t('services.noneAdvice')}
            />
          ) : (
            <Group footer={t('services.opensOutside')}>
              {links.map(({ id, kind, title, description, url }) => (
                <Row
                  key={id}
                  role="link"
                  icon={ICONS[kind]}
                  title={title[language]}
                  subtitle={description[language]}
                  trailing={<Icon name="open-in-new" size={20} />}
                  onPress={() => openLink(url)}
                />
              ))}
            </Group>
          )
        }
      </QueryState>
    </Screen>
  );
}
