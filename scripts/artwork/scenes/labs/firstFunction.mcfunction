# backdrop: meadow
# character: explorer
# width: 1080
# height: 600
# margin: 0

# A stall with a striped awning
fill 0 0 -4 0 2 -4 oak_fence
fill 4 0 -4 4 2 -4 oak_fence
fill 0 0 -2 0 2 -2 oak_fence
fill 4 0 -2 4 2 -2 oak_fence
fill 0 3 -4 4 3 -2 red_wool
fill 1 3 -4 1 3 -2 white_wool
fill 3 3 -4 3 3 -2 white_wool
fill 0 -1 -4 4 -1 -2 oak_planks

# The starter kit
setblock 1 0 -2 chest
setblock 2 0 -2 crafting_table
setblock 3 0 -2 barrel
setblock 3 1 -2 cake

# An oak
fill -5 3 -1 -1 4 1 oak_leaves
fill -4 3 -2 -2 4 2 oak_leaves
fill -4 5 0 -2 5 0 oak_leaves
fill -3 5 -1 -3 5 1 oak_leaves
fill -3 0 0 -3 3 0 oak_log

# The camp
fill 2 -1 -1 2 -1 4 grass_path
setblock 4 0 1 campfire
setblock -3 0 3 poppy
setblock 4 0 4 dandelion
setblock 5 0 -1 oxeye_daisy
summon pig -0.6 0 3.6
tp @s 2 0 2
