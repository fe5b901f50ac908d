import { wordPush, type PushWords } from '@modem/core';
import { currentLanguage } from '@/i18n';

/** Something to tell the customer, who may not be looking at the app. */
export interface Notice extends PushWords {
  /** A notice replaces an earlier one with the same id. */
  id?: string;
}

/** The end of a restart or a firmware update that the phone carried out. */
export const operationNotice = (id: string, kind: string, state: string): Notice => ({
  id,
  ...wordPush({ kind: 'operation', data: { kind, state } }, currentLanguage()),
});
