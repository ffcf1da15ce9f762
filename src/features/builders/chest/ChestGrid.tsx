import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CHEST_COLUMN_COUNT, type ChestSlots } from '../../../core/builders/chest/chestParameters';
import { ItemThumbnail, size } from '../../../ui';
import { ChestFrame } from './ChestFrame';
import { ChestSlot, ITEM_SIZE } from './ChestSlot';
import { useSlotDrag } from './useSlotDrag';

interface ChestGridProps {
  readonly slots: ChestSlots;
  readonly selectedIndex: number;
  readonly onPressSlot: (slotIndex: number) => void;
  readonly onMoveStack: (sourceIndex: number, targetIndex: number) => void;
}

const ROW_START_INDEXES = [0, CHEST_COLUMN_COUNT, 2 * CHEST_COLUMN_COUNT];
const MIN_LARGE_SLOT_SIZE = 60;
const LARGE_ITEM_SIZE = 48;
const DRAGGED_ITEM_SCALE = 1.5;

/** Keeps the game's nine columns. Slots are square where that leaves them tall enough for a thumb. */
export function ChestGrid({ slots, selectedIndex, onPressSlot, onMoveStack }: ChestGridProps): ReactNode {
  const { t } = useLingui();
  const [gridWidth, setGridWidth] = useState(0);
  const rowHeight = Math.max(size.touchTarget, gridWidth / CHEST_COLUMN_COUNT);
  const itemSize = rowHeight >= MIN_LARGE_SLOT_SIZE ? LARGE_ITEM_SIZE : ITEM_SIZE;
  const { gesture, drag, touchPoint } = useSlotDrag(slots, gridWidth, rowHeight, onMoveStack);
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
        itemSize={itemSize}
        isSelected={slotIndex === (drag ? drag.targetIndex : selectedIndex)}
        isDragged={slotIndex === drag?.sourceIndex}
        onPress={() => onPressSlot(slotIndex)}
      />
    );
  }

  return (
    <ChestFrame>
      <GestureDetector gesture={gesture}>
        <View
          role="radiogroup"
          aria-label={t`Chest`}
          collapsable={false}
          onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        >
          {ROW_START_INDEXES.map((startIndex) => (
            <View key={startIndex} style={[styles.row, { height: rowHeight }]}>
              {Array.from({ length: CHEST_COLUMN_COUNT }, (_, columnIndex) =>
                renderSlot(startIndex + columnIndex),
              )}
            </View>
          ))}
          {draggedStack && (
            // Above the touch point, where the finger does not hide it.
            <Animated.View
              style={[styles.draggedItem, { left: -itemSize / 2, top: -rowHeight }, draggedItemStyle]}
            >
              <ItemThumbnail {...draggedStack} size={itemSize} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </ChestFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  draggedItem: { position: 'absolute', pointerEvents: 'none' },
});
