import type { RgbaImage } from './image';

export const TEXTURE_SIZE = 16;

/** An image of TEXTURE_SIZE × TEXTURE_SIZE texels. Textures are cached, so they compare by identity. */
export type Texture = RgbaImage;

const BYTES_PER_TEXTURE = TEXTURE_SIZE * TEXTURE_SIZE * 4;

/** Concatenates `textures` into the layers of an array texture. */
export function packTextures(textures: readonly Texture[]): Uint8Array {
  const data = new Uint8Array(textures.length * BYTES_PER_TEXTURE);
  textures.forEach((texture, layer) => data.set(texture.data, layer * BYTES_PER_TEXTURE));
  return data;
}
