import type { Color } from '../color';

export const WOOD: Color = 0x96683a;
export const LEATHER: Color = 0xb0683c;
export const STONE: Color = 0x93979c;
export const IRON: Color = 0xd3dae0;
export const COPPER: Color = 0xe0845a;
export const GOLD: Color = 0xf7cb3e;
export const DIAMOND: Color = 0x52dfe0;
export const NETHERITE: Color = 0x6c5c68;
export const CHARCOAL: Color = 0x4b4c58;
export const IVORY: Color = 0xf1ead6;
export const PARCHMENT: Color = 0xead7a4;
export const GLASS: Color = 0xcfe6f0;
export const LEAF: Color = 0x5cb043;
export const RED: Color = 0xdc3d38;
export const ORANGE: Color = 0xf58a26;
export const WATER: Color = 0x3f86e8;
export const VIOLET: Color = 0xa968e6;

export const POTION_COLORS = new Map<string, Color>(
  Object.entries({
    water: WATER,
    night_vision: 0xb4f05a,
    invisibility: 0xf2f0fa,
    leaping: 0xf2f57e,
    fire_resistance: 0xf7941e,
    swiftness: 0x3fdff2,
    slowness: 0x86a5d6,
    water_breathing: 0x7fd4b6,
    healing: 0xf2353c,
    harming: 0x9c5560,
    poison: 0x7a9c4a,
    regeneration: 0xd659ad,
    strength: 0xf7c21e,
    weakness: 0x565c58,
    turtle_master: 0x8878e0,
    slow_falling: 0xf2c9b0,
  }),
);
