import {
  readableHostName,
  SECOND,
  wordEpisode,
  type Episode,
  type Habit,
  type Pattern,
} from '@modem/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useGivenNames } from '../devices/useGivenNames';
import { useFormat } from '../useFormat';
import { useLanguage } from '../useLanguage';

type Named = Pick<Episode, 'mac' | 'name'>;

interface TimelineWords {
  /** `Today`, `Yesterday` or the date. */
  day(at: string | number): string;
  name(device: Named): string | null;
  episode(episode: Episode): { title: string; cause: string; when: string };
  pattern(pattern: Pattern): string;
}

function partOfDay({ fromHour }: Habit): 'night' | 'morning' | 'afternoon' | 'evening' {
  if (fromHour < 6) return 'night';
  if (fromHour < 12) return 'morning';
  return fromHour < 18 ? 'afternoon' : 'evening';
}

export const wordHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

export function useTimelineWords(): TimelineWords {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const language = useLanguage();
  const givenName = useGivenNames();

  const name = (device: Named): string | null =>
    (device.mac && givenName(device.mac)) ?? readableHostName(device.name);

  function day(at: string | number): string {
    const ago = dayjs().startOf('day').diff(dayjs(at).startOf('day'), 'day');
    if (ago === 0 || ago === 1) return t(ago ? 'yesterday' : 'today');
    return `${format.weekday(at)} ${format.date(at)}`;
  }

  function when({ from, to, atLeast, drops }: Episode): string {
    const start = format.time(from);
    if (to === null) return t('episode.since', { start });
    // Readings are minutes apart, so seconds would be false precision.
    const minutes = Math.round((Date.parse(to) - Date.parse(from)) / SECOND / 60);
    const length = format.duration(60 * Math.max(1, minutes));
    const lasted = t(atLeast ? 'episode.atLeast' : 'episode.about', { start, length });
    return drops > 1 ? `${lasted}, ${t('episode.drops', { count: drops })}` : lasted;
  }

  return {
    day,
    name,
    episode: (episode) => ({
      ...wordEpisode(episode, language, name(episode)),
      when: when(episode),
    }),
    pattern(pattern) {
      if (pattern.kind === 'decline') {
        const fall = format.unit(pattern.before - pattern.now, 'dB', 0);
        return t(`decline.${pattern.metric}`, { fall });
      }
      const often = t(`often.${partOfDay(pattern)}`, { hour: wordHour(pattern.fromHour) });
      const habit = t(`habit.${pattern.what}`, { often });
      const device = name(pattern);
      if (!device) return `${habit}.`;
      return t(pattern.what === 'full' ? 'habit.mostlyFrom' : 'habit.mostlyOn', { habit, device });
    },
  };
}
