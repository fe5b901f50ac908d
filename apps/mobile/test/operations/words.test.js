import { operationProblemSchema } from '@modem/core';
import { createJob } from '@modem/operations';
import { i18n } from '@/i18n';
import { routeForRequest } from '@/services/line/routing';
import { describeChanges, describeOutcome, describeRequest } from '@/utils/operation-words';

const changes = [{ band: '5', ssid: '{{bands}} <R&D>', password: 'north;south9' }];
const REQUESTS = [
  { kind: 'wifi', changes },
  { kind: 'restore', backupId: 'b', changes, skipped: ['6'] },
  { kind: 'optimise' },
  { kind: 'restart' },
  { kind: 'firmware', version: '2' },
  { kind: 'block', mac: '02:00:00:00:00:01', blocked: true, pauseMinutes: 30 },
];
const operationFor = (request, fields) => ({
  ...createJob({ id: 'id', lineId: 'line', route: 'local', origin: 'customer', request }, 0)
    .operation,
  ...fields,
});

afterAll(() => i18n.changeLanguage('en'));

test.each(['it', 'en'])('every outcome of every request has words in %s', async (language) => {
  await i18n.changeLanguage(language);
  const outcomes = [
    { state: 'done' },
    { stage: 'waiting' },
    { stage: 'settling' },
    ...operationProblemSchema.options.map((problem) => ({ state: 'failed', problem })),
  ];
  for (const request of REQUESTS) {
    for (const operation of outcomes.map((fields) => operationFor(request, fields))) {
      const { title, message } = describeOutcome(operation);
      const words = [describeRequest(operation), title, message].join(' ');
      expect(words).not.toMatch(/[a-z]\.[a-z]|\{\{|undefined/);
    }
  }
});

test('a name stays text, and an unconfirmed password is owned up to', () => {
  const operation = operationFor(REQUESTS[0], { state: 'unknown', problem: 'silent' });
  operation.result.bands = [{ band: '5', applied: false, password: 'unconfirmed' }];
  expect(describeChanges(operation)).toEqual(['5\u00A0GHz: name “{{bands}} <R&D>”, new password']);
  expect(describeOutcome(operation).message).toContain(
    'Either password may be in use on: 5\u00A0GHz',
  );
});

test("a band is written in the customer's language", async () => {
  await i18n.changeLanguage('it');
  const operation = operationFor({ kind: 'wifi', changes: [{ band: '2.4', enabled: true }] });
  expect(describeChanges(operation)[0]).toMatch(/^2,4\sGHz/);
});

describe('the route', () => {
  const facts = (backend, lan, remoteCapabilities) => ({
    mode: { backend, lan: { status: 'local', capabilities: lan } },
    remoteCapabilities,
    foundFirmware: '2',
  });
  const guest = { kind: 'wifi', changes: [{ band: 'guest', enabled: true }] };
  const block = { kind: 'block', mac: '02:00:00:00:00:01', blocked: true };
  const channel = { kind: 'wifi', changes: [{ band: '5', ssid: 'A', channel: 36 }] };

  test.each([
    [guest, facts('up', ['guest'], ['guest']), 'local'],
    [{ ...guest, guestHours: 1 }, facts('up', ['guest'], ['guest']), 'remote'],
    [{ ...guest, guestHours: 1 }, facts('up', ['guest'], []), null],
    [{ ...guest, guestHours: 1 }, facts('down', ['guest'], ['guest']), null],
    [channel, facts('up', ['wifi'], ['wifi', 'wifi-channel']), 'remote'],
    [
      { kind: 'optimise' },
      facts('up', ['wifi-channel'], ['wifi-channel', 'neighbour-scan']),
      'remote',
    ],
    [block, facts('up', ['block'], ['block']), 'local'],
    [block, { ...facts('up', ['block'], ['block']), beyondLan: true }, 'remote'],
    [{ kind: 'restart' }, facts('down', ['restart'], ['restart']), 'local'],
    [{ kind: 'firmware', version: '2' }, facts('down', ['firmware'], ['firmware']), null],
    [{ kind: 'firmware', version: '3' }, facts('up', ['firmware'], ['firmware']), 'remote'],
  ])('case %#', (request, known, route) => expect(routeForRequest(request, known)).toBe(route));
});
