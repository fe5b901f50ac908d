// The modem's other settings, under the same upsets as every change.
import { MINUTE, SECOND } from '@modem/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { openHousehold, playChange, UPSETS } from './support/changes';
import { useWorld } from './support/play';

const STORIES = Number(process.env.CHANGE_STORIES ?? 2);
const world = useWorld();

const PORT = {
  protocol: 'UDP',
  externalPort: 3074,
  externalEndPort: null,
  internalPort: 3074,
  enabled: true,
  name: null,
};
const first = (home) => home.devices()[0];
const askedMs = new WeakMap();
const fault = 'ignores-changes';
const setting = (kinds, edit, happened) => ({
  kinds,
  fault,
  happened,
  request: (home) => ({ kind: 'settings', edits: [edit(home)] }),
});
const radio = (type, value, happened) => ({
  kinds: ['FWA'],
  fault,
  request: () => ({ kind: 'radio', edit: { type, value } }),
  happened: (home) => happened(home.tuning()),
});

const SETTINGS = {
  port: setting(
    ['VDSL', 'fibre', 'FWA'],
    (home) => ({
      type: 'port-forwarding',
      remove: null,
      add: { ...PORT, internalClient: first(home).ip },
    }),
    ({ router }) => router.ports().length === 1,
  ),
  address: setting(
    ['VDSL', 'FWA'],
    (home) => ({ type: 'fixed-address', mac: first(home).mac, ip: first(home).ip }),
    ({ router }) => router.addresses().length === 1,
  ),
  dns: setting(
    ['VDSL', 'FWA'],
    () => ({ type: 'dns', servers: ['192.0.2.53'] }),
    ({ router }) => router.dnsServers.length === 1,
  ),
  reconnect: {
    kinds: ['VDSL', 'FWA'],
    fault,
    request(home) {
      askedMs.set(home, home.clock.now());
      return { kind: 'reconnect' };
    },
    happened: (home) => home.clock.now() - home.line().sessionUptimeS * SECOND > askedMs.get(home),
  },
  mode: radio('network-mode', ['4G'], ({ mode }) => mode === '4G'),
  antenna: radio('antenna', 'internal', ({ antenna }) => antenna === 'internal'),
  band: radio('band-lock', [20], ({ bands }) => bands.length === 1),
};

test.each(Object.keys(SETTINGS))(
  'the truth is told of a setting: %s',
  async (change) => {
    const upset = fc.tuple(
      fc.constantFrom(0, 0, 1),
      fc.constantFrom('reload', 'signOutAndIn', ...Object.keys(UPSETS)),
      fc.constantFrom(1, 3, 15, 60, 330),
    );
    const story = fc.record({
      kind: fc.constantFrom(...SETTINGS[change].kinds),
      faulty: fc.constantFrom(false, false, true),
      place: fc.constantFrom('home', 'home', 'home', 'mobile'),
      backend: fc.constantFrom('normal', 'normal', 'normal', 'slow', 'mute', 'unreachable'),
      upsets: fc.array(upset, { minLength: 2, maxLength: 4 }),
    });
    const seed = Object.keys(SETTINGS).indexOf(change);
    let started = 0;
    for (const each of fc.sample(story, { seed, numRuns: STORIES, unbiased: true })) {
      const wrong = await playChange(world, { ...each, change, among: SETTINGS });
      if (wrong) started++;
      expect.soft(wrong ?? [], JSON.stringify(each)).toEqual([]);
    }
    expect(started).toBeGreaterThan(0);
  },
  30 * MINUTE,
);

async function mobileHome() {
  const opened = await openHousehold(world, { kind: 'FWA' });
  onTestFinished(opened.close);
  opened.phones[1].close();
  await opened.wait(20 * SECOND);
  return { ...opened, phone: opened.phones[0] };
}

test('a band lock that cut the line is undone when the killed app is next opened', async () => {
  const { home, phone, start, wait, knownTo, stored } = await mobileHome();
  const { id } = await start(phone, radio('band-lock', [28]).request());
  await wait(5 * SECOND);
  phone.close();
  await wait(10 * MINUTE);
  expect(home.line().online).toBe(false);
  phone.open();
  await wait(10 * SECOND);
  // With no backend and no BSSID, only the customer can say whose modem this is.
  expect(phone.line.routes.getState().mode.lan.status).toBe('unsure');
  void phone.line.lan.claim();
  await wait(3 * MINUTE, async () => (await stored(id)).state === 'failed');
  expect(home.line().online).toBe(true);
  expect([knownTo(phone, id).problem, (await stored(id)).problem]).toEqual(['undone', 'undone']);
  expect(phone.errors).toEqual([]);
});

test('mobile data goes off and on again with no backend, and never from away', async () => {
  const { home, phone, start, wait, knownTo } = await mobileHome();
  const data = (enabled) =>
    start(phone, { kind: 'settings', edits: [{ type: 'mobile-data', enabled }] });
  for (const enabled of [false, true]) {
    const { id } = await data(enabled);
    await wait(40 * SECOND);
    expect([knownTo(phone, id).state, home.line().online]).toEqual(['done', enabled]);
  }
  phone.place = 'mobile';
  await wait(20 * SECOND);
  await expect(data(false)).rejects.toMatchObject({ code: 'unsupported' });
});
