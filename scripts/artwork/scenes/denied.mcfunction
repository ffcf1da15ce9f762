# character: knight
# margin: 0

# A gate with its bars down
fill -2 0 -1 2 3 -1 stone_bricks
fill -1 0 -1 1 2 -1 iron_bars
setblock -2 4 -1 stone_bricks
setblock 0 4 -1 stone_brick_slab
setblock 2 4 -1 stone_bricks
setblock -2 0 -1 mossy_stone_bricks
setblock -2 2 0 torch ["torch_facing_direction"="north"]
setblock 2 2 0 torch ["torch_facing_direction"="north"]
setblock -3 0 -1 oak_leaves
setblock 3 0 -1 oak_leaves
fill 0 -1 -2 0 -1 3 grass_path
setblock -2 0 2 poppy
tp @s 2.6 0 2.2
