export type { Backdrop, BackdropName, Ground } from './backdrops/backdrop';
export { BACKDROPS, getBackdrop } from './backdrops/backdrops';
export { paintBackdrop } from './backdrops/paintBackdrop';
export { formatColor, getChannels, type Color, type ColorChannels } from './color';
export {
  CHARACTER_LOOKS,
  getCharacterLook,
  type CharacterLook,
  type CharacterLookName,
} from './figures/characterLooks';
export { getAverageColor } from './getAverageColor';
export { encodeImageUri } from './encodeImageUri';
export { findBlockArt, getBlockArt } from './getBlockArt';
export { createImage, getPixel, setPixel, type RgbaImage } from './image';
export { TEXTURE_SIZE, type Texture } from './texture';
