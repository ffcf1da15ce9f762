import type { BuilderKind, Checksums } from '../../../core/builders';

/** One use of a builder, saved so that it can be reopened and changed. */
export interface BuilderRun {
  readonly id: string;
  readonly projectId: string;
  readonly kind: BuilderKind;
  readonly buildName: string;
  /** The file that received the entry commands. */
  readonly outputPath: string;
  readonly checksums: Checksums;
  readonly createdAt: number;
}

export interface LoadedRun extends BuilderRun {
  /** Unvalidated: another version of the app may have saved them. */
  readonly parameters: object;
}

/** The project attachment that holds a run's parameters. They can include a picture, too large for the store. */
export function getParametersFileName(runId: string): string {
  return `run-${runId}.json`;
}
