import type { Texture } from '../art/texture';
import type { Box, Vector3 } from '../geometry/box';
import type { Chunk } from '../simulator/world/Chunk';

export interface SceneMesh extends Mesh {
  /** The block positions of the ground under the build, for framing. Undefined without ground. */
  readonly groundBounds: Box | undefined;
  readonly quadCount: number;
  /** True when the quad limit was reached, so that the highest chunks are missing. */
  readonly isCapped: boolean;
  /** The chunks of the world that the quad limit left out. */
  readonly omittedChunks: ReadonlySet<Chunk>;
}

export interface Mesh {
  readonly chunks: readonly ChunkMesh[];
  /** Indexed by a quad's `textureIndex`. */
  readonly textures: readonly Texture[];
}

/** Each array holds QUAD_STRIDE values per quad, laid out as in QUAD_OFFSETS. */
export interface ChunkMesh {
  /** The world position, in blocks, that the quads are relative to. */
  readonly origin: Vector3;
  /** Drawn first, with depth writes. A texel with alpha below 0.5 is discarded. */
  readonly opaqueQuads: Int16Array;
  /** Drawn back to front, blended and without depth writes. */
  readonly translucentQuads: Int16Array;
  /** False when all translucent quads belong to one kind of block, so that their order does not show. */
  readonly needsSorting: boolean;
}

/** Positions and edges are in sixteenths of a block. */
export const UNITS_PER_BLOCK = 16;

export const MAX_BRIGHTNESS = 255;

export const QUAD_STRIDE = 18;

/**
 * A quad is a parallelogram, visible only from the side that edgeU × edgeV points to. At (u, v) in [0, 1]²:
 *
 *     position = chunk.origin + (corner + u * edgeU + v * edgeV) / UNITS_PER_BLOCK
 *     texel    = textureOrigin + (u * textureWidth, v * textureHeight)    repeating; row 0 is the top row
 *     color    = texel color * bilinear(brightness, u, v) / MAX_BRIGHTNESS    in sRGB
 */
export const QUAD_OFFSETS = {
  /** x, y, z */
  corner: 0,
  textureIndex: 3,
  /** x, y, z */
  edgeU: 4,
  textureWidth: 7,
  /** x, y, z */
  edgeV: 8,
  textureHeight: 11,
  /** At (u, v) = (0, 0), (1, 0), (0, 1), (1, 1). Includes directional shading, occlusion and shadow. */
  brightness: 12,
  /** Column, row */
  textureOrigin: 16,
} as const;
