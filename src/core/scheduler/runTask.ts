import type { AsyncTask, Task } from './task';

const SLICE_DURATION_MS = 10;

export interface RunTaskOptions {
  /** Usually an AbortSignal. */
  readonly signal?: { readonly aborted: boolean };
  /** Called at most once per slice, with a value in [0, 1]. */
  readonly onProgress?: (progress: number) => void;
}

export type TaskOutcome<Result> =
  { readonly kind: 'completed'; readonly result: Result } | { readonly kind: 'cancelled' };

/** Runs `task` in slices, releasing the thread between them. Cancellation runs the task's `finally` blocks. */
export async function runTask<Result>(
  task: Task<Result> | AsyncTask<Result>,
  { signal, onProgress }: RunTaskOptions = {},
): Promise<TaskOutcome<Result>> {
  let sliceDeadline = Date.now() + SLICE_DURATION_MS;
  let progress = 0;
  while (!signal?.aborted) {
    const pendingStep = task.next();
    const step = 'then' in pendingStep ? await pendingStep : pendingStep;
    if (step.done) return { kind: 'completed', result: step.value };
    progress = step.value ?? progress;
    if (Date.now() >= sliceDeadline) {
      onProgress?.(progress);
      await yieldToEventLoop();
      sliceDeadline = Date.now() + SLICE_DURATION_MS;
    }
  }
  await closeTask(task);
  return { kind: 'cancelled' };
}

/** Uses setTimeout because React Native runs setImmediate as a microtask, ahead of touch events. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function closeTask(task: Task<unknown> | AsyncTask<unknown>): Promise<void> {
  await task.return(undefined);
}
