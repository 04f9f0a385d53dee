import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../device';

type BackgroundTask = () => Promise<void>;

async function runTask(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } finally {
    // The system throttles an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundScheduler: BackgroundScheduler = {
  async schedule(task) {
    // `configure` rejects while iOS has Background App Refresh turned off.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      taskId => runTask(task, taskId),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** `task` runs when the system starts the process without mounting the app. */
export function registerHeadlessTask(task: BackgroundTask): void {
  if (Platform.OS === 'ios') {
    // iOS has no headless event. A mounted app replaces `task` with its own.
    void backgroundScheduler.schedule(task);
    return;
  }
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
