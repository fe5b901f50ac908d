import type { SignalSetup } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { NumberedList } from '@/components/NumberedList';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { LiveSignalCard } from '@/components/line-tests/signal/LiveSignalCard';
import { SignalTrace } from '@/components/line-tests/signal/SignalTrace';
import { SpotsCard } from '@/components/line-tests/signal/SpotsCard';
import { useLine } from '@/hooks/session/useLine';
import { useSignalTest } from '@/hooks/line-tests/useSignalTest';

const SETUPS = ['indoor', 'antenna'] as const;
const GUIDE_STEPS = ['1', '2', '3', '4'] as const;

function SignalTest(): ReactElement {
  const { t } = useTranslation('line-tests');
  const test = useSignalTest();
  const { antenna, trace } = test.survey;
  const [chosen, choose] = useState<SignalSetup>();
  const setup = chosen ?? (antenna === 'external' ? 'antenna' : 'indoor');

  return (
    <>
      <Segmented
        label={t('signal.setup.label')}
        options={SETUPS.map((value) => ({ value, label: t(`signal.setup.${value}`) }))}
        value={setup}
        onChange={choose}
      />
      {setup === 'antenna' && antenna === 'internal' && (
        <Banner tone="warn" message={t('signal.builtInAntenna')} />
      )}
      <LiveSignalCard test={test} setup={setup} />
      {setup === 'indoor' && <SpotsCard test={test} />}
      <Button
        variant={setup === 'indoor' ? 'secondary' : 'primary'}
        icon="bookmark-border"
        label={t('signal.save')}
        disabled={!test.canSave}
        onPress={() => void test.save(setup)}
      />
      <SignalTrace trace={trace} />
      <Card title={t(`signal.guide.${setup}.title`)} icon="lightbulb-outline">
        <NumberedList items={GUIDE_STEPS.map((step) => t(`signal.guide.${setup}.${step}`))} />
      </Card>
    </>
  );
}

export default function SignalScreen(): ReactElement {
  const { t } = useTranslation('line-tests');
  return (
    <Screen title={t('kind.signal')}>
      {useLine().technology === 'FWA' ? (
        <SignalTest />
      ) : (
        <EmptyState
          icon="cell-tower"
          title={t('signal.notFwa.title')}
          message={t('signal.notFwa.message')}
        />
      )}
    </Screen>
  );
}
