// One change to a modem, watched by two phones and the server while things go wrong around it.
import {
  HOUR,
  isConclusive,
  lineRoutes,
  MINUTE,
  operationRoutes,
  passphraseOf,
  SECOND,
} from '@modem/core';
import { ALLOWED_MS } from './claims';
import { createPhone } from './phone';
import { openScene } from './scene';

const PASSWORD = 'north;south9';
const TICK_S = 5;
/** In a long wait the apps are on screen only for so long, at each end and once in a while. */
const GLANCE = { forMs: 12 * SECOND, everyMs: 4 * MINUTE };
/** With no word of a change by any route, a phone learns of it only by asking the modem again. */
const UNTOLD_MS = ALLOWED_MS.lost;
/** An update that fails after its phone has gone is known to have failed only at its limit. */
const SETTLED_WITHIN_MS = 50 * MINUTE;
/** A modem that cannot be woken needs a report to confirm a timer, and another to end it. */
const ENDED_WITHIN_MS = 12 * MINUTE;

const networkOf = (home, band = '5') => home.networks().find((each) => each.band === band);
const channelOf = (home, band) => home.radios().find((each) => each.band === band)?.channel;
function shows(home, change) {
  const network = { ...networkOf(home, change.band), channel: channelOf(home, change.band) };
  return Object.entries(change).every(([field, to]) => network[field] === to);
}
const wifi = (fault, changes, rest) => ({
  request: () => ({ kind: 'wifi', changes, ...rest }),
  happened: (home) => changes.every((change) => shows(home, change)),
  fault,
  bands: changes.flatMap(({ band, password }) => (password ? band : [])),
});
const GUEST_ON = { band: 'guest', enabled: true };

/** Two addresses on the Wi-Fi, as of one merged device. */
export const mergedMacs = (home) =>
  home.spec.devices
    .filter(({ role, link }) => role !== 'phone' && link !== 'cable')
    .slice(0, 2)
    .map(({ mac }) => mac);

/**
 * `fault` is how the modem can let the change down, and `bands` those that get a password. `prepare`
 * gives the change something to do. After `lastsMs`, the server must have undone it.
 */
export const CHANGES = {
  restart: { request: () => ({ kind: 'restart' }), happened: (home) => home.counts.restarts > 0 },
  firmware: {
    request: (home) => ({ kind: 'firmware', version: home.spec.modem.offeredFirmware ?? 'none' }),
    happened: (home) => home.modem().firmware !== home.spec.modem.firmware,
    fault: 'firmware-fails',
  },
  password: wifi('ignores-passphrase', [{ band: '5', password: PASSWORD }]),
  both: wifi('ignores-passphrase', [{ band: '5', ssid: 'Villa', password: PASSWORD }]),
  guest: wifi('ignores-changes', [{ ...GUEST_ON, password: PASSWORD }]),
  block: {
    request(home) {
      const [mac, ...aliases] = mergedMacs(home);
      return { kind: 'block', mac, aliases, blocked: true };
    },
    happened: (home) => mergedMacs(home).every((mac) => home.blockedMacs().includes(mac)),
    fault: 'ignores-changes',
  },
  hidden: wifi('ignores-changes', [{ band: '5', hidden: true }]),
  restore: wifi(
    'ignores-passphrase',
    [
      { band: '2.4', ssid: 'Villa', password: PASSWORD, channel: 9 },
      { band: '5', ssid: 'Villa', password: PASSWORD },
    ],
    { kind: 'restore', backupId: 'a-backup', skipped: [] },
  ),
  optimise: {
    prepare(home) {
      home.setWifi('2.4', { channel: 3 });
      home.setFault('crowded-channel');
    },
    request: () => ({ kind: 'optimise', bands: ['2.4'] }),
    happened: (home) => channelOf(home, '2.4') !== 3,
    fault: 'ignores-changes',
  },
  timedGuest: { ...wifi('ignores-changes', [GUEST_ON], { guestHours: 1 }), lastsMs: HOUR },
};

