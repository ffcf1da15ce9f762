import type { Ground } from '../../art/backdrops/backdrop';
import { containsPosition, type Vector3 } from '../../geometry/box';
import { floorVector } from '../../geometry/vector';
import type { Task } from '../../scheduler';
import { AIR, type World } from '../../simulator/world/World';
import type { MeshCache } from '../MeshCache';
import { QuadBuffer } from '../QuadBuffer';
import { createOpaqueChunk } from '../quads';
import type { ChunkMesh } from '../sceneMesh';
import { type Island, SURFACE_Y } from './planIslands';

interface PillarScene {
  readonly world: World;
  readonly ground: Ground;
  readonly figurePositions: readonly Vector3[];
  readonly cache: MeshCache;
}

/** When an island has moved below a deep build, keeps a column of ground under each figure on the old surface. */
export function* meshPillars(
  { bounds }: Island,
  { world, ground, figurePositions, cache }: PillarScene,
): Task<ChunkMesh> {
  const { min, max } = bounds;
  const layerYs = Array.from({ length: SURFACE_Y - max.y }, (_, depth) => SURFACE_Y - depth);
  const quads = new QuadBuffer();
  for (const feet of figurePositions.map(floorVector)) {
    const isOnSurface = feet.y === SURFACE_Y + 1 && containsPosition(bounds, { ...feet, y: max.y });
    if (!isOnSurface || layerYs.some((y) => world.getBlock({ ...feet, y }) !== AIR)) continue;
    for (const y of layerYs) {
      const model = cache.getModel({ id: y === SURFACE_Y ? ground.surfaceId : ground.soilId, states: {} });
      for (const { quad } of model.getTemplates(0))
        quads.addQuad(quad, feet.x - min.x, y - min.y, feet.z - min.z);
    }
    yield;
  }
  return createOpaqueChunk(min, quads.takeQuads());
}
