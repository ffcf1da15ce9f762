import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createSwappedBlocksMistake } from '../mistakes';
import { createBlocks } from '../scenes';

export const FILL_DRILL = defineDrill({
  commandName: 'fill',
  title: msg`Fill an area`,
  itemId: 'brick_block',
  tasks: [
    {
      instruction: msg`Lay a floor of <code>oak_planks</code> from <code>~1 ~ ~1</code> to <code>~4 ~ ~4</code>.`,
      example: 'fill ~ ~ ~2 ~2 ~ ~3 stone',
      starter: 'fill ~1 ~ ~1 ',
      solution: 'fill ~1 ~ ~1 ~4 ~ ~4 oak_planks',
      explanation: msg`<code>fill</code> takes two opposite corners, then the block.`,
    },
    {
      instruction: msg`Build a <code>brick_block</code> wall that starts at <code>~1 ~ ~</code>. Make it 5 blocks long to the east and 3 blocks tall.`,
      solution: 'fill ~1 ~ ~ ~5 ~2 ~ brick_block',
      explanation: msg`Both corners count, so <code>~</code> to <code>~2</code> is 3 blocks.`,
    },
    {
      instruction: msg`The wall runs from <code>~1 ~ ~</code> to <code>~5 ~2 ~</code>. Turn only its <code>dirt</code> into <code>glass</code>.`,
      example: 'fill ~ ~ ~ ~3 ~ ~3 ice replace water',
      solution: 'fill ~1 ~ ~ ~5 ~2 ~ glass replace dirt',
      explanation: msg`The block after <code>replace</code> is the only one that changes.`,
      runs: [
        {
          scene: {
            blocks: [
              createBlocks('brick_block', [1, 0, 0], [5, 2, 0]),
              createBlocks('dirt', [2, 1, 0]),
              createBlocks('dirt', [4, 1, 0]),
            ],
          },
        },
      ],
      mistakes: [createSwappedBlocksMistake('glass')],
    },
  ],
});
