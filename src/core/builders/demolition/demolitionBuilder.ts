import { MAX_WORLD_Y, TICKS_PER_SECOND } from '../../catalog/gameLimits';
import { createBox } from '../../geometry/box';
import type { Task } from '../../scheduler';
import type { BuildContext, Builder, BuildProgram } from '../Builder';
import { CLEAN_UP_HELPER, createAnchoredProgram } from '../emitter/createAnchoredProgram';
import { getHelperFunction, type ProgramLine } from '../emitter/createProgram';
import { formatPosition } from '../emitter/formatOperation';
import {
  formatBarrierRemoval,
  formatCall,
  formatMarkerCall,
  formatScopedName,
  formatScoreCondition,
  getBarrierTag,
  getObjective,
} from '../emitter/markerCommands';
import { demolitionSchema, type DemolitionParameters } from './demolitionParameters';
import { listCharges } from './listCharges';

/** Covers the 80 ticks of summoned TNT and the up to 40 of the TNT that it ignites. */
export const BLAST_TICK_COUNT = 140;
/** Out of reach of an explosion at the build limit. */
const MARKER_SAFE_Y = MAX_WORLD_Y + 20;

/** A tag of the marker. It has neither until the chunks are loaded and the TNT is placed. */
type FuseState = 'armed' | 'detonated';

export const demolitionBuilder: Builder<DemolitionParameters> = {
  kind: 'demolition',
  schema: demolitionSchema,
  defaultParameters: {
    from: { x: -12, y: -1, z: -4 },
    to: { x: -4, y: 4, z: 4 },
    spacing: 3,
    fuseTicks: 200,
  },
  generateProgram: generateDemolition,
};

function* generateDemolition(parameters: DemolitionParameters, context: BuildContext): Task<BuildProgram> {
  const positions = listCharges(parameters).map(formatPosition);
  yield;

  // A short fuse can run out before distant chunks are loaded. Detonation then waits for the TNT.
  const detonateWhenDue = formatStateTransition(context, {
    state: 'armed',
    maxScore: 0,
    helperName: 'detonate',
  });
  return createAnchoredProgram(
    {
      bounds: createBox(parameters.from, parameters.to),
      entryLines: [
        { code: 'demolition', defuseFunction: getHelperFunction(context, 'defuse') },
        formatCall(context, 'defuse'),
      ],
      initialScore: parameters.fuseTicks,
      startLines: [
        { code: 'charges' },
        ...positions.map((position) => `setblock ${position} tnt`),
        `tag @s add ${formatScopedName(context, 'armed')}`,
        detonateWhenDue,
      ],
      stepLines: [
        { code: 'fuse' },
        ...listCountdownCommands(parameters.fuseTicks, context),
        `scoreboard players remove @s ${getObjective(context)} 1`,
        detonateWhenDue,
        formatStateTransition(context, {
          state: 'detonated',
          maxScore: -BLAST_TICK_COUNT,
          helperName: CLEAN_UP_HELPER,
        }),
      ],
      helperLines: {
        detonate: listDetonationLines(positions, context),
        defuse: [{ code: 'defuse' }, formatMarkerCall(context, 'disarm')],
        disarm: [
          `execute ${formatStateCondition(context, 'armed')} run ${formatCall(context, 'remove_tnt')}`,
          formatCall(context, CLEAN_UP_HELPER),
        ],
        remove_tnt: positions.map(
          (position) => `execute if block ${position} tnt run setblock ${position} air`,
        ),
      },
      tickCount: 0,
    },
    context,
  );
}

/** Shows each remaining whole second in the action bar. */
function listCountdownCommands(fuseTicks: number, context: BuildContext): string[] {
  const secondCount = Math.floor(fuseTicks / TICKS_PER_SECOND);
  return Array.from({ length: secondCount }, (_, index) => secondCount - index).map((seconds) =>
    formatScoreCondition(context, seconds * TICKS_PER_SECOND, `title @a actionbar ${seconds}`),
  );
}

/** Summoned TNT always burns for 80 ticks, whereas an end crystal explodes at once. The TNT is the fallback. */
function listDetonationLines(positions: readonly string[], context: BuildContext): ProgramLine[] {
  return [
    { code: 'detonate' },
    ...positions.map((position) => `summon ender_crystal ${position} 0 0 minecraft:crystal_explode`),
    ...positions.map((position) => `summon tnt ${position}`),
    // Entities freeze outside ticking chunks, so the marker must survive the blast and remove the areas afterwards.
    `tag @s remove ${formatScopedName(context, 'armed')}`,
    `tag @s add ${formatScopedName(context, 'detonated')}`,
    `scoreboard players set @s ${getObjective(context)} 0`,
    formatBarrierRemoval(context),
    `tag @s remove ${getBarrierTag(context)}`,
    `tp @s ~ ${MARKER_SAFE_Y} ~`,
  ];
}

/** Calls `helperName` when the marker is in `state` and its score is at most `maxScore`. */
function formatStateTransition(
  context: BuildContext,
  { state, maxScore, helperName }: { state: FuseState; maxScore: number; helperName: string },
): string {
  const scoreCondition = `if score @s ${getObjective(context)} matches ..${maxScore}`;
  return `execute ${formatStateCondition(context, state)} ${scoreCondition} run ${formatCall(context, helperName)}`;
}

function formatStateCondition(context: BuildContext, state: FuseState): string {
  return `if entity @s[tag=${formatScopedName(context, state)}]`;
}
