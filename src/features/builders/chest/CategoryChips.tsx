import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ITEM_CATEGORIES, type ItemCategory } from '../../../core/builders/chest/itemCategories';
import { FilterChips } from '../../../ui';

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
    <FilterChips
      label={t`Category`}
      options={ITEM_CATEGORIES}
      titles={CATEGORY_TITLES}
      value={value}
      onChange={onChange}
    />
  );
}
