import {
  FINDINGS,
  hasFullSupport,
  readableHostName,
  type BlindSpot,
  type Finding,
  type NextStep,
  type Verdict,
} from '@modem/core';
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@/services/line/claims';
import type { Tone } from '@/theme';
import { useConnection } from '../modem/useConnection';
import { useAccount } from '../session/useAccount';
import { useFormat } from '../useFormat';

interface Sentences {
  title: string;
  detail: string;
}

type Worded = Pick<Finding, 'code' | 'subject' | 'accepted'>;

export interface VerdictWords {
  /** The answer in a sentence or two, and what it means. `awaited` is left out of its caveat. */
  headline(claim: Claim<Verdict>, awaited?: BlindSpot[]): Sentences & { tone: Tone };
  finding(finding: Worded): Sentences;
  since(verdict: Verdict): string | null;
  /** What to do, and the screen for it where there is one. */
  step(
    verdict: Pick<Verdict, 'nextStep' | 'findings'>,
  ): { advice: string; action: { label: string; href: Href } | null } | null;
}

const STEP_SCREENS = {
  wait: ['help', '/support/diagnose'],
  'join-wifi': null,
  'follow-outage': ['outage', '/support/outages'],
  'check-power': ['help', '/support/diagnose'],
  'check-supply': ['help', '/support/diagnose'],
  'check-cables': ['help', '/support/diagnose'],
  'check-fibre': ['help', '/support/diagnose'],
  'check-filters': ['help', '/support/diagnose'],
  'check-sim': ['help', '/support/diagnose'],
  'unlock-sim': ['help', '/support/diagnose'],
  'turn-on-data': ['mobile', '/modem/mobile'],
  'check-router': ['help', '/support/diagnose'],
  'avoid-ipv4': null,
  reconnect: ['help', '/support/diagnose'],
  'restart-modem': ['help', '/support/diagnose'],
  'report-fault': ['report', '/support/diagnose'],
  'aim-antenna': ['signal', '/modem/signal'],
  'check-repeater': ['repeaters', '/modem/repeaters'],
  'move-repeater': ['repeaters', '/modem/repeaters'],
  'turn-on-wifi': ['wifi', '/modem/wifi'],
  'optimise-wifi': ['wifi', '/modem/wifi'],
  'move-closer': ['device', '/modem/device'],
  'see-device': ['device', '/modem/device'],
  'see-devices': ['devices', '/modem/devices'],
  'run-tests': ['tests', '/modem/line-tests'],
} as const satisfies Record<NextStep, readonly [label: string, path: string] | null>;

export const UNSEEN: Verdict['code'][] = ['no-recent-reading', 'line-unreadable', 'access-point'];
const UNHEARD: Verdict['code'][] = ['modem-silent', 'modem-cut-off', 'no-recent-reading'];

export const isInHome = ({ culprit }: Pick<Verdict, 'culprit'>): boolean =>
  culprit === 'device' || culprit === 'wifi' || culprit === 'repeater';

export const isLineClear = ({ chain }: Verdict): boolean =>
  chain.some(({ link, state }) => link === 'line' && state === 'ok');

/** "Your line is fine" is said only of a clear line whose signal and past were both seen. */
const isLineProven = (verdict: Verdict): boolean =>
  isLineClear(verdict) && !verdict.unchecked.some((spot) => spot === 'quality' || spot === 'drops');

function toneOf(verdict: Verdict): Tone {
  if (verdict.culprit === 'none') return 'good';
  if (verdict.code === 'restarting' || verdict.code === 'connecting') return 'accent';
  if (UNSEEN.includes(verdict.code)) return 'neutral';
  if (verdict.code === 'no-internet') return 'bad';
  return isInHome(verdict) || verdict.culprit === 'unknown' ? 'warn' : 'bad';
}

/** Puts a verdict into words. `nameOf` gives the name that the customer chose for a device. */
export function useVerdictWords(nameOf?: (mac: string) => string | null): VerdictWords {
  const { t } = useTranslation('line');
  const format = useFormat();
  const { kind } = useAccount();
  const atHome = useConnection().atHome;

  function finding({ code, subject, accepted }: Worded): Sentences {
    const nameless = t(
      FINDINGS[code].link === 'repeater' ? 'verdict.aRepeater' : 'verdict.aDevice',
    );
    const name = (subject && (nameOf?.(subject.id) ?? readableHostName(subject.name))) ?? nameless;
    const others = subject?.others ? ` ${t('verdict.others', { count: subject.others })}` : '';
    return {
      title: t(`finding.${code}.title`, { name }),
      detail: accepted ? t('accepted.detail') : t(`finding.${code}.detail`) + others,
    };
  }

  /** An old verdict: what the line was, and in quotes what was found then. */
  function recalled(verdict: Verdict, atMs: number): Sentences {
    const [first] = verdict.findings;
    const isFault = first?.severity === 'fault';
    const clear = isLineClear(verdict) && (!isFault || isInHome(verdict));
    const state = !clear ? 'problem' : isLineProven(verdict) ? 'lineFine' : 'lineWorks';
    return {
      title: t(`verdict.past.${state}`, { time: format.recent(atMs) }),
      detail: isFault
        ? t('verdict.past.found', { ...finding(first) })
        : t('verdict.past.unknownNow'),
    };
  }

  return {
    finding,
    headline(claim, awaited = []) {
      if (claim.standing === 'unknown') {
        return { tone: 'neutral', ...finding({ code: 'no-recent-reading', subject: null }) };
      }
      const verdict = claim.value;
      if (claim.standing === 'old') return { tone: 'neutral', ...recalled(verdict, claim.atMs) };
      const unchecked = verdict.unchecked.filter((spot) => !awaited.includes(spot));
      const tone = toneOf(verdict);
      const [first] = verdict.findings;
      const ofLine = t(isLineProven(verdict) ? 'verdict.lineFine' : 'verdict.lineWorks');
      const spots = unchecked.map((spot) => t(`unchecked.${spot}`)).join('; ');
      const caveat = spots && ` ${t('verdict.unchecked', { spots })}`;
      if (!first || verdict.code === 'healthy') {
        const note = first && finding(first);
        const detail = note ? `${note.title} ${note.detail}` : t('verdict.noProblem');
        return { tone, title: ofLine, detail: detail + caveat };
      }
      const { title, detail } = finding(first);
      if (isInHome(verdict) && isLineClear(verdict)) {
        return { tone, title: `${ofLine} ${title}`, detail: detail + caveat };
      }
      const when = verdict.expectedFix && format.dateTime(verdict.expectedFix);
      return {
        tone,
        title,
        detail: when ? `${detail} ${t('verdict.expectedFix', { when })}` : detail,
      };
    },
    since({ code, since }) {
      if (!since) return null;
      const when = format.dateTime(since);
      if (code === 'healthy') return t('verdict.connectedSince', { when });
      return t(UNHEARD.includes(code) ? 'verdict.lastHeard' : 'verdict.since', { when });
    },
    step({ nextStep, findings }) {
      if (!nextStep || (nextStep === 'join-wifi' && atHome)) return null;
      const advice = t(`step.${nextStep}`);
      const screen = STEP_SCREENS[nextStep];
      const barred = nextStep === 'follow-outage' && !hasFullSupport(kind);
      if (!screen || barred) return { advice, action: null };
      const [label, path] = screen;
      const href = label === 'device' ? `${path}/${findings[0]?.subject?.id}` : path;
      return { advice, action: { label: t(`action.${label}`), href } };
    },
  };
}
