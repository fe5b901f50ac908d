/** Runs `close` at the first SIGINT or SIGTERM, then exits. A second signal ends the process. */
export function closeOnSignal(close: () => Promise<void>): void {
  const signals = ['SIGINT', 'SIGTERM'];
  async function stop(): Promise<void> {
    for (const signal of signals) process.off(signal, stop);
    await close();
    process.exit(0);
  }
  for (const signal of signals) process.on(signal, stop);
}
