import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const SPACE: IconPack = {
  id: 'space',
  name: msg`Outer space`,
  backgroundColor: 0x35418f,
  icons: [
    {
      key: 'rocket',
      name: msg`Rocket`,
      grid: `
        .....rr.....
        ....rrrr....
        ...rhrrhr...
        ...wwwwww...
        ..wwwSSwww..
        ..wwSccSww..
        ..wwSCCSww..
        ..wwwSSwww..
        ..wwwwwwww..
        .rwwwrrwwwr.
        rrwwwrrwwwrr
        rrrSSrrSSrrr
        rr.oyyyyo.rr
        r..oyffyo..r
        ....oyyo....
        .....oo.....
      `,
    },
    {
      key: 'planet',
      name: msg`Planet`,
      grid: `
        ......oooo......
        ....oyyooooo....
        ...oyyooooooo.ff
        ...yyyyyyyYYYf.f
        ..oooooooooOOO.f
        ..oooooooooOOff.
        ..yyyyyyyYYffO..
        .fooooooofffOO..
        f.oooofffFOOOO..
        f..ffffFOOOOO...
        fffFOOOOOOOOO...
        ....OOOOOOOO....
        ......OOOO......
      `,
    },
    {
      key: 'astronaut',
      name: msg`Astronaut`,
      grid: `
        .....wwwwww.....
        ...wwwwwwwwww...
        ..wwwwwwwwwwww..
        ..wwBBBBBBBBww..
        .swBbccbbbbBBws.
        sswBbcbbbbBBBwss
        sswBbbbbbBBBBwss
        .swBbbbBBBBvBws.
        ..wwBBBBBvvBww..
        ...wwwwwwwwww...
        ....SSSSSSSS....
        ..wwwwwwwwwwww..
        .oowwsssssswwoo.
        .wwWwsrsysswWww.
        .wwWwsssssswWww.
      `,
    },
    {
      key: 'flying_saucer',
      name: msg`Flying saucer`,
      grid: `
        ......cccc......
        .....cwccwc.....
        ....cwllllwc....
        ....cckllkcc....
        ..wwssssssssww..
        .wssssssssssssw.
        ssyssrssssrssyss
        .SSSSSSSSSSSSSS.
        ....dddddddd....
        ................
        .....%%**%%.....
        ....%%****%%....
        ....%%****%%....
        ...%%******%%...
        ...%%%****%%%...
      `,
    },
    {
      key: 'alien',
      name: msg`Alien`,
      grid: `
        .yy........yy.
        .yy........yy.
        ...l......l...
        ...llllllll...
        .llllllllllll.
        llfllllllllfll
        llllllllllllll
        lkkkllllllkkkl
        lkwkkllllkkwkl
        llkkkllllkkkll
        .llkkllllkkll.
        ..llllllllll..
        ...lllGGlll...
        ....llllll....
        ...vvvvvvvv...
      `,
    },
    {
      key: 'moon',
      name: msg`Moon`,
      grid: `
        .....ffff......
        ...fffff.......
        ..fffff.....y..
        .ffFff.....yfy.
        .fffff......y..
        fffff..........
        fffff..........
        ffFFff.........
        ffFFff........f
        fffffff......ff
        .ffffffff..ffff
        .ffffFfffffffff
        ..fffffffFFfff.
        ...ffffffffff..
        .....ffffff....
      `,
    },
    {
      key: 'comet',
      name: msg`Comet`,
      grid: `
        ...........r...r
        .........rr...r.
        .......rrr..rr..
        .....rrror.rrr..
        ...rrroooorrr..r
        ..rroooyooor..r.
        .rrooyyyyoorrr..
        .rooyffyyooorr..
        rooysssfyyoor...
        roysswssfyorr...
        roysssSsyyor....
        roysSsssyorr....
        .roysssyorr.....
        ..rooooorr......
        ...rrrrr........
      `,
    },
    {
      key: 'satellite',
      name: msg`Satellite`,
      grid: `
        .......rr.......
        ....w..ss..w....
        ....ww.ss.ww....
        .....wwwwww.....
        .......SS.......
        bCbC..yyyy..CbCb
        CbCb.yfyyfy.bCbC
        bCbC.yfyyfy.CbCb
        CbCbsyyddyysbCbC
        bCbCsyyddyysCbCb
        CbCb.yyyyyy.bCbC
        bCbC.YYYYYY.CbCb
        CbCb..ssss..bCbC
      `,
    },
  ],
};
