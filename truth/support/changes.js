// One change to a modem, watched by two phones and the server while things go wrong around it.
import {
  isConclusive,
  lineRoutes,
  MINUTE,
  operationRoutes,
  passphraseOf,
  SECOND,
} from '@modem/core';
import { createPhone } from './phone';
import { openScene } from './scene';

const PASSWORD = 'north;south9';
const TICK_S = 5;
/** A screen that shows a password as read from the modem reads it again each minute. */
const REREAD_WITHIN_MS = 75 * SECOND;
/** An update that fails after its phone has gone is known to have failed only at its limit. */
const SETTLED_WITHIN_MS = 50 * MINUTE;

const networkOf = (home, band = '5') => home.networks().find((each) => each.band === band);
const wifi = (band, change, fault) => ({
  request: () => ({ kind: 'wifi', changes: [{ band, ...change }] }),
  happened: (home) =>
    Object.entries(change).every(([field, to]) => networkOf(home, band)[field] === to),
  fault,
  band,
});

/** Two addresses on the Wi-Fi, as of one merged device. */
export const mergedMacs = (home) =>
  home.spec.devices
    .filter(({ role, link }) => role !== 'phone' && link !== 'cable')
    .slice(0, 2)
    .map(({ mac }) => mac);

/** `fault` is how the modem can let the change down, and `band` the network whose password is watched. */
export const CHANGES = {
  restart: { request: () => ({ kind: 'restart' }), happened: (home) => home.counts.restarts > 0 },
  firmware: {
    request: (home) => ({ kind: 'firmware', version: home.spec.modem.offeredFirmware ?? 'none' }),
    happened: (home) => home.modem().firmware !== home.spec.modem.firmware,
    fault: 'firmware-fails',
  },
  password: wifi('5', { password: PASSWORD }, 'ignores-passphrase'),
  both: wifi('5', { ssid: 'Villa', password: PASSWORD }, 'ignores-passphrase'),
  guest: wifi('guest', { enabled: true, password: PASSWORD }, 'ignores-changes'),
  block: {
    request(home) {
      const [mac, ...aliases] = mergedMacs(home);
      return { kind: 'block', mac, aliases, blocked: true };
    },
    happened: (home) => mergedMacs(home).every((mac) => home.blockedMacs().includes(mac)),
    fault: 'ignores-changes',
  },
  hidden: wifi('5', { hidden: true }, 'ignores-changes'),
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
 * cannot be woken.
 */
export async function openHousehold(world, options) {
  const scene = await openScene(world, options);
  const { home, line } = scene;
  if (options.deaf) {
    home.setFault('cannot-be-woken');
    const input = { params: { id: line.id }, query: { wake: 'now' } };
    await scene.until(world.clock.during(world.customer.call(lineRoutes.snapshot, input)));
  }
  const phones = [scene.phone, createPhone(world, line, options)];
  phones[1].open();
  const watched = new WeakSet();
  const networks = new Map();

  function look() {
    for (const phone of phones) {
      if (networks.get(phone) !== phone.network()) phone.signal();
      networks.set(phone, phone.network());
      if (watched.has(phone.line)) continue;
      watched.add(phone.line);
      phone.line.watch({ networks: 'current', modem: 'rarely' });
      phone.line.passphrases.watch();
    }
  }

  return {
    home,
    phones,
    look,
    until: scene.until,
    start: (phone, request) => scene.until(phone.line.operations.start(request)),
    knownTo: (phone, id) =>
      phone.line.operations.store.getState().operations.find((each) => each.id === id),
    stored: (operationId) =>
      world.clock
        .run(world.customer.call(operationRoutes.get, { params: { id: line.id, operationId } }))
        .catch(() => undefined),
    password: (phone, band) =>
      passphraseOf(networkOf(home, band), null, phone.line.passphrases.store.getState() ?? []),
    /** Lets time pass, with the server's sweeps, until `enough` gives true. Both slow down. */
    async wait(ms, enough) {
      const endMs = world.clock.now() + ms;
      let tickS = TICK_S;
      do {
        look();
        await scene.wait(Math.ceil(Math.min(tickS, (endMs - world.clock.now()) / SECOND)), look);
        tickS = Math.min(tickS * 1.5, 60);
        await scene.sweep();
      } while (!(await enough?.()) && world.clock.now() < endMs);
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
async function follow(
  household,
  { change: name, among = CHANGES, faulty, place, backend, upsets },
) {
  const { home, phones, wait, knownTo, stored, password } = household;
  const [owner, other] = phones;
  const change = among[name];
  const network = () => networkOf(home, change.band);
  const typePassword = () =>
    household.until(owner.line.passphrases.remember(network(), network().password));
  const old = network().password;
  await typePassword();
  owner.place = place;
  await wait(20 * SECOND);
  if (faulty && change.fault) home.setFault(change.fault);
  owner.backend = backend;
  const started = await household.start(owner, change.request(home)).catch(() => null);
  if (!started) return null;
  const { id } = started;
  const wrong = new Set();
  let changedMs = Infinity;

  async function judge() {
    const copies = [...phones.map((phone) => knownTo(phone, id)), await stored(id)];
    const done = copies.some((copy) => copy?.state === 'done');
    if (done && !change.happened(home)) wrong.add('it is called done');
    if (network().password !== old) changedMs = Math.min(changedMs, home.clock.now());
    for (const phone of phones.filter((each) => each.chosen)) {
      const { current } = password(phone, change.band);
      if (!current || current.password === network().password) continue;
      // A phone that has had no word of the change can only date its copy.
      const undated = phone.line.passphrases.live.getState();
      if (knownTo(phone, id) || (undated && home.clock.now() - changedMs > REREAD_WITHIN_MS)) {
        wrong.add(`phone ${phones.indexOf(phone)} is sure of a wrong password`);
      }
    }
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
    if (unproven && !password(owner, change.band).current) await typePassword();
    return copies.every(isConclusive);
  });
  await wait(MINUTE / 2);

  const truth = change.happened(home) ? 'done' : 'failed';
  for (const { state, problem } of (await judge()).filter(Boolean)) {
    if (state !== truth) wrong.add(`it ends ${state} (${problem}), not ${truth}`);
  }
  for (const phone of phones) {
    const { current } = password(phone, change.band);
    if (current && current.password !== network().password) wrong.add('a wrong password stays');
    phone.errors.forEach(({ context, error }) => wrong.add(`${context}: ${error.stack}`));
  }
  const { restarts, updates } = home.counts;
  if ((name === 'restart' ? restarts : updates) > 1) wrong.add('it was sent twice');
  return [...wrong];
}

export async function playChange(world, story) {
  const household = await openHousehold(world, story);
  return follow(household, story).finally(household.close);
}
