import type { Backdrop } from '../../../core/art';
import type { Box } from '../../../core/geometry/box';
import { meshWorld, type SceneMesh } from '../../../core/mesh';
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
}

export function* buildSceneContent({ result, finalResult, backdrop, maxY }: SceneInput): Task<SceneContent> {
  const focusBounds = getFocusBounds(finalResult);
  const mesh = yield* meshWorld(result.world, { maxY, ground: backdrop.ground, groundFor: focusBounds });
  const opaqueBatches = yield* batchQuads(
    mesh.chunks.map(({ origin, opaqueQuads }) => ({ origin, quads: opaqueQuads })),
  );
  const framedBoxes = mesh.groundBounds ? [focusBounds, trimCorners(mesh.groundBounds)] : [focusBounds];
  return {
    result,
    backdrop,
    maxY,
    mesh,
    opaqueBatches,
    entityGroups: groupEntities(result.entities),
    framedBoxes,
  };
}

/** The island's corners are rounded off, so framing its whole box would waste space. */
function trimCorners({ min, max }: Box): Box {
  const inset = Math.min(2, (Math.min(max.x - min.x, max.z - min.z) + 1) / 16);
  return {
    min: { ...min, x: min.x + inset, z: min.z + inset },
    max: { ...max, x: max.x - inset, z: max.z - inset },
  };
}
