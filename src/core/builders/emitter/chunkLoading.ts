import { getBoxUnion, type Box } from '../../geometry/box';
import { ZERO_VECTOR } from '../../geometry/vector';
import { CHUNK_SIZE } from '../../simulator/world/Chunk';

/** The game's default and lowest simulation distance, in chunks. */
const SIMULATION_DISTANCE = 4;

/** In blocks. At any alignment, a square of this size touches at most the 100 chunks of one ticking area. */
const TICKING_AREA_SIZE = 9 * CHUNK_SIZE;

/** Whether the player's presence keeps all of `bounds` loaded, wherever the player stands within a chunk. */
export function isWithinSimulationDistance({ min, max }: Box): boolean {
  const chunkDistanceX = Math.ceil(Math.max(-min.x, max.x) / CHUNK_SIZE);
  const chunkDistanceZ = Math.ceil(Math.max(-min.z, max.z) / CHUNK_SIZE);
  return chunkDistanceX + chunkDistanceZ <= SIMULATION_DISTANCE;
}

/** Returns ticking areas that cover `bounds` and the player's position. */
export function planTickingAreas(bounds: Box): Box[] {
  const { min, max } = getBoxUnion(bounds, { min: ZERO_VECTOR, max: ZERO_VECTOR });
  const areas: Box[] = [];
  for (let x = min.x; x <= max.x; x += TICKING_AREA_SIZE) {
    for (let z = min.z; z <= max.z; z += TICKING_AREA_SIZE) {
      const maxX = Math.min(max.x, x + TICKING_AREA_SIZE - 1);
      const maxZ = Math.min(max.z, z + TICKING_AREA_SIZE - 1);
      areas.push({ min: { x, y: 0, z }, max: { x: maxX, y: 0, z: maxZ } });
    }
  }
  return areas;
}
