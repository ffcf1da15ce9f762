import { normalizeIdentifier } from '../../catalog';
import type { CommandNode } from '../../language/syntaxTree';
import { findPosition, findString, hasArgument, requireString } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { createRotationResolver } from '../execution/createRotationResolver';
import { MAX_ENTITY_COUNT } from '../previewLimits';
import { isWithinWorldBorder } from '../world/worldBounds';

export function runSummon(command: CommandNode, context: CommandContext): number {
  const { entities, tick } = context.simulation;
  const type = normalizeIdentifier(requireString(command, 'entity'));
  if (entities.living.size >= MAX_ENTITY_COUNT) return failCommand(context, { code: 'entityLimit' });

  const position = findPosition(command, 'position', context) ?? context.position;
  if (!isWithinWorldBorder(position)) return failCommand(context, { code: 'outsideWorld' });
  const getRotation = createRotationResolver(command, position, context);
  if (getRotation === undefined) return 0;
  entities.spawnEntity({
    type,
    name: findString(command, 'name') || undefined,
    position,
    rotation: getRotation(hasArgument(command, 'yaw') ? context.rotation : { yaw: 0, pitch: 0 }),
    dimension: context.dimension,
    spawnTick: tick,
    spawnEvent: findString(command, 'event'),
  });
  return 1;
}
