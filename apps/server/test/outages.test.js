import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { HOUR, lineRoutes, MINUTE, pushRoutes, supportRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { sendDueSms } from '../src/features/support/sms';
import { accounts, lines } from '../src/platform/customers/schema';
import { startTestServer } from './support/server';

let server, home;
const phone = { params: { token: 'phone' } };

const declare = (area, body = {}) =>
  server.operator(supportRoutes.declareOutage, { params: { area }, body });
const ask = (customer, body, params) =>
  customer.call(supportRoutes.chooseOutageSms, { params, body: { wanted: true, ...body } });
const overview = () => server.operator(supportRoutes.allOutages, {});
async function resolve(area) {
  await server.operator(supportRoutes.resolveOutage, { params: { area } });
  await server.services.jobs.settled();
}

describe('with a webhook', () => {
  let webhook, url, calls, status;

  beforeAll(async () => {
    webhook = createServer(async (request, response) => {
      calls.push({ headers: request.headers, body: await json(request) });
      response.writeHead(status).end();
    });
    await once(webhook.listen(0, '127.0.0.1'), 'listening');
    url = `http://127.0.0.1:${webhook.address().port}/sms`;
    server = await startTestServer({ env: { SMS_WEBHOOK_URL: url, SMS_WEBHOOK_TOKEN: 'secret' } });
    home = await server.signIn('home');
  });
  beforeEach(() => {
    calls = [];
    status = 200;
  });
  afterAll(async () => {
    await server.close();
    webhook.close();
  });

  test("an outage alerts its area's homes once, and reaches the verdict", async () => {
    const [family, office] = await Promise.all(['family', 'office'].map(server.signIn));
    for (const customer of [home, family, office]) await customer.call(pushRoutes.register, phone);
    await Promise.all([declare('Milano'), declare('Torino')]);
    await declare('Milano', { expectedFix: '2026-03-05T10:00:00+01:00' });

    expect((await home.call(supportRoutes.outage)).outage).toMatchObject({
      area: 'Milano',
      expectedFix: '2026-03-05T09:00:00.000Z',
      smsRequested: false,
    });
    expect((await family.call(supportRoutes.outage)).outage).toBeNull();
    const { facts } = await home.call(lineRoutes.snapshot, { query: { wake: 'never' } });
    expect(facts.outage.area).toBe('Milano');

    await resolve('Milano');
    await resolve('Torino');
    const alerts = async (customer) =>
      (await customer.call(pushRoutes.pending, phone)).map(({ data }) => data.state);
    expect(await alerts(home)).toEqual(['active', 'resolved']);
    expect([await alerts(family), await alerts(office), calls]).toEqual([[], [], []]);
  });

  test("an area's alerts cross to other instances as one message", async () => {
    const phones = await Promise.all(['home', 'home', 'home'].map(server.signIn));
    for (const customer of phones) await customer.call(pushRoutes.register, phone);
    const sockets = await Promise.all(phones.map((customer) => customer.connect()));
    const sent = vi.spyOn(server.services.realtime, 'sendPushes');
    await declare('Milano');
    await expect.poll(() => sockets.map(({ pushes }) => pushes.length)).toEqual([1, 1, 1]);
    expect(sent).toHaveBeenCalledOnce();
    for (const socket of sockets) socket.close();
    await resolve('Milano');
  });

  test('the SMS goes to the contact number once, and only when the outage ends', async () => {
    await declare('Milano');
    await Promise.all([ask(home, { language: 'it' }), ask(home, { language: 'it' })]);
    await server.advance(MINUTE);
    expect(calls).toEqual([]);

    await resolve('Milano');
    await server.advance(2 * HOUR);
    expect(calls).toMatchObject([
      {
        headers: { authorization: 'Bearer secret' },
        body: { to: '+393335550101', area: 'Milano', text: expect.stringContaining('risolto') },
      },
    ]);
    expect(await overview()).toEqual([]);
  });

  test('a refused SMS is tried later under the same key, by one of several senders', async () => {
    await declare('Milano');
    await ask(home);
    status = 503;
    await resolve('Milano');
    await server.advance(MINUTE / 2);
    expect(calls).toHaveLength(1);
    expect(await overview()).toMatchObject([{ smsPending: 1 }]);

    status = 202;
    server.clock.advance(MINUTE);
    await Promise.all([1, 2, 3, 4].map(() => sendDueSms(server.services)));
    await server.advance(2 * HOUR);
    const keys = calls.map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([calls[0].body.id, calls[0].body.id]);
  });

  test('a withdrawn request sends nothing, and two lines in one area send one', async () => {
    const family = await server.signIn('family');
    await server.db.update(lines).set({ area: 'Milano' }).where(eq(lines.accountId, 'family'));
    await declare('Milano');
    await ask(home);
    expect((await ask(home, { wanted: false })).outage.smsRequested).toBe(false);
    for (const id of ['family-fttc', 'family-adsl']) await ask(family, {}, { id });
    await resolve('Milano');
    expect(calls.map(({ body }) => body.to)).toEqual(['+393335550102']);
  });

  test('an account with no contact number cannot ask', async () => {
    await server.db.update(accounts).set({ contactNumber: null });
    await declare('Milano');
    await expect(ask(home)).rejects.toMatchObject({ details: { reason: 'no-number' } });
  });
});

describe('with no webhook', () => {
  beforeAll(async () => {
    server = await startTestServer({ env: { SMS_WEBHOOK_URL: '' } });
    home = await server.signIn('home');
  });
  afterAll(() => server.close());

  test('an unknown area, or one with no outage, is refused', async () => {
    await expect(declare('Milan')).rejects.toMatchObject({ code: 'not-found' });
    await expect(resolve('Milano')).rejects.toMatchObject({ code: 'not-found' });
    await expect(ask(home)).rejects.toMatchObject({ details: { reason: 'no-outage' } });
    expect(await overview()).toEqual([]);
  });

  test('no SMS is offered or accepted', async () => {
    await declare('Milano');
    expect(await home.call(supportRoutes.outage)).toMatchObject({ smsOffered: false });
    await expect(ask(home)).rejects.toMatchObject({ details: { reason: 'no-sms' } });
    await resolve('Milano');
    expect(await overview()).toEqual([]);
  });
});
