import { toSnapshot, UNKNOWN_FACTS } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { response, scripted } from './hilink/support.js';
import { fault, scriptedModem } from './tr064/support.js';
import { IGD, readingOf } from './tr069/trees.js';

/** The culprit and the findings, as in `modem: no-sim`. */
function said(reading, technology = null) {
  const { culprit, findings } = toSnapshot(reading, { ...UNKNOWN_FACTS, technology }, 0).verdict;
  return `${culprit}: ${findings.map(({ code }) => code)}`.trim();
}

describe('tr064', () => {
  const [PPP, IP] = ['WANPPPConnection#GetInfo', 'WANIPConnection#GetInfo'];
  const MOBILE = 'X_AVM-DE_WANMobileConnection#GetInfo';
  const link = (WANAccessType, PhysicalLinkStatus) => ({
    'WANCommonInterfaceConfig#GetCommonLinkProperties': { WANAccessType, PhysicalLinkStatus },
  });
  const dsl = (Status, Enable = 1) => ({ 'WANDSLInterfaceConfig#GetInfo': { Enable, Status } });
  const UP = { Enable: 1, ConnectionStatus: 'Connected', ExternalIPAddress: '203.0.113.9' };
  const DOWN = { Enable: 1, ConnectionStatus: 'Disconnected' };
  const OFF = { Enable: 0, ConnectionStatus: 'Connecting' };
  const IPV6 = {
    'igd:WANIPConnection#X_AVM_DE_GetExternalIPv6Address': { ExternalIPv6Address: '2001:db8::9' },
  };
  const LTE_DOWN = { ...link('X_AVM-DE_LTE', 'Down'), [IP]: DOWN };

  test.each([
    [
      'unknown: access-point',
      { ...link('DSL', 'Down'), ...dsl('NoSignal'), [PPP]: OFF, [IP]: OFF },
    ],
    ['unknown: access-point', { ...link('Ethernet', 'Up'), [IP]: OFF }],
    ['line: link-down', { ...link('Ethernet', 'Down'), [PPP]: DOWN, [IP]: OFF }],
    ['line: link-down', { ...link('Ethernet', 'Down'), [PPP]: fault(820), [IP]: OFF }],
    [
      'none: bridge',
      { ...link('X_AVM-DE_Cable', 'Up'), [IP]: { ...UP, ConnectionType: 'IP_Bridged' } },
    ],
    ['line: fallback', { ...link('DSL', 'Down'), ...dsl('NoSignal'), [PPP]: DOWN, [IP]: UP }],
    ['line: fallback', { ...link('X_AVM-DE_LTE', 'Up'), ...dsl('Initializing'), [IP]: UP }],
    ['none:', { ...link('X_AVM-DE_LTE', 'Up'), ...dsl('Disabled', 0), [IP]: UP }],
    [
      'none: ds-lite',
      { ...link('DSL', 'Up'), [PPP]: { ...UP, ExternalIPAddress: '0.0.0.0' }, ...IPV6 },
    ],
    ['none:', { ...link('DSL', 'Up'), [PPP]: UP, ...IPV6 }],
    ['modem: sim-locked', { ...LTE_DOWN, [MOBILE]: { Enabled: 1, Status: 'enter PIN' } }],
    ['modem: data-off', { ...LTE_DOWN, [MOBILE]: { Enabled: 0 } }],
    ['line: no-cell', { ...LTE_DOWN, [MOBILE]: { Enabled: 1, Status: 'PIN successful' } }],
  ])('%s (%#)', async (expected, actions) => {
    expect(said(await scriptedModem({ actions }).driver.read(['line']))).toBe(expected);
  });

  test('an address that the connection leaves out comes from UPnP', async () => {
    const actions = {
      ...link('DSL', 'Up'),
      'WANPPPConnection#GetStatusInfo': { ConnectionStatus: 'Connected' },
      'igd:WANIPConnection#GetExternalIPAddress': { ExternalIPAddress: '203.0.113.9' },
    };
    expect((await scriptedModem({ actions }).read('line')).wanAddress).toBe('203.0.113.9');
  });
});

