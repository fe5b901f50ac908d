import { ModemError, type Capability } from '@modem/core';
import { hasCode, ifGiven } from '../shared/failures';
import { toFlag, toText } from '../shared/values';
import { HOST_FILTER } from './blocks';
import type { Box } from './box';
import { findGuest, WLAN } from './networks';
import type { Call, Fields } from './soap';

const NEEDS: [Capability, service: string, ...actions: string[]][] = [
  ['wifi', WLAN, 'SetSSID', 'SetSecurityKeys', 'SetEnable'],
  ['wifi-channel', WLAN, 'SetChannel'],
  ['read-passphrase', WLAN, 'GetSecurityKeys'],
  ['restart', 'DeviceConfig', 'Reboot'],
  ['firmware', 'UserInterface', 'X_AVM-DE_DoUpdate'],
  ['block', HOST_FILTER, 'DisallowWANAccessByIP', 'GetWANAccessByIP'],
];

export async function readCapabilities(box: Box): Promise<Capability[]> {
  const capabilities: Capability[] = [];
  for (const [capability, service, ...actions] of NEEDS) {
    if (await box.offers(service, ...actions)) capabilities.push(capability);
  }
  if (capabilities.includes('wifi') && (await ifGiven(findGuest(box)))) capabilities.push('guest');
  return capabilities;
}

function refuseWhileUpdating(info: Fields | null): void {
  if (toText(info?.X_UpdateState) === 'Started') {
    throw new ModemError('busy', 'the modem is updating');
  }
}

export async function firmwareFailure(box: Box): Promise<string | null> {
  const state = toText((await box.read('UserInterface', 'GetInfo')).X_UpdateState);
  return state === 'Error' ? 'the modem says that its update ended in an error' : null;
}

export async function planRestart(box: Box): Promise<Call[]> {
  // Logging in first means that a failure to do so is known to have restarted nothing.
  await ifGiven(box.poll('DeviceInfo', 'GetInfo'));
  refuseWhileUpdating(await ifGiven(box.poll('UserInterface', 'GetInfo')));
  return [{ service: await box.service('DeviceConfig'), action: 'Reboot' }];
}

export async function planFirmware(box: Box): Promise<Call[]> {
  const service = await box.service('UserInterface');
  let info = await box.read(service, 'GetInfo');
  refuseWhileUpdating(info);
  if (!toFlag(info.UpgradeAvailable)) {
    await ifGiven(box.call({ service, action: 'X_AVM-DE_CheckUpdate' }));
    info = await box.read(service, 'GetInfo');
  }
  if (!toFlag(info.UpgradeAvailable)) {
    throw new ModemError('rejected', 'the modem has found no newer firmware');
  }
  return [{ service, action: 'X_AVM-DE_DoUpdate' }];
}

async function write(box: Box, call: Call): Promise<void> {
  const { service, action } = call;
  try {
    const state = toText((await box.call(call)).X_UpdateState);
    if (state === 'Error' || state === 'NoUpdate') {
      throw new ModemError('rejected', `the modem did not start the update (${state})`);
    }
  } catch (error) {
    // A garbled answer does not show that nothing was done.
    if (hasCode(error, 'malformed')) throw new ModemError('no-answer', error.message);
    if (hasCode(error, 'unsupported') && (await box.offers(service.name, action))) {
      throw new ModemError('apps-disabled', `the modem lists ${action} but lets no app use it`);
    }
    throw error;
  }
}

/** Sends each planned call once, and makes the failure say truly whether anything was changed. */
export async function carryOut(box: Box, plan: Promise<Call[]>): Promise<void> {
  const calls = await plan.catch((error: unknown) => {
    throw hasCode(error, 'no-answer') ? new ModemError('unreachable', error.message) : error;
  });
  for (const call of calls) {
    await write(box, call).catch((error: unknown) => {
      if (call === calls[0] || !(error instanceof ModemError)) throw error;
      throw new ModemError('no-answer', `only part of the change was made: ${error.message}`);
    });
  }
}
