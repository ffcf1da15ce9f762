import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const MAGIC: IconPack = {
  id: 'magic',
  name: msg`Magic`,
  backgroundColor: 0x5f4fc4,
  icons: [
    {
      key: 'wizard_hat',
      name: msg`Wizard hat`,
      grid: `
        ........bbbb....
        .......bbbbbbb..
        ......bCbbb.bby.
        ......bCbbb...y.
        .....bCbbybb....
        .....bbbyyyb....
        .....bbbbybb....
        ....bbybbbbBb...
        ....bbbbbbbBb...
        ....bbbbbbbBb...
        ...rrrryyrrrrr..
        .bbRRRRyyRRRRRb.
        bCCbbbbbbbbbbbbb
        .bbbbbbbbbbbbbb.
      `,
    },
    {
      key: 'potion',
      name: msg`Potion`,
      grid: `
        ....aaaa....
        ....aaaa....
        ...wwcccc...
        ....wccc....
        ....wccc....
        ...wccccc...
        ..wccccpcc..
        .wccpcccccc.
        cwppppppppcc
        cwPPPPPwPPPc
        cPwPPPPPPPPc
        cPPPPpPPPPRc
        cPPPPPPPPRRc
        .cPPPPPRRRc.
        ..cccccccc..
      `,
    },
    {
      key: 'crystal_ball',
      name: msg`Crystal ball`,
      grid: `
        ....uuuuuu....
        ..uuuuuuuuUU..
        .uuwwuuuuuUUU.
        .uwwuuuuwuUUU.
        uuwuuuuwwwUUUv
        uuuuuuuuwUUUUv
        uuuuuuUUUUUUvv
        uuuuwUUUUUpvvv
        .uUUUUUUppvvv.
        .UUUpppppvvvv.
        ..UUvvvvvvvv..
        ...yyyyyyyy...
        ...YYYYYYYY...
        ..yfyyrryyyy..
        .yyyyyyyyyyyy.
      `,
    },
    {
      key: 'wand',
      name: msg`Magic wand`,
      grid: `
        ..........y.....
        ...*......yy....
        ..***....yfy....
        ...*..yyyyffyyyy
        .......yyfffyyy.
        +.......yyfyyy..
        ........yyyyyy..
        .......wyy..yyy.
        ......wwW.....y.
        .....PPW........
        ....PPP.........
        ...wwP......*...
        ..wwW......***..
        .PPW........*...
        PPP.....+.......
        PP..............
      `,
    },
    {
      key: 'spellbook',
      name: msg`Spellbook`,
      grid: `
        .RRrrrrrrrryy.
        RRRrhhhrrrrry.
        yyRrrrrrrrrrr.
        RRRrrryyyrrrr.
        RRRrryyrrrrrr.
        RRRryyrrrfrryy
        RRRryyrrrrrryy
        RRRryyyrrryrr.
        RRRrryyyyyrrr.
        yyRrrryyyrrry.
        RRRrrrrrrrryy.
        RRffffffffff..
        RRFFFFtFFFFF..
        .RRRRRtRRRRRR.
        ......t.......
      `,
    },
    {
      key: 'cauldron',
      name: msg`Cauldron`,
      grid: `
        .........%%.....
        ....%....%%.....
        ............%...
        ......ll........
        ...llllfllll....
        .SSlllllllllSSS.
        .SSSSlSSSSSSSSS.
        ..DDDlDDDDDDDD..
        .ddSddddddddddd.
        ddSsdddddddddDdd
        ddSddddddddddDdd
        ddddddddddddDDdd
        .ddddoddddoDDdd.
        ..ddoyodooyodd..
        ..ddoyyooyyodd..
      `,
    },
    {
      key: 'unicorn',
      name: msg`Unicorn`,
      grid: `
        ..y.............
        ..yy....w.......
        ...yY.PwwP......
        ....yyPwpPPP....
        ....wwwwwwPPv...
        ...wwwwwwwwvvv..
        ..wwwkwwwwwvvv..
        .wwwwkwwwwwwCCC.
        wwwwwwwpwwwwCCC.
        pWwwwwwwwwwwttt.
        pppwwWWwwwwwwttt
        .ppw..Wwwwwwwyyy
        ......wwwwwwwyy.
        .....wwwwwwwwwy.
        .....wwwwwwwww..
      `,
    },
    {
      key: 'magic_lamp',
      name: msg`Magic lamp`,
      grid: `
        ...****......+..
        ..******....+++.
        .***.**......+..
        .**.............
        **......rr......
        *.......yy......
        ......yyyyyy....
        yy...YYYYYYYY.yy
        .yyyyffyyyyyyy.y
        ..yyfyyyttyyyy.y
        ...yyyyyTTyyyyy.
        .....yyyyyyyy...
        .......YYYY.....
        .....yyyyyyyy...
      `,
    },
  ],
};
