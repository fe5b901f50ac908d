import type { Diagnosis, Verdict } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme';
import { Banner } from '../Banner';
import { VerdictCard } from '../line/VerdictCard';
import { Text } from '../Text';

const TONES: Record<Exclude<Diagnosis['outcome'], 'line'>, Tone> = {
  'mail-unchecked': 'accent',
  'phone-analogue': 'accent',
  'voice-registered': 'good',
  'voice-unregistered': 'bad',
  'voice-disabled': 'bad',
  'voice-unknown': 'accent',
  'tv-fine': 'good',
  'tv-weak': 'warn',
  'tv-set-weak': 'warn',
  'tv-line-full': 'warn',
  'tv-repeater': 'warn',
  'tv-crowded': 'warn',
  'tv-unmeasured': 'accent',
  'tv-offline': 'bad',
  'tv-blocked': 'bad',
  'tv-missing': 'warn',
  'tv-unknown': 'accent',
};

interface Props {
  diagnosis: Diagnosis;
  verdict: Verdict;
  /** When it was checked. */
  atMs: number;
}

export function DiagnosisOutcome({ diagnosis: { outcome }, verdict, atMs }: Props): ReactElement {
  const { t } = useTranslation('support');
  const format = useFormat();
  return (
    <>
      <Text variant="caption" muted>
        {t('diagnose.checkedAt', { time: format.recent(atMs) })}
      </Text>
      {outcome === 'line' ? (
        <VerdictCard
          claim={{ standing: 'live', value: verdict, atMs, source: 'remote', checking: false }}
          withStep={verdict.code === 'area-outage'}
        />
      ) : (
        <Banner
          tone={TONES[outcome]}
          title={t(`outcome.${outcome}.title`)}
          message={t(`outcome.${outcome}.detail`)}
        />
      )}
    </>
  );
}
