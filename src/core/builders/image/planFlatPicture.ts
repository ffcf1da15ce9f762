import type { Task } from '../../scheduler';
import type { FillOperation } from '../Blueprint';
import { mergeVoxels } from '../emitter/mergeVoxels';
import type { Mosaic } from './createMosaic';
import { FRONT_Z, getLeftX } from './imagePlacement';

export function planWall({ width, height, cells, palette }: Mosaic): Task<FillOperation[]> {
  const bottomUpCells = new Uint8Array(cells.length);
  for (let y = 0; y < height; y++) {
    bottomUpCells.set(cells.subarray(y * width, (y + 1) * width), (height - 1 - y) * width);
  }
  return mergeVoxels({
    origin: { x: getLeftX(width), y: 0, z: FRONT_Z },
    size: { x: width, y: height, z: 1 },
    cells: bottomUpCells,
    palette,
  });
}

/** Replaces the top layer of the ground, so that the player can walk onto the picture. */
export function planFloor({ width, height, cells, palette }: Mosaic): Task<FillOperation[]> {
  return mergeVoxels({
    origin: { x: getLeftX(width), y: -1, z: FRONT_Z - (height - 1) },
    size: { x: width, y: 1, z: height },
    cells,
    palette,
  });
}
