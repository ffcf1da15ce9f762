import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const VEHICLES: IconPack = {
  id: 'vehicles',
  name: msg`Vehicles`,
  backgroundColor: 0x8fd3f4,
  icons: [
    {
      key: 'car',
      name: msg`Car`,
      grid: `
        ....rrrrrrr.....
        ...rccrccccr....
        ..rcwcrcwcccr...
        ..rcccrcccccr...
        .rrrrrrrrrrrrrr.
        rhhhhhhhhhhhhrry
        orrrrRrwrrrrrrry
        rrdddrrrrrrdddrr
        sddsddRRRRddsdds
        .ddddd....ddddd.
        ..ddd......ddd..
      `,
    },
    {
      key: 'hot_air_balloon',
      name: msg`Hot-air balloon`,
      grid: `
        ....rryyrr....
        ..rrwryyrwrr..
        .rrwwyyyywwrr.
        rrwwryyyyrwwrr
        rrwwryyyyrwwrr
        rrwwryyyyrwwrr
        bbbbbbbbbbbbbb
        .rrwwyyyywwrr.
        ..rrwryyrwrr..
        ...rrwyywrr...
        ....RRRRRR....
        ....n.oo.n....
        ....n....n....
        ....aaaaaa....
        ....aAaaAa....
        ....aaaaaa....
      `,
    },
    {
      key: 'train',
      name: msg({ message: 'Train', comment: 'A locomotive' }),
      grid: `
        .........***....
        ...**...*****...
        ...**....****...
        ................
        rrrrrrr...SSSS..
        .ggggg.....SS...
        .gccCg.....SS...
        .gcCCggggggggg..
        .gggggllyllyggy.
        .gggggggyggyggy.
        .gggggggyggygg..
        RRrrrRRRRRRRRRR.
        .rrfrr..rr..rrss
        .rrsssssssrssrss
        ..rrr...rr..rr..
      `,
    },
    {
      key: 'airplane',
      name: msg`Airplane`,
      grid: `
        ......rr........
        rr.....rr.......
        rrr....rrr......
        rrrwwwwwwwwww...
        .wwwwwwwwwwwcCw.
        .wwwbwbwbwbwCCww
        ..wwwwwwwwwwwwww
        ....WWrrrrWWWWW.
        .....rrrrss.....
        ....rrrr........
        ...rrr..........
      `,
    },
    {
      key: 'bus',
      name: msg`School bus`,
      grid: `
        ....ryyyyyyr....
        ..yyyyyyyyyyyy..
        ..yyyDDDDDDyyy..
        ..yyyyyyyyyyyy..
        d.ycwccyyccwcy.d
        d.ywcccyycccwy.d
        .dycccCyyCcccyd.
        ..yyyyyyyyyyyy..
        ..ywwyddddywwy..
        ..ywwyssssywwy..
        ..yyyyddddyyyy..
        .ssssssssssssss.
        ..ddd......ddd..
        ..ddd......ddd..
      `,
    },
    {
      key: 'helicopter',
      name: msg`Helicopter`,
      grid: `
        ..sssssssdssssss
        .........d......
        .......ooooo....
        s.....ooooccco..
        os...oyooocwcco.
        soooooooooccccco
        .oooooooooCCCCCo
        .....owwwwoooooo
        ......ooooooooo.
        .......d....d..d
        .....dddddddddd.
      `,
    },
    {
      key: 'submarine',
      name: msg`Submarine`,
      grid: `
        ........sssc....
        ........s.......
        ........s.......
        ......yyyyy.....
        ......yyyyy.....
        ....yyyyyyyyyy..
        r..yffffyyyyyyy.
        ryyyyOOyyOOyyyyy
        syyyOcCOOcCOyyyy
        ryyyOCCOOCCOyyyy
        r..yyOOyyOOyyyy.
        ....yyyyyyyyyy..
      `,
    },
    {
      key: 'truck',
      name: msg`Truck`,
      grid: `
        wwwwwwwwww......
        wwwwwwwwww......
        wwwwwwwwwwbbbb..
        oooooooooobccCb.
        rrrrrrrrrrbcCCb.
        wwwwwwwwwwbbbbbb
        wwwwwwwwwwbbbbby
        SSdddSSSSSbdddbb
        .ddsdd....ddsdds
        .ddddd....ddddd.
        ..ddd......ddd..
      `,
    },
  ],
};
