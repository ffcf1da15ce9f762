import type { Block } from '../catalog/block';
import { type Box, getBoxUnion } from '../geometry/box';
import { subtractVectors } from '../geometry/vector';
import type { Chunk } from '../simulator/world/Chunk';
import { getBlockKey, getChunkKey } from '../simulator/world/World';
import { BlockModel } from './BlockModel';
import type { ChunkContext } from './chunkContext';
import { getRowStartCell } from './paddedChunk';
import { QuadEncoder } from './QuadEncoder';
import { countQuads } from './quads';
import type { ChunkMesh } from './sceneMesh';

/** A chunk's mesh, with the padded chunk that it was made from. */
interface CacheEntry {
  readonly mesh: ChunkMesh;
  readonly bounds: Box;
  readonly cells: Uint16Array;
  readonly models: readonly BlockModel[];
}

/** Comparing a chunk with fewer quads costs about as much as meshing it. */
const MIN_CACHED_QUAD_COUNT = 128;

/** Kept between calls of `meshWorld`, so that an edit meshes only the chunks that it changed. */
export class MeshCache {
  readonly encoder = new QuadEncoder();
  private readonly modelByBlockKey = new Map<string, BlockModel>();
  private readonly entryByChunkKey = new Map<number, CacheEntry>();

  /** Equal blocks of different worlds share one model. */
  getModel(block: Block): BlockModel {
    const key = getBlockKey(block);
    const model = this.modelByBlockKey.get(key) ?? new BlockModel(block, this.encoder);
    this.modelByBlockKey.set(key, model);
    return model;
  }

  /** Requires that `context.cells` holds `chunk`, padded. So does `storeMesh`. */
  findMesh(context: ChunkContext, chunk: Chunk): ChunkMesh | undefined {
    const entry = this.entryByChunkKey.get(getChunkKey(chunk.chunkX, chunk.chunkY, chunk.chunkZ));
    if (entry === undefined) return undefined;
    return hasEqualBlocks(entry, context, getBoxUnion(entry.bounds, chunk.getBounds()))
      ? entry.mesh
      : undefined;
  }

  storeMesh({ cells, palette }: ChunkContext, chunk: Chunk, mesh: ChunkMesh): void {
    if (countQuads(mesh) < MIN_CACHED_QUAD_COUNT) return;
    const entry = { mesh, bounds: chunk.getBounds(), cells: cells.slice(), models: palette.models };
    this.entryByChunkKey.set(getChunkKey(chunk.chunkX, chunk.chunkY, chunk.chunkZ), entry);
  }

  /** Evicts every mesh but `meshes`. */
  retainMeshes(meshes: readonly ChunkMesh[]): void {
    const retainedMeshes = new Set(meshes);
    for (const [key, { mesh }] of this.entryByChunkKey) {
      if (!retainedMeshes.has(mesh)) this.entryByChunkKey.delete(key);
    }
  }
}

/** Compares the blocks in `bounds` and in the one-block shell around it. */
function hasEqualBlocks(
  entry: CacheEntry,
  { cells, palette: { models } }: ChunkContext,
  bounds: Box,
): boolean {
  const { cells: cachedCells, models: cachedModels } = entry;
  const min = subtractVectors(bounds.min, entry.mesh.origin);
  const max = subtractVectors(bounds.max, entry.mesh.origin);
  for (let y = min.y - 1; y <= max.y + 1; y++) {
    for (let z = min.z - 1; z <= max.z + 1; z++) {
      const rowStartCell = getRowStartCell(y, z);
      const lastCell = rowStartCell + max.x + 1;
      for (let cell = rowStartCell + min.x - 1; cell <= lastCell; cell++) {
        if (models[cells[cell]!] !== cachedModels[cachedCells[cell]!]) return false;
      }
    }
  }
  return true;
}
