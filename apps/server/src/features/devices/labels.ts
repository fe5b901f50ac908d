import { ApiError, MAX_TRACKED_DEVICES, NO_DEVICE_LABEL } from '@modem/core';
import type { DeviceLabel, StoredDeviceLabel } from '@modem/core';
import { and, eq, or } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { withLineLocked } from '../lines/lock';
import { listRooms, requireRoom } from './rooms';
import { deviceLabels } from './schema';

export const listLabels = (db: Db, lineId: string): Promise<StoredDeviceLabel[]> =>
  db.select().from(deviceLabels).where(eq(deviceLabels.lineId, lineId));

/** The label of the device that an address belongs to, which may be one that it was merged into. */
function mainLabel(labels: StoredDeviceLabel[], mac: string): StoredDeviceLabel {
  const find = (address: string): StoredDeviceLabel | undefined =>
    labels.find((label) => label.mac === address);
  const label = find(find(mac)?.mergedInto ?? mac);
  if (!label && labels.length >= MAX_TRACKED_DEVICES) {
    throw new ApiError('conflict', `a line has at most ${MAX_TRACKED_DEVICES} named devices`);
  }
  return label ?? { ...NO_DEVICE_LABEL, mac, mergedInto: null, known: false };
}

const saveLabel = (tx: Db, lineId: string, label: StoredDeviceLabel): Promise<unknown> =>
  tx
    .insert(deviceLabels)
    .values({ ...label, lineId })
    .onConflictDoUpdate({ target: [deviceLabels.lineId, deviceLabels.mac], set: label });

export const labelDevice = (
  db: Db,
  lineId: string,
  mac: string,
  changes: Partial<DeviceLabel & { known: boolean }>,
): Promise<void> =>
  withLineLocked(db, lineId, async (tx) => {
    if (changes.roomId)
      requireRoom((await listRooms(tx, lineId)).find(({ id }) => id === changes.roomId));
    const labels = await listLabels(tx, lineId);
    const main = mainLabel(labels, mac);
    await saveLabel(tx, lineId, { ...main, ...changes });
    // What is cleared must not show through from a merged address.
    const cleared = Object.fromEntries(Object.entries(changes).filter(([, to]) => to === null));
    for (const alias of labels.filter(({ mergedInto }) => mergedInto === main.mac)) {
      await saveLabel(tx, lineId, { ...alias, ...cleared });
    }
  });

export async function markKnown(tx: Db, lineId: string, macs: string[]): Promise<void> {
  if (macs.length === 0) return;
  const labels = await listLabels(tx, lineId);
  for (const mac of macs) {
    const label = mainLabel(labels, mac);
    if (!label.known) await saveLabel(tx, lineId, { ...label, known: true });
  }
}

const regroup = (
  { db, onDevicesRegrouped }: Services,
  lineId: string,
  change: (tx: Db) => Promise<unknown>,
): Promise<void> =>
  withLineLocked(db, lineId, async (tx) => {
    await change(tx);
    for (const hook of onDevicesRegrouped) await hook(tx, lineId);
  });

/** Nothing is added up or copied in storage, so a merge can be undone without loss. */
export const mergeDevices = (
  services: Services,
  lineId: string,
  mac: string,
  otherMac: string,
): Promise<void> =>
  regroup(services, lineId, async (tx) => {
    if (mac === otherMac) throw new ApiError('invalid', 'a device cannot be merged with itself');
    const labels = await listLabels(tx, lineId);
    const [main, other] = [mainLabel(labels, mac), mainLabel(labels, otherMac)];
    if (main.mac === other.mac) return;
    await saveLabel(tx, lineId, main);
    await saveLabel(tx, lineId, other);
    await tx
      .update(deviceLabels)
      .set({ mergedInto: main.mac })
      .where(
        and(
          eq(deviceLabels.lineId, lineId),
          or(eq(deviceLabels.mac, other.mac), eq(deviceLabels.mergedInto, other.mac)),
        ),
      );
  });

export const unmergeDevice = (
  services: Services,
  lineId: string,
  mac: string,
  alias: string,
): Promise<void> =>
  regroup(services, lineId, (tx) =>
    tx
      .update(deviceLabels)
      .set({ mergedInto: null })
      .where(
        and(
          eq(deviceLabels.lineId, lineId),
          eq(deviceLabels.mac, alias),
          eq(deviceLabels.mergedInto, mac),
        ),
      ),
  );
