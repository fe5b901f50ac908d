import { checkupStatus, runCheckup, type Line, type TestResultOf } from '@modem/core';
import { modeOf, readsLocally, useModeStore } from '@/stores/mode.store';
import { NetworkError } from '@/services/backend/api';
import { currentSnapshot, refreshModem } from '@/services/line/readings';
import { queryClient } from '@/services/backend/query';
import { operationStatusQuery } from '@/services/line/server-operations';
import { saveTestResult } from '../line-tests/test-results';

/** Reads the modem afresh, judges it and saves the result. Null if it does not show its line. */
export async function checkUp(line: Line): Promise<TestResultOf<'checkup'> | null> {
  const startedAtMs = Date.now();
  const askCatalogue = line.managed && useModeStore.getState().backend === 'up';
  const [catalogue] = await Promise.all([
    askCatalogue
      ? queryClient.fetchQuery({ ...operationStatusQuery(line.id), staleTime: 0 }).catch(() => null)
      : null,
    refreshModem(['modem', 'line', 'traffic', 'networks', 'devices', 'repeaters']),
  ]);
  const mode = useModeStore.getState();
  if (modeOf(mode) === 'offline') throw new NetworkError('offline');
  const snapshot = currentSnapshot();
  if (!snapshot) return null;

  const { firmware, offeredFirmware } = snapshot.modem ?? {};
  const offers = [catalogue?.firmware?.version, readsLocally(mode) && offeredFirmware];
  const offered = offers.some((version) => version && version !== firmware);
  const data = runCheckup(snapshot, catalogue || readsLocally(mode) ? offered : null);
  if (!data) return null;
  const finding = { kind: 'checkup', status: checkupStatus(data), data } as const;
  return saveTestResult(line.id, finding, { ranOn: 'phone', startedAtMs });
}
