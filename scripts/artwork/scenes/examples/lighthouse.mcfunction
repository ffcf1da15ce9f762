# width: 720
# height: 540
# backdrop: sunset
# ground: lagoon
# character: explorer
# margin: 0

function lighthouse/bay
function lighthouse/tower
function lighthouse/lamp
function lighthouse/boat
