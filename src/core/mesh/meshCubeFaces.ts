import { type Direction, DIRECTIONS, FACE_AXES, NORMALS } from '../geometry/direction';
import type { Task } from '../scheduler';
import type { ChunkContext } from './chunkContext';
import { OCCLUSION_FACTORS } from './lighting';
import { getCellOffset, getCellPosition } from './paddedChunk';

// A face key is the palette index above one byte of occlusion, which has two bits for each corner in the
// order of a quad's brightness values. Faces with equal keys look the same and can merge.
const OCCLUSION_BIT_COUNT = 8;
const OCCLUSION_MASK = 0xff;
const NO_FACE = 0;

const QUADS_PER_STEP = 512;

/**
 * Emits the visible cube faces that point in `direction`, merged greedily into rectangles.
 * `cubeCells` lists, in ascending order, the cubes that no opaque cube covers on that side.
 */
export function* meshCubeFaces(
  context: ChunkContext,
  cubeCells: readonly number[],
  direction: Direction,
  { mergesTranslucentFaces }: { readonly mergesTranslucentFaces: boolean },
): Task<void> {
  const { faceKeys, palette } = context;
  const directionIndex = DIRECTIONS.indexOf(direction);
  const offsetU = getCellOffset(FACE_AXES[direction].u);
  const offsetV = getCellOffset(FACE_AXES[direction].v);
  const strideU = Math.abs(offsetU);
  const strideV = Math.abs(offsetV);
  markVisibleFaces(context, cubeCells, direction);
  const cellCount = cubeCells.length;
  let quadCount = 0;

  for (let index = 0; index < cellCount; index++) {
    const cell = cubeCells[index]!;
    const key = faceKeys[cell]!;
    if (key === NO_FACE) continue;
    if (quadCount++ % QUADS_PER_STEP === 0) yield;

    const model = palette.models[key >> OCCLUSION_BIT_COUNT]!;
    const canMerge = mergesTranslucentFaces || !model.isTranslucent;
    faceKeys[cell] = NO_FACE;
    let countU = 1;
    let countV = 1;
    if (canMerge) {
      // The padding holds no faces, so a rectangle always ends inside the chunk.
      while (faceKeys[cell + countU * strideU] === key) faceKeys[cell + countU++ * strideU] = NO_FACE;
      while (clearMatchingRun(faceKeys, key, cell + countV * strideV, strideU, countU)) countV++;
    }

    // The rectangle grew towards higher cells; a quad starts at the far end of an axis that points the other way.
    const cornerCell =
      cell + (offsetU < 0 ? (countU - 1) * strideU : 0) + (offsetV < 0 ? (countV - 1) * strideV : 0);
    const { x, y, z } = getCellPosition(cornerCell);
    const quads = model.isTranslucent ? context.translucentQuads : context.opaqueQuads;
    quads.addQuad(model.getTemplates(0)[directionIndex]!.quad, x, y, z);
    if (countU > 1 || countV > 1) quads.repeatLastQuad(countU, countV);
    for (let corner = 0, occlusion = key & OCCLUSION_MASK; occlusion !== 0; corner++, occlusion >>= 2) {
      if (occlusion & 3) quads.darkenLastQuad(corner, OCCLUSION_FACTORS[occlusion & 3]!);
    }
  }
}

/** Writes the key of each visible face to `context.faceKeys`. */
function markVisibleFaces(context: ChunkContext, cubeCells: readonly number[], direction: Direction): void {
  const { cells, faceKeys } = context;
  const { models, occluderFlags, occlusionReceiverFlags } = context.palette;
  const normalOffset = getCellOffset(NORMALS[direction]);
  const offsetU = getCellOffset(FACE_AXES[direction].u);
  const offsetV = getCellOffset(FACE_AXES[direction].v);
  const strideU = Math.abs(offsetU);
  const cellCount = cubeCells.length;

  for (let index = 0; index < cellCount; index++) {
    const cell = cubeCells[index]!;
    const frontCell = cell + normalOffset;
    const paletteIndex = cells[cell]!;
    // Faces between blocks of the same glass would blend twice and show seams.
    if (!occluderFlags[paletteIndex] && models[cells[frontCell]!]!.art === models[paletteIndex]!.art)
      continue;
    const unoccludedKey = paletteIndex << OCCLUSION_BIT_COUNT;
    // After an unoccluded face, only the three cells on the far side can hold an occluder.
    const farCell = frontCell + strideU;
    const mayBeOccluded =
      occlusionReceiverFlags[paletteIndex] &&
      (faceKeys[cell - strideU] !== unoccludedKey ||
        occluderFlags[cells[farCell]!] ||
        occluderFlags[cells[farCell - offsetV]!] ||
        occluderFlags[cells[farCell + offsetV]!]);
    faceKeys[cell] = mayBeOccluded
      ? unoccludedKey | getOcclusion(cells, occluderFlags, frontCell, offsetU, offsetV)
      : unoccludedKey;
  }
}

/** A corner between two occluders is fully dark, whatever the diagonal cell holds. */
function getOcclusion(
  cells: Uint16Array,
  occluderFlags: Uint8Array,
  frontCell: number,
  offsetU: number,
  offsetV: number,
): number {
  const belowCell = frontCell - offsetV;
  const aboveCell = frontCell + offsetV;
  const left = occluderFlags[cells[frontCell - offsetU]!]!;
  const right = occluderFlags[cells[frontCell + offsetU]!]!;
  const below = occluderFlags[cells[belowCell]!]!;
  const above = occluderFlags[cells[aboveCell]!]!;
  const belowLeft = (below && left) || occluderFlags[cells[belowCell - offsetU]!]!;
  const belowRight = (below && right) || occluderFlags[cells[belowCell + offsetU]!]!;
  const aboveLeft = (above && left) || occluderFlags[cells[aboveCell - offsetU]!]!;
  const aboveRight = (above && right) || occluderFlags[cells[aboveCell + offsetU]!]!;
  return (
    (below + left + belowLeft) |
    ((below + right + belowRight) << 2) |
    ((above + left + aboveLeft) << 4) |
    ((above + right + aboveRight) << 6)
  );
}

/** Clears a run of `length` faces and returns true, provided that all of them have `key`. */
function clearMatchingRun(
  faceKeys: Int32Array,
  key: number,
  startCell: number,
  stride: number,
  length: number,
): boolean {
  const endCell = startCell + length * stride;
  for (let cell = startCell; cell < endCell; cell += stride) {
    if (faceKeys[cell] !== key) return false;
  }
  for (let cell = startCell; cell < endCell; cell += stride) faceKeys[cell] = NO_FACE;
  return true;
}
