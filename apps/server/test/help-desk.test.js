import {
  AGENT_HEADER,
  helpDeskRoutes,
  historyRoutes,
  MINUTE,
  operationRoutes,
  operatorRoutes,
  supportRoutes,
} from '@modem/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { onLine } from './support/operations';
import { startTestServer } from './support/server';
import { startWebhook } from './support/webhook';

const params = { number: '02 5550 1234' };
const fault = { service: 'internet', description: 'Nothing loads', slot: 'any' };
let server, webhook, customer;

beforeAll(async () => {
  webhook = await startWebhook();
  server = await startTestServer({ env: { REPORT_WEBHOOK_URL: webhook.url } });
  customer = await server.signIn('home');
});
afterAll(() => Promise.all([server.close(), webhook.close()]));

async function posted() {
  await server.services.jobs.settled();
  return webhook.posts.splice(0);
}

test('a line is read by its number, with its verdict and history and no secret', async () => {
  const found = await server.operator(helpDeskRoutes.line, { params });
  expect(found).toMatchObject({
    line: { id: customer.lineId, area: 'Milano', managed: true },
    account: { username: 'home', contactNumber: '+393335550101' },
    snapshot: { verdict: { culprit: expect.any(String) }, modem: { manufacturer: 'AVM' } },
  });
  expect(JSON.stringify(found)).not.toMatch(/passwordHash|sealed/);
  const history = await server.operator(helpDeskRoutes.history, { params, query: { range: '7d' } });
  expect(history).toEqual(await customer.call(historyRoutes.history, { query: { range: '7d' } }));
  await expect(
    server.operator(helpDeskRoutes.line, { params: { number: '0299999999' } }),
  ).rejects.toMatchObject({ code: 'not-found' });
});

test('a report opened for a caller is found again, and each change is posted once', async () => {
  const { ticket } = await server.operator(helpDeskRoutes.openTicket, { params, body: fault });
  expect(await customer.call(supportRoutes.tickets)).toEqual([ticket]);
  expect(await posted()).toMatchObject([
    { kind: 'ticket', ticket: { number: ticket.number, lineNumber: '0255501234', state: 'open' } },
  ]);

  const other = { params: { number: '0655504321' }, body: fault };
  await server.operator(helpDeskRoutes.openTicket, other);
  await posted();
  for (const query of [{ number: ticket.number }, { lineNumber: params.number }]) {
    const list = await server.operator(supportRoutes.allTickets, { query });
    expect(list.map(({ id }) => id)).toEqual([ticket.id]);
  }

  await customer.call(supportRoutes.openTicket, { body: fault });
  expect(await posted()).toEqual([]);
  await customer.call(supportRoutes.openTicket, { body: { ...fault, description: 'Still down' } });
  expect((await posted()).map((post) => post.ticket.events.at(-1).text)).toEqual(['Still down']);

  webhook.status = 503;
  const move = { params: { ticketId: ticket.id }, body: { state: 'in_progress' } };
  await server.operator(supportRoutes.moveTicket, move);
  const refused = await posted();
  expect(refused).toMatchObject([{ ticket: { state: 'in_progress' } }]);
  webhook.status = 200;
  for (const expected of [refused, []]) {
    await server.advance(3 * MINUTE);
    expect(await posted()).toEqual(expected);
  }
});

test("a restart happens once, and the customer sees that it was the operator's", async () => {
  const { id } = await server.operator(helpDeskRoutes.restart, { params });
  await expect(server.operator(helpDeskRoutes.restart, { params })).rejects.toMatchObject({
    code: 'conflict',
  });
  await (await onLine(server, 'home', customer.lineId)).finish(id);
  const activity = await server.operator(helpDeskRoutes.activity, { params });
  expect(activity).toMatchObject([{ id, state: 'done', origin: 'operator' }]);
  expect(await customer.call(operationRoutes.list)).toEqual(activity);
  expect(server.home(customer.lineId).counts.restarts).toBe(1);
});

test('every action is listed with who asked, for what, and the answer', async () => {
  const { OPERATOR_TOKEN } = server.services.settings;
  const url = '/operator/accounts/nobody';
  const headers = { authorization: `Bearer ${OPERATOR_TOKEN}`, [AGENT_HEADER]: 'desk 7' };
  await fetch(server.url + url, { method: 'DELETE', headers });
  await server.services.jobs.settled();
  const actions = await server.operator(operatorRoutes.actions, {});
  expect(actions[1]).toMatchObject({ method: 'DELETE', url, agent: 'desk 7', status: 404 });
  expect(actions).toContainEqual(
    expect.objectContaining({ url: '/operator/lines/02%205550%201234/restart', status: 200 }),
  );
});
