import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const CASTLE: IconPack = {
  id: 'castle',
  name: msg`Castle`,
  backgroundColor: 0x7fcf9a,
  icons: [
    {
      key: 'castle',
      name: msg`Castle`,
      grid: `
        .......rr.......
        ......rrrr......
        ..r..rrrrrr..r..
        .rrr..wwww..rrr.
        rrrrr.wDDw.rrrrr
        .www..wwww..www.
        .wDw..wwww..wDw.
        .wDWw.wwww.wWDw.
        .wwWwwwwwwwwWww.
        .wwWwswwwwswWww.
        .swWwwwnnwwwWws.
        .wwWwwnnnnwwWww.
        .wDWswnnnnwsWDw.
        .wwWwwnnnnwwWww.
        .wsWwwnnnnwwWsw.
      `,
    },
    {
      key: 'dragon',
      name: msg`Dragon`,
      grid: `
        ..f..f..........
        ..rrrr.....R....
        .rrrrrr...RRo...
        rrrkrrr..RRooR..
        rrrrrrr.RRoooRo.
        w.wrrrr.RooRooRo
        .rrrrr..RooRooRo
        ...yrrr.Roo.o..o
        ...yyrrrRr......
        ..ryyrrrrrr...rr
        ...yyrrrrrrr..rr
        ...yyyrrrrrrr.r.
        ....yyrRrrrrrrr.
        ....rr.Rrrr.rr..
        ...frr.frrr.....
      `,
    },
    {
      key: 'banner',
      name: msg({ message: 'Banner', comment: 'A hanging flag' }),
      grid: `
        .......yy.......
        yaaaaaaaaaaaaaay
        ..bb..bbbb..bb..
        ..bbbbbbbbbbbb..
        ..bybbbbbbbbyb..
        ..bybbbyybbbyb..
        ..bybybyybybyb..
        ..bybyyyyyybyb..
        ..bybyyrryybyb..
        ..bybbbbbbbbyb..
        ..bybbbbbbbbyb..
        ..bybbbbbbbbyb..
        ..bybbb..bbbyb..
        ..bbbb....bbbb..
        ..bbb......bbb..
      `,
    },
    {
      key: 'tower',
      name: msg`Tower`,
      grid: `
        .....nrrrr..
        .....nrrrrrr
        .....n......
        ww.wwww.ss..
        wwswwsssss..
        wsssssssSs..
        .SSSSSSSS...
        .wsssssSs...
        .wssyysSs...
        .wSsyYsSs...
        .wsssssSs...
        .wssssSSs...
        .wssnnsSs...
        .Ssnnnnss...
        wssnnnnsSs..
      `,
    },
    {
      key: 'throne',
      name: msg`Throne`,
      grid: `
        ..y...yy...y..
        ..y..yccy..y..
        ..yyyyyyyyyy..
        ..yyrrrrrryy..
        ..yrhrrrrhry..
        ..yrrrRRrrry..
        ..yrRrrrrRry..
        ..yrrrRRrrry..
        yyyrrrrrrrryyy
        yfyRRRRRRRRyfy
        .yhhhhhhhhhhy.
        .yrrrrrrrrrry.
        .yyyyyyyyyyyy.
        .yY........Yy.
        yyy........yyy
      `,
    },
    {
      key: 'gate',
      name: msg`Castle gate`,
      grid: `
        ww..ww....ww..ww
        ws..ws....sw..sw
        wssswsssssswsssw
        sSSssssssssssSSs
        sssssSwwwwSsssss
        ssSswwwwwwwwsSss
        sssswkAkkAkwssss
        SSswAkAkkAkAwsSS
        sswAAAAAAAAAAwss
        sSwkAkAkkAkAkwSs
        sswAAAAAAAAAAwss
        sswkAkAkkAkAkwss
        SSwkkkkkkkkkkwSS
        sswkkDDDDDDkkwss
      `,
    },
    {
      key: 'catapult',
      name: msg`Catapult`,
      grid: `
        .sss............
        swsss...........
        sssSs...........
        nsSSn...........
        .nnaa....aa.....
        ....aa..aaaa....
        .....aa.anna....
        ......aaa..aa...
        .......aa..aa...
        ......aaaa..aa..
        .aaaaaaaaaaaaaaa
        .AAdddAAAAAdddAA
        ..ddydd...ddydd.
        ..ddddd...ddddd.
        ...ddd.....ddd..
      `,
    },
    {
      key: 'horse',
      name: msg`Horse`,
      grid: `
        ......a.a......
        .....aaNaNN....
        ....aaaaaNNN...
        ...afaaaaaNNN..
        ..afakaaaaaNNN.
        .aafaaaraaaNNN.
        aaraaaaraaaaNNN
        NaarrrraaaaaNN.
        aaaraAAaaaaaaNN
        .aar..AaaaaaaNN
        ......aaaaaaaaN
        .....yyyyyyyyy.
        ....bbbwbbbwbbb
        ....bbwwwbwwwbb
        ....bbbwbbbwbbb
      `,
    },
  ],
};
