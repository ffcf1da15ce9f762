import { DataArrayTexture, NearestMipmapLinearFilter } from 'three';
import { TEXTURE_SIZE, type Texture } from '../../../core/art/texture';
import { LAYER_HEIGHT, packTextures } from './packTextures';

/** The caller disposes of the result. */
export function createTextureArray(textures: readonly Texture[]): DataArrayTexture {
  const { data, layerCount } = packTextures(textures);
  const textureArray = new DataArrayTexture(data, TEXTURE_SIZE, LAYER_HEIGHT, layerCount);
  textureArray.minFilter = NearestMipmapLinearFilter;
  textureArray.generateMipmaps = true;
  textureArray.needsUpdate = true;
  return textureArray;
}
