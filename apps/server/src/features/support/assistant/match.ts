import { foldForSearch, type Guide } from '@modem/core';
import MiniSearch from 'minisearch';
import { TOPICS, type Meaning, type Topic } from './topics';

const STOP_WORDS = new Set(
  (
    'a about again all am an and any are as at be been but by can could did do does for from get ' +
    'got had has have how i if im in into is it its just me my of on or our please really since ' +
    'so some that the their them then there this to too up very was we what whats where which ' +
    'why will with would you your ' +
    'ad ai al alla alle anche c che ci come con cosa d da dal dalla dei del dell della di dove ' +
    'e ed fa faccio fare gli ha ho il l la le lo ma mi mia mie miei mio molto nel nella o per ' +
    'perche piu posso qual quale riesco se si sono sta su sul sulla ti tu tua tuo un una uno'
  ).split(' '),
);

/** Cuts the commonest endings of both languages, so that "calls" finds "call" and "lenta" "lento". */
const stem = (word: string): string =>
  word.replace(/(?<=.{3})(ing|ed|s)$/, '').replace(/(?<=.{4})(are|ire|[aeio])$/, '');

const termsOf = (text: string): string[] =>
  foldForSearch(text)
    .replace(/\bwi[- ]fi\b/g, 'wifi')
    .replace(/n['’]t\b/g, 'nt')
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word && !STOP_WORDS.has(word))
    .map(stem);

const topicOf = (guide: Guide): Topic => ({
  meaning: { kind: 'guide', guide },
  subject: `${guide.title.en} ${guide.title.it}`,
  context: `${guide.summary.en} ${guide.summary.it}`,
});

const WEIGHT = { subject: 3, context: 2 };
/** The least share of a question's words that its answer must account for. */
const MIN_COVERAGE = 0.3;
const MAX_TERMS = 40;

type Matcher = (question: string) => Meaning;

function indexTopics(topics: Topic[]): Matcher {
  const index = new MiniSearch({ fields: ['subject', 'context'], tokenize: termsOf });
  index.addAll(topics.map(({ subject, context }, id) => ({ id, subject, context })));

  /** Takes a word for a misspelling only if nothing has it as it stands. */
  function lookUp(term: string): ReturnType<typeof index.search> {
    const asTyped = { tokenize: (text: string): string[] => [text] };
    const exact = index.search(term, asTyped);
    if (exact.length > 0 || term.length < 6) return exact;
    return index.search(term, { ...asTyped, fuzzy: term.length < 8 ? 1 : 2 });
  }

  return (question) => {
    const terms = [...new Set(termsOf(question))].slice(0, MAX_TERMS);
    const tallies = topics.map(({ meaning }) => ({ meaning, score: 0, words: 0, named: false }));
    for (const hits of terms.map(lookUp)) {
      for (const { id, match } of hits) {
        const tally = tallies[id]!;
        const fields = new Set(Object.values(match).flat());
        // A word that one topic repeats and no other has is as telling as two.
        const count = hits.length === 1 ? fields.size : 1;
        tally.score += count * (fields.has('subject') ? WEIGHT.subject : WEIGHT.context);
        tally.words += count;
        tally.named ||= fields.has('subject');
      }
    }
    const [best] = tallies
      .filter(({ meaning, named, words }) => {
        // A guide's title has everyday words, of which one alone says little.
        if (meaning.kind === 'guide') return words >= (named ? Math.min(2, terms.length) : 3);
        // A complaint that names nothing, such as "nothing works", is about the Internet.
        const isInternet = meaning.kind === 'diagnosis' && meaning.service === 'internet';
        if (isInternet && words >= terms.length) return words > 0;
        return named && (words > 2 || words / terms.length >= MIN_COVERAGE);
      })
      .sort((a, b) => b.score - a.score);
    return best?.meaning ?? { kind: 'unknown' };
  };
}

/** Finds what a question is about. The index is built again when the guides change. */
export function createMatcher(): (question: string, guides: Guide[]) => Meaning {
  let built: { key: string; match: Matcher } | undefined;
  return (question, guides) => {
    const key = JSON.stringify(guides);
    if (built?.key !== key)
      built = { key, match: indexTopics([...TOPICS, ...guides.map(topicOf)]) };
    return built.match(question);
  };
}
