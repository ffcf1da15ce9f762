import type { Vector3 } from '../../geometry/box';
import type { Axis } from '../../geometry/vector';
import { getArgument } from '../../language/getArgument';
import type { CommandNode } from '../../language/syntaxTree';
import type { Dimension, Rotation } from '../entities/Entity';
import { findTargets } from '../selectors/targets';
import { findKeyword, findPosition, requireString } from './commandArguments';
import { createEntityContext, type CommandContext } from './CommandContext';
import { EYE_HEIGHT, getRotationTowards, resolveRotation } from './coordinates';

/** Returns one context for each branch that an `execute` clause other than `if` or `unless` starts. */
export function applyModifier(
  action: string | undefined,
  clause: CommandNode,
  context: CommandContext,
): CommandContext[] {
  const { simulation, executor } = context;
  switch (action) {
    case 'run':
      return [context];
    case 'as':
      return findTargets(clause, 'target', context).map((target) => ({ ...context, executor: target }));
    case 'at':
      return findTargets(clause, 'target', context).map((target) => ({
        ...createEntityContext(simulation, target),
        executor,
      }));
    case 'positioned':
      return getPositions(clause, context).map((position) => ({ ...context, position, anchorHeight: 0 }));
    case 'rotated':
      return getRotations(clause, context).map((rotation) => ({ ...context, rotation }));
    case 'facing':
      return getPositions(clause, context).map((target) => ({
        ...context,
        rotation: getRotationTowards(context.position, raisePosition(target, getAnchorHeight(clause))),
      }));
    case 'align':
      return [{ ...context, position: alignPosition(context.position, requireString(clause, 'axes')) }];
    case 'anchored': {
      const anchorHeight = executor === undefined ? 0 : getAnchorHeight(clause);
      return [
        {
          ...context,
          anchorHeight,
          position: raisePosition(context.position, anchorHeight - context.anchorHeight),
        },
      ];
    }
    case 'in':
      return [{ ...context, dimension: findKeyword(clause, 'dimension') as Dimension }];
    default:
      throw new RangeError(`action must be a modifier of execute, got ${action}`);
  }
}

function getPositions(clause: CommandNode, context: CommandContext): Vector3[] {
  const position = findPosition(clause, 'position', context);
  return position ? [position] : findTargets(clause, 'target', context).map((target) => target.position);
}

function getRotations(clause: CommandNode, context: CommandContext): Rotation[] {
  const yaw = getArgument(clause, 'yaw', 'coordinate');
  if (yaw === undefined) return findTargets(clause, 'target', context).map((target) => target.rotation);
  return [resolveRotation(yaw, getArgument(clause, 'pitch', 'coordinate'), context.rotation)];
}

function getAnchorHeight(clause: CommandNode): number {
  return findKeyword(clause, 'anchor') === 'eyes' ? EYE_HEIGHT : 0;
}

function raisePosition(position: Vector3, height: number): Vector3 {
  return { ...position, y: position.y + height };
}

function alignPosition(position: Vector3, axes: string): Vector3 {
  const alignAxis = (axis: Axis): number =>
    axes.toLowerCase().includes(axis) ? Math.floor(position[axis]) : position[axis];
  return { x: alignAxis('x'), y: alignAxis('y'), z: alignAxis('z') };
}
