import type { Sprite } from '../../patterns/paintSprite';

export const INGOT: Sprite = `
  ....++++++++..
  ...++++++++-..
  ..++++++++---.
  ..aaaaaaaa---.
  .aa+aaaaaaa---
  .a+aaaaaaaa---
  aaaaaaaaaaaa-.
  AAAAAAAAAAAA..`;

export const NUGGET: Sprite = `
  ...aaa..
  .aa++aa.
  aa+aaaaa
  aaaaaaAa
  aaaaAAa.
  .aaaaa..`;

export const CUT_GEM: Sprite = `
  ..aaaaaaaa..
  .a++aa++aaa.
  a++aa++++aAa
  AAAAAAAAAAAA
  aa+a++aaaAAa
  .aa+a+aaAAa.
  ..aa+aaAAa..
  ...aaaAAa...
  ....aaAa....
  .....aa.....`;

export const LONG_GEM: Sprite = `
  ...aaaa...
  ..a++aaa..
  .a+++aaAa.
  a++aaaaAAa
  a+aa++aaAa
  a+aa+aaaAa
  a+aaaaaaAa
  aaaaaaaAAa
  .aaAAAAAa.
  ..aaAAAa..
  ...aaaa...`;

export const LUMP: Sprite = `
  ....aaaa....
  ..aaa++aaa..
  .aa++aaaaaa.
  .a+aaaabaaaa
  aaaaaaaaaAaa
  aabaaAaaaAaa
  aaaaAAaaaaaa
  aaaaaaabaAa.
  .aaAaaaaAAa.
  ...aaaaaa...`;

export const CRYSTAL: Sprite = `
  ......a.....
  .....a+a....
  .....a+aa...
  ....aa+aa..a
  a...a++aA.aa
  aa..a+aaAa+a
  a+a.a+aaAa+a
  a+aAa+aaA+aa
  .aaAaaaaAaa.
  .aaaAaaAaaa.
  ..aaAaaAaa..`;

export const DUST: Sprite = `
  .......b.....
  ...b.........
  ......a...b..
  .....a+a.....
  ....a+aaa....
  ...aaaabaa...
  ..aabaaaaaa..
  .aaaaaaaaAaa.
  aaaaaabaAAAaa
  .aaaaaaaaaaa.`;

export const BALL: Sprite = `
  ...aaaa...
  .aaaaaaaa.
  .a++aaaaa.
  aa+aabbaaa
  aaaabbbbaa
  aaaabbbbaa
  aaaaabbaAa
  .aaaaaaAa.
  .aaaAAAaa.
  ...aaaa...`;

export const SPECKLED_BALL: Sprite = `
  ...aaaaaa...
  .aa+aaabaaa.
  .a+aaaabbaa.
  aaabbaaaaaaa
  aaabaaaaaaba
  aaaaaabaaaaa
  aaaaabbaaaaa
  abaaaaaabbaa
  .aaabaaabaa.
  .aaaaaaaaaa.
  ...aaaaaa...`;

export const EYE: Sprite = `
  ...aaaaaa...
  .aa+aaaaaaa.
  aa+abbbbaaaa
  aaabbccbbaaa
  aaabbccbbaaa
  aaabbccbbaaa
  aaaabbbbaAaa
  .aaaaaaAAaa.
  ...aaaaaa...`;

export const EGG: Sprite = `
  ...aaaa...
  ..a+aaaa..
  .a++aabba.
  .a+aaabba.
  aaaaaaaaaa
  abbaaaaaaa
  abbbaaabaa
  aabaaabbba
  aaaaaaabaa
  .aaabaaaa.
  ..aaaaaa..`;

export const DROP: Sprite = `
  ....aa....
  ....aa....
  ...aaaa...
  ..a+aaaa..
  .a+aaaaaa.
  aa+aaaaaaa
  a+aaaaaaaa
  aaaaaaaaAa
  .aaaaaAAa.
  ..aaaaaa..`;

export const ROD: Sprite = `
  ..........aa
  .........aaa
  ........bba.
  .......aab..
  ......aaa...
  .....bba....
  ....aab.....
  ...aaa......
  ..bba.......
  .aab........
  aaa.........
  aa..........`;

