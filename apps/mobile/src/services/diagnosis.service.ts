import {
  ALL_PARTS,
  historyRoutes,
  lineRoutes,
  SECOND,
  type Line,
  type Snapshot,
} from '@modem/core';
import { useModeStore } from '@/stores/mode.store';
import { api } from './api.service';
import { reportUnexpected } from './errors.service';
import { currentSnapshot, readLocally, remoteSnapshotQuery } from './modem.service';
import { queryClient } from './query.service';

const DNS_CHECK_MS = 5 * SECOND;

const passOver = (error: unknown): void => reportUnexpected(error, 'check the line');

async function checkRemotely({ id, managed }: Line): Promise<void> {
  if (useModeStore.getState().backend === 'down') return;
  const params = { id };
  if (managed) {
    await api(historyRoutes.checkDns, { params }, { timeoutMs: DNS_CHECK_MS }).catch(passOver);
  }
  const snapshot = await api(lineRoutes.snapshot, { params, query: { wake: 'now' } });
  queryClient.setQueryData(remoteSnapshotQuery(id).queryKey, snapshot);
}

/** Reads the modem afresh by every route that is open. With none, gives what was last known. */
export async function checkLine(line: Line): Promise<Snapshot | null> {
  await Promise.all([checkRemotely(line).catch(passOver), readLocally(line.id, ALL_PARTS)]);
  return currentSnapshot();
}
