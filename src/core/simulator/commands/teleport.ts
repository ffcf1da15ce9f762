import { floorVector } from '../../geometry/vector';
import type { Vector3 } from '../../geometry/box';
import type { CommandNode } from '../../language/syntaxTree';
import type { Entity } from '../entities/Entity';
import { findBoolean, findPosition } from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { createRotationResolver } from '../execution/createRotationResolver';
import { requireSingleTarget, requireTargets } from '../selectors/targets';
import { isInsideWorld, isWithinWorldBorder } from '../world/worldBounds';
import { AIR } from '../world/World';

export function runTeleport(command: CommandNode, context: CommandContext): number {
  const targets = requireTargets(command, 'target', context);
  const destination = findDestination(command, context);
  if (destination === undefined) return 0;
  const { position, dimension, rotation } = destination;
  if (!isWithinWorldBorder(position)) return failCommand(context, { code: 'outsideWorld' });
  const getRotation = createRotationResolver(command, position, context);
  if (getRotation === undefined) return 0;
  if (findBoolean(command, 'checkForBlocks') && dimension === 'overworld' && isObstructed(position, context))
    return 0;

  for (const target of targets) {
    target.position = position;
    target.dimension = dimension;
    target.rotation = rotation ?? getRotation(target.rotation);
  }
  return targets.length;
}

/** Only a destination that is an entity has a rotation. */
type Destination = Pick<Entity, 'position' | 'dimension'> & Partial<Pick<Entity, 'rotation'>>;

function findDestination(command: CommandNode, context: CommandContext): Destination | undefined {
  const position = findPosition(command, 'position', context);
  return position
    ? { position, dimension: context.dimension }
    : requireSingleTarget(command, 'destination', context);
}

/** Any block at the feet or the head counts as an obstruction. */
function isObstructed(position: Vector3, { simulation: { world } }: CommandContext): boolean {
  const feet = floorVector(position);
  const head = { ...feet, y: feet.y + 1 };
  return (
    isInsideWorld({ min: feet, max: head }) && (world.getBlock(feet) !== AIR || world.getBlock(head) !== AIR)
  );
}
