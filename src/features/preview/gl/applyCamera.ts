import type { OrthographicCamera } from 'three';
import { getPointsPerBlock, type OrbitCamera, type Viewport } from '../camera/orbitCamera';

/** `depthRadius` is the visible distance, in blocks, both in front of the target and behind it. */
export function applyCamera(
  glCamera: OrthographicCamera,
  camera: OrbitCamera,
  viewport: Viewport,
  depthRadius: number,
): void {
  const pointsPerBlock = getPointsPerBlock(camera, viewport);
  glCamera.right = viewport.width / pointsPerBlock / 2;
  glCamera.left = -glCamera.right;
  glCamera.top = viewport.height / pointsPerBlock / 2;
  glCamera.bottom = -glCamera.top;
  glCamera.near = -depthRadius;
  glCamera.far = depthRadius;
  glCamera.position.copy(camera.target);
  glCamera.rotation.set(-camera.pitch, camera.yaw, 0, 'YXZ');
  glCamera.updateProjectionMatrix();
}
