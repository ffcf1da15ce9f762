import { useLingui } from '@lingui/react/macro';
import { useToast } from '../../ui';

/** Returns a function that shows `message` with an Undo button. `undoChanges` returns whether it could undo. */
export function useUndoToast(): (message: string, undoChanges: () => boolean) => void {
  const { t } = useLingui();
  const showToast = useToast();
  return (message, undoChanges) => {
    const onPress = (): void => {
      if (undoChanges()) return;
      showToast({ tone: 'warning', message: t`That can’t be undone, because the files have changed since.` });
    };
    showToast({ message, action: { label: t`Undo`, onPress } });
  };
}
