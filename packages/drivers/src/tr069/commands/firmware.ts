import { MINUTE, ModemError, SECOND } from '@modem/core';
import { toText } from '../../shared/values';
import type { ManagedModem } from '../managed-modem';
import { pathSegment, type Nbi } from '../nbi';
import { TAG } from '../preset';
import { isNode, type ParameterNode, type ParameterValue } from '../tree';

const FIRMWARE_TYPE = '1 Firmware Upgrade Image';
const DROP_TRIES = 10;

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
      fileType: FIRMWARE_TYPE,
      version: file.version,
    },
    // Axios sends a view's whole buffer, so it gets a copy that has no other bytes.
    body: new Uint8Array(file.bytes),
    timeoutMs: 5 * MINUTE,
    accept: [201],
  });
}

/** Tagging the modem again changes nothing, and tells our downloads' faults from the operator's. */
const MARK: [string, ...ParameterValue[]] = ['tag', TAG, true];
const ANY_DOWNLOAD = { $regex: String.raw`^\[\["download"` };
const OUR_DOWNLOAD = { $regex: String.raw`${ANY_DOWNLOAD.$regex}.*"${TAG}",true\]\]$` };

/**
 * A download fails long after its task has gone, as a fault that names it. GenieACS orders the
 * download again 5, 15, 35 minutes later and on, for as long as that fault is there.
 */
const downloadFaults = (nbi: Nbi, device: string): Promise<ParameterNode[]> =>
  nbi.find('faults', { device, provisions: ANY_DOWNLOAD }, ['code']);

export async function findFailedDownloads(nbi: Nbi): Promise<string[]> {
  const faults = await nbi.find('faults', { provisions: OUR_DOWNLOAD }, ['device']);
  return [...new Set(faults.map(({ device }) => String(device)))];
}

export async function firmwareFailure({ nbi, id }: ManagedModem): Promise<string | null> {
  const [fault] = await downloadFaults(nbi, id);
  return fault ? `the modem gave fault ${toText(fault.code)}` : null;
}

/** Fails as `busy` if the modem stays in a session, during which the ACS keeps its faults. */
export async function dropFailedDownloads({ nbi, id }: ManagedModem): Promise<void> {
  for (const { _id } of await downloadFaults(nbi, id)) {
    const path = `/faults/${pathSegment(String(_id))}`;
    const remove = () => nbi.call({ method: 'DELETE', path, accept: [200, 503] });
    for (let tries = 1; (await remove()).status === 503; tries += 1) {
      if (tries === DROP_TRIES) throw new ModemError('busy', 'the modem is talking to the ACS', 5);
      await nbi.clock.sleep(SECOND);
    }
  }
}

export async function installFirmware(modem: ManagedModem, file?: string): Promise<void> {
  if (!file) throw new ModemError('rejected', 'a remote update needs the name of an image');
  // The ACS would order the download of a file that it does not have.
  const [stored] = await modem.nbi.find('files', { _id: file }, ['metadata']);
  if (!stored) throw new ModemError('rejected', `the ACS has no file ${JSON.stringify(file)}`);
  const fileType = (isNode(stored.metadata) && toText(stored.metadata.fileType)) || FIRMWARE_TYPE;
  await dropFailedDownloads(modem);
  await modem.run({
    name: 'provisions',
    provisions: [['download', fileType, file, ''], MARK],
    uniqueKey: 'firmware',
  });
}
