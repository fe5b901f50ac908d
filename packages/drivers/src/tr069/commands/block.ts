import { ModemError } from '@modem/core';
import { READ_GAP_MS, type ManagedModem } from '../managed-modem';
import {
  BLOCK_PATHS,
  denyingRows,
  findBlockLists,
  isDenying,
  isWifiOnly,
  readBlocked,
  type BlockList,
} from '../mapping/block-lists';
import { DEVICE_PATHS, readHomeNetwork } from '../mapping/devices';
import { NETWORK_PATHS } from '../mapping/networks';
import { findWlans } from '../mapping/wlans';
import { recoded } from '../nbi';
import { child, rows, type Branch } from '../tree';
import { assignAll } from './assignments';

const LIST_PATHS = [...NETWORK_PATHS, ...BLOCK_PATHS];

function requireLists(root: Branch): BlockList[] {
  const lists = findBlockLists(root, findWlans(root));
  if (!lists.length) throw new ModemError('unsupported', 'this modem cannot block a device');
  return lists;
}

const isRefusal = (error: unknown): boolean =>
  error instanceof ModemError && error.code !== 'no-answer' && error.code !== 'unreachable';

const rowsFor = (list: BlockList, mac: string): Branch[] =>
  denyingRows(list).flatMap(({ row, address }) => (address === mac ? row : []));

/** Switching a list on would also bring any older entries into force. */
function checkSafe(list: BlockList, mac: string): void {
  if (list.kind.allows(list.owner)) {
    throw new ModemError('rejected', "the modem's filter is in use as an allow list");
  }
  if (!isDenying(list) && denyingRows(list).some(({ address }) => address !== mac)) {
    throw new ModemError('rejected', "the modem's filter is off, and lists other devices");
  }
}

/** The ACS does not say which row it added, so it is the one that was not there before. */
async function addRow(modem: ManagedModem, { table }: BlockList): Promise<Branch> {
  const before = new Set(rows(table, '*').map(({ path }) => path));
  await modem.run({ name: 'addObject', objectName: table.path, uniqueKey: `add ${table.path}` });
  await modem.clock.sleep(READ_GAP_MS);
  const after = rows(child(await modem.refresh([table.path]), table.path), '*');
  const [added, ...others] = after.filter(({ path }) => !before.has(path));
  if (added && !others.length) return added;
  throw new ModemError('busy', "the modem's filter changed while a row was being added");
}

const deleteRow = (modem: ManagedModem, { path }: Branch): Promise<unknown> =>
  modem.run({ name: 'deleteObject', objectName: path, uniqueKey: `delete ${path}` });

async function deny(modem: ManagedModem, list: BlockList, mac: string): Promise<void> {
  const { kind, owner } = list;
  const switches = isDenying(list) ? [] : assignAll(owner, kind.switches);
  if (rowsFor(list, mac).length) return modem.write(switches);
  const row = await addRow(modem, list);
  try {
    const entry = assignAll(row, { [kind.addressLeaf]: mac.toUpperCase(), ...kind.entry });
    await modem.write([...entry, ...switches]);
  } catch (error) {
    if (isRefusal(error)) await deleteRow(modem, row);
    throw error;
  }
}

const listsInUse = (root: Branch): BlockList[] => requireLists(root).filter(({ inUse }) => inUse);

/** Only where the lists are the Wi-Fi's is it worth reading every device to find this one. */
async function checkWithinReach(modem: ManagedModem, root: Branch, mac: string): Promise<void> {
  if (!listsInUse(root).every(isWifiOnly)) return;
  await modem.clock.sleep(READ_GAP_MS);
  const home = await modem.prepare(DEVICE_PATHS);
  const device = readHomeNetwork(home, findWlans(home)).devices?.find((one) => one.mac === mac);
  if (device?.link === 'cable') {
    throw new ModemError('unsupported', 'this modem can block only Wi-Fi devices');
  }
}

async function block(modem: ManagedModem, root: Branch, mac: string): Promise<void> {
  const lists = listsInUse(root);
  for (const list of lists) checkSafe(list, mac);
  const listedBefore = lists.some((list) => rowsFor(list, mac).length);
  for (const [index, { table }] of lists.entries()) {
    // Some modems show one list under every network.
    const now = index ? await modem.refresh(LIST_PATHS) : root;
    const list = requireLists(now).find((candidate) => candidate.table.path === table.path);
    try {
      if (list) await deny(modem, list, mac);
    } catch (error) {
      // A block that is reported as refused must not stay in force on the other networks.
      if (isRefusal(error) && !listedBefore) await unblock(modem, now, mac);
      throw error;
    }
    await modem.clock.sleep(READ_GAP_MS);
  }
}

async function unblock(modem: ManagedModem, root: Branch, mac: string): Promise<void> {
  const ours = (tree: Branch): Branch[] =>
    requireLists(tree).flatMap((list) => (isDenying(list) ? rowsFor(list, mac) : []));
  let remaining = ours(root);
  // Some modems renumber their rows, so each is looked up afresh.
  for (let left = remaining.length; left > 0 && remaining[0]; left -= 1) {
    await deleteRow(modem, remaining[0]);
    await modem.clock.sleep(READ_GAP_MS);
    if (left > 1) remaining = ours(await modem.refresh(LIST_PATHS));
  }
}

export async function setBlocked(modem: ManagedModem, mac: string, on: boolean): Promise<void> {
  const root = await modem.prepare(LIST_PATHS);
  if (on) await checkWithinReach(modem, root, mac);
  await (on ? block : unblock)(modem, root, mac).catch((error: unknown) => {
    // This takes several tasks, and an earlier one may have been done.
    throw recoded(error, 'unreachable', 'no-answer');
  });
}

export async function isBlocked(modem: ManagedModem, mac: string): Promise<boolean> {
  return readBlocked(requireLists(await modem.refresh(LIST_PATHS)))?.has(mac) ?? false;
}
