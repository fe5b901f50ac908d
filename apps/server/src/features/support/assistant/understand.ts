import { MAX_GUESSES, type AssistantGuess, type AssistantScreen, type Guide } from '@modem/core';
import { learn } from './classifier';
import { listTopics, type Meaning } from './topics';

/** Below this, cross-validation on the examples finds the best topic wrong four times in five. */
const SURE_FROM = 0.25;

type Understood = Meaning | { kind: 'unknown'; guesses: AssistantGuess[] };

/** A guess is one tap from its answer, so what has to be looked up becomes the screen that does so. */
function asGuess(meaning: Meaning): AssistantGuess[] {
  const open = (screen: AssistantScreen): AssistantGuess[] => [{ kind: 'screen', screen }];
  switch (meaning.kind) {
    case 'fix':
    case 'guide':
    case 'screen':
      return [meaning];
    case 'diagnosis':
      // Diagnose line is offered beside the guesses.
      return meaning.service === 'tv' ? open('/support/tv') : [];
    case 'outage':
      return open('/support/outages');
    case 'reports':
      return open('/support/reports');
    case 'technician':
      return open('/support/new-report');
    default:
      return [];
  }
}

export async function learnTopics(guides: Guide[]): Promise<(question: string) => Understood> {
  const rank = await learn(listTopics(guides));
  return (question) => {
    const ranked = rank(question);
    if (ranked[0] && ranked[0].score >= SURE_FROM) return ranked[0].topic.meaning;
    const guesses = ranked.flatMap(({ topic }) => asGuess(topic.meaning));
    return { kind: 'unknown', guesses: guesses.slice(0, MAX_GUESSES) };
  };
}
