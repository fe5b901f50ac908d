import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  adviseDevice,
  DAY,
  estimateWifiSpeed,
  findWeakSpell,
  gradeWifiRssi,
  guessDeviceType,
  HOUR,
  isPrivateMac,
  lanBlockObstacle,
  listDevices,
  measuredSpeedLimit,
  readableHostName,
  shortMakerName,
  toInstant,
  wifiQuality,
  withConfirmedBlocks,
  keepDeviceOrder,
  searchDevices,
  sortDevices,
  topDeviceUsers,
  weakestDevice,
  DEVICE_FILTERS,
  NO_DEVICE_LABEL,
} from '@modem/core';
import { MAC, reading, ROME } from './support.js';

const BUSY = { downBytesPerS: 900_000, upBytesPerS: 0, atLeast: false };
const record = (fields) => ({
  mac: MAC,
  aliases: [],
  label: NO_DEVICE_LABEL,
  hostName: null,
  maker: null,
  rate: BUSY,
  today: null,
  bestLinkKbps: {},
  drops: 0,
  ...fields,
});
const list = (devices, records, repeaters = []) =>
  listDevices({ devices, repeaters }, records && { devices: records, rooms: [] });

describe('identity', () => {
  it.each([
    ['Bedroom-TV', null, 'Bedroom TV', 'tv'],
    ['Galaxy-Tab-S8.fritz.box', 'Samsung', 'Galaxy Tab S8', 'tablet'],
    ['Giulias-iPhone', 'Apple', 'Giulias iPhone', 'phone'],
    ['Nintendo-Switch', null, 'Nintendo Switch', 'console'],
    ['HP-DeskJet-2700', null, 'HP DeskJet 2700', 'printer'],
    ['android-9f3c2a1b7d4e5f60', null, null, 'phone'],
    ['PC-192-168-178-24', 'Sonos', null, 'speaker'],
    ['A4-83-E7-12-34-56', 'Apple', null, 'other'],
    [null, 'Espressif', null, 'gadget'],
  ])('%s by %s', (hostName, maker, name, type) => {
    expect([readableHostName(hostName), guessDeviceType(hostName, maker)]).toEqual([name, type]);
  });

  it('knows a private address and shortens a maker', () => {
    expect(['da:a1:19:00:00:01', MAC].map(isPrivateMac)).toEqual([true, false]);
    expect(['Samsung Electronics Co.,Ltd', 'Apple, Inc.'].map(shortMakerName)).toEqual([
      'Samsung',
      'Apple',
    ]);
  });
});

