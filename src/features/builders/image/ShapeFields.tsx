import { Trans, useLingui } from '@lingui/react/macro';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IMAGE_RANGES, type ImageParameters } from '../../../core/builders/image/imageParameters';
import { Card, Divider, SegmentedControl, Slider, spacing, Text } from '../../../ui';
import { SwitchField } from '../form/SwitchField';

export function ShapeFields(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<ImageParameters>();
  const { field: shape } = useController({ control, name: 'shape' });
  const { field: depthPercent } = useController({ control, name: 'depthPercent' });
  return (
    <>
      <SegmentedControl
        label={t`Shape`}
        options={[
          { value: 'statue', label: t`Statue`, icon: PersonStanding },
          { value: 'wall', label: t`Wall`, icon: BrickWall },
          { value: 'floor', label: t({ message: 'Floor', context: 'A surface to walk on' }), icon: Grid2x2 },
        ]}
        value={shape.value}
        onChange={shape.onChange}
      />
      {shape.value === 'statue' && (
        <Card>
          <View style={styles.sliderRow}>
            <Text variant="row">
              <Trans>Depth</Trans>
            </Text>
            <Slider
              label={t`Depth`}
              {...IMAGE_RANGES.depthPercent}
              value={depthPercent.value}
              onChange={depthPercent.onChange}
            />
          </View>
          <Divider />
          <SwitchField
            control={control}
            name="isHollow"
            title={t`Hollow`}
            subtitle={t`Builds only the outside.`}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sliderRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
