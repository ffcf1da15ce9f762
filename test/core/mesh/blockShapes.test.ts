import { getBlockArt } from '../../../src/core/art';
import { getExtent, getTotalArea, listQuads, listTopQuads, meshCommands } from './meshFixtures';

it.each([
  ['oak_slab', [0, 0, 0, 16, 8, 16]],
  ['oak_slab ["minecraft:vertical_half"="top"]', [0, 8, 0, 16, 16, 16]],
  ['oak_double_slab', [0, 0, 0, 16, 16, 16]],
  ['red_carpet', [0, 0, 0, 16, 1, 16]],
  ['snow_layer ["height"=2]', [0, 0, 0, 16, 6, 16]],
  ['ladder ["facing_direction"=2]', [0, 0, 15, 16, 16, 15]],
  ['ladder ["facing_direction"=5]', [1, 0, 0, 1, 16, 16]],
  ['torch', [6, 0, 6, 10, 12, 10]],
  ['torch ["torch_facing_direction"="west"]', [0, 3, 6, 5, 15, 10]],
  ['lantern ["hanging"=true]', [4, 2, 4, 12, 16, 12]],
  ['trapdoor ["upside_down_bit"=true]', [0, 13, 0, 16, 16, 16]],
  ['trapdoor ["open_bit"=true,"direction"=3]', [0, 0, 13, 16, 16, 16]],
  ['wooden_door', [0, 0, 0, 3, 16, 16]],
  ['wooden_door ["open_bit"=true]', [0, 0, 0, 16, 16, 3]],
  ['wooden_door ["open_bit"=true,"door_hinge_bit"=true]', [0, 0, 13, 16, 16, 16]],
  ['chest', [1, 0, 0, 15, 14, 15]],
  ['chest ["minecraft:cardinal_direction"="east"]', [1, 0, 1, 16, 14, 15]],
  ['stone_button ["facing_direction"=1]', [5, 0, 6, 11, 2, 10]],
])('gives %s the extent %j', (block, expectedExtent) => {
  expect(getExtent(listQuads(meshCommands([`setblock 0 0 0 ${block}`])))).toEqual(expectedExtent);
});

describe('stairs', () => {
  it.each([
    [0, [8, 16, 0, 16, 16, 16]],
    [1, [0, 16, 0, 8, 16, 16]],
    [2, [0, 16, 8, 16, 16, 16]],
    [3, [0, 16, 0, 16, 16, 8]],
  ])('puts the upper step of direction %i at %j', (direction, expectedExtent) => {
    const mesh = meshCommands([`setblock 0 0 0 oak_stairs ["weirdo_direction"=${direction}]`]);
    expect(getExtent(listTopQuads(mesh, 1))).toEqual(expectedExtent);
  });

  it('darkens the foot of the riser', () => {
    const riser = listQuads(meshCommands(['setblock 0 0 0 oak_stairs'])).find(({ max }) => max.x === 0.5);
    expect(riser?.brightness).toEqual([128, 128, 194, 194]);
  });

  it('loses a quarter at an outer corner', () => {
    const mesh = meshCommands([
      'setblock 0 0 0 oak_stairs',
      'setblock 1 0 0 oak_stairs ["weirdo_direction"=2]',
    ]);
    expect(getTotalArea(listTopQuads(mesh, 1))).toBe(0.75);
  });

  it('gains a quarter at an inner corner', () => {
    const mesh = meshCommands([
      'setblock 1 0 0 oak_stairs',
      'setblock 0 0 0 oak_stairs ["weirdo_direction"=2]',
    ]);
    expect(getTotalArea(listTopQuads(mesh, 1))).toBe(1.25);
  });
});

describe('neighbors', () => {
  it('joins two fences with rails', () => {
    const mesh = meshCommands(['fill 0 0 0 1 0 0 oak_fence']);
    expect(getExtent(listTopQuads(mesh, 15 / 16))).toEqual([10, 15, 7, 22, 15, 9]);
  });

  it('does not join a fence to a pane', () => {
    expect(meshCommands(['setblock 0 0 0 oak_fence', 'setblock 1 0 0 glass_pane']).quadCount).toBe(12);
  });

  it('joins panes across a chunk border', () => {
    const mesh = meshCommands(['fill 0 0 15 0 0 16 glass_pane']);
    expect(getTotalArea(listTopQuads(mesh, 1))).toBe((2 * 18) / 256);
  });

  it('omits the faces between two equal slabs', () => {
    expect(meshCommands(['fill 0 0 0 1 0 0 oak_slab']).quadCount).toBe(10);
  });

  it('keeps the top of a wall that carries only a post', () => {
    const mesh = meshCommands(['fill 0 0 0 2 0 0 cobblestone_wall', 'setblock 1 1 0 cobblestone_wall']);
    expect(listTopQuads(mesh, 1)).toHaveLength(3);
  });

  it('turns the upper half of a door with its lower half', () => {
    const mesh = meshCommands([
      'setblock 0 0 0 wooden_door ["direction"=1]',
      'setblock 0 1 0 wooden_door ["upper_block_bit"=true]',
    ]);
    expect(getExtent(listQuads(mesh))).toEqual([0, 0, 0, 16, 32, 3]);
  });
});

it.each([
  ['x', ['west', 'east']],
  ['y', ['down', 'up']],
  ['z', ['north', 'south']],
])('shows the rings of a log along %s on the faces %j', (axis, expectedDirections) => {
  const { shape, skin } = getBlockArt('oak_log');
  const ringFaces = shape
    .createFaces(skin, { pillar_axis: axis }, 0)
    .filter(({ pattern }) => pattern === skin.top);
  expect(ringFaces.map(({ direction }) => direction)).toEqual(expectedDirections);
});
