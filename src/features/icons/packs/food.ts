import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const FOOD: IconPack = {
  id: 'food',
  name: msg`Food`,
  backgroundColor: 0x6fd0bd,
  icons: [
    {
      key: 'burger',
      name: msg`Burger`,
      grid: `
        ....aaaaaaaa....
        ..aaFaaafaaaaa..
        .aaFaafaaaafaaa.
        aafaaaaaafaaaaaa
        aaaaaaaaaaaaaaaa
        lgllgllllgllgllg
        .rrrlrrrrrrlrrr.
        .yyyyyyyyyyyyyy.
        NnnnyyynnnnyynnN
        NNNNNyNNNNNNNNNN
        .aaaaaaaaaaaaaa.
        .aaaaaaaaaaaaaa.
        ..aaaaaaaaaaaa..
      `,
    },
    {
      key: 'pizza',
      name: msg`Pizza`,
      grid: `
        ...aaaaaaaa...
        .aaFFFFaaaaaa.
        aaaAAAAAAAAaaa
        aArrrrrrrrrrAa
        .yyyyyyyyyyyy.
        .yyrryyyygyyy.
        ..rhrryyyyyy..
        ..yrRyyyrryy..
        ...yyyyrhrr...
        ...ygyyyrRy...
        ....yyyyyy....
        ....yrryyy....
        .....rRy.y....
        .....yyy......
        ......y.......
      `,
    },
    {
      key: 'fries',
      name: msg`Fries`,
      grid: `
        .....y..y.....
        ..y..yf.yf.y..
        ..yf.yfyyf.yf.
        .yyfyyfYyfyyf.
        .yYfyYfYyfYyf.
        .yYfyYfYyfYyy.
        rrYfyYfYyfYyrr
        rrrryYfYyfrrrr
        rhrrrrrrrrrrrr
        .hrrrrwwrrrrr.
        .hrrrwwwwrrrr.
        .rrrrwwwwrrrr.
        ..rrrrwwrrrr..
        ..rrrrrrrrrr..
      `,
    },
    {
      key: 'apple',
      name: msg`Apple`,
      grid: `
        .......n.ll...
        .......nllg...
        ......nngg....
        ..rrrrnrrrrr..
        .rrrrrRRrrrrr.
        rrwhrrrrrrrrrr
        rrhrrrrrrrrrRr
        rhrrrrrrrrrrRr
        rhrrrrrrrrrrRr
        rrrrrrrrrrrrRr
        .rrrrrrrrrrRr.
        .rrrrrrrrrRRr.
        ..rrrrRRRRRr..
        ...rrr..rrr...
      `,
    },
    {
      key: 'sushi',
      name: msg`Sushi`,
      grid: `
        ....ooDDDDoo....
        ..oofoGDDDofoo..
        .oofooGDDDfooeo.
        oofoofGDDDooeooo
        ofoofoGDDDoeooeo
        oOOOOOGDDDOOOOOo
        .wwwwwGDDDwwwww.
        .wwWwwGDDDwwWww.
        .wwwwWGDDDwwwww.
        ..wwwwDDDDwwww..
      `,
    },
    {
      key: 'watermelon',
      name: msg`Watermelon`,
      grid: `
        .......r.......
        ......rrr......
        ......hrh......
        .....hrrrh.....
        ....rrrkrrr....
        ....hrrrrrh....
        ...rrkrrrkrr...
        ..rrrrrrrrrrr..
        ..rkrrrkrrrkr..
        .frrrrrrrrrrrf.
        glffrrrrrrrfflg
        gglllffffflllgg
        .ggGglllllgGgg.
        ...GggGgGggG...
      `,
    },
    {
      key: 'cheese',
      name: msg`Cheese`,
      grid: `
        .........ff.....
        ......ffffffff..
        ...ffffffYYffff.
        ffffffffffffffff
        yyyyyyyyyyyyyyyy
        yyYYyyyyyyyyOYyy
        yYOOYyyyyyyyYYyy
        yyYYyyyYYyyyyyy.
        yyyyyyYOOYyyyyy.
        .yyyyyyYYyyyYyyy
        yyyYyyyyyyyyyyyy
        yyyyyyyyyy..yyyy
      `,
    },
    {
      key: 'drumstick',
      name: msg`Chicken leg`,
      grid: `
        ........AAAAA...
        ......AAaaaAAA..
        .....AAaFaAAAAA.
        .....AaFaAAAAAnA
        ....AAaaAAAAAAnA
        ....AAAAAAnAAAnA
        ....AAAAAAAAAnnA
        ....AAAAnAAAnnA.
        ....AAAAAAnnnA..
        ....fAAnnnnAA...
        ...fffAAAA......
        fffff...........
        ffff............
        .fff............
        ..ff............
      `,
    },
  ],
};
