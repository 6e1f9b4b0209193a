import BackgroundFetch from 'react-native-background-fetch';
import { background } from '../../../src/device/background.js';

jest.mock('react-native-background-fetch', () => ({
    configure: jest.fn(async () => 2),
    registerHeadlessTask: jest.fn(),
    finish: jest.fn(),
}));

const work = jest.fn(async () => expect(BackgroundFetch.finish).not.toHaveBeenCalled());

beforeEach(() => jest.clearAllMocks());

test('a fetch outlives the app, and is finished after its work or when time runs out', async () => {
    await background.schedule(work);
    const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
    await onEvent('first');
    onTimeout('second');
    expect(config).toMatchObject({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true });
    expect(work).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish.mock.calls).toEqual([['first'], ['second']]);
});

test('the headless task does the same', async () => {
    background.whenClosed(work);
    const [task] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
    await task({ taskId: 'first', timeout: false });
    await task({ taskId: 'second', timeout: true });
    expect(work).toHaveBeenCalledTimes(1);
    expect(BackgroundFetch.finish.mock.calls).toEqual([['first'], ['second']]);
});
