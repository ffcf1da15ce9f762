import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { ChestParameters, ChestSlots, ChestStack } from '../../../core/builders/chest/chestParameters';
import {
  createEmptySlots,
  fillEmptySlots,
  setSlot,
  swapSlots,
} from '../../../core/builders/chest/chestSlots';
import { getMaxStackSize } from '../../../core/catalog';
import { playHaptic, useToast } from '../../../ui';

interface SlotSelection {
  readonly slotIndex: number;
  /** `moving`: the next tap chooses the destination. `capped`: the last count was above the stack limit. */
  readonly status?: 'moving' | 'capped';
}

export interface ChestEditor {
  readonly slots: ChestSlots;
  readonly selection: SlotSelection;
  readonly selectSlot: (selection: SlotSelection) => void;
  /** Changes the selected slot. Null clears it. */
  readonly setStack: (stack: ChestStack | null) => void;
  readonly moveStack: (sourceIndex: number, targetIndex: number) => void;
  readonly fillChest: (stack: ChestStack) => void;
  readonly clearChest: () => void;
}

export function useChestEditor(): ChestEditor {
  const { t } = useLingui();
  const showToast = useToast();
  const { value: slots, onChange: setSlots } = useController<ChestParameters, 'slots'>({
    name: 'slots',
  }).field;
  const [selection, selectSlot] = useState<SlotSelection>({ slotIndex: 0 });

  function setSlotsWithUndo(nextSlots: ChestSlots, message: string): void {
    setSlots(nextSlots);
    selectSlot({ slotIndex: selection.slotIndex });
    showToast({ message, action: { label: t`Undo`, onPress: () => setSlots(slots) } });
  }

  return {
    slots,
    selection,
    selectSlot,
    setStack(stack) {
      const isCapped = stack !== null && stack.count > getMaxStackSize(stack.id);
      setSlots(setSlot(slots, selection.slotIndex, stack));
      selectSlot({ slotIndex: selection.slotIndex, status: isCapped ? 'capped' : undefined });
      if (isCapped) playHaptic('warning');
    },
    moveStack(sourceIndex, targetIndex) {
      setSlots(swapSlots(slots, sourceIndex, targetIndex));
      selectSlot({ slotIndex: targetIndex });
      playHaptic('selection');
    },
    fillChest: (stack) => setSlotsWithUndo(fillEmptySlots(slots, stack), t`The chest is full now.`),
    clearChest: () => setSlotsWithUndo(createEmptySlots(), t`The chest is empty now.`),
  };
}
