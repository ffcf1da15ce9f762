# character: ranger
# ground: none
# width: 160
# height: 240
