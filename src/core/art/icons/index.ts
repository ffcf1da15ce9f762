export { MAX_GRID_SIZE, splitGrid, type IconGrid } from './createSprite';
export { drawCover, drawIcon } from './drawIcon';
export type { Drawing, Rectangle } from './drawing';
export { encodeDrawing } from './encodeDrawing';
