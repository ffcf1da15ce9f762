# backdrop: night
# character: knight
# width: 810
# height: 540
# margin: 1

# A giant chest
fill -4 0 -3 4 3 2 dark_oak_planks
fill -3 1 2 3 2 2 oak_planks
fill 4 1 -2 4 2 1 oak_planks
fill 0 2 3 0 3 3 iron_block

# Its open lid
fill -4 4 -4 4 8 -3 dark_oak_planks
fill -3 5 -4 3 7 -4 red_wool
fill -3 5 -3 3 7 -3 air
fill 4 5 -4 4 7 -4 oak_planks

# The loot
fill -3 3 -2 3 3 1 gold_block
fill -2 4 -2 2 4 -1 gold_block
setblock -1 5 -2 diamond_block
setblock -2 4 0 emerald_block
setblock 1 4 0 diamond_block
setblock 3 4 -1 redstone_block
setblock 1 5 -2 gold_block
setblock 6 0 1 gold_block
setblock 6 0 -1 emerald_block
setblock 3 0 4 diamond_block
setblock -4 0 4 chest ["minecraft:cardinal_direction"="south"]
tp @s -1.5 0 5
