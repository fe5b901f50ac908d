import { FIGURE_RANGES } from '@modem/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readPart, response, scripted } from './hilink/support.js';
import { scriptedModem } from './tr064/support.js';
import { IGD, readingOf } from './tr069/trees.js';

const NOT_AVAILABLE = 2 ** 32 - 1;
const COMMON = 'WANCommonInterfaceConfig#GetCommonLinkProperties';
const tr064Line = (actions) => scriptedModem({ actions }).read('line');

/** Each driver's reading of a modem that gives `value` for every figure. */
const READERS = {
  tr064: (value) =>
    scriptedModem({
      actions: {
        'DeviceInfo#GetInfo': { UpTime: value },
        [COMMON]: { WANAccessType: 'DSL' },
        'WANDSLInterfaceConfig#GetInfo': {
          Status: 'Up',
          DownstreamCurrRate: value,
          UpstreamMaxRate: value,
          DownstreamNoiseMargin: value,
          DownstreamAttenuation: value,
        },
        'WANDSLInterfaceConfig#GetStatisticsTotal': { CRCErrors: value },
        'WANPPPConnection#GetInfo': { ConnectionStatus: 'Connected', Uptime: value },
      },
    }).driver.read(['modem', 'line']),
  hilink: (value) =>
    scripted({
      'device/information': response({ DeviceName: 'B535', uptime: value }),
      'monitoring/status': response({ ConnectionStatus: 901 }),
      'device/signal': response({ rsrp: value, rsrq: value, sinr: value }),
      'monitoring/traffic-statistics': response({ CurrentDownload: 1, CurrentConnectTime: value }),
    }).driver.read(['modem', 'line']),
  tr069: (value) =>
    readingOf({
      'Device.DeviceInfo.UpTime': value,
      'Device.DSL.Line.1': {
        LinkStatus: 'Up',
        LastChange: value,
        DownstreamNoiseMargin: value,
        UpstreamAttenuation: value,
      },
      'Device.PPP.Interface.1': { ConnectionStatus: 'Connected', LastChange: value },
    }),
};

describe.each(Object.entries(READERS))('%s', (_driver, read) => {
  const figuresOf = async (value) => {
    const { modem, line } = await read(value);
    return Object.entries({ ...modem, ...line }).filter(([, one]) => typeof one === 'number');
  };

  test('"not available" is unknown', async () => {
    expect(await figuresOf(NOT_AVAILABLE)).toEqual([]);
    expect(await figuresOf(-(2 ** 31))).toEqual([]);
  });

  test('no figure leaves its range', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.integer(), fc.integer({ min: -2000, max: 2000 })),
        async (value) => {
          for (const [name, figure] of await figuresOf(value)) {
            expect(figure).toBeGreaterThanOrEqual(FIGURE_RANGES[name][0]);
            expect(figure).toBeLessThanOrEqual(FIGURE_RANGES[name][1]);
          }
        },
      ),
      { numRuns: 30 },
    ));
});

test.each([
  [1100, 1100],
  [90_000, null],
])('on a modem that has run for 1000 s, a session of %i s is %s', (LastChange, expected) => {
  const { line } = readingOf({
    'Device.DeviceInfo.UpTime': 1000,
    'Device.PPP.Interface.1': { ConnectionStatus: 'Connected', LastChange },
  });
  expect(line.sessionUptimeS).toBe(expected);
});

test.each([
  ['X_ZTE-COM_WANPONInterfaceConfig', 8, 20_000, -30.97, 3.01],
  ['X_ZTE-COM_WANPONInterfaceConfig', '-21.5', '2.4', -21.5, 2.4],
  ['X_CMCC_GponInterfaceConfig', 100, 10_000, -20, 0],
  ['X_CU_WANGPONInterfaceConfig.OpticalTransceiver', 200, 0, -16.99, null],
  ['X_GponInterafceConfig', 12, 2, null, 2],
  ['X_GponInterafceConfig', -40, 2, null, 2],
])('%s with light %s and %s', (path, RXPower, TXPower, rxPowerDbm, txPowerDbm) => {
  const wan = { 'WANCommonInterfaceConfig.PhysicalLinkStatus': 'Up', [path]: { RXPower, TXPower } };
  expect(readingOf({ [`${IGD}.WANDevice.1`]: wan }).line).toMatchObject({ rxPowerDbm, txPowerDbm });
});

