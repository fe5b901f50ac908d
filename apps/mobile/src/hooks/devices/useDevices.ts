import {
  deviceRoutes,
  listDevices,
  SECOND,
  withConfirmedBlocks,
  type DeviceDirectory,
  type DeviceEntry,
} from '@modem/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { remoteSnapshotQuery } from '@/services/line/readings';
import { useSettled } from '@/stores/launch.store';
import { readsLocally, useModeStore } from '@/stores/mode.store';
import { useOperationsStore } from '@/stores/operations.store';
import { useCloserLook } from '../line/useCloserLook';
import { useSnapshot, type SnapshotState } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';
import { useVisible } from '../useVisible';

export const DIRECTORY_EVERY_MS = 15 * SECOND;
const LIVE = { devices: 30 * SECOND, traffic: 20 * SECOND, repeaters: Infinity };
/** Just over the least time that the backend leaves between two wakes of a modem. */
const WAKE_EVERY_MS = 32 * SECOND;
const GLANCE_EVERY_MS = 60 * SECOND;

export interface DevicesState extends SnapshotState {
  /** Null until the modem's list is known, by either route. */
  entries: DeviceEntry[] | null;
  directory: UseQueryResult<DeviceDirectory>;
  /** The list's time, when the modem has stopped reporting by every route. */
  unheardSince: string | null;
}

/** A rate that can no longer be refreshed would look live. */
const withoutRates = (directory: DeviceDirectory): DeviceDirectory => ({
  ...directory,
  devices: directory.devices.map((record) => ({ ...record, rate: null })),
});

/**
 * The line's devices, joined with their names, rooms and traffic where the backend answers.
 * `live` keeps the modem's list fresh too; a card on another screen leaves that to its screen.
 */
export function useDevices({ live }: { live: boolean }): DevicesState {
  const state = useSnapshot(live ? LIVE : undefined);
  const { snapshot, facts } = state;
  const { devices = null, repeaters = null } = snapshot ?? {};
  // A modem with no LAN driver is read through the backend even at home.
  const remote = useModeStore((mode) => !readsLocally(mode) && mode.lan.status !== 'probing');
  const everyMs = live ? DIRECTORY_EVERY_MS : GLANCE_EVERY_MS;
  const settled = useSettled();
  const directory = useLineQuery(deviceRoutes.directory, {
    persist: true,
    pollMs: everyMs,
    staleMs: everyMs,
    enabled: live || (settled && devices !== null),
  });

  const { data } = directory;
  const ratesStopped = directory.isError || facts?.contact === 'silent';
  // Rates come only from the backend's readings, which it takes while someone asks for them.
  const { data: remoteObservedAt } = useQuery({
    ...remoteSnapshotQuery(useLine().id),
    enabled: useVisible() && live,
    refetchInterval: WAKE_EVERY_MS,
    select: ({ parts }) => parts.devices?.observedAt,
  });
  useCloserLook(live);
  const observedAt = snapshot?.parts.devices?.observedAt ?? null;
  const operations = useOperationsStore((store) => store.operations);
  const entries = useMemo(() => {
    if (!devices) return null;
    const remembered = data && ratesStopped ? withoutRates(data) : data;
    const listed = withConfirmedBlocks(devices, observedAt, operations, remoteObservedAt);
    return listDevices({ devices: listed, repeaters }, remembered ?? null);
  }, [devices, observedAt, remoteObservedAt, operations, repeaters, data, ratesStopped]);
  return {
    ...state,
    entries,
    directory,
    unheardSince: remote && facts && facts.contact !== 'answering' ? observedAt : null,
    refresh: async () => {
      await state.refresh();
      await directory.refetch();
    },
  };
}
