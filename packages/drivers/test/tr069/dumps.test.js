import { readingSchema, toSnapshot } from '@modem/core';
import { COLLECTED_PATHS, mapDevice, parseDump } from '@modem/drivers/tr069';
import { describe, expect, it } from 'vitest';
import { capture, captureNames, noCaptures } from '../../../../test-support/captures.js';
import { DEVICE_TABLES } from '../../src/tr069/collected';
import { BLOCK_TABLES } from '../../src/tr069/mapping/block-lists';
import { readDump } from './trees.js';

const NAMES = captureNames('dumps').flatMap((file) => /^(.*)\.csv$/.exec(file)?.[1] ?? []);
const ACCESS = { GPON: 'fibre', DSL: 'dsl', Ethernet: 'ethernet', WiMAX: 'cellular' };
const read = (name) => readDump(capture(`dumps/${name}.csv`));

const asPattern = (path) => path.replaceAll('.', '\\.').replaceAll('*', '\\d+');
const anyOf = (paths) => `(${paths.map(asPattern).join('|')})`;
const ROW_LEAVES = [...DEVICE_TABLES].map(
  ([table, leaves]) => `${asPattern(`${table}.*.`)}(${anyOf(leaves)}|[^.]*(rssi|signalstrength)),`,
);
const COLLECTED_ROW = new RegExp(
  `^(Parameter,|DeviceID\\.|${anyOf(COLLECTED_PATHS)},|${anyOf(BLOCK_TABLES)}\\.|${ROW_LEAVES.join('|')})`,
  'i',
);

describe.skipIf(noCaptures)('real dumps', () => {
  it.each(NAMES)('%s reads as expected', (name) => {
    const expected = JSON.parse(capture(`dumps/${name}.expected.json`));
    const { modem, line, networks, devices, repeaters } = readingSchema.parse(read(name));

    for (const key of ['model', 'serial', 'firmware', 'uptimeS']) {
      expect(modem?.[key] ?? null).toBe(expected[key]);
    }
    expect(line).toMatchObject({
      access: ACCESS[expected.access],
      state: expected.lineState?.toLowerCase() ?? null,
      online: expected.wanConnected,
      downKbps: expected.syncDownKbps ?? expected.linkRateKbps?.down ?? null,
      upKbps: expected.syncUpKbps ?? expected.linkRateKbps?.up ?? null,
      snrDownDb: expected.snrMarginDownDb,
      snrUpDb: expected.snrMarginUpDb,
      rxPowerDbm: expected.opticalRxDbm,
      txPowerDbm: expected.opticalTxDbm,
    });

    expect(networks === null).toBe(expected.ssidsByBand === null);
    for (const [band, ssids] of Object.entries(expected.ssidsByBand ?? {})) {
      const first = networks.find((network) => network.band === band);
      expect(first).toMatchObject({ main: true, ssid: expected.mainSsidByBand[band] });
      expect(networks.filter(({ radio }) => radio === band)).toHaveLength(ssids.length);
      for (const { path, ...rest } of ssids) {
        expect(networks.find(({ id }) => id === path)).toMatchObject({ ...rest, radio: band });
      }
    }

    expect(devices?.filter(({ active }) => active).length ?? null).toBe(expected.activeHosts);
    for (const { mac, band, rssiDbm } of expected.stations ?? []) {
      const station = { mac, band, rssiDbm };
      const repeater = repeaters?.find(({ macs }) => macs.includes(station.mac));
      const listed = devices.filter(({ mac }) => mac === station.mac);
      expect(listed).toMatchObject(repeater ? [] : [station]);
      if (repeater) expect(repeater.backhaulRssiDbm).toBe(station.rssiDbm);
    }
  });

  it.each(NAMES)('%s is not blamed on its line', (name) => {
    const { culprit } = toSnapshot(read(name), null, 0).verdict;
    expect(culprit).toBe(name.endsWith('mesh') ? 'repeater' : 'none');
  });

  it.each(NAMES)('%s needs no parameter that the preset leaves out', (name) => {
    const text = capture(`dumps/${name}.csv`);
    const rows = text
      .split('\n')
      .filter((row) => COLLECTED_ROW.test(row) || /^[^,]*,true,/.test(row));
    expect(mapDevice(parseDump(rows.join('\n')))).toEqual(mapDevice(parseDump(text)));
  });

  it.each([
    ['nokia-g1425ga', '3c:06:30:00:00:02', 20550798, 11403833, 144_400],
    ['tplink-xx230v', '3c:06:30:00:00:04', 36543571, 1119145, 1_080_000],
    ['huawei-eg8145x6-mesh', '3c:06:30:00:00:03', 12054994, 1663188, 735_000],
    ['tplink-ec220g5-v3', '04:b1:67:00:00:04', null, null, 433_000],
    ['intelbras-w5-2100g', '5c:f9:38:00:00:02', null, null, 24_000],
  ])("%s counts from the device's side", (name, mac, rxBytes, txBytes, linkDownKbps) => {
    const device = read(name).devices.find((one) => one.mac === mac);
    expect(device).toMatchObject({ rxBytes, txBytes, linkDownKbps });
  });

  it("places Huawei's station behind its repeater", () => {
    const { devices, repeaters } = read('huawei-eg8145x6-mesh');
    expect(repeaters).toMatchObject([
      { id: '3c:a3:7e:00:00:02', model: 'K562', online: true, backhaul: 'wifi' },
      { model: 'WA8021V5', online: false, backhaulRssiDbm: null },
    ]);
    expect(devices.map(({ name, repeaterId }) => [name, repeaterId])).toEqual([
      ['host-1', null],
      ['host-2', '3c:a3:7e:00:00:02'],
    ]);
  });

  it('reads a voice line that is registering', () => {
    expect(read('huawei-eg8145v5-voip').voice).toMatchObject([
      { state: 'registering', number: '5550100', userName: 'user2' },
    ]);
  });
});
