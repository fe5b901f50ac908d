import en from './en';
import it from './it';

export const resources = { en, it };
export type AppLanguage = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