export const BONE: Sprite = `
  ........aa..
  ........aaa.
  ........aaaa
  .......aaaaa
  ......aaa...
  .....aaa....
  ....aaa.....
  ...aaa......
  aaaaa.......
  aaaa........
  .aaa........
  ..aa........`;

export const FEATHER: Sprite = `
  .........aaaa
  .......aaaaba
  ......aaaabaa
  .....aaaabaa.
  ....aaaabaaa.
  ....aaabaA...
  ...aaabaaaa..
  ...aabaaA....
  ...abaaa.....
  ...ba........
  ..b..........
  bb...........`;

export const HIDE: Sprite = `
  .aa......aa.
  aaaa.aa.aaaa
  .aaaaaaaaaa.
  ..aa+aaaaa..
  ..a+aaaaaa..
  ..aaaaaaaa..
  ..aaaaaAaa..
  ..aaaaAAaa..
  .aaaaaaaaaa.
  aaaa.aa.aaaa
  .aa......aa.`;

export const SHELL: Sprite = `
  ....aaaaa...
  ..aabaabaaa.
  .aaaaaaaaaba
  .baa----aaaa
  aaa-aaaa-aaa
  aaa-a--a-aba
  baa-aa-a-aaa
  aaaa--aa-aa.
  -aaaaaa-aba.
  --aab--aaa..
  .--aaaaa....`;

export const SCUTE: Sprite = `
  ...aaaaaa...
  .aa+aaaaaaa.
  aa+AAAAAAaaa
  aaAaaaaaaAaa
  AAaa++aaaaAA
  aaAaaaaaaAaa
  aaaAAAAAAaaa
  .aAaaaaaaAa.`;

export const STAR: Sprite = `
  ......aa......
  ......aa......
  .....aaaa.....
  .....a++a.....
  ...aaa++aaa...
  aaaa+bbbb+aaaa
  aaaa+bbbb+aaaa
  ...aaa++aaa...
  .....a++a.....
  .....aaaa.....
  ......aa......
  ......aa......`;

export const SEEDS: Sprite = `
  ......aa...
  .aa...a+a..
  a+a....aa..
  aa.........
  ....aa...aa
  ...a+a..a+a
  ...aa...aa.
  aa.........
  a+a...aa...
  .aa...a+a..
  .......aa..`;

export const HONEYCOMB: Sprite = `
  ....aaaa....
  ...aabbaa...
  ...aabbaa...
  .aaaaaaaaaa.
  aabbaaaabbaa
  aabbaaaabbaa
  .aaaaaaaaaa.
  ...aabbaa...
  ...aabbaa...
  ....aaaa....`;

export const SHEET: Sprite = `
  aaaaaaaA..
  aaaaaaaAA.
  aaaaaaaAAA
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa`;

export const SHERD: Sprite = `
  ..aaaaa.aa..
  .aaaaaaaaaa.
  aaaaaaaaaaaa
  aaaaaaaaaaaa
  aaaaaaaaaaaa
  .aaaaaaaaaaa
  aaaaaaaaaaa.
  aaaaaaaaaaa.
  .aaaaaaaaaa.
  .aaaaaaaaa..
  ..aaaaaaaa..
  ....aaa.....`;

export const TABLET: Sprite = `
  .aaaaaaaa.
  aaaaaaaaaa
  aAAAAAAAAa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aaaaaaaaaa
  aAAAAAAAAa
  .aaaaaaaa.
  ...aaaa...`;

export const DYE_JAR: Sprite = `
  .bbbbbbbb.
  .BBBBBBBB.
  ..aaaaaa..
  aaaaaaaaaa
  a+aaaaaaaa
  a+aaaaaaaa
  a+aaaaaaaa
  aaaaaaaaAa
  aaaaaaAAAa
  .aaaaaaaa.`;

export const CANES: Sprite = `
  .....aa..bb.
  .aa..aa.bb..
  .aa..AAbb...
  .AA..aa..aa.
  baa..aa..aa.
  .aa..aa..AA.
  .aa..AA..aa.
  .AA..aa..aab
  .aa.baa..aa.
  .aa..aa..AA.
  .aa..AA..aa.
  .AA..aa..aa.`;
