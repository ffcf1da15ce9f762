export { MAX_GRID_SIZE, splitGrid, type IconGrid } from './createSprite';
export { drawCover, drawIcon } from './drawIcon';
export { rasterizeDrawing, type Drawing, type PixelSize, type Rectangle } from './drawing';
