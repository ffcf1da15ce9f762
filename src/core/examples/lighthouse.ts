export const LIGHTHOUSE_FUNCTIONS = {
  'lighthouse/bay': `
fill ~-13 ~-1 ~-12 ~7 ~-1 ~3 sand
fill ~-12 ~-1 ~-10 ~6 ~-1 ~-2 water
fill ~-11 ~-1 ~-11 ~5 ~-1 ~-1 water
fill ~-12 ~-1 ~-1 ~-4 ~-1 ~1 water
fill ~-10 ~-1 ~2 ~-6 ~-1 ~2 water

fill ~-11 ~-1 ~-8 ~-3 ~ ~-4 stone
fill ~-9 ~-1 ~-10 ~-5 ~ ~-2 stone
fill ~-10 ~-1 ~-9 ~-4 ~ ~-3 cobblestone
setblock ~-11 ~ ~-2 mossy_cobblestone
setblock ~-2 ~ ~-8 mossy_cobblestone
fill ~-8 ~-1 ~-1 ~-6 ~-1 ~2 spruce_planks
setblock ~-7 ~ ~-2 stone_brick_stairs ["weirdo_direction"=3]
setblock ~-8 ~ ~2 spruce_fence
setblock ~-8 ~1 ~2 lantern
setblock ~-4 ~ ~3 barrel
`,
  'lighthouse/tower': `
fill ~-9 ~1 ~-7 ~-5 ~12 ~-5 white_concrete
fill ~-8 ~1 ~-8 ~-6 ~12 ~-4 white_concrete
fill ~-9 ~1 ~-8 ~-5 ~2 ~-4 white_concrete

fill ~-9 ~3 ~-8 ~-5 ~4 ~-4 red_concrete replace white_concrete
fill ~-9 ~7 ~-8 ~-5 ~8 ~-4 red_concrete replace white_concrete
fill ~-9 ~11 ~-8 ~-5 ~12 ~-4 red_concrete replace white_concrete

fill ~-7 ~1 ~-6 ~-7 ~2 ~-4 air
fill ~-6 ~5 ~-6 ~-5 ~6 ~-6 light_blue_stained_glass
fill ~-7 ~9 ~-5 ~-7 ~10 ~-4 light_blue_stained_glass
`,
  'lighthouse/lamp': `
fill ~-10 ~13 ~-8 ~-4 ~13 ~-4 polished_deepslate
fill ~-9 ~13 ~-9 ~-5 ~13 ~-3 polished_deepslate
fill ~-9 ~14 ~-7 ~-5 ~16 ~-5 yellow_stained_glass
fill ~-8 ~14 ~-8 ~-6 ~16 ~-4 yellow_stained_glass
fill ~-8 ~14 ~-7 ~-6 ~15 ~-5 air
fill ~-8 ~16 ~-7 ~-6 ~16 ~-5 glowstone
fill ~-7 ~1 ~-6 ~-7 ~13 ~-6 ladder ["facing_direction"=3]

fill ~-9 ~17 ~-7 ~-5 ~17 ~-5 red_concrete
fill ~-8 ~17 ~-8 ~-6 ~17 ~-4 red_concrete
fill ~-8 ~18 ~-7 ~-6 ~18 ~-5 red_concrete
setblock ~-7 ~19 ~-6 lightning_rod
`,
  'lighthouse/boat': `
fill ~1 ~ ~-7 ~4 ~ ~-5 dark_oak_planks
fill ~1 ~ ~-6 ~4 ~ ~-6 oak_slab
setblock ~ ~ ~-6 dark_oak_stairs ["weirdo_direction"=0,"upside_down_bit"=true]
setblock ~5 ~ ~-6 dark_oak_stairs ["weirdo_direction"=1,"upside_down_bit"=true]
fill ~1 ~ ~-6 ~1 ~7 ~-6 oak_fence

fill ~2 ~2 ~-6 ~5 ~2 ~-6 white_wool
fill ~2 ~3 ~-6 ~4 ~3 ~-6 blue_wool
fill ~2 ~4 ~-6 ~3 ~4 ~-6 white_wool
setblock ~2 ~5 ~-6 white_wool
setblock ~2 ~7 ~-6 red_wool
`,
};
