import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { SceneContent } from '../scene/buildSceneContent';
import { CameraController } from './CameraController';
import { areBoxesInView, frameBoxes, type FrameInsets } from './frameBoxes';
import { DEFAULT_CAMERA, type OrbitCamera, type Viewport } from './orbitCamera';

export type ViewAngles = Pick<OrbitCamera, 'yaw' | 'pitch'>;

export interface CameraOptions {
  /** Replaces the three-quarter view, at first and after a reset. */
  readonly viewAngles?: ViewAngles;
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
  /** Returns to the initial view of the whole scene. */
  readonly resetCamera: () => void;
}

const ANIMATION_DURATION_MS = 250;
const FULL_TURN = 2 * Math.PI;

export function useSceneCamera(
  content: SceneContent | undefined,
  { viewAngles, getInsets, framesEveryChange }: CameraOptions,
): SceneCamera {
  const [controller] = useState(() => new CameraController());
  const [viewport, setViewport] = useState<Viewport>();
  const isMotionReduced = useReducedMotion();
  const initialCamera = { ...DEFAULT_CAMERA, ...viewAngles };

  function animateCamera(camera: OrbitCamera): void {
    const isFirstMove = controller.getCamera() === DEFAULT_CAMERA;
    controller.animateTo(camera, isMotionReduced || isFirstMove ? 0 : ANIMATION_DURATION_MS);
  }

  function frameScene(camera: OrbitCamera): void {
    if (!content || !viewport) return;
    const orientedCamera = camera === DEFAULT_CAMERA ? initialCamera : camera;
    animateCamera(frameBoxes(orientedCamera, viewport, content.framedBoxes, getInsets?.(viewport)));
  }

  function resetCamera(): void {
    const turnCount = Math.round((controller.getCamera().yaw - initialCamera.yaw) / FULL_TURN);
    frameScene({ ...initialCamera, yaw: initialCamera.yaw + turnCount * FULL_TURN });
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
