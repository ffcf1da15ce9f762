import type { BlockArt } from '../../art/blockArt';
import { getBlockArt } from '../../art/getBlockArt';
import { CUBE, SLAB } from '../../art/shapes/basicShapes';
import { STAIRS } from '../../art/shapes/stairs';
import type { Task } from '../../scheduler';
import { type Chunk, CHUNK_SIZE } from '../../simulator/world/Chunk';
import { type World } from '../../simulator/world/World';
import { SHADOW_DRIFT } from '../lighting';
import type { Island } from './planIslands';

export interface VisibleBuild {
  readonly world: World;
  readonly visibleChunks: readonly Chunk[];
  readonly maxY: number;
}

const CAST_SHADOW_DARKNESS = 0.24;
const CONTACT_SHADOW_DARKNESS = 0.56;

/** Returns a brightness factor for each tile corner, in rows of `columnCount + 1`. */
export function* computeIslandLight(
  island: Island,
  { world, visibleChunks, maxY }: VisibleBuild,
): Task<Float32Array> {
  const { columnCount, rowCount } = island;
  const tileDarkness = new Float32Array(columnCount * rowCount);
  const contactY = island.bounds.max.y + 1;
  const passes = [
    { lastY: maxY, darkness: CAST_SHADOW_DARKNESS },
    { lastY: Math.min(maxY, contactY), darkness: CONTACT_SHADOW_DARKNESS },
  ];
  const casterFlags = Uint8Array.from(world.palette, ({ id }) => Number(castsShadow(getBlockArt(id))));
  for (const pass of passes) {
    for (const chunk of visibleChunks) {
      projectChunk(chunk, island, { ...pass, casterFlags, tileDarkness });
      yield;
    }
  }

  // Each corner takes the mean of its four tiles, which softens the shadow's edge.
  const cornerLight = new Float32Array((columnCount + 1) * (rowCount + 1)).fill(1);
  tileDarkness.forEach((darkness, tileIndex) => {
    if (darkness === 0) return;
    const cornerIndex = tileIndex + Math.floor(tileIndex / columnCount);
    for (const offset of [0, 1, columnCount + 1, columnCount + 2])
      cornerLight[cornerIndex + offset]! -= darkness / 4;
  });
  return cornerLight;
}

function castsShadow({ shape, opacity }: BlockArt): boolean {
  return opacity === 'opaque' && (shape === CUBE || shape === STAIRS || shape === SLAB);
}

interface ShadowPass {
  /** The highest layer that casts a shadow. */
  readonly lastY: number;
  readonly darkness: number;
  readonly casterFlags: Uint8Array;
  readonly tileDarkness: Float32Array;
}

function projectChunk(
  chunk: Chunk,
  island: Island,
  { lastY, darkness, casterFlags, tileDarkness }: ShadowPass,
): void {
  const { bounds, tileSize, columnCount, rowCount } = island;
  const { paletteIndexes, rowMasks } = chunk;
  for (let y = 0; y < CHUNK_SIZE; y++) {
    const worldY = chunk.chunkY * CHUNK_SIZE + y;
    const height = worldY - bounds.max.y - 1;
    if (height < 0 || worldY > lastY) continue;
    const offsetX = chunk.chunkX * CHUNK_SIZE - bounds.min.x + Math.round(height * SHADOW_DRIFT.x);
    const offsetZ = chunk.chunkZ * CHUNK_SIZE - bounds.min.z + Math.round(height * SHADOW_DRIFT.z);
    const startX = Math.max(0, -offsetX);
    const endX = Math.min(CHUNK_SIZE, columnCount * tileSize - offsetX);
    for (let z = 0; z < CHUNK_SIZE; z++) {
      const rowIndex = y * CHUNK_SIZE + z;
      if (rowMasks[rowIndex] === 0) continue;
      const row = Math.floor((offsetZ + z) / tileSize);
      if (row < 0 || row >= rowCount) continue;
      const startCell = rowIndex * CHUNK_SIZE;
      const startTile = row * columnCount;
      for (let x = startX; x < endX; x++) {
        if (casterFlags[paletteIndexes[startCell + x]!])
          tileDarkness[startTile + (((offsetX + x) / tileSize) | 0)] = darkness;
      }
    }
  }
}
