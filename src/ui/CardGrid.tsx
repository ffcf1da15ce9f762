import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './theme/tokens';
import { useIsWide } from './useIsWide';
import { usePageMargin } from './usePageMargin';

export interface CardGridProps<Item> {
  readonly items: readonly Item[];
  readonly columnCount: number;
  readonly estimatedRowHeight: number;
  readonly header: ReactElement;
  readonly footer: ReactElement;
  /** Returns an element with a key and `flex: 1`. */
  readonly renderCard: (item: Item) => ReactElement;
}

/** A scrolling page of cards. It virtualizes whole rows, so that the cards of a row share one height. */
export function CardGrid<Item>({
  items,
  columnCount,
  estimatedRowHeight,
  header,
  footer,
  renderCard,
}: CardGridProps<Item>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const margin = usePageMargin();
  const gap = useIsWide() ? spacing.lg : spacing.md;
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => items[rowIndex * columnCount + columnIndex]),
  );

  function renderRow({ item: row }: { item: readonly (Item | undefined)[] }): ReactElement {
    return (
      <View style={[styles.row, { gap, paddingBottom: gap }]}>
        {row.map((item, columnIndex) =>
          item === undefined ? <View key={columnIndex} style={styles.fill} /> : renderCard(item),
        )}
      </View>
    );
  }

  return (
    <LegendList
      data={rows}
      extraData={renderRow}
      keyExtractor={(_, rowIndex) => String(rowIndex)}
      estimatedItemSize={estimatedRowHeight}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingLeft: margin,
        paddingRight: margin,
        paddingBottom: bottom + spacing.xl,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={renderRow}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, fill: { flex: 1 } });
