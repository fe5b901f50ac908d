import {
  CHAIN_LINKS,
  commonCause,
  EMPTY_READING,
  FINDINGS,
  HOUR,
  judgeLine,
  MINUTE,
  needsCloserLook,
  readingTimeMs,
  toInstant,
  UNKNOWN_FACTS,
  UNKNOWN_TRAFFIC,
  updateReading,
  verdictSchema,
} from '@modem/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deviceOf, macOf, NOW, readingOf } from './readings';

const UP = { state: 'up', online: true };
const DSL = { ...UP, access: 'dsl', downKbps: 100_000, upKbps: 20_000, snrDownDb: 12 };
const FIBRE = { ...UP, access: 'fibre', downKbps: 2_500_000, rxPowerDbm: -19 };
const ago = (ms) => toInstant(NOW - ms);
const cell = (rsrpDbm, sinrDb, rsrqDb = -9) => ({ rsrpDbm, sinrDb, rsrqDb, bands: [], bounds: {} });
const mobile = (lte, nr = null) => ({ ...UP, access: 'cellular', lte, nr });
const drops = (cause, ...hours) => hours.map((h) => ({ at: ago(h * HOUR), cause }));
const traffic = (mbps) => ({ ...UNKNOWN_TRAFFIC, downBytesPerS: mbps * 125_000, upBytesPerS: 0 });
const load = (mbps, ...devices) => ({
  at: ago(MINUTE),
  downBytesPerS: mbps * 125_000,
  upBytesPerS: 0,
  busiest: devices.map((own, n) => ({
    mac: macOf(n),
    downBytesPerS: own * 125_000,
    upBytesPerS: 0,
  })),
});
const counted = [0, 1, 2].map((n) => deviceOf(n, { rxBytes: 1 }));
const narrow = counted.map((device) => ({ ...device, counterBits: 32 }));
const OUTAGE = { id: 'o', area: 'north', startedAt: ago(HOUR), expectedFix: null };
const judge = (parts, facts, at, source) =>
  judgeLine(readingOf(parts, at, source), facts ? { ...UNKNOWN_FACTS, ...facts } : null, NOW);

