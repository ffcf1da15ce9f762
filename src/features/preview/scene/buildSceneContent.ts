import type { Backdrop } from '../../../core/art';
import type { Box } from '../../../core/geometry/box';
import { meshWorld, type MeshCache, type SceneMesh } from '../../../core/mesh';
import type { Task } from '../../../core/scheduler';
import type { SimulationResult } from '../../../core/simulator';
import { batchQuads, type QuadBatch } from '../gl/batchQuads';
import { getFocusBounds } from './getFocusBounds';
import { groupEntities, type EntityGroup } from './groupEntities';

/** Everything that one frame shows. */
export interface SceneContent {
  readonly result: SimulationResult;
  readonly backdrop: Backdrop;
  /** The highest visible layer. Undefined when the build is not cut. */
  readonly maxY: number | undefined;
  readonly mesh: SceneMesh;
  readonly opaqueBatches: readonly QuadBatch[];
  readonly entityGroups: readonly EntityGroup[];
  /** What the camera shows when it frames the scene. */
  readonly framedBoxes: readonly Box[];
}

export interface SceneInput extends Pick<SceneContent, 'result' | 'backdrop' | 'maxY'> {
  /** The end of the run that `result` is a step of. It sizes the ground, which then stays put during playback. */
  readonly finalResult: SimulationResult;
  readonly cache?: MeshCache;
}

export function* buildSceneContent({
  result,
  finalResult,
  backdrop,
  maxY,
  cache,
}: SceneInput): Task<SceneContent> {
  const focusBounds = getFocusBounds(finalResult);
  // A figure is cut away with the layer that it stands on.
  const entityGroups = groupEntities(
    result.entities.filter(({ position }) => maxY === undefined || Math.floor(position.y) - 1 <= maxY),
  );
  const mesh = yield* meshWorld(result.world, {
    maxY,
    ground: backdrop.ground,
    groundFor: focusBounds,
    figurePositions: entityGroups.map(({ entity }) => entity.position),
    cache,
  });
  const opaqueBatches = yield* batchQuads(
    mesh.chunks.map(({ origin, opaqueQuads }) => ({ origin, quads: opaqueQuads })),
  );
  const framedBoxes = mesh.groundBounds ? [focusBounds, trimCorners(mesh.groundBounds)] : [focusBounds];
  return { result, backdrop, maxY, mesh, opaqueBatches, entityGroups, framedBoxes };
}

/** The island's corners are rounded off, so framing its whole box would waste space. */
function trimCorners({ min, max }: Box): Box {
  const inset = Math.min(2, (Math.min(max.x - min.x, max.z - min.z) + 1) / 16);
  return {
    min: { ...min, x: min.x + inset, z: min.z + inset },
    max: { ...max, x: max.x - inset, z: max.z - inset },
  };
}
