import type { Color } from '../color';

/** The symbols of an icon grid. A capital letter is the shadow tone of its small letter. */
export const ICON_PALETTE: ReadonlyMap<string, Color> = new Map([
  ...defineTones('w', 0xfafbff, 0xc9d3ea), // white
  ...defineTones('s', 0xaebbd1, 0x7c89a9), // silver
  ...defineTones('d', 0x535b7d, 0x393e5c), // dark slate
  ...defineTones('k', 0x221e36, 0x221e36), // black
  ...defineTones('r', 0xea463d, 0xb32b45), // red
  ...defineTones('h', 0xff8b78, 0xea5f57), // coral
  ...defineTones('o', 0xfa8c2e, 0xd45f27), // orange
  ...defineTones('y', 0xffd43f, 0xeaa32a), // yellow
  ...defineTones('f', 0xfff2c7, 0xeccb92), // cream
  ...defineTones('l', 0xa4e04f, 0x70be3e), // lime
  ...defineTones('g', 0x41b053, 0x267d4b), // green
  ...defineTones('t', 0x35cbb1, 0x1e9494), // teal
  ...defineTones('c', 0xa5eaff, 0x5bbff1), // cyan
  ...defineTones('b', 0x3c83f1, 0x2b54bb), // blue
  ...defineTones('v', 0xa264ec, 0x7141c1), // violet
  ...defineTones('u', 0xdfc9ff, 0xbb99f5), // lavender
  ...defineTones('p', 0xffaac8, 0xef67a0), // pink
  ...defineTones('e', 0xffcba3, 0xe99c74), // peach
  ...defineTones('a', 0xe3a660, 0xbb7a41), // amber
  ...defineTones('n', 0x975a31, 0x673b2c), // brown
]);

/** The symbols for sparks, steam and rain, which get no outline, lighting or shadow. */
export const EFFECT_PALETTE: ReadonlyMap<string, Color> = new Map([
  ['*', 0xffffff],
  ['+', 0xffe97a],
  ['%', 0xc4f56e],
  ['~', 0x2b62d6],
]);

function defineTones(symbol: string, baseColor: Color, shadowColor: Color): [string, Color][] {
  return [
    [symbol, baseColor],
    [symbol.toUpperCase(), shadowColor],
  ];
}
