import type { BlockArt, NeighborLookup } from '../art/blockArt';
import { DIRECTIONS, NORMALS } from '../art/direction';
import { scaleVector } from '../geometry/vector';
import type { Task } from '../scheduler';
import { AIR_PALETTE_INDEX, type Chunk, CHUNK_SIZE } from '../simulator/world/Chunk';
import type { ChunkContext } from './chunkContext';
import { meshCubeFaces } from './meshCubeFaces';
import { getCellOffset, getCellPosition, getRowStartCell } from './paddedChunk';
import type { ChunkMesh } from './sceneMesh';

interface ExposedCells {
  readonly cubeCells: number[];
  readonly shapedCells: number[];
  readonly translucentArts: Set<BlockArt>;
}

const SHAPED_CELLS_PER_STEP = 128;

/** Requires that `context.cells` holds `chunk`, padded. */
export function* meshChunk(context: ChunkContext, chunk: Chunk): Task<ChunkMesh> {
  const { cubeCells, shapedCells, translucentArts } = findExposedCells(context, chunk);
  const needsSorting = translucentArts.size > 1;
  for (const direction of DIRECTIONS) {
    // Only faces of single blocks can be sorted exactly.
    yield* meshCubeFaces(context, cubeCells, direction, { mergesTranslucentFaces: !needsSorting });
  }
  for (let start = 0; start < shapedCells.length; start += SHAPED_CELLS_PER_STEP) {
    for (const cell of shapedCells.slice(start, start + SHAPED_CELLS_PER_STEP))
      meshShapedBlock(context, cell);
    yield;
  }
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
  const exposed: ExposedCells = { cubeCells: [], shapedCells: [], translucentArts: new Set() };
  const stepY = getCellOffset(NORMALS.up);
  const stepZ = getCellOffset(NORMALS.south);
  for (let rowIndex = 0; rowIndex < CHUNK_SIZE * CHUNK_SIZE; rowIndex++) {
    if (rowMasks[rowIndex] === 0) continue;
    const startCell = getRowStartCell(rowIndex >> 4, rowIndex & 15);
    const endCell = startCell + CHUNK_SIZE;
    for (let cell = startCell; cell < endCell; cell++) {
      const paletteIndex = cells[cell]!;
      if (paletteIndex === AIR_PALETTE_INDEX) continue;
      const isEnclosed =
        occluderFlags[cells[cell + stepY]!] &&
        occluderFlags[cells[cell - stepY]!] &&
        occluderFlags[cells[cell + stepZ]!] &&
        occluderFlags[cells[cell - stepZ]!] &&
        occluderFlags[cells[cell + 1]!] &&
        occluderFlags[cells[cell - 1]!];
      if (isEnclosed) continue;
      (cubeFlags[paletteIndex] ? exposed.cubeCells : exposed.shapedCells).push(cell);
      const model = models[paletteIndex]!;
      if (model.isTranslucent) exposed.translucentArts.add(model.art);
    }
  }
  return exposed;
}

function meshShapedBlock(context: ChunkContext, cell: number): void {
  const { cells, palette } = context;
  const model = palette.models[cells[cell]!]!;
  const getNeighbor: NeighborLookup = (direction) =>
    palette.models[cells[cell + getCellOffset(NORMALS[direction])]!]!;
  const variant = model.art.shape.getVariant?.(model, getNeighbor) ?? 0;
  const quads = model.isTranslucent ? context.translucentQuads : context.opaqueQuads;
  const { x, y, z } = getCellPosition(cell);
  for (const { quad, neighborOffset, isHiddenByTwin } of model.getTemplates(variant)) {
    const neighborIndex = cells[cell + neighborOffset]!;
    const isHidden =
      palette.occluderFlags[neighborIndex] || (isHiddenByTwin && neighborIndex === cells[cell]);
    if (!isHidden) quads.addQuad(quad, x, y, z);
  }
}
