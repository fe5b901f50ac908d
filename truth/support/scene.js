// One home and one phone, with a record of what was true each second.
import { SECOND } from '@modem/core';
import { FAULTS } from '@modem/simulator';
import { createPhone } from './phone';

/** What each screen watches. */
export const SCREENS = {
  home: { verdict: true, delay: true, traffic: 'streaming' },
  voice: { voice: 'current' },
  repeaters: { repeaters: 'current', devices: 'current', modem: 'rarely' },
  wifi: { networks: 'current', devices: 'current', modem: 'rarely' },
  support: null,
};

function truthOf(home, atMs) {
  const { running, serial } = home.modem();
  const { state, online } = home.line();
  return {
    atMs,
    running,
    serial,
    state,
    online,
    onLan: home.lanReachable(),
    faults: Object.keys(FAULTS).filter((fault) => home.hasFault(fault)),
    voice: home.voice()?.registered,
    repeaters: home.repeaters().map((repeater) => repeater.online),
    networks: home.networks(),
  };
}

/** `options` are those of `world.addLine` and of `createPhone`. The app opens on Home. */
export async function openScene(world, options) {
  const { clock, server } = world;
  const line = await world.addLine(options);
  const phone = createPhone(world, line, options);
  const truths = [];
  let network = phone.network();
  let stopWatching;

  const scene = {
    world,
    line,
    phone,
    home: line.home,
    screen: 'home',
    /** When the last step was taken. */
    steppedMs: clock.now(),
    picture: () => phone.line.picture.getState(),
    /** What was true in the last `ms`, each second and at each step. */
    lately: (ms) => truths.filter(({ atMs }) => atMs >= clock.now() - ms),
    note() {
      truths.push(truthOf(line.home, clock.now()));
      if (network === phone.network()) return;
      network = phone.network();
      phone.signal();
    },
    show(screen) {
      stopWatching?.();
      scene.screen = screen;
      stopWatching = SCREENS[screen] ? phone.line.watch(SCREENS[screen]) : undefined;
    },
    reload() {
      phone.open();
      scene.show(scene.screen);
    },
    /** With no ACS, only the customer can say that a nameless modem is theirs. */
    claimIfAsked() {
      const { status } = phone.line.routes.getState().mode.lan;
      if (!line.record.managed && status === 'unsure') void phone.line.lan.claim();
    },
    /** Lets time pass, and calls `eachSecond` until it gives true. Gives the seconds that passed. */
    async wait(seconds, eachSecond) {
      for (let passed = 1; passed <= seconds; passed++) {
        await clock.pass(SECOND);
        scene.note();
        if (await eachSecond?.()) return passed;
      }
      return seconds;
    },
    /** Lets time pass until `work` settles. */
    async until(work) {
      let pending = true;
      const stop = () => (pending = false);
      work.then(stop, stop);
      await scene.wait(120, () => !pending);
      return work;
    },
    /** Runs the server's sweeps that are due, such as the collector's. */
    sweep: () => scene.until(server.services.jobs.runDue()),
    async close() {
      phone.close();
      await scene.until(server.services.jobs.settled());
      await line.remove();
    },
  };
  scene.note();
  scene.reload();
  if (!line.record.managed) await scene.wait(1, scene.claimIfAsked);
  return scene;
}
