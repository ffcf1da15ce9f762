# character: explorer
# ground: none

# Two islands
fill -6 -2 -1 -4 -2 2 dirt
fill -6 -1 -1 -4 -1 2 grass_block
fill 3 -2 -1 5 -2 2 dirt
fill 3 -1 -1 5 -1 2 grass_block
setblock -6 0 2 poppy
setblock 5 0 2 dandelion
setblock 5 0 0 chest ["minecraft:cardinal_direction"="south"]

# A bridge with its middle missing
fill -3 -1 0 -2 -1 1 oak_slab ["minecraft:vertical_half"="top"]
fill 1 -1 0 2 -1 1 oak_slab ["minecraft:vertical_half"="top"]
setblock -2 -1 1 air
setblock 1 -1 0 air
setblock -4 0 -1 oak_fence
setblock -4 1 -1 lantern

# A cloud
fill 1 3 -1 4 3 -1 snow
fill 2 4 -1 3 4 -1 snow
tp @s -4 0 1.4
