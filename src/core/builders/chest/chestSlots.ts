import { getMaxStackSize } from '../../catalog';
import { clampValue } from '../../math/clampValue';
import { CHEST_SLOT_COUNT, type ChestSlots, type ChestStack } from './chestParameters';

export function createEmptySlots(): ChestSlots {
  return Array.from({ length: CHEST_SLOT_COUNT }, () => null);
}

export function clampItemCount(itemId: string, count: number): number {
  return clampValue(count, 1, getMaxStackSize(itemId));
}

/** Puts `stack` in one slot, with its count clamped to the item's stack limit. Null clears the slot. */
export function setSlot(slots: ChestSlots, slotIndex: number, stack: ChestStack | null): ChestSlots {
  const clampedStack = stack && { ...stack, count: clampItemCount(stack.id, stack.count) };
  return slots.map((slot, index) => (index === slotIndex ? clampedStack : slot));
}

export function swapSlots(slots: ChestSlots, firstIndex: number, secondIndex: number): ChestSlots {
  const swappedSlots = [...slots];
  swappedSlots[firstIndex] = slots[secondIndex] ?? null;
  swappedSlots[secondIndex] = slots[firstIndex] ?? null;
  return swappedSlots;
}

export function fillEmptySlots(slots: ChestSlots, stack: ChestStack): ChestSlots {
  return slots.map((slot) => slot ?? { ...stack });
}
