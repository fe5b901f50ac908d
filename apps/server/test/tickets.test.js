import { randomUUID } from 'node:crypto';
import {
  lineRoutes,
  MINUTE,
  pushRoutes,
  supportRoutes,
  TICKET_STATES,
  ticketTopic,
  toInstant,
} from '@modem/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { tickets } from '../src/features/support/schema';
import { startTestServer } from './support/server';

let server, home, family, office, company;
const phone = { params: { token: 'phone' } };

beforeAll(async () => {
  server = await startTestServer();
  [home, family, office, company] = await Promise.all(
    ['home', 'family', 'office', 'company'].map(server.signIn),
  );
  await home.call(pushRoutes.register, phone);
});
beforeEach(() => server.db.delete(tickets));
afterAll(() => server.close());

const report = (customer, changes, params) =>
  customer.call(supportRoutes.openTicket, {
    params,
    body: { service: 'internet', description: 'It drops', slot: 'morning', ...changes },
  });
const move = ({ id }, state, text) =>
  server.operator(supportRoutes.moveTicket, { params: { ticketId: id }, body: { state, text } });
const forTechnicians = (query = {}) => server.operator(supportRoutes.allTickets, { query });
const pushedStates = async ({ id }) =>
  (await home.call(pushRoutes.pending, phone))
    .filter(({ data }) => data.ticketId === id)
    .map(({ data }) => data.state);

test('simultaneous reports of one service make one ticket, and lose no description', async () => {
  const texts = Array.from({ length: 12 }, (_, index) => `Attempt ${index}`);
  const receipts = await Promise.all(texts.map((description) => report(home, { description })));
  expect(receipts.filter(({ outcome }) => outcome === 'created')).toHaveLength(1);
  expect(new Set(receipts.map(({ ticket }) => ticket.id)).size).toBe(1);

  const [{ description, events }, ...others] = await home.call(supportRoutes.tickets);
  expect(others).toEqual([]);
  expect([description, ...events.slice(1).map(({ text }) => text)].sort()).toEqual(texts.sort());
});

test('a report sent again adds nothing, and a full timeline says so', async () => {
  await report(home);
  expect((await report(home)).ticket.events).toHaveLength(1);
  for (let note = 0; note < 20; note++) await report(home, { description: `Note ${note}` });
  expect(await report(home, { description: 'One more' })).toMatchObject({ outcome: 'full' });
});

test('a report that is sent twice is not its own duplicate, and another with its words is', async () => {
  const outcomes = async (...sent) => (await Promise.all(sent)).map(({ outcome }) => outcome);
  const first = { requestId: randomUUID() };
  expect(await outcomes(report(home, first), report(home, first))).toEqual(['created', 'created']);
  expect(await outcomes(report(family), report(family))).toEqual(['created', 'created']);
  expect(await outcomes(report(home, { requestId: randomUUID() }))).toEqual(['added']);
  expect(await report(home, { ...first, description: 'Edited' })).toMatchObject({
    outcome: 'created',
    ticket: { events: [{ state: 'open' }, { text: 'Edited' }] },
  });
});

test("a second report's time slot and number reach the technician", async () => {
  await report(home);
  const contact = { slot: 'evening', contactNumber: '+393475550199' };
  await report(home, { description: 'Still', slot: 'evening', contactNumber: '347 555 0199' });
  expect(await forTechnicians()).toMatchObject([{ ...contact, events: [{}, contact] }]);

  await report(home, { description: 'Still', slot: 'any', contactNumber: ' ' });
  expect(await forTechnicians()).toMatchObject([
    { ...contact, slot: 'any', events: [{}, {}, { text: null, slot: 'any' }] },
  ]);
});

test('another service or line has a ticket of its own, and so has a fault that returns', async () => {
  const { ticket } = await report(home);
  expect((await report(home, { service: 'mail' })).outcome).toBe('created');
  expect((await report(family)).outcome).toBe('created');
  for (const state of ['in_progress', 'scheduled']) {
    await move(ticket, state);
    expect((await report(home)).ticket.id).toBe(ticket.id);
  }
  await move(ticket, 'resolved');
  expect((await report(home)).outcome).toBe('created');
  expect((await move(ticket, 'closed')).state).toBe('closed');
});

