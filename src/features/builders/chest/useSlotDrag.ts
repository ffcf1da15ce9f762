import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { CHEST_COLUMN_COUNT, type ChestSlots } from '../../../core/builders/chest/chestParameters';
import { playHaptic } from '../../../ui';

/** In points, from the top left corner of the grid. */
interface GridPoint {
  readonly x: number;
  readonly y: number;
}

interface SlotDrag {
  readonly sourceIndex: number;
  /** Undefined while the touch is outside the grid. */
  readonly targetIndex: number | undefined;
}

interface SlotDragState {
  readonly gesture: ReturnType<typeof usePanGesture>;
  readonly drag: SlotDrag | undefined;
  readonly touchPoint: SharedValue<GridPoint>;
}

/** A touch that moves sooner scrolls the form. */
const LONG_PRESS_MS = 250;

export function useSlotDrag(
  slots: ChestSlots,
  gridWidth: number,
  rowHeight: number,
  onDrop: (sourceIndex: number, targetIndex: number) => void,
): SlotDragState {
  const [drag, setDrag] = useState<SlotDrag>();
  const touchPoint = useSharedValue<GridPoint>({ x: 0, y: 0 });

  function findSlotIndex({ x, y }: GridPoint): number | undefined {
    if (x < 0 || x >= gridWidth || y < 0) return undefined;
    const columnIndex = Math.floor((x / gridWidth) * CHEST_COLUMN_COUNT);
    const slotIndex = Math.floor(y / rowHeight) * CHEST_COLUMN_COUNT + columnIndex;
    return slotIndex < slots.length ? slotIndex : undefined;
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x, y }) => {
      const slotIndex = findSlotIndex({ x, y });
      if (slotIndex === undefined || !slots[slotIndex]) return;
      touchPoint.set({ x, y });
      setDrag({ sourceIndex: slotIndex, targetIndex: slotIndex });
      playHaptic('selection');
    },
    onUpdate: ({ x, y }) => {
      touchPoint.set({ x, y });
      const targetIndex = findSlotIndex({ x, y });
      if (drag && targetIndex !== drag.targetIndex) setDrag({ ...drag, targetIndex });
    },
    onDeactivate: ({ x, y, canceled }) => {
      const targetIndex = findSlotIndex({ x, y });
      if (drag && targetIndex !== undefined && !canceled) onDrop(drag.sourceIndex, targetIndex);
      setDrag(undefined);
    },
  });
  return { gesture, drag, touchPoint };
}
