import { MINUTE, ModemError } from '@modem/core';
import { toText } from '../../shared/values';
import type { ManagedModem } from '../managed-modem';
import { pathSegment, type Nbi } from '../nbi';
import type { ParameterNode } from '../tree';

export interface FirmwareFile {
  name: string;
  bytes: Uint8Array;
  version: string;
}

export async function storeFirmware(nbi: Nbi, file: FirmwareFile): Promise<void> {
  if (!file.name || !/^[ -~]+$/.test(file.version)) {
    throw new ModemError('rejected', 'a firmware file needs a name, and a version in plain ASCII');
  }
  await nbi.call({
    method: 'PUT',
    path: `/files/${pathSegment(file.name)}`,
    headers: {
      'Content-Type': 'application/octet-stream',
      fileType: '1 Firmware Upgrade Image',
      version: file.version,
    },
    // Axios sends a view's whole buffer, so it gets a copy that has no other bytes.
    body: new Uint8Array(file.bytes),
    timeoutMs: 5 * MINUTE,
    accept: [201],
  });
}

/** A download fails long after its task has gone, as a fault that names it. */
async function downloadFaults({ nbi, id }: ManagedModem): Promise<ParameterNode[]> {
  const faults = await nbi.find('faults', { device: id }, ['code', 'provisions']);
  return faults.filter(({ provisions }) => toText(provisions)?.startsWith('[["download"'));
}

export async function firmwareFailure(modem: ManagedModem): Promise<string | null> {
  const [fault] = await downloadFaults(modem);
  return fault ? `the modem gave fault ${toText(fault.code)}` : null;
}

export async function installFirmware(modem: ManagedModem, file?: string): Promise<void> {
  if (!file) throw new ModemError('rejected', 'a remote update needs the name of an image');
  // The ACS would order the download of a file that it does not have.
  const [stored] = await modem.nbi.find('files', { _id: file }, ['_id']);
  if (!stored) throw new ModemError('rejected', `the ACS has no file ${JSON.stringify(file)}`);
  for (const { _id } of await downloadFaults(modem)) {
    const path = `/faults/${pathSegment(String(_id))}`;
    const { status } = await modem.nbi.call({ method: 'DELETE', path, accept: [200, 503] });
    if (status === 503) throw new ModemError('busy', 'the modem is talking to the ACS', 5);
  }
  await modem.run({ name: 'download', file, uniqueKey: 'firmware' });
}
