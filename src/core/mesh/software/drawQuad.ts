import type { RgbaImage } from '../../art/image';
import { type Texture, TEXTURE_SIZE } from '../../art/texture';
import type { Task } from '../../scheduler';
import { MAX_BRIGHTNESS, QUAD_OFFSETS } from '../sceneMesh';
import type { ProjectedQuad } from './projection';

export interface RenderTarget {
  readonly image: RgbaImage;
  /** Per pixel, the z of the nearest opaque surface. */
  readonly depths: Float32Array;
}

export interface QuadSurface {
  readonly quad: Int16Array;
  readonly texture: Texture;
  readonly isTranslucent: boolean;
}

// Slightly off the pixel's center, so that no sample falls exactly on an edge that two quads share.
const SAMPLE_X = 0.5013;
const SAMPLE_Y = 0.5007;

const ROWS_PER_STEP = 8;
const TEXEL_MASK = TEXTURE_SIZE - 1;

/** Rasterizes a quad whose projection is in pixels, by the formulas that QUAD_OFFSETS documents. */
export function* drawQuad(
  { image, depths }: RenderTarget,
  { corner, edgeU, edgeV }: ProjectedQuad,
  surface: QuadSurface,
): Task<void> {
  const determinant = edgeU.x * edgeV.y - edgeU.y * edgeV.x;
  const slopeU = edgeV.y / determinant;
  const slopeV = -edgeU.y / determinant;
  const top = corner.y + Math.min(0, edgeU.y) + Math.min(0, edgeV.y);
  const bottom = top + Math.abs(edgeU.y) + Math.abs(edgeV.y);
  const endY = Math.min(image.height, bottom - SAMPLE_Y);
  const drawFragment = createFragmentShader(image, surface);

  for (let y = Math.max(0, Math.ceil(top - SAMPLE_Y)); y < endY; y++) {
    const offsetX = SAMPLE_X - corner.x;
    const offsetY = y + SAMPLE_Y - corner.y;
    const startU = (offsetX * edgeV.y - offsetY * edgeV.x) / determinant;
    const startV = (offsetY * edgeU.x - offsetX * edgeU.y) / determinant;
    const startX = Math.max(0, getEntryX(startU, slopeU), getEntryX(startV, slopeV));
    const endX = Math.min(image.width, getExitX(startU, slopeU), getExitX(startV, slopeV));
    for (let x = Math.ceil(startX); x < endX; x++) {
      const u = startU + x * slopeU;
      const v = startV + x * slopeV;
      const depth = corner.z + u * edgeU.z + v * edgeV.z;
      const pixelIndex = y * image.width + x;
      if (depth > depths[pixelIndex]! && drawFragment(pixelIndex, u, v)) depths[pixelIndex] = depth;
    }
    if (y % ROWS_PER_STEP === 0) yield;
  }
}

/** Returns the x at which `start + x * slope` enters [0, 1]. A slope of zero gives the right infinity. */
function getEntryX(start: number, slope: number): number {
  return Math.min(-start / slope, (1 - start) / slope);
}

function getExitX(start: number, slope: number): number {
  return Math.max(-start / slope, (1 - start) / slope);
}

/** The shader returns true when the fragment hides what is behind it. */
function createFragmentShader(
  { data }: RgbaImage,
  { quad, texture, isTranslucent }: QuadSurface,
): (pixelIndex: number, u: number, v: number) => boolean {
  const { data: texels, width: rowLength } = texture;
  const firstColumn = quad[QUAD_OFFSETS.textureOrigin]!;
  const firstRow = quad[QUAD_OFFSETS.textureOrigin + 1]!;
  const textureWidth = quad[QUAD_OFFSETS.textureWidth]!;
  const textureHeight = quad[QUAD_OFFSETS.textureHeight]!;
  const lowerLeft = quad[QUAD_OFFSETS.brightness]! / MAX_BRIGHTNESS;
  const lowerRight = quad[QUAD_OFFSETS.brightness + 1]! / MAX_BRIGHTNESS;
  const upperLeft = quad[QUAD_OFFSETS.brightness + 2]! / MAX_BRIGHTNESS;
  const upperRight = quad[QUAD_OFFSETS.brightness + 3]! / MAX_BRIGHTNESS;

  return (pixelIndex, u, v) => {
    const column = Math.floor(firstColumn + u * textureWidth) & TEXEL_MASK;
    const row = Math.floor(firstRow + v * textureHeight) & TEXEL_MASK;
    const source = (row * rowLength + column) * 4;
    const texelOpacity = texels[source + 3]! / 255;
    const opacity = isTranslucent ? texelOpacity : Math.round(texelOpacity);
    if (opacity === 0) return false;

    const brightness =
      (lowerLeft * (1 - u) + lowerRight * u) * (1 - v) + (upperLeft * (1 - u) + upperRight * u) * v;
    const target = pixelIndex * 4;
    const backgroundOpacity = (data[target + 3]! / 255) * (1 - opacity);
    const totalOpacity = opacity + backgroundOpacity;
    const sourceWeight = (brightness * opacity) / totalOpacity;
    const backgroundWeight = backgroundOpacity / totalOpacity;
    data[target] = texels[source]! * sourceWeight + data[target]! * backgroundWeight;
    data[target + 1] = texels[source + 1]! * sourceWeight + data[target + 1]! * backgroundWeight;
    data[target + 2] = texels[source + 2]! * sourceWeight + data[target + 2]! * backgroundWeight;
    data[target + 3] = totalOpacity * 255 + 0.5;
    return !isTranslucent;
  };
}