describe('the fault and its culprit', () => {
  // prettier-ignore
  test.each([
    ['a margin at its 6 dB target', { line: { ...DSL, snrDownDb: 6 } }, null, 'healthy'],
    ['a large error total', { line: { ...DSL, crcErrors: 9e6, resyncs: 40 } }, null, 'healthy'],
    ['a thin margin with no past', { line: { ...DSL, snrDownDb: 4 } }, null, 'low-margin'],
    ['a thin upstream margin', { line: { ...DSL, snrUpDb: 2 } }, null, 'low-margin'],
    ['a thin margin that has run clean', { line: { ...DSL, snrDownDb: 4 } }, { crcPer15Min: 2, drops: [], since: { 'low-margin': ago(5 * HOUR) } }, 'healthy'],
    ['a margin that has just fallen', { line: { ...DSL, snrDownDb: 4 } }, { crcPer15Min: 2, drops: [] }, 'low-margin'],
    ['errors despite a good margin', { line: DSL }, { crcPer15Min: 400 }, 'line-errors'],
    ['sync far under the plan', { line: DSL }, { planDownKbps: 300_000 }, 'slow-sync'],
    ['a long ADSL line', { line: { ...DSL, downKbps: 4000, attenuationDownDb: 55 } }, { technology: 'ADSL', planDownKbps: 20_000 }, 'healthy'],
    ['strong light on a working line', { line: { ...FIBRE, rxPowerDbm: -3 } }, null, 'healthy'],
    ['strong light and no session', { line: { ...FIBRE, rxPowerDbm: -3, online: false } }, null, 'no-session'],
    ['dim light', { line: { ...FIBRE, rxPowerDbm: -28 } }, null, 'weak-light'],
    ['a session on a link that is not reported', { line: { online: true } }, null, 'healthy'],
    ['no session on a link that is not reported', { line: { online: false } }, null, 'no-internet'],
    ['no session just after power-on', { line: { ...DSL, online: false }, modem: { uptimeS: 50 } }, null, 'connecting'],
    ['failing DNS', { line: { ...DSL, dnsWorks: false } }, null, 'dns-failing'],
    ['no DNS because the line is down', { line: { state: 'down', online: false, dnsWorks: false } }, null, 'link-down'],
    ['weak 5G on a sound 4G anchor', { line: mobile(cell(-95, 3), cell(-115, 4)) }, null, 'healthy'],
    ['weak 4G and weak 5G', { line: mobile(cell(-110, 3), cell(-115, 4)) }, null, 'weak-cell'],
    ['a strong but drowned cell', { line: mobile(cell(-80, -4)) }, null, 'noisy-cell'],
    ['a busy mast', { line: mobile(cell(-80, 12, -17)) }, null, 'healthy'],
    ['an online cell with no figures', { line: mobile(cell(null, null, null)) }, null, 'healthy'],
    ['a refused line part', { modem: { model: 'X' } }, null, 'line-unreadable'],
    ['four drops, the last one recent', { line: DSL }, { drops: drops('link', 9, 7, 5, 1) }, 'line-drops'],
    ['four drops that have stopped', { line: DSL }, { drops: drops('link', 9, 8, 7, 6) }, 'healthy'],
    ['four lost sessions', { line: DSL }, { drops: drops('session', 9, 7, 5, 1) }, 'session-drops'],
    ['four reboots', { line: DSL }, { drops: drops('reboot', 9, 7, 5, 1) }, 'modem-reboots'],
    ['four restarts that were asked for', { line: DSL }, { drops: drops('restart', 4, 3, 2, 1) }, 'healthy'],
    ['a weak device that has left', { line: DSL, devices: [deviceOf(1, { active: false, rssiDbm: -90 })] }, null, 'healthy'],
    ['a weak device at home', { line: DSL, devices: [deviceOf(1), deviceOf(2, { rssiDbm: -75 })] }, null, 'weak-wifi'],
    ['one weak device in a hundred', { line: DSL, devices: Array.from({ length: 100 }, (_, n) => deviceOf(n, n ? {} : { rssiDbm: -85 })) }, null, 'healthy'],
    ['retries despite a strong signal', { line: DSL, devices: [1, 2].map((n) => deviceOf(n, { retryPercent: 35 })) }, null, 'wifi-interference'],
    ['this phone blocked', { line: DSL, devices: [deviceOf(1, { isCaller: true, blocked: true })] }, null, 'device-blocked'],
    ['one device filling the line', { line: DSL, devices: counted }, { load: load(93, 90) }, 'device-saturating'],
    ['three devices sharing a full line', { line: DSL, devices: counted }, { load: load(93, 31, 31, 31) }, 'healthy'],
    ['a full line with no counters for devices', { line: DSL, traffic: traffic(93), devices: [deviceOf(1), deviceOf(2)] }, null, 'line-full'],
    ['a full line with one device on it', { line: DSL, traffic: traffic(93), devices: [deviceOf(1)] }, null, 'device-saturating'],
    ['a 4G line full short of its plan', { line: mobile(cell(-80, 12)), devices: counted }, { planDownKbps: 200_000, load: load(150, 148) }, 'device-saturating'],
    ['a 4G line at half its plan', { line: mobile(cell(-80, 12)), devices: counted }, { planDownKbps: 200_000, load: load(100, 98) }, 'healthy'],
    ['a wrapped counter beside idle ones', { line: DSL, devices: narrow }, { load: load(93, 40, 1, 1) }, 'device-saturating'],
    ['a full line whose counters may all have wrapped', { line: DSL, devices: narrow }, { load: load(93, 20, 20, 20) }, 'line-full'],
    ['a full line on which every device looks idle', { line: DSL, devices: narrow }, { load: load(93, 2, 1, 1) }, 'line-full'],
    ['a download that has ended', { line: DSL, traffic: traffic(1), devices: counted }, { load: load(93, 90) }, 'healthy'],
    ['a large copy within the home', { line: DSL, devices: counted }, { load: load(2, 300) }, 'healthy'],
    ['fibre full at its plan, not its nominal rate', { line: FIBRE, devices: counted }, { planDownKbps: 300_000, load: load(280, 270) }, 'device-saturating'],
    ['an outage over a cut line', { line: { state: 'down' } }, { outage: OUTAGE }, 'area-outage'],
    ['a restart that was asked for', { line: DSL }, { contact: 'silent', restartAskedAt: ago(MINUTE) }, 'restarting'],
    ['a restart that never came back', { line: DSL }, { contact: 'silent', restartAskedAt: ago(6 * MINUTE) }, 'modem-silent'],
  ])('%s', (_, parts, facts, code) => {
    const culprit = code === 'healthy' ? 'none' : FINDINGS[code].link;
    expect(judge(parts, facts)).toMatchObject({ code, culprit });
  });
});

