import { ModemError, SECOND } from '@modem/core';
import { READ_GAP_MS, type ManagedModem } from '../managed-modem';
import {
  allowingRows,
  BLOCK_PATHS,
  denyingRows,
  findBlockLists,
  hasSchedule,
  isDenying,
  isWifiOnly,
  readBlocked,
  type BlockList,
} from '../mapping/block-lists';
import { DEVICE_PATHS, readHomeNetwork } from '../mapping/devices';
import { NETWORK_PATHS } from '../mapping/networks';
import { findWlans } from '../mapping/wlans';
import { recoded } from '../nbi';
import type { Assignment } from '../tasks';
import { type Branch, type LeafValues } from '../tree';
import { assignAll } from './assignments';
import { addRows, deleteRows, isRefusal } from './rows';

const LIST_PATHS = [...NETWORK_PATHS, ...BLOCK_PATHS];

function requireLists(root: Branch): BlockList[] {
  const lists = findBlockLists(root, findWlans(root));
  if (!lists.length) throw new ModemError('unsupported', 'this modem cannot block a device');
  return lists;
}

const rowsFor = (list: BlockList, macs: string[]): Branch[] =>
  denyingRows(list).flatMap(({ row, address }) => (macs.includes(address) ? row : []));

/** Switching a list on would also bring any older entries into force. */
function checkSafe(list: BlockList, macs: string[]): void {
  if (list.kind.allows(list.owner)) {
    throw new ModemError('rejected', "the modem's filter is in use as an allow list");
  }
  if (!isDenying(list) && denyingRows(list).some(({ address }) => !macs.includes(address))) {
    throw new ModemError('list-dormant', "the modem's filter is off, and lists other devices");
  }
}

/** The addresses that need a new row, and what must change in the rows and switches that exist. */
function planDenial(list: BlockList, macs: string[]): { missing: string[]; changes: Assignment[] } {
  const open = macs.filter((mac) => rowsFor(list, [mac]).length === 0);
  const turned = allowingRows(list).filter(({ address }) => open.includes(address));
  return {
    missing: open.filter((mac) => turned.every(({ address }) => address !== mac)),
    changes: [
      ...turned.flatMap(({ row }) => assignAll(row, list.kind.entry)),
      ...(isDenying(list) ? [] : assignAll(list.owner, list.kind.switches)),
    ],
  };
}

const entryFor = ({ kind }: BlockList, mac: string): LeafValues => ({
  [kind.addressLeaf]: mac.toUpperCase(),
  ...kind.entry,
});

/** Gives the addresses that the list now denies, which are fewer if it is full. */
async function deny(modem: ManagedModem, list: BlockList, macs: string[]): Promise<string[]> {
  const { missing, changes } = planDenial(list, macs);
  const added = await addRows(modem, list.table, missing.length);
  const leftOut = missing.slice(added.length);
  if (leftOut.length === macs.length) return [];
  try {
    const entries = added.flatMap((row, index) => assignAll(row, entryFor(list, missing[index]!)));
    await modem.write([...entries, ...changes]);
  } catch (error) {
    if (isRefusal(error)) await deleteRows(modem, added);
    throw error;
  }
  return macs.filter((mac) => !leftOut.includes(mac));
}

const listsInUse = (root: Branch): BlockList[] => requireLists(root).filter(({ inUse }) => inUse);

/** Only where the lists are the Wi-Fi's is it worth reading every device to find these. */
async function checkWithinReach(modem: ManagedModem, root: Branch, macs: string[]): Promise<void> {
  if (!listsInUse(root).every(isWifiOnly)) return;
  await modem.clock.sleep(READ_GAP_MS);
  const home = await modem.prepare(DEVICE_PATHS);
  const { devices } = readHomeNetwork(home, findWlans(home));
  if (devices?.some(({ mac, link }) => link === 'cable' && macs.includes(mac))) {
    throw new ModemError('unsupported', 'this modem can block only Wi-Fi devices');
  }
}

