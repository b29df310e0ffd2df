import { createThrottledTask } from './throttledTask';

const INTERVAL_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('requests within the interval result in one more run', async () => {
  const run = jest.fn();
  const task = createThrottledTask(run, INTERVAL_MS);
  task.schedule();
  await jest.advanceTimersByTimeAsync(1);

  task.schedule();
  task.schedule();
  await jest.advanceTimersByTimeAsync(10 * INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(2);
});

test('a run does not start before the previous one ends', async () => {
  const run = jest.fn(() => new Promise(() => undefined));
  const task = createThrottledTask(run, INTERVAL_MS);
  task.schedule();
  await jest.advanceTimersByTimeAsync(1);

  task.schedule();
  await jest.advanceTimersByTimeAsync(10 * INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(1);
});

test('a failed run does not prevent the next', async () => {
  const run = jest.fn().mockRejectedValue(new Error('failure'));
  const task = createThrottledTask(run, INTERVAL_MS);
  task.schedule();
  await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  task.schedule();
  await jest.advanceTimersByTimeAsync(1);

  expect(run).toHaveBeenCalledTimes(2);
});
