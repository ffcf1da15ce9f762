# character: explorer
# margin: 0

# An empty plot, with a glass outline where a build could stand
fill -1 0 -2 1 2 0 light_blue_stained_glass
setblock -3 0 0 short_grass
setblock 3 0 -1 cornflower
setblock 2 0 -3 short_grass
setblock 2 0 3 dandelion
tp @s -0.8 0 2.7
