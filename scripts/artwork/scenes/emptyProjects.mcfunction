# character: builder
# margin: 0

# A cottage whose walls have only just been started
fill -4 0 -4 1 0 0 stone_bricks
fill -3 0 -3 0 0 -1 oak_planks
fill -3 1 -4 0 3 -4 oak_planks
fill -4 1 -3 -4 3 -1 oak_planks
fill -2 2 -4 -1 2 -4 glass
setblock -4 2 -2 glass
setblock 0 3 -4 air
setblock -4 3 -1 air
fill -4 1 -4 -4 4 -4 oak_log
fill 1 1 -4 1 2 -4 oak_log
setblock -4 1 0 oak_log
setblock -4 2 0 lantern
setblock -3 1 -3 crafting_table
setblock -2 1 -3 chest ["minecraft:cardinal_direction"="south"]

# The path and the garden
setblock -1 0 1 stone_brick_stairs ["weirdo_direction"=3]
fill -1 -1 2 -1 -1 4 grass_path
setblock -3 0 1 flowering_azalea
setblock 3 0 -2 oak_planks
setblock 4 0 -1 poppy
setblock 1 0 4 dandelion
setblock -3 0 3 oxeye_daisy
tp @s 2.6 0 2.2
