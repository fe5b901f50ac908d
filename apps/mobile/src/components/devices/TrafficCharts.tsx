import {
  BYTES_PER_KBIT,
  DEVICE_GAP_MS,
  SECOND,
  type DevicePoint,
  type PeriodSpan,
} from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { TimeChart } from '@/components/charts/TimeChart';
import { middleOf } from '@/hooks/devices/useDeviceHistory';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useFormat } from '@/hooks/useFormat';

const DIRECTIONS = [
  { word: 'common:download', bytes: 'rxBytes' },
  { word: 'common:upload', bytes: 'txBytes' },
] as const;

export function LiveTrafficChart({ points }: { points: DevicePoint[] }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  return (
    <TimeChart
      label={t('traffic.live')}
      formatValue={format.rate}
      maxGapMs={DEVICE_GAP_MS}
      series={DIRECTIONS.map(({ word, bytes }) => ({
        label: t(word),
        points: points.map(({ startAt, endAt, usage }) => {
          const at = Date.parse(endAt);
          const seconds = (at - Date.parse(startAt)) / SECOND;
          return { at, value: usage && usage[bytes] / BYTES_PER_KBIT / seconds };
        }),
      }))}
    />
  );
}

export function UsageChart({
  span,
  points,
}: {
  span: PeriodSpan;
  points: DevicePoint[];
}): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  const words = useDeviceWords();

  function caption(point: DevicePoint): { label: string; title?: string } {
    if (span === 'month') return { label: format.month(middleOf(point)) };
    if (span === 'day') {
      const label = format.dayMonth(middleOf(point));
      return { label, title: `${format.weekday(middleOf(point))} ${label}` };
    }
    const title = `${format.dateTime(point.startAt)}–${format.time(point.endAt)}`;
    return { label: format.time(point.startAt), title };
  }

  return (
    <BarChart
      label={t(`traffic.by.${span}`)}
      series={DIRECTIONS.map(({ word }) => t(word))}
      formatValue={format.bytes}
      bars={points.map((point) => ({
        ...caption(point),
        values: DIRECTIONS.map(({ bytes }) => point.usage?.[bytes] ?? null),
        formatValue: (bytes) => words.bytes(bytes, point.usage?.atLeast ?? false),
      }))}
    />
  );
}
