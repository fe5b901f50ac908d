import type { TestResultOf } from '@modem/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { TONE_ICONS } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { STATUS_TONES } from '@/components/line-tests/looks';
import { useFormat } from '@/hooks/useFormat';
import { CheckupChecks, CheckupScore } from './CheckupReport';

export function CheckupHistory({ results }: { results: TestResultOf<'checkup'>[] }): ReactElement {
  const { t } = useTranslation('checkup');
  const format = useFormat();
  const [opened, setOpened] = useState<TestResultOf<'checkup'> | null>(null);
  // The sheet would cover the screen that one of its actions opens.
  useFocusEffect(useCallback(() => () => setOpened(null), []));
  return (
    <Group title={t('history')}>
      {results.map((result) => (
        <Row
          key={result.id}
          testID="checkup-result"
          icon={TONE_ICONS[STATUS_TONES[result.status]]}
          tone={STATUS_TONES[result.status]}
          title={format.dateTime(result.startedAt)}
          value={t('outOf', { score: result.data.score })}
          onPress={() => setOpened(result)}
        />
      ))}
      {opened && (
        <Sheet visible title={t('title')} onClose={() => setOpened(null)}>
          <CheckupScore result={opened} />
          <CheckupChecks checks={opened.data.checks} />
        </Sheet>
      )}
    </Group>
  );
}
