# backdrop: night
# character: wizard
# width: 1080
# height: 600
# margin: 1

# A portal
fill -2 0 -2 2 5 -2 obsidian
fill -1 1 -2 1 4 -2 purple_stained_glass
setblock -2 5 -2 crying_obsidian
setblock 2 2 -2 crying_obsidian
setblock -3 0 0 glowstone
setblock 3 0 0 glowstone
fill 0 0 -1 0 0 2 magenta_carpet
tp @s -1 0 2
