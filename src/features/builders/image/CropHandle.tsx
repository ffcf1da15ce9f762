import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  CROP_STEP,
  type Crop,
  type CropCorner,
  type CropOffset,
} from '../../../core/builders/image/cropRectangle';
import type { PixelSize } from '../../../core/geometry/pixelGeometry';
import { createStyles, radius, size, spacing } from '../../../ui';
import { useCropGesture } from './useCropGesture';

interface CropHandleProps {
  /** The accessibility label. */
  readonly label: string;
  readonly corner: CropCorner;
  readonly crop: Crop;
  /** In points. */
  readonly photoSize: PixelSize;
  readonly onMove: (offset: CropOffset) => void;
}

export const HANDLE_SIZE = size.touchTarget;

export function CropHandle({ label, corner, crop, photoSize, onMove }: CropHandleProps): ReactNode {
  const styles = useStyles();
  const gesture = useCropGesture(photoSize, onMove);
  const x = crop[corner.horizontalEdge];
  const y = crop[corner.verticalEdge];
  const isLeft = corner.horizontalEdge === 'left';

  function moveInwards(distance: number): void {
    onMove({ x: isLeft ? distance : -distance, y: corner.verticalEdge === 'top' ? distance : -distance });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (isLeft ? x : 1 - x))}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveInwards(nativeEvent.actionName === 'increment' ? CROP_STEP : -CROP_STEP)
        }
        style={[styles.target, { left: x * photoSize.width, top: y * photoSize.height }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: size.iconLarge,
    height: size.iconLarge,
    borderRadius: radius.full,
    borderWidth: spacing.xs,
    borderColor: colors.onOverlay,
    backgroundColor: colors.accent,
  },
}));
