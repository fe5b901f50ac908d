// Learns topics from example questions, with NLP.js's one-layer network. The numbers here were
// chosen by cross-validation on the examples.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { foldForSearch, type Language } from '@modem/core';
import { NeuralNetwork } from '@nlpjs/neural';
import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as italian } from '@orama/stemmers/italian';
import MiniSearch from 'minisearch';

/** The topics that a question may be about, likeliest first, with scores up to about 1. */
type Classifier<Topic> = (question: string) => { topic: Topic; score: number }[];
type Features = Map<string, number>;

/** Each word goes through all of them, since a short question does not show its language. */
const STEMMERS: Record<Language, (word: string) => string> = { en: english, it: italian };
const WEIGHT = { stem: 1, start: 0.7, pair: 0.5 };
/** One for each round of training. */
const LEARNING_RATES = [0.03, 0.018, 0.012];
/** Above 1, so that words outweigh the network's bias. */
const VECTOR_LENGTH = 4;
/** As much as a feature that every topic has. */
const UNSEEN_WORTH = Math.LN2;
const MAX_WORDS = 60;
/** A shorter word is one letter from too many others. */
const RESPELL_FROM = 6;

function wordsOf(text: string): string[] {
  const joined = foldForSearch(text)
    .replace(/\bwi[- ]fi\b/g, 'wifi')
    .replace(/n['’]t\b/g, 'nt');
  return joined.match(/[\p{L}\p{N}]+/gu)?.slice(0, MAX_WORDS) ?? [];
}

function featuresOf(words: string[]): Features {
  const features: Features = new Map();
  words.forEach((word, place) => {
    for (const stem of Object.values(STEMMERS)) features.set(`stem ${stem(word)}`, WEIGHT.stem);
    if (word.length >= 4) features.set(`start ${word.slice(0, 4)}`, WEIGHT.start);
    const before = words[place - 1];
    if (before) features.set(`pair ${before.slice(0, 5)} ${word.slice(0, 5)}`, WEIGHT.pair);
  });
  return features;
}

const withLettersSwapped = (word: string): string[] =>
  Array.from(
    { length: word.length - 2 },
    (_, n) => word.slice(0, n + 1) + word.charAt(n + 2) + word.charAt(n + 1) + word.slice(n + 3),
  );

/** Reads an unknown word as a known one that is a letter, or a swap of two, away. */
function speller(known: Set<string>): (word: string) => string {
  const index = new MiniSearch({ fields: ['id'] });
  index.addAll([...known].map((id) => ({ id })));
  return (word) =>
    [word, ...withLettersSwapped(word)].find((each) => known.has(each)) ??
    (word.length < RESPELL_FROM ? word : (index.search(word, { fuzzy: 1 })[0]?.id ?? word));
}

const sum = (values: number[]): number => values.reduce((total, each) => total + each, 0);

/** A feature tells more the more it keeps to few topics, and the more often it was seen. */
function worthOf(timesByTopic: number[], topicCount: number): number {
  const times = sum(timesByTopic);
  const entropy = -sum(timesByTopic.map((n) => (n / times) * Math.log(n / times)));
  return Math.log(1 + topicCount / Math.exp(entropy)) * (times / (times + 0.5));
}

export async function learn<Topic extends { examples: string[] }>(
  topics: Topic[],
): Promise<Classifier<Topic>> {
  const lessons = topics
    .flatMap(({ examples }, topic) =>
      examples.map((text, place) => {
        const words = wordsOf(text);
        return { topic, words, features: featuresOf(words), turn: (place + 0.5) / examples.length };
      }),
    )
    // Topics take turns, or the network would favour the one that it saw last.
    .sort((a, b) => a.turn - b.turn);
  const respell = speller(new Set(lessons.flatMap(({ words }) => words)));
  const seen = new Map<string, Map<number, number>>();
  for (const { topic, features } of lessons) {
    for (const name of features.keys()) {
      const times = seen.get(name) ?? new Map<number, number>();
      seen.set(name, times.set(topic, (times.get(topic) ?? 0) + 1));
    }
  }
  const worth = new Map(
    [...seen].map(([name, times]) => [name, worthOf([...times.values()], topics.length)]),
  );

  function vectorOf(features: Features): Record<string, number> {
    const weighed = [...features].map(
      ([name, weight]) => [name, weight * (worth.get(name) ?? UNSEEN_WORTH)] as const,
    );
    const scale = VECTOR_LENGTH / Math.hypot(...weighed.map(([, weight]) => weight));
    return Object.fromEntries(weighed.map(([name, weight]) => [name, weight * scale]));
  }

  // Most pairs are in one example only: they would slow the training and teach nothing.
  const teaches = ([name]: [string, number]): boolean =>
    !name.startsWith('pair') || sum([...(seen.get(name)?.values() ?? [])]) > 1;
  const corpus = lessons.map(({ topic, features }) => ({
    input: vectorOf(new Map([...features].filter(teaches))),
    output: { [topic]: 1 },
  }));
  const network = new NeuralNetwork({ iterations: 0, alpha: 1 });
  for (const rate of LEARNING_RATES) {
    await letOthersRun();
    network.settings.learningRate = rate;
    network.settings.iterations++;
    network.train(corpus);
  }

  return (question) => {
    const features = featuresOf(wordsOf(question).map(respell));
    if (![...features.keys()].some((name) => name.startsWith('stem') && worth.has(name))) return [];
    const scores = network.run(vectorOf(features));
    return topics
      .map((topic, index) => ({ topic, score: scores[index] ?? 0 }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
  };
}
