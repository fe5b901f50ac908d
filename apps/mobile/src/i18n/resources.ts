import type { Language } from '@modem/core';
import en from './en';
import it from './it';

export const resources = { en, it } satisfies Record<Language, unknown>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
