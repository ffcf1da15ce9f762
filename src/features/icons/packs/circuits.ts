import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const CIRCUITS: IconPack = {
  id: 'circuits',
  name: msg`Circuits`,
  backgroundColor: 0x3aa789,
  icons: [
    {
      key: 'chip',
      name: msg`Computer chip`,
      grid: `
        ...y.y.y.y.y...
        ...y.y.y.y.y...
        ..ddddddddddd..
        yydSSdddddSSdyy
        ..dSDDDDDDDSd..
        yyddDtttttDddyy
        ..ddDtccctDdd..
        yyddDtcwctDddyy
        ..ddDtccctDdd..
        yyddDtttttDddyy
        ..ddDDDDDDDdd..
        yydddddddddddyy
        ..ddddddddddd..
        ...y.y.y.y.y...
        ...y.y.y.y.y...
      `,
    },
    {
      key: 'light_bulb',
      name: msg`Light bulb`,
      grid: `
        ...yyyyyy...
        ..yffyyyyy..
        .yfwfyyyyyy.
        yyffyyyyyyyy
        yfyyyyyyyyyy
        yyyyoyyoyyyy
        yyyyooooyyyy
        .yyyyooyyyy.
        ..yyyooyyy..
        ...yyooyy...
        ...wsssss...
        ...SSSSSS...
        ...wsssss...
        ....SSSS....
        .....dd.....
      `,
    },
    {
      key: 'battery',
      name: msg`Battery`,
      grid: `
        ...wsss...
        .oooooooo.
        oyoooooooo
        oyoooooooo
        oooooooooo
        dSddddyddd
        dSdddyyddd
        dSddyydddd
        dSdyyyyydd
        dSdddyyddd
        dSddyydddd
        dSddyddddd
        dddddddddd
        .ssssssss.
      `,
    },
    {
      key: 'lever',
      name: msg`Lever`,
      grid: `
        ..........rrr.
        .........rwhrr
        .........rhrrr
        .........rrrrr
        .........wrrr.
        ........ws....
        .......ws.....
        ......ws......
        ....ddsddd....
        ...dSdddddd...
        .wwwwwwwwwwww.
        ssrssssssssgss
        ssssssssssssss
      `,
    },
    {
      key: 'push_button',
      name: msg`Push button`,
      grid: `
        .....hhhhhh.....
        ...hhwwhhwwhh...
        ..hhhhhhhhhhhh..
        ..rhhhhhhhhhhr..
        ..rrrhhhhhhrrr..
        .srrrrrrrrrrrrs.
        wsRrrrrrrrrrrRsw
        wssRRRRRRRRRRssw
        ywwsssssssssswwy
        yykkwwwwwwwwkkyy
        .ykyykkyykkyyky.
        ...ykkyyyykky...
      `,
    },
    {
      key: 'plug',
      name: msg`Power plug`,
      grid: `
        ..y...y........
        ..y...y........
        ..y...y........
        wwwwwwwww......
        WWWWWWWWW......
        .wwwwwww.......
        .wwsssww....oo.
        .wwwwwww...oooo
        ..wwwww...oo...
        ...sss....oo...
        ...oo.....oo...
        ...oo.....oo...
        ...ooo...ooo...
        ....ooooooo....
        .....ooooo.....
      `,
    },
    {
      key: 'computer',
      name: msg`Computer`,
      grid: `
        .ffffffffffffff.
        .fDDDDDDDDDDDDf.
        .fDllDccccDDDDf.
        .fDDDDDDDDDDDDf.
        .fDDDpppDyyyDDf.
        .fDDDDDDDDDDDDf.
        .fDlllDwDDDDDDf.
        .fDDDDDDDDDDDDf.
        .fffffffffffgff.
        ......FFFF......
        .ffffffffffffff.
        ffAfAfAfAfAfAfff
        fffAfAAAAAAfAfff
        ffffffffffffffff
      `,
    },
    {
      key: 'gauge',
      name: msg({ message: 'Gauge', comment: 'A dial with a needle' }),
      grid: `
        .....ssssss.....
        ...ssyyyyyyss...
        ..sllywwwwyoos..
        .sllwwwwwwwwoos.
        .sgwwwwwwwwkwrs.
        sggwwwwwwwkwwrrs
        sgwwwwwwwkwwwwrs
        swwwwwwwkwwwwwws
        swwwwwwrrwwwwwws
        sddddddRRdddddds
        sddldlddddddydds
        .ssssssssssssss.
      `,
    },
  ],
};
