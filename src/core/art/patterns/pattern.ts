import { type Color, shadeColor, TRANSPARENT } from '../color';
import { createImage, setPixel } from '../image';
import { type Texture, TEXTURE_SIZE } from '../texture';

/** Returns the color of a texel. x grows to the right and y downwards, both in [0, 16). */
export type Pattern = (x: number, y: number) => Color;

export type Rectangle = readonly [left: number, top: number, width: number, height: number];

const LAST_TEXEL = TEXTURE_SIZE - 1;

const textureByPattern = new WeakMap<Pattern, Texture>();

/** Rasterizes `pattern` on first use. */
export function getTexture(pattern: Pattern): Texture {
  const cachedTexture = textureByPattern.get(pattern);
  if (cachedTexture) return cachedTexture;
  const texture = createImage(TEXTURE_SIZE, TEXTURE_SIZE);
  for (let y = 0; y < TEXTURE_SIZE; y++) {
    for (let x = 0; x < TEXTURE_SIZE; x++) setPixel(texture, x, y, pattern(x, y));
  }
  textureByPattern.set(pattern, texture);
  return texture;
}

/** Shows `base` wherever `overlay` is fully transparent. */
export function addOverlay(base: Pattern, overlay: Pattern): Pattern {
  return (x, y) => {
    const color = overlay(x, y);
    return color === TRANSPARENT ? base(x, y) : color;
  };
}

/** Replaces the texels inside `rectangles`. A TRANSPARENT fill cuts holes. */
export function addRectangles(base: Pattern, fill: Color | Pattern, ...rectangles: Rectangle[]): Pattern {
  return (x, y) => {
    if (!rectangles.some((rectangle) => containsTexel(rectangle, x, y))) return base(x, y);
    return typeof fill === 'number' ? fill : fill(x, y);
  };
}

export function addBorder(base: Pattern, border: Pattern, thickness = 1): Pattern {
  return (x, y) => (getEdgeDistance(x, y) < thickness ? border(x, y) : base(x, y));
}

/** Lights the top and left edges of `rectangle` and shades the others. A negative `depth` sinks it. */
export function addBevel(base: Pattern, depth: number, rectangle: Rectangle = [0, 0, 16, 16]): Pattern {
  const [left, top, width, height] = rectangle;
  return (x, y) => {
    const color = base(x, y);
    if (!containsTexel(rectangle, x, y)) return color;
    if (x === left + width - 1 || y === top + height - 1) return shadeColor(color, -depth);
    return x === left || y === top ? shadeColor(color, depth) : color;
  };
}

export function transposePattern(pattern: Pattern): Pattern {
  return (x, y) => pattern(y, x);
}

export function flipPattern(pattern: Pattern): Pattern {
  return (x, y) => pattern(x, LAST_TEXEL - y);
}

/** Returns 0 on the outermost ring of texels and 7 at the center. */
export function getEdgeDistance(x: number, y: number): number {
  return Math.min(x, y, LAST_TEXEL - x, LAST_TEXEL - y);
}

function containsTexel(rectangle: Rectangle, x: number, y: number): boolean {
  const column = x - rectangle[0];
  const row = y - rectangle[1];
  return column >= 0 && row >= 0 && column < rectangle[2] && row < rectangle[3];
}
