import type { Ground } from '../art/backdrops/backdrop';
import type { Box } from '../geometry/box';
import type { Task } from '../scheduler';
import { CHUNK_SIZE } from '../simulator/world/Chunk';
import { type World } from '../simulator/world/World';
import { createChunkContext } from './chunkContext';
import { createMeshPalette } from './createMeshPalette';
import { meshIsland } from './ground/meshIsland';
import { type Island, planIslands } from './ground/planIslands';
import { meshChunk } from './meshChunk';
import { loadPaddedChunk } from './paddedChunk';
import { QuadEncoder } from './QuadEncoder';
import { type ChunkMesh, QUAD_STRIDE, type SceneMesh } from './sceneMesh';

export interface MeshOptions {
  /** The highest layer to show. The cut surface is drawn as if the blocks above were air. */
  readonly maxY?: number;
  /** Adds an island of these blocks under the build, with the build's shadow on it. */
  readonly ground?: Ground;
  /** Sizes the island for these bounds instead of the world's, so that it stays put while a build grows. */
  readonly groundFor?: Box;
  /** The width of the island around the build, in blocks. By default it grows with the build. */
  readonly groundMargin?: number;
  readonly maxQuadCount?: number;
}

/** 10.8 MB of geometry. The chunk that crosses the limit is completed. */
export const MAX_QUAD_COUNT = 300_000;

/** Converts the visible faces of `world` to quads. `world` must not change while the task runs. */
export function* meshWorld(world: World, options: MeshOptions = {}): Task<SceneMesh> {
  const { maxY = Infinity, maxQuadCount = MAX_QUAD_COUNT, ground } = options;
  const encoder = new QuadEncoder();
  const context = createChunkContext(yield* createMeshPalette(world.palette, encoder));
  // From the bottom up, so that a capped build loses its top and nothing floats.
  const sourceChunks = world
    .getChunks()
    .filter((chunk) => chunk.chunkY * CHUNK_SIZE <= maxY)
    .sort((first, second) => first.chunkY - second.chunkY);

  const chunks: ChunkMesh[] = [];
  let quadCount = 0;
  const addChunk = (chunk: ChunkMesh): void => {
    const valueCount = chunk.opaqueQuads.length + chunk.translucentQuads.length;
    if (valueCount > 0) chunks.push(chunk);
    quadCount += valueCount / QUAD_STRIDE;
  };

  let meshedChunkCount = 0;
  for (const sourceChunk of sourceChunks) {
    if (quadCount >= maxQuadCount) break;
    loadPaddedChunk(context.cells, world, sourceChunk, maxY);
    addChunk(yield* meshChunk(context, sourceChunk));
    yield ++meshedChunkCount / sourceChunks.length;
  }

  let islands: Island[] = [];
  if (ground) {
    islands = planIslands(options.groundFor ?? world.getBounds(), options.groundMargin);
    for (const island of islands) addChunk(yield* meshIsland(island, { world, maxY, ground, encoder }));
  }

  const isCapped = meshedChunkCount < sourceChunks.length;
  return { chunks, textures: encoder.textures, groundBounds: islands[0]?.bounds, quadCount, isCapped };
}
