import { addScaledVector, subtractVectors } from '../../../core/geometry/vector';
import { DEFAULT_CAMERA, type OrbitCamera } from './orbitCamera';

/** Holds the camera outside React state, so that a gesture re-renders only the components that subscribe. */
export class CameraController {
  /** True once the user has moved the camera. */
  hasUserMoved = false;
  private camera = DEFAULT_CAMERA;
  private animationFrameId: number | undefined;
  private readonly listeners = new Set<() => void>();

  readonly getCamera = (): OrbitCamera => this.camera;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  markUserMoved(): void {
    this.hasUserMoved = true;
  }

  clearUserMoved(): void {
    this.hasUserMoved = false;
  }

  applyGesture(transform: (camera: OrbitCamera) => OrbitCamera): void {
    this.markUserMoved();
    this.moveTo(transform(this.camera));
  }

  moveTo(camera: OrbitCamera): void {
    this.stopAnimation();
    this.camera = camera;
    for (const listener of this.listeners) listener();
  }

  /** Moves with a cubic ease-out. */
  animateTo(destination: OrbitCamera, durationMs: number): void {
    const start = this.camera;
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
