import type { Box } from '../../../core/geometry/box';
import { addScaledVector, getDotProduct } from '../../../core/geometry/vector';
import {
  clampSpan,
  getBoxCorners,
  getCameraAxes,
  panCamera,
  projectPosition,
  type OrbitCamera,
  type Viewport,
} from './orbitCamera';

/** The points that controls cover at each edge of the viewport. */
export interface FrameInsets {
  readonly top?: number;
  readonly bottom?: number;
  readonly left?: number;
}

const FILL_RATIO = 0.94;
/** In a short viewport the scene extends under the controls instead of shrinking further. */
const MIN_HEIGHT_RATIO = 0.6;

/** Centers `boxes` between the insets at the largest size that fits, without rotating the camera. */
export function frameBoxes(
  camera: OrbitCamera,
  viewport: Viewport,
  boxes: readonly Box[],
  { top = 0, bottom = 0, left = 0 }: FrameInsets = {},
): OrbitCamera {
  if (boxes.length === 0) return camera;
  const corners = boxes.flatMap(getBoxCorners);
  const axes = getCameraAxes(camera);
  const extents = { right: 0, up: 0, forward: 0 };
  let target = { x: 0, y: 0, z: 0 };
  for (const axisName of ['right', 'up', 'forward'] as const) {
    const distances = corners.map((corner) => getDotProduct(corner, axes[axisName]));
    const [min, max] = [Math.min(...distances), Math.max(...distances)];
    extents[axisName] = max - min;
    target = addScaledVector(target, axes[axisName], (min + max) / 2);
  }
  const freeHeight = Math.max(viewport.height - top - bottom, viewport.height * MIN_HEIGHT_RATIO);
  const pointsPerBlock =
    Math.min((viewport.width - left) / extents.right, freeHeight / extents.up) * FILL_RATIO;
  const span = clampSpan(Math.min(viewport.width, viewport.height) / pointsPerBlock);
  return panCamera({ ...camera, target, span }, viewport, { x: left / 2, y: (top - bottom) / 2 });
}

/** Returns whether `boxes` lie inside the viewport, at more than a third of their framed size. */
export function areBoxesInView(camera: OrbitCamera, viewport: Viewport, boxes: readonly Box[]): boolean {
  const isInside = boxes
    .flatMap(getBoxCorners)
    .map((corner) => projectPosition(camera, viewport, corner))
    .every(({ x, y }) => x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height);
  return isInside && frameBoxes(camera, viewport, boxes).span > camera.span / 3;
}
