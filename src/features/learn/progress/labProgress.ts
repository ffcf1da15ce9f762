import type { StoreRow } from '../../../store';
import type { LabSummary } from '../content/Lab';

export type LabProgress = Readonly<StoreRow<'labProgress'>>;

/** By Lab id. A Lab without an entry has not been started. */
export type ProgressTable = Readonly<Record<string, LabProgress>>;

export const INITIAL_PROGRESS: LabProgress = {
  state: 'notStarted',
  stepIndex: 0,
  passedStepCount: 0,
  hintsUsed: 0,
  fixed: false,
  fixedStepIndexes: [],
  updatedAt: 0,
};

export type ProgressEvent =
  | { readonly kind: 'hintShown' }
  | { readonly kind: 'stepOpened' | 'stepPassed' | 'stepFixed'; readonly stepIndex: number };

export function applyProgressEvent(
  lab: LabSummary,
  progress: LabProgress,
  event: ProgressEvent,
): LabProgress {
  const newProgress = { ...progress, ...getChangedCells(progress, event), updatedAt: Date.now() };
  return {
    ...newProgress,
    state: newProgress.passedStepCount >= lab.stepCount ? 'completed' : 'inProgress',
  };
}

function getChangedCells(progress: LabProgress, event: ProgressEvent): Partial<LabProgress> {
  switch (event.kind) {
    case 'hintShown':
      return { hintsUsed: progress.hintsUsed + 1 };
    case 'stepOpened':
      return { stepIndex: event.stepIndex };
    case 'stepPassed':
      return { passedStepCount: Math.max(progress.passedStepCount, event.stepIndex + 1) };
    case 'stepFixed':
      return { fixed: true, fixedStepIndexes: [...new Set([...progress.fixedStepIndexes, event.stepIndex])] };
  }
}

/** Keeps `stepIndex` in range, in case an update of the app shortened the Lab. */
export function getProgress(table: ProgressTable, lab: LabSummary): LabProgress {
  const progress = table[lab.id] ?? INITIAL_PROGRESS;
  return { ...progress, stepIndex: Math.min(progress.stepIndex, lab.stepCount - 1) };
}

export function countCompletedLabs(table: ProgressTable, labs: readonly LabSummary[]): number {
  return labs.filter((lab) => getProgress(table, lab).state === 'completed').length;
}

/** Returns the first unfinished Lab, counting from the one that was worked on last. */
export function findNextLab<Entry extends LabSummary>(
  table: ProgressTable,
  labs: readonly Entry[],
): Entry | undefined {
  const updateTimes = labs.map((lab) => getProgress(table, lab).updatedAt);
  const latestIndex = updateTimes.indexOf(Math.max(...updateTimes));
  return [...labs.slice(latestIndex), ...labs].find((lab) => getProgress(table, lab).state !== 'completed');
}
