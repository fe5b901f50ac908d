import type { TestResult } from '@modem/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { CheckupChecks, CheckupScore } from '../checkup/CheckupReport';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SignalAdvice } from './signal/SignalAdvice';
import { SignalFigures } from './signal/SignalFigures';
import { SpotList } from './signal/SpotList';
import { SpeedResult } from './SpeedResult';
import { SpeedStats } from './SpeedStats';
import { TargetResults } from './TargetResults';

function Details({ result }: { result: TestResult }): ReactNode {
  const { t } = useTranslation('line-tests');
  switch (result.kind) {
    case 'speed':
      return <SpeedResult result={result} />;
    case 'reach':
    case 'browse':
      return <TargetResults result={result} />;
    case 'signal':
      return (
        <>
          <SignalAdvice level={result.data} setup={result.data.setup} />
          <SignalFigures {...result.data} />
          <SpotList spots={result.data.spots} />
        </>
      );
    case 'wifi':
      return (
        <>
          {!!result.data.name && <Text variant="heading">{result.data.name}</Text>}
          <SpeedStats downMbps={result.data.downMbps} upMbps={result.data.upMbps} />
          {!result.data.measured && <Text muted>{t('history.estimated')}</Text>}
        </>
      );
    case 'checkup':
      return (
        <>
          <CheckupScore result={result} />
          <CheckupChecks checks={result.data.checks} />
        </>
      );
  }
}

/** Which result is open. It closes on leaving, or it would cover the screen that it led to. */
export function useOpenedResult(): [TestResult | null, (result: TestResult | null) => void] {
  const [opened, open] = useState<TestResult | null>(null);
  useFocusEffect(useCallback(() => () => open(null), []));
  return [opened, open];
}

export function ResultSheet({
  result,
  onClose,
}: {
  result: TestResult | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('line-tests');
  const format = useFormat();
  if (!result) return null;
  return (
    <Sheet visible title={t(`kind.${result.kind}`)} onClose={onClose}>
      <Text variant="caption" muted>
        {`${format.dateTime(result.startedAt)} · ${t(`ranOn.${result.ranOn}`)}`}
      </Text>
      <Details result={result} />
    </Sheet>
  );
}
