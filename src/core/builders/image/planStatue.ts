import { scaleProgress, type Task } from '../../scheduler';
import type { FillOperation } from '../Blueprint';
import type { Mosaic } from './createMosaic';
import { findUniformRectangles } from './findUniformRectangles';
import { FRONT_Z, getLeftX } from './imagePlacement';
import type { ImageParameters } from './imageParameters';
import { inflateSilhouette } from './inflateSilhouette';

const RECTANGLES_PER_STEP = 250;

/**
 * Each cell of the mosaic becomes a column of one block along z. Equal columns are merged in the picture plane,
 * so the work grows with the picture's area and not, as in mergeVoxels, with the statue's volume.
 */
export function* planStatue(
  mosaic: Mosaic,
  { depthPercent, isHollow }: Pick<ImageParameters, 'depthPercent' | 'isHollow'>,
): Task<FillOperation[]> {
  const { width, height, cells, palette } = mosaic;
  const radii = yield* scaleProgress(inflateSilhouette(mosaic, depthPercent), 0, 0.7);

  const cavityRadii = new Uint8Array(cells.length);
  const columnKeys = new Uint32Array(cells.length);
  let maxRadius = 0;
  for (let index = 0; index < cells.length; index++) {
    if (isHollow) cavityRadii[index] = getCavityRadius(radii, width, index);
    columnKeys[index] = (cells[index]! << 16) | (radii[index]! << 8) | cavityRadii[index]!;
    maxRadius = Math.max(maxRadius, radii[index]!);
    if (index % width === 0) yield;
  }

  const centerZ = FRONT_Z - (maxRadius - 1);
  const fills: FillOperation[] = [];
  let rectangleCount = 0;
  for (const rectangle of findUniformRectangles(columnKeys, width)) {
    const index = rectangle.top * width + rectangle.left;
    const block = palette[cells[index]! - 1]!;
    const minX = getLeftX(width) + rectangle.left;
    const maxY = height - 1 - rectangle.top;
    for (const { minOffset, maxOffset } of listColumnSpans(radii[index]!, cavityRadii[index]!)) {
      const min = { x: minX, y: maxY - rectangle.height + 1, z: centerZ + minOffset };
      const max = { x: minX + rectangle.width - 1, y: maxY, z: centerZ + maxOffset };
      fills.push({ kind: 'fill', box: { min, max }, block });
    }
    if (++rectangleCount % RECTANGLES_PER_STEP === 0) yield;
  }
  return fills;
}

/** The cavity holds exactly the blocks of the solid statue that have no exposed face. */
function getCavityRadius(radii: Uint8Array, width: number, index: number): number {
  const x = index % width;
  if (radii[index] === 0 || x === 0 || x === width - 1) return 0;
  return Math.min(
    radii[index]! - 1,
    radii[index - 1]!,
    radii[index + 1]!,
    radii[index - width] ?? 0,
    radii[index + width] ?? 0,
  );
}

/** Offsets are inclusive, along z from the picture plane. */
function listColumnSpans(radius: number, cavityRadius: number): { minOffset: number; maxOffset: number }[] {
  if (cavityRadius === 0) return [{ minOffset: 1 - radius, maxOffset: radius - 1 }];
  return [
    { minOffset: 1 - radius, maxOffset: -cavityRadius },
    { minOffset: cavityRadius, maxOffset: radius - 1 },
  ];
}
