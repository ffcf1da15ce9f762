import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const ROBOTS: IconPack = {
  id: 'robots',
  name: msg`Robots`,
  backgroundColor: 0xf59e6b,
  icons: [
    {
      key: 'robot',
      name: msg`Robot`,
      grid: `
        .......rr.......
        .......rr.......
        .......SS.......
        ...wwwwwwwwww...
        ..wssssssssssw..
        ..sDDDDDDDDDDs..
        rrsDccDDDDccDsrr
        rrsDccDDDDccDsrr
        rrsDDDDDDDDDDsrr
        ..ssssssssssss..
        ..sswkwkkwkwss..
        ..ssssssssssss..
        ......dddd......
        ..bbbbbbbbbbbb..
        .bbCbbbyybbbCbb.
      `,
    },
    {
      key: 'rover',
      name: msg({ message: 'Rover', comment: 'A robot on wheels' }),
      grid: `
        .........wwwww..
        ..r......wkcwk..
        ..s......wwwww..
        ..s........S....
        ..s........S....
        bCbCbCb....S....
        ...S.......S....
        .wwwwwwwwwwwwww.
        .wwyyywwwdwdwww.
        .wwwwwwwwwwwwww.
        ..S....SS....S..
        .dd....dd....dd.
        dssd..dssd..dssd
        dssd..dssd..dssd
        .dd....dd....dd.
      `,
    },
    {
      key: 'drone',
      name: msg`Drone`,
      grid: `
        wwsww......wwsww
        ..d..........d..
        .ddd..tttt..ddd.
        .tttttccccttttt.
        ..tttttttttttt..
        .....tttttt.....
        ....SddddddS....
        ...S.dBccBd.S...
        ...S.dBBBBd.S...
        ...S..dddd..S...
        ..SSS......SSS..
      `,
    },
    {
      key: 'robot_arm',
      name: msg`Robot arm`,
      grid: `
        ....ddd.........
        ...ddsddyyyyd...
        ...ddddyyyyydd..
        ...yydd....ssss.
        ..yyyy....ss..ss
        ..yfy.....s....s
        .yyfy.....ss..ss
        .yyyy...........
        .ddd............
        ddsdd......bbbb.
        .dddy......bCbb.
        .yyyyy.....bbbb.
        ykykykyk...bbbb.
        dddddddd........
      `,
    },
    {
      key: 'robot_dog',
      name: msg`Robot dog`,
      grid: `
        ...bb..........
        ..wbbw.........
        .wwwbbw.......r
        .wkcwww.......S
        kwwwwww......S.
        wwwwwww......S.
        .SSSrrrwwwwwww.
        ....wwwwwwwwwww
        ....wwwbbbbwwww
        ....wwwbybbwwww
        ....wwwwwwwwwww
        ....dd.S...S.dd
        ....ss.S...S.ss
        ...bbb......bbb
      `,
    },
    {
      key: 'gear',
      name: msg({ message: 'Gear', comment: 'A cogwheel' }),
      grid: `
        ......wwww......
        ..ww..wssw..ww..
        .wwswwsssswwsww.
        .wssssssssssssw.
        ..ssssSSSSssss..
        ..sssS....Ssss..
        wwssS......Sssww
        wsssS......Ssssw
        ssssS......Sssss
        ..sssw....wsss..
        ..sssswwwwssss..
        .wssssssssssssw.
        .ssssssssssssss.
        ..ss..ssss..ss..
        ......ssss......
      `,
    },
    {
      key: 'walker',
      name: msg`Walking robot`,
      grid: `
        .....gggggg.....
        ....glcccclg....
        dd.glcccccclg.dd
        ddgggCCCCCCgggdd
        SSdggggggggggdSS
        SS.gggyyyyggg.SS
        rr..GGGGGGGG..rr
        ....dd.dd.dd....
        ...gg......gg...
        ..ggg......ggg..
        ..dd........dd..
        ...gg......gg...
        ...gg......gg...
        .ddddd....ddddd.
      `,
    },
    {
      key: 'hover_bot',
      name: msg`Flying robot`,
      grid: `
        .....vvvvvv.....
        ....vuuvvuuv....
        ...vuvwwwwvuv...
        ...vvwwkkwwvv...
        ...vvwkcckwvv...
        s..vvwwkkwwvv..s
        s.svvvwwwwvvvs.s
        .ssvvvvvvvvvvss.
        ....vvvvvvvv....
        .....dddddd.....
        ......CccC......
        ......CwwC......
        .......CC.......
      `,
    },
  ],
};
