import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { CheckupHistory } from '@/components/checkup/CheckupHistory';
import { CheckupReminder } from '@/components/checkup/CheckupReminder';
import { CheckupChecks, CheckupScore } from '@/components/checkup/CheckupReport';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useCannotCall } from '@/hooks/modem/useCannotCall';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useOpenLine } from '@/hooks/session/useLine';
import { useTestHistory } from '@/hooks/line-tests/useTestHistory';
import { useErrorText } from '@/hooks/useErrorText';
import { checkUp } from '@/hooks/checkup/checkup';

export default function CheckupScreen(): ReactElement {
  const { t } = useTranslation('checkup');
  const errorText = useErrorText();
  const cannotCall = useCannotCall();
  const line = useOpenLine();
  const { canAct } = useConnection();
  const { loading } = useSnapshot({});
  const history = useTestHistory({ kind: 'checkup' });
  const run = useMutation({ mutationFn: () => checkUp(line) });
  const results = history.results?.filter((result) => result.kind === 'checkup') ?? [];
  const latest = run.data ?? results[0];

  return (
    <Screen title={t('title')} onRefresh={history.query.refetch}>
      <ConnectionBanner />
      <Card>
        {latest ? (
          <CheckupScore result={latest} />
        ) : history.query.isLoading ? (
          <Skeleton height={88} />
        ) : (
          <EmptyState icon="health-and-safety" title={t('first')} message={t('about')} />
        )}
        <Button
          label={t(run.isPending ? 'running' : 'run')}
          busy={run.isPending}
          disabled={!canAct || loading}
          onPress={run.mutate}
        />
        {run.error && <Banner tone="bad" message={errorText(run.error)} />}
        {run.data === null && <Banner tone="warn" message={cannotCall ?? t('unseen')} />}
      </Card>
      {latest && <CheckupChecks checks={latest.data.checks} />}
      {!history.query.isLoading && <CheckupReminder />}
      {history.query.error && <Text muted>{t('historyFailed')}</Text>}
      {results.length > 0 && <CheckupHistory results={results} />}
    </Screen>
  );
}
