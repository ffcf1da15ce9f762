import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createBlocks } from '../scenes';

export const CLONE_DRILL = defineDrill({
  commandName: 'clone',
  title: msg`Copy a build`,
  itemId: 'bookshelf',
  tasks: [
    {
      instruction: msg`This line already has both corners of the lamp post. Finish it, so that a copy stands at <code>~5 ~ ~</code>.`,
      example: 'clone ~1 ~ ~ ~1 ~3 ~ ~1 ~ ~4',
      starter: 'clone ~2 ~ ~ ~2 ~2 ~ ',
      solution: 'clone ~2 ~ ~ ~2 ~2 ~ ~5 ~ ~',
      explanation: msg`Two corners pick what to copy. The third position is the copy’s corner with the smallest numbers.`,
      runs: [
        {
          scene: {
            blocks: [createBlocks('oak_fence', [2, 0, 0], [2, 1, 0]), createBlocks('glowstone', [2, 2, 0])],
          },
        },
      ],
    },
    {
      instruction: msg`The arch runs from <code>~2 ~ ~</code> to <code>~4 ~2 ~</code>. Copy it to <code>~2 ~ ~4</code>. Leave out its air, so that the chest survives.`,
      example: 'clone ~1 ~ ~ ~2 ~1 ~ ~6 ~ ~ masked',
      starter: 'clone ',
      solution: 'clone ~2 ~ ~ ~4 ~2 ~ ~2 ~ ~4 masked',
      explanation: msg`Air is copied like any other block, unless you add <code>masked</code>.`,
      runs: [
        {
          scene: {
            blocks: [
              createBlocks('stone_bricks', [2, 0, 0], [2, 1, 0]),
              createBlocks('stone_bricks', [4, 0, 0], [4, 1, 0]),
              createBlocks('stone_bricks', [2, 2, 0], [4, 2, 0]),
              createBlocks('chest', [3, 0, 4]),
            ],
          },
        },
      ],
    },
    {
      instruction: msg`The tower runs from <code>~2 ~ ~</code> to <code>~3 ~3 ~1</code>. Move it 4 blocks east, and leave nothing behind.`,
      example: 'clone ~1 ~ ~ ~1 ~3 ~ ~1 ~ ~4 replace move',
      solution: 'clone ~2 ~ ~ ~3 ~3 ~1 ~6 ~ ~ replace move',
      explanation: msg`Add 4 to the first number of the corner with the smallest numbers. <code>move</code> turns the original into air.`,
      runs: [
        {
          scene: {
            blocks: [
              createBlocks('sandstone', [2, 0, 0], [3, 2, 1]),
              createBlocks('gold_block', [2, 3, 0], [3, 3, 1]),
            ],
          },
        },
      ],
      mistakes: [
        {
          pattern: /~6 ~ ~( replace| masked)?$/,
          hint: msg`Now there are two towers. Which word takes the original away?`,
        },
        { pattern: /~4 ~ ~ \w+ move$/, hint: msg`That is 4 blocks from you. Count from the tower instead.` },
      ],
    },
  ],
});
