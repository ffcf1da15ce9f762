# backdrop: snow
# character: diver
# width: 1080
# height: 600
# margin: 1

# A frozen runner
fill 1 0 -3 3 2 -1 glass
fill 1 -1 -3 3 -1 -1 blue_ice
summon zombie 2 0 -2

# A fir tree
fill -4 0 -1 -4 1 -1 spruce_log
fill -5 2 -2 -3 2 0 spruce_leaves
fill -5 3 -2 -3 3 0 snow_layer
fill -5 4 -1 -3 4 -1 spruce_leaves
fill -4 4 -2 -4 4 0 spruce_leaves
fill -5 5 -1 -3 5 -1 snow_layer
fill -4 5 -2 -4 5 0 snow_layer
fill -4 3 -1 -4 5 -1 spruce_leaves
setblock -4 6 -1 snow_layer

# A frozen pond
fill -1 -1 1 2 -1 3 packed_ice
fill -4 0 3 -4 1 3 snow
setblock -4 2 3 carved_pumpkin
tp @s 1 0 2
