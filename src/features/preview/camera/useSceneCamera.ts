import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { SceneContent } from '../scene/buildSceneContent';
import { CameraController } from './CameraController';
import { areBoxesInView, frameBoxes, type FrameInsets } from './frameBoxes';
import { DEFAULT_CAMERA, type OrbitCamera, type Viewport } from './orbitCamera';

export interface CameraOptions {
  readonly getInsets?: (viewport: Viewport) => FrameInsets;
  /**
   * Frames the scene whenever its bounds change. Otherwise the camera stays put, except that it follows a build that
   * leaves the view until the user first moves it.
   */
  readonly framesEveryChange?: boolean;
}

export interface SceneCamera {
  readonly controller: CameraController;
  /** Undefined before the first layout. */
  readonly viewport: Viewport | undefined;
  readonly setViewport: (viewport: Viewport) => void;
  readonly animateCamera: (camera: OrbitCamera) => void;
  /** Returns to the three-quarter view of the whole scene. */
  readonly resetCamera: () => void;
}

const ANIMATION_DURATION_MS = 250;
const FULL_TURN = 2 * Math.PI;

export function useSceneCamera(
  content: SceneContent | undefined,
  { getInsets, framesEveryChange }: CameraOptions,
): SceneCamera {
  const [controller] = useState(() => new CameraController());
  const [viewport, setViewport] = useState<Viewport>();
  const isMotionReduced = useReducedMotion();

  function animateCamera(camera: OrbitCamera): void {
    const isFirstMove = controller.getCamera() === DEFAULT_CAMERA;
    controller.animateTo(camera, isMotionReduced || isFirstMove ? 0 : ANIMATION_DURATION_MS);
  }

  function frameScene(camera: OrbitCamera): void {
    if (content && viewport)
      animateCamera(frameBoxes(camera, viewport, content.framedBoxes, getInsets?.(viewport)));
  }

  function resetCamera(): void {
    const turnCount = Math.round((controller.getCamera().yaw - DEFAULT_CAMERA.yaw) / FULL_TURN);
    frameScene({ ...DEFAULT_CAMERA, yaw: DEFAULT_CAMERA.yaw + turnCount * FULL_TURN });
  }

  const handleBoundsChange = useEffectEvent(() => {
    if (!content || !viewport) return;
    const camera = controller.getCamera();
    const isOutOfView = camera === DEFAULT_CAMERA || !areBoxesInView(camera, viewport, content.framedBoxes);
    if (framesEveryChange || (isOutOfView && !controller.hasUserMoved)) frameScene(camera);
  });
  const handleViewportChange = useEffectEvent(() => {
    if (!controller.hasUserMoved) frameScene(controller.getCamera());
  });

  const framedBoxesKey = JSON.stringify(content?.framedBoxes);
  useLayoutEffect(() => handleBoundsChange(), [framedBoxesKey]);
  useLayoutEffect(() => handleViewportChange(), [viewport]);
  useEffect(() => () => controller.stopAnimation(), [controller]);

  return { controller, viewport, setViewport, animateCamera, resetCamera };
}
