import { createSyncScheduler } from '../syncScheduler';

test('a failed sync is retried until it succeeds', async () => {
  const attemptSync = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(false).mockResolvedValue(true);
  await createSyncScheduler(attemptSync).requestSync();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(attemptSync).toHaveBeenCalledTimes(3);
});

test('requests during a sync share one further sync', async () => {
  const attemptSync = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, true)));
  const { requestSync } = createSyncScheduler(attemptSync);
  requestSync();
  await jest.advanceTimersByTimeAsync(50);
  requestSync();
  requestSync();
  await jest.advanceTimersByTimeAsync(1000);
  expect(attemptSync).toHaveBeenCalledTimes(2);
});
