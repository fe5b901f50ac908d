import {
  devicesThatDrop,
  leavesNoWifi,
  mainNetwork,
  MAX_DROPPED_DEVICES,
  orNull,
  passwordsByBand,
  passwordTaken,
  passwordTrial,
  toInstant,
  type ModemErrorCode,
  type Network,
  type Reading,
  type WifiState,
} from '@modem/core';
import { converge, notAnswering, type Goal } from './converge';
import { planChannels } from './optimise';
import { requirePart, type Procedure, type Step } from './step';
import { bandResults, wifiGoal } from './wifi-goals';

const WITHHELD: readonly ModemErrorCode[] = ['unsupported', 'forbidden', 'confirm-at-modem'];

/** None from a modem that withholds them; a lost link still fails the read. */
async function readPasswords(step: Step, networks: Network[]): Promise<WifiState['passwords']> {
  const byId = await orNull(step.deps.driver.readPassphrases(), ({ code }) =>
    WITHHELD.includes(code),
  );
  return passwordsByBand(networks, byId ?? {});
}

const goalsIn = ({ job }: Step, state: WifiState): Goal[] =>
  job.plan.map((change) => wifiGoal(job, change, state));

function updateResult({ job }: Step): void {
  const { result } = job.operation;
  result.bands = bandResults(job);
  for (const entry of result.channels) {
    if (job.after) entry.after = mainNetwork(job.after.networks, entry.band)?.channel ?? null;
  }
}

async function pursue(step: Step, state: WifiState): Promise<void> {
  updateResult(step);
  await converge(step, goalsIn(step, state), () => updateResult(step));
}

async function begin(step: Step): Promise<void> {
  const { job, operation, deps } = step;
  const reading = await deps.driver.read(['modem', 'networks', 'devices']);
  const networks = requirePart(reading, 'networks');
  const passwords = await readPasswords(step, networks);
  const { model = null, serial = null } = reading.modem ?? {};
  operation.result.serial = serial;
  job.before = { at: toInstant(step.now), model, serial, networks, passwords };

  if (job.request.kind === 'optimise') {
    const { plan, channels } = await planChannels(deps.driver, networks, job.request.bands);
    if (channels.length === 0) return step.end('failed', 'radio-off');
    job.plan = plan;
    operation.result.channels = channels;
  } else if ('changes' in job.request) {
    // Switching off comes last, since it can take the way to the modem with it.
    job.plan = [...job.request.changes].sort(
      (a, b) => Number(a.enabled === false) - Number(b.enabled === false),
    );
  }

  if (job.plan.some(({ band }) => !mainNetwork(networks, band))) {
    return step.end('failed', 'band-missing');
  }
  const wantsGuest = job.plan.some(({ band, enabled }) => band === 'guest' && enabled);
  if (wantsGuest && leavesNoWifi(job.plan, networks)) return step.end('failed', 'radio-off');

  operation.result.dropped = devicesThatDrop(job.plan, networks, reading.devices ?? [])
    .filter(({ device }) => device.active)
    .map(({ device }) => device.mac)
    .slice(0, MAX_DROPPED_DEVICES);
  job.trials = {};
  for (const change of job.plan.filter(({ password }) => password)) {
    const trial = passwordTrial(change, networks, reading.devices ?? []);
    job.trials[change.band] = { trial, taken: null };
  }
  await pursue(step, job.before);
}

/** Notes what is now known of the passphrases that have been sent and cannot be read back. */
async function weighPasswords({ job, deps }: Step, reading: Reading): Promise<void> {
  const evidence = { reading, request: job.request, copies: (await deps.passphrases?.()) ?? [] };
  for (const { band, password } of job.operation.result.bands) {
    const own = job.trials?.[band];
    if (own && password) own.taken = passwordTaken(job.operation, band, evidence);
  }
}

async function readBack(step: Step): Promise<Pick<WifiState, 'networks' | 'passwords'>> {
  const { plan, before } = step.job;
  const undisclosed = plan.some(({ band, password }) => password && !before?.passwords[band]);
  const reading = await step.deps.driver.read(undisclosed ? ['networks', 'devices'] : ['networks']);
  const networks = requirePart(reading, 'networks');
  if (undisclosed) await weighPasswords(step, reading);
  return { networks, passwords: await readPasswords(step, networks) };
}

async function follow(step: Step): Promise<void> {
  const { job } = step;
  const { model = null, serial = null } = job.before ?? {};
  const read = await orNull(readBack(step));
  if (read) {
    job.after = { at: toInstant(step.now), model, serial, ...read };
    return pursue(step, job.after);
  }

  const reading = await step.witnessed('networks', 'devices');
  if (!reading?.networks) return notAnswering(step);
  await weighPasswords(step, reading);
  const seen = {
    at: toInstant(step.now),
    model,
    serial,
    networks: reading.networks,
    passwords: {},
  };
  if (goalsIn(step, seen).some(({ status }) => status !== 'met')) return notAnswering(step);
  job.after = seen;
  await pursue(step, seen);
}

/** A Wi-Fi change, a restore or a channel optimisation. */
export const wifiProcedure: Procedure = { begin, follow };
