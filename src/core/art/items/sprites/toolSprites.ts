import type { Sprite } from '../../patterns/paintSprite';

// In a sprite that comes in several materials, `a` is the material, `b` the handle and `c` the trim.

export const PICKAXE: Sprite = `
  ...aaaaaa....
  .aaa+++aaacc.
  aaa...aaaacc.
  ........aaaa.
  .......bbaaaa
  ......bbb.a+a
  .....bbb..a+a
  ....bbb....aa
  ...bbb.....aa
  ..bbb......aa
  .bbb......aa.
  bbb.......aa.
  bb........a..`;

export const AXE: Sprite = `
  ....++.......
  ...+aaa...bb.
  ..+aaaaa.bbb.
  .+aaaaaaccb..
  .+aaaaacccA..
  .+aaa.bbcAAA.
  ..+a.bbb.AA..
  ....bbb......
  ...bbb.......
  ..bbb........
  .bbb.........
  bbb..........
  bb...........`;

export const SHOVEL: Sprite = `
  .........aaaa
  ........a++aa
  .......a+aaaa
  ......aaaaaaa
  .......aaaaa.
  ......bcaaa..
  .....bbb.a...
  ....bbb......
  ...bbb.......
  .bbbb........
  bb.b.........
  b.bb.........
  bbb..........`;

export const HOE: Sprite = `
  ....aaaaa....
  ..aaa++aaabb.
  ..aaa..aacbb.
  ..aa....bca..
  .......bbb...
  ......bbb....
  .....bbb.....
  ....bbb......
  ...bbb.......
  ..bbb........
  .bbb.........
  bbb..........
  bb...........`;

export const FISHING_ROD: Sprite = `
  ..........aa.
  .........aab.
  ........aa.b.
  .......aa..b.
  ......aa...b.
  .....aa....b.
  ....aa.....b.
  ...aa.....ddd
  ..aaa.....ccc
  .AAA......ccc
  AAA.......cc.
  AA.........c.`;

export const SHEARS: Sprite = `
  aa........aa
  a+a......a+a
  .a+a....a+a.
  ..a+a..a+a..
  ...aaaaaa...
  ....a--a....
  ....aaaa....
  .bbba..abbb.
  bb.bb..bb.bb
  b...b..b...b
  bb.bb..bb.bb
  .bbb....bbb.`;

export const BRUSH: Sprite = `
  ........aaa..
  .......aa+aa.
  .......a+aaaa
  ......ccaaAaa
  ......cccAaaa
  .....bbccca..
  ....bbb.cc...
  ...bbb.......
  ..bbb........
  .bbb.........
  bbb..........
  bb...........`;

export const FIRE_STRIKER: Sprite = `
  .aaaaa....c..
  aaaaaaa..ccc.
  aa...aa...c..
  aa......c....
  aa...........
  aa.......bb..
  aa...aa.bbbb.
  aaaaaaa.bbbbb
  .aaaaa.bbbbBb
  .......bbbBBb
  ........bbbb.`;

export const SPYGLASS: Sprite = `
  .........cc..
  ........accc.
  .......aaaccc
  ......a+aaacc
  .....a+aaaaa.
  ....bbaaaaa..
  ...abbbaaa...
  ..a+abbba....
  .bbaaabb.....
  bbbbaa.......
  bbbbb........
  .bbb.........`;

export const COMPASS: Sprite = `
  ....aaaa....
  ..aaaaaaaa..
  .aabbbbbbaa.
  aabbbbbccbaa
  abbbbbcccbba
  abbbbcccbbba
  abbbdddbbbba
  abbdddbbbbba
  aabddbbbbbaa
  .aabbbbbbaa.
  ..aaaaaaaa..
  ....aaaa....`;

export const CLOCK: Sprite = `
  ....aaaa....
  .....aa.....
  ..aaaaaaaa..
  .aabbbbbbaa.
  aabbbcbbbbaa
  abbbbcbbbbba
  abbbbcbbbbba
  abbbbccccbba
  abbbbbbbbbba
  aabbbbbbbbaa
  .aabbbbbbaa.
  ..aaaaaaaa..`;

export const MAP: Sprite = `
  aaaa....aaaa
  aaaaAAAAaaaa
  abbaAAAAcaca
  abbbBAAAacaa
  abbbBBAAcaca
  aabbBAAAaaaa
  aaaaAAABbbaa
  aaaaAABBbbba
  abaaAABBbbba
  aaaaAAAAaaaa
  ....AAAA....`;

export const ROPE: Sprite = `
  ...aaaaaa...
  ..aaAaaAaa..
  .aa......aa.
  .aA......Aa.
  .aa......aa.
  ..aaA..Aaa..
  ...aabbaa...
  .....bb.....
  .....aa.....
  ....aA......
  .aaAa.......
  aaa.........`;

export const TAG: Sprite = `
  ..........bbb
  .........b..b
  .....aaaab.bb
  ....aaaa-ab..
  ...aaaaaaa...
  ..aaa-aaaa...
  .aaa-aaaaa...
  aaa-aa-aa....
  aaaaa-aa.....
  .aaaaaa......
  ..aaaa.......
  ...aa........`;

