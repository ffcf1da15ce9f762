import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ReactNode } from 'react';
import { createProgramSource, type BuildContext, type Builder } from '../../../core/builders';
import type { Box } from '../../../core/geometry/box';
import { scaleProgress, type Task } from '../../../core/scheduler';
import { simulate, type StartingScene, type SimulationResult } from '../../../core/simulator';
import { SceneView, useTaskWithProgress } from '../../preview';

/** What a builder shows around its output. */
export interface PreviewAdditions {
  readonly scene?: StartingScene;
  readonly highlightedBoxes?: readonly Box[];
  /** The blocks that the build places. Defaults to all blocks in view. */
  readonly blockCount?: number;
}

interface BuildPreviewProps<Parameters> {
  readonly builder: Builder<Parameters>;
  /** Until it is defined, only the sky shows. */
  readonly parameters: Parameters | undefined;
  readonly getAdditions?: (parameters: Parameters) => PreviewAdditions;
}

interface PreviewContent extends PreviewAdditions {
  readonly result: SimulationResult;
  readonly blockCount: number;
  readonly commandCount: number;
}

const PREVIEW_CONTEXT: BuildContext = { buildName: 'preview', namespace: 'preview' };

/** Runs the builder's real output in the simulator, so that the preview shows what the commands do. */
export function BuildPreview<Parameters>({
  builder,
  parameters,
  getAdditions,
}: BuildPreviewProps<Parameters>): ReactNode {
  const { t } = useLingui();
  const createTask = useMemo(
    () => (parameters ? () => simulateBuild(builder, parameters, getAdditions?.(parameters)) : undefined),
    [builder, parameters, getAdditions],
  );
  const { result: content, progress } = useTaskWithProgress(createTask);

  function describeCounts({ blockCount, commandCount }: PreviewContent): string {
    const blocks = t({ message: plural(blockCount, { one: '# block', other: '# blocks' }) });
    const commands = t({ message: plural(commandCount, { one: '# command', other: '# commands' }) });
    return `${blocks} · ${commands}`;
  }

  return (
    <SceneView
      result={content?.result}
      progress={progress}
      label={content && describeCounts(content)}
      highlightedBoxes={content?.highlightedBoxes}
      hasLayerSlider
    />
  );
}

function* simulateBuild<Parameters>(
  builder: Builder<Parameters>,
  parameters: Parameters,
  additions: PreviewAdditions = {},
): Task<PreviewContent> {
  const entryFunction = PREVIEW_CONTEXT.buildName;
  const program = yield* scaleProgress(builder.generateProgram(parameters, PREVIEW_CONTEXT), 0, 0.5);
  const options = { entryFunction, tickCount: program.tickCount, scene: additions.scene };
  const result = yield* scaleProgress(simulate(createProgramSource(program, entryFunction), options), 0.5, 1);
  return {
    ...additions,
    // The only other entity is the marker, which is invisible in the game.
    result: { ...result, entities: [result.player] },
    blockCount: additions.blockCount ?? result.world.blockCount,
    commandCount: program.commandCount,
  };
}
