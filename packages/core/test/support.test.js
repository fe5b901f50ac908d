import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  diagnoseService,
  EMPTY_READING,
  FINDING_CODES,
  FINDINGS,
  findTvBoxes,
  LINE_SERVICES,
  UNKNOWN_DEVICE,
  verdictToFix,
} from '../src';

const MODELS = [
  { id: 'old', name: 'Old', hostPrefixes: ['box'], macPrefixes: ['A8:23:FE'] },
  { id: 'new', name: 'New', hostPrefixes: ['box-4k'], macPrefixes: [] },
];
const device = (changes) => ({
  ...UNKNOWN_DEVICE,
  mac: 'a8:23:fe:00:00:01',
  active: true,
  link: 'wifi',
  ...changes,
});

function verdictOf({ code = 'healthy', also = [], notes = [] }) {
  const { link = 'none', step = null } = FINDINGS[code] ?? {};
  const faults = [code, ...also].filter((each) => each !== 'healthy');
  const findings = [
    ...faults.map((each) => ({ code: each, severity: 'fault' })),
    ...notes.map((each) => ({ code: each, severity: 'note' })),
  ];
  return { code, culprit: link, nextStep: step, findings };
}

function diagnose(service, { code, also, notes, hasVoip = true, tvModels = MODELS, ...parts }) {
  const snapshot = { ...EMPTY_READING, ...parts, verdict: verdictOf({ code, also, notes }) };
  const found = diagnoseService(service, { snapshot, line: { hasVoip }, tvModels });
  return [found, found.also].flatMap((each) => (each ? [each.outcome, each.fix] : []));
}

describe('diagnoseService', () => {
  test('only an outage, or a fault that needs a technician, leaves the Internet with no steps', () => {
    const without = FINDING_CODES.filter((code) => !diagnose('internet', { code })[1]);
    expect(without).toEqual(['area-outage', 'session-drops', 'line-drops', 'slow-sync']);
  });

  test.each(LINE_SERVICES)('a dead line or an outage explains %s', (service) => {
    expect(diagnose(service, { code: 'no-light' })).toEqual(['line', 'fibre']);
    expect(diagnose(service, { code: 'area-outage' })).toEqual(['line', null]);
  });

  const voice = (...states) => ({ voice: states.map((state) => ({ state })) });
  const boxes = (...all) => ({ devices: all.map(device) });
  const wired = { link: 'cable' };
  const smartTv = { mac: '00:11:22:33:44:55', name: 'Bedroom-TV', rssiDbm: -80 };
  test.each([
    ['mail', { code: 'low-margin' }, 'mail-unchecked', 'mail'],
    [
      'phone',
      { code: 'weak-wifi', ...voice('registered', 'disabled') },
      'voice-registered',
      'handset',
    ],
    ['phone', { code: 'low-margin', ...voice('registered') }, 'line', 'filters'],
    ['phone', voice('unregistered'), 'voice-unregistered', 'voice'],
    ['phone', voice('disabled'), 'voice-disabled', null],
    ['phone', {}, 'voice-unknown', 'handset'],
    ['phone', { hasVoip: false, code: 'modem-silent' }, 'phone-analogue', 'phone-socket'],
    ['internet', {}, 'line', 'one-device'],
    ['internet', { code: 'weak-wifi', notes: ['low-margin'] }, 'line', 'wifi-signal'],
    ['internet', { code: 'weak-wifi', also: ['device-saturating'] }, 'line', 'heavy-use'],
    ['internet', { code: 'weak-wifi', notes: ['line-drops'] }, 'line', 'drops'],
    ['internet', { code: 'low-margin', also: ['line-full'] }, 'line', 'filters'],
    ['internet', { notes: ['session-drops'] }, 'line', 'drops'],
    ['internet', { notes: ['modem-reboots'] }, 'line', 'power'],
    ['internet', { notes: ['low-margin'] }, 'line', 'filters'],
    ['internet', { notes: ['long-line'] }, 'line', 'one-device'],
    ['tv', { ...boxes(wired), notes: ['line-drops'] }, 'line', 'drops'],
    ['tv', boxes({ rssiDbm: -55 }, { active: false }), 'tv-one-offline', 'tv-connect'],
    [
      'tv',
      boxes({ rssiDbm: -80 }, { active: false }),
      'tv-one-offline',
      'tv-connect',
      'tv-weak',
      'tv-signal',
    ],
    ['tv', { ...boxes({ rssiDbm: -80 }), code: 'line-full' }, 'tv-line-full', 'heavy-use'],
    ['tv', { ...boxes({ rssiDbm: -80 }), code: 'repeater-offline' }, 'line', 'repeater'],
    ['tv', boxes({ rssiDbm: -80 }), 'tv-weak', 'tv-signal'],
    ['tv', boxes(wired, smartTv), 'tv-set-weak', 'wifi-signal'],
    ['tv', boxes(wired, { ...smartTv, name: 'iPad' }), 'tv-fine', 'tv-restart'],
    [
      'tv',
      { ...boxes(wired), code: 'weak-wifi', also: ['line-full'] },
      'tv-line-full',
      'heavy-use',
    ],
    ['tv', { ...boxes({ repeaterId: 'r' }), code: 'weak-backhaul' }, 'tv-repeater', 'repeater'],
    ['tv', { ...boxes({}), code: 'wifi-interference' }, 'tv-crowded', 'wifi-channel'],
    ['tv', { ...boxes(wired), code: 'wifi-interference' }, 'tv-fine', 'tv-restart'],
    ['tv', boxes({}), 'tv-unmeasured', 'tv-signal'],
    ['tv', { ...boxes({ active: false }), code: 'wifi-off' }, 'line', 'wifi-on'],
    ['tv', boxes({ active: false }), 'tv-offline', 'tv-connect'],
    ['tv', boxes({ blocked: true }), 'tv-blocked', 'unblock'],
    ['tv', boxes({ mac: '00:11:22:33:44:55' }), 'tv-missing', 'tv-connect'],
    ['tv', { ...boxes({}), tvModels: [] }, 'tv-unknown', 'tv-restart'],
    ['tv', {}, 'tv-unknown', 'tv-restart'],
  ])('%s, case %#', (service, situation, ...expected) => {
    expect(diagnose(service, situation)).toEqual(expected);
  });
});

test('the fault that the steps answer leads the verdict, and the others stay', () => {
  const full = verdictOf({ code: 'weak-wifi', also: ['device-saturating'], notes: ['long-line'] });
  expect(verdictToFix(full)).toEqual(
    verdictOf({ code: 'device-saturating', also: ['weak-wifi'], notes: ['long-line'] }),
  );
  const dropping = verdictOf({ code: 'weak-wifi', notes: ['line-drops'] });
  expect(verdictToFix(dropping)).toEqual(dropping);
});

test('the most specific TV model wins, in any order and case', () => {
  const models = fc.shuffledSubarray(MODELS, { minLength: MODELS.length });
  fc.assert(
    fc.property(models, fc.mixedCase(fc.constant('box-4k')), fc.string(), (table, start, rest) => {
      const found = findTvBoxes([device({ name: start + rest }), device()], table);
      expect(found.map(({ model }) => model)).toEqual(['New', 'Old']);
    }),
  );
});
