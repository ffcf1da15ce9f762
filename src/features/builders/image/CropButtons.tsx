import { useLingui } from '@lingui/react/macro';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CROP_STEP, moveCrop, moveCropCorner, type Crop } from '../../../core/builders/image/cropRectangle';
import { ArrowButtons, IconButton, useIsWide } from '../../../ui';
import { CROP_CORNERS } from './cropCorners';

interface CropButtonsProps {
  readonly onChange: (updateCrop: (crop: Crop) => Crop) => void;
}

/** What the arrows can move. `undefined` is the whole frame. */
const TARGETS = [...CROP_CORNERS, undefined];

/** Crops without dragging. The first button cycles through the targets of the arrows. */
export function CropButtons({ onChange }: CropButtonsProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const [targetIndex, setTargetIndex] = useState(0);
  const corner = TARGETS[targetIndex];
  return (
    <View role="toolbar" aria-label={t`Crop`} style={[styles.row, !isWide && styles.fullWidth]}>
      <IconButton
        icon={corner?.icon ?? Move}
        label={corner ? t(corner.label) : t`Move`}
        onPress={() => setTargetIndex((targetIndex + 1) % TARGETS.length)}
      />
      <ArrowButtons
        step={CROP_STEP}
        onMove={(offset) =>
          onChange((crop) => (corner ? moveCropCorner(crop, corner, offset) : moveCrop(crop, offset)))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  fullWidth: { width: '100%' },
});
