import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { CheckupHistory } from '@/components/home/CheckupHistory';
import { CheckupReminder } from '@/components/home/CheckupReminder';
import { CheckupChecks, CheckupScore } from '@/components/home/CheckupReport';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLine } from '@/hooks/session/useLine';
import { useTestHistory } from '@/hooks/tests/useTestHistory';
import { useErrorText } from '@/hooks/useErrorText';
import { checkUp } from '@/services/checkup.service';

export default function CheckupScreen(): ReactElement {
  const { t } = useTranslation('home');
  const errorText = useErrorText();
  const line = useLine();
  const { canAct } = useConnection();
  const { loading } = useSnapshot({});
  const history = useTestHistory({ kind: 'checkup' });
  const run = useMutation({ mutationFn: () => checkUp(line) });
  const results = history.results?.filter((result) => result.kind === 'checkup') ?? [];
  const latest = run.data ?? results[0];

  return (
    <Screen title={t('checkup.title')} onRefresh={history.query.refetch}>
      <ConnectionBanner />
      <Card>
        {latest ? (
          <CheckupScore result={latest} />
        ) : history.query.isLoading ? (
          <Skeleton height={88} />
        ) : (
          <EmptyState
            icon="health-and-safety"
            title={t('checkup.first')}
            message={t('checkup.about')}
          />
        )}
        <Button
          label={t(run.isPending ? 'checkup.running' : 'checkup.run')}
          busy={run.isPending}
          disabled={!canAct || loading}
          onPress={run.mutate}
        />
        {run.error && <Banner tone="bad" message={errorText(run.error)} />}
        {run.data === null && <Banner tone="warn" message={t('checkup.unseen')} />}
      </Card>
      {latest && <CheckupChecks checks={latest.data.checks} />}
      {!history.query.isLoading && <CheckupReminder />}
      {history.query.error && <Text muted>{t('checkup.historyFailed')}</Text>}
      {results.length > 0 && <CheckupHistory results={results} />}
    </Screen>
  );
}
