import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmDialog, type DialogState } from '../../ui';
import type { Project } from '../storage';
import { useProjectActions } from './useProjectActions';

export function PurgeDialog({ dialog }: { readonly dialog: DialogState<Project> }): ReactNode {
  const { t } = useLingui();
  const { purgeProject } = useProjectActions();
  const { value: project, isOpen, closeDialog } = dialog;
  if (project === undefined) return null;

  const { name } = project;
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t`Delete “${name}”?`}
      message={t`You can’t undo this.`}
      confirmLabel={t`Delete forever`}
      isDestructive
      onConfirm={() => {
        closeDialog();
        void purgeProject(project);
      }}
      onClose={closeDialog}
    />
  );
}