test("an outage's expected fix is given only until its time", () => {
  const promised = (expectedFix) =>
    judge({ line: { state: 'down' } }, { outage: { ...OUTAGE, expectedFix } }).expectedFix;
  expect(promised(ago(-MINUTE))).toBe(ago(-MINUTE));
  expect(promised(ago(MINUTE))).toBeNull();
});

test('two faults are both marked, and the upstream one is explained', () => {
  const verdict = judge(
    { line: { ...DSL, snrDownDb: 2 }, devices: [deviceOf(1, { rssiDbm: -84 })] },
    { since: { 'low-margin': ago(HOUR) } },
  );
  expect(verdict).toMatchObject({
    culprit: 'line',
    evidence: [{ id: 'marginDown', value: 2, grade: 'poor' }],
    since: ago(HOUR),
    nextStep: 'check-filters',
  });
  expect(verdict.chain.map(({ link, state }) => `${link} ${state}`)).toEqual([
    'device ok',
    'wifi fault',
    'modem ok',
    'line fault',
    'operator ok',
  ]);
});

test('what holds every device back is a fault upstream, else a full line, and never Wi-Fi', () => {
  const devices = [...counted, deviceOf(3, { rssiDbm: -84 })];
  const cause = (line, facts) => commonCause(judge({ line, devices }, facts), devices[1])?.code;
  const full = { load: load(93, 90) };
  expect(cause(DSL)).toBeUndefined();
  expect(cause(DSL, { crcPer15Min: 40 })).toBeUndefined();
  expect(cause(DSL, full)).toBe('device-saturating');
  expect(cause({ ...DSL, snrDownDb: 2 }, full)).toBe('low-margin');
});

test('Wi-Fi that is off explains an absent device, unless it uses a cable', () => {
  const verdict = judge({ line: DSL, networks: [{ band: '5', main: true, enabled: false }] });
  const absent = (link) => commonCause(verdict, deviceOf(1, { active: false, link }));
  expect(absent('wifi').code).toBe('wifi-off');
  expect(absent('cable')).toBeNull();
});

test('Wi-Fi whose signals the modem does not report is not called fine', () => {
  const { chain } = judge({ line: DSL, devices: [deviceOf(1, { rssiDbm: null })] });
  expect(chain).toContainEqual({ link: 'wifi', state: 'unknown' });
});

