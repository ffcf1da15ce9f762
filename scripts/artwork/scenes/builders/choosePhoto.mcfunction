# character: builder

# An easel
fill -4 0 -3 -4 1 -3 spruce_fence
fill 3 0 -3 3 1 -3 spruce_fence
fill -5 2 -3 4 10 -3 spruce_planks

# Its picture: sky, sun and two hills
fill -4 3 -3 3 9 -3 light_blue_wool
fill 1 7 -3 2 8 -3 yellow_wool
fill -4 3 -3 3 3 -3 green_wool
fill -4 4 -3 0 4 -3 lime_wool
fill -3 5 -3 -1 5 -3 lime_wool
setblock -2 6 -3 white_wool
fill 2 4 -3 3 4 -3 lime_wool

# Spare blocks
fill 4 0 0 4 1 0 light_blue_wool
setblock 4 0 1 yellow_wool
setblock 3 0 0 lime_wool
setblock -4 0 2 poppy
tp @s -1 0 2
