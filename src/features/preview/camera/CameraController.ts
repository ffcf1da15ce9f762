import { addScaledVector, subtractVectors } from '../../../core/geometry/vector';
import { ObservableValue } from '../../../core/observable/ObservableValue';
import { DEFAULT_CAMERA, type OrbitCamera } from './orbitCamera';

/** Holds the camera outside React state, so that a gesture re-renders only the components that subscribe. */
export class CameraController {
  /** True once the user has moved the camera. */
  hasUserMoved = false;
  private readonly camera = new ObservableValue(DEFAULT_CAMERA);
  private animationFrameId: number | undefined;

  readonly getCamera = this.camera.getValue;
  readonly subscribe = this.camera.subscribe;

  markUserMoved(): void {
    this.hasUserMoved = true;
  }

  clearUserMoved(): void {
    this.hasUserMoved = false;
  }

  applyGesture(transform: (camera: OrbitCamera) => OrbitCamera): void {
    this.markUserMoved();
    this.moveTo(transform(this.getCamera()));
  }

  moveTo(camera: OrbitCamera): void {
    this.stopAnimation();
    this.camera.setValue(camera);
  }

  /** Moves with a cubic ease-out. */
  animateTo(destination: OrbitCamera, durationMs: number): void {
    const start = this.getCamera();
    const startTime = Date.now();
    const advanceFrame = (): void => {
      const elapsedMs = Date.now() - startTime;
      if (elapsedMs >= durationMs) return this.moveTo(destination);
      this.moveTo(interpolateCamera(start, destination, 1 - (1 - elapsedMs / durationMs) ** 3));
      this.animationFrameId = requestAnimationFrame(advanceFrame);
    };
    advanceFrame();
  }

  stopAnimation(): void {
    if (this.animationFrameId !== undefined) cancelAnimationFrame(this.animationFrameId);
    this.animationFrameId = undefined;
  }
}

function interpolateCamera(start: OrbitCamera, end: OrbitCamera, fraction: number): OrbitCamera {
  return {
    target: addScaledVector(start.target, subtractVectors(end.target, start.target), fraction),
    yaw: start.yaw + (end.yaw - start.yaw) * fraction,
    pitch: start.pitch + (end.pitch - start.pitch) * fraction,
    span: start.span * (end.span / start.span) ** fraction,
  };
}
