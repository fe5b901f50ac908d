import type { LineService } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/modem/useConnection';
import { useDiagnosis } from '@/hooks/support/useDiagnosis';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ErrorState } from '../ErrorState';
import { SkeletonCard } from '../Skeleton';
import { Steps } from '../Steps';
import { Text } from '../Text';
import { DiagnosisOutcome } from './DiagnosisOutcome';
import { FixSteps } from './FixSteps';
import { ReportButton } from './ReportButton';
import { SolvedQuestion } from './SolvedQuestion';
import { TvBoxes } from './TvBoxes';

/** Checks, then shows the outcome, then the steps to try or the way to a technician. */
export function DiagnosisFlow({ service }: { service: LineService }): ReactElement {
  const { t } = useTranslation('support');
  const { checking, result, checkAgain } = useDiagnosis(service);
  const offline = useConnection().mode === 'offline';

  if (checking) {
    return (
      <>
        <Card>
          <Steps steps={[{ label: t('diagnose.checking'), state: 'active' }]} />
        </Card>
        <SkeletonCard rows={4} />
      </>
    );
  }
  if (!result) {
    return (
      <>
        <ErrorState message={t('diagnose.unreachable')} onRetry={checkAgain} />
        <ReportButton variant="secondary" service={service} />
      </>
    );
  }

  const { diagnosis, snapshot, tvBoxes } = result;
  const { fix } = diagnosis;
  return (
    <>
      <ConnectionBanner />
      <DiagnosisOutcome diagnosis={diagnosis} verdict={snapshot.verdict} />
      {tvBoxes.length > 0 && <TvBoxes boxes={tvBoxes} />}
      {fix && <FixSteps fix={fix} />}
      {fix && <SolvedQuestion service={service} tried={fix} />}
      {!fix && snapshot.verdict.code !== 'area-outage' && (
        <Card title={t('diagnose.needsTechnician')}>
          <Text muted>{t('diagnose.nothingToTry')}</Text>
          <ReportButton service={service} />
        </Card>
      )}
      <Button
        variant="ghost"
        icon="refresh"
        label={t('diagnose.again')}
        disabled={offline}
        onPress={checkAgain}
      />
    </>
  );
}
