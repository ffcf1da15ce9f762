import { EQUIPMENT_SLOTS, getMaxStackSize } from '../../catalog';
import type { Entity, ItemSlots, ItemStack } from './Entity';
import { PLAYER_TYPE } from './EntityRegistry';

const MAIN_HAND = 'slot.weapon.mainhand';
const HOTBAR = 'slot.hotbar';
const MAIN_INVENTORY = 'slot.inventory';
const ENDER_CHEST = 'slot.enderchest';

export interface InventoryItem extends ItemStack {
  readonly slotType: string;
  readonly slotIndex: number;
}

/** Lists the stacks in slots of `slotType`, or else all that `entity` carries, without its ender chest. */
export function listItems(entity: Entity, slotType?: string): InventoryItem[] {
  const items = [...entity.inventory].flatMap(([type, slots]) =>
    [...slots].map(([slotIndex, stack]) => ({ ...stack, slotType: type, slotIndex })),
  );
  if (slotType === undefined) return items.filter((item) => item.slotType !== ENDER_CHEST);
  const storageType = getStorageSlotType(entity, slotType);
  return items.filter(
    (item) => item.slotType === storageType && (slotType !== MAIN_HAND || item.slotIndex === 0),
  );
}

export function countItems(entity: Entity, itemId: string): number {
  return sumCounts(listItems(entity).filter((item) => item.id === itemId));
}

export function sumCounts(stacks: readonly ItemStack[]): number {
  return stacks.reduce((total, stack) => total + stack.count, 0);
}

export function getSlots(entity: Entity, slotType: string): ItemSlots {
  const storageType = getStorageSlotType(entity, slotType);
  const slots = entity.inventory.get(storageType) ?? new Map<number, ItemStack>();
  entity.inventory.set(storageType, slots);
  return slots;
}

/** Tops up matching stacks, then fills empty slots. What does not fit is discarded. */
export function addItems(entity: Entity, { id, data, count }: ItemStack): void {
  const slotList = [HOTBAR, MAIN_INVENTORY].flatMap((slotType) => {
    const slots = getSlots(entity, slotType);
    const slotCount = (EQUIPMENT_SLOTS.get(slotType)?.maxIndex ?? 0) + 1;
    return Array.from({ length: slotCount }, (_, slotIndex) => ({
      slots,
      slotIndex,
      stack: slots.get(slotIndex),
    }));
  });
  const matchingSlots = slotList.filter(({ stack }) => stack?.id === id && stack.data === data);
  const emptySlots = slotList.filter(({ stack }) => stack === undefined);

  const maxStackSize = getMaxStackSize(id);
  let remainingCount = count;
  for (const { slots, slotIndex, stack } of [...matchingSlots, ...emptySlots]) {
    if (remainingCount <= 0) return;
    const oldCount = stack?.count ?? 0;
    const addedCount = Math.min(remainingCount, maxStackSize - oldCount);
    slots.set(slotIndex, { id, data, count: oldCount + addedCount });
    remainingCount -= addedCount;
  }
}

/** Takes up to `maxCount` items out of the stacks `items`. */
export function removeItems(entity: Entity, items: readonly InventoryItem[], maxCount = Infinity): void {
  let removedCount = 0;
  for (const { slotType, slotIndex, ...stack } of items) {
    const takenCount = Math.min(stack.count, maxCount - removedCount);
    const slots = getSlots(entity, slotType);
    if (takenCount === stack.count) slots.delete(slotIndex);
    else slots.set(slotIndex, { ...stack, count: stack.count - takenCount });
    removedCount += takenCount;
  }
}

/** A simulated player always holds the first hotbar slot. */
function getStorageSlotType(entity: Entity, slotType: string): string {
  return slotType === MAIN_HAND && entity.type === PLAYER_TYPE ? HOTBAR : slotType;
}
