# character: explorer
# margin: 0

# A trophy with two handles
fill -1 0 -2 1 0 0 quartz_block
fill 0 1 -1 0 2 -1 gold_block
fill -1 3 -1 1 3 -1 gold_block
fill 0 3 -2 0 3 0 gold_block
fill -3 4 -1 3 6 -1 gold_block
fill -2 5 -1 2 5 -1 air
setblock -3 4 -1 air
setblock 3 4 -1 air
fill -1 4 -2 1 7 0 gold_block
setblock 0 7 -1 air

# Flowers
setblock -4 0 1 poppy
setblock 4 0 -3 allium
setblock 4 0 1 oxeye_daisy
setblock 2 0 4 red_tulip
setblock 3 0 -1 flowering_azalea
setblock 1 0 -4 cornflower
tp @s -0.8 0 3.6
