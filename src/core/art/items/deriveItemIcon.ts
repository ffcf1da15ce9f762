import { str as computeChecksum } from 'crc-32';
import { DYE_COLORS } from '../../catalog/itemVariants';
import { createSeededRandom, getRandomInteger } from '../../random/seededRandom';
import { shadeColor, type Color } from '../color';
import { getAverageColor } from '../getAverageColor';
import type { Sprite } from '../patterns/paintSprite';
import {
  CHARCOAL,
  DIAMOND,
  GLASS,
  GOLD,
  IRON,
  IVORY,
  LEATHER,
  PARCHMENT,
  POTION_COLORS,
  WATER,
  WOOD,
} from './itemColors';
import { defineIcon, type ItemIcon } from './ItemIcon';
import { BOTTLE, FLASK, VIAL } from './sprites/foodSprites';
import { BANNER, BED, CUSHION, LIGHT_BULB, SIGN } from './sprites/furnitureSprites';
import { DYE_JAR, SHEET, SHERD, TABLET } from './sprites/materialSprites';
import { BOAT, CHEST_BOAT, DISC, HARNESS, POUCH } from './sprites/toolSprites';

/** `createIcon` receives the group that `namePattern` captures. */
type IconRule = readonly [namePattern: RegExp, createIcon: (variant: string) => ItemIcon];

const DYE_GROUP = `(${DYE_COLORS.join('|')})`;

/** The first match wins. */
const RULES: readonly IconRule[] = [
  [new RegExp(`^${DYE_GROUP}_dye$`), (dye) => defineIcon(DYE_JAR, getDyeColor(dye), IRON)],
  [new RegExp(`^${DYE_GROUP}_bundle$`), (dye) => defineIcon(POUCH, getDyeColor(dye), PARCHMENT)],
  [new RegExp(`^${DYE_GROUP}_cushion$`), (dye) => defineIcon(CUSHION, getDyeColor(dye))],
  [new RegExp(`^${DYE_GROUP}_harness$`), (dye) => defineIcon(HARNESS, getDyeColor(dye), LEATHER, GLASS)],
  [new RegExp(`^${DYE_GROUP}_bed$`), (dye) => defineIcon(BED, getDyeColor(dye), WOOD, IVORY)],
  [new RegExp(`^${DYE_GROUP}_banner$`), (dye) => defineIcon(BANNER, getDyeColor(dye), WOOD)],
  [/^(.+)_chest_(?:boat|raft)$/, (wood) => defineIcon(CHEST_BOAT, getWoodColor(wood), WOOD, 0xc48c3c, IRON)],
  [/^(.+)_(?:boat|raft)$/, (wood) => defineIcon(BOAT, getWoodColor(wood), PARCHMENT)],
  [/^(?!.*hanging)(.+)_sign$/, (wood) => defineIcon(SIGN, getWoodColor(wood), WOOD)],
  [/^(.+)_splash_potion$/, (effect) => definePotion(FLASK, effect)],
  [/^(.+)_lingering_potion$/, (effect) => definePotion(VIAL, effect)],
  [/^(.+)_potion$/, (effect) => definePotion(BOTTLE, effect)],
  [/^(.+)_pottery_sherd$/, (motif) => addSeededEmblem(defineIcon(SHERD, 0xbc6c4c, 0x5c2c20), motif)],
  [/^(.+)_smithing_template$/, (motif) => addSeededEmblem(defineIcon(TABLET, 0x5c6474, DIAMOND), motif)],
  [/^(.+)_banner_pattern$/, (motif) => addSeededEmblem(defineIcon(SHEET, PARCHMENT, 0x6c4a2c), motif)],
  [/^light_block_(\d+)$/, () => defineIcon(LIGHT_BULB, GOLD, IRON)],
  [/^music_disc_(.+)$/, defineMusicDisc],
];

/** Returns the icon of an item that belongs to a family, such as `red_dye` or `healing_potion`. */
export function deriveItemIcon(itemName: string): ItemIcon | undefined {
  if (itemName.includes(':')) return undefined;
  for (const [namePattern, createIcon] of RULES) {
    const variant = namePattern.exec(itemName)?.[1];
    if (variant !== undefined) return createIcon(variant);
  }
  return undefined;
}

/** Slightly lighter than wool, so that black stays visible on the dark theme. */
function getDyeColor(dye: string): Color {
  return shadeColor(getAverageColor(`${dye}_wool`), 0.12);
}

function getWoodColor(wood: string): Color {
  return getAverageColor(`${wood}_planks`);
}

function definePotion(sprite: Sprite, effect: string): ItemIcon {
  return defineIcon(sprite, POTION_COLORS.get(effect) ?? WATER, GLASS, WOOD);
}

/** The label's two colors are seeded by `title`. */
function defineMusicDisc(title: string): ItemIcon {
  const getRandom = createSeededRandom(computeChecksum(title));
  const pickColor = (): Color => shadeColor(getRandomInteger(getRandom, 0, 0xffffff), 0.25);
  return defineIcon(DISC, CHARCOAL, pickColor(), pickColor());
}

/** Adds a symmetric 6 × 6 glyph, seeded by `motif`, in the palette's second color. */
function addSeededEmblem(icon: ItemIcon, motif: string): ItemIcon {
  const getRandom = createSeededRandom(computeChecksum(motif));
  const rows = Array.from({ length: 6 }, () => {
    const leftHalf = Array.from({ length: 3 }, () => (getRandom() < 0.55 ? 'b' : '.'));
    return [...leftHalf, ...[...leftHalf].reverse()].join('');
  });
  return { ...icon, emblem: rows.join('\n') };
}
