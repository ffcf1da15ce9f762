import * as fc from 'fast-check';
import { getVoxelIndex, mergeVoxels } from '../../../../src/core/builders';
import { runTaskSync } from '../../../../src/core/scheduler';
import { World } from '../../../../src/core/simulator';

const PALETTE = ['stone', 'glass', 'red_wool'].map((id) => ({ id, states: {} }));

function mergeCells(size, cells, origin = { x: 0, y: 0, z: 0 }) {
  return runTaskSync(mergeVoxels({ origin, size, cells: Uint8Array.from(cells), palette: PALETTE }));
}

function readCells(size, fills) {
  const world = new World();
  for (const { box, block } of fills) world.fillBox(box, block);
  const cells = [];
  for (let x = 0; x < size.x; x++)
    for (let y = 0; y < size.y; y++)
      for (let z = 0; z < size.z; z++)
        cells[getVoxelIndex(size, x, y, z)] = PALETTE.indexOf(world.getBlock({ x, y, z })) + 1;
  return cells;
}

it('merges a uniform grid into one fill at its origin', () => {
  const fills = mergeCells({ x: 2, y: 3, z: 4 }, Array(24).fill(1), { x: 10, y: 0, z: -5 });
  expect(fills.map(({ box }) => box)).toEqual([{ min: { x: 10, y: 0, z: -5 }, max: { x: 11, y: 2, z: -2 } }]);
});

it('places a detail over one uncut background fill', () => {
  const fills = mergeCells({ x: 3, y: 3, z: 1 }, [2, 2, 2, 2, 1, 2, 2, 2, 2]);
  expect(fills.map(({ block }) => block.id)).toEqual(['glass', 'stone']);
});

it('reproduces any grid exactly', () => {
  const size = { x: 5, y: 4, z: 3 };
  const anyCells = fc.array(fc.constantFrom(0, 1, 1, 1, 1, 2, 2, 3), { minLength: 60, maxLength: 60 });
  return fc.assert(
    fc.property(anyCells, (cells) => {
      expect(readCells(size, mergeCells(size, cells))).toEqual(cells);
    }),
    { seed: 1 },
  );
});
