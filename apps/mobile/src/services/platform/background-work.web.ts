/** A page's timers keep running in a hidden tab, so there is nothing to hold. */
export async function keepAwake(_title: string | null): Promise<void> {}
