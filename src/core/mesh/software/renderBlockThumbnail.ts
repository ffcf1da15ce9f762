import type { BlockStates, Shape } from '../../art/blockArt';
import { NORMALS } from '../../geometry/direction';
import { getBlockArt } from '../../art/getBlockArt';
import type { RgbaImage } from '../../art/image';
import { FENCE, PANE, WALL } from '../../art/shapes/connectedShapes';
import { BED } from '../../art/shapes/fixtureShapes';
import { DOOR } from '../../art/shapes/hingedShapes';
import { STAIRS } from '../../art/shapes/stairs';
import type { Vector3 } from '../../geometry/box';
import { ZERO_VECTOR } from '../../geometry/vector';
import type { Task } from '../../scheduler';
import { World } from '../../simulator/world/World';
import { meshWorld } from '../meshWorld';
import { renderScene } from './renderScene';

interface Placement {
  readonly position: Vector3;
  readonly states: BlockStates;
}

/** Turns the front of any oriented block towards the camera. */
const FRONT_VIEW_STATES: BlockStates = {
  'minecraft:cardinal_direction': 'south',
  lever_direction: 'up_north_south',
};

const SINGLE_BLOCK: Placement = { position: ZERO_VECTOR, states: {} };
const JOINED_PAIR = [SINGLE_BLOCK, { position: NORMALS.east, states: {} }];

/** Shapes that one block in its default state would not identify. */
const PLACEMENTS_BY_SHAPE = new Map<Shape, readonly Placement[]>([
  [STAIRS, [{ position: ZERO_VECTOR, states: { weirdo_direction: 3 } }]],
  [DOOR, [SINGLE_BLOCK, { position: NORMALS.up, states: { upper_block_bit: true } }]],
  [BED, [SINGLE_BLOCK, { position: NORMALS.south, states: { head_piece_bit: true } }]],
  [FENCE, JOINED_PAIR],
  [WALL, JOINED_PAIR],
  [PANE, JOINED_PAIR],
]);

/** Draws one block on a transparent square of `size` pixels. */
export function* renderBlockThumbnail(blockId: string, size: number): Task<RgbaImage> {
  const world = new World();
  for (const { position, states } of PLACEMENTS_BY_SHAPE.get(getBlockArt(blockId).shape) ?? [SINGLE_BLOCK]) {
    world.setBlock(position, { id: blockId, states: { ...FRONT_VIEW_STATES, ...states } });
  }
  const mesh = yield* meshWorld(world);
  return yield* renderScene([{ mesh }], { width: size, height: size, padding: 0.02 });
}
