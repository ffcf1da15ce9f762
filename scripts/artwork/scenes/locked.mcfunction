# character: explorer
# margin: 0

# A golden padlock
fill -3 0 -1 3 4 0 gold_block
fill 0 1 0 0 3 0 coal_block
fill -2 5 0 -2 7 0 iron_block
fill 2 5 0 2 7 0 iron_block
fill -1 8 0 1 8 0 iron_block
setblock -5 0 1 poppy
setblock 5 0 -2 flowering_azalea
setblock 4 0 2 cornflower
setblock 2 0 4 oxeye_daisy
setblock 3 0 -4 short_grass
tp @s -1.2 0 4
