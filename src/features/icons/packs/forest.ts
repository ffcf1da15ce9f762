import { msg } from '@lingui/core/macro';
import type { IconPack } from '../IconPack';

export const FOREST: IconPack = {
  id: 'forest',
  name: msg`Forest`,
  backgroundColor: 0x5fbf7f,
  icons: [
    {
      key: 'fox',
      name: msg`Fox`,
      grid: `
        .D............D.
        .DD..........DD.
        .ofo........ofo.
        .offo......offo.
        .ofoooooooooofo.
        .oooooooooooooo.
        oooooooooooooooo
        ooookooooookoooo
        wwookooooookooww
        .wwwwoooooowwww.
        ..wwwwoooowwww..
        ....wwwkkwww....
        ......wwww......
      `,
    },
    {
      key: 'mushroom',
      name: msg`Mushroom`,
      grid: `
        .....rrrr......
        ...rrwhrrrr....
        ..rrhhrrwrrr...
        .rwrrrrrrrrrr..
        .rrrrwrrrrwrr..
        rrrrrrrrwrrrrr.
        rrwrrrrrrrrrwr.
        .FFFAAAAAAFFF..
        .....ffff...oo.
        .....ffff..oyoo
        ....wwwwww.oooo
        .....ffff...ff.
        .l..fffff...ff.
        .llgfffffggllll
      `,
    },
    {
      key: 'owl',
      name: msg`Owl`,
      grid: `
        ..n..........n..
        ..nn........nn..
        ..nnnnnnnnnnnn..
        .nnfffnnnnfffnn.
        .nfyyyfnnfyyyfn.
        .nfykyfnnfykyfn.
        .nfyyyfoofyyyfn.
        .nnfffnoonfffnn.
        .NnnnnaaaannnnN.
        .NNnaAaaaaAanNN.
        .NNnaaaAAaaanNN.
        .NNnaAaaaaAanNN.
        ..NnnaaaaaannN..
        AAAAyyAAAAyyAAAA
      `,
    },
    {
      key: 'pine_tree',
      name: msg`Pine tree`,
      grid: `
        .......l.......
        ......lgl......
        .....lgggl.....
        ....lgggggl....
        ...ggGgggGgg...
        .....GGGGG.....
        ....lgggggl....
        ...lgggggggl...
        ..ggGggGggGgg..
        ....GGGGGGG....
        ..llgggggggll..
        .lgggggggggggl.
        gggGggGgGggGggg
        ......nnn......
        ......nnn......
      `,
    },
    {
      key: 'acorn',
      name: msg`Acorn`,
      grid: `
        ......NN....
        .....NN.....
        ..nnnnnnnn..
        .nAnAnAnAnn.
        nAnAnAnAnNnn
        nnnnnnnnnnnn
        .NNNNNNNNNN.
        .aFaaaaaaAa.
        .aFaaaaaaAa.
        .aFaaaaaaAa.
        ..aaaaaaAa..
        ...aaaaAa...
        ....aaaa....
        .....aa.....
      `,
    },
    {
      key: 'bear',
      name: msg`Bear`,
      grid: `
        .nnn........nnn.
        nnann......nnann
        naannnnnnnnnnaan
        .nnnnnnnnnnnnnn.
        .nnnnnnnnnnnnnn.
        .nnnknnnnnnknnn.
        nnnnknnnnnnknnnn
        nnnnnaaaaaannnnn
        nnnnaaakkaaannnn
        nnnnaaakkaaannnn
        .nnnaaaaaaaannn.
        .nnnaaNNNNaannn.
        ..nnnaaaaaannn..
        ....nnnnnnnn....
      `,
    },
    {
      key: 'campfire',
      name: msg`Campfire`,
      grid: `
        ......r....+..
        .+....rr......
        .....rrr.....+
        ....rrorr.....
        ...rroorr.r...
        +..rooyorrr...
        ..rrooyyoorr..
        ..rooyyyyoor..
        ..rooyffyoor..
        ..rroyffyorr..
        aannroffornnaa
        aAnnnnnnnnnnAa
        ...NNnnnnNN...
        aannnN..Nnnnaa
        aAnn......nnAa
      `,
    },
    {
      key: 'tent',
      name: msg`Tent`,
      grid: `
        ......n..n......
        .......nn.......
        .......yy.......
        ......yyyy......
        .....yyffyy.....
        .....yfyyfy.....
        ....yyfNNfyy....
        ....yfoNNofy....
        ...yyfoNNofyy...
        ..yyfoNNNNofyy..
        ..yfooNNNNoofy..
        .yyfoNNNNNNofyy.
        yyyooNNNNNNooyyy
        gGggGggggggGggGg
      `,
    },
  ],
};
