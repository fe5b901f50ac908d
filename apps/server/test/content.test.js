import {
  BUILT_IN_GUIDES,
  contentRoutes as routes,
  guideSchema,
  SHOP_RESULT_LIMIT,
} from '@modem/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { saveShops } from '../src/features/content/shops';
import { refusal } from './support/refusal';
import { startTestServer } from './support/server';

let server, phone;
beforeAll(async () => {
  server = await startTestServer();
  phone = await server.signIn('home');
});
afterAll(() => server.close());

const both = (value) => ({ en: value, it: value });

describe('guides', () => {
  const draft = {
    topic: 'tv',
    title: both('Pair <R&D>'),
    summary: both('How'),
    steps: both(['Press OK']),
  };
  const publish = (guideId, body) =>
    server.operator(routes.publishGuide, { params: { guideId }, body });
  const withdraw = (guideId) => server.operator(routes.withdrawGuide, { params: { guideId } });
  const withId = async (wanted) =>
    (await phone.call(routes.guides)).filter(({ id }) => id === wanted);

  test('the built-in ones are valid, with the same steps in both languages', () => {
    for (const guide of BUILT_IN_GUIDES) {
      expect(guideSchema.parse(guide)).toEqual(guide);
      expect(guide.steps.it).toHaveLength(guide.steps.en.length);
    }
  });

  test.each(['remote', 'speed-test'])('the operator publishes and withdraws %s', async (id) => {
    await publish(id, { ...draft, topic: 'mail' });
    await publish(id, draft);
    expect(await withId(id)).toEqual([{ ...draft, id, video: null }]);
    await withdraw(id);
    expect(await withId(id)).toEqual([]);
    await expect(withdraw(id)).rejects.toEqual(refusal('not-found'));
  });

  test('English stands in for a language that a text lacks', async () => {
    await publish('short', { ...draft, title: { en: 'Pair' }, summary: { en: 'How', it: 'Come' } });
    expect(await withId('short')).toMatchObject([{ title: both('Pair'), summary: { it: 'Come' } }]);
    await withdraw('short');
  });

  test.each([
    ['an id that is not a slug', 'Not a slug', draft],
    ['a text with no English', 'a', { ...draft, title: { it: 'Solo italiano' } }],
    ['a cleartext video', 'a', { ...draft, video: 'http://127.0.0.1/a.mp4' }],
    ['a NUL', 'a', { ...draft, summary: both('a\0b') }],
  ])('refuses %s', (_, id, body) => expect(publish(id, body)).rejects.toEqual(refusal('invalid')));

  test('a customer cannot publish', async () => {
    const call = phone.call(routes.publishGuide, { params: { guideId: 'a' }, body: draft });
    await expect(call).rejects.toEqual(refusal('unauthenticated'));
  });
});

describe('links to other services', () => {
  const params = { linkId: 'cloud' };
  const link = {
    kind: 'other',
    title: both('Cloud'),
    description: both('Files'),
    url: 'https://operator.example/cloud',
    position: 2,
  };
  const ids = async () => (await phone.call(routes.serviceLinks)).map(({ id }) => id);

  test("come in the operator's order, until withdrawn", async () => {
    await server.operator(routes.publishServiceLink, { params, body: link });
    expect(await ids()).toEqual(['bills', 'account', 'cloud', 'mail', 'tv']);
    await server.operator(routes.withdrawServiceLink, { params });
    expect(await ids()).not.toContain('cloud');
  });

  test.each(['javascript:void(0)', 'http://operator.example'])('refuses %s', async (url) => {
    const call = server.operator(routes.publishServiceLink, { params, body: { ...link, url } });
    await expect(call).rejects.toEqual(refusal('invalid'));
  });
});

describe('shop search', () => {
  const search = async (q) =>
    (await phone.call(routes.shops, { query: { q } })).map(({ name }) => name);

  test.each([
    ['forli', ['Forlì']],
    ['CEFALÙ', ['Cefalù']],
    ['Cefalu\u0300', ['Cefalù']],
    [' citta, MILANO ', ['Milano Città Studi']],
    ['001', ['Roma EUR', 'Roma Prati']],
    ['Rome', ['Roma EUR', 'Roma Prati']],
    ['Roma, Italia', ['Roma EUR', 'Roma Prati']],
    ['Naple', ['Napoli Toledo']],
    ['turin italy', ['Torino Centro']],
    ['Via Torino, Milan, Italy', ['Milano Centro']],
    ['tori', ['Torino Centro', 'Milano Centro']],
    ['torino', ['Torino Centro']],
    ['via torino milano', ['Milano Centro']],
    ["R_ma%' --", []],
    ['atlantis\0', []],
  ])('%j finds %j', async (q, names) => expect(await search(q)).toEqual(names));

  test('a shop saved again is replaced, and a long answer is cut', async () => {
    const [forli] = await phone.call(routes.shops, { query: { q: 'forli' } });
    const copies = Array.from({ length: 80 }, (_, n) => ({
      ...forli,
      id: `n${n}`,
      name: 'Chiosco',
      city: 'Aosta',
    }));
    await saveShops(server.services.db, [{ ...forli, name: 'Nuovo' }, ...copies]);
    expect(await search('forli')).toEqual(['Nuovo']);
    expect(await search('')).toHaveLength(SHOP_RESULT_LIMIT);
  });
});
