import { convertIndexedToRgb, decode } from 'fast-png';
import { createImage, type RgbaImage } from './image';

/** Throws for a damaged file. The decoder cannot yield, so scale a large image down with the platform first. */
export function decodePng(bytes: Uint8Array): RgbaImage {
  const png = decode(bytes);
  const { width, height, depth } = png;
  if (!png.palette && depth < 8) throw new RangeError(`Grayscale depth must be 8 or 16, got ${depth}`);

  const samples = png.palette ? convertIndexedToRgb(png) : png.data;
  const channelCount = samples.length / (width * height);
  const shift = depth === 16 ? 8 : 0;
  if (channelCount === 4 && shift === 0) return { width, height, data: new Uint8Array(samples) };

  const colorStride = channelCount >= 3 ? 1 : 0;
  const hasAlpha = channelCount % 2 === 0;
  const { data } = createImage(width, height);
  for (let source = 0, target = 0; target < data.length; source += channelCount, target += 4) {
    data[target] = samples[source]! >> shift;
    data[target + 1] = samples[source + colorStride]! >> shift;
    data[target + 2] = samples[source + 2 * colorStride]! >> shift;
    data[target + 3] = hasAlpha ? samples[source + channelCount - 1]! >> shift : 255;
  }
  return { width, height, data };
}
