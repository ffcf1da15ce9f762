import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Completion } from '../../../../core/language';
import type { CompletionStatus } from '../../../../editor-page/protocol';
import { CompletionRow } from './CompletionRow';
import { LIST_PADDING } from './listLayout';
import { useRowHeight } from './useRowHeight';

interface CompletionListProps {
  readonly completion: CompletionStatus;
  readonly onAccept: (item: Completion) => void;
}

export function CompletionList({
  completion: { items, selectedIndex },
  onAccept,
}: CompletionListProps): ReactNode {
  const { t } = useLingui();
  const rowHeight = useRowHeight();
  const listRef = useRef<LegendListRef>(null);
  const selectedLabel = items[selectedIndex]?.label;

  useEffect(() => {
    void listRef.current?.scrollIndexIntoView({ index: selectedIndex, animated: false });
  }, [selectedIndex, selectedLabel, items.length]);

  return (
    <View role="menu" aria-label={t`Suggestions`} style={styles.container}>
      <LegendList
        ref={listRef}
        data={items}
        extraData={selectedIndex}
        // Every keystroke replaces the items. Keyed by index, the rows update in place.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <CompletionRow item={item} isSelected={index === selectedIndex} onAccept={onAccept} />
        )}
        estimatedItemSize={rowHeight}
        drawDistance={rowHeight}
        recycleItems
        keyboardShouldPersistTaps="always"
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, padding: LIST_PADDING } });
