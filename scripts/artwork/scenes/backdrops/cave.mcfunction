# backdrop: cave
# width: 300
# height: 300
# margin: 2

setblock -1 0 -1 amethyst_block
