// What a live claim promises. Each is true of the home at some moment within its allowance.
import { MINUTE, SECOND } from '@modem/core';

/** The time to the truth. A remote reading is also as old as the call that brought it. */
export const ALLOWED_MS = {
  lost: 15 * SECOND,
  local: 45 * SECOND,
  remote: MINUTE,
  dns: 2 * MINUTE,
};

const has = (fault) => (truth) => truth.faults.includes(fault);
const linkLost = ({ state }) => state !== 'up';
const offline = ({ online }) => !online;

/** For each finding that says what is wrong, what must then have been so. */
const FINDINGS = {
  'modem-silent': (truth) => offline(truth) || !truth.onLan,
  'modem-cut-off': offline,
  'no-internet': (truth) => offline(truth) || !truth.onLan,
  'link-down': linkLost,
  'no-light': linkLost,
  'no-cell': offline,
  'link-training': linkLost,
  connecting: offline,
  'no-session': has('no-session'),
  'dns-failing': has('dns-failing'),
  'repeater-offline': (truth) => truth.repeaters.includes(false),
  'weak-backhaul': has('weak-backhaul'),
  'wifi-interference': has('crowded-channel'),
  'wifi-off': (truth) => truth.networks.every(({ onAir }) => !onAir),
  'device-saturating': has('saturating-device'),
};

/** Each gives its promises as `[what is claimed, what must have been so, within how long]`. */
function ofVerdict({ value: verdict, source }, { home, line, phone }) {
  const { code, chain, findings, unchecked } = verdict;
  const isOk = (link) => chain.some((each) => each.link === link && each.state === 'ok');
  const usual = line.record.managed ? ALLOWED_MS.remote : ALLOWED_MS.local;
  const readsHere = source === 'local' && phone.network() === 'home';
  const ofLine = readsHere ? ALLOWED_MS.lost : ALLOWED_MS.remote;
  const within = (found) => (found === 'dns-failing' ? ALLOWED_MS.dns : usual);
  const sees = (spot) => code === 'healthy' && !unchecked.includes(spot);
  const repeaterDead = home.hasFault('repeater-offline') && !home.hasFault('weak-device');
  return [
    ...findings.flatMap(({ code: found }) =>
      FINDINGS[found] ? [[found, FINDINGS[found], within(found)]] : [],
    ),
    isOk('modem') && ['the modem answers', ({ running }) => running, ofLine],
    isOk('operator') && ['the line is online', ({ online }) => online, ofLine],
    isOk('repeater') && [
      'the repeater is fine',
      (truth) => !truth.repeaters.includes(false),
      usual,
    ],
    sees('dns') && ['DNS works', (truth) => !has('dns-failing')(truth), ALLOWED_MS.dns],
    code === 'weak-wifi' &&
      repeaterDead && [
        'no repeater is to blame',
        (truth) => !truth.repeaters.includes(false),
        usual,
      ],
  ];
}

const sameNetwork = (truth) => (network) => {
  const real = truth.networks.find(({ band }) => band === network.band);
  const names = network.ssid === null || network.ssid === real?.ssid;
  return !network.main || (names && (network.band !== 'guest' || network.enabled === real.enabled));
};

const PARTS = {
  line: (line) => (truth) => line.online === null || line.online === truth.online,
  modem: (modem) => (truth) => modem.serial === truth.serial,
  voice: (accounts) => (truth) =>
    accounts.every(({ state }) => (state === 'registered') === Boolean(truth.voice)),
  repeaters: (repeaters) => (truth) =>
    repeaters.every(({ online }) => online === null || truth.repeaters.includes(online)),
  networks: (networks) => (truth) => networks.every(sameNetwork(truth)),
};

function ofParts({ claims, snapshot }) {
  return Object.entries(claims).flatMap(([part, { standing, value, source }]) => {
    if (part === 'verdict' || standing !== 'live') return [];
    const quick = source === 'local' ? ALLOWED_MS.lost : ALLOWED_MS.remote;
    const serial = snapshot.modem?.serial;
    return [
      [`${part} is live, so the modem answers`, ({ running }) => running, quick],
      serial && [`${part} is of this modem`, (truth) => truth.serial === serial, quick],
      PARTS[part] && [part, PARTS[part](value), part === 'line' ? quick : ALLOWED_MS[source]],
    ];
  });
}

const broken = (scene, promises, limitMs = Infinity) =>
  promises
    .filter((promise) => promise && !scene.lately(Math.min(promise[2], limitMs)).some(promise[1]))
    .map(([what]) => what);

/** What the app claims now that is not so. */
export function falseClaims(scene) {
  const picture = scene.picture();
  const { verdict } = picture.claims;
  const promises = verdict.standing === 'live' ? ofVerdict(verdict, scene) : [];
  return broken(scene, [...promises, ...ofParts(picture)]);
}

/** The same for a check's result, which must have been so since the check began. */
export const falseFindings = (scene, { verdict }, tookMs) =>
  broken(scene, ofVerdict({ value: verdict }, scene), tookMs);

/** Calling everything old would be truthful too. So, where some route can know, the app must. */
export function missingClaims(scene) {
  const { phone, line, world, home } = scene;
  const calmMs = world.clock.now() - scene.steppedMs;
  if (scene.screen !== 'home' || calmMs < ALLOWED_MS.remote) return [];
  const steady = scene
    .lately(ALLOWED_MS.remote)
    .every(({ online, onLan }, _, [first]) => online === first.online && onLan === first.onLan);
  const { mode } = phone.line.routes.getState();
  const answers = phone.backend === 'normal' || phone.backend === 'slow';
  const byBackend = line.record.managed && answers && mode.backend === 'up';
  // Only the backend can tell a replacement from a friend's modem.
  const known = mode.lan.status !== 'stranger' || (answers && mode.backend === 'up');
  const byLan =
    known && phone.network() === 'home' && home.lanReachable() && home.modem().lan === 'tr064';
  const isLive = scene.picture().claims.verdict.standing === 'live';
  return steady && (byBackend || byLan) && !isLive ? ['the verdict is not live'] : [];
}
