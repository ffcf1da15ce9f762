import { runTask, runTaskSync, scaleProgress } from '../../../src/core/scheduler';

function* createHalfwayTask() {
  yield 0.5;
  return 'result';
}

function* createEndlessTask(onClose = () => {}) {
  try {
    while (true) yield 0.25;
  } finally {
    onClose();
  }
}

function abortOnNextTimer() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  return controller.signal;
}

it('resolves with the result of a task', async () => {
  expect(await runTask(createHalfwayTask())).toEqual({ kind: 'completed', result: 'result' });
});

it('resolves with the result of an asynchronous task', async () => {
  async function* createTask() {
    yield;
    return await Promise.resolve(7);
  }
  expect(await runTask(createTask())).toEqual({ kind: 'completed', result: 7 });
});

it('releases the thread so that a timer can cancel the task', async () => {
  expect(await runTask(createEndlessTask(), { signal: abortOnNextTimer() })).toEqual({ kind: 'cancelled' });
});

it('runs the finally block of a cancelled task', async () => {
  const onClose = jest.fn();
  await runTask(createEndlessTask(onClose), { signal: abortOnNextTimer() });
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('reports progress between slices', async () => {
  const onProgress = jest.fn();
  await runTask(createEndlessTask(), { signal: abortOnNextTimer(), onProgress });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('runs a task synchronously', () => {
  expect(runTaskSync(createHalfwayTask())).toBe('result');
});

it('maps the progress of a subtask into a range', () => {
  expect([...scaleProgress(createHalfwayTask(), 0.5, 1)]).toEqual([0.75]);
});
