export async function installPreset(_options: { url: string }): Promise<void> {}
