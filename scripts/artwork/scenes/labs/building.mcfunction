# backdrop: lagoon
# character: builder
# width: 1080
# height: 600
# margin: 1

# Gold in a glass case
fill -2 0 -3 2 0 1 stone_bricks
fill -2 1 -3 2 4 1 glass outline
fill -1 1 -2 1 1 0 air
fill 0 1 -1 0 2 -1 gold_block
tp @s -1 0 3
