import type { LineDrop, LineHistory, LineRange } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

interface HistoryWords {
  headline(history: LineHistory, range: LineRange): string;
  drop(drop: LineDrop): { cause: string; when: string; length: string };
  downtime(history: LineHistory): string;
}

/** Below this share of a range, "no drops" needs its caveat. */
const WELL_OBSERVED_PERCENT = 95;

export function useHistoryWords(): HistoryWords {
  const { t } = useTranslation('line');
  const format = useFormat();
  // Lengths come from readings that are minutes apart, so seconds would be false precision.
  const minutes = (seconds: number, round: (value: number) => number): string =>
    format.duration(60 * Math.max(1, round(seconds / 60)));

  function length({ endedAt, lengthS, atLeast }: LineDrop): string {
    if (endedAt === null) return t('history.length.ongoing');
    if (!atLeast) return t('history.length.upTo', { duration: minutes(lengthS, Math.ceil) });
    if (lengthS < 60) return t('history.length.unknown');
    return t('history.length.atLeast', { duration: minutes(lengthS, Math.floor) });
  }

  return {
    headline({ drops, observedPercent, spans }, key) {
      const count = drops.filter(({ cause }) => cause !== 'restart').length;
      const range = t(`history.ranges.${key}`);
      // A line that is down cannot report it, so its history just stops.
      const last = spans.length > 1 ? spans.at(-1) : undefined;
      const stop =
        last?.state === 'unobserved'
          ? ` ${t('history.stops', { when: format.dateTime(last.from) })}`
          : '';
      if (count) return t('history.dropped', { count, range }) + stop;
      const wellObserved = observedPercent >= WELL_OBSERVED_PERCENT && !stop;
      return wellObserved ? t('history.steady', { range }) : t('history.steadyWhileSeen') + stop;
    },
    drop: (drop) => ({
      cause: t(`history.cause.${drop.cause}`),
      when: format.dateTime(drop.startedAt),
      length: length(drop),
    }),
    downtime: ({ downS }) => (downS ? minutes(downS, Math.ceil) : t('history.none')),
  };
}
