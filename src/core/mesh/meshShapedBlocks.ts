import { NORMALS } from '../geometry/direction';
import type { Task } from '../scheduler';
import type { ChunkContext } from './chunkContext';
import { getCellOffset, getCellPosition } from './paddedChunk';

/** The shape has no variants, or the cell belongs to another chunk. */
const NO_VARIANT = -1;

const CELLS_PER_STEP = 128;

/** Emits the visible faces of blocks that are not cubes. They are neither merged nor occluded. */
export function* meshShapedBlocks(context: ChunkContext, shapedCells: readonly number[]): Task<void> {
  const { cells, variants } = context;
  const { models, occluderFlags } = context.palette;
  yield* computeVariants(context, shapedCells);

  for (let index = 0; index < shapedCells.length; index++) {
    if (index % CELLS_PER_STEP === 0) yield;
    const cell = shapedCells[index]!;
    const paletteIndex = cells[cell]!;
    const variant = variants[cell]!;
    const model = models[paletteIndex]!;
    const quads = model.isTranslucent ? context.translucentQuads : context.opaqueQuads;
    const { x, y, z } = getCellPosition(cell);
    const templates = model.getTemplates(variant === NO_VARIANT ? 0 : variant);
    for (let templateIndex = 0; templateIndex < templates.length; templateIndex++) {
      const template = templates[templateIndex]!;
      if (template.neighborOffset !== 0) {
        const neighborCell = cell + template.neighborOffset;
        const neighborIndex = cells[neighborCell]!;
        if (occluderFlags[neighborIndex]) continue;
        const isSameBlock = neighborIndex === paletteIndex && variants[neighborCell] === variant;
        if (isSameBlock && template.isHiddenBySameBlock) continue;
      }
      quads.addQuad(template.quad, x, y, z);
    }
  }
}

function* computeVariants(
  { cells, variants, palette }: ChunkContext,
  shapedCells: readonly number[],
): Task<void> {
  const { models } = palette;
  variants.fill(NO_VARIANT);
  for (let index = 0; index < shapedCells.length; index++) {
    if (index % CELLS_PER_STEP === 0) yield;
    const cell = shapedCells[index]!;
    const model = models[cells[cell]!]!;
    const { getVariant } = model.art.shape;
    if (!getVariant) continue;
    variants[cell] = getVariant(
      model,
      (direction) => models[cells[cell + getCellOffset(NORMALS[direction])]!]!,
    );
  }
}
