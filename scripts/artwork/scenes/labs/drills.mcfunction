# backdrop: sunset
# character: knight
# width: 1080
# height: 600
# margin: 1

# A parkour course over a pool
fill -3 -1 -2 3 -1 1 water
fill -4 0 2 -4 0 2 hay_block
fill -2 -1 0 -2 0 0 oak_log
setblock -2 1 0 command_block
fill 0 -1 -1 0 1 -1 oak_log
setblock 0 2 -1 chain_command_block
fill 2 -1 -2 2 2 -2 oak_log
setblock 2 3 -2 repeating_command_block

# The finish
fill 4 0 -3 4 3 -3 stone_bricks
setblock 4 4 -3 gold_block
setblock 4 5 -3 lantern
setblock 4 0 1 target
setblock 1 0 2 poppy
tp @s -2 2 0
