import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Color, OrthographicCamera, Scene, type WebGLRenderer } from 'three';
import type { CharacterLook } from '../../../core/art';
import type { RgbaImage } from '../../../core/art/image';
import type { Box, Vector3 } from '../../../core/geometry/box';
import { getDotProduct, subtractVectors } from '../../../core/geometry/vector';
import { COLORS } from '../../../ui';
import {
  DEFAULT_CAMERA,
  getBoxCorners,
  getCameraAxes,
  type OrbitCamera,
  type Viewport,
} from '../camera/orbitCamera';
import type { SceneContent } from '../scene/buildSceneContent';
import { getAtmosphere } from '../scene/getAtmosphere';
import { isAppActive } from './appActivity';
import { applyCamera } from './applyCamera';
import { BuildLayer } from './BuildLayer';
import { createWebGlRenderer } from './createWebGlRenderer';
import { FigureLayer } from './FigureLayer';
import { HighlightLayer } from './HighlightLayer';
import { SkyLayer } from './SkyLayer';

/** In blocks, beyond the framed boxes. The depth range stays short because Android's depth buffer has 16 bits. */
const DEPTH_MARGIN = 48;

/** Owns the GL resources of one context. Each setter schedules one frame, so an idle scene draws none. */
export class SceneRenderer {
  private readonly renderer: WebGLRenderer;
  private readonly scene = new Scene();
  private readonly glCamera = new OrthographicCamera();
  private readonly tint = new Color();
  private readonly layers;
  private camera = DEFAULT_CAMERA;
  private viewport: Viewport;
  private sceneCorners: readonly Vector3[] = [];
  private frameId: number | undefined;
  private isDisposed = false;

  /** `surfaceSize` is the size of the GL view in points. `onError` receives failures of later frames. */
  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    private readonly surfaceSize: Viewport,
    private readonly onError: (error: unknown) => void,
  ) {
    const pixelRatio = gl.drawingBufferWidth / surfaceSize.width;
    this.renderer = createWebGlRenderer(gl);
    this.renderer.setDrawingBufferSize(surfaceSize.width, surfaceSize.height, pixelRatio);
    this.viewport = surfaceSize;
    // In drawing order.
    this.layers = {
      sky: new SkyLayer(pixelRatio),
      build: new BuildLayer(this.tint),
      figures: new FigureLayer(this.tint),
      highlights: new HighlightLayer(COLORS.dark.warning, pixelRatio),
      selection: new HighlightLayer(COLORS.dark.onOverlay, pixelRatio),
    };
    for (const layer of Object.values(this.layers)) this.scene.add(layer.object);
  }

  setSky(image: RgbaImage): void {
    this.layers.sky.setImage(image);
    this.requestFrame();
  }

  setContent(content: SceneContent, look: CharacterLook): void {
    const atmosphere = getAtmosphere(content.result.timeOfDay, content.result.weather);
    this.tint.fromArray(atmosphere.blockTint);
    this.layers.sky.setAtmosphere(atmosphere);
    this.layers.build.setContent(content);
    this.layers.figures.setEntities(content, look);
    this.sceneCorners = content.framedBoxes.flatMap(getBoxCorners);
    // A frame before the sort would show the build without its glass.
    this.requestFrameAfterSort();
  }

  setOutlines(highlightedBoxes: readonly Box[], selectedBoxes: readonly Box[]): void {
    this.layers.highlights.setBoxes(highlightedBoxes);
    this.layers.selection.setBoxes(selectedBoxes);
    this.requestFrame();
  }

  /** `viewport` is the part of the surface in use, from its top left corner. */
  setView(camera: OrbitCamera, viewport: Viewport): void {
    this.camera = camera;
    this.viewport = viewport;
    this.requestFrame();
    this.requestFrameAfterSort();
  }

  requestFrame(): void {
    if (this.isDisposed) return;
    this.frameId ??= requestAnimationFrame(() => {
      this.frameId = undefined;
      try {
        if (isAppActive()) this.drawFrame();
      } catch (error) {
        this.onError(error);
      }
    });
  }

  dispose(): void {
    this.isDisposed = true;
    if (this.frameId !== undefined) cancelAnimationFrame(this.frameId);
    for (const layer of Object.values(this.layers)) layer.dispose();
    this.renderer.dispose();
  }

  private requestFrameAfterSort(): void {
    this.layers.build.sortTranslucentQuads(getCameraAxes(this.camera).forward).then((hasChanged) => {
      if (hasChanged) this.requestFrame();
    }, this.onError);
  }

  private drawFrame(): void {
    const { camera, viewport } = this;
    const { forward } = getCameraAxes(camera);
    const depths = this.sceneCorners.map((corner) =>
      Math.abs(getDotProduct(subtractVectors(corner, camera.target), forward)),
    );
    applyCamera(this.glCamera, camera, viewport, Math.max(0, ...depths) + DEPTH_MARGIN);
    this.renderer.setViewport(0, this.surfaceSize.height - viewport.height, viewport.width, viewport.height);
    this.renderer.render(this.scene, this.glCamera);
    this.gl.endFrameEXP();
  }
}
