import { drawIcon, MAX_GRID_SIZE, splitGrid } from '../../../src/core/art/icons';
import { ICON_PACK_IDS } from '../../../src/core/entitlement/products';
import { ICON_PACKS } from '../../../src/features/icons/packs';

const ICONS = ICON_PACKS.flatMap(({ icons }) => icons);

function listKeysWhere(predicate) {
  return ICONS.filter(({ grid }) => predicate(splitGrid(grid))).map(({ key }) => key);
}

it('bundles one icon pack for each product', () => {
  expect(ICON_PACKS.map(({ id }) => id)).toEqual(ICON_PACK_IDS);
});

it('has at least 8 icons in every icon pack', () => {
  expect(ICON_PACKS.filter(({ icons }) => icons.length < 8)).toEqual([]);
});

it('fills both rows of the picker with every icon pack', () => {
  expect(ICON_PACKS.filter(({ icons }) => icons.length % 2 !== 0)).toEqual([]);
});

it('gives every icon its own key', () => {
  expect(new Set(ICONS.map(({ key }) => key)).size).toBe(ICONS.length);
});

it('has no icon that is a recolor of another', () => {
  // Replacing each symbol by the index of its first occurrence makes two recolors equal.
  const patterns = ICONS.map(({ grid }) => [...grid].map((symbol) => grid.indexOf(symbol)).join());
  expect(new Set(patterns).size).toBe(ICONS.length);
});

it('has only rectangular grids', () => {
  expect(listKeysWhere((rows) => rows.some((row) => row.length !== rows[0].length))).toEqual([]);
});

it('keeps every grid within the maximum size', () => {
  expect(listKeysWhere((rows) => Math.max(rows.length, rows[0].length) > MAX_GRID_SIZE)).toEqual([]);
});

it('uses only palette symbols', () => {
  expect(() => ICONS.map(({ grid }) => drawIcon(grid, 0, { width: 23, height: 23 }))).not.toThrow();
});
