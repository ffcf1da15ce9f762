import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const STARTER: IconPack = {
  id: 'starter',
  name: msg({ message: 'Starter', comment: 'The name of the free icon pack' }),
  backgroundColor: 0x6cb8f5,
  icons: [
    {
      key: 'grass_block',
      name: msg`Grass block`,
      grid: `
        ......llll......
        ....llllllLl....
        ..lllLllllllll..
        llllllllLlllllll
        gglllLllllllLlGG
        ggggllllLlllGGGG
        agggggllllGGGGGn
        aagaggggGGGGnGnn
        aaaaagggGGnGnnnn
        aAaaagagGnnnnnNn
        aaaAaaaannnNnnnn
        AaaaaaAannnnnnnn
        aaaaaaaanNnnnNnn
        ..aAaaaannnnnn..
        ....aaAannNn....
        ......aann......
      `,
    },
    {
      key: 'cottage',
      name: msg`Cottage`,
      backgroundColor: 0x8fd67a,
      grid: `
        .......rr..SS...
        ......rrrr.ss...
        .....rrrrrrss...
        ....rrrRRrrrs...
        ...rrrRffRrrr...
        ..rrrRffffRrrr..
        .rrrRffcCffRrrr.
        rrrRfffCCfffRrrr
        rrRffffffffffRrr
        ..ffffffffffff..
        ..ffnnnffccCff..
        ..ffnnnffcCCff..
        ..ffnnyffAAAff..
        .lffnnnffffffll.
        lggsnnnsssssgggg
      `,
    },
    {
      key: 'pickaxe',
      name: msg`Pickaxe`,
      backgroundColor: 0xf7bf4f,
      grid: `
        ...wwwwww......
        .wwssssssww.aa.
        wssSSSSssssaan.
        sS.....SSssan..
        .........assw..
        ........aanssw.
        .......aan.Ssw.
        ......aan..Sssw
        .....aan....Ssw
        ....aan.....Ssw
        ...rrn......Ssw
        ..rrR.......Ssw
        .rrR........ss.
        aaR........sss.
        an.........ss..
      `,
    },
    {
      key: 'sword',
      name: msg`Sword`,
      backgroundColor: 0x9a7be8,
      grid: `
        .............www
        ............wwcC
        ...........wwcCC
        ..........wwcCC.
        .........wwcCC..
        ........wwcCC...
        ..yy...wwcCC....
        ..yyy.wwcCC.....
        ...yyywcCC......
        ....yrrCC.......
        ....nrRy........
        ...nanyyy.......
        ..nan..yyy......
        yyan....yy......
        yfy.............
        yyy.............
      `,
    },
    {
      key: 'heart',
      name: msg`Heart`,
      backgroundColor: 0xf7a8c0,
      grid: `
        ..rrrr...rrrr..
        .rrrrrr.rrrrrr.
        rrwwhrrrrrrrrrr
        rrwhrrrrrrrrrRr
        rrhrrrrrrrrrrRr
        rrrrrrrrrrrrrRr
        .rrrrrrrrrrrRr.
        ..rrrrrrrrrRr..
        ...rrrrrrrRr...
        ....rrrrrRr....
        .....rrrRr.....
        ......rrr......
        .......r.......
      `,
    },
    {
      key: 'star',
      name: msg`Star`,
      backgroundColor: 0x4a57b5,
      grid: `
        .......y.....*.
        ......yfY...***
        ......yfY....*.
        .....yyfYY.....
        .....yffYY.....
        yyyyyyffYyyyyyy
        yyyffffyyyyYYYy
        .YYYYyyyyYYYYy.
        ..YYYyyYyyYYy..
        ...YyyyYyyyY...
        ...yyyYYYyyy...
        ..yyyYYYYYyyy..
        ..yyYYY.YYYyy..
        .yyYY.....YYyy.
        .yY.........Yy.
      `,
    },
    {
      key: 'tree',
      name: msg`Apple tree`,
      backgroundColor: 0xf5d76e,
      grid: `
        .....llllll.....
        ...llllllllgg...
        ..lllllllggggg..
        .llllrhlgggrggg.
        .llllrrggggRggg.
        llllgggggllggggg
        lllgggggllgggGgg
        lgrgggggggggGGgg
        ggRgggGgggrgGGGg
        .gggGGGGggRGGGg.
        ..gGGGGnnGGGGg..
        .....nnnnNn.....
        ......annN......
        ......annN......
        .....aannnN.....
      `,
    },
    {
      key: 'torch',
      name: msg({ message: 'Torch', comment: 'A burning stick' }),
      backgroundColor: 0x6d55a8,
      grid: `
        .....o....
        ....oo...+
        +...ooo...
        ..o.oyoo..
        ..ooyyoo..
        .ooyyyyoo.
        .ooyffyoo.
        .ooyffyoo.
        ..oyffyo..
        .wssssssS.
        ..SSSSSS..
        ...aaan...
        ...aaan...
        ...nnnN...
        ....an....
        ....an....
      `,
    },
    {
      key: 'lighthouse',
      name: msg`Lighthouse`,
      backgroundColor: 0x3f8fd6,
      grid: `
        .......rr.......
        +.....rrrr.....+
        +++..rrrrrr..+++
        ++++.dyfyyd.++++
        ++++.dffyyd.++++
        +++..dyyyyd..+++
        +...dddddddd...+
        .....wwwwww.....
        .....hrrrrr.....
        .....hrrrrr.....
        ....wwwwwwWw....
        ....wwwwwwWw....
        ....hrrrrrRr....
        ....rrrNNrRr....
        ...wwwwNNwwWw...
        .sssSssssssSsss.
      `,
    },
    {
      key: 'flag',
      name: msg`Finish flag`,
      backgroundColor: 0xf59e6b,
      grid: `
        yy............
        yy............
        anwwDDww......
        anwwDDwwDDwwDD
        anDDwwDDDDwwDD
        anDDwwDDwwDDww
        anwwDDwwwwDDww
        anwwDDwwDDwwDD
        anDDwwDDDDwwDD
        anDDwwDDwwDDww
        an......wwDDww
        an............
        an............
        an............
        an............
      `,
    },
    {
      key: 'command',
      name: msg`Command`,
      backgroundColor: 0x3fb98f,
      grid: `
        .ssssssssssssss.
        ssrsysgsssssssss
        ssssssssssssssss
        sDDDDDDDDDDDDDDs
        sDddddllddddddDs
        sDddddllddddddDs
        sDdddlldddddddDs
        sDdddlldddddddDs
        sDddllddddddddDs
        sDddllddddddddDs
        sDdlldddwwwwddDs
        sDdlldddwwwwddDs
        sDDDDDDDDDDDDDDs
        .ssssssssssssss.
      `,
    },
    {
      key: 'gift',
      name: msg`Gift`,
      backgroundColor: 0x6fd0d6,
      grid: `
        ..yyy....yyy..
        .yyfyy..yyfyy.
        .yyYYyyyyYYyy.
        ..yyyyYYyyyy..
        vvvvvvyyvvvvvv
        vuuvvvyyvvvuuv
        vvvvvvyyvvvvvv
        .VVVVVYYVVVVV.
        .vvvvvyyvvvvv.
        .vuvvvyyvvvuv.
        .vvvvvyyvvvvv.
        .vvvuvyyvuvvv.
        .vvvvvyyvvvvv.
        .vuvvvyyvvvuv.
        .vvvvvyyvvvvv.
      `,
    },
  ],
};
