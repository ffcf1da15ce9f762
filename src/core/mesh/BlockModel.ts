import type { BlockAppearance, BlockArt, BlockStates } from '../art/blockArt';
import { NORMALS, OPPOSITE_DIRECTIONS } from '../geometry/direction';
import { getBlockArt } from '../art/getBlockArt';
import type { Face } from '../art/shapes/cuboid';
import { getBlockStates } from '../catalog';
import type { Block } from '../catalog/block';
import type { Vector3 } from '../geometry/box';
import { addVectors, getManhattanDistance, scaleVector } from '../geometry/vector';
import { getCellOffset } from './paddedChunk';
import { type QuadEncoder } from './QuadEncoder';
import { UNITS_PER_BLOCK } from './sceneMesh';

/** One face of a block at the origin. */
export interface FaceTemplate {
  readonly quad: Int16Array;
  /** The cell offset of the neighbor that can hide the face, or 0 for an inner face. */
  readonly neighborOffset: number;
  /** True when an identical neighbor covers the face exactly, as in a row of slabs. */
  readonly isHiddenBySameBlock: boolean;
}

/** The quads of one palette entry. */
export class BlockModel implements BlockAppearance {
  readonly art: BlockArt;
  readonly states: BlockStates;
  readonly isTranslucent: boolean;
  readonly receivesOcclusion: boolean;
  private readonly templatesByVariant: (readonly FaceTemplate[] | undefined)[] = [];

  constructor(
    block: Block,
    private readonly encoder: QuadEncoder,
  ) {
    this.art = getBlockArt(block.id);
    this.states = { ...getDefaultStates(block.id), ...block.states };
    this.isTranslucent = this.art.opacity === 'translucent';
    this.receivesOcclusion = !this.isTranslucent && !this.art.isEmissive;
  }

  getTemplates(variant: number): readonly FaceTemplate[] {
    return (this.templatesByVariant[variant] ??= this.createTemplates(variant));
  }

  private createTemplates(variant: number): FaceTemplate[] {
    const { shape, skin, isEmissive } = this.art;
    const faces = shape.createFaces(skin, this.states, variant);
    return faces.map((face) => ({
      quad: this.encoder.encodeFace(face, isEmissive),
      neighborOffset: face.isOnBoundary ? getCellOffset(NORMALS[face.direction]) : 0,
      isHiddenBySameBlock: face.isOnBoundary && faces.some((other) => isOppositeFace(face, other)),
    }));
  }
}

function getDefaultStates(blockId: string): BlockStates {
  const stateSpecs = [...(getBlockStates(blockId) ?? [])];
  return Object.fromEntries(stateSpecs.map(([name, { defaultValue }]) => [name, defaultValue]));
}

/** Returns true when `other`, moved one block in the direction of `face`, coincides with it. */
function isOppositeFace(face: Face, other: Face): boolean {
  if (other.direction !== OPPOSITE_DIRECTIONS[face.direction]) return false;
  const movedCenter = addVectors(getFaceCenter(other), scaleVector(NORMALS[face.direction], UNITS_PER_BLOCK));
  return (
    getManhattanDistance(getFaceCenter(face), movedCenter) === 0 &&
    face.textureRegion.width === other.textureRegion.width &&
    face.textureRegion.height === other.textureRegion.height
  );
}

function getFaceCenter({ corner, edgeU, edgeV }: Face): Vector3 {
  return addVectors(corner, scaleVector(addVectors(edgeU, edgeV), 0.5));
}
