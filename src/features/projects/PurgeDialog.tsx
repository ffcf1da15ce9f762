import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../ui';
import type { Project } from '../storage';
import { useProjectActions } from './useProjectActions';

interface PurgeDialogProps {
  readonly isOpen: boolean;
  readonly project: Project;
  readonly onClose: () => void;
}

export function PurgeDialog({ isOpen, project, onClose }: PurgeDialogProps): ReactNode {
  const { t } = useLingui();
  const { purgeProject } = useProjectActions();
  const { name } = project;
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t`Delete “${name}”?`}
      message={t`You can’t undo this.`}
      confirmLabel={t`Delete forever`}
      isDestructive
      onConfirm={() => {
        onClose();
        void purgeProject(project);
      }}
      onClose={onClose}
    />
  );
}
