import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useAppStore } from '../../../store';
import { ConfirmDialog, Notice } from '../../../ui';
import { useProjectRepository } from '../../storage';
import type { Lab } from '../content/Lab';
import { clearLabPack } from '../lab/labPack';

interface RestartDialogProps {
  readonly lab: Lab;
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onRestarted?: () => void;
}

export function RestartDialog({ lab, isOpen, onClose, onRestarted }: RestartDialogProps): ReactNode {
  const { t } = useLingui();
  const store = useAppStore();
  const repository = useProjectRepository();
  const restart = useMutation({
    mutationFn: () => clearLabPack(repository, lab),
    onSuccess: () => {
      store.delRow('labProgress', lab.id);
      onClose();
      onRestarted?.();
    },
  });
  const title = t(lab.title);
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t`Start “${title}” again?`}
      message={t`This erases your code and your progress in it.`}
      confirmLabel={t`Start again`}
      isDestructive
      isBusy={restart.isPending}
      onConfirm={() => restart.mutate()}
      onClose={onClose}
    >
      {restart.isError && <Notice tone="error">{t`Couldn’t open this pack`}</Notice>}
    </ConfirmDialog>
  );
}
