import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const MUSIC: IconPack = {
  id: 'music',
  name: msg`Music`,
  backgroundColor: 0xf07fa0,
  icons: [
    {
      key: 'guitar',
      name: msg`Guitar`,
      grid: `
        .............aaa
        ............waaa
        ............aaa.
        ...........naw..
        .......r..na....
        ......rr.na.....
        .....rhrna......
        ..rrrrwnar.r....
        .rhhrwdwwrrr....
        rhrrwwwdwrr.....
        rhrwdwwwrr......
        rrsrwdwrr.......
        rrrsrwrrr.......
        rrrrsryrr.......
        .rrrrrrr........
        ..rrrrr.........
      `,
    },
    {
      key: 'headphones',
      name: msg`Headphones`,
      grid: `
        .....dddddd.....
        ...ddSSSSSSdd...
        ..ddd......ddd..
        .dd..........dd.
        .dd..........dd.
        .s............s.
        .s.ww......ww.s.
        .ttww......wwtt.
        tctww......wwtct
        tctww......wwtct
        tttww......wwttt
        tttww......wwttt
        .ttww......wwtt.
        ...ww......ww...
      `,
    },
    {
      key: 'notes',
      name: msg`Music notes`,
      grid: `
        .........bbbbb
        ....bbbbbCCCbb
        ....bCCCCbbbbb
        ....bbbbb...bb
        ....bb......bb
        ....bb......bb
        ....bb......bb
        ....bb......bb
        ....bb...bbbbb
        .bbbbb..bCCbbb
        bCCbbb..bCbbbb
        bCbbbb..bbbbbb
        bbbbbb...bbbb.
        .bbbb.........
      `,
    },
    {
      key: 'drum',
      name: msg`Drum`,
      grid: `
        aa............aa
        .aaa........aaa.
        ...aaf....faa...
        .....f....f.....
        ...wwwwwwwwww...
        .wwwwwwwwwwwwww.
        .ywwwwwwwwwwwwy.
        .yyyywwwwwwyyyy.
        .bbyyyyyyyyyybb.
        .bwbbbbwwbbbbwb.
        .bbwbbwbbwbbwbb.
        .bbbwwbbbbwwbbb.
        .yybbbbbbbbbbyy.
        ..yyyyyyyyyyyy..
      `,
    },
    {
      key: 'piano',
      name: msg`Piano`,
      grid: `
        .dddddddddddddd.
        ddrdydddttttdSdd
        dddddddddddddddd
        DRRRRRRRRRRRRRRD
        dwkkwkkwWwkkwkkd
        dwkkwkkwWwkkwkkd
        dwkkwkkwWwkkwkkd
        dwwSwwSwSwwSwwSd
        dwwSwwSwSwwSwwSd
        dwwSwwSwSwwSwwSd
        dddddddddddddddd
      `,
    },
    {
      key: 'trumpet',
      name: msg`Trumpet`,
      grid: `
        ..............yy
        ....w.w.w....yfy
        ....y.y.y...yyfy
        s...y.y.y.yyyyfy
        syyyyyyyyyffffyy
        s.YYyYyYyYYyyyyy
        ..y.y.y.y.y.yyyy
        ..y.y.y.y.y..yyy
        ..yyyyyyyyy...yy
      `,
    },
    {
      key: 'microphone',
      name: msg`Microphone`,
      grid: `
        ...wwww...
        ..wwssww..
        ..SSssSS..
        ..wssssw..
        ..SSssSS..
        d.wssssw.d
        d.yyyyyy.d
        d.ssssss.d
        dd.ssss.dd
        .dd....dd.
        ..dddddd..
        ....dd....
        ....dd....
        .dSSSSSSd.
        .dddddddd.
      `,
    },
    {
      key: 'cassette',
      name: msg`Cassette`,
      grid: `
        .dddddddddddddd.
        dsddddddddddddsd
        ddffffffffffffdd
        ddffSSSSSSSSffdd
        ddoooooooooooodd
        ddowwDDDDDDwwodd
        ddrwkDnnnnDkwrdd
        ddrrrrrrrrrrrrdd
        dddddddddddddddd
        ddddSSSSSSSSdddd
        dsdSSkSSSSkSSdsd
      `,
    },
  ],
};
