import { containsPosition } from '../../../../src/core/geometry/box';
import { addVectors } from '../../../../src/core/geometry/vector';

const UP = { x: 0, y: 1, z: 0 };
const DOWN = { x: 0, y: -1, z: 0 };
/** Indexed by the `weirdo_direction` of stairs. */
const HORIZONTAL_OFFSETS = [
  { x: 1, y: 0, z: 0 },
  { x: -1, y: 0, z: 0 },
  { x: 0, y: 0, z: 1 },
  { x: 0, y: 0, z: -1 },
];

/** Returns where a player can stand, starting at `start`, without jumping, falling or breaking a block. */
export function listWalkablePositions(world, start) {
  const getBlock = (position, height) => world.getBlock({ ...position, y: position.y + height });
  const isPassable = (position, height) => /^(air|ladder)$|_door$/.test(getBlock(position, height).id);
  const isOnLadder = (position) => getBlock(position, 0).id === 'ladder';
  const hasRoom = (position) => isPassable(position, 0) && isPassable(position, 1);

  return floodFill(start, (position) => {
    const levelMoves = HORIZONTAL_OFFSETS.map((offset) => addVectors(position, offset));
    const stairMoves = levelMoves
      .filter(
        (next, direction) =>
          getBlock(next, 0).id.endsWith('_stairs') &&
          (getBlock(next, 0).states.weirdo_direction ?? 0) === direction,
      )
      .filter(() => isPassable(position, 2))
      .map((next) => addVectors(next, UP));
    const ladderMoves = isOnLadder(position) ? [addVectors(position, UP)] : [];
    const supportedMoves = levelMoves.filter((next) => !isPassable(next, -1) || isOnLadder(next));
    return [...supportedMoves, ...stairMoves, ...ladderMoves].filter(hasRoom);
  });
}

/** Returns the air within `box` that is connected to `start`. */
export function listConnectedAir(world, start, box) {
  return floodFill(start, (position) =>
    [...HORIZONTAL_OFFSETS, UP, DOWN]
      .map((offset) => addVectors(position, offset))
      .filter(
        (next) =>
          containsPosition(box, next) && ['air', 'ladder', 'lantern'].includes(world.getBlock(next).id),
      ),
  );
}

function floodFill(start, listNeighbors) {
  const positions = new Map([[`${start.x},${start.y},${start.z}`, start]]);
  for (const position of positions.values()) {
    for (const next of listNeighbors(position)) positions.set(`${next.x},${next.y},${next.z}`, next);
  }
  return [...positions.values()];
}
