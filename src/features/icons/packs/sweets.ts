import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const SWEETS: IconPack = {
  id: 'sweets',
  name: msg`Sweets`,
  backgroundColor: 0xc9a4f2,
  icons: [
    {
      key: 'cupcake',
      name: msg`Cupcake`,
      grid: `
        ......rr......
        .....rhrr.....
        .....prrp.....
        ...pppppppp...
        ..ppwppppypp..
        ..PPppppppPP..
        .pppPPPPPPppp.
        ppcppppwppppcp
        pppppyppppppPp
        .PPPPPPPPPPPP.
        ..cCcCcCcCcC..
        ..cCcCcCcCcC..
        ...CcCcCcCc...
        ...CcCcCcCc...
      `,
    },
    {
      key: 'donut',
      name: msg`Doughnut`,
      grid: `
        .....pppppp.....
        ...ppwwpppcpp...
        ..pwpppypppppp..
        .ppwpcpppppyppp.
        .ppppppPPpppppp.
        ppypppPaaPppwppp
        pppppPa..aPppppp
        pppwpp....ppcppp
        apppppp..ppppppa
        aPpcpppppppyppPa
        .aPpppypppppPPa.
        .aaPPpppPPpPaaa.
        ..aaaPPPaaPaaa..
        ....aaaaaaaa....
      `,
    },
    {
      key: 'ice_cream',
      name: msg`Ice cream`,
      grid: `
        ...tttt...
        ..tcttNt..
        .tctNtttt.
        .tttttNtt.
        .pTpTTpTp.
        ppwppppppp
        pwpppppppp
        pppppppppp
        PPaPPPaPPP
        .aAaaAaaA.
        ..aAAaAA..
        ..aAAaAA..
        ...aaAa...
        ...aAaa...
        ....aa....
      `,
    },
    {
      key: 'lollipop',
      name: msg`Lollipop`,
      grid: `
        ...rrrrr...
        .rrwwwwwrr.
        .rwwrrrwwr.
        rwwrwwwrwwr
        rwrwwrwwrwr
        rwrwrrrwrwr
        rwrwwwrwrwr
        rwwrrrwwrwr
        .rwwwwwrww.
        .rrrrrrwww.
        ...wwwww...
        ..bb.f.bb..
        ..bbbCbbb..
        .....f.....
        .....f.....
        .....f.....
      `,
    },
    {
      key: 'cake',
      name: msg`Birthday cake`,
      grid: `
        ...y...y...y...
        ...o...o...o...
        ...c...l...c...
        ...c...l...c...
        ..wwwwwwwwwww..
        .wwrwwrwrwwrww.
        .wwwwwwwwwwwww.
        .wnwwnwwwnwwnw.
        .nnnwnnnnnwnnn.
        .ppppppppppppp.
        .nnnnnnnnnnnnn.
        .nnnnnnnnnnnnn.
        sssssssssssssss
        ....SSSSSSS....
      `,
    },
    {
      key: 'candy',
      name: msg`Candy`,
      grid: `
        yy...rrwwrr...yy
        yyy.rrwwrrww.yyy
        yfyrrwwrrwwrryfy
        .yYrwwrrwwrrwYy.
        .yYwwrrwwrrwwYy.
        yfywrrwwrrwwryfy
        yyy.rwwrrwwr.yyy
        yy...wrrwwr...yy
      `,
    },
    {
      key: 'gingerbread',
      name: msg`Gingerbread`,
      grid: `
        .....AAAAA.....
        ....AaAAAaA....
        ....AkAAAkA....
        ....AAAAAAA....
        ....AwAAAwA....
        .....AwwwA.....
        .AwAAAAAAAAAwA.
        AAwAAAArAAAAwAA
        .AwAAAAAAAAAwA.
        ....AAAgAAA....
        ....AAAAAAA....
        ...AAAAAAAAA...
        ..wwwAA.AAwww..
        ..AAAw...wAAA..
        ..AAA.....AAA..
      `,
    },
    {
      key: 'chocolate',
      name: msg`Chocolate`,
      grid: `
        .AnNAnN.....
        .nnNnnN.....
        .NNNNNNNN...
        .AnNAnNAnNn.
        .nnNnnNnnNn.
        .NNNNNNNNNN.
        .AnNAnNAwww.
        wwwsnwwwwssw
        bwswwwsswbbb
        bbbbbbbbbbbb
        bCbyyyyyybbb
        bCbyOOOOybbb
        bCbyyyyyybbb
        bbbbbbbbbbbb
        bbbbbbbbbbbb
      `,
    },
  ],
};
