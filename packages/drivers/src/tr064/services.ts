// Voice and USB.
import type { Usb, VoiceAccount } from '@modem/core';
import { toFlag, toNumber, toText } from '../shared/values';
import type { Box } from './box';
import { ifListed } from './failures';
import { lookUp } from './figures';

const VOICE_STATES: Record<string, VoiceAccount['state']> = {
  registered: 'registered',
  connected: 'registered',
  'not registered': 'unregistered',
  disabled: 'disabled',
};
const VOICE_SLOTS = 20;

/** Deleting an account leaves its slot empty, so the slots are searched until all are found. */
export async function readVoice(box: Box): Promise<VoiceAccount[]> {
  const { ExistingVoIPNumbers } = await box.read('X_VoIP', 'GetExistingVoIPNumbers');
  const count = toNumber(ExistingVoIPNumbers) ?? VOICE_SLOTS;
  const accounts: VoiceAccount[] = [];
  for (let slot = 0; slot < VOICE_SLOTS && accounts.length < count; slot++) {
    const args = { VoIPAccountIndex: slot };
    const account = await ifListed(box.read('X_VoIP', 'X_AVM-DE_GetVoIPAccount', { args }));
    const [registrar, number] = [toText(account?.VoIPRegistrar), toText(account?.VoIPNumber)];
    if (!account || !(registrar ?? number)) continue;
    const state = lookUp(VOICE_STATES, account.X_VoIPStatus);
    accounts.push({ state, registrar, number, userName: toText(account.VoIPUsername) });
  }
  return accounts;
}

export async function readUsb(box: Box): Promise<Usb> {
  const storage = await box.read('X_AVM-DE_Storage', 'GetInfo');
  return {
    storageAttached: null,
    fileSharing: toFlag(storage.SMBEnable),
    ftpSharing: toFlag(storage.FTPEnable),
    printerSharing: null,
  };
}