async function block(modem: ManagedModem, root: Branch, macs: string[]): Promise<void> {
  const lists = listsInUse(root);
  for (const list of lists) checkSafe(list, macs);
  const unlisted = macs.filter((mac) => lists.every((list) => !rowsFor(list, [mac]).length));
  let placed = macs;
  for (const [index, { table }] of lists.entries()) {
    // Some modems show one list under every network.
    const now = index ? await modem.refresh(LIST_PATHS) : root;
    const list = requireLists(now).find((candidate) => candidate.table.path === table.path);
    // A block that is reported as refused must not stay in force on the other networks.
    const takeBack = (refused: string[]): Promise<void> =>
      unblock(
        modem,
        now,
        refused.filter((mac) => unlisted.includes(mac)),
      );
    const tried = placed;
    try {
      if (list) placed = await deny(modem, list, tried);
    } catch (error) {
      if (isRefusal(error)) await takeBack(tried);
      throw error;
    }
    await takeBack(tried.filter((mac) => !placed.includes(mac)));
    await modem.clock.sleep(READ_GAP_MS);
  }
  if (placed.length < macs.length) throw new ModemError('list-full', "the modem's filter is full");
}

async function unblock(modem: ManagedModem, root: Branch, macs: string[]): Promise<void> {
  const listing = (tree: Branch): BlockList[] =>
    requireLists(tree).filter((list) => isDenying(list) && rowsFor(list, macs).length);
  for (const [index, { table }] of listing(root).entries()) {
    const now = index ? await modem.refresh(LIST_PATHS) : root;
    const list = listing(now).find((candidate) => candidate.table.path === table.path);
    if (!list) continue;
    const { allowing } = list.kind;
    const theirs = rowsFor(list, macs);
    const kept = allowing ? theirs.filter(hasSchedule) : [];
    await modem.write(kept.flatMap((row) => assignAll(row, allowing!)));
    await deleteRows(
      modem,
      theirs.filter((row) => !kept.includes(row)),
    );
    await modem.clock.sleep(READ_GAP_MS);
  }
}

/** A change that follows a read this closely goes by that read. */
const JUST_READ_MS = 2 * SECOND;

export interface Blocker {
  read(): Promise<string[]>;
  set(macs: string[], on: boolean): Promise<void>;
}

export function createBlocker(modem: ManagedModem): Blocker {
  let last: { root: Branch; at: number } | null = null;
  return {
    async read() {
      last = { root: await modem.refresh(LIST_PATHS), at: modem.clock.now() };
      return [...(readBlocked(requireLists(last.root)) ?? [])];
    },
    async set(macs, on) {
      const recent = last && modem.clock.now() - last.at < JUST_READ_MS ? last.root : null;
      last = null;
      const root = recent ?? (await modem.prepare(LIST_PATHS));
      if (on) await checkWithinReach(modem, root, macs);
      await (on ? block : unblock)(modem, root, macs).catch((error: unknown) => {
        // This takes several tasks, and an earlier one may have been done.
        throw recoded(error, 'unreachable', 'no-answer');
      });
    },
  };
}

/** A block that one session can carry out whole, since the ACS fills in each row as it adds it. */
export async function queueBlock(modem: ManagedModem, macs: string[]): Promise<void> {
  const root = await modem.prepare(LIST_PATHS);
  await checkWithinReach(modem, root, macs);
  const plans = listsInUse(root).map((list) => {
    checkSafe(list, macs);
    return { list, ...planDenial(list, macs) };
  });
  for (const { list, missing, changes } of plans) {
    const objectName = list.table.path;
    for (const mac of missing) {
      const parameterValues = Object.entries(entryFor(list, mac));
      const uniqueKey = `add ${objectName} ${mac}`;
      await modem.run({ name: 'addObject', objectName, parameterValues, uniqueKey });
    }
    await modem.write(changes);
  }
}
