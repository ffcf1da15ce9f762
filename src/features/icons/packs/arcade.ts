import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const ARCADE: IconPack = {
  id: 'arcade',
  name: msg`Arcade`,
  backgroundColor: 0x4a3f9e,
  icons: [
    {
      key: 'arcade_machine',
      name: msg`Arcade machine`,
      grid: `
        .rrrrrrrrrrrr.
        .ryyfyfyfyyyr.
        .rrrrrrrrrrrr.
        ..rkkkkkkkkr..
        ..rklklkpkkr..
        ..rkkkkkkkkr..
        ..rkkkwkkkkr..
        ..rkkccckkkr..
        ..rDyDDDDDDr..
        .rssdsssbsgsr.
        rrssssssssssrr
        .RRRRRRRRRRRR.
        ..rrrddddrrr..
        ..rrrdyydrrr..
        ..rrrddddrrr..
      `,
    },
    {
      key: 'gamepad',
      name: msg`Gamepad`,
      grid: `
        ..sss......sss..
        .wwwwwwwwwwwwww.
        wwwwdwwwwwwwywww
        wwwdddwwwwwbwrww
        wwwwdwwSSwwwgwww
        wwwwwwwwwwwwwwww
        wwwwwddwwddwwwww
        wwwwwddwwddwwwww
        wwwww......wwwww
        wwww........wwww
        .ww..........ww.
      `,
    },
    {
      key: 'joystick',
      name: msg`Joystick`,
      grid: `
        .....rrrr.....
        ....rwhrrr....
        ....rhrrrr....
        ....rrrrRr....
        .....rrrr.....
        ......ws......
        ......ws......
        ......ws......
        .yy..DwsD.....
        .YY.DDDDDD....
        tccttttttttttt
        tttttttttttttt
        TTTTTTTTTTTTTT
        .dd........dd.
      `,
    },
    {
      key: 'handheld',
      name: msg`Pocket console`,
      grid: `
        .oooooooooooooo.
        ooooDDDDDDDDoooo
        ooooDcwwccyDoooo
        oodoDccccccDoowo
        odddDccPcccDowoo
        oodoDccPcggDoooo
        ooooDggggnnDoOOo
        ooooDDDDDDDDoOOo
        .oooooooooooooo.
      `,
    },
    {
      key: 'dice',
      name: msg`Dice`,
      grid: `
        .......rrrrrrrr.
        ......rhhrrrrrrr
        ......rrwwrrrrrr
        ......rrwwrrrrrr
        ......rrrrrrrrrr
        ......RRRRRrwwrr
        .wwwwwwwwRRrwwrr
        wwwwwwwwwWRrrrrr
        wkkwwwwkkWRrrrr.
        wkkwwwwkkW......
        wwwwkkwwwW......
        wwwwkkwwwW......
        wkkwwwwkkW......
        wkkwwwwkkW......
        .wwwwwwww.......
      `,
    },
    {
      key: 'bomb',
      name: msg`Bomb`,
      grid: `
        .............y.
        ..........ffyoy
        .........f...y.
        .......sss.....
        ....dddsss.....
        ..dddddddddd...
        .ddSsddddddd...
        .dSwSdddddddd..
        ddsSddddddddd..
        ddSddddddddDd..
        dddddddddddDd..
        .dddddddddDDd..
        .ddddddddDDd...
        ..dddDDDDDd....
        ....ddddd......
      `,
    },
    {
      key: 'target',
      name: msg({ message: 'Target', comment: 'A board for archery' }),
      grid: `
        .....rrrrr....yy
        ...rrrrrrrrr.yyy
        ..rrrwwwwwrrnyy.
        .rrwwwwwwwwnrr..
        .rrwwrrrrrnwrr..
        rrwwrrrrrnrwwrr.
        rrwwrrwynrrwwrr.
        rrwwrryNyrrwwrr.
        rrwwrrwywrrwwrr.
        rrwwrrrrrrrwwrr.
        .rrwwrrrrrwwrr..
        .rrwwwwwwwwwrr..
        ..rrrwwwwwrrr...
        ...rrrrrrrrr....
        .....rrrrr......
      `,
    },
    {
      key: 'ticket',
      name: msg`Ticket`,
      grid: `
        yyyyyyyyyyyyyyy
        yffyoooooooyffy
        yyyOyyyyyyyOyyy
        .yyyyyyryyyyyy.
        ..yOyrrrrryOy..
        ..yyyyrrryyyy..
        .yyOyyryryyOyy.
        yyyyyyyyyyyyyyy
        yyyyoooooooyyyy
        yyyyyyyyyyyyyyy
      `,
    },
  ],
};
