import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const PIRATES: IconPack = {
  id: 'pirates',
  name: msg`Pirates`,
  backgroundColor: 0x48c6cf,
  icons: [
    {
      key: 'pirate_ship',
      name: msg`Pirate ship`,
      grid: `
        .......nrrr.....
        .......nrr......
        ....DDDDDDD.....
        ...dddwwwddd....
        ...ddwkwkwdd.f..
        ...dddwwwddd.ff.
        ...dddwdwddd.fff
        ....DDDDDDD..fff
        aaa....n........
        ayaa...n....aaaa
        aaaaaaaaaaaaaaa.
        .nnknnnknnnknn..
        .nnnnnnnnnnnnn..
        ..wwnnnwwnnnww..
        bbbbbwbbbbwbbbbb
      `,
    },
    {
      key: 'captain',
      name: msg`Captain`,
      grid: `
        .....dddddd.....
        ....dddwwddd....
        dd.ddddwwdddd.dd
        ddddddwddwdddddd
        .yyyyyyyyyyyyyy.
        ..rrrrrrrrrrrr..
        ..eeeeekeeeeeerr
        ..eeekeekkkkke.r
        .eeeekeeekkkeee.
        .yeeeeeEEekeeee.
        .yneeooooooeen..
        ..oooowwkwoooo..
        ...oooooooooo...
        ....oooooooo....
        ......oooo......
      `,
    },
    {
      key: 'parrot',
      name: msg`Parrot`,
      grid: `
        ....rrrr.....
        ...rrrrrr....
        .ffwwwrrrr...
        fffwkwrrrr...
        ffDwwrrrrr...
        f.DDrrrrrrr..
        ...rrrryyyrr.
        ...rrrryyyyr.
        ...rrrrggggg.
        ....rrrrbbbb.
        .....rrrbbbbb
        .....y.yrrbbb
        .aaaayayaarba
        ..........rbb
        ...........rb
        ............r
      `,
    },
    {
      key: 'anchor',
      name: msg`Anchor`,
      grid: `
        ......wwww......
        .....ws..sw.....
        .....ss..ss.....
        ......ssss......
        ...aaaaaaaaaa...
        ...AAAAAAAAAA...
        .......ss.......
        .......ss.......
        .w.....ss.....w.
        www....ss....www
        wsss...ss...sssw
        .ss....ss....ss.
        .sss..ssss..sss.
        ..ssssssssssss..
        ....ssssssss....
        .......ss.......
      `,
    },
    {
      key: 'treasure_map',
      name: msg`Treasure map`,
      grid: `
        fffff.ffffFFF.ff
        fffffFFFFfffffff
        fCCfffffffrffrff
        ffffffgffffrrfff
        .ffffgggfffrrfff
        fffffgggffrffrff
        ffffffnffffffff.
        ffffffffffnfffff
        fffnfnfffffffAff
        fffffffnfnffAAAf
        fnffffffffffffff
        fffffCCfffCCffff
        ff.ffffffffff.ff
      `,
    },
    {
      key: 'cannon',
      name: msg`Cannon`,
      grid: `
        .............SS.
        .y........dddSSS
        yoy....dddSsdSSk
        .f..dddSssdddSSk
        ..fddSsddddddSSS
        ..ddSddddddDD.SS
        dddddddaaDD.....
        dddddaaAAaa.....
        ..dddaA..Aa.....
        ...naA.yy.Aa....
        .nnnaA.yy.Aa....
        nnn..aA..Aa.....
        nn...aaAAaa..dS.
        .......aa....dd.
      `,
    },
    {
      key: 'ship_wheel',
      name: msg`Ship’s wheel`,
      grid: `
        .......a.......
        .......a.......
        ..a..aaaaa..a..
        ...aannnnnaa...
        ...an..a..na...
        ..an.a.a.a.na..
        ..an..yyy..na..
        aaanaayfyaanaaa
        ..an..yyy..na..
        ..an.a.a.a.na..
        ...an..a..na...
        ...aannnnnaa...
        ..a..aaaaa..a..
        .......a.......
        .......a.......
      `,
    },
    {
      key: 'skull',
      name: msg`Skull`,
      grid: `
        .....rrrrrr.....
        .f..rrwrrwrr..f.
        fffrwrrrrrrwrfff
        .ffRRRRRRRRRRff.
        ...wwwwwwwwww...
        ...wkkwwwwkkw...
        ...wkkkwwkkkw...
        ...wkkwwwwkkw...
        ...wwwwkkwwww...
        ....WwwwwwwW....
        ...f.wkwwkw.f...
        .fff.wwwwww.fff.
        fff..........fff
        .ff..........ff.
      `,
    },
  ],
};
