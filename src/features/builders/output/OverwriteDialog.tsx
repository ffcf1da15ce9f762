import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { getFunctionName } from '../../../core/pack/packPaths';
import { ConfirmDialog, Text } from '../../../ui';

export interface OverwriteDialogProps {
  readonly isOpen: boolean;
  readonly editedPaths: readonly string[];
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function OverwriteDialog({ editedPaths, ...dialogProps }: OverwriteDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t`Replace your edits?`}
      message={t`You changed this build’s commands by hand. To keep your edits, save to a new function instead.`}
      confirmLabel={t`Replace`}
      isDestructive
    >
      <Text variant="codeSmall">{editedPaths.map(getFunctionName).join('\n')}</Text>
    </ConfirmDialog>
  );
}
