# backdrop: sunset
# character: ranger
# width: 810
# height: 540
# margin: 1

# A keep, cut open
fill -4 0 -4 3 6 2 stone_bricks
fill -3 1 -3 2 6 1 air
fill -1 1 2 3 6 2 air
fill -2 3 2 -2 6 2 air
fill -3 5 2 -3 6 2 air
fill 3 1 -1 3 6 1 air
fill 3 3 -2 3 6 -2 air
fill 3 5 -3 3 6 -3 air
setblock -4 7 -4 stone_bricks
setblock -2 7 -4 stone_bricks
setblock 1 7 -4 stone_bricks
setblock 3 7 -4 stone_bricks
setblock -4 7 -2 stone_bricks
setblock -4 7 0 stone_bricks
setblock -4 7 2 stone_bricks

# The TNT and its fuse
fill -3 1 -3 1 1 0 tnt
fill -3 2 -3 0 2 -1 tnt
fill -3 3 -3 -1 3 -2 tnt
fill -3 4 -3 -2 4 -3 tnt
setblock 2 1 1 tnt
fill 1 0 3 1 0 4 redstone_wire ["redstone_signal"=15]
setblock 1 0 5 redstone_torch
setblock 5 0 0 cobblestone
setblock 5 0 -3 tnt
tp @s -1 0 5
