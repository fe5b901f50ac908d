import { readingTimeMs, toSnapshot } from '@modem/core';
import { readTarget } from './inspect-targets';
import { describeSnapshot, escapeControls } from './inspect-text';

export async function inspect(target: string, { json }: { json?: boolean }): Promise<void> {
  const { reading, facts, notice } = await readTarget(target).catch((error: Error) => {
    throw new Error(escapeControls(error.message));
  });
  // A dump is judged as of the day that it was taken.
  const snapshot = toSnapshot(reading, facts ?? null, readingTimeMs(reading) ?? Date.now());
  if (notice) console.error(`modemctl: ${escapeControls(notice)}`);
  const lines = json ? JSON.stringify(snapshot, null, 2).split('\n') : describeSnapshot(snapshot);
  console.log(lines.map(escapeControls).join('\n'));
}
