import type { BlockArt } from '../art/blockArt';
import { type Direction, DIRECTIONS, NORMALS } from '../geometry/direction';
import { scaleVector } from '../geometry/vector';
import type { Task } from '../scheduler';
import { AIR_PALETTE_INDEX, type Chunk, CHUNK_SIZE } from '../simulator/world/Chunk';
import type { ChunkContext } from './chunkContext';
import { meshCubeFaces } from './meshCubeFaces';
import { meshShapedBlocks } from './meshShapedBlocks';
import { getCellOffset, getRowStartCell } from './paddedChunk';
import type { ChunkMesh } from './sceneMesh';

interface ExposedCells {
  /** For each direction, the cubes that no opaque cube covers on that side. */
  readonly cubeCells: Readonly<Record<Direction, number[]>>;
  readonly shapedCells: number[];
  readonly translucentArts: Set<BlockArt>;
}

/** Requires that `context.cells` holds `chunk`, padded. */
export function* meshChunk(context: ChunkContext, chunk: Chunk): Task<ChunkMesh> {
  const { cubeCells, shapedCells, translucentArts } = findExposedCells(context, chunk);
  const needsSorting = translucentArts.size > 1;
  for (const direction of DIRECTIONS) {
    // Only faces of single blocks can be sorted exactly.
    yield* meshCubeFaces(context, cubeCells[direction], direction, { mergesTranslucentFaces: !needsSorting });
  }
  yield* meshShapedBlocks(context, shapedCells);
  return {
    origin: scaleVector({ x: chunk.chunkX, y: chunk.chunkY, z: chunk.chunkZ }, CHUNK_SIZE),
    opaqueQuads: context.opaqueQuads.takeQuads(),
    translucentQuads: context.translucentQuads.takeQuads(),
    needsSorting,
  };
}

/** Lists, in ascending order, the blocks that opaque cubes do not enclose. */
function findExposedCells({ cells, palette }: ChunkContext, { rowMasks }: Chunk): ExposedCells {
  const { models, cubeFlags, occluderFlags } = palette;
  const cubeCells: ExposedCells['cubeCells'] = { up: [], down: [], south: [], north: [], east: [], west: [] };
  const { up, down, south, north, east, west } = cubeCells;
  const shapedCells: number[] = [];
  const translucentArts = new Set<BlockArt>();
  // Metro turns each use of an imported constant into a call, so the inner loop reads a local.
  const airIndex = AIR_PALETTE_INDEX;
  const stepY = getCellOffset(NORMALS.up);
  const stepZ = getCellOffset(NORMALS.south);
  for (let rowIndex = 0; rowIndex < CHUNK_SIZE * CHUNK_SIZE; rowIndex++) {
    if (rowMasks[rowIndex] === 0) continue;
    const startCell = getRowStartCell(rowIndex >> 4, rowIndex & 15);
    const endCell = startCell + CHUNK_SIZE;
    for (let cell = startCell; cell < endCell; cell++) {
      const paletteIndex = cells[cell]!;
      if (paletteIndex === airIndex) continue;
      const isUpCovered = occluderFlags[cells[cell + stepY]!];
      const isDownCovered = occluderFlags[cells[cell - stepY]!];
      const isSouthCovered = occluderFlags[cells[cell + stepZ]!];
      const isNorthCovered = occluderFlags[cells[cell - stepZ]!];
      const isEastCovered = occluderFlags[cells[cell + 1]!];
      const isWestCovered = occluderFlags[cells[cell - 1]!];
      if (isUpCovered && isDownCovered && isSouthCovered && isNorthCovered && isEastCovered && isWestCovered)
        continue;
      const model = models[paletteIndex]!;
      if (model.isTranslucent) translucentArts.add(model.art);
      if (!cubeFlags[paletteIndex]) {
        shapedCells.push(cell);
        continue;
      }
      if (!isUpCovered) up.push(cell);
      if (!isDownCovered) down.push(cell);
      if (!isSouthCovered) south.push(cell);
      if (!isNorthCovered) north.push(cell);
      if (!isEastCovered) east.push(cell);
      if (!isWestCovered) west.push(cell);
    }
  }
  return { cubeCells, shapedCells, translucentArts };
}
