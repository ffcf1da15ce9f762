import { MAX_COMMANDS_PER_CALL } from '../../catalog/gameLimits';
import type { Box } from '../../geometry/box';
import type { Task } from '../../scheduler';
import type { Blueprint } from '../Blueprint';
import type { BuildComment } from '../BuildComment';
import type { BuildContext, BuildProgram } from '../Builder';
import { isWithinSimulationDistance } from './chunkLoading';
import { CLEAN_UP_HELPER, createAnchoredProgram } from './createAnchoredProgram';
import { createProgram, type ProgramLine } from './createProgram';
import { formatCall, formatMarkerCall, formatScoreCondition, getObjective } from './markerCommands';
import { orderSupportsFirst } from './orderSupportsFirst';
import { planStages } from './planStages';

/** The marker's score until the chunks are loaded. From then on it is the number of the current stage. */
const WAITING_SCORE = -1;

/** Emits one function where the game can run the blueprint in one call, and otherwise one stage per tick. */
export function* emitBlueprint({ heading, sections }: Blueprint, context: BuildContext): Task<BuildProgram> {
  const { stages, bounds, commandCount } = yield* planStages(yield* orderSupportsFirst(sections));
  const fitsOneCall = commandCount + (context.existingCommandCount ?? 0) < MAX_COMMANDS_PER_CALL;
  if (bounds === undefined || (fitsOneCall && isWithinSimulationDistance(bounds))) {
    return createProgram({ entryLines: [heading, ...stages.flat()] }, context);
  }
  return createStagedProgram(heading, stages, bounds, context);
}

function createStagedProgram(
  heading: BuildComment,
  stages: readonly ProgramLine[][],
  bounds: Box,
  context: BuildContext,
): BuildProgram {
  const objective = getObjective(context);
  const helperLines = Object.fromEntries(stages.map((lines, index) => [`stage_${index + 1}`, lines]));
  const stepLines: ProgramLine[] = [
    { code: 'stages' },
    formatScoreCondition(context, '0..', `scoreboard players add @s ${objective} 1`),
    ...Object.keys(helperLines).map((helperName, index) =>
      formatScoreCondition(context, index + 1, formatCall(context, helperName)),
    ),
    formatScoreCondition(context, `${stages.length}..`, formatCall(context, CLEAN_UP_HELPER)),
  ];
  return createAnchoredProgram(
    {
      bounds,
      entryLines: [heading, formatMarkerCall(context, CLEAN_UP_HELPER)],
      initialScore: WAITING_SCORE,
      startLines: [`scoreboard players set @s ${objective} 0`],
      stepLines,
      helperLines,
      tickCount: stages.length,
    },
    context,
  );
}
