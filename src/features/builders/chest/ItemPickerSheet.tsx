import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ItemCategory } from '../../../core/builders/chest/itemCategories';
import { searchItems } from '../../../core/builders/chest/itemChoices';
import type { ItemVariant } from '../../../core/catalog';
import { ARTWORK, EmptyState, playHaptic, SearchInput, Sheet, spacing } from '../../../ui';
import { CategoryChips } from './CategoryChips';
import { ItemTile } from './ItemTile';

interface ItemPickerSheetProps {
  readonly isOpen: boolean;
  readonly onSelect: (item: ItemVariant) => void;
  readonly onClose: () => void;
}

/** A search covers all categories, so that a forgotten category cannot hide a match. */
interface ItemFilter {
  readonly query: string;
  readonly category?: ItemCategory;
}

const MAX_COLUMN_COUNT = 4;

export function ItemPickerSheet(props: ItemPickerSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet isOpen={props.isOpen} title={t`Choose an item`} layout="fill" onClose={props.onClose}>
      <ItemList {...props} />
    </Sheet>
  );
}

function ItemList({ onSelect, onClose }: ItemPickerSheetProps): ReactNode {
  const { t } = useLingui();
  const listRef = useRef<LegendListRef>(null);
  const [{ query, category }, setFilter] = useState<ItemFilter>({ query: '' });
  const items = useMemo(() => searchItems(query, category), [query, category]);
  const columnCount = Math.round(MAX_COLUMN_COUNT / Math.max(1, useWindowDimensions().fontScale));

  function changeFilter(filter: ItemFilter): void {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFilter(filter);
  }

  function selectItem(item: ItemVariant | undefined): void {
    if (!item) return;
    playHaptic('selection');
    onClose();
    onSelect(item);
  }

  return (
    <>
      <SearchInput
        label={t`Search`}
        value={query}
        onChangeText={(text) => changeFilter({ query: text })}
        onSubmitEditing={() => selectItem(items[0])}
        style={styles.search}
      />
      <CategoryChips value={category} onChange={(value) => changeFilter({ query: '', category: value })} />
      <LegendList
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <ItemTile item={item} onPress={() => selectItem(item)} />}
        ListEmptyComponent={
          <EmptyState
            artwork={ARTWORK.emptyScene}
            title={t`No matches`}
            description={t`Try the item’s English name, as in commands.`}
          />
        }
        keyboardShouldPersistTaps="handled"
        recycleItems
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { flex: 1, marginHorizontal: spacing.sm },
});
