import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { HouseParameters } from '../../../core/builders/house/houseParameters';
import {
  MATERIAL_SET_IDS,
  MATERIAL_SETS,
  type MaterialSetId,
} from '../../../core/builders/house/materialSets';
import { BlockThumbnail, Section, spacing } from '../../../ui';
import { TilePicker } from '../form/TilePicker';

const MATERIAL_LABELS: Readonly<Record<MaterialSetId, MessageDescriptor>> = {
  cottage: msg`Cottage`,
  oak: msg`Oak`,
  spruce: msg`Spruce`,
  birch: msg`Birch`,
  cherry: msg`Cherry`,
  bamboo: msg`Bamboo`,
  stone: msg`Stone`,
  brick: msg`Brick`,
  sandstone: msg`Desert`,
  mud: msg`Mud`,
  modern: msg`Modern`,
  ocean: msg`Ocean`,
  nether: msg`Nether`,
  end: msg`The End`,
};

const BLOCK_SIZE = 32;

export function MaterialPicker(): ReactNode {
  const { t } = useLingui();
  const { field } = useController<HouseParameters, 'material'>({ name: 'material' });
  const options = MATERIAL_SET_IDS.map((id) => ({
    value: id,
    label: t(MATERIAL_LABELS[id]),
    picture: <MaterialSwatch id={id} />,
  }));
  return (
    <Section title={t`Material`}>
      <TilePicker label={t`Material`} options={options} value={field.value} onChange={field.onChange} />
    </Section>
  );
}

/** The roof block, stacked on the wall and frame blocks. */
function MaterialSwatch({ id }: { readonly id: MaterialSetId }): ReactNode {
  const { wall, frame, roof } = MATERIAL_SETS[id];
  return (
    <View style={styles.swatch}>
      <BlockThumbnail id={wall} size={BLOCK_SIZE} />
      <View style={styles.frameBlock}>
        <BlockThumbnail id={frame} size={BLOCK_SIZE} />
      </View>
      <View style={styles.roofBlock}>
        <BlockThumbnail id={roof} size={BLOCK_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', paddingTop: BLOCK_SIZE * 0.7 },
  frameBlock: { marginLeft: -spacing.xs },
  roofBlock: { position: 'absolute', top: 0, left: 0, right: 0, alignItems: 'center' },
});
