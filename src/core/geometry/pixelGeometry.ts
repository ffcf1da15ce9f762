export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

export interface PixelRectangle extends PixelSize {
  readonly left: number;
  readonly top: number;
}

/** Returns the largest size within `bounds` that has the proportions of `size`. Neither side is below 1. */
export function scaleToFit(size: PixelSize, bounds: PixelSize): PixelSize {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Like scaleToFit, but never enlarges. */
export function shrinkToFit(size: PixelSize, bounds: PixelSize): PixelSize {
  return scaleToFit(size, { width: Math.min(size.width, bounds.width), height: bounds.height });
}
