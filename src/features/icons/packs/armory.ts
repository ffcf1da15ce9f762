import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const ARMORY: IconPack = {
  id: 'armory',
  name: msg`Armory`,
  backgroundColor: 0xe8806f,
  icons: [
    {
      key: 'shield',
      name: msg`Shield`,
      grid: `
        yy....yy....yy
        yyyyyyyyyyyyyy
        yybbbbbwwwwwyy
        yybCCbbwwwwWyy
        yybCbbbwwwwWyy
        yybbbbbwwwwWyy
        yybbbbyywwwWyy
        yywwwwyybbbByy
        yywwwwwbbbbByy
        .yywwwwbbbByy.
        .yywwwwbbbByy.
        ..yywwwbbByy..
        ...yywwbByy...
        ....yyyyyy....
        ......yy......
      `,
    },
    {
      key: 'helmet',
      name: msg`Helmet`,
      grid: `
        ......bbbbb...
        .....bCCbbbbb.
        .....bb...bbbb
        ...wwssss...bb
        .wwwsssssss..b
        .wwssssssss...
        wwssssssssSs..
        yyyyyyyyyyyy..
        skkkkyykkkks..
        sskkkyykkkSs..
        wssssyysssSs..
        wsDsDyyDsDSs..
        ssDsDyyDsDSs..
        .ssssyyssSs...
        SSSSSSSSSSSS..
      `,
    },
    {
      key: 'battle_axe',
      name: msg`Battle axe`,
      grid: `
        .......yy.......
        ..ww...aa...ww..
        .wws...aa...sww.
        wwsss..aa..sssww
        wsssssSddSsssssw
        wsssssSyySsssssw
        wsssssSddSsssssw
        wwsss..aa..sssww
        .wws...aa...sww.
        ..ww...aa...ww..
        .......aa.......
        .......NN.......
        .......nn.......
        .......NN.......
        .......nn.......
        ......yyyy......
      `,
    },
    {
      key: 'bow',
      name: msg`Bow and arrow`,
      grid: `
        ...aaa.........
        ...f.aaa.......
        ...f...aa......
        ...f....aa.....
        ...f.....aa....
        ...f.....aa.w..
        bb.f.....nn.ww.
        .bbFFFFFFnnFwww
        bb.f.....nn.ss.
        ...f.....aa.s..
        ...f.....aa....
        ...f....aa.....
        ...f...aa......
        ...f.aaa.......
        ...aaa.........
      `,
    },
    {
      key: 'armor',
      name: msg`Armor`,
      grid: `
        ..wwwy....ywww..
        .wwssyy..yyssww.
        wwsssSyyyySsssww
        wssssSwwwwSssssw
        yyyySwwsswwSyyyy
        .ddSwwsssswwSdd.
        .dd.wssbbssw.dd.
        .dd.wsbCCbsw.dd.
        ....sssbbsss....
        ....SssssssS....
        ....nnnyynnn....
        ...wsSsyysSsw...
        ...wsSssssSsw...
        ...yyyyyyyyyy...
      `,
    },
    {
      key: 'crossed_swords',
      name: msg`Crossed swords`,
      grid: `
        www..........www
        wwss........wwss
        wsSss......wwsss
        .ssSss....wwsss.
        ..ssSss..wwsss..
        ...ssSsswwsss...
        ....ssSwwsss....
        .....swwsssS....
        .yy..wwsssSs.yy.
        ..yywwsssSssyy..
        ...yyss..ssyy...
        ...nyy....yyn...
        ..nnnyy..yynnn..
        ynnn..y..y..nnny
        yyn..........nyy
        yyy..........yyy
      `,
    },
    {
      key: 'mace',
      name: msg`Spiked mace`,
      grid: `
        ..........w.....
        ......w..dsd..w.
        .......ddddddd..
        .......dSsdddd..
        ......ddssddddd.
        .....wsdddwddDsw
        ......ddddddDDd.
        .......ddddDDd..
        .......adDDDdd..
        ......aan.dsd.w.
        .....aan...w....
        ....aan.........
        ...NNn..........
        ..nnN...........
        yyNN............
        yy..............
      `,
    },
    {
      key: 'anvil',
      name: msg`Anvil`,
      grid: `
        .........+......
        ....+....+....+.
        .....+.......+..
        ................
        .......oyffo....
        .....wwoooooww..
        wwwwwsssssssssss
        .ssssSSSSSSSSSSS
        ...SSSSSSSSSSd..
        ......dSSSdd....
        ......dSSSdd....
        .....dSSSSSdd...
        ...ssSSSSSSSSSd.
        ...SSSd....SSdd.
      `,
    },
  ],
};
