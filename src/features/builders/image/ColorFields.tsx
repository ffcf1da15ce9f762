import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { PALETTE_NAMES, type PaletteName } from '../../../core/builders/image/blockPalettes';
import type { ImageParameters } from '../../../core/builders/image/imageParameters';
import { BlockThumbnail, Divider, Section, size, spacing } from '../../../ui';
import { SwitchField } from '../form/SwitchField';
import { TilePicker } from '../form/TilePicker';

const PALETTE_TILES: Readonly<
  Record<PaletteName, { title: MessageDescriptor; sampleIds: readonly string[] }>
> = {
  all: { title: msg`All`, sampleIds: ['gold_block', 'pink_wool', 'cyan_concrete', 'oak_planks'] },
  concrete: {
    title: msg`Concrete`,
    sampleIds: ['red_concrete', 'yellow_concrete', 'blue_concrete', 'lime_concrete'],
  },
  wool: { title: msg`Wool`, sampleIds: ['white_wool', 'orange_wool', 'light_blue_wool', 'magenta_wool'] },
  terracotta: {
    title: msg`Terracotta`,
    sampleIds: ['white_terracotta', 'orange_terracotta', 'lime_terracotta', 'red_terracotta'],
  },
};

export function ColorFields(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<ImageParameters>();
  const { field: palette } = useController({ control, name: 'palette' });
  const options = PALETTE_NAMES.map((name) => ({
    value: name,
    label: t(PALETTE_TILES[name].title),
    picture: (
      <View style={styles.samples}>
        {PALETTE_TILES[name].sampleIds.map((id) => (
          <BlockThumbnail key={id} id={id} size={size.iconLarge} />
        ))}
      </View>
    ),
  }));
  return (
    <Section title={t`Blocks`}>
      <TilePicker label={t`Blocks`} options={options} value={palette.value} onChange={palette.onChange} />
      <Divider />
      <SwitchField
        control={control}
        name="hasNaturalColors"
        title={t`Natural colours`}
        subtitle={t`Mixes blocks for smooth shades. Best for photos.`}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  samples: {
    width: 2 * size.iconLarge + spacing.xs,
    justifyContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
