import { useLingui } from '@lingui/react/macro';
import type { FieldValues } from 'react-hook-form';
import type { BuildChanges, BuilderKind } from '../../../core/builders';
import { getFunctionPath } from '../../../core/pack/packPaths';
import { useAppStore } from '../../../store';
import { playHaptic, useToast } from '../../../ui';
import { useProjectRepository, type OpenProject } from '../../storage';
import { useRecordEvent } from '../../telemetry';
import { useBuilderRuns } from '../runs/useBuilderRuns';
import type { BuildDestination } from './useBuildOutput';

export interface PlannedBuild {
  readonly kind: BuilderKind;
  readonly parameters: FieldValues;
  readonly destination: BuildDestination;
  readonly plan: BuildChanges;
  readonly tickCount: number;
}

export interface SavedFunction {
  readonly entryFunction: string;
  /** The ticks after which the build is complete. */
  readonly tickCount: number;
}

/** Returns a function that writes a planned build into the project and saves its run. */
export function useCommitBuild(project: OpenProject): (build: PlannedBuild) => Promise<SavedFunction> {
  const { t } = useLingui();
  const store = useAppStore();
  const runs = useBuilderRuns(project.id);
  const { createUuid } = useProjectRepository();
  const recordEvent = useRecordEvent();
  const showToast = useToast();

  return async ({ kind, parameters, destination: { buildName, functionName }, plan, tickCount }) => {
    const replacedRun = runs.find((run) => run.buildName === buildName);
    project.applyChanges(plan.changes);
    store.setRow('builderRuns', replacedRun?.id ?? createUuid(), {
      projectId: project.id,
      kind,
      parameters,
      buildName,
      outputPath: getFunctionPath(functionName),
      checksums: plan.checksums,
      createdAt: replacedRun?.createdAt ?? Date.now(),
    });
    recordEvent({ name: 'builder_run', kind });

    if (await project.flush()) {
      const command = `/function ${functionName}`;
      playHaptic('success');
      showToast({ tone: 'accent', message: t`In the game, type ${command}` });
    } else {
      showToast({
        tone: 'error',
        message: t`Your latest changes aren’t saved yet. Free up some space, then try again.`,
      });
    }
    return { entryFunction: functionName, tickCount };
  };
}
