// The replies here are made up, in the shapes that open-source clients record.
import { expect, test } from 'vitest';
import { response, scripted } from './support';

const [MODE, CHOICES] = ['net/net-mode', 'net/net-mode-list'];
const BLOCK = { NetworkMode: '0302', NetworkBand: '400000', LTEBand: '80004', networkOption: '2' };
const listing = (...masks) =>
  response({
    AccessList: { Access: ['00', '03', '0302', '99'] },
    LTEBandList: { LTEBand: masks.map((Value) => ({ Value })) },
  });

async function written(path, reply, edit, others) {
  const { driver, sentTo } = scripted({
    [path]: response(reply),
    [`POST ${path}`]: response('OK'),
    ...others,
  });
  await driver.execute({ type: 'setting', edit });
  return sentTo(path)[0];
}

test('bands above 64 are read, and "all bands" is no band', async () => {
  const { driver } = scripted({
    [MODE]: response(BLOCK),
    [CHOICES]: listing('400000000000080005', '7ffffffffffffff'),
  });
  expect(await driver.readSettings()).toMatchObject({
    networkMode: { value: ['4G', '3G'], choices: [[], ['4G'], ['4G', '3G']] },
    bandLock: { value: [3, 20], choices: [1, 3, 20, 71] },
    features: ['network-mode', 'band-lock'],
  });
});

test('a setting that could not be put back is not offered', async () => {
  const { driver } = scripted({
    [MODE]: response({ NetworkMode: '0399', LTEBand: '' }),
    [CHOICES]: listing('5'),
    'device/antenna_set_type': response({ antennasettype: 9 }),
  });
  expect((await driver.readSettings()).features).toEqual([]);
});

test.each([
  [{ type: 'network-mode', value: [] }, { NetworkMode: '00' }],
  [{ type: 'band-lock', value: [1, 71] }, { LTEBand: '400000000000000001' }],
  [{ type: 'band-lock', value: [] }, { LTEBand: '80005' }],
])('%j changes one field of its block', async (edit, field) => {
  expect(await written(MODE, BLOCK, edit, { [CHOICES]: listing('80005') })).toEqual({
    ...BLOCK,
    ...field,
  });
});

test('rules and fields that we do not know go back as they came', async () => {
  const dhcp = { DhcpIPAddress: '192.168.8.1', DnsStatus: '1', ShowDnsSetting: '0' };
  expect(
    await written('dhcp/settings', dhcp, { type: 'dns', servers: ['192.0.2.53'] }),
  ).toMatchObject({ ...dhcp, DnsStatus: '0' });

  const tunnel = { VirtualServerProtocol: '47', VirtualServerIPName: '007', Vendor: ' x ' };
  const add = {
    protocol: 'TCP',
    externalPort: 80,
    externalEndPort: null,
    internalPort: 80,
    internalClient: '192.168.8.9',
    enabled: true,
    name: null,
  };
  const { Servers } = await written(
    'security/virtual-servers',
    { Servers: { Server: tunnel } },
    { type: 'port-forwarding', remove: null, add },
  );
  expect(Servers.Server).toMatchObject([tunnel, { VirtualServerWanPort: '80' }]);
});
