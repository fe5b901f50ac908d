import {
  changedFields,
  mainNetwork,
  networkShows,
  type BandResult,
  type WifiChange,
  type WifiField,
  type WifiSettings,
  type WifiState,
} from '@modem/core';
import type { Goal } from './converge';
import type { Job } from './job';

/** Whether the modem shows a field as asked; null when it does not show the field at all. */
function shows(state: WifiState, change: WifiChange, field: WifiField): boolean | null {
  if (field !== 'password') {
    return networkShows(mainNetwork(state.networks, change.band), change, field);
  }
  const password = state.passwords[change.band];
  return password === undefined ? null : password === change.password;
}

function compare(job: Job, change: WifiChange, state: WifiState) {
  const before = job.before ?? state;
  const accepted = job.sends[change.band]?.accepted ?? false;
  const fields = changedFields(change);

  const verdict = (field: WifiField): boolean | null => {
    const shown = shows(state, change, field);
    // A network also reads as off while its radio is off or checking for radar.
    const alreadyDark =
      field === 'enabled' && change.enabled === false && shows(before, change, field);
    if (alreadyDark && shown) return accepted || null;
    if (field === 'password') return shown ?? job.trials?.[change.band]?.taken ?? null;
    const writeOnly = field === 'channel' && change.channel === 'auto';
    return shown ?? ((writeOnly && accepted) || null);
  };

  return {
    missing: fields.filter((field) => !verdict(field)),
    contradicted: fields.filter((field) => verdict(field) === false),
    moved: fields.some((field) => shows(state, change, field) && !shows(before, change, field)),
  };
}

export function wifiGoal(job: Job, change: WifiChange, state: WifiState): Goal {
  const { missing, contradicted, moved } = compare(job, change, state);
  const network = mainNetwork(state.networks, change.band);
  const radar = (field: WifiField): boolean =>
    network?.radio !== '2.4' &&
    change.enabled !== false &&
    (field === 'enabled' || field === 'channel');

  // Some modems keep a separate passphrase for each security mode.
  const toSend: WifiField[] = missing.includes('security') ? [...missing, 'password'] : missing;
  const settings: WifiSettings = Object.fromEntries(
    changedFields(change)
      .filter((field) => toSend.includes(field))
      .map((field) => [field, change[field]]),
  );
  const networkId = (network ?? mainNetwork(job.before?.networks ?? [], change.band))?.id ?? '';

  let status: Goal['status'] = contradicted.length > 0 ? 'unmet' : 'blind';
  if (missing.every(radar)) status = missing.length === 0 ? 'met' : 'slow';
  const trial = job.trials?.[change.band]?.trial;
  const watched =
    trial && network?.enabled !== false && (trial.renamed || trial.stations.length > 0);
  if (status === 'blind' && missing.join() === 'password' && !watched) status = 'mute';
  return { key: change.band, status, moved, command: { type: 'wifi', networkId, settings } };
}

function passwordProof(job: Job, change: WifiChange, state: WifiState): BandResult['password'] {
  const sends = job.sends[change.band];
  if (change.password === undefined || !sends) return null;
  const shown = shows(state, change, 'password');
  if (shown) return 'read-back';
  // Only a read that came after the last write can rule the new passphrase out.
  const ruledOut = shown === false && state !== job.before && Date.parse(state.at) > sends.lastAt;
  const taken = job.trials?.[change.band]?.taken;
  if (ruledOut || taken === false) return null;
  if (taken && shown === null) return 'accepted';
  const { moved } = compare(job, change, state);
  return sends.accepted || sends.unanswered > 0 || moved ? 'unconfirmed' : null;
}

/** How each band stands, by the last reading and what has been sent since. */
export function bandResults(job: Job): BandResult[] {
  const state = job.after ?? job.before;
  if (!state) return [];
  return job.plan.map((change) => ({
    band: change.band,
    applied: wifiGoal(job, change, state).status === 'met',
    password: passwordProof(job, change, state),
    trial: job.trials?.[change.band]?.trial,
  }));
}
