// Each operation is run once undisturbed to list its steps, then once more for each step and fault.
// Every save and every request that changes the modem is struck; of the reads, a seeded sample is,
// or all of them with EVERY_FAULT=1.
import { MINUTE, ModemError, SECOND } from '@modem/core';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createRig, FAMILIES, wifi } from './rig';

const SEED = 20_270_106;
const SAMPLED_READS = 3;
const SEAT_TAKEN = '<code>108003</code>';
const NEW = { ssid: "Ann's <R&D>", password: 'north;south9' };
const BOTH = ['2.4', '5'].map((band) => ({ band, ...NEW }));

const hasWifi = (rig, { band, ...fields }) =>
  Object.entries(fields).every(([field, value]) => rig.network(band)[field] === value);
const changeOf = (request) => ({
  request: () => request,
  happened: (rig) => request.changes.every((change) => hasWifi(rig, change)),
});

const OPERATIONS = {
  wifi: changeOf(wifi(...BOTH)),
  guest: changeOf(wifi({ band: 'guest', enabled: true, ssid: NEW.ssid })),
  restore: changeOf({ kind: 'restore', backupId: 'b', changes: BOTH, skipped: ['6'] }),
  optimise: {
    prepare({ home }) {
      home.setWifi('2.4', { channel: 1 });
      home.setFault('crowded-channel');
    },
    request: () => ({ kind: 'optimise', bands: ['2.4'] }),
    happened: ({ home }) => home.radios()[0].channel !== 1,
  },
  block: {
    request: (rig) => ({ kind: 'block', mac: rig.wifiDevice().mac, blocked: true }),
    happened: ({ home }) => home.blockedMacs().length === 1,
  },
  restart: {
    request: () => ({ kind: 'restart' }),
    happened: ({ home }) => home.counts.restarts > 0 && home.modem().running,
  },
  firmware: {
    request: ({ home }) => ({ kind: 'firmware', version: home.modem().offeredFirmware }),
    happened: ({ home }) => home.modem().firmware !== home.spec.modem.firmware,
  },
};

/** `dies` is the app on a LAN driver, and the server on TR-069. */
const FAULTS = {
  request: ['request lost', 'reply lost', 'link down', 'dies before', 'dies after'],
  save: ['dies before', 'dies after'],
};

const writesOf = ({ home: { counts } }) =>
  counts.wifiWrites + counts.blocks + counts.restarts + counts.updates;
const queuesWrite = ({ body }) => /"(setParameterValues|instances|reboot|download)"/.test(body);

function expectNoLostPassword(rig) {
  for (const { band, password } of rig.home.networks()) {
    const kept = rig.copies.filter((copy) => copy.band === band).map((copy) => copy.password);
    expect(kept, `the ${band} password`).toContain(password);
  }
}

/** Runs an operation with `fault` striking at step number `at`, and lists the steps that it took. */
async function play(family, operation, { at = -1, fault, lastsMs = 0 } = {}) {
  const rig = await createRig(family);
  const { clock } = rig;
  operation.prepare?.(rig);
  await clock.advance(MINUTE);
  await rig.submit(operation.request(rig));

  const steps = [];
  let linkBackAt = 0;
  let lockedOut = false;
  let die;
  const death = new Promise((resolve) => (die = resolve));
  // A dead process runs no handler and no clean-up, so its calls simply never return.
  const hang = () => new Promise(() => die('died'));

  async function pass(type, perform, isWrite) {
    const step = { type, isWrite };
    const strikes = steps.push(step) - 1 === at ? fault : null;
    if (strikes === 'dies before') return hang();
    if (strikes === 'link down') linkBackAt = clock.now() + lastsMs;
    const lost = () => new ModemError('no-answer', 'the connection failed');
    if (type === 'request' && (strikes === 'request lost' || clock.now() < linkBackAt))
      throw lost();
    const writes = writesOf(rig);
    const result = await perform();
    step.isWrite ||= writesOf(rig) > writes;
    if (strikes === 'reply lost') throw lost();
    return strikes === 'dies after' ? hang() : result;
  }

  const first = rig.work({
    http: (request) => pass('request', () => rig.link.http(request), queuesWrite(request)),
    save: (job) => pass('save', () => rig.save(job), true),
  });
  if ((await clock.run(Promise.race([first, death]))) === 'died') {
    expectNoLostPassword(rig);
    await clock.advance(lastsMs);
    // A HiLink box keeps its one seat for the dead app's login until that idles.
    await rig.resume({
      async http(request) {
        const reply = await rig.link.http(request);
        lockedOut ||= Buffer.from(reply.bytes).includes(SEAT_TAKEN);
        return reply;
      },
    });
  }

  const truthAtEnd = operation.happened(rig);
  // Anything left queued on the ACS would fire at the modem's next contact.
  await clock.advance(10 * MINUTE);
  await clock.run(rig.newDriver(rig.link.http).read(['modem']));
  return { rig, steps, truthAtEnd, lockedOut };
}

