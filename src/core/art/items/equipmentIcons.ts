import { shadeColor, type Color } from '../color';
import {
  CHARCOAL,
  COPPER,
  DIAMOND,
  GLASS,
  GOLD,
  IRON,
  IVORY,
  LEAF,
  LEATHER,
  NETHERITE,
  ORANGE,
  PARCHMENT,
  RED,
  STONE,
  VIOLET,
  WATER,
  WOOD,
} from './itemColors';
import { defineIcon, type IconTable, type ItemIcon } from './ItemIcon';
import * as combat from './sprites/combatSprites';
import { SHELL } from './sprites/materialSprites';
import * as tools from './sprites/toolSprites';

const TIER_COLORS = {
  wooden: 0xc79a5c,
  leather: LEATHER,
  stone: STONE,
  chainmail: 0x98a6b8,
  copper: COPPER,
  iron: IRON,
  golden: GOLD,
  diamond: DIAMOND,
  netherite: NETHERITE,
};

const TIERED_SPRITES = {
  sword: combat.SWORD,
  spear: combat.SPEAR,
  helmet: combat.HELMET,
  chestplate: combat.CHESTPLATE,
  leggings: combat.LEGGINGS,
  boots: combat.BOOTS,
  horse_armor: combat.ANIMAL_ARMOR,
  nautilus_armor: SHELL,
  pickaxe: tools.PICKAXE,
  axe: tools.AXE,
  shovel: tools.SHOVEL,
  hoe: tools.HOE,
};

/** Crosses every material with every form, including pairs that the game does not have. */
export function createTieredIcons(): IconTable {
  return Object.fromEntries(
    Object.entries(TIER_COLORS).flatMap(([tier, color]) =>
      Object.entries(TIERED_SPRITES).map(([form, sprite]) => [
        `${tier}_${form}`,
        defineIcon(sprite, color, WOOD, shadeColor(color, -0.3)),
      ]),
    ),
  );
}

export function createEquipmentIcons(): IconTable {
  return {
    mace: defineIcon(combat.MACE, STONE, 0x9aa8e6, CHARCOAL),
    trident: defineIcon(combat.TRIDENT, 0xbfeae2, 0x3f9e90, GOLD),
    bow: defineIcon(combat.BOW, WOOD, IVORY, RED),
    crossbow: defineIcon(combat.CROSSBOW, WOOD, IVORY, STONE),
    arrow: defineIcon(combat.ARROW, IRON, WOOD, RED),
    shield: defineIcon(combat.SHIELD, WOOD, IRON, 0xc79a5c),
    turtle_helmet: defineIcon(combat.HELMET, LEAF, WOOD, PARCHMENT),
    wolf_armor: defineIcon(combat.ANIMAL_ARMOR, 0xc9877a, WOOD, 0x8a524c),
    totem_of_undying: defineIcon(combat.TOTEM, GOLD, 0x2fb86a),
    fishing_rod: defineIcon(tools.FISHING_ROD, WOOD, IVORY, IVORY, RED),
    carrot_on_a_stick: defineIcon(tools.FISHING_ROD, WOOD, IVORY, ORANGE, LEAF),
    warped_fungus_on_a_stick: defineIcon(tools.FISHING_ROD, WOOD, IVORY, 0x25a898, ORANGE),
    shears: defineIcon(tools.SHEARS, IRON, RED),
    brush: defineIcon(tools.BRUSH, PARCHMENT, WOOD, COPPER),
    flint_and_steel: defineIcon(tools.FIRE_STRIKER, IRON, CHARCOAL, ORANGE),
    spyglass: defineIcon(tools.SPYGLASS, COPPER, WOOD, GLASS),
    compass: defineIcon(tools.COMPASS, STONE, IVORY, RED, WATER),
    lodestone_compass: defineIcon(tools.COMPASS, VIOLET, IVORY, RED, CHARCOAL),
    recovery_compass: defineIcon(tools.COMPASS, 0x25747c, 0x183440, DIAMOND, STONE),
    clock: defineIcon(tools.CLOCK, GOLD, IVORY, CHARCOAL),
    empty_map: defineIcon(tools.MAP, PARCHMENT, PARCHMENT, PARCHMENT),
    filled_map: defineIcon(tools.MAP, PARCHMENT, LEAF, RED),
    lead: defineIcon(tools.ROPE, 0xc9a36a, LEAF),
    string: defineIcon(tools.ROPE, IVORY, IVORY),
    name_tag: defineIcon(tools.TAG, PARCHMENT, RED),
    saddle: defineIcon(tools.SADDLE, LEATHER, IRON, RED),
    elytra: defineIcon(tools.WINGS, 0xaaa6cc, CHARCOAL),
    firework_rocket: defineIcon(tools.ROCKET, RED, GOLD, IVORY, WOOD),
    bundle: defineIcon(tools.POUCH, LEATHER, PARCHMENT),
    goat_horn: defineIcon(tools.HORN, 0xd6ccb4, WOOD),
    trial_key: defineIcon(tools.KEY, COPPER, GOLD),
    ominous_trial_key: defineIcon(tools.KEY, 0x4c8c80, DIAMOND),
    book: defineIcon(tools.BOOK, LEATHER, IVORY, GOLD),
    writable_book: defineIcon(tools.BOOK, 0x3f8c6a, IVORY, IVORY),
    enchanted_book: defineIcon(tools.BOOK, VIOLET, IVORY, GOLD),
    bucket: defineBucket(0x69727c),
    water_bucket: defineBucket(WATER, 0x7db4f7),
    lava_bucket: defineBucket(0xf0601e, GOLD),
    milk_bucket: defineBucket(0xfffdf4),
    powder_snow_bucket: defineBucket(0xe2f2ff, 0xffffff),
    cod_bucket: defineBucket(WATER, 0xd2b484),
    salmon_bucket: defineBucket(WATER, 0xe06a5a),
    tropical_fish_bucket: defineBucket(WATER, ORANGE),
    pufferfish_bucket: defineBucket(WATER, GOLD),
    axolotl_bucket: defineBucket(WATER, 0xf7a8cc),
    tadpole_bucket: defineBucket(WATER, 0x5c4430),
    sulfur_cube_bucket: defineBucket(0xe2d65a, 0xf7f0a0),
    minecart: defineIcon(tools.MINECART, STONE, CHARCOAL),
    chest_minecart: defineLoadedMinecart(0xc48c3c, 0x6c4a24),
    tnt_minecart: defineLoadedMinecart(RED, IVORY),
    hopper_minecart: defineLoadedMinecart(0x62666e, CHARCOAL),
    command_block_minecart: defineLoadedMinecart(COPPER, IRON),
  };
}

function defineBucket(liquidColor: Color, detailColor = liquidColor): ItemIcon {
  return defineIcon(tools.BUCKET, 0xb9c2cb, liquidColor, detailColor);
}

function defineLoadedMinecart(cargoColor: Color, stripeColor: Color): ItemIcon {
  return defineIcon(tools.LOADED_MINECART, STONE, CHARCOAL, cargoColor, stripeColor);
}
