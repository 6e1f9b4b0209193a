// The system's background fetch, every 15 minutes at best. `work` is () => Promise.
import BackgroundFetch from 'react-native-background-fetch';

const finishing = (work) => (taskId) => work().finally(() => BackgroundFetch.finish(taskId));

export const background = {
    // Resolves to whether it was scheduled; on iOS a person can turn background refresh off.
    schedule: (work) =>
        BackgroundFetch.configure(
            // No network is demanded, since Android may judge one by whether it reaches Google.
            { minimumFetchInterval: 15, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
            finishing(work),
            (taskId) => BackgroundFetch.finish(taskId),
        ).then(
            () => true,
            () => false,
        ),

    // Android runs this with no screen, after the app was closed.
    whenClosed: (work) =>
        BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
            timeout ? BackgroundFetch.finish(taskId) : finishing(work)(taskId),
        ),
};
