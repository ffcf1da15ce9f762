import { createSprite, OUTLINE_COLOR } from '../../../../src/core/art/icons/createSprite';

const RED = 0xea463d;
const DARK_RED = 0xb32b45;
const LIGHT_RED = 0xef7166;

/** The outline shifts every cell by one. */
function getSquareColor(x, y) {
  return createSprite('rrr rrr rrr')[y + 1][x + 1];
}

it('outlines the four sides of a cell, but not its corners', () => {
  expect(createSprite('r')).toEqual([
    [undefined, OUTLINE_COLOR, undefined],
    [OUTLINE_COLOR, LIGHT_RED, OUTLINE_COLOR],
    [undefined, OUTLINE_COLOR, undefined],
  ]);
});

it('keeps the base tone inside a shape', () => {
  expect(getSquareColor(1, 1)).toBe(RED);
});

it('lightens the top edge', () => {
  expect(getSquareColor(1, 0)).toBe(LIGHT_RED);
});

it.each([
  ['bottom', 1, 2],
  ['right', 2, 1],
])('uses the shadow tone on the %s edge', (_edge, x, y) => {
  expect(getSquareColor(x, y)).toBe(DARK_RED);
});

it('gives an effect no outline', () => {
  expect(createSprite('*').flat().filter(Boolean)).toEqual([0xffffff]);
});

it('names a symbol that is not in the palette', () => {
  expect(() => createSprite('r?')).toThrow('got "?"');
});
