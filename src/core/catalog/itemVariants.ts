import type { ItemVariant } from './items';

const POTION_EFFECTS = new Map([
  [0, 'water'],
  [5, 'night_vision'],
  [7, 'invisibility'],
  [9, 'leaping'],
  [12, 'fire_resistance'],
  [14, 'swiftness'],
  [17, 'slowness'],
  [19, 'water_breathing'],
  [21, 'healing'],
  [23, 'harming'],
  [25, 'poison'],
  [28, 'regeneration'],
  [31, 'strength'],
  [34, 'weakness'],
  [37, 'turtle_master'],
  [40, 'slow_falling'],
]);

/** In the order of a bed's data values. A banner's run in reverse. */
export const DYE_COLORS = [
  'white',
  'orange',
  'magenta',
  'light_blue',
  'yellow',
  'lime',
  'pink',
  'gray',
  'light_gray',
  'cyan',
  'purple',
  'blue',
  'brown',
  'green',
  'red',
  'black',
] as const;

const VARIANTS_BY_ITEM_ID = new Map<string, ReadonlyMap<number, string>>([
  ['potion', POTION_EFFECTS],
  ['splash_potion', POTION_EFFECTS],
  ['lingering_potion', POTION_EFFECTS],
  ['bed', new Map(DYE_COLORS.entries())],
  ['banner', new Map([...DYE_COLORS].reverse().entries())],
]);

/** Returns variant names by data value, for an item whose variants share one identifier. */
export function findItemVariants(itemId: string): ReadonlyMap<number, string> | undefined {
  return VARIANTS_BY_ITEM_ID.get(itemId);
}

/** Returns the identifier, prefixed with the variant's name where it has one: `healing_potion`. */
export function getItemName({ id, dataValue }: ItemVariant): string {
  const variantName = findItemVariants(id)?.get(dataValue);
  return variantName === undefined ? id : `${variantName}_${id}`;
}
