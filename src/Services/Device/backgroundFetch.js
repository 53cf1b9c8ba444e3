import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that Android and iOS accept.
const FETCH_INTERVAL_MINUTES = 15;

// The operating system throttles an app that does not finish each task.
async function runTask(task, taskId) {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task failed: taskId=${taskId}`, error);
  }
  BackgroundFetch.finish(taskId);
}

/**
 * Registers the task that Android runs while the app is terminated. Call it
 * once, outside the React tree.
 * @param {() => Promise<void>} task
 */
export function registerHeadlessTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(task, taskId);
    }
  });
}

export const backgroundFetch = {
  /**
   * Runs `task` periodically, replacing any earlier task. Schedules nothing
   * when Background App Refresh is off on iOS.
   * @param {() => Promise<void>} task
   */
  async scheduleTask(task) {
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(task, taskId),
      timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
    );
  },
};
