import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { i18n } from '@/i18n';
import { toast } from '@/stores/toast.store';

/** Copies, and tells the user how it went. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast(i18n.t('copied'));
  else toast(i18n.t('copyFailed'), 'bad');
}

/** Opens the phone's share sheet. A browser copies instead. */
export async function shareText(message: string, title?: string): Promise<void> {
  if (Platform.OS === 'web') return copyText(message);
  await Share.share({ message, title }).catch(() => toast(i18n.t('shareFailed'), 'bad'));
}
