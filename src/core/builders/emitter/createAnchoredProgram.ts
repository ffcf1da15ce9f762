import type { Box } from '../../geometry/box';
import type { BuildContext, BuildProgram } from '../Builder';
import { isWithinSimulationDistance, planTickingAreas } from './chunkLoading';
import { createProgram, getHelperFunction, type ProgramLine } from './createProgram';
import { formatBox } from './formatOperation';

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

/** Returns the command that runs a helper as the marker, at its position. Without a marker it does nothing. */
export function formatMarkerCall(context: BuildContext, helperName: string): string {
  return `execute as ${getMarkerSelector(context)} at @s run ${formatCall(context, helperName)}`;
}

/** Must run as the marker. It spares a block that has replaced the barrier, or onto which the marker was moved. */
export function formatBarrierRemoval(context: BuildContext): string {
  return `execute if entity @s[tag=${getBarrierTag(context)}] if block ~ ~-1 ~ barrier run setblock ~ ~-1 ~ air`;
}

export function formatCall(context: BuildContext, helperName: string): string {
  return `function ${getHelperFunction(context, helperName)}`;
}

/** Makes `command` conditional on the marker's score being in `range`, such as `3` or `..0`. */
export function formatScoreCondition(context: BuildContext, range: number | string, command: string): string {
  return `execute if score @s ${getObjective(context)} matches ${range} run ${command}`;
}

export function getObjective(context: BuildContext): string {
  return formatScopedName(context, 'ticks');
}

/** Returns a name that no other build uses. It is quoted, because a namespace may start with a digit. */
export function formatScopedName({ namespace, buildName }: BuildContext, suffix: string): string {
  const segments = buildName.split('/');
  if (segments[0] !== namespace) segments.unshift(namespace);
  return JSON.stringify([...segments, suffix].join('.'));
}

/** The marker has this tag while it stands on a barrier of its own. */
export function getBarrierTag(context: BuildContext): string {
  return formatScopedName(context, 'barrier');
}

function getMarkerSelector(context: BuildContext): string {
  return `@e[type=armor_stand,name=${formatScopedName(context, 'marker')}]`;
}
