import { KEPT_TESTS_PER_KIND, testKindSchema, type TestKind, type TestResult } from '@modem/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLine } from '@/hooks/session/useLine';
import { useTestHistory } from '@/hooks/line-tests/useTestHistory';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '../Button';
import { Chips } from '../Chips';
import { QueryState } from '../connection/QueryState';
import { Group } from '../Group';
import { Icon, TONE_ICONS } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { STATUS_TONES, TEST_ICONS } from './looks';
import { ResultSheet, useOpenedResult } from './ResultSheet';

const FIRST_ROWS = 8;

interface ResultRowProps {
  result: TestResult;
  unsent: boolean;
  onPress(): void;
}

function ResultRow({ result, unsent, onPress }: ResultRowProps): ReactElement {
  const { t } = useTranslation('line-tests');
  const { kind, status, startedAt, ranOn } = result;
  const title = useTestWords().summary(result);
  const subtitle = [t(`short.${kind}`), useFormat().dateTime(startedAt), t(`ranOn.${ranOn}`)]
    .concat(unsent ? t('history.unsent') : [])
    .join(' · ');
  const tone = STATUS_TONES[status];
  return (
    <Row
      icon={TEST_ICONS[kind]}
      title={title}
      subtitle={subtitle}
      aria-label={`${title}. ${t(`status.${status}`)}. ${subtitle}`}
      trailing={<Icon name={TONE_ICONS[tone]} tone={tone} size={20} />}
      onPress={onPress}
    />
  );
}

/** Memoised, since a running test redraws its screen four times a second. */
export const TestHistory = memo(function TestHistory(): ReactElement {
  const { t } = useTranslation('line-tests');
  const { technology } = useLine();
  const [filter, setFilter] = useState<TestKind | 'all'>('all');
  const [rows, setRows] = useState(FIRST_ROWS);
  const [opened, open] = useOpenedResult();
  const { results, unsent, query } = useTestHistory({
    kind: filter === 'all' ? undefined : filter,
    limit: KEPT_TESTS_PER_KIND,
  });
  const kinds = testKindSchema.options.filter((kind) => kind !== 'signal' || technology === 'FWA');

  return (
    <>
      <Text variant="overline" muted role="heading" aria-level={2}>
        {t('history.title')}
      </Text>
      {(filter !== 'all' || !!results?.length) && (
        <Chips
          scroll
          label={t('history.filter')}
          options={[
            { value: 'all', label: t('history.all') },
            ...kinds.map((value) => ({ value, label: t(`short.${value}`) })),
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      {results?.length ? (
        <Group>
          {results.slice(0, rows).map((result) => (
            <ResultRow
              key={result.id}
              result={result}
              unsent={unsent.has(result.id)}
              onPress={() => open(result)}
            />
          ))}
        </Group>
      ) : (
        <QueryState query={query}>
          {() => (
            <Group>
              <Row
                icon="history"
                title={t(filter === 'all' ? 'history.empty' : 'history.emptyKind')}
                subtitle={t('history.emptyHint')}
              />
            </Group>
          )}
        </QueryState>
      )}
      {results && results.length > rows && (
        <Button variant="ghost" label={t('history.more')} onPress={() => setRows(rows * 3)} />
      )}
      <ResultSheet result={opened} onClose={() => open(null)} />
    </>
  );
});
