import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  getCropRectangle,
  moveCrop,
  moveCropCorner,
  type Crop,
} from '../../../core/builders/image/cropRectangle';
import { scaleToFit, type PixelSize } from '../../../core/geometry/pixelGeometry';
import { COLORS, createStyles, radius, spacing } from '../../../ui';
import { CROP_CORNERS } from './cropCorners';
import { CropHandle, HANDLE_SIZE } from './CropHandle';
import type { CropSource } from './CroppedPhoto';
import { useCropGesture } from './useCropGesture';

interface CropViewProps extends CropSource {
  readonly onChange: (updateCrop: (crop: Crop) => Crop) => void;
}

/** Shows the photo as large as its parent allows, under a frame that can be moved and resized. */
export function CropView(props: CropViewProps): ReactNode {
  const styles = useStyles();
  const [bounds, setBounds] = useState<PixelSize>();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width - HANDLE_SIZE, height: layout.height - HANDLE_SIZE })
      }
      style={styles.container}
    >
      {bounds && <CropFrame {...props} photoSize={scaleToFit(props.photo, bounds)} />}
    </View>
  );
}

function CropFrame({
  photo,
  crop,
  photoSize,
  onChange,
}: CropViewProps & { readonly photoSize: PixelSize }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const moveGesture = useCropGesture(photoSize, (offset) => onChange((current) => moveCrop(current, offset)));
  const frame = getCropRectangle(crop, photoSize);
  const scrimWidths = {
    borderLeftWidth: frame.left,
    borderTopWidth: frame.top,
    borderRightWidth: photoSize.width - frame.left - frame.width,
    borderBottomWidth: photoSize.height - frame.top - frame.height,
  };

  return (
    <View>
      <View style={[styles.photo, photoSize]}>
        <Image source={photo.uri} alt="" cachePolicy="none" contentFit="fill" style={photoSize} />
        <View style={[styles.scrim, scrimWidths]} />
        <GestureDetector gesture={moveGesture}>
          <View collapsable={false} style={[styles.frame, frame]}>
            <View style={[styles.guide, styles.columnGuide]} />
            <View style={[styles.guide, styles.rowGuide]} />
          </View>
        </GestureDetector>
      </View>
      {CROP_CORNERS.map((corner) => (
        <CropHandle
          key={corner.label.id}
          label={t(corner.label)}
          corner={corner}
          crop={crop}
          photoSize={photoSize}
          onMove={(offset) => onChange((current) => moveCropCorner(current, corner, offset))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Dark in both themes, so that the white handles show beside any photo.
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: COLORS.dark.border,
  },
  // The margin keeps the handles inside their parent, outside which Android delivers no touches.
  photo: { margin: HANDLE_SIZE / 2 },
  scrim: { position: 'absolute', inset: 0, borderColor: COLORS.dark.scrim },
  frame: { position: 'absolute', borderWidth: 1, borderColor: colors.onOverlay },
  guide: {
    position: 'absolute',
    borderColor: colors.onOverlay,
    borderWidth: StyleSheet.hairlineWidth,
    opacity: 0.5,
  },
  columnGuide: { top: -1, bottom: -1, left: '33%', right: '33%' },
  rowGuide: { left: -1, right: -1, top: '33%', bottom: '33%' },
}));
