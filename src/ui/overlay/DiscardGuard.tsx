import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { useDeferredSelection } from './useDeferredSelection';
import { useDialog } from './useDialog';

/** While `isActive`, asks before the screen is left by any means. */
export function DiscardGuard({ isActive }: { readonly isActive: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { value: pendingAction, isOpen, openDialog, closeDialog } = useDialog<NavigationAction>();
  // Deferred, so that iOS does not remove a screen that is still presenting the dialog.
  const { selectValue, onClosed } = useDeferredSelection<NavigationAction>(
    (action) => navigation.dispatch(action),
    closeDialog,
  );
  usePreventRemove(isActive, ({ data }) => openDialog(data.action));

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t`Discard what you typed?`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      isDestructive
      onConfirm={() => pendingAction && selectValue(pendingAction)}
      onClose={closeDialog}
      onClosed={onClosed}
    />
  );
}
