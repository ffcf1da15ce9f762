import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import {
  countExistingCommands,
  planBuildChanges,
  type Builder,
  type BuildProgram,
} from '../../../core/builders';
import { runTask, type Task } from '../../../core/scheduler';
import { useDialog, useTaskControl, useToast } from '../../../ui';
import { useProGate } from '../../purchases';
import type { OpenProject } from '../../storage';
import { describeComment } from './describeComment';
import type { OverwriteDialogProps } from './OverwriteDialog';
import type { BuildDestination } from './useBuildOutput';
import { useCommitBuild, type PlannedBuild } from './useCommitBuild';

interface BuildSaver<Parameters> {
  readonly saveBuild: (parameters: Parameters, destination: BuildDestination) => void;
  readonly isSaving: boolean;
  /** Defined while the commands are generated. Writing them cannot be cancelled. */
  readonly generation: { readonly progress: number; readonly onCancel: () => void } | undefined;
  /** What to preview, once the build is in the pack. */
  readonly savedFunction: string | undefined;
  readonly overwriteDialog: OverwriteDialogProps;
}

/** Generates the build for its destination and writes it, after asking if that would discard the user's edits. */
export function useSaveBuild<Parameters extends FieldValues>(
  project: OpenProject,
  builder: Builder<Parameters>,
): BuildSaver<Parameters> {
  const { t, i18n } = useLingui();
  const showToast = useToast();
  const { requestPro } = useProGate();
  const { progress, createTaskOptions, cancelTask } = useTaskControl();
  const dialog = useDialog<PlannedBuild>();
  const commit = useCommitBuild(project);
  const planning = useMutation({ mutationFn: planBuild, throwOnError: true });

  function* generateProgram(parameters: Parameters, destination: BuildDestination): Task<BuildProgram> {
    return yield* builder.generateProgram(parameters, {
      buildName: destination.buildName,
      namespace: destination.namespace,
      existingCommandCount: yield* countExistingCommands(project.source, destination),
      describeComment: (comment) => i18n._(describeComment(comment)),
    });
  }

  async function planBuild({
    parameters,
    destination,
  }: {
    parameters: Parameters;
    destination: BuildDestination;
  }): Promise<void> {
    if (!(await requestPro('builders'))) return;
    const outcome = await runTask(generateProgram(parameters, destination), createTaskOptions());
    if (outcome.kind === 'cancelled') return;

    const plan = planBuildChanges(project, outcome.result, destination);
    if (plan.kind === 'invalidFile') {
      const { path } = plan;
      showToast({
        tone: 'error',
        message: t`This build needs ${path}, but that file has a mistake. Fix it first.`,
      });
      return;
    }
    const build = { kind: builder.kind, parameters, destination, plan };
    if (plan.editedPaths.length > 0) dialog.openDialog(build);
    else commit.mutate(build);
  }

  function confirmOverwrite(): void {
    dialog.closeDialog();
    if (dialog.value) commit.mutate(dialog.value);
  }

  return {
    saveBuild: (parameters, destination) => planning.mutate({ parameters, destination }),
    isSaving: planning.isPending || commit.isPending || commit.isSuccess,
    generation: planning.isPending && progress > 0 ? { progress, onCancel: cancelTask } : undefined,
    savedFunction: commit.data,
    overwriteDialog: {
      isOpen: dialog.isOpen,
      editedPaths: dialog.value?.plan.editedPaths ?? [],
      onConfirm: confirmOverwrite,
      onClose: dialog.closeDialog,
    },
  };
}
