import type { MeshPalette } from './createMeshPalette';
import { PADDED_CELL_COUNT } from './paddedChunk';
import { QuadBuffer } from './QuadBuffer';

/** The state that the passes over one chunk share. */
export interface ChunkContext {
  readonly palette: MeshPalette;
  /** The palette indexes of the padded chunk. */
  readonly cells: Uint16Array;
  /** Scratch space of meshCubeFaces. All zero between passes. */
  readonly faceKeys: Int32Array;
  /** Scratch space of meshShapedBlocks. */
  readonly variants: Int8Array;
  readonly opaqueQuads: QuadBuffer;
  readonly translucentQuads: QuadBuffer;
}

export function createChunkContext(palette: MeshPalette): ChunkContext {
  return {
    palette,
    cells: new Uint16Array(PADDED_CELL_COUNT),
    faceKeys: new Int32Array(PADDED_CELL_COUNT),
    variants: new Int8Array(PADDED_CELL_COUNT),
    opaqueQuads: new QuadBuffer(),
    translucentQuads: new QuadBuffer(),
  };
}
