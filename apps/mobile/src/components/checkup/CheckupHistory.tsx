import type { TestResultOf } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { TONE_ICONS } from '@/components/Icon';
import { Row } from '@/components/Row';
import { ResultSheet, useOpenedResult } from '@/components/line-tests/ResultSheet';
import { STATUS_TONES } from '@/components/line-tests/looks';
import { useFormat } from '@/hooks/useFormat';

export function CheckupHistory({ results }: { results: TestResultOf<'checkup'>[] }): ReactElement {
  const { t } = useTranslation('checkup');
  const format = useFormat();
  const [opened, open] = useOpenedResult();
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
          onPress={() => open(result)}
        />
      ))}
      {opened && <ResultSheet result={opened} onClose={() => open(null)} />}
    </Group>
  );
}
