const REPORT_INTERVAL_MS = 200;

/** A task reports after every slice, and rendering that often would take longer than the task itself. */
export function throttleProgress(onProgress: (progress: number) => void): (progress: number) => void {
  let nextReportTime = Date.now() + REPORT_INTERVAL_MS;
  return (progress) => {
    if (Date.now() < nextReportTime) return;
    onProgress(progress);
    nextReportTime = Date.now() + REPORT_INTERVAL_MS;
  };
}
