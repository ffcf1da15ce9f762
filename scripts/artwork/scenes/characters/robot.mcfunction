# character: robot
# ground: none
# width: 160
# height: 240
