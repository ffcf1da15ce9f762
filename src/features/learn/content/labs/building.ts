import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';
import { createSwappedBlocksMistake } from '../mistakes';

const functionName = 'museum';

export const BUILDING_LAB: Lab = {
  ...LAB_SUMMARIES.building,
  entryFunction: functionName,
  outcome: msg`You made a treasure museum that appears right beside you.`,
  steps: [
    {
      title: msg`Lay the floor`,
      instruction: msg`<code>fill</code> fills the box between two corners. This floor is 2 by 2. Move its second corner to make it 5 by 5.`,
      functionName,
      starter: 'fill ~1 ~ ~1 ~2 ~ ~2 stone_bricks',
      solution: 'fill ~1 ~ ~1 ~5 ~ ~5 stone_bricks',
      explanation: msg`Both corners count, so <code>~1</code> to <code>~5</code> is 5 blocks.`,
    },
    {
      title: msg`Float the treasure`,
      instruction: msg`Make a floating pillar of <code>gold_block</code>, 1 block wide and 2 tall. The line has its bottom corner. Add the top corner, then the block.`,
      functionName,
      starter: 'fill ~3 ~2 ~3 ',
      solution: 'fill ~3 ~2 ~3 ~3 ~3 ~3 gold_block',
      explanation: msg`For a pillar, only y changes between the two corners.`,
    },
    {
      title: msg`Put the gold under glass`,
      instruction: msg`The modes <code>hollow</code> and <code>outline</code> build only the outside of a box. Make a <code>glass</code> case, and leave the gold where it is.`,
      example: 'fill ~ ~ ~ ~4 ~4 ~4 ice hollow',
      functionName,
      starter: 'fill ~1 ~1 ~1 ~5 ~5 ~5 ',
      solution: 'fill ~1 ~1 ~1 ~5 ~5 ~5 glass outline',
      explanation: msg`<code>hollow</code> empties the inside, and <code>outline</code> leaves it alone.`,
      mistakes: [
        {
          pattern: /glass\s+hollow/,
          hint: msg`Nearly! But the gold is gone. Which mode leaves the inside alone?`,
        },
        {
          pattern: /\d\s+glass$/,
          hint: msg`That is solid glass all the way through. Add a mode after the block.`,
        },
      ],
    },
    {
      title: msg`Paint a stripe`,
      instruction: msg`<code>replace</code> swaps just one kind of block: the example turns water into ice. In this layer, turn only the <code>glass</code> into <code>cyan_stained_glass</code>.`,
      example: 'fill ~ ~ ~ ~3 ~ ~3 ice replace water',
      functionName,
      starter: 'fill ~1 ~2 ~1 ~5 ~2 ~5 ',
      solution: 'fill ~1 ~2 ~1 ~5 ~2 ~5 cyan_stained_glass replace glass',
      explanation: msg`The block after <code>replace</code> is the only one that changes.`,
      mistakes: [
        createSwappedBlocksMistake('cyan_stained_glass'),
        {
          pattern: /\d\s+cyan_stained_glass(\s+replace)?$/,
          hint: msg`That fills the whole layer. Say which block to replace.`,
        },
      ],
    },
    {
      title: msg`Make a copy`,
      instruction: msg`<code>clone</code> takes two corners, then the spot where the copy starts. Your build runs from <code>~1 ~ ~1</code> to <code>~5 ~5 ~5</code>. Copy it to <code>~8 ~ ~1</code>.`,
      example: 'clone ~ ~ ~ ~2 ~2 ~2 ~9 ~ ~',
      functionName,
      solution: 'clone ~1 ~ ~1 ~5 ~5 ~5 ~8 ~ ~1',
      explanation: msg`The box runs from the first corner of the floor to the top corner of the glass.`,
    },
    {
      title: msg`Swap the treasure`,
      instruction: msg`The copy runs from <code>~8 ~ ~1</code> to <code>~12 ~5 ~5</code>. Use <code>fill</code> to turn only its <code>gold_block</code> into <code>diamond_block</code>.`,
      functionName,
      solution: 'fill ~8 ~ ~1 ~12 ~5 ~5 diamond_block replace gold_block',
      explanation: msg`With <code>replace</code>, a big box finds the gold for you.`,
      mistakes: [
        createSwappedBlocksMistake('diamond_block'),
        {
          pattern: /~5\s+diamond_block$/,
          hint: msg`That fills the whole box. Use <code>replace</code> to change only the gold.`,
        },
      ],
    },
  ],
};
