# backdrop: lagoon
# character: explorer
# width: 810
# height: 540
# margin: 1

# A plinth
fill -6 0 -2 6 0 2 light_blue_concrete

# A statue of a rubber duck, from the top down
fill -3 10 -1 0 10 1 yellow_wool
fill -4 9 -1 1 9 1 yellow_wool
fill -4 8 -1 1 8 1 yellow_wool
fill -6 7 -1 -5 7 1 orange_concrete
fill -4 7 -1 1 7 1 yellow_wool
fill -5 6 -1 -5 6 1 orange_concrete
fill -4 6 -1 1 6 1 yellow_wool
fill 6 6 -1 6 6 1 yellow_wool
fill -3 5 -1 0 5 1 yellow_wool
fill 5 5 -1 6 5 1 yellow_wool
fill -4 4 -1 6 4 1 yellow_wool
fill -5 3 -1 6 3 1 yellow_wool
fill -5 2 -1 5 2 1 yellow_wool
fill -4 1 -1 4 1 1 yellow_wool

# Its eye and wing
fill -3 8 1 -3 8 1 black_concrete
fill -1 3 1 3 3 1 white_wool
fill 0 2 1 2 2 1 white_wool
setblock -5 0 4 poppy
setblock 5 0 5 cornflower
tp @s 1 0 4.5
