# backdrop: blossom
# character: ranger
# width: 1080
# height: 600
# margin: 0

# A cherry tree and its copy
fill 2 4 -4 6 4 -2 cherry_leaves
fill 3 4 -5 5 4 -1 cherry_leaves
fill 3 5 -4 5 5 -2 cherry_leaves
setblock 4 6 -3 cherry_leaves
fill 4 0 -3 4 3 -3 cherry_log
setblock 6 3 -3 lantern ["hanging"=true]
setblock 4 3 -1 lantern ["hanging"=true]
clone 2 0 -5 6 6 -1 -5 0 2

# A fountain
fill 0 -1 0 4 -1 4 smooth_quartz
fill 1 -1 1 3 -1 3 water
fill 2 -1 2 2 0 2 quartz_pillar
setblock 2 1 2 sea_lantern
setblock -2 0 -2 pink_tulip
setblock 6 0 0 allium
setblock -1 0 6 oxeye_daisy
tp @s 2 0 5
