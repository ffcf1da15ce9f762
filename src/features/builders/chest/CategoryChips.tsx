import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ITEM_CATEGORIES, type ItemCategory } from '../../../core/builders/chest/itemCategories';
import { Chip, spacing } from '../../../ui';

interface CategoryChipsProps {
  /** Undefined stands for all categories. */
  readonly value: ItemCategory | undefined;
  readonly onChange: (category: ItemCategory | undefined) => void;
}

const CATEGORY_TITLES: Readonly<Record<ItemCategory, MessageDescriptor>> = {
  combat: msg`Combat`,
  tools: msg`Tools`,
  food: msg`Food`,
  potions: msg`Potions`,
  materials: msg`Materials`,
  blocks: msg`Blocks`,
  decoration: msg`Decoration`,
  nature: msg`Nature`,
  redstone: msg`Redstone`,
  spawnEggs: msg`Spawn eggs`,
};

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactNode {
  const { t } = useLingui();
  return (
    <View role="radiogroup" aria-label={t`Category`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip label={t`All`} isSelected={value === undefined} onPress={() => onChange(undefined)} />
        {ITEM_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(CATEGORY_TITLES[category])}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm, paddingHorizontal: spacing.lg } });
