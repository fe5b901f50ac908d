import type { AssistantGuess, SelfFix } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { openInTab } from '@/utils/open-in-tab';
import { Group } from '../Group';
import { Row } from '../Row';
import { FixSteps } from './FixSteps';
import { ScreenRow } from './ScreenRow';

/** What the assistant offers when it is unsure: its guesses, and Diagnose. */
export function AssistantGuesses({ guesses }: { guesses: AssistantGuess[] }): ReactElement {
  const { t } = useTranslation('support');
  const language = useLanguage();
  const [chosen, choose] = useState<SelfFix>();

  function row(guess: AssistantGuess, place: number): ReactElement {
    if (guess.kind === 'screen') return <ScreenRow key={place} screen={guess.screen} />;
    if (guess.kind === 'fix') {
      const title = t(`fix.${guess.fix}.title`);
      return <Row key={place} icon="build" title={title} onPress={() => choose(guess.fix)} />;
    }
    const { id, title } = guess.guide;
    const open = (): void => openInTab(`/more/guide/${id}`);
    return <Row key={place} icon="menu-book" title={title[language]} onPress={open} />;
  }

  return (
    <>
      <Group>
        {guesses.map(row)}
        <ScreenRow screen="/support/diagnose" />
      </Group>
      {chosen && <FixSteps fix={chosen} />}
    </>
  );
}