describe('hilink', () => {
  const status = (more) => ({ ConnectionStatus: 902, ServiceStatus: 0, SimStatus: 1, ...more });
  const PORT = {
    'global/module-switch': { cradle_enabled: 1 },
    'cradle/status-info': { connectstatus: 901 },
  };
  const modemOf = (told, others = {}) => {
    const replies = Object.entries({ 'monitoring/status': status(told), ...others });
    return scripted(Object.fromEntries(replies.map(([path, body]) => [path, response(body)])))
      .driver;
  };

  test.each([
    ['modem: no-sim', { SimStatus: 255 }],
    ['modem: no-sim', { SimStatus: 0 }, { 'pin/status': { SimState: 256 } }],
    ['modem: sim-locked', { SimStatus: 0 }, { 'pin/status': { SimState: 261 } }],
    ['modem: sim-locked', { simlockStatus: 1 }],
    ['modem: data-off', { ServiceStatus: 2 }, { 'dialup/mobile-dataswitch': { dataswitch: 0 } }],
    [
      'operator: no-session',
      { ServiceStatus: 2 },
      { 'dialup/mobile-dataswitch': { dataswitch: 1 } },
    ],
    ['line: no-cell', {}, { ...PORT, 'cradle/status-info': { connectstatus: 902 } }],
    ['none: ethernet-wan', { SimStatus: 255 }, PORT],
    ['unknown: access-point', { WifiConnectionStatus: 901 }],
    ['none: bridge', { ConnectionStatus: 901 }, { 'security/bridgemode': { bridgemode: 1 } }],
  ])('%s (%#)', async (expected, told, others) => {
    expect(said(await modemOf(told, others).read(['line']))).toBe(expected);
  });

  test('the pulse follows the network port', async () => {
    expect(await modemOf({}, PORT).pulse()).not.toBe(await modemOf({}).pulse());
  });

  test('a session with only IPv6 has that as its address', async () => {
    const told = { ConnectionStatus: 901, WanIPAddress: '', WanIPv6Address: '2001:db8::9' };
    expect((await modemOf(told).read(['line'])).line.wanAddress).toBe('2001:db8::9');
  });
});

describe('tr069', () => {
  const ip = (number, LowerLayers, IPAddress) => ({
    [`Device.IP.Interface.${number}`]: {
      LowerLayers,
      Status: IPAddress ? 'Up' : 'Down',
      'IPv4Address.1': { IPAddress },
    },
  });
  const [DSL, CELL, PORT] = ['DSL.Line', 'Cellular.Interface', 'Ethernet.Interface'].map(
    (kind) => `Device.${kind}.1`,
  );
  const ON_CELL = { [CELL]: { Status: 'Up' }, ...ip(2, CELL, '203.0.113.9') };
  const wan = (number, WANAccessType, PhysicalLinkStatus, connection) => ({
    [`${IGD}.WANDevice.${number}`]: {
      WANCommonInterfaceConfig: { WANAccessType, PhysicalLinkStatus },
      'WANConnectionDevice.1.WANIPConnection.1': connection,
    },
  });
  const [UP, DOWN] = ['Connected', 'Disconnected'].map((ConnectionStatus) => ({
    ConnectionStatus,
  }));

  test.each([
    ['line: fallback', null, { [DSL]: { LinkStatus: 'NoSignal' }, ...ip(1, DSL, ''), ...ON_CELL }],
    ['none:', 'FWA', { [DSL]: { LinkStatus: 'NoSignal' }, ...ON_CELL }],
    ['none:', null, { [PORT]: { Upstream: true, Status: 'Down' }, ...ON_CELL }],
    ['line: fallback', 'FTTH', { [PORT]: { Upstream: true, Status: 'Down' }, ...ON_CELL }],
    [
      'none:',
      'FTTH',
      { [PORT]: { Upstream: true, Status: 'Up' }, ...ip(1, PORT, '203.0.113.8'), ...ON_CELL },
    ],
    [
      'none: ethernet-wan',
      'FWA',
      { [PORT]: { Upstream: true, Status: 'Up' }, ...ip(1, PORT, '203.0.113.8'), ...ON_CELL },
    ],
    [
      'line: fallback',
      null,
      { ...wan(1, 'Ethernet', 'Down', DOWN), ...wan(2, 'USB Dongle', 'Up', UP) },
    ],
    ['none:', null, { ...wan(1, 'Ethernet', 'Up', UP), ...wan(2, 'USB Dongle', 'Down', DOWN) }],
    ['none: bridge', null, wan(1, 'GPON', 'Up', { ...UP, ConnectionType: 'IP_Bridged' })],
    [
      'line: no-light,bridge',
      null,
      wan(1, 'GPON', 'Down', { ...DOWN, ConnectionType: 'IP_Bridged' }),
    ],
    [
      'none: ds-lite',
      null,
      wan(1, 'GPON', 'Up', {
        ...UP,
        ExternalIPAddress: '192.0.0.2',
        'X_ALU-COM_IPv6IPAddress': '2001:db8::9/64',
      }),
    ],
    [
      'none: ds-lite',
      null,
      { ...ip(1, DSL, '203.0.113.9'), 'Device.DSLite.InterfaceSetting.1.Status': 'Enabled' },
    ],
    ['modem: no-sim', null, { [CELL]: { Status: 'Down', 'USIM.Status': 'None' } }],
    ['modem: sim-locked', null, { [CELL]: { Status: 'Down', 'USIM.Status': 'Blocked' } }],
    [
      'modem: data-off',
      null,
      { [CELL]: { Status: 'Down', Enable: false, 'USIM.Status': 'Valid' } },
    ],
  ])('%s on %s (%#)', (expected, technology, parameters) => {
    expect(said(readingOf(parameters), technology)).toBe(expected);
  });
});
