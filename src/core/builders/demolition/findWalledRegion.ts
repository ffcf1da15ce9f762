import { getBoxSize, type Box } from '../../geometry/box';
import type { Task } from '../../scheduler';
import { AIR_PALETTE_INDEX, getCellIndex, type World } from '../../simulator';
import { MIN_REGION_SIZE } from './demolitionParameters';

/** How many planes of eaves, posts or railings may stand in front of a wall. */
const MAX_WALL_INSET = 2;
/** The share of a layer's perimeter that must be blocks for the layer to count as walled. */
const MIN_WALL_COVERAGE = 0.75;

/** The number of blocks in each vertical plane, by its coordinate. */
type PlaneCounts = Map<number, number>;

/**
 * Estimates the box whose sides are a build's outer walls. Its bounding box would also include roofs, balconies
 * and paths, and TNT one block inside that would be in plain view. Returns undefined for an empty world.
 */
export function* findWalledRegion(world: World): Task<Box | undefined> {
  const bounds = world.getBounds();
  if (!bounds) return undefined;
  const planeCounts = yield* countBlocksByPlane(world);
  const [minX, maxX] = findOuterWalls(planeCounts.x);
  const [minZ, maxZ] = findOuterWalls(planeCounts.z);

  const walledLevels: number[] = [];
  for (let y = bounds.min.y; y <= bounds.max.y; y++) {
    const layer = { min: { x: minX, y, z: minZ }, max: { x: maxX, y, z: maxZ } };
    if (isLayerWalled(world, layer)) walledLevels.push(y);
    yield;
  }
  const min = { x: minX, y: walledLevels[0] ?? bounds.min.y, z: minZ };
  const maxY = walledLevels.at(-1) ?? bounds.max.y;
  const minOffset = MIN_REGION_SIZE - 1;
  return {
    min,
    max: {
      x: Math.max(maxX, min.x + minOffset),
      y: Math.max(maxY, min.y + minOffset),
      z: Math.max(maxZ, min.z + minOffset),
    },
  };
}

function* countBlocksByPlane(world: World): Task<Record<'x' | 'z', PlaneCounts>> {
  const counts = { x: new Map<number, number>(), z: new Map<number, number>() };
  for (const chunk of world.getChunks()) {
    const { min, max } = chunk.getBounds();
    for (let x = min.x; x <= max.x; x++) {
      for (let z = min.z; z <= max.z; z++) {
        let blockCount = 0;
        for (let y = min.y; y <= max.y; y++) {
          if (chunk.paletteIndexes[getCellIndex(x, y, z)] !== AIR_PALETTE_INDEX) blockCount++;
        }
        counts.x.set(x, (counts.x.get(x) ?? 0) + blockCount);
        counts.z.set(z, (counts.z.get(z) ?? 0) + blockCount);
      }
    }
    yield;
  }
  return counts;
}

/** From each end, skips the sparse planes and takes the densest of the next few, or the outermost on a tie. */
function findOuterWalls(counts: PlaneCounts): [min: number, max: number] {
  const maxCount = [...counts.values()].reduce((first, second) => Math.max(first, second));
  const densePlanes = [...counts]
    .map(([coordinate, count]) => ({ coordinate, count }))
    .filter(({ count }) => count >= maxCount / 2)
    .sort((first, second) => first.coordinate - second.coordinate);
  const firstCoordinate = densePlanes[0]!.coordinate;
  const lastCoordinate = densePlanes.at(-1)!.coordinate;
  const maxInset = Math.min(MAX_WALL_INSET, (lastCoordinate - firstCoordinate) / 4);

  const findWallNear = (outerCoordinate: number): number =>
    densePlanes
      .map((plane) => ({ ...plane, inset: Math.abs(plane.coordinate - outerCoordinate) }))
      .filter(({ inset }) => inset <= maxInset)
      .sort((first, second) => second.count - first.count || first.inset - second.inset)[0]!.coordinate;
  return [findWallNear(firstCoordinate), findWallNear(lastCoordinate)];
}

function isLayerWalled(world: World, layer: Box): boolean {
  const { min, max } = layer;
  const size = getBoxSize(layer);
  const requiredCount = 2 * (size.x + size.z) * MIN_WALL_COVERAGE;
  // Scattered blocks can span millions of columns.
  if (requiredCount > 2 * world.blockCount) return false;

  const countBlock = (x: number, z: number): number =>
    Number(world.getPaletteIndex(x, min.y, z) !== AIR_PALETTE_INDEX);
  let blockCount = 0;
  for (let x = min.x; x <= max.x; x++) blockCount += countBlock(x, min.z) + countBlock(x, max.z);
  for (let z = min.z; z <= max.z; z++) blockCount += countBlock(min.x, z) + countBlock(max.x, z);
  return blockCount >= requiredCount;
}
