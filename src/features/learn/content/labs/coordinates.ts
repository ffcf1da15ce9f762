import { msg } from '@lingui/core/macro';
import type { Lab } from '../Lab';
import { LAB_SUMMARIES } from '../labSummaries';

const functionName = 'compass';

export const COORDINATES_LAB: Lab = {
  ...LAB_SUMMARIES.coordinates,
  entryFunction: functionName,
  outcome: msg`You made a giant compass. Its lantern always marks north.`,
  steps: [
    {
      title: msg`Go east`,
      instruction: msg`<code>setblock</code> puts a block at a position: x, y and z. <code>~ ~ ~</code> is where you stand, and x counts east. Move the gold 3 blocks east.`,
      example: 'setblock ~1 ~ ~ stone',
      functionName,
      starter: 'setblock ~ ~ ~ gold_block',
      solution: 'setblock ~3 ~ ~ gold_block',
      explanation: msg`x comes first, and <code>~3</code> means 3 blocks from you.`,
      mistakes: [
        { pattern: /~ \d/, hint: msg`Put the number right after the <code>~</code>, with no space.` },
      ],
    },
    {
      title: msg`Go west`,
      instruction: msg`A minus sign counts the other way. Move the emerald 3 blocks west.`,
      example: 'setblock ~-1 ~ ~ stone',
      functionName,
      starter: 'setblock ~ ~ ~ emerald_block',
      solution: 'setblock ~-3 ~ ~ emerald_block',
      explanation: msg`West is the opposite of east, so x is <code>~-3</code>.`,
      mistakes: [{ pattern: /-~/, hint: msg`The <code>~</code> comes first, then the minus sign.` }],
    },
    {
      title: msg`South and north`,
      instruction: msg`The third part, z, counts south. The diamond is 3 blocks south. Finish the second line to put a <code>redstone_block</code> 3 blocks north.`,
      functionName,
      starter: 'setblock ~ ~ ~3 diamond_block\nsetblock ',
      solution: 'setblock ~ ~ ~3 diamond_block\nsetblock ~ ~ ~-3 redstone_block',
      explanation: msg`North is the opposite of south, so z is <code>~-3</code>.`,
      mistakes: [
        {
          pattern: /~3\s+redstone/,
          hint: msg`That is south, where the diamond is. Which sign counts the other way?`,
        },
      ],
    },
    {
      title: msg`Go up`,
      instruction: msg`The middle part, y, counts up. Put a <code>lantern</code> on top of the redstone block.`,
      functionName,
      starter: 'setblock ',
      solution: 'setblock ~ ~1 ~-3 lantern',
      explanation: msg`On top of a block, x and z stay the same and y is 1 more.`,
    },
    {
      title: msg`Add a lookout`,
      instruction: msg`<code>summon</code> makes an animal appear at a position. Summon a <code>parrot</code> on top of the gold block, which is 3 blocks east.`,
      example: 'summon cat ~ ~2 ~5',
      functionName,
      solution: 'summon parrot ~3 ~1 ~',
      explanation: msg`<code>summon</code> takes the animal first, then the position.`,
    },
    {
      title: msg`Look ahead`,
      instruction: msg`<code>^ ^ ^</code> counts left, up and forward from the way you look. Summon a <code>wolf</code> 2 blocks in front of you.`,
      example: 'summon cat ^1 ^ ^',
      functionName,
      solution: 'summon wolf ^ ^ ^2',
      explanation: msg`The third <code>^</code> is forward, whichever way you turn.`,
    },
  ],
};