export const SADDLE: Sprite = `
  aa.........aa
  a+a.......aaa
  a+aaaaaaaaaaa
  aaaa+++aaaaa.
  .aaaaaaaaaaa.
  .ccaaaaaaacc.
  .cccca-acccc.
  ..cccc-cccc..
  ......-......
  .....bbb.....
  ....b...b....
  ....bbbbb....`;

export const BUCKET: Sprite = `
  ...aaaaaa...
  ..a......a..
  .a........a.
  .aaaaaaaaaa.
  abbbbccbbbba
  abbbcccccbba
  aabbbbbbbbaa
  aaaaaaaaaaaa
  .a+aaaaaaAA.
  .a+aaaaaaAA.
  .a+aaaaaaAA.
  ..aaaaaaAA..
  ..aaaaaaAA..`;

export const BOAT: Sprite = `
  ...........bb.
  ..........bb..
  aa.......bb.aa
  aa------bb--aa
  a++++++bb++++a
  aaaaaabbaaaaaa
  .AAAAbbAAAAAA.
  ..abbbaaaaaa..
  ..bbbAAAAAA...
  ..bb..........`;

export const CHEST_BOAT: Sprite = `
  ....cccccc....
  ....cccccc....
  ....CCddCC....
  aa..ccddcc..aa
  aa--cccccc--aa
  a++++++++++++a
  aaaaaaaaaaaaaa
  .AAAAAAAAAAAA.
  ..aaaaaaaaaa..
  ...AAAAAAAA...`;

export const MINECART: Sprite = `
  aaaaaaaaaaaaaa
  a------------a
  aaaaaaaaaaaaaa
  .a+aaaaaaaa+a.
  .aaaAaaaaAaaa.
  .aaaAaaaaAaaa.
  ..abbaaaabba..
  ..bbbb..bbbb..
  ...bb....bb...`;

export const LOADED_MINECART: Sprite = `
  ...cccccccc...
  ...cccccccc...
  ...dddddddd...
  ...cccccccc...
  aaaaaaaaaaaaaa
  .a+aaaaaaaa+a.
  .aaaAaaaaAaaa.
  .aaaAaaaaAaaa.
  ..abbaaaabba..
  ..bbbb..bbbb..
  ...bb....bb...`;

export const WINGS: Sprite = `
  ...aaabbaaa...
  .aa+aabbaa+aa.
  aa+aaa..aaa+aa
  a+aaaa..aaaa+a
  a+aAaa..aaAa+a
  aaaAaa..aaAaaa
  aAaAa....aAaAa
  aAaAa....aAaAa
  aAaa......aaAa
  aAaa......aaAa
  aaa........aaa
  aa..........aa`;

export const ROCKET: Sprite = `
  ...bb...
  ..bbbb..
  .bbbbbb.
  bbbbbbbb
  .aaaccc.
  .aaccca.
  .acccaa.
  .cccaaa.
  .ccaaac.
  ...dd...
  ...dd...
  ...dd...
  ...dd...`;

export const POUCH: Sprite = `
  ..aa.aa.aa..
  ...aaaaaa...
  ....bbbb....
  ...aabbaa...
  .aaabaabaaa.
  aa+aaaaaaaaa
  a++aaaaaaaaa
  a+aaaaaaaaAa
  aaaaaaaaaAAa
  .aaaaaaAAAa.
  ..aaaaaaaa..`;

export const HARNESS: Sprite = `
  ...aaaaaaaa...
  .aa++aaaaaaaa.
  aaaaaaaaaaaaaa
  abbbbbaabbbbba
  bbcccbbbbcccbb
  abcccbaabcccba
  abbbbb..bbbbba
  aa..........aa
  aa..........aa
  bb..........bb`;

export const HORN: Sprite = `
  ..........aaa.
  .........a--aa
  .........aa--a
  .........aaaaa
  ........bbaaa.
  a......aabbba.
  aa...aaa+aab..
  aaabaa++aaaa..
  .aabaaaaaaa...
  ..abaaaaaa....
  ....aaaa......`;

export const KEY: Sprite = `
  .......aaaa..
  ......aaaaaa.
  .....aaabbaaa
  .....aabbbbaa
  .....aaabbaaa
  ......aaaaaa.
  .....aaaaaa..
  ....aaa......
  ...aaa.......
  ..aaaaa......
  .aaa.aa......
  aaaaa........
  aa.aa........`;

export const DISC: Sprite = `
  ...aaaaaa...
  .aa++aaaaaa.
  .a+aaaaaaaa.
  a+aabbbbaaaa
  a+abbbbbbaaa
  aaabb--ccaaa
  aaabb--ccaaa
  aaacccccca+a
  aaaaccccaa+a
  .aaaaaaaa+a.
  .aaaaaa++aa.
  ...aaaaaa...`;

export const BOOK: Sprite = `
  .Aaaaaaaaaa
  AAaaaaaaaaa
  AAaacccccaa
  AAaaaaaaaaa
  AAaaacccaaa
  AAaaaaaaacc
  AAaaaaaaacc
  AAaaaaaaaaa
  AAaaaaaaaaa
  AAbbbbbbbb.
  AAbbcbbbbb.
  .AAAcAAAAAA`;
