import {
  answeredTargets,
  concludeSpeed,
  concludeTargets,
  speedShares,
  typicalTargetMs,
  type SignalLevel,
  type SpeedData,
  type TargetTestKind,
  type TestResult,
  type TestResultOf,
} from '@modem/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

export interface TestWords {
  mbps(value: number | null | undefined): string;
  ms(value: number | null | undefined): string;
  level(level: SignalLevel): string;
  /** `your plan's 100 Mbit/s` */
  reference(expected: NonNullable<SpeedData['expected']>): string;
  speed(data: SpeedData): { headline: string; detail: string };
  targets(result: TestResultOf<TargetTestKind>): string;
  /** One line for History. */
  summary(result: TestResult): string;
}

export function useTestWords(): TestWords {
  const { t } = useTranslation('line-tests');
  const format = useFormat();
  const mbps: TestWords['mbps'] = (value) => format.rate(value && value * 1000);
  const ms: TestWords['ms'] = (value) => format.unit(value, 'ms', (value ?? 0) < 10 ? 1 : 0);
  const level: TestWords['level'] = ({ rsrp, sinr, band }) =>
    [format.unit(rsrp, 'dBm', 0), sinr !== null && `SINR ${format.unit(sinr, 'dB', 0)}`, band]
      .filter(Boolean)
      .join(' · ');
  const reference: TestWords['reference'] = ({ basis, downMbps }) =>
    t(`speed.reference.${basis}`, { rate: mbps(downMbps) });
  const counts = ({ data: { items } }: TestResultOf<TargetTestKind>) => ({
    answered: answeredTargets(items).length,
    total: items.length,
    time: ms(typicalTargetMs(items)),
  });

  return {
    mbps,
    ms,
    level,
    reference,
    speed(data) {
      const conclusion = concludeSpeed(data);
      const { percent } = speedShares(data).down;
      const share =
        data.expected &&
        t('speed.share', {
          percent: format.percent(percent, 0),
          reference: reference(data.expected),
        });
      return {
        headline: t(`speed.conclusion.${conclusion}.title`),
        detail: [share, t(`speed.conclusion.${conclusion}.advice`)].filter(Boolean).join(' '),
      };
    },
    targets: (result) =>
      t(
        `${result.kind}.conclusion.${concludeTargets(result.kind, result.data.items)}`,
        counts(result),
      ),
    summary(result) {
      switch (result.kind) {
        case 'speed':
        case 'wifi': {
          const { downMbps, upMbps } = result.data;
          const rates = { down: mbps(downMbps), up: mbps(upMbps) };
          if (result.kind === 'wifi' && !result.data.measured) return t('history.estimate', rates);
          return t(upMbps === null ? 'history.down' : 'history.downUp', rates);
        }
        case 'reach':
          return t('history.answered', counts(result));
        case 'browse':
          return t(result.status === 'ok' ? 'history.loadedIn' : 'history.loaded', counts(result));
        case 'signal':
          return level(result.data);
        case 'checkup':
          return t('history.score', { score: format.number(result.data.score) });
      }
    },
  };
}
