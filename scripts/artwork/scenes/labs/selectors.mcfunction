# backdrop: forest
# character: explorer
# width: 1080
# height: 600
# margin: 1

# A target on two posts
fill -2 0 -3 -2 1 -3 oak_log
fill 2 0 -3 2 1 -3 oak_log
fill -1 1 -3 1 7 -3 red_concrete
fill -2 2 -3 2 6 -3 red_concrete
fill -3 3 -3 3 5 -3 red_concrete
fill -1 2 -3 1 6 -3 snow
fill -2 3 -3 2 5 -3 snow
setblock 0 4 -3 red_concrete

# The party
setblock 1 0 1 hay_block
setblock 1 1 1 cake
setblock -3 0 3 poppy
setblock 4 0 3 dandelion
summon sheep 4 0 -1
summon pig -2 0 1
summon chicken 3 0 2
tp @s 0 0 3
