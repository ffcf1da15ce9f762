import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import Svg, { Path } from 'react-native-svg';
import {
  ROOF_TYPES,
  type HouseParameters,
  type RoofType,
} from '../../../core/builders/house/houseParameters';
import { opacity, Section, size, useTheme } from '../../../ui';
import { TilePicker } from '../form/TilePicker';

/** Each outline is an SVG path on a grid of 14 by 12, above WALL_OUTLINE. */
const ROOFS: Readonly<Record<RoofType, { label: MessageDescriptor; outline: string }>> = {
  gable: {
    label: msg`Gable`,
    outline: 'M0 7V6h1V5h1V4h1V3h1V2h1V1h1V0h2v1h1v1h1v1h1v1h1v1h1v1h1v1h-3V6h-1V5H9V4H8V3H6v1H5v1H4v1H3v1z',
  },
  hip: {
    label: msg({ message: 'Hip', comment: 'A roof that slopes on all four sides' }),
    outline: 'M0 7V6h1V5h1V4h1V3h1V2h6v1h1v1h1v1h1v1h1v1z',
  },
  flat: { label: msg`Flat`, outline: 'M1 7V5h12v2z' },
  battlement: { label: msg`Battlement`, outline: 'M1 7V3h3v2h1.5V3h3v2H10V3h3v4z' },
};

const WALL_OUTLINE = 'M2 7h10v5H8V9H6v3H2z';
const GABLE_WALL_OUTLINE = 'M2 7l5-5l5 5v5H8V9H6v3H2z';

export function RoofPicker(): ReactNode {
  const { t } = useLingui();
  const { field } = useController<HouseParameters, 'roof'>({ name: 'roof' });
  const options = ROOF_TYPES.map((roof) => ({
    value: roof,
    label: t(ROOFS[roof].label),
    picture: <RoofPicture roof={roof} isSelected={roof === field.value} />,
  }));
  return (
    <Section title={t`Roof`}>
      <TilePicker label={t`Roof`} options={options} value={field.value} onChange={field.onChange} />
    </Section>
  );
}

function RoofPicture({
  roof,
  isSelected,
}: {
  readonly roof: RoofType;
  readonly isSelected: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? colors.accent : colors.textMuted;
  return (
    <Svg width={size.touchTarget} height={size.touchTarget} viewBox="0 0 14 12">
      <Path
        d={roof === 'gable' ? GABLE_WALL_OUTLINE : WALL_OUTLINE}
        fill={color}
        opacity={opacity.disabled}
      />
      <Path d={ROOFS[roof].outline} fill={color} />
    </Svg>
  );
}