describe('a reading of the past', () => {
  const silent = { contact: 'silent', lastContactAt: ago(10 * MINUTE) };

  test("a silent modem's last figures are not used to guess", () => {
    const verdict = judge({ line: { ...DSL, snrDownDb: 1 } }, silent, NOW - 10 * MINUTE);
    expect(verdict).toMatchObject({ culprit: 'unknown', since: silent.lastContactAt });
    expect(verdict.chain.every(({ state }) => state === 'unknown')).toBe(true);
  });

  test('a silent modem that answers at home has not lost its power', () => {
    const reading = readingOf({ line: DSL }, NOW - 10 * MINUTE);
    expect(judgeLine(reading, { ...UNKNOWN_FACTS, ...silent }, NOW, true)).toMatchObject({
      code: 'modem-cut-off',
      nextStep: 'check-cables',
      chain: expect.arrayContaining([{ link: 'modem', state: 'ok' }]),
    });
  });

  test('a phone at home sees what the backend cannot, but only while it is there', () => {
    const cut = { line: { state: 'down' } };
    expect(judge(cut, silent, NOW, 'local')).toMatchObject({
      culprit: 'line',
      since: silent.lastContactAt,
    });
    expect(judge({ line: DSL }, silent, NOW - 5 * MINUTE, 'local').code).toBe('modem-silent');
  });

  test('an old reading says nothing of now, yet can be judged at its own time', () => {
    const old = readingOf({ line: { state: 'down' } }, NOW - HOUR);
    expect(judgeLine(old, null, NOW)).toMatchObject({ culprit: 'unknown', since: ago(HOUR) });
    expect(judgeLine(old, null, readingTimeMs(old)).culprit).toBe('line');
  });

  test('no reading at all is unknown', () => {
    expect(judgeLine(EMPTY_READING, null, NOW).culprit).toBe('unknown');
  });
});

describe('whatever the modem reports', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
  const between = (min, max) => maybe(fc.integer({ min, max }));
  const lines = fc.record({
    access: fc.constantFrom('dsl', 'fibre', 'cellular', 'ethernet', null),
    state: fc.constantFrom('up', 'up', 'training', 'down', null),
    online: fc.constantFrom(true, true, false, null),
    dnsWorks: fc.constantFrom(true, false, null),
    downKbps: between(0, 300_000),
    snrDownDb: between(-5, 30),
    rxPowerDbm: between(-40, 0),
    rsrpDbm: between(-130, -60),
    sessionUptimeS: between(-1, 2 ** 40),
  });
  const devices = fc
    .array(fc.record({ rssiDbm: between(-95, -30), retryPercent: between(0, 60) }), {
      maxLength: 8,
    })
    .map((list) => list.map((fields, n) => deviceOf(n, fields)));
  const homes = fc.record({ line: lines, devices, traffic: fc.nat(400).map(traffic) });
  const holds = (check) => fc.assert(fc.property(homes, check), { numRuns: 300 });

  test('the verdict fits its schema, and a fault has a next step', () =>
    holds((home) => {
      const verdict = verdictSchema.parse(judge(home));
      expect(verdict.nextStep === null).toBe(verdict.culprit === 'none');
    }));

  test('the culprit is the marked link furthest upstream', () =>
    holds((home) => {
      const { culprit, chain } = judge(home);
      const marked = chain.findLast(({ state }) => state === 'fault')?.link ?? 'none';
      if (culprit !== 'unknown') expect(culprit).toBe(marked);
    }));

  test('a weak device never takes the blame from the line or the operator', () =>
    holds((home) => {
      const { culprit } = judge(home);
      const worse = { ...home, devices: [...home.devices, deviceOf(99, { rssiDbm: -90 })] };
      if (CHAIN_LINKS.indexOf(culprit) > 1) expect(judge(worse).culprit).toBe(culprit);
    }));

  test('the order of the devices does not matter', () =>
    holds((home) => {
      expect(judge({ ...home, devices: home.devices.toReversed() })).toEqual(judge(home));
    }));

  test('a line that is not known to work is never called healthy', () =>
    holds((home) => {
      const { state, online } = home.line;
      const works = (state === 'up' && online !== false) || (state === null && online);
      if (!works) expect(judge(home).culprit).not.toBe('none');
    }));
});

describe('what was not checked', () => {
  const whole = { line: DSL, devices: [deviceOf(1)], traffic: traffic(1) };
  const known = { drops: [], dns: { at: ago(MINUTE), works: true } };

  test.each([
    ['everything was seen', whole, known, []],
    ['one reading alone', whole, null, ['drops', 'dns']],
    ['an old look-up', whole, { ...known, dns: { at: ago(HOUR), works: true } }, ['dns']],
    ['no signals', { ...whole, devices: [deviceOf(1, { rssiDbm: null })] }, known, ['wifi']],
    ['no light level', { ...whole, line: { ...FIBRE, rxPowerDbm: null } }, known, ['quality']],
    ['a network cable', { ...whole, line: { ...UP, access: 'ethernet' } }, known, []],
  ])('%s', (_, parts, facts, unchecked) => {
    expect(judge(parts, facts)).toMatchObject({ code: 'healthy', unchecked });
  });

  test('traffic that no rate and no mean shows', () => {
    const wrapped = { ...load(1), downBytesPerS: null };
    expect(judge({ ...whole, traffic: null }, { load: wrapped }).unchecked).toContain('load');
    expect(judge({ ...whole, traffic: null }, { load: load(1) }).unchecked).not.toContain('load');
    expect(judge(whole).unchecked).not.toContain('load');
  });
});

