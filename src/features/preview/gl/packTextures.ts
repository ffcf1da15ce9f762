import { TEXTURE_SIZE, type Texture } from '../../../core/art/texture';

/** OpenGL ES 3.0 guarantees only 256 layers, and the catalog has more textures than that. */
export const TEXTURES_PER_LAYER = 16;

/** In texels. */
export const LAYER_HEIGHT = TEXTURES_PER_LAYER * TEXTURE_SIZE;

const BYTES_PER_TEXTURE = TEXTURE_SIZE * TEXTURE_SIZE * 4;

/** Stacks `textures` into the layers of an array texture, with premultiplied alpha. */
export function packTextures(textures: readonly Texture[]): { data: Uint8Array; layerCount: number } {
  const layerCount = Math.ceil(textures.length / TEXTURES_PER_LAYER);
  const data = new Uint8Array(layerCount * TEXTURES_PER_LAYER * BYTES_PER_TEXTURE);
  textures.forEach((texture, index) => data.set(texture.data, index * BYTES_PER_TEXTURE));
  premultiplyAlpha(data.subarray(0, textures.length * BYTES_PER_TEXTURE));
  return { data, layerCount };
}

/** Keeps the colour of transparent texels out of the mipmaps. expo-gl lacks UNPACK_PREMULTIPLY_ALPHA_WEBGL. */
function premultiplyAlpha(data: Uint8Array): void {
  for (let index = 0; index < data.length; index += 4) {
    if (data[index + 3] === 255) continue;
    const alpha = data[index + 3]! / 255;
    data[index]! *= alpha;
    data[index + 1]! *= alpha;
    data[index + 2]! *= alpha;
  }
}
