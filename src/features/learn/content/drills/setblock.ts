import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks } from '../scenes';

export const SETBLOCK_DRILL = defineDrill({
  commandName: 'setblock',
  title: msg`Place a block`,
  itemId: 'grass_block',
  tasks: [
    {
      instruction: msg`Place a <code>pumpkin</code> at <code>~2 ~ ~</code>. That is 2 blocks east of you.`,
      example: 'setblock ~ ~3 ~ stone',
      starter: 'setblock ~2 ~ ~ ',
      solution: 'setblock ~2 ~ ~ pumpkin',
      explanation: msg`The position comes first: east, up, south. Then comes the block.`,
    },
    {
      instruction: msg`A block state in square brackets can turn a block. Lay an <code>oak_log</code> on its side at <code>~2 ~ ~</code>, along the <code>x</code> axis.`,
      example: 'setblock ~ ~ ~3 birch_log ["pillar_axis"="z"]',
      starter: 'setblock ',
      solution: 'setblock ~2 ~ ~ oak_log ["pillar_axis"="x"]',
      explanation: msg`<code>pillar_axis</code> is the way a log points. <code>x</code> runs from west to east.`,
    },
    {
      instruction: msg`Place a <code>lantern</code> 3 blocks south of you, but only if that spot is empty.`,
      example: 'setblock ~1 ~ ~ stone keep',
      solution: 'setblock ~ ~ ~3 lantern keep',
      explanation: msg`South is the third number. With <code>keep</code>, a block that is already there stays.`,
      runs: [{}, { scene: { blocks: [createBlocks('chest', [0, 0, 3])] } }],
      mistakes: [
        {
          pattern: /~3\s+lantern$/,
          hint: msg`What if a chest is already there? Add a mode after the block.`,
        },
      ],
    },
  ],
});
