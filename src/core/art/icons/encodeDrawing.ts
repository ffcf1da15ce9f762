import { encode } from 'fast-png';
import { getChannels } from '../color';
import type { Drawing } from './drawing';

/** Returns a PNG with one palette entry for each layer, which has a quarter of RGBA's bytes to compress. */
export function encodeDrawing({ width, height, layers }: Drawing): Uint8Array {
  const layerIndexes = new Uint8Array(width * height);
  layers.forEach(({ rectangles }, layerIndex) => {
    for (const rectangle of rectangles) {
      const left = Math.max(0, rectangle.x);
      const right = Math.max(left, Math.min(width, rectangle.x + rectangle.width));
      const bottom = Math.min(height, rectangle.y + rectangle.height);
      for (let y = Math.max(0, rectangle.y); y < bottom; y++) {
        layerIndexes.fill(layerIndex, y * width + left, y * width + right);
      }
    }
  });
  const palette = layers.map(({ color }) => getChannels(color).slice(0, 3));
  return encode({ width, height, data: layerIndexes, channels: 1, palette });
}
