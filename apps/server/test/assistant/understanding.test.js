import { existsSync, readFileSync } from 'node:fs';
import { assistantScreenSchema, BUILT_IN_GUIDES, foldForSearch } from '@modem/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listTopics } from '../../src/features/support/assistant/topics';
import { learnTopics } from '../../src/features/support/assistant/understand';

const understand = await learnTopics(BUILT_IN_GUIDES);
const nameOf = ({ kind, fix, guide, screen, service }) =>
  [kind, fix ?? guide?.id ?? screen ?? service].filter(Boolean).join(' ');
const bare = (text) => foldForSearch(text).replace(/[^\p{L}\p{N}]/gu, '');
const topics = listTopics(BUILT_IN_GUIDES);
const taught = new Set(topics.flatMap(({ examples }) => examples.map(bare)));

/**
 * Model-written and model-labelled, under the answers that would do. Never tune on these, or add an
 * example for one that fails: that is why a failure shows only the score.
 */
const questionsOf = (file) =>
  Object.entries(JSON.parse(readFileSync(new URL(file, import.meta.url), 'utf8')))
    .flatMap(([names, texts]) => texts.map((text) => ({ text, right: names.split(', ') })))
    .filter(({ text }) => !taught.has(bare(text)));

test.each(['fresh.json', 'blind.json', 'held-out.json'])('understands %s', (file) => {
  const tally = { right: 0, unsure: 0, wrong: 0 };
  const questions = questionsOf(file);
  for (const { text, right } of questions) {
    const answer = understand(text);
    if (right.includes(nameOf(answer))) tally.right++;
    else tally[answer.kind === 'unknown' ? 'unsure' : 'wrong']++;
  }
  console.log(file, questions.length, tally);
  expect(tally.right / questions.length).toBeGreaterThanOrEqual(0.88);
});

test.each([
  ['Why is my download speed so low?', 'diagnosis internet'],
  ['My video calls keep freezing', 'diagnosis internet'],
  ['La partita si vede a scatti', 'diagnosis tv'],
  ['Ci sono guasti a Roma?', 'outage'],
  ['How do I block a device?', 'screen /modem/devices'],
  ['How do I unblock a device?', 'fix unblock'],
  ['My Internet is slow', 'diagnosis internet'],
  ['How do I change the Wi-Fi password?', 'guide wifi-password'],
  ['Wi-Fi doesn’t work', 'diagnosis internet'],
  ['conessione lenta', 'diagnosis internet'],
  ['rotuer firmwrae', 'guide firmware'],
  ['tell me a joke', 'unknown'],
  ['asdfgh', 'unknown'],
  ['constructor __proto__', 'unknown'],
])('"%s" means %s', (question, name) => expect(nameOf(understand(question))).toBe(name));

test('unsure, it offers three guesses, and with nothing to go on none', () => {
  expect(understand('a question about the router box').guesses).toHaveLength(3);
  expect(understand('???')).toEqual({ kind: 'unknown', guesses: [] });
});

test('a guide that was withdrawn is no topic', () => {
  expect(listTopics([]).filter(({ meaning }) => meaning.kind === 'guide')).toEqual([]);
});

test('each screen that it can name is one of the app', () => {
  const has = (file) =>
    existsSync(new URL(`../../../mobile/src/app/(tabs)${file}`, import.meta.url));
  const missing = assistantScreenSchema.options.filter(
    (path) => !has(`${path}.tsx`) && !has(`${path}/index.tsx`),
  );
  expect(missing).toEqual([]);
});

test('any text gets an answer, whatever its case', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 500 }), (text) => {
      expect(understand(text.toUpperCase())).toEqual(understand(text));
    }),
  );
});