/** What can befall either phone. */
export const UPSETS = {
  reload: (phone) => phone.open(),
  signOutAndIn(phone) {
    phone.signOut();
    phone.open();
  },
  switchLine: (phone) => phone.choose(false),
  switchBack: (phone) => phone.choose(true),
  cancel({ line: { operations } }) {
    const queued = operations.store.getState().operations.find(({ stage }) => stage === 'queued');
    if (queued) operations.cancel(queued.id).catch(() => null);
  },
  ...Object.fromEntries(
    ['home', 'mobile', 'none'].map((place) => [place, (phone) => void (phone.place = place)]),
  ),
  ...Object.fromEntries(
    ['normal', 'slow', 'unreachable', 'failing'].map((mode) => [
      mode,
      (phone) => void (phone.backend = mode),
    ]),
  ),
};

/**
 * Two phones on one line, each with the Wi-Fi screen open whenever the line is. A `deaf` modem
 * cannot be woken. With no `passwords` on that screen, a story is much quicker. Unless they are
 * `keptOpen`, the apps spend most of a long wait in the background.
 */
export async function openHousehold(world, options) {
  const scene = await openScene(world, options);
  const { home, line } = scene;
  scene.show('support');
  if (options.deaf) {
    home.setFault('cannot-be-woken');
    const input = { params: { id: line.id }, query: { wake: 'now' } };
    await scene.until(world.customer.call(lineRoutes.snapshot, input));
  }
  const phones = [scene.phone, createPhone(world, line, options)];
  phones[1].open();
  const watched = new WeakSet();
  const networks = new Map();

  const workedMs = new Map();
  const lies = new Set();
  const password = (phone, band) =>
    passphraseOf(networkOf(home, band), null, phone.line.passphrases.store.getState() ?? []);

  /** The screens warn of every password but the sure ones. */
  function checkPasswords() {
    const nowMs = world.clock.now();
    for (const each of home.networks()) workedMs.set(each.band + each.password, nowMs);
    for (const phone of phones.filter(({ chosen }) => chosen)) {
      const { passphrases, operations } = phone.line;
      const told = operations.store.getState().operations.length > 0 || phone.network() !== 'home';
      for (const [band, sure] of Object.entries(passphrases.sure.getState() ?? {})) {
        if (nowMs - workedMs.get(band + sure) <= (told ? 0 : UNTOLD_MS)) continue;
        lies.add(`phone ${phones.indexOf(phone)} is sure of a wrong password on ${band}`);
      }
    }
  }

  async function look(onScreen) {
    phones.forEach((phone) => phone.setForeground(onScreen));
    const moved = phones.filter((phone) => networks.get(phone) !== phone.network());
    moved.forEach((phone) => phone.signal());
    if (moved.length > 0) await world.clock.pass(0);
    if (onScreen) scene.claimIfAsked();
    if (options.passwords) checkPasswords();
    for (const phone of phones) {
      networks.set(phone, phone.network());
      if (watched.has(phone.line)) continue;
      watched.add(phone.line);
      phone.line.watch({ networks: 'current', modem: 'rarely' });
      if (options.passwords) phone.line.passphrases.watch();
    }
  }

  return {
    home,
    phones,
    lies,
    password,
    until: scene.until,
    start: (phone, request) => scene.until(phone.line.operations.start(request)),
    knownTo: (phone, id) =>
      phone.line.operations.store.getState().operations.find((each) => each.id === id),
    stored: (operationId) =>
      world.clock
        .run(world.customer.call(operationRoutes.get, { params: { id: line.id, operationId } }))
        .catch(() => undefined),
    /** Lets time pass, with the server's sweeps, until `enough` gives true. Both slow down. */
    async wait(ms, enough) {
      const startMs = world.clock.now();
      const leftMs = () => startMs + ms - world.clock.now();
      function glance() {
        const isDue = Math.min((ms - leftMs()) % GLANCE.everyMs, leftMs()) <= GLANCE.forMs;
        return look(isDue || !!options.keptOpen);
      }
      let tickS = TICK_S;
      do {
        await glance();
        await scene.wait(Math.ceil(Math.min(tickS, leftMs() / SECOND)), glance);
        tickS = Math.min(tickS * 2, 60);
        await scene.sweep();
      } while (!(await enough?.()) && leftMs() > 0);
      await look(true);
    },
    /** Lets a long time pass with the apps closed. */
    async skip(ms) {
      phones.forEach((phone) => phone.close());
      await world.clock.pass(ms);
      await scene.sweep();
    },
    async close() {
      phones[1].close();
      // The server's own operation, if one is left, must end before its line goes.
      await world.clock.run(world.server.services.jobs.settled());
      await scene.close();
    },
  };
}

