import { sumOf } from '../../numbers';
import { figureOf, hasGrade, isLineOffline, type LineFigure } from '../figures';
import { gradeDelay, gradeLoss } from '../grades';
import { lossPercent, recentRounds, type NotedPings, type Pinger } from '../pings';
import type { Finding } from '../verdict';
import { fault, note, type Situation } from './rule';

/** What each pinger's figures are called, in the verdict and in the history. */
export const PING_FIGURES = {
  modem: ['delay', 'loss'],
  phone: ['phoneDelay', 'phoneLoss'],
} as const;

/** The last round's delay, and the loss over all of them, since one round is too few to tell. */
export function pingFigures(rounds: NotedPings[]): LineFigure[] {
  const last = rounds.at(-1);
  if (!last) return [];
  const [delay, loss] = PING_FIGURES[last.by];
  const [lost, sent] = [sumOf(rounds.map((one) => one.lost)), sumOf(rounds.map((one) => one.sent))];
  return [
    ...figureOf(delay, Math.round(last.ms), gradeDelay),
    ...figureOf(loss, lossPercent({ lost, sent }), gradeLoss),
  ];
}

const isPoor = (round: NotedPings): boolean => hasGrade(pingFigures([round]), 'poor');

/** It takes two poor rounds in a row, neither on a full line, and no sound one since. */
export function lag({ line, facts: { pings = [] }, nowMs }: Situation): Finding[] {
  if (!line || isLineOffline(line)) return [];
  function evidenceOf(by: Pinger): LineFigure[] | null {
    const [first, second] = recentRounds(pings, by, nowMs).slice(-2);
    if (!first || !second || [first, second].some((one) => one.underLoad || !isPoor(one)))
      return null;
    const hasMended = pings.some((one) => one.at >= second.at && !isPoor(one));
    return hasMended ? null : pingFigures([first, second]);
  }
  const [ofModem, ofPhone] = [evidenceOf('modem'), evidenceOf('phone')];
  if (ofModem) return fault('line-lag', ofModem);
  return ofPhone ? note('phone-lag', ofPhone) : [];
}
