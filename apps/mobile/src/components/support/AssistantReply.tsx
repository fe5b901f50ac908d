import type { AssistantAnswer } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { openInTab } from '@/utils/open-in-tab';
import { Button } from '../Button';
import { Card } from '../Card';
import { Group } from '../Group';
import { Text } from '../Text';
import { AssistantDiagnosis } from './AssistantDiagnosis';
import { AssistantGuesses } from './AssistantGuesses';
import { FixSteps } from './FixSteps';
import { OutageBanner } from './OutageBanner';
import { ReportButton } from './ReportButton';
import { ScreenRow } from './ScreenRow';
import { TicketGroups } from './TicketGroups';

interface Props {
  question: string;
  answer: AssistantAnswer;
}

export function AssistantReply({ question, answer }: Props): ReactElement {
  const { t } = useTranslation('support');
  const language = useLanguage();
  const report = { variant: 'secondary', description: question } as const;
  const diagnose = (
    <Button
      variant="secondary"
      label={t('diagnose.title')}
      onPress={() => router.push('/support/diagnose')}
    />
  );

  switch (answer.kind) {
    case 'diagnosis':
      return (
        <>
          <AssistantDiagnosis answer={answer} />
          {answer.verdict.code !== 'area-outage' && (
            <ReportButton {...report} service={answer.diagnosis.service} />
          )}
        </>
      );
    case 'screen':
      return (
        <>
          <Text>{t('assistant.says.screen')}</Text>
          <Group>
            <ScreenRow screen={answer.screen} />
          </Group>
        </>
      );
    case 'unknown':
      return (
        <>
          <Text>{t(`assistant.says.${answer.guesses?.length ? 'unsure' : 'unknown'}`)}</Text>
          <AssistantGuesses guesses={answer.guesses ?? []} />
          <ReportButton {...report} />
        </>
      );
    case 'fix':
      return (
        <>
          <FixSteps fix={answer.fix} />
          {diagnose}
        </>
      );
    case 'guide': {
      const { id, title, summary } = answer.guide;
      return (
        <Card icon="menu-book" title={title[language]}>
          <Text>{summary[language]}</Text>
          <Button
            variant="secondary"
            label={t('assistant.openGuide')}
            onPress={() => openInTab(`/more/guide/${id}`)}
          />
        </Card>
      );
    }
    case 'outage':
      if (answer.outage) return <OutageBanner linked outage={answer.outage} />;
      return (
        <Card>
          <Text>{t('assistant.says.no-outage')}</Text>
        </Card>
      );
    case 'reports':
      if (answer.open.length > 0) return <TicketGroups tickets={answer.open} />;
      return (
        <Card>
          <Text>{t('assistant.says.no-reports')}</Text>
          <ReportButton variant="secondary" />
        </Card>
      );
    default:
      return (
        <Card>
          <Text>{t(`assistant.says.${answer.kind}`)}</Text>
          {answer.kind === 'no-tv' && diagnose}
          {answer.kind === 'technician' && <ReportButton variant="secondary" />}
        </Card>
      );
  }
}
