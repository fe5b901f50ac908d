import pLimit from 'p-limit';
import BackgroundService from 'react-native-background-actions';
import { i18n } from '@/i18n';

const inTurn = pLimit(1);
const untilStopped = (): Promise<void> => new Promise(() => undefined);

// iOS ends an app that holds on past its half minute. The operation resumes with the app.
BackgroundService.on('expiration', () => void keepAwake(null));

/** Keeps the app's timers running in the background, under this title, until given null. */
export function keepAwake(title: string | null): Promise<void> {
  return inTurn(async () => {
    if (title === null) {
      if (BackgroundService.isRunning()) await BackgroundService.stop();
    } else if (BackgroundService.isRunning()) {
      await BackgroundService.updateNotification({ taskTitle: title });
    } else {
      await BackgroundService.start(untilStopped, {
        taskName: 'modem-operation',
        taskTitle: title,
        taskDesc: i18n.t('operations:background'),
        taskIcon: { name: 'ic_launcher', type: 'mipmap' },
        progressBar: { max: 1, value: 0, indeterminate: true },
        foregroundServiceType: ['connectedDevice'],
      });
    }
  });
}
