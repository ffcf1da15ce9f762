import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const FARM: IconPack = {
  id: 'farm',
  name: msg`Farm`,
  backgroundColor: 0xa9dc6e,
  icons: [
    {
      key: 'barn',
      name: msg`Barn`,
      grid: `
        ......dddd......
        ....dddwwddd....
        ..dddwwrrwwddd..
        .ddwwrrwwrrwwdd.
        .dwrrrwyywrrrwd.
        ddwrrrwwwwrrrwdd
        dwrrrrrrrrrrrrwd
        .rrrwwwwwwwwrrr.
        .rRrwwRRRRwwrRr.
        .rRrwRwRRwRwrRr.
        .rRrwRRwwRRwrRr.
        .rRrwRwRRwRwrRr.
        .rRrwwRRRRwwrRr.
        .rrrwwwwwwwwrrr.
      `,
    },
    {
      key: 'cow',
      name: msg`Cow`,
      grid: `
        ...f........f...
        ...ff......ff...
        ....wwwwwddd....
        dddwwwwwdddddddd
        dppwwwwwdddddppd
        .ddwwkwwwdwkddd.
        ...wwkwwwdkkd...
        ...wwwwwwwddw...
        ...wwwwwwwwww...
        ...pppppppppp...
        ..pppRppppRppp..
        ..pppRppppRppp..
        ...pppppppppp...
        .....rryyrr.....
        .......yy.......
      `,
    },
    {
      key: 'hen',
      name: msg`Hen`,
      grid: `
        ...r.r.........
        ..rrrrr........
        ..wwwww........
        .wwkwwww.....ww
        yywwwwww....www
        .rwwwwww...wwww
        .rwwwwwwwwwwwww
        ..wwwwWwwwwWwww
        ..wwwwWwwwWwww.
        ..wwwwwWWWwwww.
        ...wwwwwwwwww..
        .....wwwwww....
        ......y..y.....
        .....yy.yy.....
      `,
    },
    {
      key: 'pig',
      name: msg`Pig`,
      grid: `
        .ppp........ppp.
        .pPPp......pPPp.
        .pPppppppppppPp.
        ..pppppppppppp..
        .pppppppppppppp.
        .pppkppppppkppp.
        ppppkppppppkpppp
        pppppPPPPPPppppp
        phhpPPRPPRPPphhp
        ppppPPRPPRPPpppp
        .ppppPPPPPPpppp.
        ..pppppppppppp..
        ....pppppppp....
      `,
    },
    {
      key: 'sheep',
      name: msg`Sheep`,
      grid: `
        ......ww.www....
        ..www.wwwwwwww..
        .wwwwwwwwwwWwww.
        dddddddwwwwwwwww
        .dwdwdwwwWwwwwww
        .dkdkdwwwwwwwWww
        .dddddwwwwwwwww.
        ..dpdwwwwwWwwwww
        ...wwwWwwwwwwww.
        ....wwwww.wwww..
        .....dd....dd...
        .....dd....dd...
      `,
    },
    {
      key: 'tractor',
      name: msg`Tractor`,
      grid: `
        .wwwwwwww.......
        ..rcccCr....S...
        ..rcwcCr....d...
        ..rccCCr....d...
        ..rrrrrrrrrrrrr.
        .rddddrrhhhhhrry
        rddddddrrRrRrrry
        dddyydddrRrRrrr.
        ddyffyddrrrrddd.
        ddyfyyddSSSddydd
        dddyyddd...dyfyd
        .dddddd....ddydd
        ..dddd......ddd.
      `,
    },
    {
      key: 'carrot',
      name: msg`Carrot`,
      grid: `
        .........gg....
        .........gg..gg
        .........gg.ggg
        ......ooogggg..
        .....oyooogg...
        ....oyoooooGggg
        ....yooOOoo..gg
        ...oooooooo....
        ...OOooooo.....
        ..ooooooo......
        ..oooOOo.......
        .ooooo.........
        .oooo..........
        ooo............
        o..............
      `,
    },
    {
      key: 'sunflower',
      name: msg`Sunflower`,
      grid: `
        ....yyy....
        .yy.yyy.yy.
        .yyYYYYYyy.
        ..YnnnnnY..
        yyYnAnAnYyy
        yyYnnNnnYyy
        yyYnNnNnYyy
        ..YnnnnnY..
        .yyYYYYYyy.
        .yy.yyy.yy.
        ....yyy....
        ll...G...ll
        lggg.G.gggl
        .ggggGgggg.
        .....G.....
      `,
    },
  ],
};
