import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice, PromptDialog } from '../../ui';
import { DISK_FAILURE_MESSAGE, useProjectRepository, type Project } from '../storage';
import { createProjectNameSchema } from './projectName';

interface RenameDialogProps {
  readonly isOpen: boolean;
  readonly project: Project;
  readonly onClose: () => void;
}

export function RenameDialog({ isOpen, project, onClose }: RenameDialogProps): ReactNode {
  const { t, i18n } = useLingui();
  const repository = useProjectRepository();
  const mutation = useMutation({
    mutationFn: (name: string) => repository.renameProject(project.id, name),
    onSuccess: onClose,
  });

  function closeDialog(): void {
    mutation.reset();
    onClose();
  }

  return (
    <PromptDialog
      isOpen={isOpen}
      title={t`Rename`}
      label={t`Name`}
      initialValue={project.name}
      confirmLabel={t`Save`}
      isBusy={mutation.isPending}
      getError={(name) => createProjectNameSchema(i18n).safeParse(name).error?.issues[0]?.message}
      // An unchanged name must not replace the colour codes or translation key in the manifest.
      onSubmit={(name) => (name === project.name ? closeDialog() : mutation.mutate(name))}
      onClose={closeDialog}
    >
      {mutation.isError && <Notice tone="error">{t(DISK_FAILURE_MESSAGE)}</Notice>}
    </PromptDialog>
  );
}