test.each([
  [{ OpticalSignalLevel: -21 }, null],
  [{ OpticalSignalLevel: 0, 'X_TP_GPON_Config.RXPower': 100 }, -20],
  [{ OpticalSignalLevel: 0, 'X_TP_GPON_Config.RXPower': 6000 }, null],
])('TR-181 light %o', (leaves, rxPowerDbm) => {
  const { line } = readingOf({ 'Device.Optical.Interface.1': { Status: 'Up', ...leaves } });
  expect(line.rxPowerDbm).toBe(rxPowerDbm);
});

test.each([
  [
    { RSRP: -140, X_ZYXEL_RSRP: -140, X_ZYXEL_SINR: -20 },
    { lte: null, sinrDb: null },
  ],
  [
    { X_ZYXEL_RSRP: -97, X_ZYXEL_SINR: -20 },
    { rsrpDbm: -97, sinrDb: null },
  ],
  [{ RSRP: -97, CurrentAccessTechnology: 'UMTSHSPA' }, { rsrpDbm: null }],
  [
    { X_MIKROTIK_RSRP: -97, X_MIKROTIK_5G_RSRP: -32_768 },
    { rsrpDbm: -97, nr: null },
  ],
  [
    {
      X_MIKROTIK_RSRP: -97,
      'X_MIKROTIK_CarrierInfo.1.Band': 3,
      X_MIKROTIK_5G_RSRP: -88,
      X_MIKROTIK_5G_Band: 28,
    },
    { rsrpDbm: -88, band: 'B3+N28', lte: { rsrpDbm: -97 } },
  ],
])('the cell %o', (leaves, expected) => {
  const { line } = readingOf({ 'Device.Cellular.Interface.1': { Status: 'Up', ...leaves } });
  expect(line).toMatchObject(expected);
});

test('a port named for the way out of a gateway is not an Ethernet line', () => {
  const port = { Upstream: true, Status: 'Up', Name: 'erouter0', CurrentBitRate: 100 };
  const { line } = readingOf({ 'Device.Ethernet.Interface.1': port });
  expect(line).toMatchObject({ access: null, state: 'up', downKbps: null });
});

test.each([
  [{ Layer1DownstreamMaxBitRate: 500e6, Layer1UpstreamMaxBitRate: 50e6 }, 500_000, 50_000],
  [{ Layer1DownstreamMaxBitRate: 500_000, Layer1UpstreamMaxBitRate: 50_000 }, null, null],
])('a FRITZ!Box’s typed-in speed comes from UPnP: %o', async (gateway, downKbps, upKbps) => {
  const typed = { Layer1DownstreamMaxBitRate: 500_000, Layer1UpstreamMaxBitRate: 50_000 };
  const line = await tr064Line({
    [COMMON]: { WANAccessType: 'X_AVM-DE_Fiber', PhysicalLinkStatus: 'Up', ...typed },
    [`igd:${COMMON}`]: gateway,
  });
  expect(line).toMatchObject({ downKbps, upKbps });
});

test('a FRITZ!Box’s cells are those that it is connected to', async () => {
  const cell = (role, type, rsrp) =>
    `<Cell><Connected>${role}</Connected><CellType>${type}</CellType><RSRP>${rsrp}</RSRP><Rsrq>0</Rsrq></Cell>`;
  const cells = [
    cell('none', 'nr5g', -70),
    cell('secondary', 'lte', -111),
    cell('primary', 'lte', -93),
  ];
  const line = await tr064Line({
    [COMMON]: { WANAccessType: 'X_AVM-DE_LTE', PhysicalLinkStatus: 'Up' },
    'X_AVM-DE_WANMobileConnection#GetInfoEx': {
      CellList: `<CellList>${cells.join('')}</CellList>`,
    },
  });
  expect(line).toMatchObject({ rsrpDbm: -93, rsrqDb: null, nr: null });
});

test('HiLink names every carrier, whichever element lists it', async () => {
  const signal = {
    rsrp: '-90dBm',
    nrrsrp: '-95dBm',
    band: '10MHz@6300(B20) + 20MHz@428000(N1)',
    bandInfo: 'B20',
  };
  const line = await readPart('line', { 'device/signal': response(signal) });
  expect(line).toMatchObject({ band: 'B20+N1', nr: { bands: ['N1'] } });
});

test('HiLink’s WifiBroadcast is 1 on a hidden network', async () => {
  const Ssid = [1, 0].map((WifiBroadcast, Index) => ({ Index, WifiBroadcast }));
  const networks = await readPart('networks', {
    'wlan/multi-basic-settings': response({ Ssids: { Ssid } }),
  });
  expect(networks.map(({ hidden }) => hidden)).toEqual([true, false]);
});
