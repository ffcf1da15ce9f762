import type { Box } from '../../geometry/box';
import type { BuildContext, BuildProgram } from '../Builder';
import { isWithinSimulationDistance, planTickingAreas } from './chunkLoading';
import { createProgram, getHelperFunction, type ProgramLine } from './createProgram';
import { formatBox } from './formatOperation';
import {
  formatBarrierRemoval,
  formatMarkerCall,
  formatScopedName,
  getBarrierTag,
  getMarkerSelector,
  getObjective,
} from './markerCommands';

export const TICK_HELPER = 'tick';
/** Removes the marker, its objective and the ticking areas. It must run as the marker. */
export const CLEAN_UP_HELPER = 'clean_up';

const INVISIBILITY_SECONDS = 3600;

export interface AnchoredWork {
  /** Everything that the work affects. */
  readonly bounds: Box;
  /** Run by the player before the marker is summoned. They must end an earlier, unfinished run. */
  readonly entryLines: readonly ProgramLine[];
  readonly initialScore: number;
  /** Run once as the marker, when `bounds` is loaded. */
  readonly startLines: readonly ProgramLine[];
  /** Run as the marker on every tick, until one of them calls CLEAN_UP_HELPER. */
  readonly stepLines: readonly ProgramLine[];
  readonly helperLines: Readonly<Record<string, readonly ProgramLine[]>>;
  /** The ticks after `startLines` until every block is placed. */
  readonly tickCount: number;
}

/**
 * Creates a program that continues over several ticks. Functions in tick.json run at 0,0,0, so an armour stand,
 * the marker, records where the player ran the entry function. Its score is the program's counter.
 */
export function createAnchoredProgram(work: AnchoredWork, context: BuildContext): BuildProgram {
  const marker = getMarkerSelector(context);
  const objective = getObjective(context);
  const areas = planTickingAreas(work.bounds).map((box, index) => ({
    box,
    name: formatScopedName(context, `area_${index + 1}`),
  }));
  const removeAreaCommands = areas.map(({ name }) => `tickingarea remove ${name}`);
  const isLoaded = isWithinSimulationDistance(work.bounds);
  const startCommand = formatMarkerCall(context, 'start');
  const scheduleCommand = `schedule on_area_loaded add ${formatBox(work.bounds)} ${getHelperFunction(context, 'loaded')}`;

  const entryLines: ProgramLine[] = [
    ...work.entryLines,
    { code: 'marker' },
    `execute align xz run summon armor_stand ${formatScopedName(context, 'marker')} ~0.5 ~ ~0.5`,
    `effect ${marker} invisibility ${INVISIBILITY_SECONDS} 0 true`,
    // Armour stands fall, so the marker of a flying player stands on a temporary barrier.
    `execute if block ~ ~-1 ~ air run tag ${marker} add ${getBarrierTag(context)}`,
    'setblock ~ ~-1 ~ barrier keep',
    `scoreboard objectives add ${objective} dummy`,
    `scoreboard players set ${marker} ${objective} ${work.initialScore}`,
    { code: 'loadChunks' },
    // A marker that was killed leaves its areas behind, and the game refuses a second area of the same name.
    ...removeAreaCommands,
    ...areas.map(({ box, name }) => `tickingarea add ${formatBox(box)} ${name}`),
    isLoaded ? startCommand : scheduleCommand,
  ];
  const cleanUpLines: ProgramLine[] = [
    { code: 'cleanUp' },
    formatBarrierRemoval(context),
    ...removeAreaCommands,
    `scoreboard objectives remove ${objective}`,
    'kill @s',
  ];
  const helperLines = {
    ...work.helperLines,
    ...(!isLoaded && { loaded: [startCommand] }),
    start: work.startLines,
    // A teleport resets the marker's velocity, which keeps water from moving it.
    step: ['tp @s ~ ~ ~', ...work.stepLines],
    [TICK_HELPER]: [formatMarkerCall(context, 'step')],
    [CLEAN_UP_HELPER]: cleanUpLines,
  };
  const tickFunction = getHelperFunction(context, TICK_HELPER);
  const tickCount = work.tickCount + (isLoaded ? 0 : 1);
  return createProgram({ entryLines, helperLines, tickFunction, tickCount }, context);
}
