import type { Ground } from '../art/backdrops/backdrop';
import type { Box, Vector3 } from '../geometry/box';
import type { Task } from '../scheduler';
import { CHUNK_SIZE } from '../simulator/world/Chunk';
import { type World } from '../simulator/world/World';
import { createChunkContext } from './chunkContext';
import { createMeshPalette } from './createMeshPalette';
import { meshIsland } from './ground/meshIsland';
import { meshPillars } from './ground/meshPillars';
import { type Island, planIslands } from './ground/planIslands';
import { MeshCache } from './MeshCache';
import { meshChunk } from './meshChunk';
import { loadPaddedChunk } from './paddedChunk';
import { countQuads } from './quads';
import type { ChunkMesh, SceneMesh } from './sceneMesh';

export interface MeshOptions {
  /** The highest layer to show. The cut surface is drawn as if the blocks above were air. */
  readonly maxY?: number;
  /** Adds an island of these blocks under the build, with the build's shadow on it. */
  readonly ground?: Ground;
  /** Sizes the island for these bounds instead of the world's, so that it stays put while a build grows. */
  readonly groundFor?: Box;
  /** The width of the island around the build, in blocks. By default it grows with the build. */
  readonly groundMargin?: number;
  /** The feet of the figures, which keep the ground under them when a deep build lowers the island. */
  readonly figurePositions?: readonly Vector3[];
  readonly maxQuadCount?: number;
  readonly cache?: MeshCache;
}

/** 10.8 MB of geometry. The chunk that crosses the limit is completed. */
const MAX_QUAD_COUNT = 300_000;

/** Converts the visible faces of `world` to quads. `world` must not change while the task runs. */
export function* meshWorld(world: World, options: MeshOptions = {}): Task<SceneMesh> {
  const {
    maxY = Infinity,
    maxQuadCount = MAX_QUAD_COUNT,
    ground,
    figurePositions = [],
    cache = new MeshCache(),
  } = options;
  const { encoder } = cache;
  const context = createChunkContext(yield* createMeshPalette(world.palette, cache));
  // From the bottom up, so that a capped build loses its top and nothing floats.
  const sourceChunks = world
    .getChunks()
    .filter((chunk) => chunk.chunkY * CHUNK_SIZE <= maxY)
    .sort((first, second) => first.chunkY - second.chunkY);

  const chunks: ChunkMesh[] = [];
  let quadCount = 0;
  const addChunk = (chunk: ChunkMesh): void => {
    if (countQuads(chunk) > 0) chunks.push(chunk);
    quadCount += countQuads(chunk);
  };

  let meshedChunkCount = 0;
  for (const sourceChunk of sourceChunks) {
    if (quadCount >= maxQuadCount) break;
    loadPaddedChunk(context.cells, world, sourceChunk, maxY);
    let chunk = cache.findMesh(context, sourceChunk);
    if (chunk === undefined) {
      chunk = yield* meshChunk(context, sourceChunk);
      cache.storeMesh(context, sourceChunk, chunk);
    }
    addChunk(chunk);
    yield ++meshedChunkCount / sourceChunks.length;
  }
  cache.retainMeshes(chunks);

  let islands: Island[] = [];
  if (ground) {
    islands = planIslands(options.groundFor ?? world.getBounds(), options.groundMargin);
    const visibleChunks = sourceChunks.slice(0, meshedChunkCount);
    for (const island of islands) {
      addChunk(yield* meshIsland(island, { world, visibleChunks, maxY, ground, encoder }));
    }
    // A second island already carries the character.
    if (islands.length === 1)
      addChunk(yield* meshPillars(islands[0]!, { world, ground, figurePositions, cache }));
  }

  const omittedChunks = new Set(sourceChunks.slice(meshedChunkCount));
  return {
    chunks,
    textures: [...encoder.textures],
    groundBounds: islands[0]?.bounds,
    quadCount,
    isCapped: omittedChunks.size > 0,
    omittedChunks,
  };
}
