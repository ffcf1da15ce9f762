# backdrop: sunset
# character: robot
# width: 1080
# height: 600
# margin: 1

# A podium
fill -3 0 -1 -2 1 0 iron_block
fill -1 0 -1 0 2 0 gold_block
fill 1 0 -1 2 0 0 copper_block
setblock 3 0 2 emerald_block
setblock -3 0 2 red_tulip
tp @s 0.0 3 0.0
