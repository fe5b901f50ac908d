// A device starts to fill the line, and a customer who is away opens the app soon after.
import { CLOSER_LOOK_MS, lineRoutes, needsCloserLook, SECOND } from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { pass } from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
  await pass(server, 10);
});
afterAll(() => server?.close());

test.each([
  ['home', 'home-ftth', 'PlayStation-5'],
  ['family', 'family-fttc', 'LG-webOS-TV'],
  ['family', 'family-adsl', 'LG-webOS-TV'],
  ['family', 'family-fwa', 'LG-webOS-TV'],
  ['office', 'office-ftth', 'Office-NAS'],
])("one closer look at %s's %s names %s", async (account, id, name) => {
  const phone = await server.signIn(account);
  const look = () => phone.call(lineRoutes.snapshot, { params: { id }, query: { wake: 'now' } });
  const wantsMore = (snapshot) => needsCloserLook(snapshot, snapshot.facts, server.clock.now());
  const blamed = ({ verdict }) =>
    verdict.findings.find(({ code }) => code === 'device-saturating')?.subject.name;

  await look();
  server.clock.advance(120 * SECOND);
  server.home(id).setFault('saturating-device');
  server.clock.advance(20 * SECOND);
  const first = await look();
  expect(blamed(first)).toBeUndefined();
  expect(wantsMore(first)).toBe(true);
  // At a gigabit, the office's 32-bit counters cannot tell a quiet line from a full one.
  expect(first.verdict.unchecked.includes('load')).toBe(account === 'office');

  // However the counters happen to wrap, the answer stays.
  for (let count = 0; count < 6; count++) {
    server.clock.advance(CLOSER_LOOK_MS);
    const next = await look();
    expect(blamed(next)).toBe(name);
    expect(wantsMore(next)).toBe(false);
  }
});
