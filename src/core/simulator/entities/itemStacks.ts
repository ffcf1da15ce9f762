import { ANY_DATA_VALUE, normalizeIdentifier, resolveItem } from '../../catalog';
import type { CommandNode } from '../../language/syntaxTree';
import { findNumber, requireString } from '../execution/commandArguments';
import type { ItemStack } from './Entity';

const LEGACY_VARIANT_COUNT = 20;

/** Reads the arguments `item`, `amount` and `data`. Legacy names resolve to current items. */
export function readItemStack(command: CommandNode): ItemStack {
  const { id, dataValue } = resolveItem(requireString(command, 'item'), findNumber(command, 'data'));
  return { id, count: findNumber(command, 'amount') ?? 1, data: dataValue };
}

/** Without `itemName` every stack matches. Without a data value, a legacy name matches all its variants. */
export function createStackPredicate(
  itemName: string | undefined,
  dataValue = ANY_DATA_VALUE,
): (stack: ItemStack) => boolean {
  if (itemName === undefined) return () => true;
  const item = resolveItem(itemName, Math.max(0, dataValue));
  if (dataValue !== ANY_DATA_VALUE) return ({ id, data }) => id === item.id && data === item.dataValue;

  const variantCount = item.id === normalizeIdentifier(itemName) ? 1 : LEGACY_VARIANT_COUNT;
  const ids = Array.from({ length: variantCount }, (_, variant) => resolveItem(itemName, variant).id);
  return ({ id }) => ids.includes(id);
}
