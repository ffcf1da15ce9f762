import { type Box, getBoxSize, getBoxUnion } from '../../geometry/box';

/** A slab of ground with rounded corners, divided into square tiles. */
export interface Island {
  readonly bounds: Box;
  /** The side of a tile, in blocks. */
  readonly tileSize: number;
  readonly columnCount: number;
  readonly rowCount: number;
}

/** The layer under the character's feet. */
export const SURFACE_Y = -1;

const CHARACTER_BOUNDS: Box = { min: { x: 0, y: 0, z: 0 }, max: { x: 0, y: 1, z: 0 } };

/** A build further than this from the character gets an island of its own. */
const MAX_SHARED_GAP = 24;
const MIN_MARGIN = 3;
const MAX_TILES_PER_SIDE = 72;
/** Keeps an island's coordinates, in sixteenths of a block, within 16 bits. */
const MAX_BUILD_SIDE = 1_400;

/** Returns the island under the build first. A build too wide for an island gets none. */
export function planIslands(buildBounds: Box | undefined, margin?: number): Island[] {
  const characterIsland = createIsland(CHARACTER_BOUNDS, margin);
  if (!buildBounds || getLongerSide(buildBounds) > MAX_BUILD_SIDE) return [characterIsland];
  const { min, max } = buildBounds;
  const gap = Math.max(min.x, min.y, min.z, -max.x, -max.y, -max.z);
  if (gap > MAX_SHARED_GAP) return [createIsland(buildBounds, margin), characterIsland];
  return [createIsland(getBoxUnion(buildBounds, CHARACTER_BOUNDS), margin)];
}

export function hasTile({ columnCount, rowCount }: Island, column: number, row: number): boolean {
  const columnInset = Math.min(column, columnCount - 1 - column);
  const rowInset = Math.min(row, rowCount - 1 - row);
  const cornerSize = Math.min(4, Math.ceil(Math.min(columnCount, rowCount) / 9));
  return columnInset >= 0 && rowInset >= 0 && columnInset + rowInset >= cornerSize;
}

function createIsland(
  footprint: Box,
  margin = Math.max(MIN_MARGIN, Math.round(getLongerSide(footprint) / 7)),
): Island {
  const size = getBoxSize(footprint);
  const longerSide = getLongerSide(footprint) + 2 * margin;
  const tileSize = Math.ceil(longerSide / MAX_TILES_PER_SIDE);
  const columnCount = Math.ceil((size.x + 2 * margin) / tileSize);
  const rowCount = Math.ceil((size.z + 2 * margin) / tileSize);
  // A floor or a pond just under the character's feet is set into the surface. Anything deeper would be
  // hidden there, so the island moves below it.
  const isInlaid = footprint.min.y === SURFACE_Y && tileSize === 1;
  const topY = isInlaid ? SURFACE_Y : footprint.min.y - 1;
  const soilDepth = Math.max(1, Math.round(longerSide / 22));
  const min = { x: footprint.min.x - margin, y: topY - soilDepth, z: footprint.min.z - margin };
  const max = { x: min.x + columnCount * tileSize - 1, y: topY, z: min.z + rowCount * tileSize - 1 };
  return { bounds: { min, max }, tileSize, columnCount, rowCount };
}

function getLongerSide(box: Box): number {
  const { x, z } = getBoxSize(box);
  return Math.max(x, z);
}
