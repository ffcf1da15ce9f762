import { useCallback, useState } from 'react';
import type { Task } from '../core/scheduler';
import { throttleProgress } from './throttleProgress';
import { useTaskResult } from './useTaskResult';

export interface TaskState<Result> {
  /** The last completed result. It stays available while a newer task runs. */
  readonly result: Result | undefined;
  readonly isRunning: boolean;
  /** In [0, 1]. Undefined unless the task has run for long enough to need an indicator. */
  readonly progress: number | undefined;
}

/** Adds throttled progress to `useTaskResult`. Without `createTask`, the result is undefined. */
export function useTaskWithProgress<Result>(createTask: (() => Task<Result>) | undefined): TaskState<Result> {
  const [progress, setProgress] = useState<number>();
  const createReportingTask = useCallback(() => reportProgress(createTask?.(), setProgress), [createTask]);
  const { result, isRunning } = useTaskResult(createReportingTask);
  return { result, isRunning, progress };
}

function* reportProgress<Result>(
  task: Task<Result> | undefined,
  onProgress: (progress: number | undefined) => void,
): Task<Result | undefined> {
  const onThrottledProgress = throttleProgress(onProgress);
  let progress = 0;
  let step = task?.next();
  while (step && !step.done) {
    progress = step.value ?? progress;
    onThrottledProgress(progress);
    yield;
    step = task?.next();
  }
  onProgress(undefined);
  return step?.value;
}
