# backdrop: space
# character: astronaut
# width: 1080
# height: 600
# margin: 1

# A rocket on its pad
fill -2 -1 -3 2 -1 1 smooth_stone
fill -2 0 -1 2 2 -1 red_concrete
fill 0 0 -3 0 2 1 red_concrete
fill -1 0 -2 1 0 0 shroomlight
fill -1 1 -2 1 5 0 snow
setblock 0 4 0 light_blue_concrete
setblock 1 4 -1 light_blue_concrete
fill -1 6 -2 1 6 0 red_concrete
fill -1 7 -1 1 7 -1 red_concrete
fill 0 7 -2 0 7 0 red_concrete
setblock 0 8 -1 red_concrete

# The countdown
fill 5 0 -3 5 2 -3 redstone_block
fill 5 0 -2 5 1 -2 gold_block
setblock 5 0 -1 emerald_block
setblock -3 0 3 sea_lantern
tp @s 1 0 3
