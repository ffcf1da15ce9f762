/**
 * Long-running work, written as a generator. It yields at least every few milliseconds, either its
 * progress in [0, 1] or nothing. The scheduler decides at which yields to release the thread.
 */
export type Task<Result> = Generator<number | void, Result, void>;

/** A task that also awaits promises. */
export type AsyncTask<Result> = AsyncGenerator<number | void, Result, void>;

/** Runs `task` without releasing the thread. For scripts, tests and inputs known to be small. */
export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Delegates to `task` and maps its progress from [0, 1] to [startProgress, endProgress]. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  startProgress: number,
  endProgress: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield step.value === undefined ? undefined : startProgress + step.value * (endProgress - startProgress);
    step = task.next();
  }
  return step.value;
}

/** Like runTaskSync, for a task that awaits promises. */
export async function completeTask<Result>(task: AsyncTask<Result>): Promise<Result> {
  let step = await task.next();
  while (!step.done) step = await task.next();
  return step.value;
}
