import { TICKS_PER_SECOND } from '../../catalog/gameLimits';
import { createBox } from '../../geometry/box';
import type { Task } from '../../scheduler';
import type { BuildContext, Builder, BuildProgram } from '../Builder';
import {
  CLEAN_UP_HELPER,
  createAnchoredProgram,
  formatCall,
  formatMarkerCall,
  formatScopedName,
  formatScoreCondition,
  getObjective,
} from '../emitter/createAnchoredProgram';
import { getHelperFunction, type ProgramLine } from '../emitter/createProgram';
import { formatPosition } from '../emitter/formatOperation';
import { demolitionSchema, type DemolitionParameters } from './demolitionParameters';
import { listCharges } from './listCharges';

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
  const armedTag = formatScopedName(context, 'armed');
  const detonateWhenDue = `execute if entity @s[tag=${armedTag}] if score @s ${getObjective(context)} matches ..0 run ${formatCall(context, 'detonate')}`;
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
        `tag @s add ${armedTag}`,
        detonateWhenDue,
      ],
      stepLines: [
        { code: 'fuse' },
        ...listCountdownCommands(parameters.fuseTicks, context),
        `scoreboard players remove @s ${getObjective(context)} 1`,
        detonateWhenDue,
      ],
      helperLines: {
        detonate: listDetonationLines(positions, context),
        defuse: [{ code: 'defuse' }, formatMarkerCall(context, 'disarm')],
        disarm: [
          ...positions.map((position) => `execute if block ${position} tnt run setblock ${position} air`),
          formatCall(context, CLEAN_UP_HELPER),
        ],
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
    formatCall(context, CLEAN_UP_HELPER),
  ];
}
