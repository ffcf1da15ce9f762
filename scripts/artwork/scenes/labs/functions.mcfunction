# backdrop: blossom
# character: ranger
# width: 1080
# height: 600
# margin: 1

# Three equal trees and a pond
fill 2 3 -4 4 5 -2 cherry_leaves
fill 3 0 -3 3 2 -3 cherry_log
fill -4 3 -4 -2 5 -2 cherry_leaves
fill -3 0 -3 -3 2 -3 cherry_log
fill -4 3 2 -2 5 4 cherry_leaves
fill -3 0 3 -3 2 3 cherry_log
fill 1 0 1 4 0 4 mossy_stone_bricks
fill 2 0 2 3 0 3 water
tp @s -1 0 3
