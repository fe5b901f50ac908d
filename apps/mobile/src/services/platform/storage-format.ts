/** Everything under this prefix is the signed-in account's. The 1 is the format version. */
export const ACCOUNT_PREFIX = 'modem.1.account.';
export const KEY_NAME = 'modem.storage-key';

export interface Cipher {
  seal(plain: Uint8Array): Promise<Uint8Array>;
  /** Fails for anything that another key sealed. */
  open(sealed: Uint8Array): Promise<Uint8Array>;
}
