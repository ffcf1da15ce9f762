import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const OCEAN: IconPack = {
  id: 'ocean',
  name: msg`Ocean`,
  backgroundColor: 0x3f9fe0,
  icons: [
    {
      key: 'octopus',
      name: msg`Octopus`,
      grid: `
        .....PPPPPP.....
        ...PPppPPppPP...
        ..PPpPPPPPPpPP..
        ..PpPPPPPPPPpP..
        ..PPPPPPPPPPPP..
        ..PPwkPPPPkwPP..
        ..PPkkPPPPkkPP..
        ..PpPPPRRPPPpP..
        P..PPPPPPPPPP..P
        PPPPPPPPPPPPPPPP
        .PPPPPPPPPPPPPP.
        ...PP.PPPP.PP...
        P.PPP.PPPP.PPP.P
        PPPP..PPPP..PPPP
        .....PP..PP.....
      `,
    },
    {
      key: 'clownfish',
      name: msg`Clownfish`,
      grid: `
        ......DDD.......
        .....ooooD......
        ....owwooooww...
        DD.oowwoooowwo..
        Doo.owwoooowwoo.
        Dowoowwoooowwoko
        Dowoowwoooowwoko
        DoooowwODoowwooo
        Doo.owwOODowwoR.
        DD..owwoooowwo..
        ......oooooo....
        ......DD..D.....
      `,
    },
    {
      key: 'whale',
      name: msg`Whale`,
      grid: `
        .**...**........
        *..*.*..*.......
        ....*...........
        ....*......ss.ss
        ...........sssss
        ..sssssss...sss.
        .swwssssss...ss.
        sswssssssss..ss.
        sssssssssssssss.
        ssskssssssssssss
        ssssspsssssssss.
        wkkkwwwsSSssss..
        .wwwwwwwSSSss...
        ..wwwwwwwSS.....
      `,
    },
    {
      key: 'crab',
      name: msg`Crab`,
      grid: `
        .rr..........rr.
        rr..r......r..rr
        rr.rr......rr.rr
        rrrr........rrrr
        .rr..ww..ww..rr.
        .r...wk..kw...r.
        .rr.rrrrrrrr.rr.
        ..rrhhrrrrhhrr..
        ...rhrRrrRrhr...
        .rrrrrrRRrrrrrr.
        r..rrrrrrrrrr..r
        ..r.rrrrrrrr.r..
        .r...r....r...r.
      `,
    },
    {
      key: 'jellyfish',
      name: msg`Jellyfish`,
      grid: `
        ....uuuuuu....
        ..uuwwuuuuuu..
        .uuwuuuuuuuuu.
        .uwuuuuuuuuuu.
        uuuukuuuukuuuu
        uuupkuuuukpuuu
        uuuuuuVVuuuuuu
        .vvvvvvvvvvvv.
        ..p..pp..p..p.
        ..p...pp.p..p.
        .p....pp..p..p
        .p...pp...p..p
        ..p..pp..p..p.
        ..p...p..p....
      `,
    },
    {
      key: 'seahorse',
      name: msg`Seahorse`,
      grid: `
        .....o.o...
        ....yyyyo..
        ...yyyyyyo.
        yyyyykyyy..
        yyyyyyyyyo.
        .....yyyy..
        ....ffyyyo.
        ...fFfyyy.t
        ...fffyyytt
        ...fFfyyytt
        ....ffyyy.t
        .....fyyy..
        ..yy..yyy..
        ..y...yy...
        ..yyyyyy...
        ...yyyy....
      `,
    },
    {
      key: 'pearl',
      name: msg`Pearl`,
      grid: `
        .....ppPPpp.....
        ..ppPppPPppPpp..
        .pppPppPPppPppp.
        pPppPppPPppPppPp
        ppPppPpPPpPppPpp
        pppPpPwwwwPpPppp
        .pppPwwwwwwPppp.
        ..ppPwwwwwwPpp..
        .PPPPWwwwwWPPPP.
        pRRRRRWWWWRRRRRp
        pppppppppppppppp
        .pPppPppppPppPp.
        ...ppPppppPpp...
      `,
    },
    {
      key: 'shark',
      name: msg`Shark`,
      grid: `
        .......SS.......
        ......SSSS......
        ......SSSS......
        ....SSSSSSSS....
        ...SSssssssSS...
        ..SSssssssssSS..
        ..SksssssssskS..
        ..SkswwwwwwskS..
        ..swwwwwwwwwws..
        .SwwRwRwwRwRwwS.
        SSwRRRRRRRRRRwSS
        SSwRRRPPPPRRRwSS
        S.wwRwRwwRwRww.S
        ...wwwwwwwwww...
      `,
    },
  ],
};
