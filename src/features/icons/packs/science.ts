import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const SCIENCE: IconPack = {
  id: 'science',
  name: msg`Science`,
  backgroundColor: 0x5cb3c9,
  icons: [
    {
      key: 'flask',
      name: msg({ message: 'Flask', comment: 'A laboratory glass' }),
      grid: `
        ........%%....
        .....%..%%....
        ..............
        ....wwwwww....
        .....wccc.....
        .....wclc.....
        .....wccc.....
        ....wccccc....
        ...wcclcccc...
        ...wlllllll...
        ..wlllflllLc..
        .cllllllllLLc.
        .clfllllflLLc.
        cllllllLLLLLLc
        .cccccccccccc.
      `,
    },
    {
      key: 'microscope',
      name: msg`Microscope`,
      grid: `
        ...ddd.......
        ....ww.......
        ...wwww......
        ...wwwwbb....
        ...wwwwbbbb..
        ...wwww..bbb.
        ....yy....bbb
        ....dd....byb
        ..........bbb
        ...cPc....bbb
        .dddddddddbb.
        .....s..bbbb.
        ....sssbbbb..
        .bbbbbbbbbbb.
        bCCCbbbbbbbbb
      `,
    },
    {
      key: 'magnet',
      name: msg`Magnet`,
      grid: `
        ..+........+..
        .++........++.
        ..+........+..
        ..............
        wwww......wwww
        wsss......sssw
        ssss......ssss
        rhrr......rrhr
        rhrr......rrhr
        rhrr......rrhr
        rrrrr....rrrrr
        rrrrrrrrrrrrrr
        .rrrrrrrrrrrr.
        ..rrrrrrrrrr..
        ....rrrrrr....
      `,
    },
    {
      key: 'molecule',
      name: msg`Molecule`,
      grid: `
        ..........www...
        .bbb.....wwwww..
        bCCbb....wwwww..
        bCbbb....wwwww..
        bbbbb....swww...
        .bbbss..ss......
        .....rrrr.......
        ....rwhrrr......
        ....rhrrrr......
        ....rrrrRr......
        ....rrrRRrss.yy.
        .....rrrr..syfyy
        ....ss......yyyy
        ..lll........yy.
        ..lll...........
        ..lll...........
      `,
    },
    {
      key: 'dna',
      name: msg`DNA`,
      grid: `
        bb......PP
        bbyyyyllPP
        bb......PP
        .bbllyyPP.
        ..bb..PP..
        ...bbPP...
        ....PP....
        ...PPbb...
        ..PP..bb..
        .PPyyllbb.
        PP......bb
        PPllllyybb
        PP......bb
        .PPyyllbb.
        ..PP..bb..
      `,
    },
    {
      key: 'telescope',
      name: msg`Telescope`,
      grid: `
        ............yy..
        .........wwwyyc.
        ......rwwwwwyyc.
        ...wwwrrwwwwwyyc
        ddwwwwrrwwwWWyyc
        ddwwwWWrWWW..yy.
        ...WW..dd.......
        .......dd.......
        ......aaaa......
        .....aa.aaa.....
        .....a..a.aa....
        ....aa..a..a....
        ....a...a..aa...
        ...aa...a...a...
      `,
    },
    {
      key: 'test_tubes',
      name: msg`Test tubes`,
      grid: `
        ...*.......%%.
        .....*...%.%%.
        ..............
        .wwwww..wwwww.
        ..wcc....wcc..
        ..wcc....wll..
        aaaaaaaaaaaaaa
        n.pPP....fll.n
        n.pPP....fll.n
        n.pPw....lll.n
        n.PPP....lfl.n
        n.PPP....lll.n
        n..P......l..n
        aaaaaaaaaaaaaa
      `,
    },
    {
      key: 'globe',
      name: msg`Globe`,
      grid: `
        ....bbbbb.yy..
        ..bllbbbbb.yy.
        .bllllbbllb.y.
        .llllbbllll.yy
        bblllbbbllbb.y
        bbblbbbblllb.y
        bbbllbbbllbb.y
        .bblllbbblb.yy
        .bbbllbbbbB.y.
        ..bblbbbBB.yy.
        .y..bBBB..yy..
        .yyy....yyy...
        ...yyyyyy.....
        .....nn.......
        ...nnnnnn.....
      `,
    },
  ],
};
