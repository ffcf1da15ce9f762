import type { Rectangle } from '../patterns/pattern';
import type { Motif } from './backdrop';

const GOLDEN_RATIO = 0.618;

/** Scatters flat clouds over the upper part of the sky. */
export function defineClouds(): Motif {
  return ({ width, height, getRandom }) => {
    const cloudCount = Math.round((width * height) / 2800);
    return Array.from({ length: cloudCount }, (_, index): Rectangle[] => {
      const left = ((index + getRandom() * 0.5) / cloudCount) * width - 2;
      const top = (0.1 + ((index * GOLDEN_RATIO) % 1) * 0.3) * height;
      const unit = 1.4 + getRandom() * 1.5;
      const peakLeft = left + unit * (2 + getRandom() * 2);
      return [
        [left + unit, top + unit * 0.5, unit * 7, unit],
        [left, top, unit * 9, unit],
        [left + unit * 1.2, top - unit * 0.8, unit * 6.2, unit],
        [peakLeft, top - unit * 1.6, unit * 2.8, unit],
      ];
    }).flat();
  };
}

/** Scatters `density` specks per 100 × 100 units: stars, snow, petals or embers. */
export function defineSpecks({ density, maxSize }: { density: number; maxSize: number }): Motif {
  return ({ width, height, getRandom }) =>
    Array.from({ length: Math.round((width * height * density) / 10_000) }, () => {
      const size = maxSize * (getRandom() < 0.25 ? 1 : 0.55);
      return [getRandom() * width, getRandom() * height, size, size];
    });
}

/** A stepped disc. Its center is given as a share of the canvas's width and height. */
export function defineDisc({
  centerX,
  centerY,
  radius,
}: {
  centerX: number;
  centerY: number;
  radius: number;
}): Motif {
  const extents = [0.4, 0.65, 0.85, 1];
  return ({ width, height }) =>
    extents.map((extent, index) => {
      const halfWidth = radius * extent;
      const halfHeight = radius * extents[extents.length - 1 - index]!;
      return [centerX * width - halfWidth, centerY * height - halfHeight, halfWidth * 2, halfHeight * 2];
    });
}
