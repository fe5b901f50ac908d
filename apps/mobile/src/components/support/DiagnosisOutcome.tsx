import { findingToFix, verdictToFix, type Diagnosis, type Verdict } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerdictWords } from '@/hooks/line/useVerdictWords';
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
  'tv-one-offline': 'bad',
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

function LineOutcome({ verdict, atMs }: Omit<Props, 'diagnosis'>): ReactElement {
  const words = useVerdictWords();
  const finding = findingToFix(verdict);
  // The card words every fault, but a note only where it comes first.
  const note =
    finding?.severity === 'note' && finding !== verdict.findings[0] && words.finding(finding);
  const value = verdictToFix(verdict);
  return (
    <>
      {note && <Banner tone="warn" title={note.title} message={note.detail} />}
      <VerdictCard
        claim={{ standing: 'live', value, atMs, source: 'remote', checking: false }}
        withStep={verdict.code === 'area-outage'}
      />
    </>
  );
}

export function DiagnosisOutcome({ diagnosis, verdict, atMs }: Props): ReactElement {
  const { t } = useTranslation('support');
  const format = useFormat();
  return (
    <>
      <Text variant="caption" muted>
        {t('diagnose.checkedAt', { time: format.recent(atMs) })}
      </Text>
      {[diagnosis, ...(diagnosis.also ? [diagnosis.also] : [])].map(({ outcome }) =>
        outcome === 'line' ? (
          <LineOutcome key={outcome} verdict={verdict} atMs={atMs} />
        ) : (
          <Banner
            key={outcome}
            tone={TONES[outcome]}
            title={t(`outcome.${outcome}.title`)}
            message={t(`outcome.${outcome}.detail`)}
          />
        ),
      )}
    </>
  );
}
