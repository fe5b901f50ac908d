// A browser has no keychain, so the key lies beside the data that it seals.
const NAME = 'modem.storage-key';

export const readStorageKey = async (): Promise<string | null> => localStorage.getItem(NAME);
export const writeStorageKey = async (key: string): Promise<void> =>
  localStorage.setItem(NAME, key);