test('a ticket moves only to its next state, and each change is pushed once', async () => {
  const socket = await home.connect();
  await socket.watch(ticketTopic, home.lineId);
  const { ticket } = await report(home);
  for (const [index, state] of TICKET_STATES.entries()) {
    await Promise.all([move(ticket, state, `Now ${state}`), move(ticket, state, `Now ${state}`)]);
    for (const wrong of TICKET_STATES.toSpliced(index, 2)) {
      await expect(move(ticket, wrong)).rejects.toMatchObject({ code: 'conflict' });
    }
  }
  const [{ events }] = await home.call(supportRoutes.tickets);
  expect(events.map(({ state }) => state)).toEqual(TICKET_STATES);
  expect(events[2].text).toBe('Now scheduled');
  expect(await pushedStates(ticket)).toEqual(TICKET_STATES.slice(1));
  await expect.poll(() => socket.messages.map(({ data }) => data.state)).toEqual(TICKET_STATES);
  expect(socket.messages[0].data).not.toHaveProperty('evidence');
  await expect(move({ id: 'nothing' }, 'closed')).rejects.toMatchObject({ code: 'not-found' });
  socket.close();
});

test("the technician gets the line's evidence, the phone's, and the number to call", async () => {
  const params = { id: 'family-fttc' };
  await server.flip(params.id, 'line-fault', 'noisy-line');
  await server.advance(6 * MINUTE);
  const { verdict } = await family.call(lineRoutes.snapshot, { params, query: { wake: 'now' } });
  const fromPhone = { at: toInstant(server.clock.now()), verdict, tried: 'filters' };
  await report(family, { fromPhone, description: "It's <b>slow</b>;\nè così" }, params);

  const [ticket] = await forTechnicians({ lineId: params.id });
  expect(ticket).toMatchObject({
    description: "It's <b>slow</b>;\nè così",
    lineNumber: '0655504321',
    contactNumber: '+393335550102',
    evidence: { verdict: { culprit: 'line' }, diagnosis: { fix: 'filters' }, fromPhone },
  });
  expect(ticket.evidence.line.snrDownDb).toBeLessThan(10);
});

test("the operator's list filters by state and pages by number", async () => {
  const { ticket: first } = await report(home);
  const { ticket: second } = await report(family);
  await move(first, 'in_progress');
  expect(await forTechnicians({ state: 'in_progress' })).toMatchObject([{ id: first.id }]);
  expect(await forTechnicians({ after: first.number })).toMatchObject([{ id: second.id }]);
});

test.each([
  { description: '   ' },
  { description: 'x'.repeat(1001) },
  { description: 'a\0b' },
  { slot: 'midnight' },
  { service: 'gas' },
  { contactNumber: 'my mobile' },
  { contactNumber: '34755' },
])('a bad report is refused: %#', async (changes) => {
  await expect(report(home, changes)).rejects.toMatchObject({ code: 'invalid' });
});

test('a business reports and follows line faults, and TV needs a home that has it', async () => {
  for (const customer of [office, company]) {
    await report(customer);
    expect(await customer.call(supportRoutes.tickets)).toHaveLength(1);
    const refusal = { code: 'residential-only' };
    await expect(report(customer, { service: 'tv' })).rejects.toMatchObject(refusal);
    await expect(customer.call(supportRoutes.outage)).rejects.toMatchObject(refusal);
    await expect(customer.call(supportRoutes.lineTvModels)).rejects.toMatchObject(refusal);
    await expect(
      customer.call(supportRoutes.ask, { body: { question: 'hello' } }),
    ).rejects.toMatchObject(refusal);
  }
  await expect(report(family, { service: 'tv' }, { id: 'family-adsl' })).rejects.toMatchObject({
    details: { reason: 'no-tv' },
  });
  expect((await report(home, { service: 'tv' })).outcome).toBe('created');
});

test('the operator adds and withdraws TV models, and one that matches nothing is refused', async () => {
  const params = { modelId: 'next' };
  const save = (body) => server.operator(supportRoutes.saveTvModel, { params, body });
  const names = async () => (await home.call(supportRoutes.lineTvModels)).map(({ name }) => name);
  await expect(save({ name: 'Next' })).rejects.toMatchObject({ code: 'invalid' });
  await save({ name: 'Next', hostPrefixes: ['nextbox'] });
  expect(await names()).toEqual(['Next', 'TV Box HD']);
  await server.operator(supportRoutes.withdrawTvModel, { params });
  expect(await names()).toEqual(['TV Box HD']);
});

test('a push carries its words, in the language that the phone last registered', async () => {
  const { ticket } = await report(home);
  await move(ticket, 'in_progress');
  const wordsIn = async (language) => {
    await home.call(pushRoutes.register, { ...phone, query: { language } });
    return (await home.call(pushRoutes.pending, phone)).at(-1);
  };
  expect(await wordsIn('it')).toMatchObject({
    title: 'La tua segnalazione è stata aggiornata',
    screen: `/support/report/${ticket.id}`,
  });
  expect((await wordsIn('en')).body).toBe('A technician is working on it.');
});
