import { createSeededRandom } from '../../random/seededRandom';
import { TEXTURE_SIZE } from '../texture';

/** Returns white noise in [0, 1) for integer coordinates. */
export function getNoise(x: number, y: number, seed = 0): number {
  return createSeededRandom(x * 7919 + y * 104_729 + seed * 1_299_709)();
}

/** Returns value noise in [0, 1) that tiles with the texture. The cell sizes must divide TEXTURE_SIZE. */
export function getSmoothNoise(
  x: number,
  y: number,
  cellWidth: number,
  cellHeight: number,
  seed = 0,
): number {
  const left = Math.floor(x / cellWidth);
  const top = Math.floor(y / cellHeight);
  const right = (left + 1) % (TEXTURE_SIZE / cellWidth);
  const bottom = (top + 1) % (TEXTURE_SIZE / cellHeight);
  const ratioX = x / cellWidth - left;
  const ratioY = y / cellHeight - top;
  const upper = getNoise(left, top, seed) * (1 - ratioX) + getNoise(right, top, seed) * ratioX;
  const lower = getNoise(left, bottom, seed) * (1 - ratioX) + getNoise(right, bottom, seed) * ratioX;
  return upper * (1 - ratioY) + lower * ratioY;
}

/** Maps noise in [0, 1) to one of the five ramp steps -1, -0.5, 0, 0.5 and 1. */
export function quantizeNoise(noise: number): number {
  return Math.floor(noise * 5) / 2 - 1;
}
