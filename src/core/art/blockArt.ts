import type { Block } from '../catalog/block';
import type { Direction } from '../geometry/direction';
import type { Pattern } from './patterns/pattern';
import type { Face } from './shapes/cuboid';

/** How every block with one identifier looks. */
export interface BlockArt {
  readonly shape: Shape;
  readonly skin: Skin;
  /** A cutout has fully transparent texels; a translucent block is blended. */
  readonly opacity: 'opaque' | 'cutout' | 'translucent';
  /** An emissive block is neither shaded nor occluded. */
  readonly isEmissive: boolean;
}

/** `bottom` defaults to `top`. `top` and `front` default to `side`. */
export interface Skin {
  readonly side: Pattern;
  readonly top?: Pattern;
  readonly bottom?: Pattern;
  readonly front?: Pattern;
}

export type BlockStates = Block['states'];

export interface Shape {
  /** A cube has exactly six full faces, in the order of DIRECTIONS. */
  readonly isCube?: boolean;
  /** Returns a small integer that identifies how neighbors change the shape. Without it the variant is 0. */
  readonly getVariant?: (block: BlockAppearance, getNeighbor: NeighborLookup) => number;
  readonly createFaces: (skin: Skin, states: BlockStates, variant: number) => Face[];
}

export interface BlockAppearance {
  readonly art: BlockArt;
  readonly states: BlockStates;
}

export type NeighborLookup = (direction: Direction) => BlockAppearance;
