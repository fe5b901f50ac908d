export async function inspect(_target: string, _options: { json?: boolean }): Promise<void> {}
