import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const MONSTERS: IconPack = {
  id: 'monsters',
  name: msg`Monsters`,
  backgroundColor: 0x6d55a8,
  icons: [
    {
      key: 'ghost',
      name: msg`Ghost`,
      grid: `
        .....wwwwww.....
        ...wwwwwwwwww...
        ..wwwwwwwwwwww..
        ..wwwwwwwwwwww..
        ..wwkkwwwwkkww..
        ..wwkkwwwwkkww..
        w.wpwwwwwwwwpw.w
        wwwwwwwkkwwwwwww
        wwwwwwwkkwwwwwww
        .wwwwwwPPwwwwww.
        ..wwwwwwwwwwww..
        ..wwwwwwwwwwww..
        ..wwwwwwwwwwww..
        ..ww.ww..ww.ww..
      `,
    },
    {
      key: 'pumpkin',
      name: msg`Pumpkin`,
      grid: `
        ........gg.....
        .......gg......
        ..oooOoGGoOoo..
        .oyyoOooooOooo.
        oyoooOooooOoooo
        ooookoooookoooo
        oookkkoookkkooo
        oooyyyoooyyyoOo
        oOoooookoooooOo
        oOokoooooookoOo
        oOokkokkkokkoOo
        ooOykkkkkkkyOoo
        .oooyykokyyooo.
        ..oooOoooOooo..
      `,
    },
    {
      key: 'cyclops',
      name: msg`Cyclops`,
      grid: `
        .f............f.
        .ff..........ff.
        .fff.tttttt.fff.
        ..fttttttttttf..
        ..tttwwwwwwttt..
        .tttwwwkkwwwttt.
        .tttwwkkkkwwttt.
        .ttttwwwwwwtttt.
        tttttttttttttttt
        tttkwkkkkkkwkttt
        tttkkkPPPPkkkttt
        t.tttttttttttt.t
        ..tttttttttttt..
        ...ttt....ttt...
        ..yyyy....yyyy..
      `,
    },
    {
      key: 'slime',
      name: msg`Slime`,
      grid: `
        ..www.....www...
        .wwkkw...wkkww..
        .wwkkw...wkkww..
        ..www.....www...
        ...ll.....ll....
        ...lllllllll....
        ..lfflllllllll..
        .llflllllllllll.
        .lllGwGGGwGllLl.
        .lllGGGGGGGllLl.
        .llllGPPPGlllLl.
        llllllllllllLLll
        llLllLLLllLLLlll
        .ll.llll..lll.l.
      `,
    },
    {
      key: 'bat',
      name: msg`Vampire bat`,
      grid: `
        .....d....d.....
        .d...dd..dd...d.
        dPd..dddddd..dPd
        dPPddddddddddPPd
        dPPPdyyddyydPPPd
        dPPPdykddkydPPPd
        dPdPddddddddPdPd
        dPdPddwkkwddPdPd
        d.d.dddddddd.d.d
        .....dddddd.....
        ......d..d......
      `,
    },
    {
      key: 'spider',
      name: msg`Spider`,
      grid: `
        ..SS........SS..
        .S..S.dddd.S..S.
        .S..ddSSSSdd..S.
        ...ddSddddSdd...
        .SSddddddddddSS.
        S..dwwwddwwwd..S
        S..dwkkddkkwd..S
        ..SdwkkddkkwdS..
        .S.dddddddddd.S.
        .S..ddwddwdd..S.
        .S.S.dwddwd.S.S.
        ...S........S...
        ...S........S...
      `,
    },
    {
      key: 'mummy',
      name: msg({ message: 'Mummy', comment: 'A monster in bandages' }),
      grid: `
        ...ffffff....
        .ffffffFFff..
        fffFFFFfffff.
        FFFfffffffff.
        ffffffFFFFFF.
        fDDDDDDDffff.
        fDyyDDDDyyDf.
        ffffDDDDykDf.
        fFFffffffDDf.
        fffFFFFfffff.
        fffffffFFFFff
        FFFfDDDffff.f
        .ffffffffF..f
        ...FFFfff...F
      `,
    },
    {
      key: 'vampire',
      name: msg`Vampire`,
      grid: `
        ....DDDDDDDD....
        ...DddDDDDddD...
        ..DDuuDDDDuuDD..
        ..DuuuuDDuuuuD..
        u.DkkuuuuuukkD.u
        uuuwrkuuuukrwuuu
        .uuuuuuuuuuuuuu.
        r.uuuuuUUuuuuu.r
        rruukkkkkkkkuurr
        rrruwuuuuuuwurrr
        .rrruuuuuuuurrr.
        .DrrrDwwwwDrrrD.
        DDDDDDwrrwDDDDDD
      `,
    },
  ],
};
