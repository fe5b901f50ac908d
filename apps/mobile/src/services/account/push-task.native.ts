// Imported by the entry file: the system may start the app for this task alone, with no screen.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { accessToken, outbox } from '../backend/api';
import { boot } from './boot';
import { inBackground, reportUnexpected } from '../backend/errors';
import { catchUpOnPushes } from '../backend/push';

const TASK = 'catch-up';

TaskManager.defineTask(TASK, async () => {
  try {
    await boot();
    if (accessToken()) await Promise.all([catchUpOnPushes(), outbox.flush()]);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    reportUnexpected(error, 'background catch-up');
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

inBackground(BackgroundTask.registerTaskAsync(TASK, { minimumInterval: 15 }), 'register task');
