import { BUILT_IN_GUIDES, contentRoutes, MINUTE, supportRoutes } from '@modem/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createMatcher } from '../src/features/support/assistant/match';
import { dumpTables, tablesHolding } from './support/records';
import { startTestServer } from './support/server';

/** Model-labelled. */
const QUESTIONS = {
  'diagnosis internet': [
    'my internet is not working',
    'no internet',
    'nothing works',
    'non funziona niente',
    "pages won't load",
    'zoom calls keep freezing',
    'il modem si riavvia da solo',
    'wifi keeps dropping',
    'why is it so slow??',
    'intenet down since this morning',
    'Wi-Fi doesn’t work',
    'netflix keeps buffering',
    'hi, the connection has been really bad since yesterday evening and I work from home',
    'internet non va',
    'la connessione è lentissima',
    'cade sempre la linea',
    'non riesco a navigare',
    'sono senza rete da ieri',
    'conessione lenta',
  ],
  'diagnosis mail': [
    "can't send emails",
    'e-mail not arriving',
    'non ricevo la posta',
    'forgot my email password',
  ],
  'diagnosis phone': [
    'no dial tone',
    'phone not working',
    'my landline is dead',
    'il telefono è muto',
    'non ricevo chiamate sul fisso',
  ],
  'diagnosis tv': [
    'tv keeps freezing',
    'black screen on the TV box',
    'il decoder non si accende',
    'non vedo i canali',
  ],
  'fix restart': ['how do i reboot the router', 'come riavvio il modem?'],
  'fix wifi-signal': [
    'wifi is weak upstairs',
    'where should i put the router',
    'il wifi non prende in camera',
  ],
  'fix one-device': ["my laptop won't connect to wifi", 'la stampante non si collega'],
  'fix heavy-use': ['who is using my wifi', 'qualcuno mi ruba la rete'],
  'fix repeater': ['extender is offline', 'il ripetitore non funziona'],
  'fix power': ['il modem non si accende'],
  'guide wifi-password': [
    'how do I change my wifi password',
    'cambiare password wifi',
    'wifi pasword',
  ],
  'guide guest-wifi': ['wifi for guests', 'rete ospiti'],
  'guide modem-lights': ['red light on modem', 'spia rossa lampeggiante'],
  'guide modem-placement': ['best spot for the modem', 'qual è il posto migliore per il modem'],
  'guide firmware': [
    'update the firmware',
    'firmware',
    'how do I update my router',
    'is there new software for the modem',
    'aggiornare il firmware',
    'aggiornamento del modem',
  ],
  'guide speed-test': ['speed test'],
  outage: ['is there an outage in my area', 'ci sono guasti in zona?'],
  reports: [
    'any news on my ticket?',
    'any update on my repair',
    'when is the technician coming',
    'a che punto è la mia segnalazione',
  ],
  technician: ['I want to talk to a human', 'report a fault', 'voglio parlare con un operatore'],
  greeting: ['hello', 'Ciao!'],
  thanks: ['ok thanks', 'grazie mille'],
  unknown: [
    'what is the weather tomorrow',
    'why is my internet bill so high',
    'ricetta della carbonara',
    'voglio disdire il contratto',
    'asdfgh',
    'my dishwasher is not working',
    '???',
    'best pizza in town',
    'change my address',
    'tell me a joke',
  ],
};

const match = createMatcher();
function labelOf(question) {
  const { kind, fix, guide, service } = match(question, BUILT_IN_GUIDES);
  return [kind, fix ?? guide?.id ?? service].filter(Boolean).join(' ');
}

test.each(Object.entries(QUESTIONS))('understands %s', (label, questions) => {
  const understood = Object.fromEntries(questions.map((text) => [text, labelOf(text)]));
  expect(understood).toEqual(Object.fromEntries(questions.map((text) => [text, label])));
});

test('any text gets an answer, whatever its case', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 500 }), (text) => {
      expect(labelOf(text.toUpperCase())).toBe(labelOf(text));
    }),
  );
});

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

  test("it knows the line's outage, reports and services", async () => {
    await server.flip(home.lineId, 'outage', 'on');
    await server.flip(home.lineId, 'ticket', 'open');
    expect((await ask('any outage?')).outage.area).toBe('Milano');
    expect((await ask('ticket status')).open).toMatchObject([{ state: 'open' }]);
    const family = await server.signIn('family');
    expect(await ask('tv broken', family, { id: 'family-adsl' })).toEqual({ kind: 'no-tv' });
  });

  test('it finds a guide as soon as the operator publishes it', async () => {
    const question = 'how do I set up port forwarding';
    expect(await ask(question)).toEqual({ kind: 'unknown' });
    const both = (text) => ({ en: text, it: text });
    await server.operator(contentRoutes.publishGuide, {
      params: { guideId: 'ports' },
      body: {
        topic: 'internet',
        title: both('Port forwarding'),
        summary: both('Reach a console from outside.'),
        steps: both(['Open the settings.']),
      },
    });
    expect((await ask(question)).guide.id).toBe('ports');
  });
});
