import type { Shop } from '@modem/core';
import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/i18n';
import { toast } from '@/stores/toast.store';

/** Opens an address outside the app. In a browser that is a new tab, so the app stays open. */
export async function openLink(url: string): Promise<void> {
  const opening = Platform.OS === 'web' ? Linking.openURL(url) : openURL(url);
  await opening.catch(() => toast(i18n.t('more:linkFailed'), 'bad'));
}

/** Shows a place in the phone's maps app. */
export function openPlace({
  latitude,
  longitude,
  name,
}: Pick<Shop, 'latitude' | 'longitude' | 'name'>): Promise<void> {
  const at = `${latitude},${longitude}`;
  return openLink(
    Platform.select({
      ios: `maps:?ll=${at}&q=${encodeURIComponent(name)}`,
      android: `geo:${at}?q=${at}`,
      default: `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}&zoom=17`,
    }),
  );
}
