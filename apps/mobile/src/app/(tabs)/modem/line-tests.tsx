import { lineTestRoutes } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { TEST_ICONS } from '@/components/line-tests/looks';
import { ScheduledTests } from '@/components/line-tests/ScheduledTests';
import { SpeedTestCard } from '@/components/line-tests/SpeedTestCard';
import { TargetTestCard } from '@/components/line-tests/TargetTestCard';
import { TestHistory } from '@/components/line-tests/TestHistory';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLine } from '@/hooks/session/useLine';
import { useSpeedTest } from '@/hooks/line-tests/useSpeedTest';
import { useTargetTest } from '@/hooks/line-tests/useTargetTest';
import { reloadRoute } from '@/services/backend/query';

export default function TestsScreen(): ReactElement {
  const { t } = useTranslation('line-tests');
  const { id, technology } = useLine();
  const { refresh } = useSnapshot({ verdict: true });
  const speed = useSpeedTest();
  const reach = useTargetTest('reach');
  const browse = useTargetTest('browse');
  const busy = speed.running || reach.running || browse.running;

  const reload = (): Promise<unknown> =>
    Promise.all([
      refresh(),
      ...[lineTestRoutes.history, lineTestRoutes.setup].map((route) => reloadRoute(route, id)),
    ]);

  return (
    <Screen title={t('title')} onRefresh={reload}>
      <ConnectionBanner />
      <SpeedTestCard test={speed} busy={busy} />
      <ScheduledTests />
      {technology === 'FWA' && (
        <Group>
          <Row
            icon={TEST_ICONS.signal}
            title={t('kind.signal')}
            subtitle={t('signal.intro')}
            href="/modem/signal"
            disabled={busy}
          />
        </Group>
      )}
      <TargetTestCard test={reach} busy={busy} />
      <TargetTestCard test={browse} busy={busy} />
      <TestHistory />
    </Screen>
  );
}
