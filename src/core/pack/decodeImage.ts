import { convertIndexedToRgb, decode as decodePng } from 'fast-png';
import jpeg from 'jpeg-js';
import { readPngSize, type IconImage } from './packIcon';

/** The decoders cannot yield, and a phone without a JIT needs seconds for each megapixel. */
const MAX_MEGAPIXELS = 4.2;

/** Decodes a PNG or JPEG. Returns undefined for any other format, a damaged file or a very large image. */
export function decodeImage(bytes: Uint8Array): IconImage | undefined {
  try {
    const pngSize = readPngSize(bytes);
    if (!pngSize) return decodeJpegToRgba(bytes);
    return pngSize.width * pngSize.height <= MAX_MEGAPIXELS * 1e6 ? decodePngToRgba(bytes) : undefined;
  } catch {
    return undefined;
  }
}

function decodeJpegToRgba(bytes: Uint8Array): IconImage {
  const { width, height, data } = jpeg.decode(bytes, { useTArray: true, maxResolutionInMP: MAX_MEGAPIXELS });
  return { width, height, pixels: data };
}

function decodePngToRgba(bytes: Uint8Array): IconImage | undefined {
  const png = decodePng(bytes);
  const { width, height } = png;
  const isPackedGrayscale = !png.palette && png.depth < 8;
  if (isPackedGrayscale) return undefined;

  const samples = png.palette ? convertIndexedToRgb(png) : png.data;
  const channelCount = samples.length / (width * height);
  const colorStride = channelCount >= 3 ? 1 : 0;
  const hasAlpha = channelCount % 2 === 0;
  const readSample = (index: number): number => (samples[index] ?? 0) >> (png.depth === 16 ? 8 : 0);

  const pixels = new Uint8Array(width * height * 4);
  for (let source = 0, target = 0; target < pixels.length; source += channelCount, target += 4) {
    pixels[target] = readSample(source);
    pixels[target + 1] = readSample(source + colorStride);
    pixels[target + 2] = readSample(source + 2 * colorStride);
    pixels[target + 3] = hasAlpha ? readSample(source + channelCount - 1) : 255;
  }
  return { width, height, pixels };
}
