import { useMemo } from 'react';
import {
  createProgramSource,
  type BuildContext,
  type Builder,
  type BuildProgram,
} from '../../../core/builders';
import type { Box } from '../../../core/geometry/box';
import { scaleProgress, type Task } from '../../../core/scheduler';
import { simulateFunction, type SimulationResult, type StartingScene } from '../../../core/simulator';
import { useTaskWithProgress, type TaskState } from '../../../ui';

/** What a builder shows around its output. */
export interface PreviewAdditions {
  readonly scene?: StartingScene;
  readonly highlightedBoxes?: readonly Box[];
  /** The blocks that the build places. Defaults to all blocks in view. */
  readonly blockCount?: number;
}

export interface PreviewContent extends PreviewAdditions {
  readonly program: BuildProgram;
  readonly result: SimulationResult;
  readonly blockCount: number;
}

const PREVIEW_CONTEXT: BuildContext = { buildName: 'preview', namespace: 'preview' };

/** Runs the builder's real output in the simulator, so that the preview shows what the commands do. */
export function useBuildPreview<Parameters>(
  builder: Builder<Parameters>,
  parameters: Parameters | undefined,
  getAdditions?: (parameters: Parameters) => PreviewAdditions,
): TaskState<PreviewContent> {
  const createTask = useMemo(
    () => (parameters ? () => simulateBuild(builder, parameters, getAdditions?.(parameters)) : undefined),
    [builder, parameters, getAdditions],
  );
  return useTaskWithProgress(createTask);
}

function* simulateBuild<Parameters>(
  builder: Builder<Parameters>,
  parameters: Parameters,
  additions: PreviewAdditions = {},
): Task<PreviewContent> {
  const entryFunction = PREVIEW_CONTEXT.buildName;
  const program = yield* scaleProgress(builder.generateProgram(parameters, PREVIEW_CONTEXT), 0, 0.5);
  const options = { entryFunction, tickCount: program.tickCount, scene: additions.scene };
  const result = yield* scaleProgress(
    simulateFunction(createProgramSource(program, entryFunction), options),
    0.5,
    1,
  );
  return {
    ...additions,
    program,
    // The only other entity is the marker, which is invisible in the game.
    result: { ...result, entities: [result.player] },
    blockCount: additions.blockCount ?? result.world.blockCount,
  };
}
