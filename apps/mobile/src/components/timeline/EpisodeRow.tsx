import { DOWN_CODES, MINUTE, stretchOf, toInstant, type Episode } from '@modem/core';
import type { ReactElement } from 'react';
import { useTimelineWords } from '@/hooks/timeline/useTimelineWords';
import type { IconName } from '../Icon';
import { Row } from '../Row';

const ICONS: Record<Episode['culprit'], IconName> = {
  device: 'devices',
  wifi: 'wifi',
  repeater: 'hub',
  modem: 'router',
  line: 'cable',
  operator: 'public',
  unknown: 'help-outline',
  none: 'help-outline',
};

export const keyOf = ({ from, code }: Episode): string => from + code;

/** Just inside the episode, since its start is known only to within a report. */
function momentOf(episode: Episode): string {
  const { start, end } = stretchOf(episode);
  return toInstant(start + Math.min(10 * MINUTE, ((end ?? start) - start) / 2));
}

interface EpisodeRowProps {
  episode: Episode;
  withDay?: boolean;
}

export function EpisodeRow({ episode, withDay = false }: EpisodeRowProps): ReactElement {
  const words = useTimelineWords();
  const { title, cause, when } = words.episode(episode);
  return (
    <Row
      icon={ICONS[episode.culprit]}
      tone={DOWN_CODES.includes(episode.code) ? 'bad' : 'warn'}
      title={title}
      subtitle={`${withDay ? `${words.day(episode.from)}, ` : ''}${when}\n${cause}`}
      href={`/modem/moment?at=${momentOf(episode)}`}
    />
  );
}
