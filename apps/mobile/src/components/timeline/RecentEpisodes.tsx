import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLine } from '@/hooks/session/useLine';
import { useTimeline } from '@/hooks/timeline/useTimeline';
import { Group } from '../Group';
import { Row } from '../Row';
import { EpisodeRow, keyOf } from './EpisodeRow';

const MOST_ROWS = 4;

/** Today and yesterday. The timeline's own screen tells why they are missing, if they are. */
export function RecentEpisodes(): ReactElement {
  const { t } = useTranslation('timeline');
  const { managed } = useLine();
  const { data: episodes } = useTimeline(1);
  return (
    <Group title={t('recent.title')} footer={managed ? undefined : t('phoneOnly')}>
      {episodes?.slice(0, MOST_ROWS).map((episode) => (
        <EpisodeRow key={keyOf(episode)} episode={episode} withDay />
      ))}
      <Row
        icon="manage-search"
        title={t('title')}
        subtitle={t(episodes?.length === 0 ? 'recent.none' : 'recent.all')}
        href="/modem/timeline"
      />
    </Group>
  );
}
