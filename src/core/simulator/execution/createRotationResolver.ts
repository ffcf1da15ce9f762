import type { Vector3 } from '../../geometry/box';
import { getArgument } from '../../language/getArgument';
import type { CommandNode } from '../../language/syntaxTree';
import type { Rotation } from '../entities/Entity';
import { requireSingleTarget } from '../selectors/targets';
import { findPosition, hasArgument } from './commandArguments';
import type { CommandContext } from './CommandContext';
import { getRotationTowards, resolveRotation } from './coordinates';

/**
 * Reads the angles or the `facing` argument of `teleport` or `summon`, for an entity that ends up at
 * `position`. Warns and returns undefined when there is no single entity to face.
 */
export function createRotationResolver(
  command: CommandNode,
  position: Vector3,
  context: CommandContext,
): ((currentRotation: Rotation) => Rotation) | undefined {
  if (hasArgument(command, 'facing')) {
    const facedPosition =
      findPosition(command, 'facingPosition', context) ??
      requireSingleTarget(command, 'facingTarget', context)?.position;
    return facedPosition && (() => getRotationTowards(position, facedPosition));
  }
  const yaw = getArgument(command, 'yaw', 'coordinate');
  const pitch = getArgument(command, 'pitch', 'coordinate');
  return (currentRotation) => resolveRotation(yaw, pitch, currentRotation);
}
