import { DAY, MINUTE, toInstant } from '@modem/core';
import type { ReactElement } from 'react';
import { PickerRow } from '@/components/PickerRow';
import type { RowProps } from '@/components/Row';

const STEP_MS = 15 * MINUTE;
const TIMES = Array.from({ length: DAY / STEP_MS }, (_, n) => toInstant(n * STEP_MS).slice(11, 16));
const SHOWN_BEFORE = 6;

interface TimeRowProps extends Pick<RowProps, 'title' | 'icon' | 'disabled'> {
  value: string | null;
  /** With no value, the list begins after this time. */
  after?: string;
  onChange(time: string): void;
}

/** Chooses a time of day, as `HH:MM`, from a list that opens around the value. */
export function TimeRow({ after = '', ...row }: TimeRowProps): ReactElement {
  const { value } = row;
  const times = value ? [...new Set([...TIMES, value])].sort() : TIMES;
  const first = value
    ? times.indexOf(value) - SHOWN_BEFORE
    : times.filter((time) => time <= after).length;
  const options = [...times.slice(first), ...times.slice(0, first)].map((time) => ({
    value: time,
    label: time,
  }));
  return <PickerRow {...row} options={options} />;
}
