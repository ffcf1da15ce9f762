# backdrop: snow
# character: diver
# width: 1080
# height: 600
# margin: 1

# A frozen runner
fill 1 0 -3 3 3 -1 light_blue_stained_glass
fill 2 0 -2 2 1 -2 snow
setblock 2 2 -2 carved_pumpkin
fill -3 0 -3 -3 2 -3 packed_ice
fill -2 0 -3 -2 1 -3 blue_ice
setblock 3 0 2 packed_ice
tp @s -1 0 2
