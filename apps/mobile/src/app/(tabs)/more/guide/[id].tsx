import { BUILT_IN_GUIDES, type Guide } from '@modem/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { GuideVideo } from '@/components/more/GuideVideo';
import { NumberedList } from '@/components/NumberedList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useGuides } from '@/hooks/more/useContent';
import { useLanguage } from '@/hooks/useLanguage';

export default function GuideScreen(): ReactElement {
  const { t } = useTranslation('more');
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const query = useGuides();

  function show(guides: Guide[]): ReactElement {
    const guide = guides.find((each) => each.id === id);
    if (!guide) {
      const action = {
        label: t('guides.seeAll'),
        onPress: () => router.dismissTo('/more/guides'),
      };
      return <EmptyState icon="menu-book" title={t('guides.gone')} action={action} />;
    }
    return (
      <>
        <Text variant="title" role="heading" aria-level={2}>
          {guide.title[language]}
        </Text>
        <Text muted>{guide.summary[language]}</Text>
        {guide.video && <GuideVideo video={guide.video} title={guide.title[language]} />}
        <Card>
          <NumberedList items={guide.steps[language]} />
        </Card>
      </>
    );
  }

  // The guide to the modem's lights is needed just when the backend is out of reach.
  const bundled = !query.data && BUILT_IN_GUIDES.some((guide) => guide.id === id);
  return (
    <Screen title={t('guides.one')}>
      {bundled ? show(BUILT_IN_GUIDES) : <QueryState query={query}>{show}</QueryState>}
    </Screen>
  );
}
