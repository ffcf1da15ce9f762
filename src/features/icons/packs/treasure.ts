import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const TREASURE: IconPack = {
  id: 'treasure',
  name: msg`Treasure`,
  backgroundColor: 0x9a7be8,
  icons: [
    {
      key: 'treasure_chest',
      name: msg`Treasure chest`,
      grid: `
        ..yynnnnnnnnyy..
        .yynAAAAAAAAnyy.
        .yyNNNNNNNNNNyy.
        .yNNNNNfyNNNNNy.
        .yNcCNyyyyNhrNy.
        .yyCbfyYyfyrRyy.
        yfyyYyyfyyYyyfyy
        NNNNNNNNNNNNNNNN
        yyAAAAwwssAAAAyy
        yyAAAAwkksAAAAyy
        yynnnnskksnnnnyy
        yyAAAAAssAAAAAyy
        yyAAAAAAAAAAAAyy
        yyynnnnnnnnnnyyy
      `,
    },
    {
      key: 'gem',
      name: msg`Gem`,
      grid: `
        ...ccwwcccCC...
        ..cwcwccccCCC..
        .cwwccccccCCCC.
        cwwcccccccCCbCC
        wwwwwwwwwwccccc
        CCCCcccccCbbbbb
        .CCCcccccCbbbb.
        ..CCCcccCbbbb..
        ...CCcccCbbb...
        ....CCcCbbb....
        .....CcCbb.....
        ......Ccb......
        .......C.......
      `,
    },
    {
      key: 'crown',
      name: msg`Crown`,
      grid: `
        .......w.......
        w.....www.....w
        ww.....y.....ww
        y.....yyy.....y
        yy....yfy....yy
        yyy..yyfyy..yyy
        yfyyyyyyyyyyyfy
        yfyyyyyryyyyyfy
        yyycyyrhryycyyy
        .yyCyyrrryyCyy.
        .yyyyyyryyyyyy.
        .YYYYYYYYYYYYY.
        .wwkwwwkwwwkww.
        .wwwwwwwwwwwww.
      `,
    },
    {
      key: 'coin',
      name: msg`Gold coin`,
      grid: `
        .....yyyyy.....
        ...yyfffyyyy...
        ..yffYYYYYyyy..
        .yfYYyyyyyYYyy.
        .yfYyyyfyyyYyy.
        yfYyyyyfOyyyYyy
        yfYyffffffOyYyy
        yyYyyffffOyyYyy
        yyYyyffffOyyYyy
        yyYyyfOyfOyyYyy
        .yyYyOyyyOyYyy.
        .yyYYyyyyyYYyy.
        ..yyyYYYYYyyy..
        ...yyyyyyyyy...
        .....yyyyy.....
      `,
    },
    {
      key: 'ring',
      name: msg`Ruby ring`,
      grid: `
        ....hhhr....
        ...hwhrrr...
        ...hhrrRr...
        ....rrRr....
        ...yyyyyy...
        ..yfyYYyyy..
        .yfy....yyy.
        yfy......yyy
        yf........yy
        yy........yy
        yy........yy
        yyy......yyy
        .yyy....yyy.
        ..yyyyyyyy..
        ....yyyy....
      `,
    },
    {
      key: 'key',
      name: msg`Golden key`,
      grid: `
        .........yyyyy..
        ........yffyyyy.
        .......yfy...yyy
        .......yf.....yy
        .......yy.....yy
        .......yyy...yyy
        .......yyyyyyyy.
        ......yfyyyyyy..
        .....yfy........
        ....yfy.........
        ...yfyyy........
        ..yfy.yyy.......
        .yfyy..y........
        yyy.yy..........
        yy..yy..........
      `,
    },
    {
      key: 'goblet',
      name: msg`Goblet`,
      grid: `
        yyyyyyyyyyyy
        yRRRRRRRRRRy
        yfyyyyyyyyfy
        yfyyyttyyyfy
        yfrytcctyrfy
        yyyyyttyyyyy
        .yyyyyyyyyy.
        ..YYyyyyYY..
        ....YYYY....
        .....yy.....
        ....yffy....
        .....yy.....
        ....yyyy....
        ..yyffffyy..
        .yyyyyyyyyy.
      `,
    },
    {
      key: 'money_bag',
      name: msg`Bag of coins`,
      grid: `
        ...aa.aa.aa....
        ....aaaaaa.....
        .....aAAa......
        ....rrrrrrr....
        ....aaaaaa.r...
        ..aaaaaaaaaa...
        .aaFaayyaaaaa..
        aaFaayfyyaaAaa.
        aFaaayfyYaaAaa.
        aaaaayyyYaaAaa.
        aaaaaaYYaayyyy.
        aaaaaaaaaAYYYY.
        .aaAAAAAAyyyyyy
        ..aaaaaaaYYYYYY
      `,
    },
  ],
};
