// In flowers, color a is the petal, b the stem and c the center.

export const ROUND_FLOWER = `
  ..+aa..
  .+aaaa.
  .aacaA.
  .aaaAA.
  ..AAA..
  ...b...
  bb.b...
  .bBb.bb
  ...bBb.
  ...B...
  ...B...`;

export const STAR_FLOWER = `
  ...a...
  .a.a.a.
  ..aca..
  aacccaa
  ..AcA..
  .A.A.A.
  ...b...
  ...b.b.
  .b.bb..
  ..bB...
  ...B...
  ...B...`;

export const TULIP = `
  .+.a.a.
  .+aaaA.
  .aaaaA.
  ..aAA..
  ...b...
  b..b..b
  bb.b.bb
  .b.b.B.
  .bBbBB.
  ..BbB..
  ...B...`;

export const BUSH = `
  .....bb.+a....
  ..+abbbbaAb...
  ..aAbBbbbbbb..
  .bbbbb+abBbbb.
  .bBbbbaAbbb+a.
  bbbbBbbbbBbaAb
  b+abbbBbbbbbbb
  .aAbBbbb+abBb.
  .bbbbBbbaAbbB.
  ..BbbbBbbbBB..
  ...BBbbBbBB...
  .....BBBB.....
  ......BB......`;

export const GRASS = `
  ......+.......
  ..+...a....+..
  ..a...a..+.a..
  ..a.+.a..a.a..
  +..aa.a.a..a.+
  a..aa.aAa.a..a
  .a.Aa.aAa.a.a.
  .a.AaAaAaAa.a.
  ..AAaAAAaAAA..
  ..AAAAAAAAAA..`;

export const FERN = `
  ......+......
  .....aaa.....
  ......A......
  ....aaAaa....
  +.....A.....+
  aa.aaaAaaa.aa
  .Aa...A...aA.
  aaAaaaAaaaAaa
  ...A..A..A...
  .aaaA.A.Aaaa.
  .....AAA.....
  ......A......`;

export const SAPLING = `
  ....+aa....
  ..++aaaa...
  .+aaaAaaa+.
  .aaAaaaAaaa
  +aaaabaaaaA
  aaAaAbAaAA.
  .AA.bbbAA..
  ...b.bB....
  .....bB....
  .....bB....
  .....bB....`;

export const TWIGS = `
  ...a......a..
  a..a..a..a...
  .a..a.a..a..a
  .A..A.A.A..a.
  ..AA.AA.A.A..
  ....A.AA.A...
  .....AAAA....
  ......A......
  ......A......`;

export const MUSHROOM = `
  ..+aaa..
  .+caaca.
  aaaacaaA
  AAAAAAAA
  ...bB...
  ...bB...
  ...bB...`;

export const CROP = `
  .+.......+....
  .aA..+...aA..+
  +a...aA.+a...a
  .aA.+a...aA.+a
  +a...aA.+a...a
  .aA.+a...aA.+a
  .b...aA..b...a
  .b...b...b...b
  .b.b.b...b.b.b
  .bb..b.b.bb..b
  .b...bb..b..bb
  .B...B...B...B
  .B...B...B...B`;

export const SPIKE = `
  .....+.....
  .....+a....
  ....+aa....
  ....+aA....
  .+..+aA..+.
  .+a.+aA.+a.
  .+a.+aA.aA.
  .+aA+aA+aA.
  ..aA+aAaA..
  ..aAaaAaA..`;

export const FLAME = `
  ......a.........
  ......aa....a...
  ..a..aaa....a...
  ..a..aaaa..aa...
  .aa.aabaa..aaa..
  .aaaaabbaaaaaa.a
  .aaaabbbaaabaa.a
  aabaabbbbabbaaaa
  aabbbbcbbbbbbaaa
  aabbbcccbbcbbbaa
  abbcbccccbccbbba
  abbcccccccccccba`;

export const LILY_PAD = `
  ....aaaaaa....
  ..aa++aaaaaa..
  .a++aaaAaaaaa.
  .a+aAaaAaaAaa.
  aaaaaAaAaAaaaa
  aaaaaaAAAaaaaa
  aaAAAAAAAAAAaa
  aaaaaaA..aaaaa
  aaaaaAa...aaaa
  .aaaAaa....aA.
  .Aaaaaaa....A.
  ..AAaaaa......
  ....AAAA......`;
