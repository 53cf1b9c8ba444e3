import BackgroundFetch from 'react-native-background-fetch';
import {
  backgroundFetch,
  registerHeadlessTask,
} from '../../../src/Services/Device/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

describe('scheduleTask', () => {
  async function scheduleTask(task = jest.fn()) {
    await backgroundFetch.scheduleTask(task);
    const [options, emitFetch, emitTimeout] =
      BackgroundFetch.configure.mock.lastCall;
    return {options, emitFetch, emitTimeout};
  }

  it('keeps the schedule after termination and reboot', async () => {
    const {options} = await scheduleTask();

    expect(options).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it('calls finish only after the task resolves', async () => {
    const {emitFetch} = await scheduleTask(async () => {});

    const fetchPromise = emitFetch('task-1');

    expect(BackgroundFetch.finish).not.toHaveBeenCalled();
    await fetchPromise;
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('calls finish when the task rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const {emitFetch} = await scheduleTask(() =>
      Promise.reject(new Error('timeout')),
    );

    await emitFetch('task-1');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('calls finish on a timeout event', async () => {
    const {emitTimeout} = await scheduleTask();

    emitTimeout('task-1');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('schedules nothing when background refresh is denied', async () => {
    BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

    await backgroundFetch.scheduleTask(jest.fn());

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });
});

describe('registerHeadlessTask', () => {
  it.each([
    {timeout: false, expectedRunCount: 1},
    {timeout: true, expectedRunCount: 0},
  ])(
    'finishes after $expectedRunCount runs when timeout=$timeout',
    async ({timeout, expectedRunCount}) => {
      const task = jest.fn();
      registerHeadlessTask(task);
      const [emitEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

      await emitEvent({taskId: 'task-1', timeout});

      expect(task).toHaveBeenCalledTimes(expectedRunCount);
      expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
    },
  );
});
