import type { Sprite } from '../../patterns/paintSprite';

export const APPLE: Sprite = `
  ......b.cc..
  .....bbccc..
  .aaa.b.aaa..
  .aaaaaaaaaa.
  aa++aaaaaaaa
  a++aaaaaaaaa
  a+aaaaaaaaaa
  aaaaaaaaaaAa
  aaaaaaaaaaAa
  .aaaaaaaAAa.
  .aaaaaaAAaa.
  ..aaa..aaa..`;

export const BREAD: Sprite = `
  ...aaaaaaaa...
  .aaabaabaabaa.
  aaabaabaabaaaa
  aabaabaabaaaaa
  aaaaaaaaaaaaaa
  aaaaaaaaaaaaaa
  AAAAAAAAAAAAAA
  .AAAAAAAAAAAA.`;

export const STEAK: Sprite = `
  .....bbbbbb..
  ...bbaaaaaabb
  ..baaaa+aaaab
  .baaaa+aaaaab
  baaaaaaabbaab
  baa+aaaabbaab
  ba+aaaaaaaaab
  baaaaaAaaaab.
  baaaaAaaabb..
  .baaaaabb....
  ..bbbbb......`;

export const DRUMSTICK: Sprite = `
  ......aaaaa..
  .....aa++aaa.
  ....aa+aaaaaa
  ....a+aaaaaaa
  ....aaaaaaaAa
  ....aaaaaaAAa
  ....aaaaaAAa.
  ....baaaaaa..
  ...bbb.......
  bbbbb........
  bbbb.........
  ..bb.........`;

export const FISH: Sprite = `
  ......bbb.....
  bb...aaaaaa...
  bbb.aaacaaaaa.
  .bbaaaacaaadaa
  .bbaaaacaaaaaa
  bbb.+++c+++++.
  bb...++c+++...
  ......bb......`;

export const PUFFERFISH: Sprite = `
  ....b..b..b...
  .....aaaaa....
  ..b.aaaaaaa.b.
  ...aa+aaaaaa..
  bb.aaaaaacaaa.
  bbbaabbaaaaaab
  bb.aaabaaaa--.
  ...+++++++++..
  ..b.+++++++.b.
  .....+++++....
  ....b..b..b...`;

export const CARROT: Sprite = `
  .........b...
  ........bb.bb
  ........bbbb.
  .....aaabbbbb
  ....aa+aab...
  ....a+aaaa...
  ...aaaaAaa...
  ...AAaaaa....
  ..aaaaaa.....
  ..aaAA.......
  .aaaa........
  aaa..........`;

export const ROOT_VEGETABLE: Sprite = `
  ..bb..bb..
  .bbb..bbb.
  ...bbbb...
  ....AA....
  ..aaaaaa..
  .aa+aaaaa.
  aa+aaaaaaa
  aaaaaaaaAa
  .aaaaaaAa.
  ..aaaaaa..
  ....aa....
  ....aa....`;

export const POTATO: Sprite = `
  .....aaaaa..
  ...aaa+aaaa.
  ..aa++aaabaa
  .aaaaaaaaaaa
  aaabaaaaaaaa
  aaaaaaabaaa.
  aaaaaaaaaaa.
  aaaabaaaaa..
  .aaaaaaa....
  ..aaaa......`;

export const MELON_SLICE: Sprite = `
  bcaaaaaaaaaacb
  bcaadaaaadaacb
  bcaaaaaaaaaacb
  bbcaaadaaaacbb
  .bcaaaaadaacb.
  .bbccaaaaccbb.
  ..bbbccccbbb..
  ....bbbbbb....`;

export const BERRIES: Sprite = `
  ....bbb.....
  ..bbbbBbb...
  .....B.bbb..
  .aaa.B......
  a+aaaB.aaa..
  aaaaa.a+aaa.
  aaaaa.aaaaa.
  .aaaAAAaaaa.
  ...a+aaaaa..
  ...aaaaa....
  ...aaaaa....
  ....aaa.....`;

export const BOWL: Sprite = `
  ...bbbbbbbb...
  .abbcbbbbdbba.
  abbbbbdbbbcbba
  aabbcbbbbbbbaa
  aaaaaaaaaaaaaa
  .a+aaaaaaaaAa.
  .aa+aaaaaaAAa.
  ...aaaaaaaa...
  ....AAAAAA....`;

export const PIE: Sprite = `
  ......cc......
  ..bbbccccbbb..
  abbbbbccbbbbba
  abbbbbbbbbbbba
  aabbbbbbbbbbaa
  a+aa+aa+aa+aaa
  .AaAaAaAaAaAa.
  ..AaAaAaAaAa..`;

export const BOTTLE: Sprite = `
  ...cccc...
  ...cccc...
  ..bbbbbb..
  ...bbbb...
  ...bbbb...
  .bbbbbbbb.
  baaaaaaaab
  ba+aaaaaab
  ba+aaaaaab
  baaaaaaAab
  baaaaAAAab
  .bbbbbbbb.`;

export const FLASK: Sprite = `
  ....cccc....
  ...bbbbbb...
  ....bbbb....
  ....bbbb....
  ...bbbbbb...
  ...baaaab...
  ..ba+aaaab..
  ..ba+aaaab..
  .ba+aaaaaab.
  baaaaaaaaAab
  baaaaaaAAAab
  .bbbbbbbbbb.`;

export const VIAL: Sprite = `
  ..cccc..
  ..cccc..
  bbbbbbbb
  .bbbbbb.
  .baaaab.
  .ba+aab.
  .baaaab.
  .baa+ab.
  .baaaab.
  .ba+aab.
  .baaaab.
  .baaaab.
  ..bbbb..`;
