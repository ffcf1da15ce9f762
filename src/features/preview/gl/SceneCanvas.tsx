import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { paintBackdrop } from '../../../core/art';
import type { Box } from '../../../core/geometry/box';
import { useAppearance } from '../appearance/useAppearance';
import type { Viewport } from '../camera/orbitCamera';
import type { Scene } from '../scene/useScene';
import { isAppActive, subscribeToAppActivity } from './appActivity';
import { SceneRenderer } from './SceneRenderer';

export interface SceneCanvasProps {
  readonly scene: Scene;
  readonly viewport: Viewport;
  /** Compared by identity, like `selectedBox`. */
  readonly highlightedBoxes?: readonly Box[];
  readonly selectedBox?: Box;
}

/** In points. */
const SURFACE_SIZE_STEP = 64;

/**
 * Draws a scene. expo-gl fixes the size of a surface when it creates it, so a larger viewport needs a new one.
 * A smaller viewport, as under the keyboard, uses a part of the current surface.
 */
export function SceneCanvas(props: SceneCanvasProps): ReactNode {
  const { viewport } = props;
  const isActive = useSyncExternalStore(subscribeToAppActivity, isAppActive);
  const [surfaceSize, setSurfaceSize] = useState<Viewport>();
  const needsSurface =
    !surfaceSize || viewport.width > surfaceSize.width || viewport.height > surfaceSize.height;
  if (needsSurface && isActive) setSurfaceSize(getSurfaceSize(viewport));
  if (surfaceSize === undefined) return null;
  return <Surface key={`${surfaceSize.width}x${surfaceSize.height}`} surfaceSize={surfaceSize} {...props} />;
}

function getSurfaceSize({ width, height }: Viewport): Viewport {
  const roundUp = (length: number): number => Math.ceil(length / SURFACE_SIZE_STEP) * SURFACE_SIZE_STEP;
  return { width: roundUp(width), height: roundUp(height) };
}

function Surface({
  scene: { content, controller },
  viewport,
  surfaceSize,
  highlightedBoxes,
  selectedBox,
}: SceneCanvasProps & { readonly surfaceSize: Viewport }): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const { backdrop, look } = useAppearance();
  const [renderer, setRenderer] = useState<SceneRenderer>();

  // Android calls this again after it has destroyed the surface.
  function handleContextCreate(gl: ExpoWebGLRenderingContext): void {
    try {
      setRenderer(new SceneRenderer(gl, surfaceSize, showBoundary));
    } catch (error) {
      showBoundary(error);
    }
  }

  useLayoutEffect(() => () => renderer?.dispose(), [renderer]);

  useEffect(() => {
    const updateView = (): void => renderer?.setView(controller.getCamera(), viewport);
    updateView();
    return controller.subscribe(updateView);
  }, [renderer, controller, viewport]);

  useEffect(() => {
    renderer?.setSky(paintBackdrop(backdrop, Math.ceil(viewport.width), Math.ceil(viewport.height)));
  }, [renderer, backdrop, viewport]);

  useEffect(() => {
    if (content) renderer?.setContent(content, look);
  }, [renderer, content, look]);

  // The outline of a capped build shows its full size.
  const outlinedBox = selectedBox ?? (content?.mesh.isCapped ? content.result.bounds : undefined);
  useEffect(() => {
    renderer?.setOutlines(highlightedBoxes ?? [], outlinedBox ? [outlinedBox] : []);
  }, [renderer, highlightedBoxes, outlinedBox]);

  useEffect(() => subscribeToAppActivity(() => renderer?.requestFrame()), [renderer]);

  return <GLView style={surfaceSize} onContextCreate={handleContextCreate} />;
}
