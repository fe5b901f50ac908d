import { clockAt, DAY, HOUR, isPassingProblem, memberStatus, WEEKDAYS } from '@modem/core';
import type { AccessProblem, AccessStatus, DeviceEntry, Hold, Member } from '@modem/core';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme';
import { useConnection } from '../modem/useConnection';
import { useFormat } from '../useFormat';
import type { HouseholdState } from './useHousehold';

/** Noon on a Sunday, from which each weekday's name is taken. */
const A_SUNDAY = new Date(2024, 0, 7, 12).getTime();
/** Nearer than this, a time of day needs no weekday. */
const SOON_MS = 18 * HOUR;

export interface Standing {
  /** "Paused until 07:00", or why not. */
  sentence: string;
  /** For a badge. */
  brief: string;
  tone: Tone;
}

export interface AccessWords {
  standing(status: AccessStatus): Standing;
  /** `entries` are all the line's devices. */
  ofPerson(person: Member, entries: DeviceEntry[]): Standing;
  isSoon(at: string): boolean;
  /** On the line's clocks, as its schedules are, and with the weekday unless it is soon. */
  when(at: string): string;
  weekday(day: number): string;
  days(days: number[]): string;
  /** Why nothing can be paused or scheduled now. */
  obstacle: string | null;
}

export function useAccessWords({ household, current, error, asOfMs }: HouseholdState): AccessWords {
  const { t } = useTranslation(['people', 'devices']);
  const format = useFormat();
  const { backendUp } = useConnection();

  const weekday = (day: number): string => format.weekday(A_SUNDAY + day * DAY);
  const isSoon = (at: string): boolean =>
    Date.parse(at) - Date.parse(household?.at ?? at) < SOON_MS;
  function when(at: string): string {
    const { day, time } = clockAt(Date.parse(at), household?.timeZone ?? 'UTC');
    return isSoon(at) ? time : `${weekday(day)} ${time}`;
  }

  function why(problem: AccessProblem): string {
    if (problem === 'list-full' || problem === 'wifi-only' || problem === 'acs-down') {
      return t(`why.${problem}`);
    }
    if (!isPassingProblem(problem)) return t('why.refused');
    const heardAt = household?.heardAt;
    return heardAt ? t('why.silentSince', { time: format.recent(heardAt) }) : t('why.silent');
  }

  const kindOf = ({ reason }: Hold): 'block' | 'pause' => (reason === 'block' ? reason : 'pause');
  function present(status: AccessStatus): Standing {
    const say = (sentence: string, tone: Tone, brief = sentence): Standing => ({
      sentence,
      brief,
      tone,
    });
    const underWay = (brief: string): Standing =>
      say(household?.byReport ? `${brief} ${t('state.byReport')}` : brief, 'neutral', brief);
    switch (status.state) {
      case 'held': {
        const { until } = status.hold;
        return until
          ? say(
              t(isSoon(until) ? 'state.paused' : 'state.pausedLong', { time: when(until) }),
              'accent',
            )
          : say(t('devices:access.blocked'), 'bad', t('devices:badge.blocked'));
      }
      case 'applying':
        return underWay(t(`state.applying.${kindOf(status.hold)}`));
      case 'not-applied': {
        const brief = t(`state.${status.partly ? 'partly' : 'not'}.${kindOf(status.hold)}`);
        return say(`${brief}: ${why(status.problem)}`, 'warn', brief);
      }
      case 'lifting':
        return underWay(t('state.lifting'));
      case 'not-lifted':
        return say(`${t('state.stuck')}: ${why(status.problem)}`, 'warn', t('state.stuck'));
    }
  }

  function standing(status: AccessStatus): Standing {
    const [now, atMs] = [present(status), asOfMs(status)];
    if (atMs === null) return now;
    const then = (words: string): string =>
      t('devices:statusThen', { time: format.recent(atMs), status: words });
    return { sentence: then(now.sentence), brief: then(now.brief), tone: 'neutral' };
  }

  function atLiberty({ macs, bedtime }: Member): string {
    if (macs.length === 0) return t('state.noDevices');
    if (!current) return t('state.unknown');
    return bedtime && !household?.obstacle
      ? t('state.next', { time: when(bedtime.from) })
      : t('state.free');
  }

  const obstacle = household?.obstacle ?? (error || !backendUp ? 'backend' : null);
  return {
    isSoon,
    when,
    weekday,
    standing,
    obstacle: obstacle && t(`obstacle.${obstacle}`),
    ofPerson(person, entries) {
      const status = household && memberStatus(household, person, entries);
      if (status) return standing(status);
      const sentence = atLiberty(person);
      return { sentence, brief: sentence, tone: 'neutral' };
    },
    days(days) {
      const chosen = WEEKDAYS.filter((day) => days.includes(day));
      return chosen.length === WEEKDAYS.length
        ? t('schedule.everyDay')
        : chosen.map(weekday).join(', ');
    },
  };
}
