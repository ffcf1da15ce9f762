import type { PixelRectangle, PixelSize } from '../../geometry/pixelGeometry';
import { clampValue } from '../../math/clampValue';

/** The edges of a crop, as fractions of the photo's width and height. */
export type Crop = Readonly<Record<'left' | 'top' | 'right' | 'bottom', number>>;

export interface CropCorner {
  readonly horizontalEdge: 'left' | 'right';
  readonly verticalEdge: 'top' | 'bottom';
}

/** In the same fractions as a Crop. */
export interface CropOffset {
  readonly x: number;
  readonly y: number;
}

export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

/** The offset of one button press or screen reader adjustment. */
export const CROP_STEP = 0.05;

const MIN_CROP_SIZE = 0.125;

/** Moves the whole crop, as far as the photo allows. */
export function moveCrop({ left, top, right, bottom }: Crop, offset: CropOffset): Crop {
  const x = clampValue(offset.x, -left, 1 - right);
  const y = clampValue(offset.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Moves one corner. It stays on the photo, and MIN_CROP_SIZE away from the opposite edges. */
export function moveCropCorner(
  crop: Crop,
  { horizontalEdge, verticalEdge }: CropCorner,
  { x, y }: CropOffset,
): Crop {
  const movedEdges: Crop = {
    left: clampValue(crop.left + x, 0, crop.right - MIN_CROP_SIZE),
    top: clampValue(crop.top + y, 0, crop.bottom - MIN_CROP_SIZE),
    right: clampValue(crop.right + x, crop.left + MIN_CROP_SIZE, 1),
    bottom: clampValue(crop.bottom + y, crop.top + MIN_CROP_SIZE, 1),
  };
  return { ...crop, [horizontalEdge]: movedEdges[horizontalEdge], [verticalEdge]: movedEdges[verticalEdge] };
}

/** Returns the whole pixels that `crop` touches in a photo of `size`. */
export function getCropRectangle(crop: Crop, size: PixelSize): PixelRectangle {
  const left = Math.max(0, Math.floor(crop.left * size.width));
  const top = Math.max(0, Math.floor(crop.top * size.height));
  const right = Math.min(size.width, Math.ceil(crop.right * size.width));
  const bottom = Math.min(size.height, Math.ceil(crop.bottom * size.height));
  return { left, top, width: right - left, height: bottom - top };
}
