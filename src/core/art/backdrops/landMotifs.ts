import type { Rectangle } from '../patterns/pattern';
import type { Motif, MotifCanvas } from './backdrop';

export interface Landform {
  /** The distance of the ground line from the top, as a share of the canvas's height. */
  readonly horizon: number;
  readonly maxHeight: number;
}

export function defineHills({ horizon, amplitude }: { horizon: number; amplitude: number }): Motif {
  return (canvas) => {
    const phase = canvas.getRandom() * 100;
    const getElevation = (x: number): number =>
      (Math.sin(x / 17 + phase) + Math.sin(x / 7 + phase * 2) * 0.4) * amplitude;
    return createColumns(canvas, horizon, 5, (x) => roundToStep(getElevation(x), 2.5));
  };
}

/** Triangular peaks. A `plateauHeight` below `maxHeight` cuts them into mesas. */
export function defineMountains({
  horizon,
  maxHeight,
  plateauHeight = maxHeight,
}: Landform & { plateauHeight?: number }): Motif {
  return (canvas) => {
    const peaks = createRow(canvas, 44, (x) => ({
      x,
      height: maxHeight * (0.55 + canvas.getRandom() * 0.45),
    }));
    const slope = maxHeight / 24;
    return createColumns(canvas, horizon, 2.5, (x) => {
      const elevations = peaks.map((peak) =>
        Math.min(peak.height - Math.abs(x - peak.x) * slope, (peak.height * plateauHeight) / maxHeight),
      );
      return roundToStep(Math.max(0, ...elevations), 2.5);
    });
  };
}

export function definePines(landform: Landform): Motif {
  return defineTrees(landform, 0.5, [0.08, 0.2, 0.34, 0.24, 0.46, 0.36, 0.58, 0.1]);
}

export function defineRoundTrees(landform: Landform): Motif {
  return defineTrees(landform, 1.3, [0.45, 0.8, 0.95, 0.7, 0.12, 0.12]);
}

export function defineStalactites({ maxLength }: { maxLength: number }): Motif {
  return (canvas) =>
    createRow(canvas, 11, (x) => {
      const length = maxLength * (0.35 + canvas.getRandom() * 0.65);
      return [20, 8, 5, 2].map((width, index): Rectangle => [
        x - width / 2,
        0,
        width,
        (length * (index + 1)) / 4,
      ]);
    }).flat();
}

/** Ripples on a liquid below the horizon. They grow towards the viewer. */
export function defineRipples({ horizon }: { horizon: number }): Motif {
  return (canvas) => {
    const ripples: Rectangle[] = [];
    const horizonY = horizon * canvas.height;
    for (let distance = 2; horizonY + distance < canvas.height; distance = distance * 1.15 + 2) {
      const scale = 1 + distance / 40;
      ripples.push(
        ...createRow(canvas, 22 * scale, (x): Rectangle => [
          x,
          horizonY + distance + canvas.getRandom() * scale,
          (2 + canvas.getRandom() * 3) * scale,
          0.4 * scale,
        ]),
      );
    }
    return ripples;
  };
}

/** `spacing` and `tierWidths`, from the top down, are shares of a tree's height. */
function defineTrees(
  { horizon, maxHeight }: Landform,
  spacing: number,
  tierWidths: readonly number[],
): Motif {
  return (canvas) => {
    const groundY = horizon * canvas.height;
    const trees = createRow(canvas, maxHeight * spacing, (x) => {
      const height = maxHeight * (0.6 + canvas.getRandom() * 0.4);
      const tierHeight = height / tierWidths.length;
      return tierWidths.map((share, tier): Rectangle => [
        x - (share * height) / 2,
        groundY - height + tier * tierHeight,
        share * height,
        tierHeight,
      ]);
    });
    return [...trees.flat(), [0, groundY, canvas.width, canvas.height]];
  };
}

function createColumns(
  { width, height }: MotifCanvas,
  horizon: number,
  columnWidth: number,
  getElevation: (x: number) => number,
): Rectangle[] {
  return Array.from({ length: Math.ceil(width / columnWidth) }, (_, index) => {
    const left = index * columnWidth;
    return [left, horizon * height - getElevation(left), columnWidth, height];
  });
}

/** Creates items at jittered intervals across the canvas and a little beyond it. */
function createRow<Item>(
  { width, getRandom }: MotifCanvas,
  spacing: number,
  createItem: (x: number) => Item,
): Item[] {
  return Array.from({ length: Math.ceil(width / spacing) + 1 }, (_, index) =>
    createItem((index + getRandom() * 0.6 - 0.2) * spacing),
  );
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
