import type { Episode } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimelineWords } from '@/hooks/timeline/useTimelineWords';
import { Button } from '../Button';
import { Group } from '../Group';
import { EpisodeRow, keyOf } from './EpisodeRow';

const PAGE_ROWS = 30;

/** Each episode under the day on which it began. */
export function EpisodeDays({ episodes }: { episodes: Episode[] }): ReactElement {
  const { t } = useTranslation('timeline');
  const { day } = useTimelineWords();
  const [rows, setRows] = useState(PAGE_ROWS);
  const shown = episodes.slice(0, rows).map((episode) => ({ episode, title: day(episode.from) }));

  return (
    <>
      {[...new Set(shown.map(({ title }) => title))].map((title) => (
        <Group key={title} title={title}>
          {shown
            .filter((row) => row.title === title)
            .map(({ episode }) => (
              <EpisodeRow key={keyOf(episode)} episode={episode} />
            ))}
        </Group>
      ))}
      {episodes.length > rows && (
        <Button variant="ghost" label={t('more')} onPress={() => setRows(rows + PAGE_ROWS)} />
      )}
    </>
  );
}
