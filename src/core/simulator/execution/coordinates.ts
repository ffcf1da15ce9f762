import type { Vector3 } from '../../geometry/box';
import { floorVector } from '../../geometry/vector';
import type { CoordinateNode, PositionNode } from '../../language/syntaxTree';
import { clampValue } from '../../math/clampValue';
import type { Rotation } from '../entities/Entity';
import type { CommandContext } from './CommandContext';

/** A standing player's, in blocks. Used for every entity. */
export const EYE_HEIGHT = 1.62;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Resolves an entity position. Whole absolute x and z values move to the middle of their block. */
export function resolvePosition(node: PositionNode, { position, rotation }: CommandContext): Vector3 {
  if (node.x.mode === 'local') return resolveLocalPosition(node, position, rotation);
  return {
    x: resolveHorizontalCoordinate(node.x, position.x),
    y: resolveCoordinate(node.y, position.y),
    z: resolveHorizontalCoordinate(node.z, position.z),
  };
}

/** Resolves the block that contains the position. */
export function resolveBlockPosition(node: PositionNode, { position, rotation }: CommandContext): Vector3 {
  if (node.x.mode === 'local') return floorVector(resolveLocalPosition(node, position, rotation));
  return {
    x: Math.floor(resolveHorizontalCoordinate(node.x, position.x)),
    y: Math.floor(resolveCoordinate(node.y, position.y)),
    z: Math.floor(resolveHorizontalCoordinate(node.z, position.z)),
  };
}

/** An absent coordinate keeps `baseValue`. */
export function resolveCoordinate(node: CoordinateNode | undefined, baseValue: number): number {
  if (node === undefined) return baseValue;
  return node.mode === 'absolute' ? node.value : baseValue + node.value;
}

export function resolveHorizontalCoordinate(node: CoordinateNode | undefined, baseValue: number): number {
  if (node?.mode === 'absolute' && !node.hasDecimalPoint) return node.value + 0.5;
  return resolveCoordinate(node, baseValue);
}

export function resolveRotation(
  yaw: CoordinateNode | undefined,
  pitch: CoordinateNode | undefined,
  baseRotation: Rotation,
): Rotation {
  return {
    yaw: wrapDegrees(resolveCoordinate(yaw, baseRotation.yaw)),
    pitch: clampValue(resolveCoordinate(pitch, baseRotation.pitch), -90, 90),
  };
}

export function getRotationTowards(position: Vector3, target: Vector3): Rotation {
  const horizontalDistance = Math.hypot(target.x - position.x, target.z - position.z);
  return {
    yaw: wrapDegrees(Math.atan2(position.x - target.x, target.z - position.z) / RADIANS_PER_DEGREE),
    pitch: Math.atan2(position.y - target.y, horizontalDistance) / RADIANS_PER_DEGREE,
  };
}

/** Maps an angle to [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

function resolveLocalPosition(node: PositionNode, position: Vector3, rotation: Rotation): Vector3 {
  const [left, up, forward] = [node.x.value, node.y.value, node.z.value];
  const yaw = rotation.yaw * RADIANS_PER_DEGREE;
  const pitch = rotation.pitch * RADIANS_PER_DEGREE;
  const horizontalForward = forward * Math.cos(pitch) + up * Math.sin(pitch);
  return {
    x: roundCoordinate(position.x + left * Math.cos(yaw) - horizontalForward * Math.sin(yaw)),
    y: roundCoordinate(position.y + up * Math.cos(pitch) - forward * Math.sin(pitch)),
    z: roundCoordinate(position.z + left * Math.sin(yaw) + horizontalForward * Math.cos(yaw)),
  };
}

/** Removes the error of sine and cosine, which would floor -1e-16 into the next block. Adding 0 clears -0. */
function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 1e9) / 1e9 + 0;
}
