# character: builder
# margin: 0

# A tower that has tumbled down
fill -3 0 -2 0 1 -2 stone_bricks
fill -2 0 -3 -2 0 0 mossy_stone_bricks
fill -2 1 -2 -2 3 -2 cracked_stone_bricks
setblock -1 2 -2 mossy_stone_bricks
setblock -2 1 -1 stone_brick_stairs ["weirdo_direction"=3]
setblock 0 2 -2 stone_brick_slab
setblock 1 0 -2 stone_brick_stairs ["weirdo_direction"=1]
setblock 0 0 0 cobblestone_slab
setblock 2 0 1 tnt
fill 0 -1 -1 2 -1 -1 coarse_dirt
setblock 1 -1 0 coarse_dirt
setblock 3 0 -1 deadbush
setblock 1 0 3 short_grass
tp @s -1 0 2.7
