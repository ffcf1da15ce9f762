import { useMemo, useState } from 'react';
import type { Backdrop } from '../../../core/art';
import type { Box } from '../../../core/geometry/box';
import { clampValue } from '../../../core/math/clampValue';
import { MeshCache } from '../../../core/mesh';
import type { SimulationResult } from '../../../core/simulator';
import { useTaskWithProgress } from '../../../ui';
import { useAppearance } from '../appearance/useAppearance';
import { useSceneCamera, type CameraOptions, type SceneCamera } from '../camera/useSceneCamera';
import { buildSceneContent, type SceneContent } from './buildSceneContent';

/** The state that a viewport and its controls share. */
export interface Scene extends SceneCamera {
  readonly content: SceneContent | undefined;
  readonly backdrop: Backdrop;
  /** The bounds of the finished build, which are the range of the layer slider. */
  readonly buildBounds: Box | undefined;
  readonly isMeshing: boolean;
  readonly meshingProgress: number | undefined;
  /** The highest visible layer. Undefined while the layer slider is closed. */
  readonly maxY: number | undefined;
  readonly setMaxY: (maxY: number | undefined) => void;
  readonly hasRendererFailed: boolean;
  readonly setHasRendererFailed: (hasRendererFailed: boolean) => void;
}

export interface SceneOptions extends CameraOptions {
  /** See SceneInput. Defaults to `result`. */
  readonly finalResult?: SimulationResult;
}

export function useScene(
  result: SimulationResult | undefined,
  { finalResult, ...cameraOptions }: SceneOptions,
): Scene {
  const { backdrop } = useAppearance();
  const [requestedMaxY, setMaxY] = useState<number>();
  const [hasRendererFailed, setHasRendererFailed] = useState(false);
  const buildBounds = (finalResult ?? result)?.bounds;
  const maxY =
    buildBounds && requestedMaxY !== undefined
      ? clampValue(requestedMaxY, buildBounds.min.y, buildBounds.max.y)
      : undefined;
  const [cache] = useState(() => new MeshCache());
  const createTask = useMemo(
    () =>
      result &&
      (() => buildSceneContent({ result, finalResult: finalResult ?? result, backdrop, maxY, cache })),
    [result, finalResult, backdrop, maxY, cache],
  );
  const meshing = useTaskWithProgress(createTask);
  const camera = useSceneCamera(meshing.result, cameraOptions);
  return {
    ...camera,
    content: meshing.result,
    backdrop,
    buildBounds,
    isMeshing: meshing.isRunning,
    meshingProgress: meshing.progress,
    maxY,
    setMaxY,
    hasRendererFailed,
    setHasRendererFailed,
  };
}
