import { i18n } from '@/i18n';
import { toast } from '@/stores/toast.store';
import type { Notice } from './notice';

let openScreen: ((href: string, lineId?: string) => void) | undefined;

export const allowNotifications = async (): Promise<boolean> => true;

export async function showNotice({ title, body, screen }: Notice, lineId?: string): Promise<void> {
  const open = {
    label: i18n.t('shell:push.open'),
    onPress: () => openScreen?.(screen, lineId),
  };
  toast(`${title}. ${body}`, 'accent', open);
}

/** Notices are toasts here, which go with the session. */
export const clearNotices = async (): Promise<void> => undefined;

export function onNoticeTapped(open: (href: string, lineId?: string) => void): () => void {
  openScreen = open;
  return () => (openScreen = undefined);
}
