import { i18n } from '@/i18n';
import { toast } from '@/stores/toast.store';
import type { Notice } from './notice';

let openScreen: ((href: string, lineId?: string) => void) | undefined;

export const allowNotifications = async (): Promise<boolean> => true;

export async function showNotice({ title, body, href }: Notice, lineId?: string): Promise<void> {
  const open = href && {
    label: i18n.t('shell:push.open'),
    onPress: () => openScreen?.(href, lineId),
  };
  toast(`${title}. ${body}`, 'accent', open || undefined);
}

export function onNoticeTapped(open: (href: string, lineId?: string) => void): () => void {
  openScreen = open;
  return () => (openScreen = undefined);
}
