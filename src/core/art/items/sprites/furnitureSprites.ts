import type { Sprite } from '../../patterns/paintSprite';

export const SIGN: Sprite = `
  aaaaaaaaaaaa
  aaaaaaaaaaaa
  aa---a----aa
  aaaaaaaaaaaa
  aa-----a--aa
  aaaaaaaaaaaa
  AAAAAAAAAAAA
  .....bb.....
  .....bb.....
  .....bb.....
  .....bb.....
  .....bb.....`;

export const BANNER: Sprite = `
  bbbbbbbbbbbb
  ..aaaaaaaa..
  ..a+aaaaaa..
  ..a+aaaaaa..
  ..a+aaaaaa..
  ..aaaaaaaa..
  ..aaaaaaAa..
  ..aaaaaaAa..
  ..aaaaaaAa..
  ..aaabbaaa..
  ..aa.bb.aa..
  .....bb.....
  ....bbbb....`;

export const BED: Sprite = `
  bb............
  bb............
  bbccc.......bb
  bbccc+aaaaaabb
  bbCCC+aaaaaabb
  bbbbb+aaaaaabb
  bbbbbAAAAAAAbb
  bb..........bb
  bb..........bb`;

export const CUSHION: Sprite = `
  aa........aa
  aaaaaaaaaaaa
  .a++aaaaaaa.
  .a+aaaaaaaa.
  .aaaa--aaaa.
  .aaaaaaaaAa.
  .aaaaaaaAAa.
  aaaaaaaaaaaa
  aa........aa`;

export const PAINTING: Sprite = `
  aaaaaaaaaaaaaa
  abbbbbbbbbbbba
  abbbbbbbbddbba
  abbbcbbbbddbba
  abbcccbbbbbbba
  abcccccbbCbbba
  acccccccCCCbba
  accccccccCCCCa
  acccccccccCCCa
  aaaaaaaaaaaaaa`;

export const ARMOR_STAND: Sprite = `
  .....aa.....
  ....aaaa....
  .....aa.....
  aaaaaaaaaaaa
  aa.aaaaaa.aa
  ....a..a....
  ....a..a....
  ..aaaaaaaa..
  ....a..a....
  ....a..a....
  ....a..a....
  .bbbbbbbbbb.
  .bbbbbbbbbb.`;

export const LIGHT_BULB: Sprite = `
  ..aaaaaa..
  .aa++aaaa.
  aa+aaaaaaa
  a+aaaaaaaa
  aaaAaaAaaa
  .aaaAAaaa.
  ..aaAAaa..
  ...aaaa...
  ...bbbb...
  ...BBBB...
  ...bbbb...
  ....bb....`;

export const DASHED_SQUARE: Sprite = `
  aaa..aa..aaa
  a..........a
  a..........a
  ............
  ............
  a..........a
  a..........a
  ............
  ............
  a..........a
  a..........a
  aaa..aa..aaa`;

export const REPEATER: Sprite = `
  ...bb....bb...
  ...bb....bb...
  ...cc....cc...
  ...cc....cc...
  .aaccaaaaccaa.
  aaaaabbbbaaaaa
  aaaaaaaaaaaaaa
  AAAAAAAAAAAAAA`;

export const COMPARATOR: Sprite = `
  ..bb......bb..
  ..bb......bb..
  ..cc..BB..cc..
  ..cc..cc..cc..
  .accaaccaacca.
  aaaabbbbbbaaaa
  aaaaaaaaaaaaaa
  AAAAAAAAAAAAAA`;
