import type { RgbaImage } from '../../art/image';
import type { Task } from '../../scheduler';
import { getPixelColor, getRgbDistance } from './pixelColors';
import { clearPixel, isPixelOpaque, listOpaqueNeighbors } from './pixelOpacity';

/** An edge pixel with less than this share of its inner neighbor's contrast is partly background. */
const MIN_EDGE_CONTRAST_RATIO = 0.85;
/** Relative to the area of the largest connected component. */
const MIN_COMPONENT_AREA_RATIO = 0.005;
const PIXELS_PER_STEP = 2000;

/** Clears the edge pixels that blend subject and background. On a statue, they would color its whole side. */
export function* clearFringe(image: RgbaImage): Task<void> {
  const { width, height } = image;
  const fringeIndexes: number[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let pixelIndex = y * width + 1; pixelIndex < (y + 1) * width - 1; pixelIndex++) {
      if (!isPixelOpaque(image, pixelIndex)) continue;
      if (isBlendedEdge(image, pixelIndex, 1) || isBlendedEdge(image, pixelIndex, width))
        fringeIndexes.push(pixelIndex);
    }
    yield;
  }
  for (const pixelIndex of fringeIndexes) clearPixel(image, pixelIndex);
}

/** Clears specks apart from the subject. One below it would lift the whole build off the ground. */
export function* clearSmallComponents(image: RgbaImage): Task<void> {
  const components = yield* listConnectedComponents(image);
  const maxArea = components.reduce((area, { length }) => Math.max(area, length), 0);
  const smallComponents = components.filter(({ length }) => length < MIN_COMPONENT_AREA_RATIO * maxArea);
  for (const pixelIndex of smallComponents.flat()) clearPixel(image, pixelIndex);
}

/** Compares the pixel with its two neighbors at `stride`: 1 for a row, and the image's width for a column. */
function isBlendedEdge(image: RgbaImage, pixelIndex: number, stride: number): boolean {
  const isNextOpaque = isPixelOpaque(image, pixelIndex + stride);
  if (isNextOpaque === isPixelOpaque(image, pixelIndex - stride)) return false;
  const inwardOffset = isNextOpaque ? stride : -stride;
  const backgroundColor = getPixelColor(image, pixelIndex - inwardOffset);
  const edgeContrast = getRgbDistance(getPixelColor(image, pixelIndex), backgroundColor);
  const innerContrast = getRgbDistance(getPixelColor(image, pixelIndex + inwardOffset), backgroundColor);
  return edgeContrast < MIN_EDGE_CONTRAST_RATIO * innerContrast;
}

/** Returns the pixel indexes of each connected opaque area. */
function* listConnectedComponents(image: RgbaImage): Task<number[][]> {
  const unvisitedImage = { ...image, data: image.data.slice() };
  const components: number[][] = [];
  for (let startIndex = 0; startIndex < image.width * image.height; startIndex++) {
    if (startIndex % PIXELS_PER_STEP === 0) yield;
    if (!isPixelOpaque(unvisitedImage, startIndex)) continue;
    clearPixel(unvisitedImage, startIndex);
    const component = [startIndex];
    for (let queueIndex = 0; queueIndex < component.length; queueIndex++) {
      for (const neighborIndex of listOpaqueNeighbors(unvisitedImage, component[queueIndex]!)) {
        clearPixel(unvisitedImage, neighborIndex);
        component.push(neighborIndex);
      }
      if (queueIndex % PIXELS_PER_STEP === 0) yield;
    }
    components.push(component);
  }
  return components;
}
