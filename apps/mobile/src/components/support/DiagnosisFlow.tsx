import { isLineOffline, type LineService } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCannotCall } from '@/hooks/modem/useCannotCall';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useDiagnosis, type DiagnosisState } from '@/hooks/support/useDiagnosis';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { ErrorState } from '../ErrorState';
import { SkeletonCard } from '../Skeleton';
import { Steps } from '../Steps';
import { Text } from '../Text';
import { CallOperator } from './CallOperator';
import { DiagnosisOutcome } from './DiagnosisOutcome';
import { FixSteps } from './FixSteps';
import { ReportButton } from './ReportButton';
import { SolvedQuestion } from './SolvedQuestion';
import { TvBoxes } from './TvBoxes';

/** Shows the outcome as soon as there is one, then the steps to try or the way to a technician. */
export function DiagnosisFlow({ service }: { service: LineService }): ReactElement {
  const { t } = useTranslation('support');
  const { checking, checks, result, checkAgain } = useDiagnosis(service);
  const { faultIsOurs } = useSnapshot();
  const offline = useConnection().mode === 'offline';
  const cannotCall = useCannotCall();

  if (!checking && !result) {
    return (
      <>
        <ErrorState
          message={faultIsOurs ? t('diagnose.ourFault') : (cannotCall ?? t('diagnose.unreachable'))}
          onRetry={checkAgain}
        />
        <ReportButton variant="secondary" service={service} />
        <CallOperator />
      </>
    );
  }
  // With the line down, the checks that need the backend may only time out.
  const line = result?.snapshot.line;
  const settled = !checking || (!!line && isLineOffline(line));
  return (
    <>
      {result && <ConnectionBanner />}
      {result ? (
        <DiagnosisOutcome
          diagnosis={result.diagnosis}
          verdict={result.snapshot.verdict}
          atMs={result.atMs}
        />
      ) : (
        <SkeletonCard />
      )}
      {result && settled && <NextSteps {...result} />}
      {checking ? (
        <Card testID="checks" title={t(result ? 'diagnose.stillChecking' : 'diagnose.checking')}>
          <Steps
            steps={checks.map(({ name, state }) => ({ label: t(`diagnose.check.${name}`), state }))}
          />
        </Card>
      ) : (
        <Button
          variant="ghost"
          icon="refresh"
          label={t('diagnose.again')}
          disabled={offline}
          onPress={checkAgain}
        />
      )}
    </>
  );
}

function NextSteps({
  diagnosis: { service, fix, also },
  snapshot,
  tvBoxes,
}: NonNullable<DiagnosisState['result']>): ReactElement {
  const { t } = useTranslation('support');
  return (
    <>
      {tvBoxes.length > 0 && <TvBoxes boxes={tvBoxes} />}
      {fix && <FixSteps fix={fix} />}
      {also?.fix && <FixSteps fix={also.fix} />}
      {fix && <SolvedQuestion service={service} tried={fix} />}
      {!fix && snapshot.verdict.code !== 'area-outage' && (
        <Card title={t('diagnose.needsTechnician')}>
          <Text muted>{t('diagnose.nothingToTry')}</Text>
          <ReportButton service={service} />
        </Card>
      )}
    </>
  );
}
