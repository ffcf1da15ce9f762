import type { Block } from '../catalog/block';
import type { Task } from '../scheduler';
import type { BlockModel } from './BlockModel';
import type { MeshCache } from './MeshCache';

/** What the mesher needs to know about each entry of a world's palette, by palette index. */
export interface MeshPalette {
  readonly models: readonly BlockModel[];
  /** 1 for a cube of any opacity. */
  readonly cubeFlags: Uint8Array;
  /** 1 for an opaque cube, which hides the faces that touch it and darkens those beside it. */
  readonly occluderFlags: Uint8Array;
  /** 1 for a block whose faces occluders darken. */
  readonly occlusionReceiverFlags: Uint8Array;
}

export function* createMeshPalette(blocks: readonly Block[], cache: MeshCache): Task<MeshPalette> {
  const models: BlockModel[] = [];
  for (const block of blocks) {
    const model = cache.getModel(block);
    // Paints the block's textures here, between yields, instead of in the middle of a chunk.
    model.getTemplates(0);
    models.push(model);
    yield;
  }
  return {
    models,
    cubeFlags: Uint8Array.from(models, ({ art }) => (art.shape.isCube ? 1 : 0)),
    occluderFlags: Uint8Array.from(models, ({ art }) =>
      art.shape.isCube && art.opacity === 'opaque' ? 1 : 0,
    ),
    occlusionReceiverFlags: Uint8Array.from(models, (model) => (model.receivesOcclusion ? 1 : 0)),
  };
}