describe('the quality score', () => {
  const slow = reading({ band: '5', rssiDbm: -48, linkDownKbps: 24_000, retryPercent: 30 });
  const fast = { bestLinkKbps: { 5: 866_000 } };

  it('marks down a busy device that is slow, but not an idle one', () => {
    expect(wifiQuality(slow, record(fast))).toMatchObject({ score: 50, grade: 'fair' });
    const resting = record({ ...fast, rate: { ...BUSY, downBytesPerS: 200 } });
    expect(wifiQuality(slow, resting)).toMatchObject({ score: 100, idle: true });
  });

  it('holds a 2.4 GHz gadget to its own best', () => {
    const gadget = reading({ band: '2.4', rssiDbm: -50, linkDownKbps: 65_000 });
    expect(wifiQuality(gadget, record({ bestLinkKbps: { 2.4: 72_000 } })).score).toBe(100);
  });

  it('keeps a percentage a percentage', () => {
    expect(wifiQuality(reading({ signalPercent: 20 }), null).reasons).toEqual([
      { factor: 'signalPercent', value: 20, grade: 'poor' },
    ]);
  });

  it('has no score for a cable, an absent device or a silent modem', () => {
    for (const fields of [{ link: 'cable' }, { active: false, rssiDbm: -50 }, {}]) {
      expect(wifiQuality(reading(fields), record())).toBeNull();
    }
  });

  it("agrees with the signal's grade, and never rises as things get worse", () => {
    const score = (rssiDbm, retryPercent, drops) =>
      wifiQuality(reading({ rssiDbm, retryPercent }), record({ drops }));
    fc.assert(
      fc.property(
        fc.integer({ min: -110, max: -10 }),
        fc.nat(100),
        fc.nat(9),
        (dbm, retries, drops) => {
          expect(score(dbm, 0, 0).grade).toBe(gradeWifiRssi(dbm));
          const worse = score(dbm - 1, retries, drops).score;
          expect(worse).toBeGreaterThanOrEqual(0);
          expect(worse).toBeLessThanOrEqual(score(dbm, 0, 0).score);
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('advice', () => {
  const codes = (fields, remembered, repeaters = [], spell = null) =>
    adviseDevice(list([reading(fields)], [record(remembered)])[0], repeaters, spell).map(
      ({ code }) => code,
    );
  const week = (rssiAt) =>
    Array.from({ length: 168 }, (_, hour) => ({
      startAt: toInstant(Date.UTC(2026, 0, 4, 23) + hour * HOUR),
      rssiDbm: rssiAt(hour % 24, Math.floor((hour * HOUR) / DAY)),
      signalPercent: null,
    }));

  it('suggests 5 GHz only to a device that has been there', () => {
    const near = { band: '2.4', rssiDbm: -50 };
    expect(codes(near, { bestLinkKbps: { 5: null } })).toEqual(['move-to-5']);
    expect(codes(near, { bestLinkKbps: { 2.4: 72_000 } })).toEqual([]);
  });

  it('has something to say to every device that is not graded good', () => {
    expect(codes({ rssiDbm: -68 })).toEqual(['middling']);
    const busy = { rate: { downBytesPerS: 1e6, upBytesPerS: 0 }, bestLinkKbps: { 5: 866_000 } };
    expect(codes({ band: '5', rssiDbm: -55, linkDownKbps: 60_000 }, busy)).toEqual(['slow-link']);
    expect(codes({ signalPercent: 45 })).toEqual(['middling']);
  });

  it('tells a weak signal from interference and from a weak repeater', () => {
    expect(codes({ name: 'TV', band: '5', rssiDbm: -80, retryPercent: 30 })).toEqual([
      'weak',
      'try-2.4',
      'use-cable',
    ]);
    expect(codes({ rssiDbm: -50, retryPercent: 30 }, { drops: 4 })).toEqual([
      'interference',
      'drops',
    ]);
    const repeater = { id: 'r', backhaul: 'wifi', backhaulRssiDbm: -82, backhaulPercent: null };
    const behindIt = { id: 's', parentId: 'r', backhaul: 'cable' };
    const on = (repeaterId) => codes({ rssiDbm: -50, repeaterId }, {}, [repeater, behindIt]);
    expect([on('r'), on('s'), on(null)]).toEqual([['weak-backhaul'], ['weak-backhaul'], []]);
  });

  it('tells no device to get a repeater while one is dead', () => {
    const dead = [{ id: 'r', online: false }];
    const at = (rssiDbm, spell) => codes({ name: 'TV', band: '5', rssiDbm }, {}, dead, spell);
    expect(at(-82, { when: 'evening', days: 5 })).toEqual(['repeater-offline']);
    expect([at(-70), at(-50)]).toEqual([['repeater-offline'], []]);
  });

  it('finds the time of day at which a device is weak', () => {
    expect(
      findWeakSpell(
        week((hour) => (hour >= 19 ? -80 : -60)),
        ROME,
      ),
    ).toEqual({ when: 'evening', days: 7 });
    expect(
      findWeakSpell(
        week(() => -80),
        ROME,
      ),
    ).toEqual({ when: 'always', days: 7 });
    expect(
      findWeakSpell(
        week((_, day) => (day < 2 ? -80 : -60)),
        ROME,
      ),
    ).toBeNull();
    expect(
      findWeakSpell(
        week(() => null),
        ROME,
      ),
    ).toBeNull();
  });
});

describe('Wi-Fi speed', () => {
  const link = reading({ linkDownKbps: 500_000, retryPercent: 10 });

  it('is estimated from the link, and names the slowest stretch', () => {
    expect(estimateWifiSpeed(link, null, 1e6)).toEqual({ kbps: 270_000, limit: 'wifi' });
    expect(estimateWifiSpeed(link, null, 20_000).limit).toBe('line');
    expect(estimateWifiSpeed(link, { backhaul: 'wifi', backhaulKbps: 100_000 }, 1e6)).toEqual({
      kbps: 60_000,
      limit: 'repeater',
    });
    expect(estimateWifiSpeed(reading({}), null, 1e6)).toBeNull();
  });

  it('blames the Wi-Fi for a measurement only with evidence', () => {
    const estimate = estimateWifiSpeed(link, null, 1e6);
    expect(measuredSpeedLimit(92_000, 100_000, null)).toBe('line');
    expect(measuredSpeedLimit(240_000, 1e6, estimate)).toBe('wifi');
    expect(measuredSpeedLimit(9000, 1e6, estimate)).toBe('unknown');
    expect(measuredSpeedLimit(9000, null, null)).toBe('unknown');
  });
});

describe('the list', () => {
  const mac = (n) => `00:11:32:00:00:0${n}`;
  const used = (n, rxBytes) =>
    record({ mac: mac(n), today: { rxBytes, txBytes: 0, atLeast: false } });
  const entries = list(
    [
      reading({ mac: mac(1), name: 'Caffè-10', rssiDbm: -50, guest: true }),
      reading({ mac: mac(2), name: 'Caffè-9', rssiDbm: -82, blocked: true }),
      reading({ mac: mac(3), name: 'Box', link: 'cable' }),
    ],
    [used(1, 10), used(2, 5), { ...used(4, 99), hostName: 'Away' }],
  );
  const nameOf = (entry) => entry.name;
  const names = (found) => found.map(nameOf);

  it('sorts by the period, the signal or the name, with unknown figures last', () => {
    expect(names(sortDevices(entries, 'traffic', nameOf))).toEqual([
      'Away',
      'Caffè 10',
      'Caffè 9',
      'Box',
    ]);
    expect(names(sortDevices(entries, 'traffic', nameOf, 'now')).at(-1)).toBe('Away');
    expect(names(sortDevices(entries, 'signal', nameOf))).toEqual([
      'Caffè 9',
      'Caffè 10',
      'Box',
      'Away',
    ]);
    expect(names(sortDevices(entries, 'name', nameOf))).toEqual([
      'Box',
      'Caffè 9',
      'Caffè 10',
      'Away',
    ]);
  });

  const wording = { name: nameOf, tags: (entry) => [entry.type] };

  it('finds by name before address, by type, and by a MAC address in any spelling', () => {
    const office = list(
      [
        reading({ mac: mac(1), name: 'Latitude-12', ip: '192.168.178.20' }),
        reading({ mac: mac(2), name: 'Latitude-1780' }),
        reading({ mac: mac(3), name: 'Latitude-178' }),
        reading({ mac: mac(4), name: 'LaserJet' }),
      ],
      [],
    );
    const found = (query) => names(searchDevices(office, query, wording));
    expect(found('Latitude 178')).toEqual(['Latitude 178', 'Latitude 1780', 'Latitude 12']);
    for (const query of ['printer', '00-11-32-00-00-04', '0011.3200.0004', '001132000004']) {
      expect(found(query)).toEqual(['LaserJet']);
    }
  });

  it('searches, filters and ranks', () => {
    expect(names(searchDevices(entries, ' 9 CAFFE ', wording))).toEqual(['Caffè 9']);
    expect(searchDevices(entries, '.*', wording)).toEqual([]);
    const counts = Object.values(DEVICE_FILTERS).map((keep) => entries.filter(keep).length);
    expect(counts).toEqual([4, 3, 1, 0, 1, 1]);
    expect(names(topDeviceUsers(entries, 'today', 2))).toEqual(['Away', 'Caffè 10']);
    expect(weakestDevice(entries).name).toBe('Caffè 9');
  });

  it('keeps rows in place and adds newcomers at the end', () => {
    expect(keepDeviceOrder(entries, [mac(3), mac(9), mac(1)]).map((entry) => entry.mac)).toEqual(
      [3, 1, 2, 4].map(mac),
    );
  });

  it('lists a merged device once, by the address in use, and no repeater', () => {
    const readings = [reading({ mac: mac(1), active: false }), reading({ mac: mac(2) })];
    const records = [record({ mac: mac(1), aliases: [mac(2)] }), record({ mac: mac(5) })];
    expect(list(readings, records, [{ macs: [mac(5)] }])).toMatchObject([
      { mac: mac(1), online: true, reading: { mac: mac(2) } },
    ]);
  });

  it('needs no backend', () => {
    expect(list([reading({ name: 'Bedroom-TV', rssiDbm: -80 })], null)).toMatchObject([
      { name: 'Bedroom TV', type: 'tv', record: null, quality: { grade: 'poor' } },
    ]);
  });
});

it('knows which devices a LAN protocol cannot block', () => {
  const [unaddressed, wired] = [reading({}), reading({ link: 'cable', ip: '192.168.8.20' })];
  expect([unaddressed, wired].map((each) => lanBlockObstacle(each, 'tr064'))).toEqual([
    'no-address',
    null,
  ]);
  expect([unaddressed, wired].map((each) => lanBlockObstacle(each, 'hilink'))).toEqual([
    null,
    'wifi-only',
  ]);
});

it('shows a confirmed block until the modem gives a newer list', () => {
  const block = (blocked, minute, state = 'done') => ({
    request: { kind: 'block', mac: MAC, blocked },
    state,
    result: {},
    finishedAt: toInstant(minute * 60_000),
  });
  const blockedAfter = (...operations) =>
    withConfirmedBlocks([reading({ blocked: false })], toInstant(5 * 60_000), operations)[0]
      .blocked;
  expect(blockedAfter(block(true, 6))).toBe(true);
  expect(blockedAfter(block(true, 4.8)), 'the list trails the block').toBe(true);
  expect(blockedAfter(block(true, 4))).toBe(false);
  expect(blockedAfter(block(true, 6, 'failed'))).toBe(false);
  expect(blockedAfter(block(false, 7), block(true, 6))).toBe(false);
});

it('holds a remote block until the backend’s own list is newer, unless undone since', () => {
  const mac = '02:00:00:00:00:01';
  const at = (minute) => `2027-01-06T10:0${minute}:00.000Z`;
  const done = (route, blocked, minute) => ({
    request: { kind: 'block', mac, blocked },
    state: 'done',
    result: {},
    route,
    finishedAt: at(minute),
  });
  const shown = (operations, remoteMinute) =>
    withConfirmedBlocks([reading({ mac, blocked: false })], at(5), operations, at(remoteMinute))[0]
      .blocked;
  const block = done('remote', true, 2);
  expect(shown([block], 1)).toBe(true);
  expect(shown([block], 3)).toBe(false);
  expect(shown([done('local', false, 4), block], 1)).toBe(false);
});
