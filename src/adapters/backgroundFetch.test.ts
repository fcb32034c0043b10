import BackgroundFetch from 'react-native-background-fetch';
import {registerBackgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);
const task = jest.fn();

function runHeadlessTask({timeout}: {timeout: boolean}) {
  return library.registerHeadlessTask.mock.lastCall?.[0]({
    taskId: 'task-1',
    timeout,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  task.mockResolvedValue(undefined);
  jest
    .mocked<() => Promise<number>>(library.status)
    .mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

it('runs and finishes the task while the app is suspended', async () => {
  await registerBackgroundFetch(task);

  await library.configure.mock.lastCall?.[1]('task-1');

  expect(task).toHaveBeenCalledTimes(1);
  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('runs and finishes the task while the app is terminated', async () => {
  await registerBackgroundFetch(task);

  await runHeadlessTask({timeout: false});

  expect(task).toHaveBeenCalledTimes(1);
  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a task that rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  task.mockRejectedValue(new Error('Network Error'));
  await registerBackgroundFetch(task);

  await runHeadlessTask({timeout: false});

  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('finishes on a timeout event without running the task again', async () => {
  await registerBackgroundFetch(task);

  await runHeadlessTask({timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('task-1');
});

it('schedules nothing when Background App Refresh is off', async () => {
  jest
    .mocked<() => Promise<number>>(library.status)
    .mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await registerBackgroundFetch(task);

  expect(library.configure).not.toHaveBeenCalled();
});
