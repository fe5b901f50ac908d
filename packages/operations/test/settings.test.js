import { MINUTE, portEdits, SECOND } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { createRig, FAMILIES, wifi } from './rig.js';

const settings = (...edits) => ({ kind: 'settings', edits });
const port = (remove, add) => settings({ type: 'port-forwarding', remove, add });
const DONE = { state: 'done', problem: null };

describe.each(Object.keys(FAMILIES))('%s', (family) => {
  async function setUp() {
    const rig = await createRig(family);
    const [first, second] = rig.home.devices();
    const other = {
      protocol: 'TCP',
      externalPort: 2222,
      internalPort: 22,
      internalClient: second.ip,
      enabled: true,
      name: 'Not ours',
      remoteHost: '198.51.100.7',
    };
    rig.home.router.add('ports', other);
    const game = {
      protocol: 'UDP',
      externalPort: 3074,
      externalEndPort: null,
      internalPort: 3074,
      internalClient: first.ip,
      enabled: true,
      name: 'R&D <game>',
    };
    const read = async () => {
      await rig.clock.advance(2 * SECOND);
      return rig.look((driver) => driver.readSettings());
    };
    return { rig, first, second, other, game, read };
  }

  test('a port is added, moved and removed, and the other rule stays whole', async () => {
    const { rig, second, other, game, read } = await setUp();
    const moved = { ...game, internalClient: second.ip };
    const renumbered = { ...moved, externalPort: 4000, enabled: false };
    for (const [remove, add] of [
      [null, game],
      [game, moved],
      [moved, renumbered],
      [renumbered, null],
    ]) {
      expect(await rig.run(port(remove, add))).toMatchObject(DONE);
      expect((await read()).portMappings.slice(1)).toEqual(add ? [add] : []);
      expect(rig.home.router.ports()[0]).toMatchObject(other);
    }
  });

  test('both protocols become two rules', async () => {
    const { rig, game } = await setUp();
    expect(
      await rig.run(settings(...portEdits({ ...game, protocol: 'both' }, null))),
    ).toMatchObject(DONE);
    expect(rig.home.router.ports().map(({ protocol }) => protocol)).toEqual(['TCP', 'TCP', 'UDP']);
  });

  test('a clash, a management port and the modem itself are refused unsent', async () => {
    const { rig, game } = await setUp();
    const faults = [
      { protocol: 'TCP', externalPort: 2222 },
      { externalPort: 7547 },
      { internalClient: rig.home.modem().lanIp },
    ];
    for (const fault of faults) {
      expect(await rig.run(port(null, { ...game, ...fault }))).toMatchObject({
        state: 'failed',
        problem: 'rejected',
        sentAt: null,
      });
    }
    expect(rig.home.router.ports()).toHaveLength(1);
  });

  test('a range is forwarded only where the modem has them', async () => {
    const { rig, game, read } = await setUp();
    const range = { ...game, externalEndPort: 3080 };
    expect((await rig.run(port(null, range))).state).toBe(family === 'hilink' ? 'done' : 'failed');
    expect((await read()).portMappings.slice(1)).toEqual(family === 'hilink' ? [range] : []);
  });

  test('an address is fixed and freed, and DNS is set and set back', async () => {
    const { rig, first, second, read } = await setUp();
    const fix = ({ mac }, ip) => rig.run(settings({ type: 'fixed-address', mac, ip }));
    const dns = (...servers) => rig.run(settings({ type: 'dns', servers }));
    if (family === 'tr064') {
      expect(await fix(first, first.ip)).toMatchObject({ problem: 'unsupported' });
      return expect(await dns('192.0.2.53')).toMatchObject({ problem: 'unsupported' });
    }
    expect([await fix(first, first.ip), await fix(second, second.ip)]).toMatchObject([DONE, DONE]);
    expect(await fix(second, first.ip)).toMatchObject({ problem: 'rejected' });
    expect([await fix(first, null), await dns('192.0.2.53')]).toMatchObject([DONE, DONE]);
    expect(await read()).toMatchObject({
      fixedAddresses: [{ mac: second.mac, ip: second.ip }],
      dnsServers: ['192.0.2.53'],
    });
    expect(await dns()).toMatchObject(DONE);
    expect(rig.home.router.dnsServers).toEqual([]);
  });

  test('a network’s name is hidden and shown again, and no other’s', async () => {
    const { rig } = await setUp();
    for (const hidden of [true, false]) {
      expect(await rig.run(wifi({ band: '5', hidden }))).toMatchObject(DONE);
      expect([rig.network('5').hidden, rig.network('2.4').hidden]).toEqual([hidden, false]);
    }
  });

  test('mobile data is switched only from the home of a mobile modem', async () => {
    const { rig } = await setUp();
    const data = (enabled) => rig.run(settings({ type: 'mobile-data', enabled }));
    if (family !== 'hilink') return expect((await data(false)).problem).toBe('unsupported');
    expect(await data(false)).toMatchObject(DONE);
    const { line } = await rig.look((driver) => driver.read(['line']));
    expect(line).toMatchObject({ state: 'up', online: false, setup: 'data-off' });
    expect(await data(true)).toMatchObject(DONE);
    await rig.clock.advance(MINUTE);
    expect(rig.home.line().online).toBe(true);
  });

  test('a reconnect is done once there is a new session, with no restart', async () => {
    const { rig } = await setUp();
    expect(await rig.run({ kind: 'reconnect' })).toMatchObject(DONE);
    expect(rig.home.line().sessionUptimeS * SECOND).toBeLessThan(MINUTE);
    expect(rig.home.counts.restarts).toBe(0);
  });

  test('what is accepted and ignored fails', async () => {
    const { rig, game } = await setUp();
    rig.home.setFault('ignores-changes');
    for (const request of [port(null, game), { kind: 'reconnect' }]) {
      expect(await rig.run(request)).toMatchObject({ state: 'failed', problem: 'not-applied' });
    }
  });

  test('a lost reply never leaves the rule twice', async () => {
    for (let lost = 1; lost <= 3; lost++) {
      const { rig, game } = await setUp();
      let writes = 0;
      const isWrite = ({ body, path, method }) =>
        /AddPortMapping|instances|setParameterValues/.test(body) ||
        (method === 'POST' && path.endsWith('virtual-servers'));
      rig.link.drop = (request) => isWrite(request) && ++writes === lost && 'reply';
      expect(await rig.run(port(null, game))).toMatchObject(DONE);
      expect(rig.home.router.tables.ports.size).toBe(2);
    }
  });
});
