// What can happen to a home and its phone. A step is `[name, argument]`.
import fc from 'fast-check';
import { falseFindings } from './claims';
import { SCREENS } from './scene';

const FAULTS = [
  'powered-off',
  'line-cut',
  'line-training',
  'no-session',
  'dns-failing',
  'repeater-offline',
  'weak-backhaul',
  'crowded-channel',
  'voice-unregistered',
];

/** `take` may give the false claims that it met. */
export const STEPS = {
  fault: {
    weight: 6,
    argument: fc.constantFrom(...FAULTS, 'powered-off', 'line-cut'),
    take: ({ home }, fault) => home.setFault(fault),
  },
  mend: {
    weight: 3,
    take: ({ home }) => FAULTS.forEach((fault) => home.setFault(fault, false)),
  },
  move: {
    weight: 3,
    argument: fc.constantFrom('home', 'home', 'mobile', 'mobile', 'none'),
    take({ phone, home }, place) {
      phone.place = place;
      home.setFault('phone-away', place !== 'home');
    },
  },
  backend: {
    weight: 3,
    argument: fc.constantFrom('normal', 'normal', 'slow', 'unreachable', 'failing'),
    take: ({ phone }, mode) => void (phone.backend = mode),
  },
  reload: { weight: 3, take: (scene) => scene.reload() },
  show: {
    weight: 2,
    argument: fc.constantFrom('home', ...Object.keys(SCREENS)),
    take: (scene, screen) => scene.show(screen),
  },
  background: {
    weight: 1,
    argument: fc.constantFrom(5, 90),
    async take(scene, seconds) {
      scene.phone.setForeground(false);
      await scene.wait(seconds);
      scene.phone.setForeground(true);
    },
  },
  signal: { weight: 1, take: ({ phone }) => phone.signal() },
  replace: {
    weight: 1,
    argument: fc.constantFrom('tplink-xx230v', 'fritz-7530'),
    take: ({ world, line }, make) => world.clock.run(line.replace(make)),
  },
  guest: {
    weight: 1,
    argument: fc.boolean(),
    take: ({ home }, enabled) => home.setWifi('guest', { enabled }),
  },
  diagnose: {
    weight: 2,
    async take(scene) {
      const { clock } = scene.world;
      const beganMs = clock.now();
      scene.note();
      const found = await scene.until(scene.phone.line.checks.examine());
      return found ? falseFindings(scene, found, clock.now() - beganMs) : [];
    },
  },
};
