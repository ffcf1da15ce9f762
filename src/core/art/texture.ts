import type { RgbaImage } from './image';

export const TEXTURE_SIZE = 16;

/** An image of TEXTURE_SIZE × TEXTURE_SIZE texels. Textures are cached, so they compare by identity. */
export type Texture = RgbaImage;
