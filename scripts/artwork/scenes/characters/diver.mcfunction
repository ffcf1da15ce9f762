# character: diver
# ground: none
# width: 160
# height: 240
