import {
  deviceRoutes,
  listDevices,
  SECOND,
  withConfirmedBlocks,
  type DeviceDirectory,
  type DeviceEntry,
} from '@modem/core';
import { type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSnapshot, type SnapshotState } from '../modem/useSnapshot';
import { useOperations } from '../operations/useOperations';
import { useLineQuery } from '../useLineQuery';

export const DIRECTORY_EVERY_MS = 15 * SECOND;
const GLANCE_EVERY_MS = 60 * SECOND;

export interface DevicesState extends SnapshotState {
  /** Null until the modem's list is known, by either route. */
  entries: DeviceEntry[] | null;
  directory: UseQueryResult<DeviceDirectory>;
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
  const state = useSnapshot(live ? { verdict: true } : undefined);
  const { snapshot, claims, listedAt, remoteObservedAt } = state;
  const { devices = null, repeaters = null } = snapshot ?? {};
  const everyMs = live ? DIRECTORY_EVERY_MS : GLANCE_EVERY_MS;
  const directory = useLineQuery(deviceRoutes.directory, {
    persist: true,
    pollMs: everyMs,
    staleMs: everyMs,
    enabled: live || (devices !== null && !claims.devices.checking),
  });

  const { data } = directory;
  const ratesStopped = directory.isError || claims.devices.standing !== 'live';
  const operations = useOperations();
  const entries = useMemo(() => {
    if (!devices) return null;
    const remembered = data && ratesStopped ? withoutRates(data) : data;
    const listed = withConfirmedBlocks(devices, listedAt, operations, remoteObservedAt);
    return listDevices({ devices: listed, repeaters }, remembered ?? null);
  }, [devices, listedAt, remoteObservedAt, operations, repeaters, data, ratesStopped]);
  return {
    ...state,
    entries,
    directory,
    refresh: async () => {
      await state.refresh();
      await directory.refetch();
    },
  };
}
