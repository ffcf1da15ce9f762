import { EQUIPMENT_SLOTS, getMaxStackSize } from '../../catalog';
import type { CommandNode } from '../../language/syntaxTree';
import type { ItemSlots } from '../entities/Entity';
import { getSlots } from '../entities/inventory';
import { readItemStack } from '../entities/itemStacks';
import { checkBlockAccess } from '../execution/blockAccess';
import {
  findKeyword,
  requireArgument,
  requireBlockPosition,
  requireNumber,
} from '../execution/commandArguments';
import { failCommand, type CommandContext } from '../execution/CommandContext';
import { requireTargets } from '../selectors/targets';

/** Slot types with one slot, such as `slot.armor.head`. The game ignores their slot index. */
const SINGLE_SLOT_PATTERN = /^slot\.(weapon|armor)\./;

export function runReplaceItem(command: CommandNode, context: CommandContext): number {
  if (readItemStack(command).count < 1) return failCommand(context, { code: 'invalidNumber' });
  return findKeyword(command, 'holder') === 'block'
    ? replaceInBlock(command, context)
    : replaceInEntities(command, context);
}

function replaceInBlock(command: CommandNode, context: CommandContext): number {
  const { containers } = context.simulation;
  const position = requireBlockPosition(command, 'position', context);
  if (!checkBlockAccess({ min: position, max: position }, context)) return 0;
  const slotCount = containers.getSlotCount(position);
  if (slotCount === 0) return failCommand(context, { code: 'notContainer' });
  const slotIndex = requireNumber(command, 'slot');
  if (slotIndex < 0 || slotIndex >= slotCount)
    return failCommand(context, { code: 'invalidSlot', slotIndex });

  const slots = new Map(containers.getSlots(position));
  const isReplaced = replaceStack(slots, slotIndex, command);
  containers.setSlots(position, slots);
  return Number(isReplaced);
}

function replaceInEntities(command: CommandNode, context: CommandContext): number {
  const slotType = requireArgument(command, 'slotType', 'keyword').value;
  const slotIndex = SINGLE_SLOT_PATTERN.test(slotType) ? 0 : requireNumber(command, 'slot');
  if (slotIndex < 0 || slotIndex > (EQUIPMENT_SLOTS.get(slotType)?.maxIndex ?? Infinity)) {
    return failCommand(context, { code: 'invalidSlot', slotIndex });
  }
  let successCount = 0;
  for (const target of requireTargets(command, 'target', context)) {
    if (replaceStack(getSlots(target, slotType), slotIndex, command)) successCount++;
  }
  return successCount;
}

/** Returns false when the mode `keep` protects an occupied slot. */
function replaceStack(slots: ItemSlots, slotIndex: number, command: CommandNode): boolean {
  if (findKeyword(command, 'mode') === 'keep' && slots.has(slotIndex)) return false;
  const stack = readItemStack(command);
  if (stack.id === 'air') slots.delete(slotIndex);
  else slots.set(slotIndex, { ...stack, count: Math.min(stack.count, getMaxStackSize(stack.id)) });
  return true;
}
