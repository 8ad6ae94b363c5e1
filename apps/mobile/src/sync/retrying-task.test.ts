import pLimit from 'p-limit';

import { createRetryingTask } from './retrying-task';

function createTask(operation) {
  const abortController = new AbortController();
  const requestAttempt = createRetryingTask({
    operation,
    runExclusive: pLimit(1),
    onSettled: jest.fn(),
    signal: abortController.signal,
  });
  return { requestAttempt, abortController };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('requests that arrive during an attempt share one more attempt', async () => {
  const operation = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const { requestAttempt } = createTask(operation);
  requestAttempt();
  await jest.advanceTimersByTimeAsync(50);

  requestAttempt();
  requestAttempt();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(2);
});

test('the delay between failed attempts grows', async () => {
  const attemptTimesMs = [];
  const { requestAttempt, abortController } = createTask(async () => {
    attemptTimesMs.push(Date.now());
    throw new Error('Network Error');
  });

  await requestAttempt();
  await jest.advanceTimersByTimeAsync(60_000);
  abortController.abort();

  expect(attemptTimesMs[1] - attemptTimesMs[0]).toBeLessThanOrEqual(1_000);
  expect(attemptTimesMs[5] - attemptTimesMs[4]).toBeGreaterThanOrEqual(8_000);
});

test('aborting cancels the scheduled retry', async () => {
  const operation = jest.fn().mockRejectedValue(new Error('Network Error'));
  const { requestAttempt, abortController } = createTask(operation);
  await requestAttempt();

  abortController.abort();
  await jest.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});
