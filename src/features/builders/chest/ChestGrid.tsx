import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CHEST_COLUMN_COUNT, type ChestSlots } from '../../../core/builders/chest/chestParameters';
import { ItemThumbnail, size } from '../../../ui';
import { ChestSlot, ITEM_SIZE, SLOT_HEIGHT } from './ChestSlot';
import { useSlotDrag } from './useSlotDrag';

interface ChestGridProps {
  readonly slots: ChestSlots;
  readonly selectedIndex: number;
  readonly onPressSlot: (slotIndex: number) => void;
  readonly onMoveStack: (sourceIndex: number, targetIndex: number) => void;
}

const ROW_START_INDEXES = [0, CHEST_COLUMN_COUNT, 2 * CHEST_COLUMN_COUNT];
const DRAGGED_ITEM_SCALE = 1.5;

/** Keeps the game's nine columns. On a phone it extends into the page margins, so that slots fit a thumb. */
export function ChestGrid({ slots, selectedIndex, onPressSlot, onMoveStack }: ChestGridProps): ReactNode {
  const { t } = useLingui();
  const minWidth = Math.min(useWindowDimensions().width, CHEST_COLUMN_COUNT * size.touchTarget);
  const [gridWidth, setGridWidth] = useState(minWidth);
  const { gesture, drag, touchPoint } = useSlotDrag(slots, gridWidth, onMoveStack);
  const draggedStack = drag && slots[drag.sourceIndex];
  const draggedItemStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: touchPoint.get().x },
      { translateY: touchPoint.get().y },
      { scale: DRAGGED_ITEM_SCALE },
    ],
  }));

  function renderSlot(slotIndex: number): ReactNode {
    return (
      <ChestSlot
        key={slotIndex}
        slotNumber={slotIndex + 1}
        stack={slots[slotIndex] ?? null}
        isSelected={slotIndex === (drag ? drag.targetIndex : selectedIndex)}
        isDragged={slotIndex === drag?.sourceIndex}
        onPress={() => onPressSlot(slotIndex)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="radiogroup"
        aria-label={t`Chest`}
        collapsable={false}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        style={[styles.grid, { minWidth }]}
      >
        {ROW_START_INDEXES.map((startIndex) => (
          <View key={startIndex} style={styles.row}>
            {Array.from({ length: CHEST_COLUMN_COUNT }, (_, columnIndex) =>
              renderSlot(startIndex + columnIndex),
            )}
          </View>
        ))}
        {draggedStack && (
          <Animated.View style={[styles.draggedItem, draggedItemStyle]}>
            <ItemThumbnail {...draggedStack} size={ITEM_SIZE} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '100%', maxWidth: size.sheetWidth },
  row: { flexDirection: 'row' },
  // Above the touch point, where the finger does not hide it.
  draggedItem: { position: 'absolute', left: -ITEM_SIZE / 2, top: -SLOT_HEIGHT, pointerEvents: 'none' },
});
