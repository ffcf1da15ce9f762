# backdrop: meadow
# character: builder
# width: 810
# height: 540
# margin: 0

# A house of two floors
fill -7 0 -3 1 0 2 stone_bricks
fill -7 1 -3 1 6 2 birch_planks
fill -6 1 -2 0 6 1 glowstone
fill -7 4 -3 1 4 2 spruce_planks
fill -7 1 2 -7 6 2 spruce_log
fill -7 1 -3 -7 6 -3 spruce_log
fill -6 2 2 -5 3 2 glass
fill -1 2 2 0 3 2 glass
fill -6 5 2 -5 5 2 glass
fill -1 5 2 0 5 2 glass
setblock -3 5 2 glass
setblock -3 1 2 spruce_door ["minecraft:cardinal_direction"="east"]
setblock -3 2 2 spruce_door ["minecraft:cardinal_direction"="east","upper_block_bit"=true]

# Its roof
fill -7 7 -2 1 7 1 birch_planks
fill -7 8 -1 1 8 0 birch_planks
fill -8 7 2 1 7 2 brick_stairs ["weirdo_direction"=3]
fill -8 8 1 1 8 1 brick_stairs ["weirdo_direction"=3]
fill -8 9 0 1 9 0 brick_stairs ["weirdo_direction"=3]
fill -8 9 -1 1 9 -1 brick_stairs ["weirdo_direction"=2]
fill -8 8 -2 1 8 -2 brick_stairs ["weirdo_direction"=2]
fill -8 7 -3 1 7 -3 brick_stairs ["weirdo_direction"=2]

# A tower with battlements
fill 2 0 -2 6 12 2 stone_bricks
fill 3 1 -1 5 10 1 glowstone
fill 3 12 -1 5 12 1 spruce_planks
fill 2 13 -2 6 13 2 stone_bricks
fill 3 13 -1 5 13 1 air
fill 3 13 -2 3 13 2 air
fill 5 13 -2 5 13 2 air
fill 2 13 -1 6 13 -1 air
fill 2 13 1 6 13 1 air
fill 4 3 2 4 4 2 glass
fill 4 8 2 4 9 2 glass
fill 6 3 0 6 4 0 glass
fill 6 8 0 6 9 0 glass

# The path and the garden
setblock -3 0 3 stone_brick_stairs ["weirdo_direction"=3]
fill -3 -1 4 -3 -1 6 grass_path
fill -7 0 3 -5 0 3 oak_leaves
fill -1 0 3 0 0 3 cherry_leaves
fill 3 -1 4 5 -1 5 water
setblock -6 0 5 poppy
setblock 1 0 6 dandelion
setblock 8 0 0 flowering_azalea
tp @s -1 0 5.5
