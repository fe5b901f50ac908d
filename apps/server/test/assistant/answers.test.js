import { contentRoutes, MINUTE, ModemError, supportRoutes, toInstant } from '@modem/core';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { dumpTables, tablesHolding } from '../support/records';
import { startTestServer } from '../support/server';

describe('on a line', () => {
  let server, home;
  const ask = (question, customer = home, params = {}) =>
    customer.call(supportRoutes.ask, { params, body: { question } });

  beforeAll(async () => {
    server = await startTestServer();
    home = await server.signIn('home');
  });
  afterAll(() => server.close());

  test('it reads the modem again for a diagnosis, and stores no question', async () => {
    server.home(home.lineId).setFault('voice-unregistered', true);
    server.clock.advance(MINUTE);
    expect((await ask('no dial tone zebra')).diagnosis).toEqual({
      service: 'phone',
      outcome: 'voice-unregistered',
      fix: 'voice',
    });
    expect(tablesHolding(await dumpTables(server.services.database), 'zebra')).toEqual([]);
  });

  test('it has checked only if the modem was read, or failed to answer, after the question', async () => {
    const before = await ask('no internet');
    expect(before).toMatchObject({ checked: true });

    server.clock.advance(MINUTE);
    const busy = () => Promise.reject(new ModemError('busy', 'the modem is in another session'));
    const away = vi
      .spyOn(server.services.acs, 'driver')
      .mockReturnValue({ read: busy, ping: busy });
    expect(await ask('no internet')).toMatchObject({ checked: false, foundAt: before.foundAt });
    away.mockRestore();

    await server.flip(home.lineId, 'power', 'off');
    server.clock.advance(MINUTE);
    expect(await ask('no internet')).toMatchObject({
      checked: true,
      foundAt: toInstant(server.clock.now()),
      verdict: { code: 'modem-silent' },
    });
  });

  test("it knows the line's outage, reports and services", async () => {
    await server.flip(home.lineId, 'outage', 'on');
    await server.flip(home.lineId, 'ticket', 'open');
    expect((await ask('any outage?')).outage.area).toBe('Milano');
    expect((await ask('ticket status')).open).toMatchObject([{ state: 'open' }]);
    const family = await server.signIn('family');
    expect(await ask('tv broken', family, { id: 'family-adsl' })).toEqual({ kind: 'no-tv' });
  });

  test('it finds a guide as soon as the operator publishes it', async () => {
    const question = 'how do I listen to my answering machine';
    expect((await ask(question)).guide).toBeUndefined();
    const both = (text) => ({ en: text, it: text });
    await server.operator(contentRoutes.publishGuide, {
      params: { guideId: 'answering' },
      body: {
        topic: 'internet',
        title: both('Use the answering machine'),
        summary: both('Listen to messages from missed calls.'),
        steps: both(['Open the settings.']),
      },
    });
    expect((await ask(question)).guide.id).toBe('answering');
  });
});
