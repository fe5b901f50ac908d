import { writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { formatModemReport, readingTimeMs, toSnapshot, type ModemReport } from '@modem/core';
import { readTarget } from './inspect-targets';
import { describeSettings, describeSnapshot, escapeControls } from './inspect-text';

async function save(file: string, report: ModemReport): Promise<void> {
  await writeFile(file, formatModemReport(report)).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(`cannot write ${file} (${code})`);
  });
}

export async function inspect(
  target: string,
  { json, record }: { json?: boolean; record?: string },
): Promise<void> {
  if (record && resolve(record) === resolve(target)) {
    throw new Error('the report would replace the file that it is made from');
  }
  const keep = record ? (report: ModemReport) => save(record, report) : undefined;
  const { reading, settings, facts, notice } = await readTarget(target, keep).catch(
    (error: Error) => {
      throw new Error(escapeControls(error.message));
    },
  );
  // A dump is judged as of the day that it was taken.
  const snapshot = toSnapshot(reading, facts ?? null, readingTimeMs(reading) ?? Date.now());
  if (notice) console.error(`modemctl: ${escapeControls(notice)}`);
  const lines = json
    ? JSON.stringify({ ...snapshot, settings }, null, 2).split('\n')
    : [...describeSnapshot(snapshot), ...describeSettings(settings)];
  console.log(lines.map(escapeControls).join('\n'));
}
