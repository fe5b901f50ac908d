import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { i18n } from '@/i18n';
import { AppState, Platform } from 'react-native';
import type { Notice } from './notice';
import { obtainPermission } from './permission';

const CHANNEL = 'updates';
const inTurn = pLimit(1);

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks the system's permission, if it can still be given. Call it when the need is plain. */
export async function allowNotifications(): Promise<boolean> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('shell:push.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { getPermissionsAsync: read, requestPermissionsAsync: request } = Notifications;
  // Android counts a question that it could not put, to an app out of sight, as refused.
  const ask = AppState.currentState === 'active' ? request : read;
  return (await inTurn(() => obtainPermission(read, ask))).granted;
}

export async function showNotice(
  { id, title, body, screen }: Notice,
  lineId?: string,
): Promise<void> {
  if (!(await allowNotifications())) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { href: screen, lineId } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export const clearNotices = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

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
