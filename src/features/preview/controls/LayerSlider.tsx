import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Slider, Text } from '../../../ui';
import type { Scene } from '../scene/useScene';
import { OverlayPanel } from './OverlayPanel';
import { overlayStyles } from './overlayStyles';

/** Fits `Y -64`, so that the slider keeps its width during a drag. */
const MIN_LABEL_WIDTH = 56;

/** Hides the blocks above one layer. Renders nothing while the scene is not cut. */
export function LayerSlider({ scene: { maxY, setMaxY, buildBounds } }: { readonly scene: Scene }): ReactNode {
  const { t } = useLingui();
  if (maxY === undefined || buildBounds === undefined) return null;
  const { min, max } = buildBounds;
  return (
    <OverlayPanel style={overlayStyles.controlRow}>
      <IconButton
        icon={Minus}
        label={t`One layer down`}
        isDisabled={maxY === min.y}
        onPress={() => setMaxY(maxY - 1)}
      />
      <IconButton
        icon={Plus}
        label={t`One layer up`}
        isDisabled={maxY === max.y}
        onPress={() => setMaxY(maxY + 1)}
      />
      <View style={overlayStyles.slider}>
        <Slider label={t`Top layer`} value={maxY} minimum={min.y} maximum={max.y} onChange={setMaxY} />
      </View>
      <Text
        variant="captionStrong"
        align="right"
        style={[overlayStyles.counter, { minWidth: MIN_LABEL_WIDTH }]}
      >
        Y {maxY}
      </Text>
    </OverlayPanel>
  );
}
