import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { runTask, type AsyncTask, type Task } from '../core/scheduler';

export interface TaskResultState<Result> {
  /** The last completed result. It stays while the next run is in progress. */
  readonly result: Result | undefined;
  /** True until `result` belongs to the current `createTask`. */
  readonly isRunning: boolean;
}

type TaskFactory<Result> = () => Task<Result> | AsyncTask<Result>;

/** Runs the memoized `createTask` in slices, `delayMs` after each change, and cancels the outdated run. */
export function useTaskResult<Result>(createTask: TaskFactory<Result>, delayMs = 0): TaskResultState<Result> {
  const { showBoundary } = useErrorBoundary();
  const [completedRun, setCompletedRun] = useState<{ createTask: TaskFactory<Result>; result: Result }>();

  useEffect(() => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      runTask(createTask(), { signal: controller.signal }).then((outcome) => {
        if (outcome.kind === 'completed' && !controller.signal.aborted)
          setCompletedRun({ createTask, result: outcome.result });
      }, showBoundary);
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [createTask, delayMs, showBoundary]);

  return { result: completedRun?.result, isRunning: completedRun?.createTask !== createTask };
}
