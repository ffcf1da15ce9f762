# width: 720
# height: 540
# backdrop: blossom
# character: ranger
# margin: 0

function rainbow/pool
function rainbow/jumps
function rainbow/goal
