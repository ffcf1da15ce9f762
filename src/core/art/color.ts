/** An sRGB color as 0xRRGGBB. The byte above these holds transparency, which only setOpacity writes. */
export type Color = number;

export type ColorChannels = readonly [red: number, green: number, blue: number, alpha: number];

export const TRANSPARENT: Color = 0xff000000;
export const WHITE: Color = 0xffffff;

// Warm highlights and cool shadows keep a ramp from looking gray.
const HIGHLIGHT: Color = 0xfffbe8;
const SHADOW: Color = 0x120d1c;

export function getChannels(color: Color): ColorChannels {
  return [(color >> 16) & 255, (color >> 8) & 255, color & 255, 255 - (color >>> 24)];
}

export function createColor(red: number, green: number, blue: number, alpha = 255): Color {
  const transparency = 255 - Math.round(alpha);
  return ((transparency << 24) | (Math.round(red) << 16) | (Math.round(green) << 8) | Math.round(blue)) >>> 0;
}

/** `opacity` is in [0, 1]. */
export function setOpacity(color: Color, opacity: number): Color {
  return createColor((color >> 16) & 255, (color >> 8) & 255, color & 255, opacity * 255);
}

/** Interpolates from `first` (ratio 0) to `second` (ratio 1). The result has the opacity of `first`. */
export function mixColors(first: Color, second: Color, ratio: number): Color {
  const inverseRatio = 1 - ratio;
  return createColor(
    ((first >> 16) & 255) * inverseRatio + ((second >> 16) & 255) * ratio,
    ((first >> 8) & 255) * inverseRatio + ((second >> 8) & 255) * ratio,
    (first & 255) * inverseRatio + (second & 255) * ratio,
    255 - (first >>> 24),
  );
}

/** Moves along the color's ramp: `amount` in (0, 1] lightens, and in [-1, 0) darkens. */
export function shadeColor(color: Color, amount: number): Color {
  return amount >= 0 ? mixColors(color, HIGHLIGHT, amount) : mixColors(color, SHADOW, -amount);
}

/** Returns `#rrggbb`. */
export function formatColor(color: Color): string {
  return `#${(color & WHITE).toString(16).padStart(6, '0')}`;
}
