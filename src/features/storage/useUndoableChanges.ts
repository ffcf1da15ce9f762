import type { FileChange } from '../../core/pack/packFiles';
import { applyUndoableChanges } from './applyUndoableChanges';
import type { OpenProject } from './OpenProject';
import { useUndoToast } from './useUndoToast';

/** Returns a function that applies changes and shows `message` with an Undo button. */
export function useUndoableChanges(
  project: OpenProject,
): (changes: readonly FileChange[], message: string, onUndone?: () => void) => void {
  const showUndoToast = useUndoToast();
  return (changes, message, onUndone) => {
    const undoChanges = applyUndoableChanges(project, changes);
    showUndoToast(message, () => {
      const isUndone = undoChanges();
      if (isUndone) onUndone?.();
      return isUndone;
    });
  };
}
