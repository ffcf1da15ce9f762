import { normalizeIdentifier } from './normalizeIdentifier';
import { getLegacyItemTable, getStackSizeTable } from './tables';

const DEFAULT_STACK_SIZE = 64;

export interface ItemVariant {
  /** The current identifier, without `minecraft:`. */
  readonly id: string;
  /** A variant, such as a potion's effect, or the damage of a tool. */
  readonly dataValue: number;
}

/** Converts an item as a command writes it to its current form: `dye 4` gives `lapis_lazuli 0`. */
export function resolveItem(name: string, dataValue = 0): ItemVariant {
  const id = normalizeIdentifier(name);
  const idsByDataValue = getLegacyItemTable().get(id);
  const variantId = idsByDataValue?.[dataValue];
  if (variantId !== undefined) return { id: variantId, dataValue: 0 };
  return { id: idsByDataValue?.[0] ?? id, dataValue };
}

/** Returns 1, 16 or 64. An unknown item stacks to 64. */
export function getMaxStackSize(name: string): number {
  return getStackSizeTable().get(resolveItem(name).id) ?? DEFAULT_STACK_SIZE;
}
