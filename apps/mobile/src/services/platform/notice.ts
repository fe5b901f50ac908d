import { i18n } from '@/i18n';

/** Something to tell the customer, who may not be looking at the app. */
export interface Notice {
  /** A notice replaces an earlier one with the same id. */
  id?: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href?: string;
}

/** The end of a restart or a firmware update, whether the phone or the backend carried it out. */
export function operationNotice(id?: string, kind?: string, state?: string): Notice {
  const subject = kind === 'firmware' ? 'firmware' : 'restart';
  const words = `shell:push.${subject}.${state === 'done' ? 'done' : 'failed'}` as const;
  return { id, title: i18n.t(`${words}.title`), body: i18n.t(`${words}.body`), href: '/modem' };
}