/** Gives what was untrue, or null if the change could not be started. */
async function follow(household, change, { faulty, place, backend, upsets }) {
  const { home, phones, wait, knownTo, stored, password, lies: wrong } = household;
  const [owner, other] = phones;
  const { bands = [] } = change;
  async function typePasswords(wanted) {
    for (const network of wanted.map((band) => networkOf(home, band))) {
      await household.until(owner.line.passphrases.remember(network, network.password));
    }
  }
  change.prepare?.(home);
  await typePasswords(bands);
  owner.place = place;
  await wait(TICK_S * SECOND);
  if (faulty && change.fault) home.setFault(change.fault);
  owner.backend = backend;
  if (change.happened(home)) return null;
  const started = await household.start(owner, change.request(home)).catch(() => null);
  if (!started) return null;
  const { id } = started;

  async function judge() {
    const copies = [...phones.map((phone) => knownTo(phone, id)), await stored(id)];
    const done = copies.some((copy) => copy?.state === 'done');
    if (done && !change.happened(home)) wrong.add('it is called done');
    return copies;
  }

  for (const [who, upset, seconds] of upsets) {
    UPSETS[upset](phones[who]);
    await wait(seconds * SECOND, async () => void (await judge()));
    if (home.modem().update !== 'running') continue;
    await household.start(other, { kind: 'restart' }).catch(() => null);
    await wait(TICK_S * SECOND);
    if (home.counts.restarts > 0 && !change.happened(home))
      wrong.add('a restart ruined the update');
  }

  for (const phone of phones) {
    Object.assign(phone, { place: 'home', backend: 'normal' });
    phone.choose(true);
  }
  let copies;
  await wait(SETTLED_WITHIN_MS, async () => {
    copies = (await judge()).filter(Boolean);
    // Where neither the modem nor its devices tell, the customer is asked which password works.
    const unproven = copies.some(({ problem }) => problem === 'unverifiable');
    if (unproven) await typePasswords(bands.filter((band) => !password(owner, band).current));
    return copies.every(isConclusive);
  });
  await wait(TICK_S * SECOND);

  const truth = change.happened(home) ? 'done' : 'failed';
  for (const { state, problem } of (await judge()).filter(Boolean)) {
    if (state !== truth) wrong.add(`it ends ${state} (${problem}), not ${truth}`);
  }
  for (const phone of phones) {
    for (const band of bands) {
      const kept = password(phone, band).current?.password;
      if (kept && kept !== networkOf(home, band).password) wrong.add('a wrong password stays');
    }
    phone.errors.forEach(({ context, error }) => wrong.add(`${context}: ${error.stack}`));
  }
  const { restarts, updates } = home.counts;
  const sent = started.request.kind === 'restart' ? restarts : updates;
  if (sent > 1) wrong.add('it was sent twice');

  if (change.lastsMs && truth === 'done') {
    const endMs = Date.parse((await stored(id)).sentAt) + change.lastsMs;
    await household.skip(endMs - MINUTE - home.clock.now());
    await wait(15 * SECOND);
    if (!change.happened(home)) wrong.add('it ends early');
    await wait(ENDED_WITHIN_MS, () => !change.happened(home));
    if (change.happened(home)) wrong.add('it never ends');
  }
  return [...wrong];
}

export async function playChange(world, { among = CHANGES, ...story }) {
  const change = among[story.change];
  const household = await openHousehold(world, { ...story, passwords: !!change.bands?.length });
  return follow(household, change, story).finally(household.close);
}
