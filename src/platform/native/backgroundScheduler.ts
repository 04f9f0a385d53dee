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

/** Android runs `task` instead of the scheduled one once the app is terminated. */
export function registerHeadlessTask(task: BackgroundTask): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}
