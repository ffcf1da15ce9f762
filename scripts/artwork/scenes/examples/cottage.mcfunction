# width: 720
# height: 540
# backdrop: meadow
# character: builder
# margin: 0

function cottage/ground
function cottage/walls
function cottage/door
function cottage/roof
function cottage/furniture
function cottage/garden
