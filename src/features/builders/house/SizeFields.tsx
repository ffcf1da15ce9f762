import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  getMaxGroundLevel,
  HOUSE_RANGES,
  type HouseParameters,
} from '../../../core/builders/house/houseParameters';
import { Section } from '../../../ui';
import { FieldRow } from '../form/FieldRow';
import { IntegerField } from '../form/IntegerField';

export function SizeFields(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<HouseParameters>();
  const maxGroundLevel = useWatch({ control, compute: getMaxGroundLevel });
  const hasValidHeight = maxGroundLevel >= HOUSE_RANGES.groundLevel.minimum;
  return (
    <Section
      title={t`Size`}
      footnote={
        hasValidHeight
          ? t`Builds a house to the west of you. Stand at Y ${maxGroundLevel} or lower.`
          : undefined
      }
      isPadded
    >
      <FieldRow>
        <IntegerField control={control} name="width" label={t`Width`} range={HOUSE_RANGES.width} />
        <IntegerField control={control} name="depth" label={t`Depth`} range={HOUSE_RANGES.depth} />
      </FieldRow>
      <FieldRow>
        <IntegerField control={control} name="floorCount" label={t`Floors`} range={HOUSE_RANGES.floorCount} />
        <IntegerField
          control={control}
          name="floorHeight"
          label={t`Floor height`}
          range={HOUSE_RANGES.floorHeight}
        />
      </FieldRow>
      <IntegerField
        control={control}
        name="groundLevel"
        label={t`Ground level (Y)`}
        range={HOUSE_RANGES.groundLevel}
        hint={t`-60 in a flat world, and about 64 in a normal one.`}
        refinementError={t`The roof would pass the build limit. Use fewer floors, or a ground level of ${maxGroundLevel} or lower.`}
      />
    </Section>
  );
}
