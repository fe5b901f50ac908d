import { sendCrashReport } from './crash-reporter';

/** Parsers and HTTP clients quote their input in messages, and that can be a password. */
function withoutData(error: unknown): Error {
  const source = error instanceof Error ? error : new Error('A value was thrown');
  const message = (source.message.split('\n', 1)[0] ?? '').replace(/["<{].*/, '…').slice(0, 200);
  const report = new Error(message);
  report.name = source.name;
  const frames = source.stack?.replace(source.message, '').split('\n').slice(1) ?? [];
  report.stack = [`${report.name}: ${message}`, ...frames].join('\n');
  return report;
}

/** Reports a fault. `context` says what the app was doing. A failure to report is swallowed. */
export function reportError(error: unknown, context: string): void {
  try {
    sendCrashReport(withoutData(error), context);
  } catch {
    // There is nowhere left to report to.
  }
}
