import type { Box, Vector3 } from '../../../core/geometry/box';
import { addScaledVector, getDotProduct, subtractVectors } from '../../../core/geometry/vector';
import { clampValue } from '../../../core/math/clampValue';

/** An orthographic camera that circles `target`. Immutable. */
export interface OrbitCamera {
  readonly target: Vector3;
  /** Radians. At 0 the camera is south of the target, and at π/2 it is east of it. */
  readonly yaw: number;
  /** Radians above the horizon. */
  readonly pitch: number;
  /** The number of blocks across the shorter side of the viewport. */
  readonly span: number;
}

/** In points. */
export interface Viewport {
  readonly width: number;
  readonly height: number;
}

/** In points, from the top left corner of the viewport. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** Unit vectors in world space. */
export interface CameraAxes {
  readonly right: Vector3;
  readonly up: Vector3;
  readonly forward: Vector3;
}

export interface Ray {
  readonly origin: Vector3;
  readonly direction: Vector3;
}

export const DEFAULT_CAMERA: OrbitCamera = {
  target: { x: 0.5, y: 1, z: 0.5 },
  yaw: Math.PI / 4,
  pitch: Math.PI / 6,
  span: 12,
};

const MIN_SPAN = 3;
const MAX_SPAN = 2048;
const MIN_PITCH = -Math.PI / 3;
const MAX_PITCH = Math.PI / 2;
const RADIANS_PER_POINT = 0.008;

export function getCameraAxes({ yaw, pitch }: OrbitCamera): CameraAxes {
  const [sinYaw, cosYaw] = [Math.sin(yaw), Math.cos(yaw)];
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];
  return {
    right: { x: cosYaw, y: 0, z: -sinYaw },
    up: { x: -sinYaw * sinPitch, y: cosPitch, z: -cosYaw * sinPitch },
    forward: { x: -sinYaw * cosPitch, y: -sinPitch, z: -cosYaw * cosPitch },
  };
}

export function getPointsPerBlock(camera: OrbitCamera, viewport: Viewport): number {
  return Math.min(viewport.width, viewport.height) / camera.span;
}

/** Rotates the camera so that the near side of the scene follows a drag of `offset` points. */
export function rotateCamera(camera: OrbitCamera, offset: ScreenPoint): OrbitCamera {
  return {
    ...camera,
    yaw: camera.yaw - offset.x * RADIANS_PER_POINT,
    pitch: clampValue(camera.pitch + offset.y * RADIANS_PER_POINT, MIN_PITCH, MAX_PITCH),
  };
}

/** Moves the target so that the scene moves by `offset` points. */
export function panCamera(camera: OrbitCamera, viewport: Viewport, offset: ScreenPoint): OrbitCamera {
  const center = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { ...camera, target: getRay(camera, viewport, center).origin };
}

/** Magnifies by `scale`. The world position under `focalPoint` does not move. */
export function zoomCamera(
  camera: OrbitCamera,
  viewport: Viewport,
  scale: number,
  focalPoint: ScreenPoint,
): OrbitCamera {
  const zoomedCamera = { ...camera, span: clampSpan(camera.span / scale) };
  const movedPoint = projectPosition(zoomedCamera, viewport, getRay(camera, viewport, focalPoint).origin);
  return panCamera(zoomedCamera, viewport, {
    x: focalPoint.x - movedPoint.x,
    y: focalPoint.y - movedPoint.y,
  });
}

export function clampSpan(span: number): number {
  return clampValue(span, MIN_SPAN, MAX_SPAN);
}

export function projectPosition(camera: OrbitCamera, viewport: Viewport, position: Vector3): ScreenPoint {
  const { right, up } = getCameraAxes(camera);
  const offset = subtractVectors(position, camera.target);
  const pointsPerBlock = getPointsPerBlock(camera, viewport);
  return {
    x: viewport.width / 2 + getDotProduct(offset, right) * pointsPerBlock,
    y: viewport.height / 2 - getDotProduct(offset, up) * pointsPerBlock,
  };
}

/** Returns the line of sight through `point`. Its origin is at the depth of the target, inside the scene. */
export function getRay(camera: OrbitCamera, viewport: Viewport, point: ScreenPoint): Ray {
  const { right, up, forward } = getCameraAxes(camera);
  const pointsPerBlock = getPointsPerBlock(camera, viewport);
  const shiftedTarget = addScaledVector(
    camera.target,
    right,
    (point.x - viewport.width / 2) / pointsPerBlock,
  );
  return {
    origin: addScaledVector(shiftedTarget, up, (viewport.height / 2 - point.y) / pointsPerBlock),
    direction: forward,
  };
}

/** Returns the eight outer corners of the blocks in `box`. */
export function getBoxCorners({ min, max }: Box): Vector3[] {
  return [min.x, max.x + 1].flatMap((x) =>
    [min.y, max.y + 1].flatMap((y) => [min.z, max.z + 1].map((z) => ({ x, y, z }))),
  );
}
