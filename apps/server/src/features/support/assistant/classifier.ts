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
const ROUNDS = 6;
const LEARNING_RATE = 0.15;
/** Above 1, so that words outweigh the network's bias. */
const VECTOR_LENGTH = 4;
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

/** Reads an unknown word as a known one that is a letter away. */
function speller(known: Set<string>): (word: string) => string {
  const index = new MiniSearch({ fields: ['id'] });
  index.addAll([...known].map((id) => ({ id })));
  return (word) =>
    known.has(word) || word.length < RESPELL_FROM
      ? word
      : (index.search(word, { fuzzy: 1 })[0]?.id ?? word);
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
  const topicsWith = new Map<string, Set<number>>();
  for (const { topic, features } of lessons) {
    for (const name of features.keys())
      topicsWith.set(name, (topicsWith.get(name) ?? new Set<number>()).add(topic));
  }

  /** The fewer topics have a feature, the more it weighs. */
  function vectorOf(features: Features): Record<string, number> {
    const rarity = (name: string): number =>
      Math.log(1 + topics.length / (topicsWith.get(name)?.size ?? topics.length));
    const weighed = [...features].map(([name, weight]) => [name, weight * rarity(name)] as const);
    const scale = VECTOR_LENGTH / Math.hypot(...weighed.map(([, weight]) => weight));
    return Object.fromEntries(weighed.map(([name, weight]) => [name, weight * scale]));
  }

  const corpus = lessons.map(({ topic, features }) => ({
    input: vectorOf(features),
    output: { [topic]: 1 },
  }));
  const network = new NeuralNetwork({ iterations: 0, learningRate: LEARNING_RATE });
  while (network.settings.iterations < ROUNDS) {
    await letOthersRun();
    network.settings.iterations++;
    network.train(corpus);
  }

  return (question) => {
    const features = featuresOf(wordsOf(question).map(respell));
    if (![...features.keys()].some((name) => topicsWith.has(name))) return [];
    const scores = network.run(vectorOf(features));
    return topics
      .map((topic, index) => ({ topic, score: scores[index] ?? 0 }))
      .filter(({ score }) => score > 0)
      .sort((a, b) => b.score - a.score);
  };
}
