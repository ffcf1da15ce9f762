import type { PackDiagnostic } from '../language';
import { listAncestorPaths } from '../paths/relativePaths';

export interface ProblemSummary {
  readonly problemCount: number;
  readonly hasError: boolean;
}

/** Summarizes the diagnostics of each file, and of all the files below each directory. */
export function summarizeProblems(diagnostics: readonly PackDiagnostic[]): Map<string, ProblemSummary> {
  const summaries = new Map<string, ProblemSummary>();

  function addSummary(path: string, addition: ProblemSummary): void {
    const { problemCount = 0, hasError = false } = summaries.get(path) ?? {};
    summaries.set(path, {
      problemCount: problemCount + addition.problemCount,
      hasError: hasError || addition.hasError,
    });
  }

  for (const { path, severity } of diagnostics)
    addSummary(path, { problemCount: 1, hasError: severity === 'error' });
  for (const [filePath, summary] of [...summaries]) {
    for (const directoryPath of listAncestorPaths(filePath)) addSummary(directoryPath, summary);
  }
  return summaries;
}
