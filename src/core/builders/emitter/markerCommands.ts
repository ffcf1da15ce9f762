import type { BuildContext } from '../Builder';
import { getHelperFunction } from './createProgram';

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

export function getMarkerSelector(context: BuildContext): string {
  return `@e[type=armor_stand,name=${formatScopedName(context, 'marker')}]`;
}
