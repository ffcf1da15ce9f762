# backdrop: meadow
# character: explorer
# width: 1080
# height: 600
# margin: 1

# A tent
fill -3 0 -4 1 0 -1 orange_wool
fill -2 1 -4 0 1 -1 white_wool
fill -1 2 -4 -1 2 -1 orange_wool
fill -1 0 -3 -1 1 -1 air

# The kit
setblock 3 0 -2 crafting_table
setblock 3 1 -2 lantern
setblock 3 0 -1 chest
setblock 2 0 2 campfire
setblock -3 0 2 poppy
setblock 4 0 3 dandelion
tp @s -1 0 2
