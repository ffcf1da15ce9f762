export const RAINBOW_FUNCTIONS = {
  'rainbow/pool': `
fill ~-16 ~-1 ~-15 ~4 ~-1 ~2 grass_block
fill ~-15 ~-1 ~-13 ~3 ~-1 ~-2 water
fill ~-14 ~-1 ~-14 ~2 ~-1 ~-14 water
fill ~-14 ~-1 ~-1 ~-4 ~-1 ~1 water
fill ~-1 ~-1 ~-1 ~1 ~-1 ~1 emerald_block

fill ~-7 ~-1 ~-6 ~-5 ~-1 ~-2 sand
fill ~-8 ~-1 ~-5 ~-4 ~-1 ~-3 sand
fill ~-7 ~-1 ~-5 ~-5 ~-1 ~-3 grass_block
setblock ~-6 ~ ~-5 flowering_azalea
setblock ~-7 ~ ~-3 pink_tulip
setblock ~-5 ~ ~-3 allium
setblock ~-10 ~ ~ waterlily
setblock ~-11 ~ ~-3 waterlily
setblock ~-4 ~ ~-8 waterlily
`,
  'rainbow/jumps': `
fill ~ ~-1 ~-4 ~1 ~ ~-3 red_wool
fill ~1 ~-1 ~-8 ~2 ~1 ~-7 orange_wool
fill ~ ~-1 ~-12 ~1 ~2 ~-11 yellow_wool
fill ~-4 ~-1 ~-13 ~-3 ~3 ~-12 lime_wool
fill ~-8 ~-1 ~-13 ~-7 ~4 ~-12 light_blue_wool
fill ~-12 ~-1 ~-12 ~-11 ~5 ~-11 blue_wool
fill ~-13 ~-1 ~-8 ~-12 ~6 ~-7 purple_wool
`,
  'rainbow/goal': `
fill ~-14 ~7 ~-3 ~-10 ~7 ~ white_wool
fill ~-13 ~7 ~-4 ~-11 ~7 ~1 white_wool
fill ~-13 ~6 ~-3 ~-11 ~6 ~ white_wool
fill ~-13 ~7 ~-2 ~-11 ~7 ~-1 gold_block

fill ~-14 ~8 ~ ~-14 ~13 ~ birch_fence
fill ~-13 ~12 ~ ~-12 ~13 ~ white_concrete
setblock ~-13 ~13 ~ black_concrete
setblock ~-12 ~12 ~ black_concrete
clone ~-13 ~12 ~ ~-12 ~13 ~ ~-11 ~12 ~
`,
};
