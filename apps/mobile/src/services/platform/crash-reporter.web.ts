export function sendCrashReport(error: Error, context: string): void {
  console.error(context, error);
}
