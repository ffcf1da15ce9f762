# backdrop: forest
# character: explorer
# width: 1080
# height: 600
# margin: 1

# Three targets
fill -3 0 -2 -3 1 -2 oak_fence
setblock -3 2 -2 target
fill 0 0 -3 0 1 -3 oak_log
fill -1 2 -3 1 4 -3 red_wool
setblock 0 3 -3 white_wool
setblock 3 0 -2 hay_block
setblock 3 1 -2 target
setblock 3 0 1 oak_planks
setblock 3 1 1 cake
setblock -3 0 2 poppy
tp @s 0 0 2
