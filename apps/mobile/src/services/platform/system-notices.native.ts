import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import { Platform } from 'react-native';
import type { Notice } from './notice';

const CHANNEL = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks the system's permission, if it has not been answered. Call it when the need is plain. */
export async function allowNotifications(): Promise<boolean> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('shell:push.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (granted || status !== Notifications.PermissionStatus.UNDETERMINED) return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showNotice(
  { id, title, body, href }: Notice,
  lineId?: string,
): Promise<void> {
  if (!(await allowNotifications())) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { href, lineId } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

/** Calls back for each tap on a notification, including the one that launched the app. */
export function onNoticeTapped(open: (href: string, lineId?: string) => void): () => void {
  const follow = (response: Notifications.NotificationResponse | null) => {
    const { href, lineId } = response?.notification.request.content.data ?? {};
    if (typeof href !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(href, typeof lineId === 'string' ? lineId : undefined);
  };
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
