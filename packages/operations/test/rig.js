import { randomBytes } from 'node:crypto';
import { HOUR, outcomeShown, passphraseOf, passphrasesAfter, SECOND, toInstant } from '@modem/core';
import { lanDrivers } from '@modem/drivers';
import { createAcsClient } from '@modem/drivers/tr069';
import * as simulator from '@modem/simulator';
import { advanceJob, createJob } from '../src';

const IMAGE = 'image.bin';

/** Every driver, and for TR-069 both data models. */
export const FAMILIES = {
  tr064: { preset: simulator.fttcHome },
  hilink: { preset: simulator.fwaHome },
  'tr069 (TR-181)': { preset: simulator.fttcHome, dataModel: 'TR-181' },
  'tr069 (TR-098)': { preset: simulator.fttcHome, dataModel: 'TR-098' },
};

function connect(family, home, hilink) {
  const { clock } = home;
  const { dataModel } = FAMILIES[family];
  if (!dataModel) {
    const link = hilink
      ? simulator.connectFace(simulator.createHilinkFace(home, hilink), {
          reachable: () => home.lanReachable(),
        })
      : simulator.connectLan(home);
    const { credential } = home.modem();
    const newDriver = (http) =>
      lanDrivers[family]({ url: link.url, http, credential, clock, randomBytes });
    return { link, newDriver };
  }
  const acs = simulator.createSimulatedAcs(clock);
  const acsId = acs.addHome(home, { dataModel });
  const link = simulator.connectFace(acs.face);
  const client = (http) => createAcsClient({ url: link.url, http, clock });
  const version = home.modem().offeredFirmware;
  const ready = client(link.http).storeFirmware({ name: IMAGE, bytes: randomBytes(8), version });
  return { link, acs, acsId, ready, newDriver: (http) => client(http).driver(acsId) };
}

/** A simulated home behind one driver, with a store that keeps what the phone or server would. */
export async function createRig(family, { spec = {}, hilink } = {}) {
  const clock = simulator.createTestClock();
  const home = simulator.createHome({ ...FAMILIES[family].preset(), ...spec }, clock);
  await clock.advance(HOUR);
  const connection = connect(family, home, hilink);
  await connection.ready;
  const { serial } = home.modem();
  const at = toInstant(clock.now() - HOUR);
  let count = 0;

  const rig = {
    ...connection,
    clock,
    home,
    remote: !!connection.acs,
    stored: null,
    stages: [],
    copies: home
      .networks()
      .map(({ band, ssid, password }) => ({ band, ssid, password, serial, at, source: 'typed' })),
    network: (band) => home.networks().find((network) => network.band === band),
    known: (band) => passphraseOf(rig.network(band), serial, rig.copies),
    wifiDevice: () =>
      home
        .devices()
        .find(({ active, link, role }) => active && link === 'wifi' && role !== 'phone'),

    async save(job) {
      rig.stored = JSON.parse(JSON.stringify(job));
      rig.copies = passphrasesAfter(rig.copies, rig.stored);
      if (rig.stages.at(-1) !== job.operation.stage) rig.stages.push(job.operation.stage);
    },

    submit(request) {
      const route = rig.remote ? 'remote' : 'local';
      const file = rig.remote ? IMAGE : undefined;
      const fields = { id: `operation-${++count}`, lineId: 'line', origin: 'customer' };
      rig.stages = [];
      return rig.save(createJob({ ...fields, route, request, file }, clock.now()));
    },

    /** Runs the stored job as a newly started process would, until `until` or its end. */
    async work({ http = connection.link.http, save = rig.save, until, witness } = {}) {
      const passphrases = async () => rig.copies;
      const driver = connection.newDriver(http);
      const deps = { driver, store: { save }, clock, witness, passphrases };
      while (rig.stored.operation.state === 'running' && !until?.(rig.stored.operation)) {
        await clock.sleep(Math.max(0, rig.stored.nextAt - clock.now()));
        await advanceJob(rig.stored, deps);
      }
      await driver.close();
      return rig.stored.operation;
    },

    /** Reads through a driver of its own, which then logs out. */
    async look(read) {
      const driver = connection.newDriver(connection.link.http);
      return clock.run(read(driver).finally(() => driver.close()));
    },

    /** How someone who reads the modem now would settle an operation. */
    async outcomeShown(operation = rig.stored.operation, { others = [], request } = {}) {
      await clock.advance(SECOND);
      const reading = await rig.look((driver) => driver.read(['modem', 'networks', 'devices']));
      return outcomeShown(operation, others, { reading, copies: rig.copies, request });
    },

    resume: (options) => clock.run(rig.work(options)),

    async run(request, options) {
      await rig.submit(request);
      return rig.resume(options);
    },
  };
  return rig;
}

export const wifi = (...changes) => ({ kind: 'wifi', changes });
