import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundTask } from './backgroundTask.js';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function executeDefinedTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

describe('registerBackgroundTask', () => {
  it('registers the defined task with the shortest interval that Android allows', async () => {
    await registerBackgroundTask(jest.fn());

    const [taskName] = defineTask.mock.lastCall;
    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
  });

  it('reports success after runTask resolves', async () => {
    const runTask = jest.fn().mockResolvedValue();
    await registerBackgroundTask(runTask);

    expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Success);
    expect(runTask).toHaveBeenCalledTimes(1);
  });

  it('reports failure when runTask rejects', async () => {
    await registerBackgroundTask(jest.fn().mockRejectedValue(new Error('Network Error')));

    expect(await executeDefinedTask()).toBe(BackgroundTaskResult.Failed);
  });
});
