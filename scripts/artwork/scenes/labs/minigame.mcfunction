# backdrop: volcano
# character: knight
# width: 1080
# height: 600
# margin: 1

# The hill
fill -3 0 -3 3 0 3 mossy_stone_bricks
fill -2 1 -2 2 1 2 stone_bricks
fill -1 2 -1 1 2 1 quartz_block
setblock 0 3 0 gold_block
setblock 3 1 3 lantern
setblock -3 1 3 lantern
setblock 3 1 -3 lantern
tp @s 0 4 0
