import { OPPOSITE_DIRECTIONS, type HorizontalDirection } from '../../geometry/direction';
import type { Box } from '../../geometry/box';

/** An inclusive range of columns. */
export interface Span {
  readonly from: number;
  readonly to: number;
}

/** A vertical rectangle parallel to a facade. */
export interface FacadeArea {
  /** Columns count from the north or west end. */
  readonly from: number;
  /** Defaults to `from`. */
  readonly to?: number;
  readonly minY: number;
  /** Defaults to `minY`. */
  readonly maxY?: number;
  /** The distance behind the outer face. Defaults to 0. */
  readonly inset?: number;
}

/** One side of the house. It lets a detail be described once for all four sides. */
export class Facade {
  /** The axis along which its columns run. */
  readonly axis: 'x' | 'z';
  readonly lastColumn: number;
  readonly inwardDirection: HorizontalDirection;
  /** Towards column 0. */
  readonly startDirection: HorizontalDirection;
  readonly endDirection: HorizontalDirection;

  constructor(
    readonly side: HorizontalDirection,
    private readonly footprint: Box,
  ) {
    this.axis = side === 'north' || side === 'south' ? 'x' : 'z';
    this.lastColumn = footprint.max[this.axis] - footprint.min[this.axis];
    this.inwardDirection = OPPOSITE_DIRECTIONS[side];
    this.startDirection = this.axis === 'x' ? 'west' : 'north';
    this.endDirection = OPPOSITE_DIRECTIONS[this.startDirection];
  }

  /** Returns all columns but `margin` at each end. */
  getSpan(margin = 0): Span {
    return { from: margin, to: this.lastColumn - margin };
  }

  getBox({ from, to = from, minY, maxY = minY, inset = 0 }: FacadeArea): Box {
    const { min, max } = this.footprint;
    if (this.axis === 'x') {
      const z = this.side === 'north' ? min.z + inset : max.z - inset;
      return { min: { x: min.x + from, y: minY, z }, max: { x: min.x + to, y: maxY, z } };
    }
    const x = this.side === 'west' ? min.x + inset : max.x - inset;
    return { min: { x, y: minY, z: min.z + from }, max: { x, y: maxY, z: min.z + to } };
  }
}
