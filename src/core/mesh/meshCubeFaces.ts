import { type Direction, DIRECTIONS, FACE_AXES, NORMALS } from '../geometry/direction';
import type { Task } from '../scheduler';
import { CHUNK_SIZE } from '../simulator/world/Chunk';
import type { ChunkContext } from './chunkContext';
import { OCCLUSION_FACTORS } from './lighting';
import { getCellOffset, getCellPosition } from './paddedChunk';

// A face key is the palette index above one byte of occlusion, which has two bits for each corner in the
// order of a quad's brightness values. Faces with equal keys look the same and can merge.
const OCCLUSION_BIT_COUNT = 8;
const OCCLUSION_MASK = 0xff;
const NO_FACE = 0;

const QUADS_PER_STEP = 512;

/** Emits the visible cube faces that point in `direction`, merged greedily into rectangles. */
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
  const faceCells = markVisibleFaces(context, cubeCells, direction);
  let quadCount = 0;

  for (let index = 0; index < faceCells.length; index++) {
    const cell = faceCells[index]!;
    const key = faceKeys[cell]!;
    if (key === NO_FACE) continue;
    if (quadCount++ % QUADS_PER_STEP === 0) yield;

    const model = palette.models[key >> OCCLUSION_BIT_COUNT]!;
    const maxCount = model.isTranslucent && !mergesTranslucentFaces ? 1 : CHUNK_SIZE;
    const countU = getRunLength(faceKeys, key, cell, strideU, maxCount);
    let countV = 0;
    do {
      clearRun(faceKeys, cell + countV * strideV, strideU, countU);
      countV++;
    } while (
      countV < maxCount &&
      getRunLength(faceKeys, key, cell + countV * strideV, strideU, countU) === countU
    );

    // The rectangle grew towards higher cells; a quad starts at the far end of an axis that points the other way.
    const cornerCell =
      cell + (offsetU < 0 ? (countU - 1) * strideU : 0) + (offsetV < 0 ? (countV - 1) * strideV : 0);
    const { x, y, z } = getCellPosition(cornerCell);
    const quads = model.isTranslucent ? context.translucentQuads : context.opaqueQuads;
    quads.addQuad(model.getTemplates(0)[directionIndex]!.quad, x, y, z);
    if (countU > 1 || countV > 1) quads.repeatLastQuad(countU, countV);
    for (let corner = 0, occlusion = key & OCCLUSION_MASK; occlusion !== 0; corner++, occlusion >>= 2) {
      quads.darkenLastQuad(corner, OCCLUSION_FACTORS[occlusion & 3]!);
    }
  }
}

/** Writes the key of each visible face to `context.faceKeys`, and returns the cells of those faces. */
function markVisibleFaces(
  context: ChunkContext,
  cubeCells: readonly number[],
  direction: Direction,
): number[] {
  const { cells, faceKeys } = context;
  const { models, occluderFlags } = context.palette;
  const normalOffset = getCellOffset(NORMALS[direction]);
  const offsetU = getCellOffset(FACE_AXES[direction].u);
  const offsetV = getCellOffset(FACE_AXES[direction].v);

  /** A corner between two occluders is fully dark, whatever the diagonal cell holds. */
  const getOcclusion = (frontCell: number): number => {
    const left = occluderFlags[cells[frontCell - offsetU]!]!;
    const right = occluderFlags[cells[frontCell + offsetU]!]!;
    const below = occluderFlags[cells[frontCell - offsetV]!]!;
    const above = occluderFlags[cells[frontCell + offsetV]!]!;
    const belowLeft = occluderFlags[cells[frontCell - offsetV - offsetU]!]! | (below & left);
    const belowRight = occluderFlags[cells[frontCell - offsetV + offsetU]!]! | (below & right);
    const aboveLeft = occluderFlags[cells[frontCell + offsetV - offsetU]!]! | (above & left);
    const aboveRight = occluderFlags[cells[frontCell + offsetV + offsetU]!]! | (above & right);
    return (
      (below + left + belowLeft) |
      ((below + right + belowRight) << 2) |
      ((above + left + aboveLeft) << 4) |
      ((above + right + aboveRight) << 6)
    );
  };

  const faceCells: number[] = [];
  for (let index = 0; index < cubeCells.length; index++) {
    const cell = cubeCells[index]!;
    const neighborIndex = cells[cell + normalOffset]!;
    if (occluderFlags[neighborIndex]) continue;
    const paletteIndex = cells[cell]!;
    const model = models[paletteIndex]!;
    // Faces between blocks of the same glass would blend twice and show seams.
    if (models[neighborIndex]!.art === model.art) continue;
    const occlusion = model.receivesOcclusion ? getOcclusion(cell + normalOffset) : 0;
    faceKeys[cell] = (paletteIndex << OCCLUSION_BIT_COUNT) | occlusion;
    faceCells.push(cell);
  }
  return faceCells;
}

/** The padding holds no faces, so a run always ends inside the chunk. */
function getRunLength(
  faceKeys: Int32Array,
  key: number,
  startCell: number,
  stride: number,
  maxLength: number,
): number {
  let length = 0;
  while (length < maxLength && faceKeys[startCell + length * stride] === key) length++;
  return length;
}

function clearRun(faceKeys: Int32Array, startCell: number, stride: number, length: number): void {
  for (let step = 0; step < length; step++) faceKeys[startCell + step * stride] = NO_FACE;
}
