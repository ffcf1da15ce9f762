import { getPercentile } from '../../bench/getPercentile';

/** Times one run, or with `runCount`, the median of that many runs after one warm-up. */
export function measureRuns<Result>(
  operation: () => Result,
  runCount?: number,
): { result: Result; elapsedMs: number } {
  const firstRun = measureRun(operation);
  if (runCount === undefined) return firstRun;
  const durationsMs = Array.from({ length: runCount }, () => measureRun(operation).elapsedMs);
  return { result: firstRun.result, elapsedMs: getPercentile(durationsMs, 50) };
}

function measureRun<Result>(operation: () => Result): { result: Result; elapsedMs: number } {
  const startTime = performance.now();
  const result = operation();
  return { result, elapsedMs: performance.now() - startTime };
}
