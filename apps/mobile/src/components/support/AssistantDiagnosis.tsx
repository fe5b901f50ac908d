import type { AssistantAnswer } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../Group';
import { VerdictCard } from '../line/VerdictCard';
import { Text } from '../Text';
import { DiagnosisOutcome } from './DiagnosisOutcome';
import { FixSteps } from './FixSteps';
import { ScreenRow } from './ScreenRow';

type Answer = Extract<AssistantAnswer, { kind: 'diagnosis' }>;

export function AssistantDiagnosis({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation('support');
  const { diagnosis, verdict, checked, foundAt } = answer;
  const atMs = Date.parse(foundAt ?? '');

  if (!checked) {
    return (
      <>
        <Text>{t('assistant.unchecked')}</Text>
        {foundAt && verdict.code !== 'no-recent-reading' && (
          <VerdictCard
            claim={{ standing: 'old', value: verdict, atMs, source: 'remote', checking: false }}
          />
        )}
        <Group>
          <ScreenRow screen={diagnosis.service === 'tv' ? '/support/tv' : '/support/diagnose'} />
        </Group>
      </>
    );
  }
  return (
    <>
      <Text>{t('assistant.checked')}</Text>
      <DiagnosisOutcome diagnosis={diagnosis} verdict={verdict} atMs={atMs} />
      {diagnosis.fix && <FixSteps fix={diagnosis.fix} />}
      {diagnosis.also?.fix && <FixSteps fix={diagnosis.also.fix} />}
    </>
  );
}
