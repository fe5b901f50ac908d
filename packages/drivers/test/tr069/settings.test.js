import { mapSettings, parseDump, rootOf } from '@modem/drivers/tr069';
import { describe, expect, test } from 'vitest';
import { capture, noCaptures } from '../../../../test-support/captures.js';
import { deviceOf, IGD } from './trees.js';

const ALL = ['port-forwarding', 'fixed-address', 'dns', 'reconnect'];

describe.skipIf(noCaptures)('real dumps', () => {
  test.each([
    ['huawei-bm632w', [], ['203.0.113.1', '203.0.113.2'], ALL],
    ['huawei-eg8145v5-voip', ['203.0.113.1', '203.0.113.2'], ['192.168.88.1'], ALL],
    ['huawei-eg8145x6-mesh', ['203.0.113.1'], ['192.168.88.1'], ALL],
    ['intelbras-w5-2100g', ['10.0.0.1'], ['192.168.88.1'], ALL],
    ['nokia-g1425ga', ['192.168.6.1'], ['192.168.88.1'], ALL],
    ['tplink-xx230v', ['203.0.113.1', '203.0.113.2'], ['192.168.88.1'], ALL],
    ['tplink-ec220g5-v3', [], ['192.168.88.1'], ['dns']],
    ['telekom-speedport-smart3', null, null, []],
  ])('%s', (name, dnsServers, lineDnsServers, features) => {
    const lists = features === ALL ? [] : null;
    expect(mapSettings(rootOf(parseDump(capture(`dumps/${name}.csv`))))).toMatchObject({
      ...{ dnsServers, lineDnsServers, features },
      ...{ portMappings: lists, fixedAddresses: lists },
    });
  });
});

test('only the Internet connection’s rules are the customer’s', () => {
  const connection = (role, ExternalPort, PortMappingProtocol) => ({
    ConnectionStatus: 'Connected',
    X_HW_SERVICELIST: role,
    'PortMapping.1': {
      ExternalPort,
      ExternalPortEndRange: ExternalPort + 9,
      PortMappingProtocol,
      InternalClient: '192.168.1.5',
      PortMappingEnabled: false,
    },
  });
  const device = deviceOf({
    [`${IGD}.ManagementServer.ConnectionRequestURL`]: 'http://203.0.113.9:58000/x',
    [`${IGD}.WANDevice.1.WANConnectionDevice.1.WANIPConnection`]: {
      1: connection('VOIP', 5000, 'UDP'),
      2: connection('INTERNET', 6000, 'TCP/UDP'),
    },
  });
  expect(mapSettings(rootOf(device))).toMatchObject({
    portMappings: [
      {
        protocol: 'both',
        externalPort: 6000,
        externalEndPort: 6009,
        internalPort: 6000,
        enabled: false,
      },
    ],
    reservedPorts: [[58_000, 58_000]],
  });
});
