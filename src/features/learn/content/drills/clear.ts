import { msg } from '@lingui/core/macro';
import { defineDrill } from '../defineDrill';
import { createPlayer } from '../scenes';

const MISSING_ITEM_MISTAKE = {
  pattern: /^clear(\s+@\w)?$/,
  hint: msg`That takes everything. Name the item after the target.`,
};

export const CLEAR_DRILL = defineDrill({
  commandName: 'clear',
  title: msg`Take items away`,
  itemId: 'sponge',
  tasks: [
    {
      instruction: msg`This line empties your whole inventory, diamonds and all. Make it take only your <code>dirt</code>.`,
      example: 'clear @s gravel',
      starter: 'clear @s ',
      solution: 'clear @s dirt',
      explanation: msg`Name an item, and <code>clear</code> leaves everything else alone.`,
      mistakes: [MISSING_ITEM_MISTAKE],
      runs: [
        {
          scene: {
            player: { items: { dirt: 40, diamond: 3 } },
            entities: [createPlayer('Mia', [3, 0, 1], { items: { dirt: 8 } })],
          },
        },
      ],
    },
    {
      instruction: msg`Someone has been handing out <code>tnt</code>. Take it from all players, and let them keep the rest.`,
      starter: 'clear ',
      solution: 'clear @a tnt',
      explanation: msg`<code>@a</code> picks every player, however many there are.`,
      mistakes: [MISSING_ITEM_MISTAKE],
      runs: [
        {
          scene: {
            player: { items: { tnt: 1 } },
            entities: [createPlayer('Mia', [3, 0, 1], { items: { tnt: 12, bread: 4 } })],
          },
        },
      ],
    },
    {
      instruction: msg`A ticket costs 3 of <code>emerald</code>. Take exactly that many from yourself. The example takes 5 apples.`,
      example: 'clear @s apple 0 5',
      solution: 'clear @s emerald 0 3',
      explanation: msg`The first number picks a variant of the item, and is usually 0. The second is how many to take.`,
      runs: [
        {
          scene: {
            player: { items: { emerald: 10 } },
            entities: [createPlayer('Mia', [3, 0, 1], { items: { emerald: 5 } })],
          },
        },
      ],
      mistakes: [
        { pattern: /emerald\s+3$/, hint: msg`The amount is the second number here. Put a 0 before it.` },
      ],
    },
  ],
});
