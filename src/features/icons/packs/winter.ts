import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const WINTER: IconPack = {
  id: 'winter',
  name: msg`Winter`,
  backgroundColor: 0x7fa8ee,
  icons: [
    {
      key: 'snowman',
      name: msg`Snowman`,
      grid: `
        ......dddd......
        ......dddd......
        ......rrrr......
        ....dddddddd....
        .....wwwwww.....
        ....wwkwwkww....
        ....wwwooooo....
        n....wwwwww....n
        nn..rrrrrrrr..nn
        ..nwwwwwwrrwwn..
        ...wwwwkwrrww...
        ..wwwwwwwwrwww..
        ..wwwwwkwwwwWw..
        ..wwwwwwwwwWWw..
        ...wwwwwWWWWw...
      `,
    },
    {
      key: 'penguin',
      name: msg`Penguin`,
      grid: `
        .....dddddd.....
        ....dddddddd....
        ...ddwwddwwdd...
        ...dwwkwwkwwd...
        ...dwwkwwkwwd...
        ...dpwwoowwpd...
        ..ddwwwwwwwwdd..
        .dddwwwwwwwwddd.
        dddwwwwwwwwwwddd
        dd.wwwwwwwwww.dd
        d.dwwwwwwwwwwd.d
        ..ddwwwwwwwwdd..
        ...ddwwwwwwdd...
        ...ooo....ooo...
      `,
    },
    {
      key: 'snow_globe',
      name: msg`Snow globe`,
      grid: `
        ....cccccc....
        ..ccbbbbbbcc..
        .cwwbbbybbwbc.
        .cwbbbbgbbbbc.
        cbbbwbgggbbbbc
        cbbbbbwggbbwbc
        cbbbbggggGbbbc
        cbwbbwwggGbbbc
        cbbbgggggGGbbc
        .cbbbbbnbbbbc.
        .cwwwwwwwwWWc.
        ..cwwwwwWWWc..
        ..yyyyyyyyyy..
        .rhhrrrrrrrrr.
        .rrrrrrrrrrrr.
      `,
    },
    {
      key: 'mitten',
      name: msg`Mitten`,
      grid: `
        .....rrrrr..
        ....rhhrrrr.
        ...rhrrrrrrr
        ...rrrrwrrrr
        ...rrwrwrwrr
        rr.rrrwwwrrr
        rhrrrwrwrwrr
        rrrRrrrwrrrr
        .rrrrrrrrrrr
        ..rrrrrrrrrr
        ...rrrrrrrr.
        ...wwwwwwwww
        ...wWwWwWwWw
        ...wWwWwWwWw
      `,
    },
    {
      key: 'igloo',
      name: msg`Igloo`,
      grid: `
        .....wwwwww.....
        ...wwwCwwwwww...
        ..wwwwCwwwwCww..
        .CCCCCCCCCCCCCC.
        .wwCwwwwwwwwCww.
        wwwCwwccccwwCwww
        CCCCCccBBccCCCCC
        wwwwwcBBBBcwwwww
        wwCwwcBDDBcwwCww
        wwCwwcBDDBcwwCww
      `,
    },
    {
      key: 'ice_skate',
      name: msg`Ice skate`,
      grid: `
        .ppppppp.......
        .ppppppp.......
        ..wwwwww.......
        ..wwwwrr.......
        ..wwwwww.......
        ..wwwwrr.......
        ..wwwwwwww.....
        .wwwwwwrwrww...
        .wwwwwwwwwwwww.
        .wwwwwwwwwwwww.
        .nnnnnnnnnnnnn.
        ...S.......S..s
        sssssssssssssss
      `,
    },
    {
      key: 'wool_hat',
      name: msg`Woolly hat`,
      grid: `
        ......wwww......
        .....wwwwww.....
        ......wwww......
        .....tttttt.....
        ...ttcttttctt...
        ..ttcttttttctt..
        ..yyttyyyyttyy..
        .tttyyttttyyttt.
        .tttttttttttttt.
        .TTTTTTTTTTTTTT.
        wwwwwwwwwwwwwwww
        wWwWwWwwwwWwWwWw
        wWwWwWwwwwWwWwWw
      `,
    },
    {
      key: 'cocoa',
      name: msg`Hot chocolate`,
      grid: `
        ....*...*.....
        ...*...*......
        ...*...*......
        ....*...*.....
        ..............
        .wwwwwwwww....
        wnnwwnnpnnw...
        rwwwwwwwwwrrr.
        rhrrrrrrrrrrrr
        rhrwwrwwrrr..r
        rhrwwwwwrrr..r
        rrrrwwwrrrr.rr
        rrrrrwrrrrrrr.
        rrrrrrrrrrr...
        .rrrrrrrrr....
      `,
    },
  ],
};
