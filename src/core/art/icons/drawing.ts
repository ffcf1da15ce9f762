import type { PixelSize } from '../../geometry/pixelGeometry';
import type { Color } from '../color';

/** Opaque layers, bottom first. Screens show them as vector paths, and pack_icon.png holds their raster. */
export interface Drawing extends PixelSize {
  readonly layers: readonly Layer[];
}

export interface Layer {
  readonly color: Color;
  readonly rectangles: readonly Rectangle[];
}

/** It may reach past the edges of its drawing. */
export interface Rectangle extends PixelSize {
  readonly x: number;
  readonly y: number;
}
