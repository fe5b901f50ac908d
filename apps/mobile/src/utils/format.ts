import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/it';
import relativeTime from 'dayjs/plugin/relativeTime';
import { byLanguage, type Language, type RadioBand } from '@modem/core';

dayjs.extend(relativeTime);

/** Stands in for a value that was not reported. */
export const UNKNOWN = '—';

type Amount = number | null | undefined;
/** ISO text or milliseconds. */
type Moment = string | number | null | undefined;

export interface Format {
  number(value: Amount, maxDecimals?: number): string;
  /** `−62 dBm` */
  unit(value: Amount, unit: string, maxDecimals?: number): string;
  /** From 0 to 100. */
  percent(value: Amount, maxDecimals?: number): string;
  /** `94.3 Mbit/s` */
  rate(kbps: Amount): string;
  /** `2.4 GHz` */
  band(band: RadioBand | null | undefined): string;
  /** `1.25 GB`, in powers of 1000. */
  bytes(bytes: Amount): string;
  /** The two largest units: `3 d 4 h`. */
  duration(seconds: Amount): string;
  /** `6 Jan`, with the year when it is not this one. */
  date(at: Moment): string;
  /** `6 Jan`, whatever the year. */
  dayMonth(at: Moment): string;
  time(at: Moment): string;
  timeWithSeconds(at: Moment): string;
  dateTime(at: Moment): string;
  /** The time, with its day unless that is today. */
  recent(at: Moment): string;
  weekday(at: Moment): string;
  month(at: Moment): string;
  /** `5 minutes ago` or `in 2 hours`. */
  ago(at: Moment): string;
}

const RATE_UNITS = ['kbit/s', 'Mbit/s', 'Gbit/s'];
const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const WORDS = {
  en: { day: 'd', now: 'just now' },
  it: { day: 'g', now: 'adesso' },
};
/** Closer than this is "just now", also when the backend's clock runs a little ahead. */
const NOW_MS = 45_000;

const known = (value: Amount): value is number => Number.isFinite(value);

function createFormat(language: Language): Format {
  const words = WORDS[language];
  const byDecimals: Intl.NumberFormat[] = [];

  function number(value: Amount, maxDecimals = 1): string {
    if (!known(value)) return UNKNOWN;
    byDecimals[maxDecimals] ??= new Intl.NumberFormat(language, {
      maximumFractionDigits: maxDecimals,
    });
    return byDecimals[maxDecimals].format(value).replace(/^-0$/, '0').replace('-', '−');
  }

  const unit = (value: Amount, name: string, maxDecimals?: number): string =>
    known(value) ? `${number(value, maxDecimals)} ${name}` : UNKNOWN;

  /** Three significant digits, in the largest unit that keeps the figure at 1 or more. */
  function scaled(value: Amount, units: string[]): string {
    if (!known(value)) return UNKNOWN;
    let [figure, step] = [value, 0];
    while (figure >= 999.5 && step < units.length - 1) [figure, step] = [figure / 1000, step + 1];
    const decimals = step === 0 || figure >= 100 ? 0 : figure >= 10 ? 1 : 2;
    return unit(figure, units[step]!, decimals);
  }

  function duration(seconds: Amount): string {
    if (!known(seconds)) return UNKNOWN;
    const total = Math.max(0, Math.round(seconds));
    const parts: [number, string][] = [
      [Math.floor(total / 86_400), words.day],
      [Math.floor(total / 3600) % 24, 'h'],
      [Math.floor(total / 60) % 60, 'min'],
      [total % 60, 's'],
    ];
    const first = parts.findIndex(([amount]) => amount > 0);
    if (first < 0) return '0 s';
    return parts
      .slice(first, first + 2)
      .filter(([amount]) => amount > 0)
      .map((part) => part.join(' '))
      .join(' ');
  }

  const moment =
    (write: (at: Dayjs) => string) =>
    (at: Moment): string =>
      at == null ? UNKNOWN : write(dayjs(at).locale(language));
  const day = (at: Dayjs): string => at.format(at.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');

  return {
    number,
    unit,
    duration,
    percent: (value, maxDecimals = 0) =>
      known(value) ? `${number(value, maxDecimals)}%` : UNKNOWN,
    band: (band) => (band ? `${number(Number(band))}\u00A0GHz` : UNKNOWN),
    rate: (kbps) => scaled(kbps, RATE_UNITS),
    bytes: (bytes) => scaled(bytes, BYTE_UNITS),
    date: moment(day),
    dayMonth: moment((at) => at.format('D MMM')),
    time: moment((at) => at.format('HH:mm')),
    timeWithSeconds: moment((at) => at.format('HH:mm:ss')),
    dateTime: moment((at) => `${day(at)}, ${at.format('HH:mm')}`),
    weekday: moment((at) => at.format('ddd')),
    month: moment((at) => at.format('MMM')),
    recent: moment((at) =>
      at.isSame(Date.now(), 'day') ? at.format('HH:mm') : `${at.format('HH:mm')}, ${day(at)}`,
    ),
    ago: moment((at) => (Math.abs(at.diff()) < NOW_MS ? words.now : at.fromNow())),
  };
}

export const formats: Record<Language, Format> = byLanguage(createFormat);
