// What the assistant can be asked about. A topic is named by its answer, such as `fix restart`.
import { assistantScreenSchema, LANGUAGES, lineServiceSchema, selfFixSchema } from '@modem/core';
import type { AssistantGuess, Guide, Language, LineService } from '@modem/core';
import { z } from 'zod';
import en from './examples/en.json';
import it from './examples/it.json';

/** Model-written and model-labelled. */
const EXAMPLES: Record<Language, Record<string, string[]>> = { en, it };

const plainKindSchema = z.enum([
  'outage',
  'reports',
  'technician',
  'greeting',
  'thanks',
  'unknown',
]);
type PlainKind = z.infer<typeof plainKindSchema>;

/** What a question asks for: an answer, or one that has yet to be looked up for the line. */
export type Meaning =
  | AssistantGuess
  | { kind: 'diagnosis'; service: LineService }
  | { [Kind in PlainKind]: { kind: Kind } }[PlainKind];

export interface Topic {
  meaning: Meaning;
  examples: string[];
}

/** Undefined for a guide that the operator has withdrawn. */
function meaningOf(name: string, guides: Guide[]): Meaning | undefined {
  const [kind, detail] = name.split(' ');
  if (kind === 'diagnosis') return { kind, service: lineServiceSchema.parse(detail) };
  if (kind === 'fix') return { kind, fix: selfFixSchema.parse(detail), service: 'internet' };
  if (kind === 'screen') return { kind, screen: assistantScreenSchema.parse(detail) };
  if (kind !== 'guide') return { kind: plainKindSchema.parse(kind) };
  const guide = guides.find(({ id }) => id === detail);
  return guide && { kind, guide };
}

/** A guide's title and summary are examples too, which is all that an operator's own guide has. */
export function listTopics(guides: Guide[]): Topic[] {
  const names = new Set([...Object.keys(EXAMPLES.en), ...guides.map(({ id }) => `guide ${id}`)]);
  return [...names].flatMap((name) => {
    const meaning = meaningOf(name, guides);
    if (!meaning) return [];
    const own = meaning.kind === 'guide' ? [meaning.guide.title, meaning.guide.summary] : [];
    const examples = LANGUAGES.flatMap((language) => [
      ...(EXAMPLES[language][name] ?? []),
      ...own.map((text) => text[language]),
    ]);
    return { meaning, examples };
  });
}
