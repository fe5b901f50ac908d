// Voice and USB, which many models lack.
import type { Usb, VoiceAccount } from '@modem/core';
import { firstOf, ifGiven } from '../shared/failures';
import { toFlag, toText } from '../shared/values';
import { xmlList, type XmlElement } from '../shared/xml';
import type { Session } from './session';

const REGISTRATION: VoiceAccount['state'][] = ['unregistered', 'registering', 'registered'];

export async function readVoice(session: Session): Promise<VoiceAccount[]> {
  const accounts = xmlList((await session.get('voice/sipaccount')).account);
  const servers = accounts.length > 0 ? await ifGiven(session.get('voice/sipserver')) : null;
  const [server = servers] = xmlList(servers?.sipserver);
  return accounts.map((account) => ({
    state: REGISTRATION[Number(toText(account.registerstatus) ?? -1)] ?? null,
    registrar: toText(server?.registerserveraddress),
    userName: toText(account.username),
    number: toText(account.directorynumber),
  }));
}

/** No USB reply is published, so a switch is known by its name, and is unknown if none fits. */
function flagNamed(reply: XmlElement | null, name: RegExp): boolean | null {
  return toFlag(Object.entries(reply ?? {}).find(([key]) => name.test(key))?.[1]);
}

export async function readUsb(session: Session): Promise<Usb> {
  const { storage, printers } = await firstOf<Record<'storage' | 'printers', XmlElement | null>>(
    async () => ({
      storage: await session.get('usbstorage/fsstatus'),
      printers: await ifGiven(session.get('usbprinter/printerlist')),
    }),
    async () => ({ storage: null, printers: await session.get('usbprinter/printerlist') }),
  );
  return {
    storageAttached: flagNamed(storage, /^(fs|usb|disk)_?status$/i),
    fileSharing: flagNamed(storage, /^(samba|smb)_?enabled?$/i),
    ftpSharing: flagNamed(storage, /^ftp_?enabled?$/i),
    printerSharing: printers && Object.values(printers).some((entry) => xmlList(entry).length > 0),
  };
}
