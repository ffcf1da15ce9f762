import { getBoxSize, getBoxUnion, type Box } from '../../../core/geometry/box';
import { AXES } from '../../../core/geometry/vector';
import type { SimulationResult } from '../../../core/simulator';
import { getEntityBox, groupEntities } from './groupEntities';

/** In blocks. A wider build would be too small to see when framed whole. */
const MAX_BUILD_SIZE = 1024;
/** In blocks. An entity farther than this from the build is left out of the frame. */
const MAX_ENTITY_GAP = 32;

/** Returns the box around the build and the entities near it. Of a scattered build, it takes the densest part. */
export function getFocusBounds(result: SimulationResult): Box {
  const anchorBox = getBuildBounds(result) ?? getEntityBox(result.player);
  return groupEntities(result.entities)
    .map((group) => getEntityBox(group.entity))
    .filter((box) => getGap(box, anchorBox) <= MAX_ENTITY_GAP)
    .reduce(getBoxUnion, anchorBox);
}

function getBuildBounds({ bounds, world }: SimulationResult): Box | undefined {
  if (bounds === undefined) return undefined;
  const size = getBoxSize(bounds);
  if (Math.max(size.x, size.z) <= MAX_BUILD_SIZE) return bounds;
  const chunks = world.getChunks();
  const anchorBox = chunks
    .reduce((fullest, chunk) => (chunk.blockCount > fullest.blockCount ? chunk : fullest))
    .getBounds();
  return chunks
    .map((chunk) => chunk.getBounds())
    .filter((box) => getGap(box, anchorBox) <= MAX_BUILD_SIZE / 2)
    .reduce(getBoxUnion);
}

/** Returns the largest distance between two boxes along one axis. It is not positive when they overlap. */
export function getGap(first: Box, second: Box): number {
  return Math.max(
    ...AXES.flatMap((axis) => [first.min[axis] - second.max[axis], second.min[axis] - first.max[axis]]),
  );
}
