import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either OS accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

function finishTask(taskId: string): void {
  BackgroundFetch.finish(taskId);
}

/** Call at module scope of the entry file: Android runs `task` without rendering the app. */
export async function registerBackgroundFetch(
  task: () => Promise<void>,
): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    await task().catch(error => console.warn('Background fetch failed', error));
    finishTask(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // `configure` rejects when the user has turned off Background App Refresh on iOS.
  if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      runTask,
      finishTask,
    );
  }
}
