import type { RandomGenerator } from '../../random/seededRandom';
import type { Color } from '../color';
import type { Rectangle } from '../patterns/pattern';

export type BackdropName =
  | 'meadow'
  | 'sunset'
  | 'night'
  | 'lagoon'
  | 'desert'
  | 'snow'
  | 'blossom'
  | 'forest'
  | 'volcano'
  | 'space'
  | 'cave'
  | 'city';

export interface Backdrop {
  /** From 1 to 12. Preferences store it. */
  readonly id: number;
  readonly name: BackdropName;
  /** Evenly spaced gradient stops, from top to bottom. */
  readonly skyColors: readonly Color[];
  /** From back to front. */
  readonly layers: readonly BackdropLayer[];
  readonly ground: Ground;
}

export interface BackdropLayer {
  readonly motif: Motif;
  readonly color: Color;
  /** How far the layer's color replaces the sky's. A layer hides those behind it whatever its strength. */
  readonly strength: number;
}

/** The block identifiers of the island under a build. */
export interface Ground {
  readonly surfaceId: string;
  readonly soilId: string;
}

/** Returns the rectangles of one layer, in the units of `canvas`. */
export type Motif = (canvas: MotifCanvas) => Rectangle[];

/** Its shorter side is always 100 units long, so that motifs keep their proportions in any window. */
export interface MotifCanvas {
  readonly width: number;
  readonly height: number;
  readonly getRandom: RandomGenerator;
}
