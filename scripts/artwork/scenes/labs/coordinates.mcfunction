# backdrop: desert
# character: ranger
# width: 1080
# height: 600
# margin: 1

# A compass rose
fill -3 0 0 3 0 0 quartz_block
fill 0 0 -3 0 0 3 quartz_block
fill -1 0 -1 1 0 1 quartz_block
fill 4 0 0 4 1 0 gold_block
fill -4 0 0 -4 1 0 emerald_block
fill 0 0 4 0 1 4 diamond_block
fill 0 0 -4 0 2 -4 redstone_block
setblock 0 3 -4 lantern
tp @s 0 1 0