function judge({ rig, truthAtEnd, lockedOut }, operation) {
  const { state } = rig.stored.operation;
  if (state === 'unknown' && lockedOut) return;
  expect(state, 'an outcome').toMatch(/^(done|failed)$/);
  expect(truthAtEnd, state === 'done' ? 'no false success' : 'no false failure').toBe(
    state === 'done',
  );
  expect(operation.happened(rig), 'nothing fires later').toBe(truthAtEnd);
  expect(rig.home.counts.restarts + rig.home.counts.updates, 'sent once').toBeLessThanOrEqual(1);
  expectNoLostPassword(rig);
  for (const { band, password } of rig.home.networks()) {
    expect(rig.known(band).current?.password, `the known ${band} password`).toBe(password);
  }
}

function faultsToTry(steps) {
  const indexed = steps.map((step, at) => ({ ...step, at }));
  const reads = indexed.filter(({ isWrite }) => !isWrite);
  const size = process.env.EVERY_FAULT ? reads.length : Math.min(SAMPLED_READS, reads.length);
  const [sample] = fc.sample(fc.subarray(reads, { minLength: size, maxLength: size }), {
    seed: SEED,
    numRuns: 1,
  });
  const cases = [...indexed.filter(({ isWrite }) => isWrite), ...sample].flatMap(({ type, at }) =>
    FAULTS[type].map((fault) => ({ at, fault })),
  );
  const lengths = fc.sample(fc.constantFrom(0.2, 2, 20, 70, 170), {
    seed: SEED + steps.length,
    numRuns: cases.length,
  });
  return cases.map((each, index) => ({ ...each, lastsMs: lengths[index] * SECOND }));
}

const tally = { runs: 0, done: 0, failed: 0, unknown: 0 };

describe.each(Object.keys(FAMILIES))('%s', (family) => {
  test.each(Object.keys(OPERATIONS))(
    '%s tells the truth whatever is dropped',
    async (name) => {
      const operation = OPERATIONS[name];
      const undisturbed = await play(family, operation);
      judge(undisturbed, operation);
      expect(undisturbed.rig.stored.operation.state).toBe('done');

      const wrong = [];
      const cases = faultsToTry(undisturbed.steps);
      for (const fault of cases) {
        const run = await play(family, operation, fault);
        const { state, problem } = run.rig.stored.operation;
        tally.runs += 1;
        tally[state] += 1;
        try {
          judge(run, operation);
        } catch (error) {
          wrong.push(`${JSON.stringify(fault)}: ${state} ${problem}: ${error.message}`);
        }
      }
      expect(wrong).toEqual([]);
      // Twenty-eight tests of at least this many make well over 200 runs.
      expect(cases.length).toBeGreaterThanOrEqual(15);
    },
    30 * MINUTE,
  );
});

afterAll(() => {
  if (process.env.EVERY_FAULT) console.info(tally);
});
