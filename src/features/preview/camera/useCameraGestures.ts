import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { panCamera, rotateCamera, zoomCamera, type ScreenPoint, type Viewport } from './orbitCamera';
import type { SceneCamera } from './useSceneCamera';

const TAP_TOLERANCE_POINTS = 8;
const DOUBLE_TAP_SCALE = 2;

/**
 * One finger orbits, two fingers pan and zoom, a double tap zooms in, and a tap calls `onTap`.
 * The callbacks run on the JavaScript thread, which owns the GL context.
 */
export function useCameraGestures(
  { controller, animateCamera }: SceneCamera,
  viewport: Viewport,
  onTap?: (point: ScreenPoint) => void,
): ComposedGesture {
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: TAP_TOLERANCE_POINTS,
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      const offset = { x: changeX, y: changeY };
      controller.applyGesture((camera) =>
        numberOfPointers > 1 ? panCamera(camera, viewport, offset) : rotateCamera(camera, offset),
      );
    },
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      controller.applyGesture((camera) =>
        zoomCamera(camera, viewport, scaleChange, { x: focalX, y: focalY }),
      );
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: TAP_TOLERANCE_POINTS,
    onActivate: ({ x, y }) => onTap?.({ x, y }),
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: 2 * TAP_TOLERANCE_POINTS,
    onActivate: ({ x, y }) => {
      controller.markUserMoved();
      animateCamera(zoomCamera(controller.getCamera(), viewport, DOUBLE_TAP_SCALE, { x, y }));
    },
  });
  return useCompetingGestures(useSimultaneousGestures(drag, pinch), useSimultaneousGestures(tap, doubleTap));
}
