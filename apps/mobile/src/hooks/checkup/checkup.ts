import { checkupStatus, firmwareOnOffer, runCheckup, type TestResultOf } from '@modem/core';
import { readsLocally } from '@/services/line/mode';
import type { OpenLine } from '@/services/line/open-line';
import { saveTestResult } from '../line-tests/test-results';

/** Checks the line afresh and saves the result. Null, and nothing saved, if it could not. */
export async function checkUp(line: OpenLine): Promise<TestResultOf<'checkup'> | null> {
  const startedAtMs = Date.now();
  const { id, managed } = line.record;
  const [catalogue, snapshot] = await Promise.all([
    managed ? line.operations.refreshStatus().catch(() => null) : null,
    line.checks.examine(),
  ]);
  if (!snapshot?.line) return null;

  const local = readsLocally(line.routes.getState().mode);
  const { firmware, offeredFirmware } = snapshot.modem ?? {};
  const found = local ? (offeredFirmware ?? null) : undefined;
  const offer = firmwareOnOffer(firmware, catalogue?.firmware, found);
  const data = runCheckup(snapshot, offer === undefined ? null : offer !== null);
  if (!data) return null;
  const finding = { kind: 'checkup', status: checkupStatus(data), data } as const;
  return saveTestResult(id, finding, { ranOn: 'phone', startedAtMs });
}
