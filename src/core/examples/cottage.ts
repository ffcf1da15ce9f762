export const COTTAGE_FUNCTIONS = {
  'cottage/ground': `
fill ~-13 ~-1 ~-8 ~2 ~-1 ~6 grass_block
fill ~-2 ~-1 ~-2 ~ ~-1 ~-2 grass_path
fill ~ ~-1 ~-1 ~ ~-1 ~6 grass_path
fill ~-5 ~-1 ~4 ~-2 ~-1 ~5 water
fill ~-4 ~-1 ~3 ~-2 ~-1 ~3 water
setblock ~-3 ~ ~4 waterlily
`,
  'cottage/walls': `
fill ~-11 ~ ~-5 ~-4 ~5 ~1 birch_planks hollow
fill ~-11 ~ ~-5 ~-4 ~ ~1 cobblestone
fill ~-11 ~5 ~-5 ~-4 ~5 ~1 spruce_planks
fill ~-11 ~1 ~-5 ~-11 ~5 ~-5 spruce_log
fill ~-11 ~1 ~1 ~-11 ~5 ~1 spruce_log
fill ~-4 ~1 ~-5 ~-4 ~5 ~-5 spruce_log
fill ~-4 ~1 ~1 ~-4 ~5 ~1 spruce_log

fill ~-9 ~2 ~1 ~-6 ~3 ~1 light_blue_stained_glass
fill ~-9 ~2 ~-5 ~-6 ~3 ~-5 light_blue_stained_glass
fill ~-11 ~2 ~-3 ~-11 ~3 ~-1 light_blue_stained_glass
fill ~-4 ~2 ~-4 ~-4 ~3 ~-4 light_blue_stained_glass
fill ~-4 ~2 ~ ~-4 ~3 ~ light_blue_stained_glass
`,
  'cottage/door': `
fill ~-4 ~1 ~-2 ~-4 ~2 ~-2 air
setblock ~-4 ~1 ~-2 spruce_door
execute unless block ~-4 ~2 ~-2 spruce_door run setblock ~-4 ~2 ~-2 spruce_door ["upper_block_bit"=true]
setblock ~-3 ~ ~-2 stone_brick_stairs ["weirdo_direction"=1]
fill ~-3 ~4 ~-3 ~-3 ~4 ~-1 spruce_slab
`,
  'cottage/roof': `
fill ~-11 ~6 ~-4 ~-4 ~6 ~ birch_planks
fill ~-11 ~7 ~-3 ~-4 ~7 ~-1 birch_planks
setblock ~-4 ~6 ~-2 glowstone

fill ~-12 ~5 ~2 ~-3 ~5 ~2 brick_stairs ["weirdo_direction"=3]
fill ~-12 ~6 ~1 ~-3 ~6 ~1 brick_stairs ["weirdo_direction"=3]
fill ~-12 ~7 ~ ~-3 ~7 ~ brick_stairs ["weirdo_direction"=3]
fill ~-12 ~8 ~-1 ~-3 ~8 ~-1 brick_stairs ["weirdo_direction"=3]

fill ~-12 ~5 ~-6 ~-3 ~5 ~-6 brick_stairs ["weirdo_direction"=2]
fill ~-12 ~6 ~-5 ~-3 ~6 ~-5 brick_stairs ["weirdo_direction"=2]
fill ~-12 ~7 ~-4 ~-3 ~7 ~-4 brick_stairs ["weirdo_direction"=2]
fill ~-12 ~8 ~-3 ~-3 ~8 ~-3 brick_stairs ["weirdo_direction"=2]

fill ~-12 ~8 ~-2 ~-3 ~8 ~-2 brick_block
fill ~-12 ~9 ~-2 ~-3 ~9 ~-2 spruce_slab
fill ~-10 ~6 ~ ~-10 ~9 ~ stone_bricks
setblock ~-10 ~10 ~ cobblestone_wall
`,
  'cottage/furniture': `
fill ~-10 ~ ~-4 ~-5 ~ ~ oak_planks
fill ~-8 ~1 ~-3 ~-6 ~1 ~-1 red_carpet
fill ~-10 ~1 ~-4 ~-10 ~3 ~-4 bookshelf
setblock ~-9 ~1 ~-4 crafting_table
setblock ~-9 ~2 ~-4 lantern
setblock ~-10 ~1 ~ furnace
setblock ~-7 ~1 ~-4 chest ["minecraft:cardinal_direction"="south"]
replaceitem block ~-7 ~1 ~-4 slot.container 0 cookie 16
`,
  'cottage/garden': `
fill ~-1 ~3 ~-8 ~3 ~4 ~-6 cherry_leaves ["persistent_bit"=true]
fill ~ ~3 ~-9 ~2 ~4 ~-5 cherry_leaves ["persistent_bit"=true]
fill ~ ~5 ~-8 ~2 ~5 ~-6 cherry_leaves ["persistent_bit"=true]
fill ~1 ~ ~-7 ~1 ~3 ~-7 cherry_log

fill ~-9 ~ ~2 ~-6 ~ ~2 azalea_leaves_flowered ["persistent_bit"=true]
fill ~-13 ~ ~6 ~-7 ~ ~6 oak_fence
fill ~-13 ~ ~2 ~-13 ~ ~5 oak_fence
setblock ~-12 ~ ~3 hay_block
setblock ~-11 ~ ~4 pumpkin
fill ~2 ~ ~-2 ~2 ~1 ~-2 oak_fence
setblock ~2 ~2 ~-2 lantern

fill ~-3 ~ ~-1 ~-3 ~ ~ poppy
fill ~-3 ~ ~-4 ~-3 ~ ~-3 dandelion
setblock ~-7 ~ ~4 cornflower
setblock ~2 ~ ~4 oxeye_daisy
summon chicken ~-1 ~ ~6
`,
};
