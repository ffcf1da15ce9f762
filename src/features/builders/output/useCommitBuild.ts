import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import type { BuildChanges, BuilderKind } from '../../../core/builders';
import { getFunctionPath } from '../../../core/pack/packPaths';
import { encodeJson } from '../../../services/files/jsonFiles';
import { useAppStore } from '../../../store';
import { playHaptic, useToast } from '../../../ui';
import { UNSAVED_CHANGES_MESSAGE, useProjectRepository, type OpenProject } from '../../storage';
import { useRecordEvent } from '../../telemetry';
import { getParametersFileName } from '../runs/BuilderRun';
import { useBuilderRuns } from '../runs/useBuilderRuns';
import type { BuildDestination } from './useBuildOutput';

export interface PlannedBuild {
  readonly kind: BuilderKind;
  readonly parameters: FieldValues;
  readonly destination: BuildDestination;
  readonly plan: BuildChanges;
}

/** Writes a planned build into the project and saves its run. The result is the function that starts the build. */
export function useCommitBuild(project: OpenProject): UseMutationResult<string, Error, PlannedBuild> {
  const { t } = useLingui();
  const store = useAppStore();
  const runs = useBuilderRuns(project.id);
  const repository = useProjectRepository();
  const recordEvent = useRecordEvent();
  const showToast = useToast();

  async function commitBuild({ kind, parameters, destination, plan }: PlannedBuild): Promise<string> {
    const { buildName, functionName } = destination;
    const { id = repository.createUuid(), createdAt = Date.now() } =
      runs.find((run) => run.buildName === buildName) ?? {};
    // This write comes first, so that a full disk leaves the pack unchanged and the form open.
    await repository.saveAttachment(project.id, getParametersFileName(id), encodeJson(parameters));

    project.applyChanges(plan.changes);
    const outputPath = getFunctionPath(functionName);
    store.setRow('builderRuns', id, {
      projectId: project.id,
      kind,
      buildName,
      outputPath,
      checksums: plan.checksums,
      createdAt,
    });
    recordEvent({ name: 'builder_run', kind });
    if (await project.flush()) reportSuccess(`/function ${functionName}`);
    else reportFailure();
    return functionName;
  }

  function reportSuccess(command: string): void {
    playHaptic('success');
    showToast({ tone: 'accent', message: t`In the game, type ${command}` });
  }

  function reportFailure(): void {
    showToast({ tone: 'error', message: t(UNSAVED_CHANGES_MESSAGE) });
  }

  return useMutation({ mutationFn: commitBuild, onError: reportFailure });
}
