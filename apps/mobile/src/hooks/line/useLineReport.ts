import {
  cellLegs,
  copperFigures,
  lightFigures,
  partObservedMs,
  type LineFigure,
  type LineHistory,
  type LineRange,
  type Snapshot,
  type Verdict,
} from '@modem/core';
import { useTranslation } from 'react-i18next';
import type { Claim } from '@/services/line/claims';
import { shareText } from '@/services/platform/share';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useFormat } from '../useFormat';
import { useFigureWords } from './useFigureWords';
import { useHistoryWords } from './useHistoryWords';
import { useVerdictWords } from './useVerdictWords';

const MAX_REPORTED_DROPS = 50;

/**
 * Shares the line's state and history as plain text. Each field is named here, so no password,
 * address, network name or device name can slip in.
 */
export function useLineReport(): (history: LineHistory | undefined, range: LineRange) => void {
  const { t } = useTranslation('line');
  const { t: common } = useTranslation();
  const format = useFormat();
  const verdictWords = useVerdictWords();
  const figureWords = useFigureWords();
  const historyWords = useHistoryWords();
  const { number, technology, planDownKbps } = useLine();
  const { snapshot, facts, claims } = useSnapshot();

  const entry = (label: string, value: string | null | undefined): string[] =>
    value ? [`${label}: ${value}`] : [];

  function figureLine(figure: LineFigure, prefix = ''): string {
    const { label, value } = figureWords(figure);
    const grade = figure.grade ? ` (${common(`grade.${figure.grade}`)})` : '';
    return `${prefix}${label}: ${value}${grade}`;
  }

  function status(claim: Claim<Verdict>): string[] {
    if (claim.standing === 'unknown') return [];
    const verdict = claim.value;
    const findings = verdict.findings.map((finding) => ({ ...finding, subject: null }));
    const { title, detail } = verdictWords.headline({ ...claim, value: { ...verdict, findings } });
    const since = verdictWords.since(verdict);
    return [t('report.status'), `${title} ${detail}`, ...(since ? [since] : [])];
  }

  function figures(reading: Snapshot): string[] {
    const { line } = reading;
    if (!line) return [];
    const lines = [
      ...[...copperFigures(line, facts), ...lightFigures(line)].map((one) => figureLine(one)),
      ...cellLegs(line).flatMap(({ generation, bands, figures: own }) =>
        own.map((one) => figureLine(one, `${[generation, ...bands].join(' ')} `.trimStart())),
      ),
    ];
    const when = format.dateTime(partObservedMs(reading, 'line'));
    return lines.length ? [t('report.figures', { when }), ...lines] : [];
  }

  function past(history: LineHistory, range: LineRange): string[] {
    const left = history.drops.length - MAX_REPORTED_DROPS;
    return [
      `${t('history.title')}, ${t(`history.ranges.${range}`)}`,
      historyWords.headline(history, range),
      ...entry(t('history.availability'), format.percent(history.availabilityPercent, 2)),
      ...entry(t('history.downtime'), historyWords.downtime(history)),
      ...entry(t('history.observed'), format.percent(history.observedPercent)),
      ...history.drops.slice(0, MAX_REPORTED_DROPS).map((drop) => {
        const { when, cause, length } = historyWords.drop(drop);
        return `• ${when}: ${cause}. ${length}.`;
      }),
      ...(left > 0 ? [t('report.earlier', { count: left })] : []),
    ];
  }

  return (history, range) => {
    const sections = [
      [
        t('report.title'),
        ...entry(t('connection.link'), `${number}, ${t(`technology.${technology}`)}`),
        ...entry(t('figure.planDown.label'), planDownKbps ? format.rate(planDownKbps) : null),
        ...entry(t('connection.modem'), snapshot?.modem?.model),
        ...entry(t('report.firmware'), snapshot?.modem?.firmware),
        ...entry(t('report.made'), format.dateTime(Date.now())),
        t('report.timeZone', { zone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
      ],
      status(claims.verdict),
      snapshot ? figures(snapshot) : [],
      history ? past(history, range) : [],
    ].filter((section) => section.length);
    void shareText(sections.map((lines) => lines.join('\n')).join('\n\n'), t('report.title'));
  };
}
