# backdrop: space
# character: astronaut
# width: 1080
# height: 600
# margin: 1

# A rocket on its pad
fill -2 0 -3 2 0 1 smooth_stone
fill -1 1 -1 1 2 -1 red_concrete
fill 0 1 -2 0 2 0 red_concrete
fill 0 1 -1 0 5 -1 white_concrete
setblock 0 4 -1 sea_lantern
setblock 0 6 -1 red_concrete
setblock 4 0 0 redstone_block
setblock 4 0 1 gold_block
setblock 4 0 2 emerald_block
tp @s -1 0 3
