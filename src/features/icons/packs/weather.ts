import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const WEATHER: IconPack = {
  id: 'weather',
  name: msg`Weather`,
  backgroundColor: 0x69bdf2,
  icons: [
    {
      key: 'sun',
      name: msg`Sun`,
      grid: `
        .......o.......
        ..o...ooo...o..
        ..ooooooooooo..
        ..oooyyyyyooo..
        ..ooyffyffyoo..
        ..oyfyyyyyfyo..
        .ooyykyyykyyoo.
        oooyykyyykyyooo
        .ooyhyyyyyhyoo.
        ..oyyyOyOyyyo..
        ..ooyyyOyyyoo..
        ..oooyyyyyooo..
        ..ooooooooooo..
        ..o...ooo...o..
        .......o.......
      `,
    },
    {
      key: 'rainbow',
      name: msg`Rainbow`,
      grid: `
        .....rrrrrr.....
        ...rroooooorr...
        ..rooyyyyyyoor..
        .rooyggggggyoor.
        .royggbbbbggyor.
        roygbb....bbgyor
        roygb......bgyor
        roygb......bgyor
        .wwwb......bwww.
        wwwwww....wwwwww
        wwwwwww..wwwwwww
        .wwwww....wwwww.
      `,
    },
    {
      key: 'thunderstorm',
      name: msg`Thunderstorm`,
      grid: `
        ......ssss......
        .....swwsss.....
        ..ssswsssssss...
        .sswsssssssssss.
        ssssssssssssSsss
        sSsssssyyyySSsss
        .sSSSSyffySSSSs.
        .....yffy.......
        ..~..yyyyyy...~.
        .~......yy...~..
        .......yy.......
        ..~....y....~...
        .~.........~....
      `,
    },
    {
      key: 'rain',
      name: msg`Rain`,
      grid: `
        .......wwww.....
        ...ww.wwwwww....
        ..wwwwwwwwwww...
        .wwwwwwwwwwwwww.
        wwwwwkwwwwkwwwww
        wwwwpkwwwwkpwwww
        wwwwwwwSSwwwwwww
        .wwwwwwwwwwwwww.
        ................
        ...~....~....~..
        ..~~...~~...~~..
        ..~~...~~...~~..
        .....~....~.....
        ....~~...~~.....
        ....~~...~~.....
      `,
    },
    {
      key: 'umbrella',
      name: msg`Umbrella`,
      grid: `
        .......s.......
        .....rryrr.....
        ...rrryyyrrr...
        ..rhrryfyrrrr..
        .rhrryyfyyrrrr.
        .rrrryyyyyrrrr.
        rrrrryyyyyrrrrr
        rr.rryy.yyrr.rr
        .......s.......
        .......s.......
        .......s.......
        .......n.......
        ....n..n.......
        ....n..n.......
        .....nn........
      `,
    },
    {
      key: 'tornado',
      name: msg`Tornado`,
      grid: `
        ..wwwwwwwwwwww..
        wwwsssssssssswww
        .wwwwwwwwwwwwww.
        ..SSsssssssSS...
        ...wwwwwwwwwww..
        g...SSsssssSS...
        .....wwwwwwww...
        ......SsssS...n.
        .....wwwwww.....
        ....SsssS.......
        ....wwww...g....
        .....Sss........
        ......ww........
        ....FFFwFF......
      `,
    },
    {
      key: 'thermometer',
      name: msg`Thermometer`,
      grid: `
        ...www.....+..
        ..wwwww..+.+.+
        ..wwWww...+++.
        ..wwWSS.++++++
        ..wwrww...+++.
        ..wwrSS..+.+.+
        ..wwrww....+..
        ..wwrSS.......
        ..wwrww.......
        .wwrrrww......
        wwrhrrrww.....
        wwrrrrrww.....
        wwrrrrRww.....
        .wwrRRww......
        ..wwwww.......
      `,
    },
    {
      key: 'kite',
      name: msg`Kite`,
      grid: `
        .......rrrrrrrrn
        .......rhrrrrrny
        ......brrrrrrnyy
        ......bbrrrrnyyy
        ......bbbrrnyyyy
        ......bbbbnyyyyy
        .....bbbbnggyyyy
        .....bbbnggggyyy
        .....bbngggggg..
        .....bnggggg....
        .....nggg.......
        ..p.w...........
        ..pp............
        .w.pp...........
        w...............
      `,
    },
  ],
};
