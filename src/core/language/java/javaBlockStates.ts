import { type BlockStateValue, getBlockStates } from '../../catalog';
import { DIRECTIONS, HORIZONTAL_DIRECTIONS, STAIR_DIRECTIONS } from '../../geometry/direction';

export type StatePair = readonly [name: string, value: BlockStateValue];

/** Returns the Bedrock form of a Java Edition state of the block `blockId`, or `state` when there is none. */
export function convertJavaState(blockId: string, state: StatePair): StatePair {
  const definitions = getBlockStates(blockId);
  const candidates = [state, ...listCandidates(blockId, state)];
  return candidates.find(([name, value]) => definitions?.get(name)?.values.includes(value)) ?? state;
}

function listCandidates(blockId: string, [name, value]: StatePair): StatePair[] {
  switch (name) {
    case 'axis':
      return [['pillar_axis', value]];
    case 'age':
      return [['growth', value]];
    case 'type':
      return [['minecraft:vertical_half', value]];
    case 'hinge':
      return [['door_hinge_bit', value === 'right']];
    case 'half':
      return [
        ['upside_down_bit', value === 'top'],
        ['upper_block_bit', value === 'upper'],
      ];
    case 'facing':
      return listFacingCandidates(blockId, String(value));
    default:
      return [[`${name}_bit`, value]];
  }
}

function listFacingCandidates(blockId: string, facing: string): StatePair[] {
  return [
    ['weirdo_direction', STAIR_DIRECTIONS.findIndex((name) => name === facing)],
    // A door's state is a quarter turn ahead of its facing, and a torch names the side of its wall.
    ['minecraft:cardinal_direction', blockId.endsWith('_door') ? turnClockwise(facing, 1) : facing],
    ['torch_facing_direction', turnClockwise(facing, 2)],
    ['minecraft:facing_direction', facing],
    ['facing_direction', DIRECTIONS.findIndex((name) => name === facing)],
  ];
}

function turnClockwise(direction: string, quarterTurnCount: number): string {
  const index = HORIZONTAL_DIRECTIONS.findIndex((name) => name === direction);
  return index === -1 ? direction : (HORIZONTAL_DIRECTIONS[(index + quarterTurnCount) % 4] ?? direction);
}
