import { usePanGesture } from 'react-native-gesture-handler';
import type { CropOffset } from '../../../core/builders/image/cropRectangle';
import type { PixelSize } from '../../../core/geometry/pixelGeometry';

/** Reports each step of a drag as a fraction of `photoSize`, the photo's size on screen. */
export function useCropGesture(
  photoSize: PixelSize,
  onMove: (offset: CropOffset) => void,
): ReturnType<typeof usePanGesture> {
  return usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) =>
      onMove({ x: changeX / photoSize.width, y: changeY / photoSize.height }),
  });
}
