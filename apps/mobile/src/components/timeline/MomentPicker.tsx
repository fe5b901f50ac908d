import { DAY, LINE_RETENTION_MS, MINUTE } from '@modem/core';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimelineWords } from '@/hooks/timeline/useTimelineWords';
import { useFormat } from '@/hooks/useFormat';
import { Group } from '../Group';
import { PickerRow } from '../PickerRow';

const STEP_MS = 15 * MINUTE;
const DAYS = LINE_RETENTION_MS.hour / DAY;

interface MomentPickerProps {
  at: number;
  onChange(at: number): void;
}

export function MomentPicker({ at, onChange }: MomentPickerProps): ReactElement {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const { day } = useTimelineWords();
  const [now] = useState(dayjs);
  const chosen = dayjs(at);
  const dayStart = chosen.startOf('day').valueOf();
  const lastAt = Math.min(chosen.endOf('day').valueOf(), now.valueOf());

  const days = Array.from({ length: DAYS }, (_, ago) => now.startOf('day').subtract(ago, 'day'));
  const times = Array.from(
    { length: 1 + Math.floor((lastAt - dayStart) / STEP_MS) },
    (_, step) => dayStart + step * STEP_MS,
  );
  function moveTo(start: number): void {
    const sameTime = dayjs(start).hour(chosen.hour()).minute(chosen.minute());
    onChange(Math.min(sameTime.valueOf(), now.valueOf()));
  }

  return (
    <Group>
      <PickerRow
        icon="event"
        title={t('moment.day')}
        options={days.map((one) => ({ value: one.valueOf(), label: day(one.valueOf()) }))}
        value={dayStart}
        placeholder={day(at)}
        onChange={moveTo}
      />
      <PickerRow
        icon="schedule"
        title={t('moment.time')}
        options={times.map((value) => ({ value, label: format.time(value) }))}
        value={at}
        placeholder={format.time(at)}
        onChange={onChange}
      />
    </Group>
  );
}
