import { lineTestRoutes, toInstant, type TestFinding, type TestResult } from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { outbox } from '@/services/backend/api';
import { reloadRoute } from '@/services/backend/query';

export const refreshTestHistory = (lineId: string): void =>
  void reloadRoute(lineTestRoutes.history, lineId);

/** Puts a result in History. It is kept on the phone until the backend has it. */
export async function saveTestResult<Finding extends TestFinding>(
  lineId: string,
  finding: Finding,
  { ranOn, startedAtMs = Date.now() }: { ranOn: TestResult['ranOn']; startedAtMs?: number },
): Promise<Finding & TestResult> {
  const stamp = { id: randomUUID(), lineId, ranOn, startedAt: toInstant(startedAtMs) };
  const result = { ...finding, ...stamp } as Finding & TestResult;
  await outbox.enqueue(lineTestRoutes.save, { params: { id: lineId }, body: result });
  refreshTestHistory(lineId);
  return result;
}
