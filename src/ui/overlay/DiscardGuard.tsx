import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { useDialog } from './useDialog';

/** While `isActive`, asks before the screen is left by any means. */
export function DiscardGuard({ isActive }: { readonly isActive: boolean }): ReactNode {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { value: pendingAction, isOpen, openDialog, closeDialog } = useDialog<NavigationAction>();
  const isConfirmedRef = useRef(false);
  usePreventRemove(isActive, ({ data }) => openDialog(data.action));

  function confirmDiscard(): void {
    isConfirmedRef.current = true;
    closeDialog();
  }

  // Waits for the dialog to close, so that iOS does not remove a screen that is still presenting it.
  function leaveIfConfirmed(): void {
    if (isConfirmedRef.current && pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t`Discard what you typed?`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      isDestructive
      onConfirm={confirmDiscard}
      onClose={closeDialog}
      onClosed={leaveIfConfirmed}
    />
  );
}
