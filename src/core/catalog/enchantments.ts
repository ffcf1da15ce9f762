import { indexRows } from './tables';

const MAX_LEVELS = indexRows([
  { value: 1, ids: ['aqua_affinity', 'binding', 'channeling', 'flame', 'infinity', 'mending', 'multishot'] },
  { value: 1, ids: ['silk_touch', 'vanishing'] },
  { value: 2, ids: ['fire_aspect', 'frost_walker', 'knockback', 'punch'] },
  { value: 3, ids: ['depth_strider', 'fortune', 'looting', 'loyalty', 'luck_of_the_sea', 'lunge', 'lure'] },
  { value: 3, ids: ['quick_charge', 'respiration', 'riptide', 'soul_speed', 'swift_sneak', 'thorns'] },
  { value: 3, ids: ['unbreaking', 'wind_burst'] },
  { value: 4, ids: ['blast_protection', 'breach', 'feather_falling', 'fire_protection', 'piercing'] },
  { value: 4, ids: ['projectile_protection', 'protection'] },
  {
    value: 5,
    ids: ['bane_of_arthropods', 'density', 'efficiency', 'impaling', 'power', 'sharpness', 'smite'],
  },
]);

/** Returns undefined when the normalized `id` is not an enchantment. */
export function getMaxEnchantmentLevel(id: string): number | undefined {
  return MAX_LEVELS.get(id);
}
