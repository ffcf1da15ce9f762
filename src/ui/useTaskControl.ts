import { useCallback, useEffect, useRef, useState } from 'react';
import type { RunTaskOptions } from '../core/scheduler';
import { throttleProgress } from './throttleProgress';

export interface TaskControl {
  readonly progress: number;
  /** Call once per run: it resets the progress and the cancellation. */
  readonly createTaskOptions: () => Required<RunTaskOptions>;
  readonly cancelTask: () => void;
}

/** Progress and cancellation for a task that the user starts. Leaving the screen cancels it. */
export function useTaskControl(): TaskControl {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  function createTaskOptions(): Required<RunTaskOptions> {
    controllerRef.current = new AbortController();
    setProgress(0);
    return { signal: controllerRef.current.signal, onProgress: throttleProgress(setProgress) };
  }

  return { progress, createTaskOptions, cancelTask };
}
