import { hasIdentifier } from '../../catalog';

export const ITEM_CATEGORIES = [
  'combat',
  'tools',
  'food',
  'potions',
  'materials',
  'blocks',
  'decoration',
  'nature',
  'redstone',
  'spawnEggs',
] as const;

export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

/** The last words of the identifiers in each category. */
const SUFFIXES_BY_CATEGORY: Readonly<Record<ItemCategory, string>> = {
  combat: `sword spear mace trident bow crossbow arrow shield helmet chestplate leggings boots armor
    totem_of_undying wind_charge end_crystal snowball`,
  tools: `pickaxe axe shovel hoe elytra ender_pearl ender_eye firework_rocket fishing_rod on_a_stick shears brush
    flint_and_steel fire_charge spyglass compass clock map lead name_tag saddle writable_book bucket boat raft
    bundle harness goat_horn trial_key`,
  food: `apple bread cake cookie pie beef porkchop chicken mutton rabbit cod salmon tropical_fish pufferfish carrot
    potato beetroot melon_slice berries chorus_fruit dried_kelp stew soup honey_bottle rotten_flesh`,
  potions: 'potion splash_potion lingering_potion bottle dragon_breath brewing_stand cauldron',
  materials: `diamond emerald ingot nugget raw_iron raw_gold raw_copper coal charcoal lapis_lazuli shard book
    glistering_melon_slice popped_chorus_fruit dye sherd template pattern`,
  blocks: `planks log wood stem hyphae stone cobblestone bricks sandstone block glass pane wool concrete concrete_powder
    terracotta hardened_clay stairs slab wall fence gate door trapdoor`,
  decoration: `torch lantern campfire froglight end_rod candle chest barrel shulker_box table furnace smoker anvil
    grindstone stonecutter_block loom composter lectern bookshelf shelf beacon conduit bell jukebox ladder
    scaffolding painting frame armor_stand pot bed banner carpet cushion sign head skull statue chain bars`,
  nature: `grass_block dirt podzol mycelium sand gravel clay mud snow ice ore sapling propagule leaves flowered
    azalea poppy dandelion orchid allium bluet tulip daisy cornflower valley rose sunflower lilac peony torchflower
    eyeblossom blossom flower wildflowers petals plant bush deadbush shrub fern grass cactus bamboo sugar_cane wheat
    pumpkin melon_block seeds pod beans wart mushroom fungus roots sprouts vine vines lichen moss dripleaf waterlily
    kelp seagrass pickle coral coral_fan coral_block turtle_egg sniffer_egg frog_spawn bee_nest web`,
  redstone: `redstone redstone_torch redstone_block redstone_lamp repeater comparator lever piston observer dispenser
    dropper hopper crafter target tnt noteblock detector sensor tripwire_hook lightning_rod bulb button
    pressure_plate rail minecart command_block`,
  spawnEggs: 'spawn_egg',
};

export interface ItemGroup {
  readonly category: ItemCategory;
  /** Sorting by this keeps a category together, and within it a family such as all swords. */
  readonly sortIndex: number;
}

const SORT_INDEXES_PER_CATEGORY = 1000;

const GROUPS_BY_SUFFIX = new Map(
  ITEM_CATEGORIES.flatMap((category) =>
    SUFFIXES_BY_CATEGORY[category]
      .split(/\s+/)
      .map((suffix, index) => [suffix, createGroup(category, index)] as const),
  ),
);

/** The longest listed suffix decides, so `redstone_torch` is not grouped with `torch`. */
export function getItemGroup(itemId: string): ItemGroup {
  if (itemId.startsWith('music_disc_')) return createGroup('tools');
  const words = itemId.split('_');
  for (let firstWordIndex = 0; firstWordIndex < words.length; firstWordIndex++) {
    const group = GROUPS_BY_SUFFIX.get(words.slice(firstWordIndex).join('_'));
    if (group) return group;
  }
  return createGroup(hasIdentifier('block', itemId) ? 'blocks' : 'materials');
}

function createGroup(category: ItemCategory, indexInCategory = SORT_INDEXES_PER_CATEGORY - 1): ItemGroup {
  return {
    category,
    sortIndex: ITEM_CATEGORIES.indexOf(category) * SORT_INDEXES_PER_CATEGORY + indexInCategory,
  };
}
