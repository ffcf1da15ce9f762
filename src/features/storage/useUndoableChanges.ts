import { useLingui } from '@lingui/react/macro';
import type { FileChange } from '../../core/pack/packFiles';
import { useToast } from '../../ui';
import { applyUndoableChanges } from './applyUndoableChanges';
import type { OpenProject } from './OpenProject';

/** Returns a function that applies changes and shows `message` with an Undo button. */
export function useUndoableChanges(
  project: OpenProject,
): (changes: readonly FileChange[], message: string) => void {
  const { t } = useLingui();
  const showToast = useToast();
  return (changes, message) => {
    const undoChanges = applyUndoableChanges(project, changes);
    const onPress = (): void => {
      if (!undoChanges())
        showToast({
          tone: 'warning',
          message: t`That can’t be undone, because the files have changed since.`,
        });
    };
    showToast({ message, action: { label: t`Undo`, onPress } });
  };
}
