import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const SPORTS: IconPack = {
  id: 'sports',
  name: msg`Sports`,
  backgroundColor: 0x63c56b,
  icons: [
    {
      key: 'trophy',
      name: msg`Trophy`,
      grid: `
        ...yyyyyyyyyy...
        yyyyYYYYYYYYyyyy
        y..yfyyyyyyfy..y
        y..yfyywwyyfy..y
        yy.yfywwwwyfy.yy
        .yyyfyywwyyfyyy.
        ...yyyyyyyyyy...
        ....yyyyyyyy....
        ......YYYY......
        .......yy.......
        ......yyyy......
        ....nnnnnnnn....
        ....nnffffnn....
        ...nnnnnnnnnn...
      `,
    },
    {
      key: 'soccer_ball',
      name: msg`Soccer ball`,
      grid: `
        .....wDDDw.....
        ...wwwwDwwww...
        ..wwwwwWwwwww..
        .DwwwwwWwwwwwD.
        .DDWwwDDDwwWDD.
        DDDwWDDDDDWwDDD
        DDwwwDDDDDwwwDD
        wwwwwDDDDDwwwww
        wWwwwWDDDWwwwWw
        wWwwWwwwwwWwwWw
        .wDDwwwwwwwDDw.
        .wDDDwwwwwDDDw.
        ..DDDWWWWWDDD..
        ...DwwwwwwwD...
        .....wwwww.....
      `,
    },
    {
      key: 'basketball',
      name: msg`Basketball`,
      grid: `
        .....ooNoo.....
        ...ooooNoooo...
        ..NoyyoNoyyoN..
        .ooNyooNooyNoo.
        .oooNooNooNooo.
        ooooNooNooNoooo
        ooooNooNooNoooo
        NNNNNNNNNNNNNNN
        ooooNooNooNoooo
        ooooNooNooNoooo
        .oooNooNooNooo.
        .ooNoooNoooNoo.
        ..NooOONOOooN..
        ...OOOONOOOO...
        .....OONOO.....
      `,
    },
    {
      key: 'medal',
      name: msg`Medal`,
      grid: `
        bbwr....rwbb
        bbwrr..rrwbb
        .bbwrrRRwbb.
        ..bbwrrWBB..
        ...bbwrrB...
        .....YY.....
        ...yyyyyy...
        ..yffyyyyy..
        .yfyyOOyyyy.
        .yfyOOOyyyy.
        .yyyyOOyyYy.
        .yyyyOOyyYy.
        .yyyOOOOYYy.
        ..yyyyyYYy..
        ...yyyyyy...
      `,
    },
    {
      key: 'table_tennis',
      name: msg`Table tennis`,
      grid: `
        .......rrrrr...
        .....rrhhrrrrr.
        ....rrhrrrrrrrr
        ....rhrrrrrrrrr
        ....rrrrrrrrrRr
        ....rrrrrrrrrRr
        ....frrrrrrrRRr
        ....afrrrrrRRr.
        ....aafrrRRRr..
        ...aaaafrrr....
        ..aaan.........
        .aaan.......ww.
        aaan.......wwww
        .an........wwww
        ............ww.
      `,
    },
    {
      key: 'skateboard',
      name: msg`Skateboard`,
      grid: `
        ...........vvv.
        ..........vuvvv
        ......yy.vuvvvv
        ......ysvuvvvvv
        .......vuvvvvv.
        ......vvffvvv..
        .....vvfoofvsy.
        ....vvvfoofvyy.
        .yyvvvvvff.....
        .ysuvvvvv......
        .vuvvvvv.......
        vuvvvvvsy......
        vvvvvv.yy......
        vvvvv..........
        .vvv...........
      `,
    },
    {
      key: 'bowling',
      name: msg`Bowling`,
      grid: `
        ..ww...........
        .wwww..........
        .wwww..........
        .wwww..........
        ..rr...........
        ..ww...........
        .rrrr...bbbb...
        .wwww.bbCbbbbb.
        wwwwwwbCbkbkbb.
        wwwwwbCbbbbbbbb
        wwwwwbbbbbkbbbb
        wwwwwbbbbbbbbBb
        wwwwwbbbbbbbBBb
        .wwww.bbbbBBBb.
        .wwww...bbbb...
      `,
    },
    {
      key: 'boxing_glove',
      name: msg`Boxing glove`,
      grid: `
        ....rrrrrrr..
        ...rhhhrrrrr.
        ..rhwhrrrrrrr
        ..rhhrrrrrrrr
        ..rrrrrrrrrRr
        rrRrrrrrrrrRr
        rhrRrrrrrrrRr
        rrrRrrrrrrRRr
        rrrrRRrrrRRr.
        .rrrrrrrRRr..
        ...wwwwwwww..
        ...wwkwkwww..
        ...rrrrrrrr..
        ...rrrrrrrr..
      `,
    },
  ],
};
