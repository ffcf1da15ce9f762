import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const PETS: IconPack = {
  id: 'pets',
  name: msg`Pets`,
  backgroundColor: 0xf7a8c0,
  icons: [
    {
      key: 'cat',
      name: msg`Cat`,
      grid: `
        .oo..........oo.
        .opo........opo.
        .oppo......oppo.
        .oooooOooOooooo.
        .oooooOooOooooo.
        oooooooooooooooo
        oookwoooooowkooo
        oookkooooookkooo
        OOoooffPPffoooOO
        oohoffffffffohoo
        OOoofffOOfffooOO
        .ooooffFFffoooo.
        ...bbbbbbbbbb...
        .......yy.......
      `,
    },
    {
      key: 'dog',
      name: msg`Dog`,
      grid: `
        ....aaaffaaa....
        .nnnaaaffaaannn.
        nnnnaaaffaaannnn
        nnnaaaaffaaaannn
        nnnawkaffakwannn
        nnnakkaffakkannn
        nnnaaaffffaaannn
        nnnaafkkkkfaannn
        .nnafffkkfffann.
        ...affffffffa...
        ...affNNNNffa...
        ....fffPPfff....
        ....rrrPPrrr....
        .......yy.......
      `,
    },
    {
      key: 'rabbit',
      name: msg`Rabbit`,
      grid: `
        ..ww......ww..
        .wwww....wwww.
        .wppw....wppw.
        .wppw....wppw.
        .wppw....wppw.
        ..wpw....wpw..
        ..wwwwwwwwww..
        .wwwwwwwwwwww.
        wwwkwwwwwwkwww
        wwwkwwwwwwkwww
        wppwwwPPwwwppw
        wppwwWWWWwwppw
        .wwwwwwwwwwww.
        ...wwwwwwww...
      `,
    },
    {
      key: 'goldfish',
      name: msg`Goldfish`,
      grid: `
        ...wwwwwwwwww...
        ....cccccccc....
        ..cccccccccccc..
        .cwCCCCCCCCwCCc.
        .wCCCCCCCCCCCCc.
        cwCCCCCooCCCwCCc
        cCCoCCooooCCCCCc
        cCCoooyookoCCCCc
        cCCooooooooCgCCc
        cCCoCCooooCCgCCc
        .cCCCCCCCCCgCCc.
        .cCCCCCCCCCgCCc.
        ..cFaFFpFaFFFc..
        ....cccccccc....
      `,
    },
    {
      key: 'hamster',
      name: msg`Hamster`,
      grid: `
        .aaa......aaa.
        .apaaaaaaaapa.
        ..aaaaaaaaaa..
        .aaaaaffaaaaa.
        .aakaaffaakaa.
        aaakaffffakaaa
        ffffffPPffffff
        fhhffffffffhhf
        affffffffffffa
        aaapffnnffpaaa
        aaappnNNnppaaa
        aaafffnnfffaaa
        .aaffffffffaa.
        ..ppffffffpp..
      `,
    },
    {
      key: 'turtle',
      name: msg`Turtle`,
      grid: `
        ....ggggg.......
        ..gglggGggg.....
        .gglggGgGggg.lll
        .gGgggGggGgglllk
        gggGGGgggGGgllll
        ggGgggGGGggGllll
        FFFFFFFFFFFFll..
        l.lll...lll.....
        ..lll...lll.....
      `,
    },
    {
      key: 'paw_print',
      name: msg`Paw print`,
      grid: `
        ....nn....nn....
        ...nnnn..nnnn...
        ...nanN..Nnan...
        ...nnnn..nnnn...
        nn..nn....nn..nn
        nan..........nan
        nnn...nnnn...nnn
        .nn..nnnnnn..nn.
        ....nnaaaann....
        ...nnannnnann...
        ..nnnnnnnnnnnn..
        ..nnnnnnnnnnnn..
        ...nnnn..nnnn...
      `,
    },
    {
      key: 'budgie',
      name: msg`Budgie`,
      grid: `
        .......yyyy..
        ......yyyyyy.
        ......yyykyy.
        ......yyyyyoo
        .....dyybyyo.
        ....CwCyyyy..
        ...CdCdCccc..
        ...CwCwCccc..
        ..CdCdCcccc..
        ..CCCCcccc...
        ..BBCcccc....
        .BBb..o.o....
        .Bbaaaoaoaaaa
        BB...........
        B............
      `,
    },
  ],
};
