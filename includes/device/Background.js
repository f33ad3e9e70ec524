import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { readResponse } from './Notifier';

const REFRESH_TASK = 'roster-refresh';
const RESPONSE_TASK = 'alarm-response';
const REFRESH_MINUTES = 60;

/** Call at module scope: the system runs these tasks with no screen, even after the app was killed. */
export function registerBackgroundWork({ refreshInBackground, handleResponse }) {
  TaskManager.defineTask(REFRESH_TASK, async () => {
    await refreshInBackground();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  const registrations = [
    BackgroundTask.registerTaskAsync(REFRESH_TASK, { minimumInterval: REFRESH_MINUTES })
  ];

  if (Platform.OS === 'android') {
    TaskManager.defineTask(RESPONSE_TASK, async ({ data }) => {
      if (data?.actionIdentifier) await handleResponse(readResponse(data));
    });
    registrations.push(Notifications.registerTaskAsync(RESPONSE_TASK));
  }
  // A phone may forbid background work. The alarms that are set do not depend on it.
  return Promise.allSettled(registrations);
}