describe('a closer look at the traffic', () => {
  const over = (spellS, mbps) => ({ ...load(mbps), spellS });
  const wrapped = (spellS) => ({ ...over(spellS, 0), downBytesPerS: null });

  test.each([
    ['a mean over minutes', null, over(300, 1), true],
    ['a quiet half minute', null, over(30, 5), false],
    ['a half minute that may have ended full', null, over(30, 40), true],
    ['a full half minute', null, over(30, 93), false],
    ['a busy line that was just looked at', null, over(12, 80), false],
    ['counters that may have wrapped', null, wrapped(40), true],
    ['counters that gave nothing even then', null, wrapped(12), false],
    ['a live rate with room to spare', traffic(40), over(300, 1), false],
    ['a full live rate that the backend has yet to see', traffic(93), over(12, 40), true],
    ['a full live rate that it has seen', traffic(93), over(12, 93), false],
    ['a modem with no counters', null, null, false],
  ])('%s', (_, live, mean, wanted) => {
    const facts = { ...UNKNOWN_FACTS, contact: 'answering', load: mean };
    const reading = readingOf({ line: DSL, traffic: live });
    expect(needsCloserLook(reading, facts, NOW)).toBe(wanted);
    expect(needsCloserLook(reading, { ...facts, contact: 'silent' }, NOW)).toBe(false);
  });
});

test.each([
  [20, 'connecting'],
  [86_400, 'restarting'],
  [null, 'restarting'],
])('a minute after a restart, a modem up for %s s with no line is %s', (uptimeS, code) => {
  const parts = { modem: { uptimeS }, line: { state: 'down', online: false } };
  expect(judge(parts, { restartAskedAt: ago(MINUTE) }).code).toBe(code);
});

test('a link that has just come back has time to log in before the operator is blamed', () => {
  const lost = readingOf({ line: { state: 'training', online: false } }, NOW, 'local');
  const codeAfter = (ms) => {
    const linked = readingOf({ line: { ...DSL, online: false } }, NOW + ms, 'local');
    return judgeLine(updateReading(lost, linked), null, NOW + ms).code;
  };
  expect([codeAfter(5000), codeAfter(5 * MINUTE)]).toEqual(['connecting', 'no-session']);
});

test('a weaker device that was accepted neither hides a new one nor lends it its date', () => {
  const devices = [deviceOf(1, { rssiDbm: -88 }), deviceOf(2, { rssiDbm: -80 })];
  const facts = {
    ...UNKNOWN_FACTS,
    accepted: [{ code: 'weak-wifi', subject: { id: macOf(1), name: null } }],
    since: { 'weak-wifi': ago(HOUR) },
    sinceFor: { 'weak-wifi': macOf(1) },
  };
  expect(judgeLine(readingOf({ line: DSL, devices }), facts, NOW)).toMatchObject({
    culprit: 'wifi',
    since: null,
    findings: [{ subject: { id: macOf(2), others: 0 } }],
  });
});

test('a dead repeater is blamed, and not the device that it left with a weak signal', () => {
  const repeaters = [
    { id: 'r', name: 'Hall', online: false, backhaul: 'wifi', parentId: null, macs: [] },
  ];
  const devices = [deviceOf(1, { rssiDbm: -84 })];
  expect(judge({ line: DSL, devices, repeaters })).toMatchObject({
    culprit: 'repeater',
    nextStep: 'check-repeater',
  });
});
