import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const DESERT: IconPack = {
  id: 'desert',
  name: msg`Desert`,
  backgroundColor: 0xf5a962,
  icons: [
    {
      key: 'cactus',
      name: msg`Cactus`,
      grid: `
        .....pP.....
        ....lggg....
        ....lgGg....
        ....lggg..lg
        lg..lgGg..lg
        lg..lggg..lg
        lg..lgGg.lgg
        lgg.lgggggg.
        .gggggGggg..
        ..gglggg....
        ....lgGg....
        ....lggg....
        ..fflgGgff..
        ffffffffffff
      `,
    },
    {
      key: 'pyramid',
      name: msg`Pyramid`,
      grid: `
        .***............
        *****...........
        *****...yY......
        *****...yY......
        .***...ffAA.....
        ......fffAAA....
        ......FFFnnn....
        .....ffffAAAA...
        ....fffffAAAAA..
        ...FFFFFFnnnnn..
        ..fffffffAAAAAA.
        .ffffNNffAAAAAA.
        .FFFFNNFFnnnnnnn
        fffffNNffAAAAAAA
      `,
    },
    {
      key: 'pharaoh',
      name: msg`Pharaoh`,
      grid: `
        .....yyttyy.....
        ....bbbttbbb....
        ...yyyyrryyyy...
        ...bbBBBBBBbb...
        ..yyBaaaaaaByy..
        ..bbBkkaakkBbb..
        .yyyBwkaakwByyy.
        .bbbBaaaaaaBbbb.
        yyyyBaaAAaaByyyy
        bbbbBaaaaaaBbbbb
        .yyyyBannaByyyy.
        ..bbbBaaaaBbbb..
        ...yyttBBttyy...
        ...bbyyBByybb...
        ...yy..BB..yy...
      `,
    },
    {
      key: 'camel',
      name: msg`Camel`,
      grid: `
        ..aa............
        aaaaa...........
        aakaa..aa...aa..
        aaaaa.aaaarraaa.
        ..aaa.aaarrrraa.
        ..aaaaaaarrrraaa
        ..aaaaaaayyyyaaa
        ...aaaaaaaaaaa.a
        .....aaaaaaaaa.n
        .....aA....aaA..
        .....aA.....aA..
        .....aA.....aA..
        .....aA.....aA..
        ....nnN....nnN..
      `,
    },
    {
      key: 'oasis',
      name: msg`Oasis`,
      grid: `
        ...ggg..ggg.....
        .gglllgglllgg...
        gg..gllllg..gg..
        ...gglgglgg.....
        ..gg.NnaN.gg....
        ..g...na...g....
        ......na........
        .......na.......
        .......An.......
        .......na.......
        .......An....g..
        ..fffffnaffffgf.
        ffCCcccCCCCCCfff
        .ffCCCCCCccCfff.
        ...ffffffffff...
      `,
    },
    {
      key: 'scorpion',
      name: msg`Scorpion`,
      grid: `
        ........rRrR...
        .......RrrrrrR.
        ......ff....rr.
        ......f......RR
        .............rr
        .rrr.........RR
        rr..........rrr
        rrrr..rrRrrRrr.
        ..rr.rwkRhrRrr.
        ...rrrkkRrrRr..
        .rrrrrrrRrrR...
        rr..r..r..r.r..
        .rrr..r..r...r.
      `,
    },
    {
      key: 'snake',
      name: msg`Snake`,
      grid: `
        ....ggggg......
        ...glllggg.....
        ...gwkggggg....
        r.ggkkggggg....
        .rggggggGgg....
        r..ffffgggg....
        ......fgGgg...y
        .....ffggg....Y
        ....ffgGg.....y
        ...ffggggggg..g
        ..gfggyggyggggg
        .gGGGGGGGGGGGg.
        gggyggyggyggygg
        .ggggggggggggg.
      `,
    },
    {
      key: 'vase',
      name: msg`Vase`,
      grid: `
        ...tttttttt...
        ....TTTTTT....
        .tt..tttt..tt.
        t..tttttttt..t
        t..tcttttct..t
        t.tcttttttct.t
        .tyyyyyyyyyyt.
        .tBfBfBBfBfBt.
        .tfBfBffBfBft.
        .tyyyyyyyyyyt.
        ..tttttttttt..
        ...tttttttt...
        ....TTTTTT....
        ...tttttttt...
      `,
    },
  ],
};
