import { useEffect, useState } from 'react';

const SLOW_TASK_MS = 300;

/** True once `isRunning` has lasted for SLOW_TASK_MS, so that a quick task does not flash an indicator. */
export function useIsSlow(isRunning: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_TASK_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isRunning]);
  return isRunning && isSlow;
}
