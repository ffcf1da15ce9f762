# character: knight
# ground: none
# width: 160
# height: 240
