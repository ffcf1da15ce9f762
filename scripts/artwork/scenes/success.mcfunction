# character: builder
# margin: 0

# The cottage of emptyProjects, finished
fill -3 0 -4 1 0 0 stone_bricks
fill -3 1 -4 1 3 0 oak_planks
fill -2 1 -3 0 3 -1 glowstone
fill -2 4 -4 0 4 0 oak_planks
fill -1 5 -4 -1 5 0 oak_planks
fill -3 1 0 -3 3 0 oak_log
fill 1 1 0 1 3 0 oak_log
fill 1 1 -4 1 3 -4 oak_log
fill 1 1 -3 1 2 -1 glass
setblock -1 1 0 spruce_door ["minecraft:cardinal_direction"="east"]
setblock -1 2 0 spruce_door ["minecraft:cardinal_direction"="east","upper_block_bit"=true]
setblock 1 2 1 torch ["torch_facing_direction"="north"]

# The roof and the chimney
fill -4 3 -4 -4 3 0 brick_stairs ["weirdo_direction"=0]
fill -3 4 -4 -3 4 0 brick_stairs ["weirdo_direction"=0]
fill -2 5 -4 -2 5 0 brick_stairs ["weirdo_direction"=0]
fill -1 6 -4 -1 6 0 brick_slab
fill 0 5 -4 0 5 0 brick_stairs ["weirdo_direction"=1]
fill 1 4 -4 1 4 0 brick_stairs ["weirdo_direction"=1]
fill 2 3 -4 2 3 0 brick_stairs ["weirdo_direction"=1]
fill 0 5 -3 0 6 -3 cobblestone

# The path, the pond and the garden
setblock -1 0 1 stone_brick_stairs ["weirdo_direction"=3]
fill -1 -1 2 -1 -1 4 grass_path
fill 3 -1 0 4 -1 2 water
setblock -3 0 1 cherry_leaves
fill 3 0 -4 3 0 -3 oak_leaves
setblock 5 0 -2 poppy
setblock 3 0 4 dandelion
setblock -3 0 3 oxeye_daisy
setblock -5 0 3 oak_fence
setblock -5 1 3 lantern
tp @s 1.6 0 3.4
