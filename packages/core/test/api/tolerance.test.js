import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { heardErrorSchema, contract, readAnswer, UnknownAnswerError } from '../../src';
import { laterAnswers, NEW_VALUE, sample } from './later-release.js';

const answersToTheApp = Object.values(contract)
  .flatMap(Object.values)
  .filter(({ response, access }) => response && access !== 'operator' && access !== 'demo');

/** Each plain value with its path, such as `0.line.state=up`. */
const leaves = (value, path = '') =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, each]) => leaves(each, `${path}${key}.`))
    : [`${path}=${value}`];

describe.each(answersToTheApp)('$method $path from a later backend', ({ path, response }) => {
  test('loses only the item that holds a new value', () => {
    expect(readAnswer(response, sample(response))).toEqual(response.parse(sample(response)));

    for (const { value, at, item } of laterAnswers(response)) {
      if (!item) {
        // Home is drawn from it, so a list of values there needs an `unknown` or a default.
        expect(path, at.join('.')).not.toBe('/lines/:id/snapshot');
        continue;
      }
      const prefix = item.map((key) => `${key}.`).join('');
      const read = new Set(leaves(readAnswer(response, value)));
      const lost = leaves(value).filter((each) => !each.startsWith(prefix) && !read.has(each));
      expect(lost, at.join('.')).toEqual([]);
    }
  });
});

test('a new finding is kept in its place, as `other`', () => {
  const { response } = contract.line.snapshot;
  const snapshot = structuredClone(sample(response));
  const [known] = snapshot.verdict.findings;
  Object.assign(snapshot.verdict, {
    code: NEW_VALUE,
    findings: [{ ...known, code: NEW_VALUE }, known],
    nextStep: NEW_VALUE,
    unchecked: ['dns', NEW_VALUE],
  });
  expect(readAnswer(response, snapshot).verdict).toMatchObject({
    code: 'other',
    findings: [{ code: 'other' }, known],
    nextStep: null,
    unchecked: ['dns'],
  });
});

test("a new kind of the assistant's answer is one that it did not understand", () => {
  expect(readAnswer(contract.support.ask.response, { kind: NEW_VALUE })).toEqual({
    kind: 'unknown',
  });
});

test('a new reason for a refusal is still a refusal', () => {
  expect(heardErrorSchema.parse({ code: NEW_VALUE, message: 'No' }).code).toBe('internal');
  expect(heardErrorSchema.safeParse({ message: 'Bad gateway' }).success).toBe(false);
});

test('an answer that is unknown as a whole says so', () => {
  const schema = z.object({ format: z.literal(1) });
  expect(() => readAnswer(schema, { format: 2 })).toThrow(UnknownAnswerError);
});
