import { guideTopicSchema } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/connection/QueryState';
import { EmptyState } from '@/components/EmptyState';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useGuides } from '@/hooks/more/useContent';
import { useLanguage } from '@/hooks/useLanguage';

export default function GuidesScreen(): ReactElement {
  const { t } = useTranslation('more');
  const language = useLanguage();
  const query = useGuides();

  return (
    <Screen title={t('guides.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(guides) => {
          if (guides.length === 0) {
            return (
              <EmptyState
                icon="menu-book"
                title={t('guides.none')}
                message={t('guides.noneAdvice')}
              />
            );
          }
          return guideTopicSchema.options
            .filter((topic) => guides.some((guide) => guide.topic === topic))
            .map((topic) => (
              <Group key={topic} title={t(`guides.topics.${topic}`)}>
                {guides
                  .filter((guide) => guide.topic === topic)
                  .map(({ id, title, summary, video }) => (
                    <Row
                      key={id}
                      icon={video ? 'play-circle' : 'article'}
                      title={title[language]}
                      subtitle={
                        video
                          ? t('guides.withVideo', { summary: summary[language] })
                          : summary[language]
                      }
                      href={`/more/guide/${id}`}
                    />
                  ))}
              </Group>
            ));
        }}
      </QueryState>
    </Screen>
  );
}
