# backdrop: blossom
# width: 300
# height: 300
# margin: 1
# padding: 0.24

setblock -1 0 -1 cherry_leaves
